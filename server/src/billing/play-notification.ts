import type {ProductId} from '@bidfinder/core/billing/products';
import type {PlayStore, PurchasePointer} from './store';

type About = {purchaseToken?: string; productType?: number; sku?: string};

type DeveloperNotification = {
  packageName?: string;
  subscriptionNotification?: About;
  oneTimeProductNotification?: About;
  voidedPurchaseNotification?: About;
};

const VOIDED_ONE_TIME = 2;

export function playPointer(storeKey: string, productId: ProductId): PurchasePointer {
  return {source: 'play_store', storeKey, productId, sandbox: false};
}

function decode(base64: string): DeveloperNotification | null {
  try {
    return JSON.parse(Buffer.from(base64, 'base64').toString());
  } catch {
    return null;
  }
}

/** Null for a test message, another app's, or a kind that says nothing about a purchase of ours. */
export function readPlayNotification(
  base64: string,
  packageName: string,
): ReturnType<PlayStore['readNotification']> {
  const notification = decode(base64);
  if (notification?.packageName !== packageName) {
    return null;
  }
  const {oneTimeProductNotification: oneTime, voidedPurchaseNotification: voided} = notification;
  const token = (notification.subscriptionNotification ?? oneTime ?? voided)?.purchaseToken;
  if (!token || (oneTime && oneTime.sku !== 'coach_unlock')) {
    return null;
  }
  // A subscription's renewals share one token, so a refund of one of them is no verdict on the rest.
  const unlockVoided = voided?.productType === VOIDED_ONE_TIME;
  // Either subscription will do here: reading it gives the real product.
  const productId = oneTime || unlockVoided ? 'coach_unlock' : 'premium_monthly';
  return {pointer: playPointer(token, productId), voided: unlockVoided};
}
