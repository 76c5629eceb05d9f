import {FACT_LABELS} from '../documents/fact-words';
import {dayInWords, hasPassed} from '../units/time';
import {dayFormatFor} from './deadline';
import type {KeyDate} from './key-dates';

/** The dates before the deadline that are behind us, in one line, so that the next stays in sight. */
export function describePassed(dates: KeyDate[], today: string): string | null {
  const passed = dates.flatMap(({name, day}) =>
    name !== 'deadline' && day && hasPassed(day, today)
      ? `${FACT_LABELS[name].toLowerCase()} ${dayInWords(day, dayFormatFor(day, today))}`
      : [],
  );
  return passed.length > 0 ? `Passed: ${passed.join(', ')}` : null;
}
