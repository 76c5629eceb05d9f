import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Surface} from 'react-native-paper';
import {corners, PAGE_MARGIN, palette} from '../../constants/theme';
import {Button} from './Button';
import {ErrorText} from './ErrorText';
import {Overlay} from './Overlay';
import {Txt} from './Txt';

type Props = {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  error?: string | null | false;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
};

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  busy,
  error,
  onConfirm,
  onCancel,
  children,
}: Props): ReactElement {
  return (
    <Overlay label={title} visible={visible} onClose={onCancel}>
      <View style={styles.backdrop}>
        <Surface style={styles.dialog}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Txt kind="subheading" role="heading">
              {title}
            </Txt>
            <Txt kind="small">{message}</Txt>
            {children}
            <ErrorText message={error} />
            <Button
              label={confirmLabel}
              look={danger ? 'danger' : 'main'}
              busy={busy}
              onPress={onConfirm}
            />
            <Button label={cancelLabel} look="outline" disabled={busy} onPress={onCancel} />
          </ScrollView>
        </Surface>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: PAGE_MARGIN,
    backgroundColor: palette.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 440,
    maxHeight: '90%',
    borderRadius: corners.card,
    backgroundColor: palette.card,
  },
  content: {padding: PAGE_MARGIN, gap: 12},
});
