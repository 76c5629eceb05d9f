import {
  holds,
  isCertification,
  type Certification,
  type HeldCertifications,
} from '../profile/certifications';

type Limit = Certification | 'holders' | 'sole_source' | 'small' | 'anyone';

/** A card that an earlier release stored has only its set-aside code. */
export type Reserved = {setAside: string | null; whoMayBid?: Limit | null};

export type Eligibility =
  /** Nothing stands in the way. A null limit was not stated. */
  | {verdict: 'open'; limit: 'small' | 'anyone' | null}
  /** The firm holds the certification, has not yet said, or has said that it does not. */
  | {verdict: 'certified' | 'unasked' | 'uncertified'; limit: Certification}
  /** No certification would let this firm in. */
  | {verdict: 'closed'; limit: 'holders' | 'sole_source'}
  /** Reserved in a way that a profile does not record, such as for local firms. */
  | {verdict: 'check'; limit: null};

const LIMIT_OF_CODE = new Map<string, Limit>(
  Object.entries({
    SBA: 'small',
    SBP: 'small',
    '8A': '8a',
    '8AN': '8a',
    HZC: 'hubzone',
    HZS: 'hubzone',
    SDVOSBC: 'sdvosb',
    SDVOSBS: 'sdvosb',
    VSA: 'vosb',
    VSS: 'vosb',
    WOSB: 'wosb',
    WOSBSS: 'wosb',
    EDWOSB: 'wosb',
    EDWOSBSS: 'wosb',
    IEE: 'native',
    ISBEE: 'native',
    BICIV: 'native',
  } as const),
);

/** Whether a firm may bid on a job, from its card alone. */
export function eligibilityOf(bid: Reserved, held: HeldCertifications): Eligibility {
  const byCode = bid.setAside === null ? null : LIMIT_OF_CODE.get(bid.setAside.toUpperCase());
  const limit = bid.whoMayBid ?? byCode ?? null;
  if (limit === 'holders' || limit === 'sole_source') {
    return {verdict: 'closed', limit};
  }
  if (limit !== null && isCertification(limit)) {
    return {verdict: held ? (holds(held, limit) ? 'certified' : 'uncertified') : 'unasked', limit};
  }
  return byCode === undefined ? {verdict: 'check', limit: null} : {verdict: 'open', limit};
}

/** True only when it is known that the firm cannot bid: such a job is folded away, and is no news. */
export function isRuledOut({verdict}: Eligibility): boolean {
  return verdict === 'closed' || verdict === 'uncertified';
}
