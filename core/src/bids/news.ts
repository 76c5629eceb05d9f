import type {Bid} from '../api/bids';

export type News = 'New' | 'Amended';

type Dated = Pick<Bid, 'postedAt' | 'firstPostedAt' | 'appearedAt' | 'amendedAt'>;

/** From the job's events. A card that was stored before there were events has only its postings. */
export function newsTimesOf(bid: Dated): {appearedAt: string; amendedAt: string | null} {
  const reposted = bid.postedAt > bid.firstPostedAt ? bid.postedAt : null;
  const {appearedAt = bid.firstPostedAt, amendedAt = reposted} = bid;
  return {appearedAt, amendedAt};
}

/** When anything last happened to the job. */
export function lastEventAt(bid: Dated): string {
  const {appearedAt, amendedAt} = newsTimesOf(bid);
  return amendedAt !== null && amendedAt > appearedAt ? amendedAt : appearedAt;
}

/**
 * What happened to a job since the user last looked. `lookedUpTo` is the newest event on the list then,
 * and `openedAt` the job's own newest when they last opened it. On a first look nothing is news.
 */
export function newsOf(bid: Dated, lookedUpTo?: string, openedAt?: string): News | null {
  const {appearedAt, amendedAt} = newsTimesOf(bid);
  const seenUpTo = openedAt ?? lookedUpTo;
  if (seenUpTo === undefined) {
    return null;
  }
  if (openedAt === undefined && appearedAt > seenUpTo) {
    return 'New';
  }
  return amendedAt !== null && amendedAt > seenUpTo ? 'Amended' : null;
}
