import {stemmer} from 'stemmer';
import {lazily, readData} from '../data-files';
import type {Package} from './passages';
import {createSpeller} from './spelling';
import {language, stemsOf, wordsOf} from './words';

type EverydayWords = Record<'weak' | 'weakPhrases' | 'exact' | 'spoken', string>;

/** `closeness` is 1 for a question's own words. */
export type Wording = {words: string[]; closeness: number};

const SYNONYM = 0.85;
const PHRASE_HINT = 0.75;
const WORD_HINT = 0.6;

/** Stems would take in too much here: "refer" is an everyday word, and "references" is not. */
function inflectionsOf(word: string): string[] {
  const bases = [word, word.replace(/e$/, ''), word.replace(/y$/, 'i'), word + word.at(-1)];
  return [
    word,
    `${word}s`,
    ...bases.flatMap(base => ['es', 'ed', 'ing', 'ly'].map(end => base + end)),
  ];
}

const everyday = lazily(() => {
  const {weak, weakPhrases, exact, spoken} = readData<EverydayWords>('coach/everyday-words.yaml');
  return {
    words: wordsOf(weak),
    weak: new Set([...wordsOf(weak).flatMap(inflectionsOf), ...weakPhrases.split(', ')]),
    exact: new Set(wordsOf(exact)),
    spoken: new Set(wordsOf(spoken)),
  };
});

/** A stem, but for the words whose stem is that of another: "generator" is not "general". */
function rootOf(word: string): string {
  const singular = word.replace(/ies$/, 'y').replace(/s$/, '');
  const {exact} = everyday();
  const stem = stemmer(word);
  return [word, singular].find(form => exact.has(form)) ?? (exact.has(stem) ? word : stem);
}

const rootsOf = (words: string[]): string => words.map(rootOf).join(' ');

function readSynonyms(groups: string[][][]): Map<string, Map<string, number>> {
  const synonyms = new Map<string, Map<string, number>>();
  for (const [alike = [], hints = []] of groups) {
    const written = alike.filter(phrase => !everyday().spoken.has(phrase));
    for (const phrase of alike) {
      const key = rootsOf(wordsOf(phrase));
      const others = synonyms.get(key) ?? new Map<string, number>();
      hints.forEach(hint =>
        others.set(hint, others.get(hint) ?? (hint.includes(' ') ? PHRASE_HINT : WORD_HINT)),
      );
      written.forEach(other => others.set(other, SYNONYM));
      others.delete(phrase);
      synonyms.set(key, others);
    }
  }
  return synonyms;
}

export const vocabulary = lazily(() => {
  const groups = ['document', 'trade']
    .flatMap(kind => readData<string[]>(`coach/${kind}-words.yaml`))
    .map(line => line.split(' > ').map(side => side.split(', ')));
  const words = new Set([...everyday().words, ...language().filler, ...wordsOf(groups.join())]);
  return {
    stems: new Set([...words].map(stemmer)),
    speller: createSpeller(words),
    phrases: new Map(
      groups.flatMap(([alike = []]) => alike.map(phrase => [stemsOf(phrase).join(' '), phrase])),
    ),
    synonyms: readSynonyms(groups),
  };
});

/** These words, and then the others for the same thing. */
export const wordingsOf = (words: string[]): Wording[] => [
  {words, closeness: 1},
  ...Array.from(vocabulary().synonyms.get(rootsOf(words)) ?? [], ([other, closeness]) => ({
    words: wordsOf(other),
    closeness,
  })),
];

export const isEveryday = (words: string[]): boolean =>
  everyday().weak.has(words.join(' ')) && !everyday().exact.has(rootsOf(words));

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
