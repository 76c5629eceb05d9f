import type {Bid} from './api/bids';

export type News = 'New' | 'Amended';

/**
 * What happened to a job since the user last looked. `lookedUpTo` is the newest posting on the list then,
 * and `openedAt` the posting time of the version that they last opened. On a first look nothing is news.
 */
export function newsOf(
  bid: Pick<Bid, 'postedAt' | 'firstPostedAt'>,
  lookedUpTo?: string,
  openedAt?: string,
): News | null {
  if (openedAt !== undefined) {
    return bid.postedAt > openedAt ? 'Amended' : null;
  }
  if (lookedUpTo === undefined || bid.postedAt <= lookedUpTo) {
    return null;
  }
  return bid.firstPostedAt > lookedUpTo ? 'New' : 'Amended';
}
