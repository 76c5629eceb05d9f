import {useMutation} from '@tanstack/react-query';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import type {ReactElement} from 'react';
import {Platform} from 'react-native';
import {messageOf} from '../../../features/http/RequestError';
import {
  endCalendarAddress,
  makeCalendarAddress,
  useCalendarAddress,
} from '../../../features/updates/updatesApi';
import {copyText} from '../../../utils/copyText';
import {openExternal} from '../../../utils/openExternal';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {ConfirmedButton} from '../../ui/ConfirmedButton';
import {ErrorText} from '../../ui/ErrorText';
import {Txt} from '../../ui/Txt';
import {Waiting} from '../../ui/Waiting';

function Address({url}: {url: string}): ReactElement {
  return (
    <>
      <Txt selectable kind="caption" ink="muted">
        {url}
      </Txt>
      {/* Android has no calendar that subscribes from a link. */}
      {Platform.OS !== 'android' && (
        <Button
          icon={CalendarPlus}
          label="Add to my calendar"
          onPress={() => openExternal(url.replace(/^https?/, 'webcal'))}
        />
      )}
      <Button look="outline" icon={Copy} label="Copy the address" onPress={() => copyText(url)} />
      <Txt kind="small">
        In Google Calendar or Outlook on the web, add a calendar from this address. They can take a
        day to show a change. Anyone who has the address can see these dates and your call links.
      </Txt>
      <ConfirmedButton
        label="Replace the address"
        title="Replace the address?"
        message="The old one stops working, and you will need to add the new one to your calendar."
        confirmLabel="Replace"
        action={makeCalendarAddress}
      />
      <ConfirmedButton
        label="Turn the calendar off"
        title="Turn the calendar off?"
        message="The address stops working. Remove it from your calendar too, or old dates stay there."
        confirmLabel="Turn off"
        action={endCalendarAddress}
      />
    </>
  );
}

export function CalendarCard(): ReactElement {
  const address = useCalendarAddress();
  const make = useMutation({mutationFn: makeCalendarAddress});
  const url = address.data?.url;
  return (
    <Card title="In your calendar" icon={CalendarDays} tone="green">
      <Txt kind="small">
        The dates of your saved bids and your booked calls. When a deadline moves, so does its
        entry.
      </Txt>
      {url === undefined && <Waiting query={address} />}
      {url === null && (
        <>
          <ErrorText message={make.error && messageOf(make.error)} />
          <Button label="Get my calendar address" busy={make.isPending} onPress={make.mutate} />
        </>
      )}
      {!!url && <Address url={url} />}
    </Card>
  );
}
