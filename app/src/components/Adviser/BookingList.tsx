import type {AdviserBooking} from '@bidfinder/core/api/scheduling';
import {TRADE_LABELS} from '@bidfinder/core/profile/trades';
import {hasEnded} from '@bidfinder/core/scheduling/scheduling';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import HardHat from 'lucide-react-native/icons/hard-hat';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type {ReactElement} from 'react';
import {cancelAsAdviser, useAdviserList} from '../../features/adviser/adviserApi';
import {callTime, standingOf} from '../../features/schedule/callWords';
import {useNow} from '../../hooks/useNow';
import {openExternal} from '../../utils/openExternal';
import {Card} from '../ui/Card';
import {ConfirmedButton} from '../ui/ConfirmedButton';
import {ListRow} from '../ui/ListRow';
import {Pill} from '../ui/Pill';
import {TextLink} from '../ui/TextLink';
import {ConsoleList} from './ConsoleList';

const EMPTY = {
  icon: CalendarX,
  title: 'No bookings yet',
  message: 'Publish a slot, and a contractor can book it.',
};

function BookingCard({booking}: {booking: AdviserBooking}): ReactElement {
  const {now, zone} = useNow();
  const {id, contactName, topic, trade, zip, city, state, registration, meetingUrl} = booking;
  const when = callTime(booking.startAt, zone);
  const business = [
    trade && TRADE_LABELS[trade],
    zip && `${city}, ${state} ${zip}`,
    booking.sample && 'Sample slot',
  ];
  return (
    <Card title={when} aside={<Pill {...standingOf(booking, now)} />}>
      <ListRow
        icon={HardHat}
        tone="amber"
        title={contactName}
        detail={business.filter(Boolean).join(' · ')}
      />
      <ListRow
        icon={ClipboardCheck}
        tone="green"
        label="SAM registration"
        title={`${registration} steps done`}
      />
      {!!topic && <ListRow icon={MessageCircle} label="Topic" title={topic} />}
      {!!meetingUrl && (
        <TextLink
          role="link"
          label="Open meeting link"
          icon={ExternalLink}
          onPress={() => openExternal(meetingUrl)}
        />
      )}
      {booking.status === 'booked' && !hasEnded(booking.startAt, now) && (
        <ConfirmedButton
          danger
          label="Cancel booking"
          title={`Cancel the call with ${contactName}?`}
          message={`${when}. They are told in the app, and by email if they have linked one, and get their free call back. The slot is closed.`}
          confirmLabel="Yes, cancel it"
          cancelLabel="Keep it"
          action={() => cancelAsAdviser(id)}
        />
      )}
    </Card>
  );
}

export function BookingList(): ReactElement {
  return (
    <ConsoleList query={useAdviserList('bookings')} empty={EMPTY}>
      {booking => <BookingCard key={booking.id} booking={booking} />}
    </ConsoleList>
  );
}
