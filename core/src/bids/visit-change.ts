import type {Amendment} from '../api/bids';
import type {Facts} from '../api/facts';

type Visit = Pick<NonNullable<Facts['siteVisit']>, 'date' | 'time' | 'offered'>;

export const NO_VISIT = 'none';

const CLOCK_TIME = /^(\d{1,2})[:.]?(\d\d)?(?!\d)/;

/** A visit as a change holds it: its day, and then any hour as written. */
function writeVisit(visit: Visit | null): string | null {
  if (visit && !visit.offered) {
    return NO_VISIT;
  }
  return visit?.date ? [visit.date, visit.time].filter(Boolean).join(' ') : null;
}

export const readVisit = (visit: string): {day: string; time: string} => ({
  day: visit.slice(0, 10),
  time: visit.slice(11),
});

/** "1:00 PM", "1 p.m." and "1300" are one hour. A visit is by daylight, so the half of the day adds nothing. */
function minutesOnTheDial(time: string): number | null {
  const [, hours, minutes = 0] = CLOCK_TIME.exec(time.replace(/^noon/i, '12')) ?? [];
  return hours === undefined ? null : (Number(hours) % 12) * 60 + Number(minutes);
}

/** An hour that only one of them gives is no difference. */
export function isSameVisit(first: string, second: string): boolean {
  const [one, other] = [readVisit(first), readVisit(second)];
  const hours = [one, other].map(({time}) => minutesOnTheDial(time));
  return one.day === other.day && (hours.includes(null) || hours[0] === hours[1]);
}

/** Text that says nothing of a visit changes nothing, nor does word of one that is over by `today`. */
export function visitChange(
  before: Visit | null,
  after: Visit | null,
  today: string,
): Amendment['changes'][number] | null {
  const [from, to] = [writeVisit(before), writeVisit(after)];
  const stillToCome = to === NO_VISIT ? before?.date : after?.date;
  return to === null || !stillToCome || stillToCome < today || (from && isSameVisit(from, to))
    ? null
    : {what: 'siteVisit', from, to};
}
