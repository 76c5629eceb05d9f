import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

const MOST_KEPT = 100;

/** The bookings whose cancellation by the adviser the contractor has seen. */
export const callsSlice = createSlice({
  name: 'calls',
  initialState: {seenCancelled: [] as string[]},
  reducers: {
    cancellationSeen: ({seenCancelled}, {payload}: PayloadAction<string>) => ({
      seenCancelled: [...seenCancelled, payload].slice(-MOST_KEPT),
    }),
  },
});
