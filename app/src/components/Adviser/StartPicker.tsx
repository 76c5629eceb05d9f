import {fromWallClock, inZone} from '@bidfinder/core/units/time';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../ui/Chip';
import {DayPicker} from '../ui/DayPicker';
import {Txt} from '../ui/Txt';

type Props = {startAt: number; zone: string; onChange: (startAt: number) => void};

const HOURS = Array.from({length: 12}, (_none, hour) => hour);
const MINUTES = [0, 15, 30, 45];

/** A calendar and a time, in the device's zone. The library's own time wheels cannot be set to zero. */
export function StartPicker({startAt, zone, onChange}: Props): ReactElement {
  const start = inZone(startAt, zone);
  const [hour, minute] = [start.hour(), start.minute()];
  const rows = {
    Hour: HOURS.map(each => ({
      label: String(each || 12),
      to: {hour: each + hour - (hour % 12), minute},
    })),
    Minute: MINUTES.map(each => ({
      label: `:${String(each).padStart(2, '0')}`,
      to: {hour, minute: each},
    })),
    'AM or PM': ['AM', 'PM'].map((text, half) => ({
      label: text,
      to: {hour: (hour % 12) + 12 * half, minute},
    })),
  };
  return (
    <>
      <DayPicker
        day={start.format('YYYY-MM-DD')}
        zone={zone}
        onPick={day => onChange(fromWallClock(`${day}T${start.format('HH:mm')}`, zone).valueOf())}
      />
      {Object.entries(rows).map(([name, choices]) => (
        <View key={name} role="radiogroup" aria-label={name} style={styles.row}>
          <Txt kind="captionLabel" ink="muted" style={styles.name}>
            {name}
          </Txt>
          {choices.map(({label: text, to}) => (
            <Chip
              key={text}
              label={text}
              chosen={to.hour === hour && to.minute === minute}
              onPress={() => onChange(start.clone().set(to).valueOf())}
            />
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  name: {width: '100%'},
});
