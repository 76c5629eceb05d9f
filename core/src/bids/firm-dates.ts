import type {BidDetail} from '../api/documents';
import type {FactSource} from '../api/facts';
import type {Deadline} from './deadline';
import type {Stage} from './stages';

type DatedFact = {date: string | null; time: string | null; quote: string; source: FactSource};

export type DateFromText = Omit<DatedFact, 'date'> & {
  kind: 'sign-up' | 'site-visit' | 'questions';
  day: string;
  mandatory?: boolean;
  /** Another of the job's texts says otherwise. */
  isDisputed: boolean;
};

/** A date that a bidder must not miss, and whose day is known: one for a calendar or a reminder. */
export type FirmDate = (Deadline & {kind: 'deadline'; stage: Stage}) | DateFromText;

function fromText(
  kind: DateFromText['kind'],
  fact: (DatedFact & {disagreement?: {date: string | null}}) | null,
): DateFromText[] {
  if (!fact?.date) {
    return [];
  }
  const {date: day, time, quote, source, disagreement} = fact;
  return [{kind, day, time, quote, source, isDisputed: (disagreement?.date ?? day) !== day}];
}

/** A deadline that the buyer has withdrawn is none. */
export function firmDatesOf(bid: BidDetail): FirmDate[] {
  const {deadlineAt, deadlineAsWritten, stage} = bid;
  const {siteVisit, visitSignUp, questionsDue} = bid.facts;
  const deadline = {kind: 'deadline' as const, deadlineAt, deadlineAsWritten, stage};
  const isVisitOff = siteVisit?.offered === false;
  return [
    ...(bid.deadlineWithdrawn ? [] : [deadline]),
    ...fromText('sign-up', isVisitOff ? null : visitSignUp),
    ...fromText('site-visit', isVisitOff ? null : siteVisit).map(visit => ({
      ...visit,
      mandatory: siteVisit?.mandatory === true,
    })),
    ...fromText('questions', questionsDue),
  ];
}
