import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {TOUCH_TARGET} from '../../constants/theme';

type Props = Omit<PressableProps, 'style'> & {style?: StyleProp<ViewStyle>};

/** Anything tappable: thumb-sized, and it shows the press. */
export function Touchable({style, disabled, role = 'button', ...rest}: Props): ReactElement {
  return (
    <Pressable
      role={role}
      disabled={disabled}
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
