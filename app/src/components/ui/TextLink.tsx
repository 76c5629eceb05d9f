import type {LucideIcon} from 'lucide-react-native';
import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Touchable} from './Touchable';
import {colorOf, Txt, type Ink} from './Txt';

type Props = ComponentProps<typeof Touchable> & {label: string; icon?: LucideIcon; ink?: Ink};

export function TextLink({label, icon: Icon, ink = 'blue', style, ...rest}: Props): ReactElement {
  return (
    <Touchable style={[styles.link, style]} {...rest}>
      {Icon && <Icon size={16} color={colorOf(ink)} />}
      <Txt kind="smallLabel" ink={ink} style={styles.label}>
        {label}
      </Txt>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
  },
  label: {flexShrink: 1, minWidth: 0},
});
