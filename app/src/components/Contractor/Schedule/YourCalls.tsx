import {useNavigation} from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type {ReactElement} from 'react';
import {callTime, standingOf} from '../../../features/schedule/callWords';
import {useBookings} from '../../../features/schedule/scheduleApi';
import {useNow} from '../../../hooks/useNow';
import {Card} from '../../ui/Card';
import {ListRow} from '../../ui/ListRow';

/** Leaves out what the contractor cancelled themselves. */
export function YourCalls(): ReactElement | null {
  const navigation = useNavigation();
  const {now, zone} = useNow();
  const calls = useBookings().data?.filter(({cancelledBy}) => cancelledBy !== 'contractor');
  if (!calls?.length) {
    return null;
  }
  return (
    <Card title="Your calls">
      {calls.map(call => {
        const {label, tone} = standingOf(call, now);
        return (
          <ListRow
            key={call.id}
            icon={call.status === 'booked' ? Video : VideoOff}
            tone={tone}
            title={callTime(call.startAt, zone)}
            detail={call.sample ? `${label} · Sample` : label}
            onPress={() => navigation.navigate('Booking', {bookingId: call.id})}
          />
        );
      })}
    </Card>
  );
}
