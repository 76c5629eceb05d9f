import type {Plan} from '@bidfinder/core/api/billing';
import {isSubscription, type Access, type ProductId} from '@bidfinder/core/billing/products';
import type {ContractorRoutes} from '../../types/routes';
import {STORE_SOURCE} from './storefront';

export type PaywallReason = ContractorRoutes['Paywall']['reason'];

/** Whether the server can check a receipt from this device's store. */
export const sellsHere = (plan: Plan): boolean => plan.stores.includes(STORE_SOURCE);

export function covers(access: Access, productId: ProductId): boolean {
  return isSubscription(productId) ? access.premium : access.unlimitedQuestions;
}

/** Leaves out what would not lift the limit that the user met, and what would bill them twice. */
export function isOffered(productId: ProductId, plan: Plan, reason: PaywallReason): boolean {
  const mayResume = plan.entitlements.some(
    ({state, source}) => state === 'suspended' && source === STORE_SOURCE,
  );
  return (
    !covers(plan, productId) && (isSubscription(productId) ? !mayResume : reason !== 'bookings')
  );
}
