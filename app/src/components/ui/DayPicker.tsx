import {fromWallClock, localDay} from '@bidfinder/core/units/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useEffect, useRef, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import DateTimePicker from 'react-native-ui-datepicker';
import {corners, palette, TOUCH_TARGET, typefaces} from '../../constants/theme';

/** Days are YYYY-MM-DD, and `zone` is the device's, which the library deals in. */
type Props = {day: string; latest?: string; zone: string; onPick: (day: string) => void};

const ARROWS = {
  IconPrev: <ChevronLeft size={22} color={palette.ink} />,
  IconNext: <ChevronRight size={22} color={palette.ink} />,
};

export function DayPicker({day, latest, zone, onPick}: Props): ReactElement {
  const noonOf = (each: string) => fromWallClock(`${each}T12:00`, zone);
  const chosen = noonOf(day);
  // The library keeps the first `onChange` that it is given.
  const pick = useRef(onPick);
  useEffect(() => {
    pick.current = onPick;
  });
  // Left to itself, the calendar opens on the device's month and does not follow the chosen day.
  return (
    <DateTimePicker
      key={chosen.format('YYYY-MM')}
      mode="single"
      disableYearPicker
      monthCaptionFormat="short"
      month={chosen.month()}
      year={chosen.year()}
      date={chosen.toDate()}
      maxDate={latest && noonOf(latest).toDate()}
      onChange={({date}) => pick.current(localDay(Number(date), zone))}
      components={ARROWS}
      styles={calendar}
    />
  );
}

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
  disabled: {opacity: 0.35},
  today: {borderWidth: 1, borderColor: palette.outline},
  selected: {backgroundColor: palette.ink},
  selected_label: {color: palette.onDark},
});
