import type {SavedBid, SavedBids} from '@bidfinder/core/api/scorecards';
import {useMemo} from 'react';
import {request} from '../http/request';
import {defineCollection} from '../outbox/collection';

export type SavedCard = Omit<SavedBid, 'savedAt'>;

const DETAIL_FIELDS = [
  'description',
  'facts',
  'documents',
  'amendments',
  'attachmentUrls',
  'toSend',
  'namedAmendments',
  'work',
  'deadlineNote',
];

const saves = defineCollection<SavedCard>('saved', async () => {
  const {bids} = await request<SavedBids>({url: '/saved'});
  return Object.fromEntries(bids.map(bid => [bid.jobId, bid]));
});

/** `loaded` is false until the server's saves have been fetched or read from the device. */
export function useSaves(): {saved: SavedCard[]; loaded: boolean} {
  const {records, query} = saves.useRecords();
  return {saved: useMemo(() => Object.values(records), [records]), loaded: !!query.data};
}

/** The saved jobs, each in its newest known version, closed ones included. */
export function useSavedBids(): SavedCard[] {
  return useSaves().saved;
}

/** Only the card is queued: a bid's text has a storage key of its own. */
export function setSaved(bid: SavedCard, saved: boolean): Promise<void> {
  const fields = Object.entries(bid).filter(([field]) => !DETAIL_FIELDS.includes(field));
  return saves.write(bid.jobId, saved ? (Object.fromEntries(fields) as SavedCard) : undefined, {
    method: saved ? 'put' : 'delete',
    url: `/saved/${encodeURIComponent(bid.noticeId)}`,
  });
}
