import type {Bid} from '../api/bids';
import {withCommas} from '../units/money';

type Placed = Pick<Bid, 'popCity' | 'popState' | 'popCountry' | 'placedBy'>;

export const LOCATION_NOT_STATED = 'Location not stated';

/** "Lakewood, CO"; "Near Lakewood, CO" when the place was read from the notice's text; null when none is known. */
export function describePlace({popCity, popState, popCountry, placedBy}: Placed): string | null {
  const name = [popCity, popCountry ?? popState].filter(Boolean).join(', ');
  return name && placedBy === 'text' ? `Near ${name}` : name || null;
}

/** "7 mi", or "about 7 mi" for a place read from text. */
export function describeMiles(miles: number, {placedBy}: Pick<Bid, 'placedBy'>): string {
  if (miles < 1) {
    return placedBy === 'text' ? 'nearby' : 'under 1 mi';
  }
  return `${placedBy === 'text' ? 'about ' : ''}${withCommas(miles.toFixed())} mi`;
}
