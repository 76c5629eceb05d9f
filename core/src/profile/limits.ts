export const MAX_CREW_SIZE = 10_000;
export const MAX_RADIUS_MILES = 12_500;
export const MAX_TRADES = 3;
