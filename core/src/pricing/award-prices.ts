import type {Award} from '../api/awards';
import {daysBetween} from '../units/time';

/** With fewer, a plot would suggest a going rate that is not there. */
export const FEWEST_PRICES_TO_COMPARE = 3;

/** The amounts that were the price of one job, lowest first. A ceiling is not one. */
export function pricesOf(awards: Pick<Award, 'amountUsd' | 'isCeiling'>[]): number[] {
  return awards
    .flatMap(({amountUsd, isCeiling}) => (amountUsd === null || isCeiling ? [] : amountUsd))
    .sort((a, b) => a - b);
}

/** Work that was awarded longer ago has its subcontractors already. */
const LEAD_DAYS = 180;

/** Of general contractors' awards, those that are one job, with a winner to call, and recent. */
export function leadsAmong<T extends Award>(awards: T[], today: string): T[] {
  return awards.filter(
    ({winner, isCeiling, awardedOn}) =>
      winner && !isCeiling && daysBetween(awardedOn, today) <= LEAD_DAYS,
  );
}

/** Where an amount stands between two others, from 0 to 1. Prices span powers of ten, so each takes the same room. */
export function placeOnScale(usd: number, lowUsd: number, highUsd: number): number {
  const place = highUsd > lowUsd ? Math.log(usd / lowUsd) / Math.log(highUsd / lowUsd) : 0.5;
  return Math.min(1, Math.max(0, place));
}
