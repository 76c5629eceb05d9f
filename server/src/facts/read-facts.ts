import {readBonds} from './bonds';
import {NOTHING_FOUND, type Findings} from './findings';
import {readForms} from './forms';
import {readLiquidatedDamages} from './liquidated-damages';
import {isQuotable, toPage, type Quoted, type TextPage} from './mentions';
import {readPerformance} from './performance';
import {readQuestionsDue} from './questions-due';
import {readSiteVisit} from './site-visit';
import {readSubmission} from './submission';
import {readValue} from './value';
import {readWages} from './wages';

export type {TextPage};

const ifQuotable = <T extends Quoted>(fact: T | null): T | null =>
  fact && isQuotable(fact) ? fact : null;

/** The facts of one document. `postedAt` supplies the year for dates written without one. */
export function readFacts(textPages: TextPage[], postedAt: Date): Findings {
  const pages = textPages.map(toPage);
  const {bonds, bidGuarantee} = readBonds(pages);
  return {
    ...NOTHING_FOUND,
    value: ifQuotable(readValue(pages)),
    siteVisit: ifQuotable(readSiteVisit(pages, postedAt)),
    questionsDue: ifQuotable(readQuestionsDue(pages, postedAt)),
    performance: ifQuotable(readPerformance(pages)),
    bonds: ifQuotable(bonds),
    bidGuarantee: ifQuotable(bidGuarantee),
    wages: ifQuotable(readWages(pages)),
    liquidatedDamages: ifQuotable(readLiquidatedDamages(pages)),
    forms: ifQuotable(readForms(pages)),
    submission: ifQuotable(readSubmission(pages)),
  };
}

/** Facts that older code stored lack the newer ones, which are "not found" until the text is read again. */
export const withEveryFact = (stored: Partial<Findings>): Findings => ({
  ...NOTHING_FOUND,
  ...stored,
});
