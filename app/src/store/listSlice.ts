import type {Sort} from '@bidfinder/core/bids/entries';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

type ListState = {
  sort: Sort;
  /** Set by an earlier release's filter. It folds reserved jobs until the firm gives its certifications. */
  hideReserved: boolean;
  /** The list's question about certifications was put off. */
  certificationsAsked: boolean;
  /** By trade: the newest event on the list when the user last looked at it. */
  lookedUpTo: Record<string, string>;
  /** By job id: its newest event when the user last opened it. */
  opened: Record<string, string>;
};

const initialState: ListState = {
  sort: 'deadline',
  hideReserved: false,
  certificationsAsked: false,
  lookedUpTo: {},
  opened: {},
};
const MOST_OPENED_KEPT = 2000;

export const listSlice = createSlice({
  name: 'list',
  initialState,
  reducers: {
    chose: (
      state,
      {payload}: PayloadAction<Partial<Pick<ListState, 'sort' | 'certificationsAsked'>>>,
    ) => ({...state, ...payload}),
    looked(state, {payload}: PayloadAction<{trade: string; upTo: string}>) {
      state.lookedUpTo[payload.trade] = payload.upTo;
    },
    opened(state, {payload}: PayloadAction<{jobId: string; upTo: string}>) {
      const others = Object.entries(state.opened).filter(([jobId]) => jobId !== payload.jobId);
      state.opened = Object.fromEntries([
        ...others.slice(1 - MOST_OPENED_KEPT),
        [payload.jobId, payload.upTo],
      ]);
    },
  },
});
