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
