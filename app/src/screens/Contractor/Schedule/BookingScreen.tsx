import type {Booking} from '@bidfinder/core/api/scheduling';
import {
  canCancel,
  CANCEL_NOTICE_HOURS,
  lastCancelTime,
} from '@bidfinder/core/scheduling/scheduling';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Link from 'lucide-react-native/icons/link';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import User from 'lucide-react-native/icons/user';
import type {ReactElement} from 'react';
import {Banner} from '../../../components/ui/Banner';
import {Button} from '../../../components/ui/Button';
import {Card} from '../../../components/ui/Card';
import {ConfirmedButton} from '../../../components/ui/ConfirmedButton';
import {EmptyState} from '../../../components/ui/EmptyState';
import {IconButton} from '../../../components/ui/IconButton';
import {ListRow} from '../../../components/ui/ListRow';
import {Page} from '../../../components/ui/Page';
import {TopBar} from '../../../components/ui/TopBar';
import {Txt} from '../../../components/ui/Txt';
import {Waiting} from '../../../components/ui/Waiting';
import {callTime, SAMPLE_WARNING, standingOf} from '../../../features/schedule/callWords';
import {cancelBooking, useBookings} from '../../../features/schedule/scheduleApi';
import {useNow} from '../../../hooks/useNow';
import type {ScreenProps} from '../../../types/routes';
import {copyText} from '../../../utils/copyText';
import {openExternal} from '../../../utils/openExternal';

function CallDetails({booking}: {booking: Booking}): ReactElement {
  const {now, zone} = useNow();
  const {id, startAt, durationMin, contactName, topic, meetingUrl, status} = booking;
  const {label, tone} = standingOf(booking, now);
  const ahead = tone === 'green';
  return (
    <>
      <EmptyState
        icon={ahead ? CircleCheck : CalendarX}
        tone={tone}
        title={ahead ? "You're booked" : label}
        message={status === 'cancelled' ? 'It does not count as your free call.' : undefined}
      />
      <Card>
        <ListRow
          icon={Clock}
          label={`${durationMin}-minute video call`}
          title={callTime(startAt, zone)}
        />
        {!!meetingUrl && (
          <ListRow
            icon={Link}
            label="Meeting link"
            title={meetingUrl}
            aside={
              <IconButton icon={Copy} label="Copy the link" onPress={() => copyText(meetingUrl)} />
            }
          />
        )}
        <ListRow icon={User} label="Name" title={contactName} />
        {!!topic && <ListRow icon={MessageCircle} label="Topic" title={topic} />}
      </Card>
      {ahead && (
        <Txt kind="caption" ink="muted">
          You can find this link again on the Schedule tab.{' '}
          {canCancel(startAt, now)
            ? `You can cancel until ${callTime(lastCancelTime(startAt), zone)}.`
            : `Cancelling closes ${CANCEL_NOTICE_HOURS} hours before a call.`}
        </Txt>
      )}
      {ahead && canCancel(startAt, now) && (
        <ConfirmedButton
          danger
          label="Cancel this call"
          title="Cancel this call?"
          message="The time opens up for others."
          confirmLabel="Yes, cancel it"
          cancelLabel="Keep it"
          action={() => cancelBooking(id)}
        />
      )}
    </>
  );
}

export function BookingScreen({navigation, route}: ScreenProps<'Booking'>): ReactElement {
  const query = useBookings();
  const booking = query.data?.find(({id}) => id === route.params.bookingId);
  const meetingUrl = booking?.meetingUrl;
  return (
    <Page
      header={<TopBar title="Your call" />}
      footer={
        meetingUrl ? (
          <Button
            label="Open meeting link"
            iconAfter={ExternalLink}
            onPress={() => openExternal(meetingUrl)}
          />
        ) : (
          <Button label="See open times" onPress={navigation.goBack} />
        )
      }>
      {booking && query.isError && (
        <Banner icon={CloudOff} message="Offline. This is the copy kept on this device." />
      )}
      {booking?.sample && <Banner icon={FlaskConical} tone="blue" message={SAMPLE_WARNING} />}
      {booking && <CallDetails booking={booking} />}
      {!booking &&
        (query.data ? (
          <EmptyState icon={CalendarX} title="This call is over" />
        ) : (
          <Waiting query={query} />
        ))}
    </Page>
  );
}
