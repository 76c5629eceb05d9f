import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import {v4 as uuid} from 'uuid';
import {remember, useDeviceState} from '../../store/deviceStore';
import {outboxSlice, type UnsentWrite} from '../../store/outboxSlice';
import {keptOnDevice} from '../cache/storedQueries';
import {collectionKey, withWrites, type Records} from './records';
import {sendOutbox} from './sendOutbox';

type Collection<Value> = {
  /** The server's records with the unsent changes laid over them, and the query that fetches the former. */
  useRecords(): {records: Records<Value>; query: UseQueryResult<Records<Value>>};
  /** Shows at once and reaches the server when it can. An undefined value removes the record. */
  write(key: string, value: Value | undefined, request: UnsentWrite['request']): Promise<void>;
};

/** The user's own records of one kind, which work offline and survive a force-quit. */
export function defineCollection<Value>(
  name: string,
  fetchAll: () => Promise<Records<Value>>,
): Collection<Value> {
  return {
    useRecords() {
      const enabled = useDeviceState(({session}) => session.token !== '');
      const query = useQuery({
        queryKey: collectionKey(name),
        queryFn: fetchAll,
        persister: keptOnDevice,
        enabled,
      });
      const unsent = useDeviceState(
        ({outbox}) => outbox.writes.filter((write: UnsentWrite) => write.collection === name),
        shallowEqual,
      );
      return {records: useMemo(() => withWrites(query.data, unsent), [query.data, unsent]), query};
    },
    async write(key, value, request) {
      await remember(
        outboxSlice.actions.queued({id: uuid(), collection: name, key, value, request}),
      );
      void sendOutbox();
    },
  };
}
