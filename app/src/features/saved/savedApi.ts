import type {Bid, Job} from '@bidfinder/core/api/bids';
import {useMemo} from 'react';
import {request} from '../http/request';
import {defineCollection} from '../outbox/collection';

export type SavedCard = Bid & Pick<Job, 'status' | 'sample'>;

const saves = defineCollection<SavedCard>('saved', async () => {
  const {bids} = await request<{bids: SavedCard[]}>({url: '/saved'});
  return Object.fromEntries(bids.map(bid => [bid.jobId, bid]));
});

/** The saved jobs, each in its newest known version, closed ones included. */
export function useSavedBids(): SavedCard[] {
  const {records} = saves.useRecords();
  return useMemo(() => Object.values(records), [records]);
}

export function setSaved(card: SavedCard, saved: boolean): Promise<void> {
  return saves.write(card.jobId, saved ? card : undefined, {
    method: saved ? 'put' : 'delete',
    url: `/saved/${encodeURIComponent(card.noticeId)}`,
  });
}
