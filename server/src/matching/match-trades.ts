import type {TradeFit} from '@bidfinder/core/api/bids';
import {TRADE_CODES, TRADES, type Trade} from '@bidfinder/core/trades';

/** As the feed wrote them. Blank is "". */
export type WorkClues = {
  title: string;
  naicsCode: string;
  productCode: string;
  description: string;
};

export type TradeMatch = TradeFit & {trade: Trade; list: 'bids' | 'related'};

/** The trades whose lists show this notice. Every row of the extract passes through here. */
export function matchTrades({naicsCode}: WorkClues): TradeMatch[] {
  return TRADES.filter(trade => TRADE_CODES[trade].includes(naicsCode)).map(trade => ({
    trade,
    list: 'bids',
    fit: 'likely',
    why: null,
  }));
}
