import {hasPassed, localDay, type Instant} from '../units/time';
import {dueDay} from './deadline';
import {endingOf, type KnownBid} from './known-bid';

export type KeyDate = {
  name: 'visitSignUp' | 'siteVisit' | 'questionsDue' | 'deadline';
  /** YYYY-MM-DD, or null where the text names the event and no day. */
  day: string | null;
  standing: 'passed' | 'next' | 'later';
};

type Dated = {date: string | null; disagreement?: {date: string | null}};

/** Where two places disagree, the event is not behind us until both days are. */
function dayOf({date, disagreement}: Dated, today: string): string | null {
  const other = disagreement?.date;
  return other && hasPassed(date, today) && !hasPassed(other, today) ? other : date;
}

/** A job's dates in order. One with no day keeps its usual place, and is never the next. */
export function keyDates(bid: KnownBid, now: Instant, zone: string): KeyDate[] {
  const {visitSignUp, siteVisit, questionsDue} = bid.facts ?? {};
  const today = localDay(now, zone);
  const found: (Omit<KeyDate, 'standing'> | false | null | undefined)[] = [
    visitSignUp && {name: 'visitSignUp', day: dayOf(visitSignUp, today)},
    siteVisit?.offered && {name: 'siteVisit', day: dayOf(siteVisit, today)},
    questionsDue && {name: 'questionsDue', day: dayOf(questionsDue, today)},
    {name: 'deadline', day: bid.deadlineWithdrawn ? null : dueDay(bid, zone)},
  ];
  const usual = found.flatMap(date => date || []);
  const dated = usual.filter(({day}) => day !== null).sort((a, b) => a.day!.localeCompare(b.day!));
  const isOver = endingOf(bid, now) !== null;
  const next = dated.find(({day}) => !hasPassed(day, today));
  return usual
    .map(date => (date.day === null ? date : dated.shift()!))
    .map(date => ({
      ...date,
      standing: isOver || hasPassed(date.day, today) ? 'passed' : date === next ? 'next' : 'later',
    }));
}
