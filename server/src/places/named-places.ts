import {findPhrases, type Found} from '../text/phrases';
import {type Word} from '../text/words';
import {gazetteer, type Name} from './gazetteer';
import {keyOfWords, placeWords} from './spelling';
import {findTown, isCity, isSameArea, type Spot, type Town} from './towns';

/** A place that a text names, between the characters `start` and `end`. */
export type NamedPlace =
  | NamedSpot
  | (Span & {kind: 'state'; state: string})
  | (Span & {kind: 'country' | 'overseasSite'; country: string});

type Span = {start: number; end: number};
type NamedSpot = Span & {kind: 'town' | 'site'; spot: Spot};

type NamedTown = NamedSpot & {spot: Town};

type Reading = {text: string; words: Word[]};

const MOST_WORDS_IN_A_TOWN = 5;

/** State codes that are also words: "Price, IN FULL", "Dayton VA Medical Center". */
const WORDLIKE_CODES = new Set(
  'AL AS CO DE HI ID IN LA MA MD ME MS MT NE OH OK OR PA PR VA'.split(' '),
);
const CODES_THAT_RUN_ON = new Set(['AS', 'IN', 'OR', 'VA']);

/** Facilities that are named after their town: "Tulsa Federal Building", "USCG Station Juneau". */
const AFTER_A_TOWN =
  /^ (federal (building|bldg|center|courthouse)|(U\.?S\.? )?courthouse|national cemetery|(international |regional |municipal )?airport|ATCT|ARTCC|land port of entry|LPOE|NFH|national fish hatchery|service unit|harbor|CBOC)\b/i;
const COAST_GUARD_UNIT = /(uscg|coast guard|\bcg) (air )?(station|sta|base|sector)$/i;
const BEFORE_A_TOWN = new Set(['at', 'in', 'near']);
const COUNTY_FOLLOWS = /^( and \S+)? (count(y|ies)|parish)/i;
const SHIP_PREFIX = /\b(USS|USNS|USCGC|CGC) $/;

const ENDS_A_NAME = /^(\s*($|[,.;:)|(–—]|-[ -]|\d{5})| [a-z])/;
const OPENS_A_REGION = /(,|\(|[-–—|]|\b[Ii][Nn]) ?$/;

const isCapitalised = (text: string, at: number): boolean =>
  text.charAt(at) !== text.charAt(at).toLowerCase();
const before = (text: string, at: number): string => text.slice(Math.max(0, at - 24), at);
const after = (text: string, at: number): string => text.slice(at, at + 32);

function townIn(
  {text, words}: Reading,
  first: number,
  last: number,
  state: string | null,
): NamedTown | undefined {
  const start = words[first]?.start;
  const end = words[last]?.end;
  if (
    start === undefined ||
    !end ||
    !isCapitalised(text, start) ||
    /[,;:()]/.test(text.slice(start, end))
  ) {
    return undefined;
  }
  const spot = findTown(keyOfWords(words.slice(first, last + 1)), state);
  return spot && {kind: 'town', spot, start, end};
}

/** The longest town name that ends at word `edge`, or with a `direction` of 1 starts there. */
function townAt(
  reading: Reading,
  edge: number,
  direction: 1 | -1,
  state: string | null,
): NamedTown | undefined {
  for (let extra = MOST_WORDS_IN_A_TOWN - 1; extra >= 0; extra--) {
    const other = edge + extra * direction;
    const town = townIn(reading, Math.min(edge, other), Math.max(edge, other), state);
    if (town) {
      return town;
    }
  }
  return undefined;
}

/** "Tulsa, OK", or a state by itself. */
function readState(
  reading: Reading,
  {first, last}: Found<Name>,
  code: string,
  isCode: boolean,
): NamedPlace | undefined {
  const {text, words} = reading;
  const [start, end] = [words[first]!.start, words[last]!.end];
  if (isCode ? text.slice(start, end) !== code : !isCapitalised(text, start)) {
    return undefined;
  }
  const gap = text.slice(words[first - 1]?.end ?? 0, start);
  const isLast = ENDS_A_NAME.test(after(text, end));
  const isPlain = gap.includes(',') ? !CODES_THAT_RUN_ON.has(code) : !WORDLIKE_CODES.has(code);
  if (/^[.,) ]{1,4}$/.test(gap) && (isLast || (isCode ? isPlain : gap.includes(',')))) {
    const town = townAt(reading, first - 1, -1, code);
    if (town) {
      return {...town, end};
    }
  }
  return isLast && OPENS_A_REGION.test(before(text, start))
    ? {kind: 'state', state: code, start, end}
    : undefined;
}

