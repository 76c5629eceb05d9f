import {isSubscription, type ProductId, type StoreSource} from '@bidfinder/core/billing/products';
import type {StorePrice} from '../../../modules/store-billing/src/NativeStoreBilling';

export const PRODUCT_NAMES: Record<ProductId, string> = {
  premium_monthly: 'Premium monthly',
  premium_yearly: 'Premium yearly',
  coach_unlock: 'Coach unlock',
};

export const STORE_NAMES: Record<StoreSource, string> = {
  app_store: 'the App Store',
  play_store: 'Google Play',
  local: 'the test store',
};

const UNITS: Record<string, string> = {D: 'day', W: 'week', M: 'month', Y: 'year'};

/** "a month" from P1M, "every 3 months" from P3M, and "once" with no period. */
export function howOften(period: string | null): string {
  if (period === null) {
    return 'once';
  }
  const [, count, unit] = /^P(\d+)([DWMY])$/.exec(period) ?? [];
  if (!unit) {
    return 'each billing period';
  }
  return count === '1' ? `a ${UNITS[unit]}` : `every ${count} ${UNITS[unit]}s`;
}

export function whatItGives(productId: ProductId): string {
  return isSubscription(productId) ? 'Unlimited questions and calls' : 'Unlimited questions only';
}

export function buyLabel({price, period}: StorePrice): string {
  return period ? `Subscribe for ${price} ${howOften(period)}` : `Buy for ${price}`;
}

export function paymentTerms({price, period}: StorePrice, source: StoreSource): string {
  const store = STORE_NAMES[source];
  const notice = source === 'app_store' ? 'at least 24 hours' : 'any time';
  return period
    ? `Renews automatically at ${price} ${howOften(period)} until you cancel. Cancel in ${store} ${notice} before it renews.`
    : `One payment of ${price} through ${store}. It does not renew or expire.`;
}
