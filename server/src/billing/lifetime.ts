import {isSubscription} from '@bidfinder/core/products';
import {DAY_MS, HOUR_MS} from '@bidfinder/core/time';
import type {PurchaseRow} from './tables';

export type Standing = Pick<
  PurchaseRow,
  'source' | 'productId' | 'state' | 'expiresAt' | 'willRenew' | 'checkedAt'
>;

/** How long a subscription that was set to renew stays in force while its store cannot be asked. */
export const RENEWAL_LEEWAY_MS = 6 * HOUR_MS;

export function isInForce(purchase: Standing, now: Date): boolean {
  const {state, productId, expiresAt, willRenew, checkedAt} = purchase;
  if (state !== 'active' && state !== 'grace') {
    return false;
  }
  if (!expiresAt) {
    return !isSubscription(productId);
  }
  const renewalUnheardOf = state === 'active' && willRenew && checkedAt < expiresAt;
  return now.getTime() < expiresAt.getTime() + (renewalUnheardOf ? RENEWAL_LEEWAY_MS : 0);
}

/** Notifications get lost or are never set up, so whatever can still change is read again. */
export function nextCheck(purchase: Standing): Date | null {
  const {source, state, expiresAt, checkedAt} = purchase;
  const after = (ms: number) => new Date(checkedAt.getTime() + ms);
  if (source === 'local' || state === 'expired' || state === 'refunded' || state === 'replaced') {
    return null;
  }
  if (state === 'pending') {
    return after(HOUR_MS);
  }
  if (state === 'suspended') {
    return after(DAY_MS);
  }
  if (!expiresAt) {
    return after(7 * DAY_MS);
  }
  const leftMs = expiresAt.getTime() - checkedAt.getTime();
  return after(leftMs > 0 ? Math.min(leftMs, DAY_MS) : HOUR_MS);
}
