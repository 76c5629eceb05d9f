import type {LucideIcon} from 'lucide-react-native';
import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Touchable} from './Touchable';
import {colorOf, type Ink} from './Txt';

type Props = ComponentProps<typeof Touchable> & {
  icon: LucideIcon;
  label: string;
  ink?: Ink;
  filled?: boolean;
};

export function IconButton({
  icon: Icon,
  label,
  ink = 'ink',
  filled,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...rest}>
      <Icon size={22} color={colorOf(ink)} fill={filled ? colorOf(ink) : 'none'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({button: {alignItems: 'center'}});
