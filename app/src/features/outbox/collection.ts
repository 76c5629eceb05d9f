import {queryOptions, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import {v4 as uuid} from 'uuid';
import {remember, store, useDeviceState} from '../../store/deviceStore';
import {outboxSlice, type UnsentWrite} from '../../store/outboxSlice';
import {queryClient} from '../cache/queryClient';
import {keptOnDevice} from '../cache/storedQueries';
import {collectionKey, withWrites, type Records} from './records';
import {sendOutbox} from './sendOutbox';

type Collection<Value> = {
  /** The server's records with the unsent changes laid over them, and the query that fetches the former. Until `loaded`, a missing record is unknown, and must not be shown as empty. */
  useRecords(): {records: Records<Value>; loaded: boolean; query: UseQueryResult<Records<Value>>};
  /** Shows at once and reaches the server when it can. An undefined value removes the record. */
  write(key: string, value: Value | undefined, request: UnsentWrite['request']): Promise<void>;
  /** A write of something typed. `base` is what the user saw when they began, so that the server can keep both sides of a clash. */
  edit(
    key: string,
    value: Value,
    base: Value | null,
    request: UnsentWrite['request'],
  ): Promise<void>;
};

const prefetches: (() => Promise<void>)[] = [];

/** Puts each collection on the device before a screen needs it. */
export async function fetchUnloaded(): Promise<void> {
  await Promise.all(prefetches.map(prefetch => prefetch()));
}

export const hasUnsentWrite = (collection: string, key: string): boolean =>
  store
    .getState()
    .outbox.writes.some(
      (write: UnsentWrite) => write.collection === collection && write.key === key,
    );

export async function queueWrite(write: Omit<UnsentWrite, 'id'>): Promise<void> {
  await remember(outboxSlice.actions.queued({id: uuid(), ...write}));
  void sendOutbox();
}

/** The user's own records of one kind, which work offline and survive a force-quit. */
export function defineCollection<Value>(
  name: string,
  fetchAll: () => Promise<Records<Value>>,
): Collection<Value> {
  const options = queryOptions<Records<Value>>({
    queryKey: collectionKey(name),
    queryFn: fetchAll,
    persister: keptOnDevice,
  });
  prefetches.push(() => queryClient.prefetchQuery({...options, staleTime: Infinity}));
  return {
    useRecords() {
      const enabled = useDeviceState(({session}) => session.token !== '');
      const query = useQuery({...options, enabled});
      const unsent = useDeviceState(
        ({outbox}) => outbox.writes.filter((write: UnsentWrite) => write.collection === name),
        shallowEqual,
      );
      const records = useMemo(() => withWrites(query.data, unsent), [query.data, unsent]);
      return {records, loaded: query.data !== undefined, query};
    },
    write: (key, value, request) => queueWrite({collection: name, key, value, request}),
    edit: (key, value, base, request) => queueWrite({collection: name, key, value, base, request}),
  };
}
