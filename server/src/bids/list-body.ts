import type {BidList} from '@bidfinder/core/api/bids';
import {isWithinRadius, milesToBid, type Point, type Radius} from '@bidfinder/core/distance';
import type {Entry, TradeList} from './open-list';

export type Freshness = Omit<BidList, 'bids' | 'related'>;
export type ListQuery = {from: Point | null; radius: Radius; nowMs: number};

export function listBody(
  list: TradeList,
  {from, radius, nowMs}: ListQuery,
  freshness: Freshness,
): Buffer {
  const cards = (entries: Entry[]): string =>
    entries
      .filter(entry => entry.deadlineMs > nowMs && isWithinRadius(milesToBid(from, entry), radius))
      .map(entry => `${entry.json}${milesToBid(from, entry)}}`)
      .join();
  return Buffer.from(
    `{"bids":[${cards(list.bids)}],"related":[${cards(list.related)}],${JSON.stringify(freshness).slice(1)}`,
  );
}
