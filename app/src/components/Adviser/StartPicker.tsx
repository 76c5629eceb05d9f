import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import DateTimePicker from 'react-native-ui-datepicker';
import {corners, palette, TOUCH_TARGET, typefaces} from '../../constants/theme';

type Props = {startAt: number; onChange: (startAt: number) => void};

const ARROWS = {
  IconPrev: <ChevronLeft size={22} color={palette.ink} />,
  IconNext: <ChevronRight size={22} color={palette.ink} />,
};

/** A calendar and time wheels, in the device's zone. The wheels show 24 hours, because the library's 12-hour wheel swaps noon and midnight. */
export function StartPicker({startAt, onChange}: Props): ReactElement {
  return (
    <DateTimePicker
      mode="single"
      timePicker
      disableYearPicker
      monthCaptionFormat="short"
      date={new Date(startAt)}
      onChange={({date}) => onChange(Number(date))}
      components={ARROWS}
      styles={styles}
    />
  );
}

const label = {fontFamily: typefaces.medium, fontSize: 14, color: palette.ink};
const target = {minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center'} as const;

const styles = StyleSheet.create({
  button_prev: {...target, minWidth: TOUCH_TARGET},
  button_next: {...target, minWidth: TOUCH_TARGET},
  month_selector: target,
  month_selector_label: label,
  year_selector: target,
  year_selector_label: label,
  time_selector: {
    ...target,
    paddingHorizontal: 12,
    borderRadius: corners.field,
    backgroundColor: palette.page,
  },
  time_selector_label: label,
  weekday_label: {...label, fontSize: 12, color: palette.muted},
  day: {borderRadius: corners.field},
  day_label: label,
  month_label: label,
  today: {borderWidth: 1, borderColor: palette.outline},
  selected: {backgroundColor: palette.ink},
  selected_label: {color: palette.onDark},
  time_label: {...label, fontSize: 20},
  time_selected_indicator: {borderRadius: corners.field, backgroundColor: palette.page},
});
