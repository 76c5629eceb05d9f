import type {Bid} from '../api/bids';
import {formatRange} from '../units/money';

/** The job's size where it stands with no label beside it. */
export function describeValue(bid: Pick<Bid, 'valueUsd' | 'valueLowUsd' | 'valueHighUsd'>): string {
  return bid.valueUsd === null
    ? 'Value not stated'
    : formatRange({lowUsd: bid.valueLowUsd, highUsd: bid.valueHighUsd});
}
