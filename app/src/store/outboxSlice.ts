import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type UnsentWrite = {
  id: string;
  collection: string;
  key: string;
  /** What the record becomes. Left out, the record is removed. */
  value?: unknown;
  /** Must be safe to send twice. */
  request: {method: 'put' | 'post' | 'patch' | 'delete'; url: string; data?: unknown};
  /** For an edit: the version that it began from, which is sent as the body's `base`. */
  base?: unknown;
};

/**
 * The last wish for a record replaces any earlier one, and takes over its base. The first in line
 * may have reached the server unanswered, so an edit waits behind it, or it would clash with it.
 */
function withQueued(writes: UnsentWrite[], write: UnsentWrite): UnsentWrite[] {
  const isEdit = write.base !== undefined;
  const replaced = writes.filter(
    ({collection, key}, place) =>
      collection === write.collection && key === write.key && !(isEdit && place === 0),
  );
  return [
    ...writes.filter(earlier => !replaced.includes(earlier)),
    isEdit && replaced[0] ? {...write, base: replaced[0].base} : write,
  ];
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: {writes: [] as UnsentWrite[]},
  reducers: {
    queued: ({writes}, {payload}: PayloadAction<UnsentWrite>) => ({
      writes: withQueued(writes, payload),
    }),
    settled: ({writes}, {payload}: PayloadAction<string>) => ({
      writes: writes.filter(({id}) => id !== payload),
    }),
  },
});
