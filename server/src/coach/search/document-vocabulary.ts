import {stemmer} from 'stemmer';
import {lazily, readData} from '../data-files';
import type {Package} from './passages';
import {createSpeller} from './spelling';
import {language, stemsOf, wordsOf} from './words';

type EverydayWords = {weak: string; weakPhrases: string; exact: string};

const SYNONYM = 0.85;
const HINT = 0.65;

/** Stems would take in too much here: "refer" is an everyday word, and "references" is not. */
function inflectionsOf(word: string): string[] {
  const bases = [word, word.replace(/e$/, ''), word.replace(/y$/, 'i'), word + word.at(-1)];
  return [
    word,
    `${word}s`,
    ...bases.flatMap(base => ['es', 'ed', 'ing', 'ly'].map(end => base + end)),
  ];
}

/** For each phrase, by its stems, the other wordings for it and how close each is. */
function readSynonyms(lines: string[]): Map<string, Map<string, number>> {
  const synonyms = new Map<string, Map<string, number>>();
  for (const line of lines) {
    const [alike = [], hints = []] = line.split(' > ').map(side => side.split(', '));
    for (const phrase of alike) {
      const key = stemsOf(phrase).join(' ');
      const others = synonyms.get(key) ?? new Map<string, number>();
      hints.forEach(hint => others.set(hint, others.get(hint) ?? HINT));
      alike.forEach(other => others.set(other, SYNONYM));
      others.delete(phrase);
      synonyms.set(key, others);
    }
  }
  return synonyms;
}

export const vocabulary = lazily(() => {
  const {weak, weakPhrases, exact} = readData<EverydayWords>('coach/everyday-words.yaml');
  const lines = ['document', 'trade'].flatMap(kind =>
    readData<string[]>(`coach/${kind}-words.yaml`),
  );
  const words = [...new Set(wordsOf([weak, ...language().filler, ...lines].join(' ')))];
  return {
    stems: new Set(words.map(stemmer)),
    speller: createSpeller(words),
    weak: new Set([...wordsOf(weak).flatMap(inflectionsOf), ...weakPhrases.split(', ')]),
    exact: new Set(wordsOf(exact)),
    synonyms: readSynonyms(lines),
  };
});

/** A stem, but for the words whose stem is that of another: "generator" is not "general". */
function rootOf(word: string): string {
  const singular = word.replace(/ies$/, 'y').replace(/s$/, '');
  return vocabulary().exact.has(singular) ? singular : stemmer(word);
}

export const isEveryday = (words: string[]): boolean =>
  vocabulary().weak.has(words.join(' ')) && !vocabulary().exact.has(rootOf(words.join(' ')));

/**
 * A root's last letter may not be the word's: "warranti" comes from "warranty". A long word may be written in two,
 * as "anti-freeze" and "letter head" are.
 */
function patternOf(root: string): string {
  const letters = root.replace(/(?<=..b)l$|(?<=..)[iey]$/, '');
  return String.raw`(${letters.replace(/(?<=..[a-z])(?=[a-z]{3})|(?<=^re)(?=...)/g, '[ -]?')}[a-z\d]*)`;
}

/** Where these words stand in a row in a package's text, in any of their forms. */
export function placesOf(words: string[], {text, wordStarts}: Package): number[] {
  const roots = words.map(rootOf);
  const pattern = new RegExp(roots.map(patternOf).join("(?:['’]s?)?[ &/.-]{1,3}"), 'y');
  const opening = roots[0]!.slice(0, 2);
  const verdicts = new Map<string, boolean>();
  return wordStarts[opening.charCodeAt(0)]!.filter(at => {
    pattern.lastIndex = at;
    const match = (opening.length === 1 || text[at + 1] === opening[1]) && pattern.exec(text);
    if (match && !verdicts.has(match[0])) {
      const found = match.slice(1).map(word => rootOf(word.replace(/[ -]/g, '')));
      verdicts.set(match[0], found.join() === roots.join());
    }
    return match && verdicts.get(match[0]);
  });
}
