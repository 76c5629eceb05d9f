export const PRODUCT_IDS = ['premium_monthly', 'premium_yearly', 'coach_unlock'] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

export const FREE_QUESTIONS_PER_DAY = 5;
export const FREE_BOOKINGS_PER_MONTH = 1;

export type Access = {premium: boolean; unlimitedQuestions: boolean; unlimitedBookings: boolean};

export function isSubscription(productId: ProductId): boolean {
  return productId !== 'coach_unlock';
}

/** What the products that are in force right now give. */
export function accessFrom(active: readonly ProductId[]): Access {
  const premium = active.some(isSubscription);
  return {premium, unlimitedQuestions: active.length > 0, unlimitedBookings: premium};
}

export function isProductId(text: unknown): text is ProductId {
  return PRODUCT_IDS.some(id => id === text);
}

/** `local` is the test store. */
export const STORE_SOURCES = ['app_store', 'play_store', 'local'] as const;

export type StoreSource = (typeof STORE_SOURCES)[number];

/**
 * `grace`: a renewal failed and the store keeps access while it retries. `suspended`: it does not.
 * `replaced`: a newer purchase took over.
 */
export const PURCHASE_STATES = [
  'active',
  'grace',
  'pending',
  'suspended',
  'expired',
  'refunded',
  'replaced',
] as const;

export type PurchaseState = (typeof PURCHASE_STATES)[number];

/** A reinstall, a second device and "Delete all data" each make a new profile. */
export const MAX_PROFILES_PER_PURCHASE = 5;
