import type {Situation} from '../bids/known-bid';
import {bondOutlook} from '../bonding/outlook';
import type {Factor} from './scorecard';

const SUGGEST_BONDING_FROM_PERCENT = 10;

/** The answer to pre-select, or null for none. The user still confirms it. */
export function suggestAnswer(
  factor: Factor,
  {bid, crewSize, capacityUsd}: Pick<Situation, 'bid' | 'crewSize' | 'capacityUsd'>,
): boolean | null {
  if (factor === 'crew') {
    return crewSize === null ? null : crewSize >= 1;
  }
  if (factor !== 'bonding' || capacityUsd === null || bid.valueUsd === null) {
    return null;
  }
  if (capacityUsd * 100 >= bid.valueUsd * SUGGEST_BONDING_FROM_PERCENT) {
    return true;
  }
  // A low limit is no reason to pass on a job that needs no bonds.
  return bondOutlook(bid, capacityUsd).needsSurety ? false : null;
}
