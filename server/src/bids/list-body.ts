import type {BidList} from '@bidfinder/core/api/bids';
import {isWithinRadius, milesToBid, type Point, type Radius} from '@bidfinder/core/distance';
import type {Entry, TradeList} from './open-list';

/** A degree of latitude is 69.1 miles. Rounded down, it rules most jobs out with no trigonometry. */
const MILES_PER_DEGREE = 69;
const LONGEST_CARD_ENDING = '12345.6},'.length;

export type Freshness = Omit<BidList, 'bids' | 'related'>;
export type ListQuery = {from: Point | null; radius: Radius; nowMs: number};

type Found = {json: Buffer; miles: number | null};

function find(entries: Entry[], {from, radius, nowMs}: ListQuery): Found[] {
  const reach = radius === null ? Infinity : (radius + 1) / MILES_PER_DEGREE;
  const lat = from?.lat ?? 0;
  const found: Found[] = [];
  for (const entry of entries) {
    if (entry.deadlineMs > nowMs && Math.abs((entry.popLat ?? lat) - lat) <= reach) {
      const miles = milesToBid(from, entry);
      if (isWithinRadius(miles, radius)) {
        found.push({json: entry.json, miles});
      }
    }
  }
  return found;
}

/** The JSON of a BidList, copied together from cards that were serialised when the list changed. */
export function listBody(list: TradeList, query: ListQuery, freshness: Freshness): Buffer {
  const bids = find(list.bids, query);
  const related = find(list.related, query);
  const frame = ['{"bids":[', '],"related":[', `],${JSON.stringify(freshness).slice(1)}`] as const;
  const room = (cards: Found[]): number =>
    cards.reduce((sum, {json}) => sum + json.length + LONGEST_CARD_ENDING, 0);
  const body = Buffer.allocUnsafe(frame.join('').length + room(bids) + room(related));
  let at = 0;

  // For a few ASCII characters this loop is quicker than Buffer's write.
  function writeAscii(text: string): void {
    for (let index = 0; index < text.length; index++) {
      body[at++] = text.charCodeAt(index);
    }
  }

  function writeCards(cards: Found[]): void {
    cards.forEach(({json, miles}, index) => {
      body.set(json, at);
      at += json.length;
      writeAscii(String(miles));
      writeAscii(index < cards.length - 1 ? '},' : '}');
    });
  }

  writeAscii(frame[0]);
  writeCards(bids);
  writeAscii(frame[1]);
  writeCards(related);
  writeAscii(frame[2]);
  return body.subarray(0, at);
}
