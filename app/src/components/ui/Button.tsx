import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {corners, palette, tones} from '../../constants/theme';
import {Touchable} from './Touchable';
import {colorOf, Txt} from './Txt';

const INKS = {main: 'onDark', outline: 'ink', danger: 'onDark'} as const;

type Props = {
  label: string;
  onPress: () => void;
  look?: keyof typeof INKS;
  icon?: LucideIcon;
  iconAfter?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  look = 'main',
  icon: Icon,
  iconAfter: IconAfter,
  busy,
  disabled,
  style,
}: Props): ReactElement {
  const ink = disabled ? 'muted' : INKS[look];
  const color = colorOf(ink);
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[look], disabled && styles.disabled, style]}>
      {busy ? (
        <ActivityIndicator aria-label="Working" color={color} />
      ) : (
        Icon && <Icon size={20} color={color} />
      )}
      <Txt kind="label" ink={ink} style={styles.label}>
        {label}
      </Txt>
      {IconAfter && !busy && <IconAfter size={20} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: corners.button,
    opacity: 1,
  },
  main: {backgroundColor: palette.ink},
  outline: {backgroundColor: palette.card, borderWidth: 1, borderColor: palette.ink},
  danger: {backgroundColor: tones.red.ink},
  disabled: {backgroundColor: palette.line, borderColor: palette.line},
  label: {flexShrink: 1, textAlign: 'center'},
});
