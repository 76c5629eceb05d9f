import type {BidderLimit} from '../api/facts';
import {CERTIFICATION_WORDS} from '../profile/certification-words';
import {isCertification, type HeldCertifications} from '../profile/certifications';
import {eligibilityOf, type Reserved} from './eligibility';
import {describeSetAside} from './set-asides';

export type EligibilityWords = {
  /** Who may bid, short enough for a card. Null when the notice does not say. */
  label: string | null;
  /** What that means for this firm. */
  meaning: string;
  /** The same for "Before you bid", where something could stop the firm. `**` marks the words to stress. */
  warning: string | null;
};

const OTHER_LIMITS = {
  holders: 'Contract holders only',
  sole_source: 'One named firm only',
  small: 'Small business',
  anyone: 'Open to any firm',
};

export function describeLimit(limit: BidderLimit): string {
  return isCertification(limit) ? CERTIFICATION_WORDS[limit].only : OTHER_LIMITS[limit];
}

const OPEN = {
  small: 'You may bid if your firm is small, as most trade firms are.',
  anyone: 'You may bid, and so may large firms.',
  unstated: 'Check the solicitation before you price it.',
};

const CLOSED = {
  holders: {
    meaning: 'You cannot bid unless you hold that contract. Offer to subcontract to a holder.',
    warning:
      'Only **holders of an existing contract** may bid. You can still offer them your price as a subcontractor.',
  },
  sole_source: {
    meaning: 'The agency means to buy from one firm. Offer to subcontract to it.',
    warning:
      'The agency means to buy from **one named firm**. You can still offer it your price as a subcontractor.',
  },
};

const reservedFor = (needs: string): string =>
  `This job is reserved: you need **${needs}**. Without that, you can still subcontract to a firm that qualifies.`;

export function describeEligibility(bid: Reserved, held: HeldCertifications): EligibilityWords {
  const {verdict, limit} = eligibilityOf(bid, held);
  const setAside = describeSetAside(bid.setAside);
  // The code says it more exactly, where the text does not narrow it.
  const byCode = setAside && (limit === null || limit === setAside.limit) ? setAside : null;
  const label = byCode?.label ?? (limit && describeLimit(limit));
  switch (verdict) {
    case 'open':
      return {label, meaning: OPEN[limit ?? 'unstated'], warning: null};
    case 'closed':
      return {label, ...CLOSED[limit]};
    case 'certified':
      return {label, meaning: 'You may bid: you have this certification.', warning: null};
    default: {
      const needs = byCode?.needs ?? CERTIFICATION_WORDS[limit!].needs;
      const meaning = {
        check: `You need ${needs}.`,
        unasked: `You need ${needs}.`,
        uncertified: 'You cannot bid without that certification, but you can subcontract.',
      }[verdict];
      return {label, meaning, warning: reservedFor(needs)};
    }
  }
}
