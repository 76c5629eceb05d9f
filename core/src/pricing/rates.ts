import type {WageRate} from '../api/wages';
import type {Trade} from '../profile/trades';
import {visibleText} from '../units/typed-text';

export type SortedRates = {own: WageRate[]; laborers: WageRate[]; rest: WageRate[]};

/** The kinds that nearly every crew has. */
const COMMON_LABORER = /\b(common|general|unskilled)\b|^labou?rers?$/i;

/** "24.50", or "6.915" where a determination goes that far. */
export const hourlyFigure = (usd: number): string => usd.toFixed(4).replace(/0{1,2}$/, '');

/** The contractor's own trades, then laborers, then the rest. */
export function ratesFor(rates: WageRate[], trades: readonly Trade[]): SortedRates {
  // Every laborer counts under General, which does not make one a general contractor's own craft.
  const rankOf = (rate: WageRate): number =>
    trades.findIndex(
      trade => rate.trades.includes(trade) && !(rate.isLaborer && trade === 'general'),
    );
  const isSideline = (rate: WageRate): number => Number(rate.trades[0] !== trades[rankOf(rate)]);
  const isCommon = ({name}: WageRate): number => Number(COMMON_LABORER.test(name));
  const others = rates.filter(rate => rankOf(rate) < 0);
  return {
    own: rates
      .filter(rate => rankOf(rate) >= 0)
      .sort((a, b) => rankOf(a) - rankOf(b) || isSideline(a) - isSideline(b)),
    laborers: others.filter(rate => rate.isLaborer).sort((a, b) => isCommon(b) - isCommon(a)),
    rest: others.filter(rate => !rate.isLaborer),
  };
}

/** The rates that hold every word of a search, in any order. */
export function searchRates(rates: WageRate[], search: string): WageRate[] {
  const fold = (text: string): string => text.toLowerCase().replace(/labour/g, 'labor');
  const words = fold(visibleText(search))
    .split(/[\s,:/]+/)
    .map(word => word.replace(/(\w{3})s$/, '$1'));
  return rates.filter(({name, appliesTo, note, trades}) => {
    const text = fold([name, appliesTo, note, ...trades].join(' '));
    return words.every(word => text.includes(word));
  });
}
