import type {BidWages, WageRate} from '../api/wages';
import type {CrewRow} from '../api/worksheets';
import type {KnownBid} from '../bids/known-bid';
import {bondsFor} from '../bonding/needs';
import {bondOutlook} from '../bonding/outlook';
import {PARTS, readFigure} from './sums';
import {rowNameOf} from './worksheet';

type Listed = Pick<WageRate, 'baseUsd' | 'fringeUsd'>;

export type WageCheck =
  /** `total`: base and fringe together fall short. `base`, `fringe`: only that part does. */
  | {kind: 'total' | 'base' | 'fringe'; listed: Listed; isService: boolean}
  /** The row names no classification, and pays less than any does. */
  | {kind: 'lowest'; lowestUsd: number}
  /** The determination no longer has the rate that the row was taken from. */
  | {kind: 'gone'};

const inParts = (usd: number | null): number => Math.round((usd ?? 0) * PARTS);
const totalOf = ({baseUsd, fringeUsd}: Listed): number => inParts(baseUsd) + inParts(fringeUsd);

/** Today's rate for a row, which an amendment may have changed since the row was added. */
function currentRate({name, listed}: CrewRow, rates: WageRate[]): WageRate | undefined {
  const named = rates.filter(rate => rowNameOf(rate).toLowerCase() === name.trim().toLowerCase());
  const unchanged = listed && named.find(rate => totalOf(rate) === totalOf(listed));
  return unchanged ?? (named.length === 1 ? named[0] : undefined);
}

/** How a row's pay falls short of the determination, or null. `wages` is undefined while they are not at hand. */
export function checkWage(row: CrewRow, wages: BidWages | undefined): WageCheck | null {
  const base = readFigure(row.base, 'base');
  const fringe = readFigure(row.fringe, 'fringe');
  if (base === null || fringe === null || (!row.listed && !row.base)) {
    return null;
  }
  const rates = wages?.rates ?? [];
  const rate = currentRate(row, rates);
  const listed = rate ?? row.listed;
  if (!listed) {
    const lowest = Math.min(...rates.filter(({baseUsd}) => baseUsd !== null).map(totalOf));
    return lowest < Infinity && base + fringe < lowest
      ? {kind: 'lowest', lowestUsd: lowest / PARTS}
      : null;
  }
  const isService = wages?.determinations[rate?.determination ?? -1]?.law === 'service';
  const about = {listed: {baseUsd: listed.baseUsd, fringeUsd: listed.fringeUsd}, isService};
  if (base + fringe < totalOf(listed)) {
    return {kind: 'total', ...about};
  }
  if (base < inParts(listed.baseUsd)) {
    return {kind: 'base', ...about};
  }
  // Under Davis-Bacon a higher wage may stand in for fringe. Under the service law it may not.
  if (isService && fringe < inParts(listed.fringeUsd)) {
    return {kind: 'fringe', ...about};
  }
  return !rate && rates.length > 0 ? {kind: 'gone'} : null;
}

export type PriceStanding = {
  /** null when the buyer states no range. */
  range: 'under' | 'within' | 'over' | null;
  needsBonds: boolean;
  /** null when no bonds are needed or the limit is not known. */
  overLimitUsd: number | null;
};

/** Where a total stands against the buyer's range and the contractor's bonding limit. */
export function standingOf(
  totalUsd: number,
  bid: KnownBid,
  capacityUsd: number | null,
): PriceStanding {
  const {valueLowUsd: low, valueHighUsd: high} = bid;
  const side = totalUsd < (low ?? 0) ? 'under' : totalUsd > (high ?? Infinity) ? 'over' : 'within';
  const atPrice = {...bid, valueUsd: totalUsd, valueLowUsd: totalUsd, valueHighUsd: totalUsd};
  const {basis} = bondOutlook(atPrice, capacityUsd).need;
  const needsBonds =
    basis === 'stated' || (basis === 'usual' && bondsFor(totalUsd).kind === 'bonds');
  return {
    range: low === null && high === null ? null : side,
    needsBonds,
    overLimitUsd:
      needsBonds && capacityUsd !== null ? Math.max(0, Math.ceil(totalUsd - capacityUsd)) : null,
  };
}
