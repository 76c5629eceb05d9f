import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {PAGE_MARGIN, type Tone} from '../../constants/theme';
import {Announcement} from './Announcement';
import {IconTile} from './IconTile';
import {Txt} from './Txt';

type Props = {icon: LucideIcon; tone?: Tone; title: string; message?: string; children?: ReactNode};

/** Says why there is nothing to show. `children` are the ways forward. */
export function EmptyState({icon, tone = 'amber', title, message, children}: Props): ReactElement {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={56} />
      <Announcement kind="subheading" style={styles.centred}>
        {title}
      </Announcement>
      {!!message && (
        <Txt kind="small" ink="muted" style={styles.centred}>
          {message}
        </Txt>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    alignSelf: 'center',
    gap: 12,
    maxWidth: 440,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 28,
  },
  centred: {textAlign: 'center'},
});
