import {isSubscription} from '@bidfinder/core/billing/products';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@bidfinder/core/units/time';
import type {PurchaseRow} from './tables';

type Standing = Pick<
  PurchaseRow,
  'source' | 'productId' | 'state' | 'expiresAt' | 'willRenew' | 'checkedAt'
>;

export const RETRY_MS = MINUTE_MS;

/** How long a subscription that is set to renew outlasts its period until its store says what happened. */
export const RENEWAL_LEEWAY_MS = 6 * HOUR_MS;

/** Long enough for App Review, which buys in the sandbox against the production server. */
const SANDBOX_LIFE_MS = 7 * DAY_MS;

/** Counted from when a sandbox purchase is first seen, or is bought again after it has ended. */
export function endOfTest(
  said: Standing & Pick<PurchaseRow, 'sandbox'>,
  stored?: PurchaseRow,
): Date | null {
  if (!said.sandbox || said.source === 'local') {
    return null;
  }
  const boughtAgain = said.state === 'active' && stored?.state === 'expired';
  return (
    (!boughtAgain && stored?.testEndsAt) || new Date(said.checkedAt.getTime() + SANDBOX_LIFE_MS)
  );
}

/** The end that the user is told. */
export function endOf({expiresAt, testEndsAt}: PurchaseRow): Date | null {
  return testEndsAt && (!expiresAt || testEndsAt < expiresAt) ? testEndsAt : expiresAt;
}

export function isInForce(purchase: PurchaseRow, now: Date): boolean {
  const {state, productId, expiresAt, willRenew, testEndsAt} = purchase;
  if ((state !== 'active' && state !== 'grace') || (testEndsAt && testEndsAt <= now)) {
    return false;
  }
  if (!expiresAt) {
    return !isSubscription(productId);
  }
  const renewalDue = state === 'active' && willRenew;
  return now.getTime() < expiresAt.getTime() + (renewalDue ? RENEWAL_LEEWAY_MS : 0);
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
  // At the period's end, then at doubling gaps if the store is slow to settle it.
  const gapMs = Math.abs(expiresAt.getTime() - checkedAt.getTime());
  return after(Math.min(Math.max(gapMs, RETRY_MS), DAY_MS));
}
