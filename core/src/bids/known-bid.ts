import type {Amendment, Bid, Job} from '../api/bids';
import type {Facts} from '../api/facts';
import type {RegistrationProgress} from '../profile/registration';
import type {Instant} from '../units/time';
import {isStillOpen} from './deadline';
import {STAGE_WORDS} from './stages';

/** A bid as far as the phone knows it. With only its card, `facts` is null and there are no amendments. */
export type KnownBid = Bid &
  Pick<Job, 'status' | 'sample'> & {facts: Facts | null; amendments: Amendment[]};

/** One contractor looking at one bid, now. */
export type Situation = {
  bid: KnownBid;
  miles: number | null;
  radiusMiles: number | null;
  crewSize: number | null;
  capacityUsd: number | null;
  registration: RegistrationProgress;
  now: Instant;
  zone: string;
};

export type Ending = {label: string; message: string};

const ENDINGS: Record<Exclude<Job['status'], 'active'>, Ending> = {
  cancelled: {label: 'Cancelled', message: 'The agency cancelled this job. It takes no offers.'},
  awarded: {
    label: 'Awarded',
    message: 'This job has been awarded. The winner may still need subcontractors.',
  },
  archived: {
    label: 'Closed',
    message: "This notice is no longer on SAM.gov's active list, so expect it to take no offers.",
  },
};

/** Why a job is over, or null while it is not. */
export function endingOf(bid: KnownBid, now: Instant): Ending | null {
  if (bid.status !== 'active') {
    return ENDINGS[bid.status];
  }
  if (isStillOpen(bid, now)) {
    return null;
  }
  return {
    label: 'Closed',
    message:
      bid.stage === 'open'
        ? 'The deadline has passed, and late offers are not accepted.'
        : 'The date for responses has passed. A solicitation may still follow.',
  };
}

/** Why no offer can be sent today, and what to do instead; null when one can. */
export function whyNoOffers(bid: KnownBid, now: Instant): string | null {
  return (
    endingOf(bid, now)?.message ?? (bid.stage === 'open' ? null : STAGE_WORDS[bid.stage].meaning)
  );
}
