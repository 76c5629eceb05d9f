import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {StoreReceipt} from '../../modules/store-billing/src/NativeStoreBilling';

/** Only Play gives a receipt before the payment is approved. */
export type PendingPurchase = {productId: string; since: number; receipt?: StoreReceipt};

/** What the device must remember about purchases, beyond the server's plan. */
export const planSlice = createSlice({
  name: 'plan',
  initialState: {pending: [] as PendingPurchase[], hadPremium: false},
  reducers: {
    awaited(state, {payload}: PayloadAction<PendingPurchase>) {
      state.pending = [
        ...state.pending.filter(({productId}) => productId !== payload.productId),
        payload,
      ];
    },
    decided(state, {payload}: PayloadAction<string>) {
      state.pending = state.pending.filter(({productId}) => productId !== payload);
    },
    premiumSeen(state, {payload}: PayloadAction<boolean>) {
      state.hadPremium = payload;
    },
  },
});
