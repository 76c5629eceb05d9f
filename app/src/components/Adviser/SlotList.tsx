import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type {ReactElement} from 'react';
import {useAdviserList, withdrawSlot} from '../../features/adviser/adviserApi';
import {callTime} from '../../features/schedule/callWords';
import {useNow} from '../../hooks/useNow';
import {Card} from '../ui/Card';
import {ConfirmedButton} from '../ui/ConfirmedButton';
import {Pill} from '../ui/Pill';
import {Txt} from '../ui/Txt';
import {ConsoleList} from './ConsoleList';

const EMPTY = {
  icon: CalendarPlus,
  title: 'No slots to come',
  message: 'Contractors can book only the times that you publish.',
};

export function SlotList(): ReactElement {
  const {zone} = useNow();
  return (
    <ConsoleList query={useAdviserList('slots')} empty={EMPTY}>
      {({id, startAt, meetingUrl, status}) => (
        <Card
          key={id}
          title={callTime(startAt, zone)}
          aside={
            status === 'open' ? (
              <Pill label="Open" tone="blue" />
            ) : (
              <Pill label="Booked" tone="green" />
            )
          }>
          <Txt kind="caption" ink="muted" numberOfLines={2}>
            {meetingUrl}
          </Txt>
          {status === 'open' && (
            <ConfirmedButton
              label="Withdraw"
              title="Withdraw this slot?"
              message={`Nobody will be able to book ${callTime(startAt, zone)}.`}
              confirmLabel="Yes, withdraw it"
              cancelLabel="Keep it"
              action={() => withdrawSlot(id)}
            />
          )}
        </Card>
      )}
    </ConsoleList>
  );
}
