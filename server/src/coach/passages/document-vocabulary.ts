import {stemmer} from 'stemmer';
import {lazily, readData} from '../data-files';
import {createSpeller} from '../ranking/spelling';
import {language, stemsOf, wordsOf} from '../ranking/words';

type EverydayWords = Record<'weak' | 'weakPhrases' | 'exact' | 'spoken', string>;

/** How a wording stands to the question's, from the nearest: its own words, a synonym, a longer or shorter form, or only a hint. */
export const LIKENESSES = ['own', 'same', 'kin', 'hint'] as const;
export type Likeness = (typeof LIKENESSES)[number];

export type Wording = {words: string[]; likeness: Likeness};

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
export function rootOf(word: string): string {
  const singular = word.replace(/ies$/, 'y').replace(/s$/, '');
  const {exact} = everyday();
  const stem = stemmer(word);
  return [word, singular].find(form => exact.has(form)) ?? (exact.has(stem) ? word : stem);
}

const rootsOf = (words: string[]): string => words.map(rootOf).join(' ');

function readSynonyms(groups: string[][][]): Map<string, Map<string, Likeness>> {
  const synonyms = new Map<string, Map<string, Likeness>>();
  for (const [alike = [], hints = []] of groups) {
    const written = alike.filter(phrase => !everyday().spoken.has(phrase));
    for (const phrase of alike) {
      const key = rootsOf(wordsOf(phrase));
      const others = synonyms.get(key) ?? new Map<string, Likeness>();
      hints.forEach(hint => others.set(hint, others.get(hint) ?? 'hint'));
      written.forEach(other => others.set(other, 'same'));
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
  {words, likeness: 'own'},
  ...Array.from(vocabulary().synonyms.get(rootsOf(words)) ?? [], ([other, likeness]) => ({
    words: wordsOf(other),
    likeness,
  })),
];

export const isEveryday = (words: string[]): boolean =>
  everyday().weak.has(words.join(' ')) && !everyday().exact.has(rootsOf(words));
