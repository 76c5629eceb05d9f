import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type UnsentWrite = {
  id: string;
  collection: string;
  key: string;
  /** What the record becomes. Left out, the record is removed. */
  value?: unknown;
  /** Must be safe to send twice. */
  request: {method: 'put' | 'post' | 'patch' | 'delete'; url: string; data?: unknown};
};

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: {writes: [] as UnsentWrite[]},
  reducers: {
    /** The last wish for a record replaces any earlier one. */
    queued: ({writes}, {payload}: PayloadAction<UnsentWrite>) => ({
      writes: [
        ...writes.filter(
          ({collection, key}) => collection !== payload.collection || key !== payload.key,
        ),
        payload,
      ],
    }),
    settled: ({writes}, {payload}: PayloadAction<string>) => ({
      writes: writes.filter(({id}) => id !== payload),
    }),
  },
});
