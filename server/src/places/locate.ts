import type {Bid} from '@bidfinder/core/api/bids';
import {zipTable} from './zip-table';

/** A notice's place-of-performance fields and its text, as the feed wrote them. Blank is "". */
export type PlaceClues = {
  street: string;
  city: string;
  state: string;
  zip: string;
  country: string;
  title: string;
  description: string;
};

export type Place = Pick<
  Bid,
  'popZip' | 'popCity' | 'popState' | 'popCountry' | 'popLat' | 'popLon' | 'placedBy'
>;

export function locate(clues: PlaceClues): Place {
  const found = ['', 'USA'].includes(clues.country)
    ? zipTable().get(clues.zip.slice(0, 5))
    : undefined;
  return {
    popZip: found?.zip ?? null,
    popCity: found?.city ?? null,
    popState: found?.state ?? null,
    popCountry: null,
    popLat: found?.lat ?? null,
    popLon: found?.lon ?? null,
    placedBy: found ? 'zip' : null,
  };
}
