import type {Entitlement, Plan} from '@bidfinder/core/api/billing';
import {
  FREE_BOOKINGS_PER_MONTH,
  FREE_QUESTIONS_PER_DAY,
  isSubscription,
  type Access,
} from '@bidfinder/core/billing/products';
import {inZone} from '@bidfinder/core/units/time';
import {PRODUCT_NAMES, STORE_NAMES} from './productWords';

const ANDROID_PACKAGE = 'com.federalbidfinder.app';

export function planName({premium, unlimitedQuestions}: Access): string {
  return premium ? 'Premium' : unlimitedQuestions ? PRODUCT_NAMES.coach_unlock : 'Free';
}

export function allowances({unlimitedQuestions, unlimitedBookings}: Access): string {
  const questions = unlimitedQuestions
    ? 'Unlimited Coach questions'
    : `${FREE_QUESTIONS_PER_DAY} Coach questions a day`;
  const calls = unlimitedBookings
    ? 'unlimited adviser calls'
    : `${FREE_BOOKINGS_PER_MONTH} adviser call a month`;
  return `${questions} and ${calls}.`;
}

/** Gives something, or may yet. */
export const isLive = ({inForce, state}: Entitlement): boolean =>
  inForce || state === 'pending' || state === 'suspended';

/** The live ones. With none, the last one, to say why the plan is free. */
export function purchasesToShow({entitlements}: Plan): Entitlement[] {
  const live = entitlements.filter(isLive);
  return live.length > 0
    ? live
    : entitlements.filter(({state}) => state !== 'replaced').slice(0, 1);
}

/** Those that a store may charge for again. */
export function liveSubscriptions({entitlements}: Plan): Entitlement[] {
  return entitlements.filter(purchase => isSubscription(purchase.productId) && isLive(purchase));
}

export function standing({state, expiresAt, willRenew, source}: Entitlement, zone: string): string {
  const day = expiresAt && inZone(expiresAt, zone).format('MMM D, YYYY');
  const store = STORE_NAMES[source];
  switch (state) {
    case 'active':
      return day ? `${willRenew ? 'Renews' : 'Ends'} ${day}` : 'Yours to keep';
    case 'grace':
      return `The last payment failed. Fix it in ${store} by ${day} to keep Premium.`;
    case 'suspended':
      return `Paused or waiting on a payment. Resume or cancel it in ${store}.`;
    case 'pending':
      return 'Waiting for payment approval';
    case 'refunded':
      return 'Refunded';
    default:
      return day ? `Ended ${day}` : 'Ended';
  }
}

/** Goes by where it was bought, which may not be this device's store. The test store has no page. */
export function manageUrl({source, productId}: Entitlement): string | null {
  return {
    app_store: 'https://apps.apple.com/account/subscriptions',
    play_store: `https://play.google.com/store/account/subscriptions?sku=${productId}&package=${ANDROID_PACKAGE}`,
    local: null,
  }[source];
}
