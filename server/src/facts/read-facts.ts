import type {Facts, FactSource} from '@bidfinder/core/api/facts';

export type TextPage = {source: FactSource; text: string};

/** The facts of one document. `postedAt` supplies the year for dates written without one. */
export function readFacts(_pages: TextPage[], _postedAt: Date): Facts {
  return {
    value: null,
    siteVisit: null,
    questionsDue: null,
    performance: null,
    bonds: null,
    bidGuarantee: null,
    wages: null,
    liquidatedDamages: null,
    forms: null,
    submission: null,
  };
}
