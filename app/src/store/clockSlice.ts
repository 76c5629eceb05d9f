import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** How far the server's clock is ahead of this device's. Kept, so that deadlines are right offline too. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: {aheadMs: 0},
  reducers: {
    measured: (_state, {payload}: PayloadAction<number>) => ({aheadMs: payload}),
  },
});
