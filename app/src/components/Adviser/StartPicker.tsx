import {fromWallClock, inZone} from '@bidfinder/core/units/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import DateTimePicker from 'react-native-ui-datepicker';
import {corners, palette, TOUCH_TARGET, typefaces} from '../../constants/theme';
import {Chip} from '../ui/Chip';
import {Txt} from '../ui/Txt';

type Props = {startAt: number; zone: string; onChange: (startAt: number) => void};

const ARROWS = {
  IconPrev: <ChevronLeft size={22} color={palette.ink} />,
  IconNext: <ChevronRight size={22} color={palette.ink} />,
};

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
      {/* Left to itself, the calendar opens on the device's month and does not follow the chosen day. */}
      <DateTimePicker
        key={start.format('YYYY-MM')}
        mode="single"
        disableYearPicker
        monthCaptionFormat="short"
        month={start.month()}
        year={start.year()}
        date={new Date(startAt)}
        onChange={({date}) => {
          const day = inZone(Number(date), zone).format('YYYY-MM-DD');
          if (day !== start.format('YYYY-MM-DD')) {
            onChange(fromWallClock(`${day}T${start.format('HH:mm')}`, zone).valueOf());
          }
        }}
        components={ARROWS}
        styles={calendar}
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

const label = {fontFamily: typefaces.medium, fontSize: 14, color: palette.ink};
const target = {minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center'} as const;

const calendar = StyleSheet.create({
  button_prev: {...target, minWidth: TOUCH_TARGET},
  button_next: {...target, minWidth: TOUCH_TARGET},
  month_selector: target,
  month_selector_label: label,
  year_selector: target,
  year_selector_label: label,
  weekday_label: {...label, fontSize: 12, color: palette.muted},
  day: {borderRadius: corners.field},
  day_label: label,
  month_label: label,
  today: {borderWidth: 1, borderColor: palette.outline},
  selected: {backgroundColor: palette.ink},
  selected_label: {color: palette.onDark},
});
