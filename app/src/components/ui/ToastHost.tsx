import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {corners, palette, tones, type Tone} from '../../constants/theme';
import {Announcement} from './Announcement';

const toastIn =
  (tone: Tone): ToastConfig[string] =>
  ({text1, isVisible}) =>
    isVisible && text1 ? (
      <View style={[styles.toast, {borderLeftColor: tones[tone].ink}]}>
        <Announcement urgent kind="smallLabel">
          {text1}
        </Announcement>
      </View>
    ) : null;

const TOASTS = {success: toastIn('green'), info: toastIn('blue'), error: toastIn('red')};

export function ToastHost(): ReactElement {
  return <Toast config={TOASTS} topOffset={useSafeAreaInsets().top + 64} />;
}

const styles = StyleSheet.create({
  toast: {
    width: '90%',
    maxWidth: 440,
    padding: 14,
    borderLeftWidth: 5,
    borderRadius: corners.field,
    backgroundColor: palette.card,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)',
  },
});
