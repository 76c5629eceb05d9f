import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {corners, palette, type Tone} from '../../constants/theme';
import {IconTile} from './IconTile';
import {Txt} from './Txt';

type Props = ViewProps & {title?: string; icon?: LucideIcon; tone?: Tone; aside?: ReactNode};

export function Card({
  title,
  icon,
  tone = 'blue',
  aside,
  children,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <View style={[styles.card, style]} {...rest}>
      {title !== undefined && (
        <View style={styles.top}>
          <View style={styles.titled}>
            {icon && <IconTile icon={icon} tone={tone} />}
            <Txt kind="strong" role="heading" style={styles.title}>
              {title}
            </Txt>
          </View>
          {aside}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {backgroundColor: palette.card, borderRadius: corners.card, padding: 16, gap: 10},
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 10,
  },
  titled: {flexDirection: 'row', alignItems: 'center', gap: 10, flexShrink: 1},
  title: {flexShrink: 1},
});
