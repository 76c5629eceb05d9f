import type {Word} from './words';

/** A known phrase in a text, from word `first` to word `last`. */
export type Found<Meaning> = {meanings: Meaning[]; first: number; last: number};

/** Phrases as a tree of their words. */
export type PhraseBook<Meaning> = {meanings: Meaning[]; next: Map<string, PhraseBook<Meaning>>};

export function emptyPhraseBook<Meaning>(): PhraseBook<Meaning> {
  return {meanings: [], next: new Map()};
}

/** The meanings of a phrase, as a list to add to. */
export function entryFor<Meaning>(book: PhraseBook<Meaning>, phrase: Word[]): Meaning[] {
  let node = book;
  for (const {key} of phrase) {
    const child = node.next.get(key) ?? emptyPhraseBook();
    node.next.set(key, child);
    node = child;
  }
  return node.meanings;
}

/** Left to right, the longest phrase at each word. Phrases never overlap. */
export function findPhrases<Meaning>(book: PhraseBook<Meaning>, words: Word[]): Found<Meaning>[] {
  const found: Found<Meaning>[] = [];
  for (let first = 0; first < words.length; first++) {
    let longest: Found<Meaning> | undefined;
    let node: PhraseBook<Meaning> | undefined = book;
    for (let last = first; node && last < words.length; last++) {
      node = node.next.get(words[last]!.key);
      if (node?.meanings.length) {
        longest = {meanings: node.meanings, first, last};
      }
    }
    if (longest) {
      found.push(longest);
      first = longest.last;
    }
  }
  return found;
}
