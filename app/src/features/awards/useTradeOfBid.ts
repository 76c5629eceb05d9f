import type {Bid} from '@bidfinder/core/api/bids';
import {TRADE_CODES, tradesOf, type Trade} from '@bidfinder/core/profile/trades';
import {useContractor} from '../profile/contractor';

/** Of the contractor's trades, the one that a bid is filed under, or else their first. */
export function useTradeOfBid({naicsCode}: Pick<Bid, 'naicsCode'>): Trade {
  const contractor = useContractor();
  return (
    tradesOf(contractor).find(trade => TRADE_CODES[trade].includes(naicsCode)) ?? contractor.trade
  );
}
