import type {Bid} from '@bidfinder/core/api/bids';
import type {ChecklistTicks, ChecklistTick} from '@bidfinder/core/api/scorecards';
import {request} from '../http/request';
import {defineCollection} from '../outbox/collection';

const keyOf = ({jobId, itemId}: ChecklistTick): string => `${jobId}/${itemId}`;

const ticks = defineCollection<boolean>('checklist', async () => {
  const reply = await request<ChecklistTicks>({url: '/checklist'});
  return Object.fromEntries(reply.ticks.map(tick => [keyOf(tick), true]));
});

/** Says whether an item on this job's checklist is ticked. */
export function useIsTicked(jobId: string): (itemId: string) => boolean {
  const {records} = ticks.useRecords();
  return itemId => keyOf({jobId, itemId}) in records;
}

export function setTicked(
  {jobId, noticeId}: Pick<Bid, 'jobId' | 'noticeId'>,
  itemId: string,
  ticked: boolean,
): Promise<void> {
  return ticks.write(keyOf({jobId, itemId}), ticked || undefined, {
    method: ticked ? 'put' : 'delete',
    url: `/checklist/${encodeURIComponent(noticeId)}/${itemId}`,
  });
}
