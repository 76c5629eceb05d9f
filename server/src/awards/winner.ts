import {gazetteer} from '../places/gazetteer';
import {readStateField} from '../places/place-fields';
import {placeKey} from '../places/spelling';
import {townsNamed} from '../places/towns';
import {findZip} from '../places/zip-table';
import {calmCapitals} from '../text/letter-case';

const LONGEST_FIELD = 300;
const MOST_WORDS_IN_A_TOWN = 5;

const NO_NAME =
  /^(null|n\/?a|none|tbd|unknown|see (attach|below|desc)\w*|multiple|various|undisclosed|(miscellaneous )?foreign awardees|domestic awardees)\b(?!.*\b(llc|inc)\b)/i;
const LEGAL_FORM =
  /[ ,.](l\.?l\.?[cp]|p\.?l\.?l\.?c|inc(orporated)?|corp(oration)?|co(mpany)?|ltd|limited|l\.?p|j\.?v|venture|gmbh|kg|ag|s\.?a|s\.?r\.?l|s\.?p\.?a|k\.?k|haftung)\.?(?=[ ,]|$)/gi;
const HOUSE_NUMBER =
  /^,? (#?[NSEW]?\d|(p\.? ?o\.? )?box \d|(one|two|suite|ste|unit|carr|km|rr|hc) )/i;
const STREET =
  /,? ((p\.? ?o\.? )?box \d|[NSEW]?\d[\w-]*,? (?=(?:[^\s\d]+ |\d+(?:st|nd|rd|th) ){0,5}?(st|street|ave?|avenue|rd|road|dr|drive|blvd|boulevard|ln|lane|way|ct|court|cir|circle|pkwy|parkway|hwy|highway|route|rte|pl|place|plz|plaza|ter|trl|trail|loop|pike|tpke|fwy|expy|sq|ste|suite|broadway|[nsew])\b))/i;
/** Country, ZIP and state, of which any may be missing. Veterans Affairs puts a garbled state after the ZIP. */
const US_ENDING =
  /(?:,? ([A-Z]{2}))?,? (\d{5})(?:-?\d{4})?,?(?: ([A-Z]{2,3}|(?:UNITED STATES|United States).*))?$|,? ([A-Z]{2}),? USA?$/;
const FOREIGN_ENDING = /(?: [A-Z]{2}-\w{1,3})?(?: [A-Z\d-]*\d[A-Z\d-]*){0,2} ([A-Z]{3})$/;
/** The first word of a town such as North Pole, where the rest is a town too. */
const STRAY_TOWN_WORD = /(?<=\b(?:LLC|INC\.?)) (north|south|east|west|new|fort|lake|port)$/i;

/** The words before the town that ends them, or null when no town does. */
function beforeTown(text: string, state: string | undefined, zipTown = ''): string | null {
  const name = text.slice(0, -zipTown.length - 1);
  const isZipsTown = text.slice(name.length).toLowerCase() === ` ${zipTown.toLowerCase()}`;
  // The usual case needs no look at the table of towns.
  if (isZipsTown && legalFormEnds(name).at(-1) === name.length) {
    return name;
  }
  const words = text.split(' ');
  const cuts = Array.from({length: MOST_WORDS_IN_A_TOWN}, (_, n) => words.length - 1 - n)
    .filter(cut => cut > 0)
    .reverse();
  const keyAt = (cut: number): string => placeKey(words.slice(cut).join(' '));
  const cut =
    cuts.find(at => townsNamed(keyAt(at)).some(town => town.state === state)) ??
    cuts.find(at => keyAt(at) === placeKey(zipTown));
  return cut === undefined ? null : words.slice(0, cut).join(' ').replace(STRAY_TOWN_WORD, '');
}

const legalFormEnds = (text: string): number[] =>
  [...text.matchAll(LEGAL_FORM)].map(found => found.index + found[0].length);

/** null when the text holds no street. */
function beforeStreet(text: string): string | null {
  const end = legalFormEnds(text).find(at => HOUSE_NUMBER.test(text.slice(at)));
  const cut = end ?? STREET.exec(text)?.index;
  return cut ? text.slice(0, cut) : null;
}

/** For a town that our tables lack. Without a legal form to go by, it is taken to be one word. */
function beforeUnknownTown(text: string): string {
  const end = legalFormEnds(text).at(-1);
  return end ? text.slice(0, end) : text.replace(/ \S+$/, '');
}

function withoutAddress(field: string): string {
  const us = US_ENDING.exec(field);
  if (us) {
    const [, written, digits = '', , stateAlone] = us;
    const zip = findZip(digits);
    const state = readStateField(written ?? stateAlone ?? '') ?? zip?.state;
    const rest = field.slice(0, us.index);
    return beforeStreet(rest) ?? beforeTown(rest, state, zip?.city) ?? beforeUnknownTown(rest);
  }
  const ending = FOREIGN_ENDING.exec(field);
  const hasTown = ending && (ending[1] !== 'USA' || legalFormEnds(field).length > 0);
  const foreign =
    hasTown && (ending[1] === 'USA' || gazetteer().countries.has(ending[1]!)) ? ending : null;
  const rest = field.slice(0, foreign?.index);
  return beforeStreet(rest) ?? (foreign ? beforeUnknownTown(rest) : rest);
}

function calmName(name: string): string {
  return calmCapitals(name.replace(/^(.+), THE$/, 'THE $1')).replace(
    /(?<=[ ,])(CO|INC|LTD|CORP)\b/g,
    form => form[0] + form.slice(1).toLowerCase(),
  );
}

/** The company in the extract's Awardee column, which runs name and address together. null when it names none. */
export function readWinner(awardee: string, hasAddress = true): string | null {
  const field = awardee.slice(0, LONGEST_FIELD).replace(/\s+/g, ' ').trim();
  if (!/\p{L}/u.test(field) || NO_NAME.test(field)) {
    return null;
  }
  const name = (hasAddress ? withoutAddress(field) : field).replace(/[ ,-]+$/, '');
  return name === name.toUpperCase() ? calmName(name) : name;
}
