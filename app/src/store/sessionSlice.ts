import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** Each slice's state, by its name. */
export type DeviceState = Record<string, object>;

/** Every slice takes the state given for it, or else goes back to its first. */
export const deviceReplaced = createAction<DeviceState>('deviceReplaced');

export const sessionSlice = createSlice({
  name: 'session',
  // `setAside` is all that the device held when a guest signed in. Beside the token, one write swaps both.
  initialState: {token: '', setAside: {} as DeviceState},
  reducers: {
    tokenReceived(state, {payload}: PayloadAction<string>) {
      state.token = payload;
    },
  },
});

export const hasGuest = ({setAside}: {setAside: DeviceState}): boolean => 'session' in setAside;
