import type {OpenSlot} from '@bidfinder/core/api/scheduling';
import {groupByDay} from '@bidfinder/core/scheduling/scheduling';
import {DAY_MS, dayInWords, inZone} from '@bidfinder/core/units/time';
import {useNavigation} from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {callTime, SAMPLE_WARNING} from '../../../features/schedule/callWords';
import {useBookings, useOpenSlots} from '../../../features/schedule/scheduleApi';
import {useNow} from '../../../hooks/useNow';
import {useOnline} from '../../../hooks/useOnline';
import {Banner} from '../../ui/Banner';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {Chip} from '../../ui/Chip';
import {EmptyState} from '../../ui/EmptyState';
import {Txt} from '../../ui/Txt';
import {Waiting} from '../../ui/Waiting';

/** Two advisers may offer the same time, which is one choice to a contractor. */
const onePerTime = (slots: OpenSlot[]): OpenSlot[] =>
  slots.filter((slot, index) => slot.startAt !== slots[index - 1]?.startAt);

export function OpenTimes(): ReactElement {
  const navigation = useNavigation();
  const {now, zone} = useNow();
  const {slots: open, query} = useOpenSlots();
  const calls = useBookings().data ?? [];
  if (!useOnline()) {
    return (
      <EmptyState
        icon={CloudOff}
        title="You're offline"
        message="Connect to the internet to see which times are open."
      />
    );
  }
  if (!open) {
    return <Waiting query={query} />;
  }
  const slots = onePerTime(open).filter(
    ({startAt}) => !calls.some(call => call.startAt === startAt && call.status === 'booked'),
  );
  const noneThisWeek = slots.every(({startAt}) => Date.parse(startAt) > now + 7 * DAY_MS);

  return (
    <>
      {slots.some(({sample}) => sample) && (
        <Banner icon={FlaskConical} tone="blue" message={SAMPLE_WARNING} />
      )}
      {noneThisWeek && (
        <EmptyState
          icon={CalendarX}
          title="No open times this week."
          message={
            slots.length > 0
              ? 'These later times are open.'
              : 'Check back soon, or ask the Coach now.'
          }>
          {slots.length === 0 && (
            <Button
              label="Check again"
              look="outline"
              busy={query.isFetching}
              onPress={query.refetch}
            />
          )}
        </EmptyState>
      )}
      {groupByDay(slots, zone).map(({day, slots: ofDay}) => (
        <Card
          key={day}
          title={dayInWords(day, 'dddd, MMM D')}
          aside={
            <Txt kind="caption" ink="muted">
              {inZone(ofDay.at(-1)!.startAt, zone).format('z')}
            </Txt>
          }>
          <View style={styles.times}>
            {ofDay.map(({id, startAt}) => (
              <Chip
                key={id}
                role="button"
                aria-checked={undefined}
                aria-label={`Book ${callTime(startAt, zone)}`}
                label={inZone(startAt, zone).format('h:mm A')}
                chosen={false}
                onPress={() => navigation.navigate('BookSlot', {slotId: id, startAt})}
                style={styles.time}
              />
            ))}
          </View>
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  times: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  time: {minWidth: 100},
});
