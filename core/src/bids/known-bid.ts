import type {Amendment, Bid, Job} from '../api/bids';
import type {BidDetail} from '../api/documents';
import type {Facts, Terms} from '../api/facts';
import type {HeldCertifications} from '../profile/certifications';
import type {RegistrationProgress} from '../profile/registration';
import type {Instant} from '../units/time';
import {isStillOpen} from './deadline';
import {STAGE_WORDS} from './stages';

/** A bid as far as the phone knows it. With only its card, `facts` is null and there are no amendments. */
export type KnownBid = Bid &
  Pick<Job, 'status' | 'sample'> & {facts: Facts | null; amendments: Amendment[]} & Partial<
    Terms & Pick<BidDetail, 'documents' | 'attachmentsKnown' | 'contacts' | 'description'>
  >;

/** What tells whether a job is over. A card on the open list has no status. */
export type Standing = Pick<
  Bid,
  'stage' | 'deadlineAt' | 'deadlineAsWritten' | 'deadlineWithdrawn'
> &
  Partial<Pick<Job, 'status'>>;

/** One contractor looking at one bid, now. */
export type Situation = {
  bid: KnownBid;
  miles: number | null;
  radiusMiles: number | null;
  crewSize: number | null;
  capacityUsd: number | null;
  certifications?: HeldCertifications;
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
export function endingOf(bid: Standing, now: Instant): Ending | null {
  if (bid.status && bid.status !== 'active') {
    return ENDINGS[bid.status];
  }
  if (bid.deadlineWithdrawn || isStillOpen(bid, now)) {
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

/** An awarded or cancelled job has nothing left to score or to send. */
export function isSettled({status}: Pick<Job, 'status'>): boolean {
  return status === 'awarded' || status === 'cancelled';
}

/** Why no offer can be sent today, and what to do instead; null when one can. */
export function whyNoOffers(bid: KnownBid, now: Instant): string | null {
  return (
    endingOf(bid, now)?.message ?? (bid.stage === 'open' ? null : STAGE_WORDS[bid.stage].meaning)
  );
}
