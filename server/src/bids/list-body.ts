import type {BidList} from '@bidfinder/core/api/bids';
import {isWithinRadius, milesToBid, type Point, type Radius} from '@bidfinder/core/places/distance';
import type {Entry, Section, TradeList} from './open-list';

/** A degree of latitude is 69.1 miles. Rounding down errs on the side of a wider box. */
const MILES_PER_DEGREE = 69;
const LONGEST_CARD_ENDING = '12345.6},'.length;

export type Freshness = Omit<BidList, 'bids' | 'related'>;
export type ListQuery = {from: Point | null; radius: Radius; nowMs: number};

type Found = {json: Buffer; miles: number | null};

/** The entries in a box around the circle. */
function nearby({entries, lats, lons}: Section, from: Point, radius: number): Entry[] {
  const latReach = (radius + 1) / MILES_PER_DEGREE;
  // Degrees of longitude are narrowest at the box's edge nearest the pole.
  const lonReach =
    latReach / Math.cos((Math.min(90, Math.abs(from.lat) + latReach) * Math.PI) / 180);
  const near: Entry[] = [];
  for (let index = 0; index < lats.length; index++) {
    if (Math.abs(lats[index]! - from.lat) <= latReach) {
      const apart = Math.abs(lons[index]! - from.lon);
      if (Math.min(apart, 360 - apart) <= lonReach) {
        near.push(entries[index]!);
      }
    }
  }
  return near;
}

function find(section: Section, {from, radius, nowMs}: ListQuery): Found[] {
  return (from && radius !== null ? nearby(section, from, radius) : section.entries)
    .filter(({deadlineMs}) => deadlineMs > nowMs)
    .map(entry => ({json: entry.json, miles: milesToBid(from, entry)}))
    .filter(({miles}) => isWithinRadius(miles, radius));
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
