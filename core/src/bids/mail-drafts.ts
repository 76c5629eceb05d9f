import {hasPassed, localDay, type Instant} from '../units/time';
import {addressIn} from './contact-links';
import {endingOf, type KnownBid} from './known-bid';

export type DraftKind = 'reply' | 'visit' | 'question' | 'documents';

export type Draft = {
  kind: DraftKind;
  to: string;
  /** The day for it has passed, though a buyer may still answer. */
  late: boolean;
};

/** The mail that is worth writing about a job today, to those whom its text or its notice names. */
export function draftsFor(bid: KnownBid, now: Instant, zone: string): Draft[] {
  const today = localDay(now, zone);
  const {siteVisit, visitSignUp, questionsDue, submission} = bid.facts ?? {};
  const contact = bid.contacts?.map(({email}) => addressIn(email)).find(Boolean);
  function draft(kind: DraftKind, stated?: string | null, lastDay: string | null = null): Draft[] {
    const to = addressIn(stated) ?? contact;
    return to ? [{kind, to, late: hasPassed(lastDay, today)}] : [];
  }
  const takesReplyByMail = bid.stage === 'research' && (submission?.method ?? 'email') === 'email';
  const visitIsAhead = siteVisit
    ? siteVisit.offered && !hasPassed(siteVisit.date, today)
    : !!visitSignUp;
  return endingOf(bid, now)
    ? []
    : [
        ...(takesReplyByMail ? draft('reply', submission?.to) : []),
        ...(visitIsAhead
          ? draft('visit', visitSignUp?.to ?? siteVisit?.quote, visitSignUp?.date)
          : []),
        ...draft('question', questionsDue?.to, questionsDue?.date),
        ...(bid.stage === 'research' ? [] : draft('documents')),
      ];
}
