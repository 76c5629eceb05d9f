import type {Update} from '@bidfinder/core/api/updates';
import {STEP_COUNT} from '@bidfinder/core/profile/registration';
import {inZone} from '@bidfinder/core/units/time';
import {useNavigation} from '@react-navigation/native';
import type {LucideIcon} from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FilePen from 'lucide-react-native/icons/file-pen';
import HardHat from 'lucide-react-native/icons/hard-hat';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trophy from 'lucide-react-native/icons/trophy';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../../../constants/theme';
import {Card} from '../../ui/Card';
import {IconTile} from '../../ui/IconTile';
import {Pill} from '../../ui/Pill';
import {Touchable} from '../../ui/Touchable';
import {Txt} from '../../ui/Txt';

type Props = {update: Update; isNew: boolean; zone: string};

const LOOKS: Record<Update['kind'], {icon: LucideIcon; tone: Tone}> = {
  new_job: {icon: HardHat, tone: 'green'},
  changed: {icon: FilePen, tone: 'amber'},
  date_near: {icon: CalendarClock, tone: 'red'},
  awarded: {icon: Trophy, tone: 'blue'},
  cancelled: {icon: Ban, tone: 'grey'},
  renewal: {icon: RefreshCw, tone: 'amber'},
};

export const UpdateCard = memo(function Row({update, isNew, zone}: Props): ReactElement {
  const navigation = useNavigation();
  const {kind, noticeId, heading, title, lines, createdAt} = update;
  // A newer server may know a kind that this app does not.
  const look = LOOKS[kind] ?? LOOKS.changed;
  return (
    <Touchable
      onPress={() =>
        noticeId
          ? navigation.navigate('Bid', {noticeId})
          : navigation.navigate('RegistrationStep', {stepNo: STEP_COUNT})
      }>
      <Card style={styles.card}>
        <View style={styles.top}>
          <IconTile {...look} size={28} />
          <Txt kind="captionLabel" ink={look.tone} style={styles.heading}>
            {heading}
          </Txt>
          {isNew && <Pill label="Unread" tone="blue" />}
        </View>
        <Txt kind="strong" numberOfLines={3}>
          {title}
        </Txt>
        <View>
          {lines.map(line => (
            <Txt key={line} kind="small" ink="muted">
              {line}
            </Txt>
          ))}
        </View>
        <Txt kind="caption" ink="muted">
          Received {inZone(createdAt, zone).format('MMM D')}
        </Txt>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {gap: 6},
  top: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
  heading: {flexGrow: 1, flexShrink: 1},
});
