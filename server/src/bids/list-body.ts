import type {BidList} from '@bidfinder/core/api/bids';
import {isWithinRadius, milesToBid, type Point, type Radius} from '@bidfinder/core/places/distance';
import {keepingLast} from '../runtime/keeping-last';
import type {Section, TradeList} from './open-list';

/** A degree of latitude is 69.1 miles. Rounding down errs on the side of a wider box. */
const MILES_PER_DEGREE = 69;
const LONGEST_CARD_ENDING = '12345.6},'.length;

export type Freshness = Omit<BidList, 'bids' | 'related'>;
export type ListQuery = {from: Point | null; radius: Radius; nowMs: number};

export type Found = {json: Buffer; miles: number | null};

/** The entries in a box around the circle. */
export function nearby<T>(
  {entries, lats, lons}: Omit<Section, 'entries'> & {entries: T[]},
  from: Point,
  radius: number,
): T[] {
  const latReach = (radius + 1) / MILES_PER_DEGREE;
  // Degrees of longitude are narrowest at the box's edge nearest the pole.
  const lonReach =
    latReach / Math.cos((Math.min(90, Math.abs(from.lat) + latReach) * Math.PI) / 180);
  const near: T[] = [];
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
  const found: Found[] = [];
  for (const entry of from && radius !== null ? nearby(section, from, radius) : section.entries) {
    const miles = milesToBid(from, entry);
    if (entry.deadlineMs > nowMs && isWithinRadius(miles, radius)) {
      found.push({json: entry.json, miles});
    }
  }
  return found;
}

/** Copies cards that are already JSON into one body, between pieces of ASCII. */
export function joinCards(parts: (string | Found[])[]): Buffer {
  const room = (part: string | Found[]): number =>
    typeof part === 'string'
      ? part.length
      : part.reduce((sum, {json}) => sum + json.length + LONGEST_CARD_ENDING, 0);
  const body = Buffer.allocUnsafe(parts.reduce((sum, part) => sum + room(part), 0));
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

  parts.forEach(part => (typeof part === 'string' ? writeAscii(part) : writeCards(part)));
  return body.subarray(0, at);
}

const endingOf = keepingLast((freshness: Freshness) => `],${JSON.stringify(freshness).slice(1)}`);

/** The JSON of a BidList, from cards that were serialised when the list changed. */
export function listBody(list: TradeList, query: ListQuery, freshness: Freshness): Buffer {
  return joinCards([
    '{"bids":[',
    find(list.bids, query),
    '],"related":[',
    find(list.related, query),
    endingOf(freshness),
  ]);
}
