import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette, TOUCH_TARGET, type Tone} from '../../constants/theme';
import {IconTile} from './IconTile';
import {Touchable} from './Touchable';
import {Txt} from './Txt';

type Props = {
  title: string;
  /** Cuts a long title short, where a tap leads to all of it. */
  titleLines?: number;
  /** A small line above the title, and one below it. */
  label?: string;
  detail?: string;
  icon?: LucideIcon;
  tone?: Tone;
  aside?: ReactNode;
  onPress?: () => void;
};

export function ListRow({
  title,
  titleLines,
  label,
  detail,
  icon,
  tone = 'blue',
  aside,
  onPress,
}: Props): ReactElement {
  const Row = onPress ? Touchable : View;
  return (
    <Row style={styles.row} {...(onPress && {onPress})}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.words}>
        {!!label && (
          <Txt kind="caption" ink="muted">
            {label}
          </Txt>
        )}
        <Txt kind="smallStrong" numberOfLines={titleLines}>
          {title}
        </Txt>
        {!!detail && (
          <Txt kind="caption" ink="muted">
            {detail}
          </Txt>
        )}
      </View>
      {aside}
      {onPress && <ChevronRight size={18} color={palette.muted} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: TOUCH_TARGET},
  words: {flex: 1},
});
