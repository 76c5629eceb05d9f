import {hasPassed, localDay, type Instant} from '../units/time';
import {dueDay} from './deadline';
import {endingOf, type KnownBid} from './known-bid';

export type KeyDate = {
  name: 'visitSignUp' | 'siteVisit' | 'questionsDue' | 'deadline';
  /** YYYY-MM-DD, or null where the text names the event and no day. */
  day: string | null;
  standing: 'passed' | 'next' | 'later';
};

/** A job's dates in order. One with no day keeps its usual place, and is never the next. */
export function keyDates(bid: KnownBid, now: Instant, zone: string): KeyDate[] {
  const {visitSignUp, siteVisit, questionsDue} = bid.facts ?? {};
  const found: (Omit<KeyDate, 'standing'> | false | null | undefined)[] = [
    visitSignUp && {name: 'visitSignUp', day: visitSignUp.date},
    siteVisit?.offered && {name: 'siteVisit', day: siteVisit.date},
    questionsDue && {name: 'questionsDue', day: questionsDue.date},
    {name: 'deadline', day: bid.deadlineWithdrawn ? null : dueDay(bid, zone)},
  ];
  const usual = found.flatMap(date => date || []);
  const dated = usual.filter(({day}) => day !== null).sort((a, b) => a.day!.localeCompare(b.day!));
  const today = localDay(now, zone);
  const isOver = endingOf(bid, now) !== null;
  const next = dated.find(({day}) => !hasPassed(day, today));
  return usual
    .map(date => (date.day === null ? date : dated.shift()!))
    .map(date => ({
      ...date,
      standing: isOver || hasPassed(date.day, today) ? 'passed' : date === next ? 'next' : 'later',
    }));
}