function readName(
  reading: Reading,
  found: Found<Name>,
  state: string | null,
): NamedPlace | undefined {
  const {text, words} = reading;
  const name = found.meanings[0]!;
  if (name.kind === 'state') {
    return readState(reading, found, name.code, name.isCode);
  }
  const [start, end] = [words[found.first]!.start, words[found.last]!.end];
  const written = text.slice(start, end);
  if (written === written.toLowerCase() || SHIP_PREFIX.test(before(text, start))) {
    return undefined;
  }
  if (name.kind !== 'site') {
    // Many a road, lake and town has a country's name.
    const standsAlone =
      OPENS_A_REGION.test(before(text, start)) && ENDS_A_NAME.test(after(text, end));
    return name.kind === 'overseasSite' || standsAlone
      ? {kind: name.kind, country: name.country, start, end}
      : undefined;
  }
  const [spot, ...namesakes] = found.meanings.flatMap(site =>
    site.kind === 'site' && (!state || site.spot.state === state) ? [site.spot] : [],
  );
  const isWrittenRight = !name.capitalsOnly || written === written.toUpperCase();
  return spot && isWrittenRight && namesakes.every(other => isSameArea(spot, other))
    ? {kind: 'site', spot, start, end}
    : undefined;
}

/** A town named without its state. Unless the state is known, only a city is safe to go by. */
function bareTowns(reading: Reading, state: string | null): NamedSpot[] {
  const {text, words} = reading;
  const townAtWord = ({key, start, end}: Word, index: number): NamedTown | undefined => {
    if (state && BEFORE_A_TOWN.has(key)) {
      const town = townAt(reading, index + 1, 1, state);
      const follows = after(text, town?.end ?? 0);
      const isWhole = ENDS_A_NAME.test(follows) && !COUNTY_FOLLOWS.test(follows);
      return town?.spot.zipCount && isWhole ? town : undefined;
    }
    if (!isCapitalised(text, start)) {
      return undefined;
    }
    if (/^(sta|base|sector)/.test(key) && COAST_GUARD_UNIT.test(before(text, end))) {
      return townAt(reading, index + 1, 1, state);
    }
    return AFTER_A_TOWN.test(after(text, end)) ? townAt(reading, index, -1, state) : undefined;
  };
  return words.flatMap((word, index) => {
    const town = townAtWord(word, index);
    return town && (state || isCity(town.spot)) ? [{...town, kind: 'site' as const}] : [];
  });
}

/** "Alexandria VA" is a town in Virginia or a VA center in Louisiana, so it needs more to go by. */
function readNameEndingInVa(
  reading: Reading,
  found: Found<Name>,
  state: string | null,
): NamedPlace | undefined {
  const {text, words} = reading;
  const {start, end} = words[found.last]!;
  const inVirginia = readState(reading, {...found, first: found.last}, 'VA', true);
  if (state === 'VA' || before(text, start).endsWith(', ') || /^ \d{5}/.test(after(text, end))) {
    return inVirginia ?? readName(reading, found, 'VA');
  }
  return readName(reading, found, state ?? (inVirginia?.kind === 'town' ? 'VA' : null));
}

/** Every place that a text names, in order. `state` settles names that several states share. */
export function findNamedPlaces(text: string, state: string | null): NamedPlace[] {
  const reading = {text, words: placeWords(text)};
  const places = findPhrases(gazetteer().names, reading.words).flatMap(found => {
    const endsInVa = found.last > found.first && reading.words[found.last]!.key === 'va';
    return (endsInVa ? readNameEndingInVa : readName)(reading, found, state) ?? [];
  });
  const towns = places.filter(({kind}) => kind === 'town');
  return [...places, ...bareTowns(reading, state)]
    .filter(
      place =>
        place.kind === 'town' ||
        !towns.some(town => place.start < town.end && town.start < place.end),
    )
    .sort((a, b) => a.start - b.start);
}

/** The town that a street address ends in, when its state is in another field. */
export function townAtEnd(text: string, state: string): Spot | undefined {
  const words = placeWords(text);
  return townAt({text, words}, words.length - 1, -1, state)?.spot;
}
