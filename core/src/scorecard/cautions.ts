import {daysLeft} from '../bids/deadline';
import {endingOf, type Situation, type Standing} from '../bids/known-bid';
import {hasPassed, localDay} from '../units/time';

const SLOW_ACTIVATION_DAYS = 28;

/** Whether SAM could make an unregistered firm wait past this job's deadline. */
export function mayActivateTooLate({
  bid,
  now,
  zone,
}: Pick<Situation, 'now' | 'zone'> & {bid: Standing}): boolean {
  return (
    bid.stage === 'open' &&
    !bid.deadlineWithdrawn &&
    !endingOf(bid, now) &&
    daysLeft(bid, now, zone) <= SLOW_ACTIVATION_DAYS
  );
}

/** null when the job names no mandatory visit. Where two places differ, the stricter and the later count. */
export function mandatoryVisit({
  bid,
  now,
  zone,
}: Pick<Situation, 'bid' | 'now' | 'zone'>): 'ahead' | 'passed' | null {
  const visit = bid.facts?.siteVisit;
  const accounts = [visit, visit?.disagreement].flatMap(account =>
    account?.offered ? account : [],
  );
  const days = bid.facts ? accounts.map(({date}) => date) : [bid.mandatoryVisitOn ?? null];
  if (!(bid.facts ? accounts.some(({mandatory}) => mandatory) : bid.mandatoryVisitOn)) {
    return null;
  }
  return days.every(day => hasPassed(day, localDay(now, zone))) ? 'passed' : 'ahead';
}
