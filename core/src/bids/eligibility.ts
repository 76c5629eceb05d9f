import type {Bid} from '../api/bids';
import {
  holds,
  isCertification,
  type Certification,
  type HeldCertifications,
} from '../profile/certifications';
import {describeSetAside} from './set-asides';

/** A card that an earlier release stored has only its set-aside code. */
export type Reserved = Pick<Bid, 'setAside' | 'whoMayBid'>;

export type Eligibility =
  /** Nothing stands in the way. A null limit was not stated. */
  | {verdict: 'open'; limit: 'small' | 'anyone' | null}
  /** The firm holds the certification, has not yet said, or has said that it does not. */
  | {verdict: 'certified' | 'unasked' | 'uncertified'; limit: Certification}
  /** No certification would let this firm in. */
  | {verdict: 'closed'; limit: 'holders' | 'sole_source'}
  /** Reserved in a way that a profile does not record, such as for local firms. */
  | {verdict: 'check'; limit: null};

const CHECK: Eligibility = {verdict: 'check', limit: null};

/** Whether a firm may bid on a job, from its card alone. */
export function eligibilityOf(bid: Reserved, held: HeldCertifications): Eligibility {
  const byCode = describeSetAside(bid.setAside);
  const limit = bid.whoMayBid ?? byCode?.limit ?? null;
  if (limit === 'holders' || limit === 'sole_source') {
    return {verdict: 'closed', limit};
  }
  if (limit === null || !isCertification(limit)) {
    return byCode?.limit === null ? CHECK : {verdict: 'open', limit};
  }
  if (!held || !holds(held, limit)) {
    return {verdict: held ? 'uncertified' : 'unasked', limit};
  }
  // Being women-owned is not enough for a job that also tests the owner's means.
  return bid.setAside?.toUpperCase().startsWith('EDWOSB') ? CHECK : {verdict: 'certified', limit};
}

/** True only when it is known that the firm cannot bid: such a job is folded away, and is no news. */
export function isRuledOut({verdict}: Eligibility): boolean {
  return verdict === 'closed' || verdict === 'uncertified';
}
