import type {Award} from '../api/awards';

/** With fewer, a plot would suggest a going rate that is not there. */
export const FEWEST_PRICES_TO_COMPARE = 3;

/** The amounts that were the price of one job, lowest first. A ceiling is not one. */
export function pricesOf(awards: Pick<Award, 'amountUsd' | 'isCeiling'>[]): number[] {
  return awards
    .flatMap(({amountUsd, isCeiling}) => (amountUsd === null || isCeiling ? [] : amountUsd))
    .sort((a, b) => a - b);
}
