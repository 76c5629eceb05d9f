import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** Typed text that has not been sent, by a key of the screen's choosing. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {byKey: {} as Record<string, string>},
  reducers: {
    typed(state, {payload: {key, text}}: PayloadAction<{key: string; text: string}>) {
      if (text) {
        state.byKey[key] = text;
      } else {
        delete state.byKey[key];
      }
    },
  },
});
