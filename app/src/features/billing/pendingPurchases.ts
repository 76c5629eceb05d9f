import type {StoreReceipt} from '../../../modules/store-billing/src/NativeStoreBilling';
import {remember, store} from '../../store/deviceStore';
import {planSlice, type PendingPurchase} from '../../store/planSlice';
import {showNotice} from '../../utils/toasts';
import {serverNow} from '../http/serverClock';
import {mayStillBeApproved} from './storefront';

/** Purchases that wait for a parent's or a bank's approval. While there is one, no other is sold. */
export const pendingPurchases = (): PendingPurchase[] => store.getState().plan.pending;

export function notePending(productId: string, receipt?: StoreReceipt): Promise<void> {
  return remember(planSlice.actions.awaited({productId, receipt, since: serverNow()}));
}

export function forgetPending(productId: string): Promise<void> {
  return remember(planSlice.actions.decided(productId));
}

export function noteDeclined(productId: string): Promise<void> {
  showNotice('Your purchase was not approved, and you were not charged.');
  return forgetPending(productId);
}

/** With no receipt to ask the server about, a refusal shows only as the store no longer waiting. */
export async function dropLapsed(): Promise<void> {
  for (const pending of pendingPurchases()) {
    if (!pending.receipt && !mayStillBeApproved(pending)) {
      await noteDeclined(pending.productId);
    }
  }
}
