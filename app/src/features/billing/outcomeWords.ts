import type {Tone} from '../../constants/theme';
import type {Outcome} from './billing';

export const OUTCOME_WORDS: Record<Outcome, [tone: Tone, message: string]> = {
  purchased: ['green', 'Thank you. Your purchase is ready to use.'],
  restored: ['green', 'Your purchases are restored.'],
  already_owned: [
    'green',
    'You already own this, so you were not charged again. It is ready to use.',
  ],
  already_active: ['green', 'Your profile already has its purchase, and it is ready to use.'],
  cancelled: ['blue', 'Cancelled. You were not charged.'],
  nothing_to_restore: [
    'blue',
    'No active purchase was found. Check that you are signed in to the store account that paid.',
  ],
  pending: [
    'amber',
    'Waiting for payment approval. Once it is approved, your purchase turns on by itself.',
  ],
  unconfirmed: [
    'amber',
    "Your payment is safe, but we couldn't confirm it yet. The app keeps trying, so don't pay again.",
  ],
  unchecked: [
    'amber',
    "We can't check purchases right now, and you were not charged. Check your connection and try again.",
  ],
  ended: [
    'amber',
    'The store returned an old purchase that has ended. You were not charged. Try once more.',
  ],
  owned_but_inactive: [
    'amber',
    'The store says that you own this, but it is not active. Check its payment in your store account.',
  ],
  refused: [
    'red',
    'The store did not confirm this purchase. If you were charged, ask the store for a refund.',
  ],
  network: [
    'red',
    "Can't reach the store. Anything you have paid for is safe. Try again in a moment.",
  ],
  not_allowed: [
    'red',
    'Purchases are turned off on this device. Check your store account and any restrictions.',
  ],
  unavailable: ['red', 'This is not on sale right now. Try again later.'],
  failed: [
    'red',
    'The store could not finish that. Anything you have paid for is safe. Try again.',
  ],
};
