import type {CalendarAddress, Update, Updates} from '@bidfinder/core/api/updates';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {changeStored, keptOnDevice} from '../cache/storedQueries';
import {request} from '../http/request';
import {defineCollection} from '../outbox/collection';

type Inbox = {
  /** undefined until it has been fetched or read from the device. */
  updates: Update[] | undefined;
  offersDelivery: boolean;
  query: UseQueryResult<unknown>;
};

const CALENDAR_KEY = ['calendar'];

// One record is the server's reply. Each other one holds the ids of a look that the reply may not know of.
const inbox = defineCollection<Updates | string[]>('updates', async () => ({
  reply: await request<Updates>({url: '/updates'}),
}));

export function useUpdates(): Inbox {
  const {records, query} = inbox.useRecords();
  const read = useMemo(() => {
    const {reply, ...looks} = records as {reply?: Updates};
    const seenIds = new Set(Object.values<string[]>(looks).flat());
    return {
      updates: reply?.updates.map(update => ({
        ...update,
        seen: update.seen || seenIds.has(update.id),
      })),
      offersDelivery: reply?.offersDelivery ?? true,
    };
  }, [records]);
  return {...read, query};
}

/** Works offline, and reaches the account's other devices when it can. */
export function markSeen(ids: string[]): Promise<void> {
  return inbox.write(`seen ${ids[0]}`, ids, {method: 'post', url: '/updates/seen', data: {ids}});
}

export function useCalendarAddress(): UseQueryResult<CalendarAddress> {
  return useQuery({
    queryKey: CALENDAR_KEY,
    queryFn: () => request<CalendarAddress>({url: '/calendar'}),
    persister: keptOnDevice,
  });
}

/** Any earlier address stops working. */
export async function makeCalendarAddress(): Promise<void> {
  const address = await request<CalendarAddress>({method: 'post', url: '/calendar'});
  await changeStored(CALENDAR_KEY, () => address);
}

export async function endCalendarAddress(): Promise<void> {
  await request({method: 'delete', url: '/calendar'});
  await changeStored<CalendarAddress>(CALENDAR_KEY, () => ({url: null}));
}
