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

/** null when the job names no mandatory visit. */
export function mandatoryVisit({
  bid,
  now,
  zone,
}: Pick<Situation, 'bid' | 'now' | 'zone'>): 'ahead' | 'passed' | null {
  const visit = bid.facts?.siteVisit;
  if (!visit?.offered || !visit.mandatory) {
    return null;
  }
  return hasPassed(visit.date, localDay(now, zone)) ? 'passed' : 'ahead';
}
