import type {Bid} from '@bidfinder/core/api/bids';
import {topOfRange, type UsdRange} from '@bidfinder/core/units/money';

export function valueFields(
  range: UsdRange | null,
): Pick<Bid, 'valueUsd' | 'valueLowUsd' | 'valueHighUsd'> {
  return {
    valueUsd: topOfRange(range),
    valueLowUsd: range?.lowUsd ?? null,
    valueHighUsd: range?.highUsd ?? null,
  };
}

/** A value read from a job's attachments goes before that of its notice. */
export function withDocumentValue(card: Bid, value: UsdRange | null): Bid {
  return value ? {...card, ...valueFields(value)} : card;
}
