import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** Every slice goes back to its first state. */
export const everythingForgotten = createAction('everythingForgotten');

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {token: ''},
  reducers: {
    tokenReceived: (_state, {payload}: PayloadAction<string>) => ({token: payload}),
  },
});
