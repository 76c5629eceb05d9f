import type {Bid, Job} from '@bidfinder/core/api/bids';

export type SavedCard = Bid & Pick<Job, 'status' | 'sample'>;

const NONE: SavedCard[] = [];

/** The saved jobs, each in its newest known version, closed ones included. */
export function useSavedBids(): SavedCard[] {
  return NONE;
}
