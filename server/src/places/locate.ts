import type {Bid} from '@bidfinder/core/api/bids';
import type {ZipPlace} from '@bidfinder/core/api/profile';
import {townAtEnd} from './named-places';
import {
  countryOfZip,
  readCountryFields,
  readStateField,
  readZipField,
  zipInAddress,
} from './place-fields';
import {placeKey} from './spelling';
import {findTown, isSameArea, townsNamed, type Spot} from './towns';
import {ABROAD, readLine, readNoticeText} from './work-site';
import {writtenWorkAddress} from './written-address';
import {findZip, isMilitaryMail} from './zip-table';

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

const FIELD_READ = 500;
const CITY_NAME = /^\p{L}[\p{L} .'’-]{1,39}$/u;
const NOT_A_CITY = /^(see |n\.?a\.?$|tbd$|none$|null$|various|multiple|unknown|[adf]po\b)/i;

const GUAM_MAIL = /^9654[0-3]$/;

const NOWHERE: Place = {
  popZip: null,
  popCity: null,
  popState: null,
  popCountry: null,
  popLat: null,
  popLon: null,
  placedBy: null,
};

function placed(spot: Spot, placedBy: Place['placedBy'], zip: string | null = null): Place {
  const {city: popCity, state: popState, lat: popLat, lon: popLon} = spot;
  return {popZip: zip, popCity, popState, popCountry: null, popLat, popLon, placedBy};
}

function abroad(popCountry: string, city: string): Place {
  return {
    ...NOWHERE,
    popCountry,
    popCity: CITY_NAME.test(city) && !NOT_A_CITY.test(city) ? city : null,
  };
}

/**
 * A ZIP holds when the city named is there, or else when the state does not contradict it. It shows
 * under the notice's name for the town, since one ZIP can serve several.
 */
function placeByZip(zip: ZipPlace, city: string, state: string | null): Place | undefined {
  const namesakes = townsNamed(placeKey(city)).filter(namesake => isSameArea(namesake, zip));
  // Twin cities share a name across a state line.
  const town = namesakes.find(namesake => namesake.state === zip.state) ?? namesakes[0];
  return town || !state || state === zip.state
    ? placed({...zip, ...(town && {city: town.city, state: town.state})}, 'zip', zip.zip)
    : undefined;
}

function placeByCity(city: string, state: string | null): Place | undefined {
  const spot = NOT_A_CITY.test(city)
    ? null
    : (findTown(placeKey(city), state) ?? readLine(city, state).spot);
  return spot ? placed(spot, 'city') : undefined;
}

function placeByAddress(street: string, state: string | null): Place | undefined {
  const zip = zipInAddress(street);
  if (zip && (!state || state === zip.state)) {
    return placed(zip, 'address', zip.zip);
  }
  const spot = readLine(street, state).spot ?? (state && townAtEnd(street, state));
  return spot ? placed(spot, 'address') : undefined;
}

/** Where the work is, from the surest clue that the notice gives. The buying office is not a clue. */
export function locate(clues: PlaceClues): Place {
  const field = (name: keyof PlaceClues): string => clues[name].slice(0, FIELD_READ).trim();
  const [street, city, title] = [field('street'), field('city'), field('title')];
  const digits = readZipField(field('zip'));
  const state = readStateField(field('state')) ?? (GUAM_MAIL.test(digits ?? '') ? 'GU' : null);
  const zip = digits ? findZip(digits) : undefined;
  const country = readCountryFields(field('country'), field('state'));

  // A state and ZIP that agree outweigh a country picked by mistake from a list.
  if (country && country !== 'home' && (!zip || zip.state !== state)) {
    return abroad(country.name, city);
  }
  const isOverseasMail = digits !== null && isMilitaryMail(digits) && !state;
  const isTownsOwnZip = zip && placeKey(zip.city) === placeKey(city) && !isOverseasMail;
  const foreign =
    (zip && countryOfZip(zip)) ??
    (state || isTownsOwnZip ? null : readLine(`${title}; ${street}; , ${city}`, null).country);
  if (foreign || isOverseasMail) {
    return abroad(foreign ?? ABROAD, city);
  }

  const byZip = zip && !isMilitaryMail(zip.zip) ? placeByZip(zip, city, state) : undefined;
  if (byZip) {
    return byZip;
  }
  const fromFields =
    (state ? placeByCity(city, state) : undefined) ?? placeByAddress(street, state);
  // A town is picked from a list, where a slip is easy. A whole address with its ZIP is written on purpose.
  const written = writtenWorkAddress(clues.description);
  const isElsewhere =
    written &&
    fromFields &&
    !isSameArea(written, {lat: fromFields.popLat!, lon: fromFields.popLon!});
  if (written && isElsewhere && fromFields.placedBy === 'city') {
    return placed(written, 'text', written.zip);
  }
  if (fromFields) {
    return fromFields;
  }
  const text = readNoticeText(title, clues.description, state ?? readLine(street, null).state);
  if (text.country && country !== 'home') {
    return abroad(text.country, city);
  }
  return (
    placeByCity(city, text.spot?.state ?? text.state) ??
    (text.spot ? placed(text.spot, 'text') : {...NOWHERE, popState: text.state})
  );
}
