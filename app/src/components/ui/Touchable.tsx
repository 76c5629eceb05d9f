import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {TOUCH_TARGET} from '../../constants/theme';
import {countsAsTap} from './TapShield';

type Props = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  /** Quick taps all count, as on "next match". */
  repeats?: boolean;
};

/** Anything tappable: thumb-sized, and it shows the press. A double tap on a button or a link counts once. */
export function Touchable({
  style,
  disabled,
  role = 'button',
  repeats = role !== 'button' && role !== 'link',
  onPress,
  ...rest
}: Props): ReactElement {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={event => (repeats || countsAsTap(event)) && onPress?.(event)}
      style={({pressed}) => [
        styles.target,
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center'},
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.45},
});
