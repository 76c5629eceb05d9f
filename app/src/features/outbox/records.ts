import type {QueryKey} from '@tanstack/react-query';
import type {UnsentWrite} from '../../store/outboxSlice';

export type Records<Value> = Record<string, Value>;

export const collectionKey = (collection: string): QueryKey => ['collection', collection];

export function withWrites<Value>(
  records: Records<Value> | undefined,
  writes: UnsentWrite[],
): Records<Value> {
  const changed = {...records};
  for (const {key, value} of writes) {
    if (value === undefined) {
      delete changed[key];
    } else {
      changed[key] = value as Value;
    }
  }
  return changed;
}
