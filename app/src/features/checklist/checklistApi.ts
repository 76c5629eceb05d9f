import type {Bid} from '@bidfinder/core/api/bids';
import type {ChecklistTicks, ChecklistTick} from '@bidfinder/core/api/scorecards';
import {request} from '../http/request';
import {defineCollection} from '../outbox/collection';

const keyOf = ({jobId, itemId}: ChecklistTick): string => `${jobId}/${itemId}`;

const ticks = defineCollection<boolean>('checklist', async () => {
  const reply = await request<ChecklistTicks>({url: '/checklist'});
  return Object.fromEntries(reply.ticks.map(tick => [keyOf(tick), true]));
});

/** The ticks on this job's checklist. Until they are `loaded`, an unticked item may be ticked on the server. */
export function useTicks(jobId: string): {isTicked: (itemId: string) => boolean; loaded: boolean} {
  const {records, loaded} = ticks.useRecords();
  return {isTicked: itemId => keyOf({jobId, itemId}) in records, loaded};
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
