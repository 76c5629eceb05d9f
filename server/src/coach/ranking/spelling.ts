import MiniSearch from 'minisearch';
import {stemmer} from 'stemmer';

export type Speller = (word: string) => string;

const SHORTEST_CORRECTED = 5;
const TWO_SLIPS_FROM = 9;
const LONGEST_CORRECTED = 24;

const swapsOf = (word: string): string[] =>
  [...word.slice(1)].map((next, at) => word.slice(0, at) + next + word[at] + word.slice(at + 2));

const skeleton = (word: string): string =>
  word.replace(/(?<!^)[aeiouy]/g, '').replace(/(.)\1/g, '$1');

/** A changed consonant in a short word usually makes another real word, as "paint" and "saint" do. */
const isLikelySlip = (typed: string, word: string): boolean =>
  typed[0] === word[0] &&
  (typed.length >= 7 ||
    word.length > typed.length ||
    (typed.length > SHORTEST_CORRECTED && skeleton(typed) === skeleton(word)));

/** Corrects a word that is not among `words` to the nearest that is, and leaves it when none is near. */
export function createSpeller(words: Iterable<string>): Speller {
  const known = new Set(words);
  const stems = new Set([...known].map(stemmer));
  const index = new MiniSearch<{id: string}>({fields: ['id']});
  index.addAll([...known].map(id => ({id})));

  return typed => {
    if (
      stems.has(stemmer(typed)) ||
      /\d/.test(typed) ||
      typed.length < 4 ||
      typed.length > LONGEST_CORRECTED
    ) {
      return typed;
    }
    const swapped = swapsOf(typed).find(word => known.has(word));
    if (swapped || typed.length < SHORTEST_CORRECTED) {
      return swapped ?? typed;
    }
    const near = index.search(typed, {fuzzy: typed.length < TWO_SLIPS_FROM ? 1 : 2});
    return near.map(({id}): string => id).find(word => isLikelySlip(typed, word)) ?? typed;
  };
}
