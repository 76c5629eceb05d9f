import type {TextPage} from '../../facts/prose';
import {UNTICKED} from '../../text/pages';
import {rootOf} from './document-vocabulary';
import {toSentences, type Sentence} from './sentences';

/** A job's sentences, and where each word stands. A place is a word's position in the whole package. */
export type Package = {
  sentences: Sentence[];
  /** Each root's number. */
  roots: Map<string, number>;
  /** By a root's number. */
  places: number[][];
  /** By place: the word's root, and the position of its sentence. */
  rootAt: number[];
  sentenceAt: number[];
  /** The ids of the documents that amend the others, oldest first. */
  amendments: string[];
};

const WORD = /[a-zà-öø-ÿā-ž]+|\d+|%/g;
/** What an empty box is labelled does not hold for this job, so it is not found. */
const UNTICKED_CAPTION = new RegExp(`${UNTICKED}[^☒.;\\t]{0,60}`, 'g');

export function toPackage(pages: TextPage[], amendments: string[] = []): Package {
  const sentences = toSentences(pages);
  const pack: Package = {
    sentences,
    roots: new Map(),
    places: [],
    rootAt: [],
    sentenceAt: [],
    amendments,
  };
  const known = new Map<string, number>();
  function numberOf(word: string): number {
    const root = rootOf(word === '%' ? 'percent' : word);
    if (!pack.roots.has(root)) {
      pack.roots.set(root, pack.places.push([]) - 1);
    }
    known.set(word, pack.roots.get(root)!);
    return pack.roots.get(root)!;
  }
  sentences.forEach(({words}, at) => {
    const said = words.replace(UNTICKED_CAPTION, ' ').replace(/['’]/g, '').toLowerCase();
    for (const word of said.match(WORD) ?? []) {
      const root = known.get(word) ?? numberOf(word);
      pack.places[root]!.push(pack.rootAt.push(root) - 1);
      pack.sentenceAt.push(at);
    }
  });
  return pack;
}

/** Where these words stand in a row, in any of their forms. */
export function placesOf(words: string[], {roots, places, rootAt}: Package): number[] {
  const [first, ...rest] = words.map(word => roots.get(rootOf(word)) ?? roots.get(word) ?? -1);
  const starts = rest.includes(-1) ? [] : (places[first!] ?? []);
  return rest.length === 0
    ? starts
    : starts.filter(start => rest.every((root, at) => rootAt[start + at + 1] === root));
}
