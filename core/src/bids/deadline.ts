import type {Bid} from '../api/bids';
import {
  daysBetween,
  dayInWords,
  formatHour,
  formatInstant,
  localDay,
  type Instant,
} from '../units/time';

export type Deadline = Pick<Bid, 'deadlineAt' | 'deadlineAsWritten' | 'deadlineWithdrawn'>;

const URGENT_WITHIN_DAYS = 3;
const FAR_DAYS = 180;

export const POSTPONED =
  'The agency has postponed the deadline, and has set no new one. Watch for an amendment.';

export function isStillOpen({deadlineAt}: Pick<Bid, 'deadlineAt'>, now: Instant): boolean {
  return Date.parse(deadlineAt) > new Date(now).getTime();
}

/** The day on the user's calendar; a deadline written without a zone keeps its own day. */
export function dueDay({deadlineAt, deadlineAsWritten}: Deadline, zone: string): string {
  return deadlineAsWritten?.slice(0, 10) ?? localDay(deadlineAt, zone);
}

export function daysLeft(deadline: Deadline, now: Instant, zone: string): number {
  return daysBetween(localDay(now, zone), dueDay(deadline, zone));
}

export function isUrgent(deadline: Deadline, now: Instant, zone: string): boolean {
  return !deadline.deadlineWithdrawn && daysLeft(deadline, now, zone) <= URGENT_WITHIN_DAYS;
}

export function describeDaysLeft(deadline: Deadline, now: Instant, zone: string): string {
  if (deadline.deadlineWithdrawn) {
    return 'Postponed';
  }
  if (!isStillOpen(deadline, now)) {
    return 'Closed';
  }
  const days = daysLeft(deadline, now, zone);
  return days <= 0 ? 'Due today' : `${days} ${days === 1 ? 'day' : 'days'} left`;
}

/** A day in another year, or months away, is written with its year. Both are YYYY-MM-DD. */
export function dayFormatFor(day: string, today: string): string {
  const isFar =
    day.slice(0, 4) !== today.slice(0, 4) || Math.abs(daysBetween(today, day)) > FAR_DAYS;
  return isFar ? 'MMM D, YYYY' : 'MMM D';
}

/** The deadline as a contractor reads it today. A withdrawn one is never given as if it stood. */
export function describeDue(
  deadline: Deadline,
  now: Instant,
  zone: string,
  dayFormat?: string,
): string {
  const day = dueDay(deadline, zone);
  const format = dayFormat ?? dayFormatFor(day, localDay(now, zone));
  return deadline.deadlineWithdrawn
    ? `No new date yet (was ${dayInWords(day, format)})`
    : describeDeadline(deadline, zone, format);
}

/** Names the zone, and never shows an hour or a zone that the notice did not give. */
export function describeDeadline(
  {deadlineAt, deadlineAsWritten}: Deadline,
  zone: string,
  dayFormat = 'MMM D',
): string {
  if (deadlineAsWritten === null) {
    return formatInstant(deadlineAt, zone, dayFormat);
  }
  const [day = '', time] = deadlineAsWritten.split('T');
  return time
    ? `${dayInWords(day, dayFormat)}, ${formatHour(time)} (zone not stated)`
    : `${dayInWords(day, dayFormat)} (hour not stated)`;
}
