import type {Bid} from '../api/bids';
import {STATE_NAMES} from '../places/states';

/** "Reroof" holds the word "roof", though "repair" does not hold "pair". */
const DONE_AGAIN = / re(?=roof|paint|pip|pav|wir|coat|seal|surfac|shingl|floor|carpet|lamp|point)/g;
const SHORTEST_NUMBER_PART = 4;

/** Lower case, with no accents or apostrophes. West Virginia is one word, so that "Virginia" does not find it. */
const plain = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/west\s+virginia/g, 'westvirginia');

/** Each word is left as its parts: "Re-roof" is `re` and `roof`. */
const wordsOf = (text: string): string[][] =>
  plain(text)
    .split(/\s+/)
    .map(word => word.split(/[^a-z0-9]+/).filter(Boolean))
    .filter(parts => parts.length > 0);

/** Marks where a word starts: by a capital, which is found much faster than a space, or before a digit by a space. */
const marked = (word: string): string =>
  word < 'a' ? ` ${word}` : word[0]!.toUpperCase() + word.slice(1);

/** The marked words: once in their parts, and once whole. */
function startsIn(text: string): string {
  const words = ` ${plain(text)}`;
  const inParts = words.replace(/[^a-z0-9 ]/g, ' ').replace(DONE_AGAIN, ' ');
  const whole = words.replace(/[^a-z0-9 ]/g, '');
  return Array.from(new Set((inParts + whole).split(' ')), marked).join('');
}

type Searched = {starts: string; number: string};

/** A bid, and its words once a search has needed them. */
export type Searchable = {bid: Bid; searched?: Searched};

function searchedOf(bid: Bid): Searched {
  const {title, agency, popCity, popState, popZip, popCountry, solicitationNumber} = bid;
  const state = popState && !popCountry ? STATE_NAMES[popState] : '';
  return {
    starts: startsIn(
      [title, agency, popCity, popState, state, popZip, popCountry, solicitationNumber].join(' '),
    ),
    number: solicitationNumber.toLowerCase().replace(/[^a-z0-9]/g, ''),
  };
}

export const prepareSearch = (item: Searchable): Searched =>
  (item.searched ??= searchedOf(item.bid));

function seeks(parts: string[]): (text: Searched) => boolean {
  const atStart = (word: string): string => marked(word.replace(/(...)s$/, '$1'));
  const joined = parts.join('');
  const [whole, pieces] = [atStart(joined), parts.map(atStart)];
  const mayBeNumber = joined.length >= SHORTEST_NUMBER_PART && /\d/.test(joined);
  return ({starts, number}) =>
    starts.includes(whole) ||
    (pieces.length > 1 && pieces.every(piece => starts.includes(piece))) ||
    (mayBeNumber && number.includes(joined));
}

/**
 * A test for bids in which every word of `search` starts a word. Case, accents, hyphens and plurals do not
 * count, and any stretch of a solicitation number finds it.
 */
export function matchesSearch(search: string): (item: Searchable) => boolean {
  const words = wordsOf(search);
  if (words.length === 0) {
    return () => true;
  }
  const eachWord = words.map(seeks);
  if (eachWord.length === 1) {
    return item => eachWord[0]!(prepareSearch(item));
  }
  const asOneWord = seeks([words.flat().join('')]);
  return item => {
    const text = prepareSearch(item);
    return eachWord.every(isIn => isIn(text)) || asOneWord(text);
  };
}
