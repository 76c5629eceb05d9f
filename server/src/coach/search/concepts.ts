import {stemmer} from 'stemmer';
import {lazily, readData} from '../data-files';
import {correctSpelling} from './guide-search';
import {createSpeller} from './spelling';
import {language, MONEY, readPhrases, stemsOf, wordsOf} from './words';

/** `closeness` is 1 for the question's own words. */
type Wording = {words: string[]; closeness: number};

/** One thing that a question names. */
export type Concept = {
  /** The question's own words first, then others for the same thing. */
  wordings: Wording[];
  /** An everyday word, which a passage need not hold to be the answer. */
  weak: boolean;
};

type EverydayWords = {weak: string; weakPhrases: string; exact: string};

const SYNONYM = 0.85;
const HINT = 0.65;
const MAX_CONCEPTS = 16;

const keyOf = (phrase: string): string => stemsOf(phrase).join(' ');

function readSynonyms(lines: string[]): Map<string, Map<string, number>> {
  const synonyms = new Map<string, Map<string, number>>();
  for (const line of lines) {
    const [alike = [], hints = []] = line.split(' > ').map(side => side.split(', '));
    for (const phrase of alike) {
      const others = synonyms.get(keyOf(phrase)) ?? new Map<string, number>();
      hints.forEach(hint => others.set(hint, others.get(hint) ?? HINT));
      alike.forEach(other => others.set(other, SYNONYM));
      others.delete(phrase);
      synonyms.set(keyOf(phrase), others);
    }
  }
  return synonyms;
}

const vocabulary = lazily(() => {
  const {weak, weakPhrases, exact} = readData<EverydayWords>('coach/everyday-words.yaml');
  const lines = ['document', 'trade'].flatMap(kind =>
    readData<string[]>(`coach/${kind}-words.yaml`),
  );
  const words = wordsOf([weak, ...language().filler, ...lines].join(' '));
  return {
    stems: new Set(words.map(stemmer)),
    speller: createSpeller(words),
    weak: new Set([...stemsOf(weak), ...weakPhrases.split(', ').map(keyOf)]),
    exact: new Set(wordsOf(exact)),
    synonyms: readSynonyms(lines),
  };
});

/** A stem, but for the words whose stem is that of another: "generator" is not "general". */
function rootOf(word: string): string {
  const singular = word.replace(/ies$/, 'y').replace(/s$/, '');
  return vocabulary().exact.has(singular) ? singular : stemmer(word);
}

/** Where these words stand in a row in lower-case `text`, in any of their forms. */
export function placesOf(wording: string[], text: string): number[] {
  const roots = wording.map(rootOf);
  // A root's last letter may not be the word's: "warranti" comes from "warranty".
  const forms = roots.map(root => `(${root.replace(/(?<=..b)l$|(?<=..)[iey]$/, '')}[a-z\\d]*)`);
  const verdicts = new Map<string, boolean>();
  const places: number[] = [];
  for (const match of text.matchAll(
    new RegExp(String.raw`\b${forms.join("(?:['’]s)?[ &/.-]{1,3}")}`, 'g'),
  )) {
    if (!verdicts.has(match[0])) {
      verdicts.set(
        match[0],
        roots.every((root, index) => rootOf(match[index + 1]!) === root),
      );
    }
    if (verdicts.get(match[0])) {
      places.push(match.index);
    }
  }
  return places;
}

/** "Diesel or gas" names one thing, and either word answers for it. */
function joinAlternatives(concepts: Concept[], words: string[]): Concept[] {
  const sentence = words.join(' ').replace(/ or (an?|the|just) /g, ' or ');
  const joined: Concept[] = [];
  for (const [index, concept] of concepts.entries()) {
    const [before, own] = [concepts[index - 1], concept].map(each =>
      each?.wordings[0]!.words.join(' '),
    );
    const last = joined.at(-1);
    if (last && !last.weak && !concept.weak && sentence.includes(`${before} or ${own}`)) {
      last.wordings.push(...concept.wordings);
    } else {
      joined.push(concept);
    }
  }
  return joined;
}

/** A word that our lists or the documents' `text` hold is no typo. Nor is a subject cut down to an everyday word. */
function corrected(word: string, text: string): string {
  const {stems, speller, weak} = vocabulary();
  const guess = stems.has(stemmer(word))
    ? undefined
    : [speller, correctSpelling].map(spell => spell(word)).find(each => each !== word);
  if (!guess || (weak.has(stemmer(guess)) && guess.length < word.length)) {
    return word;
  }
  return placesOf([word], text).length > 0 ? word : guess;
}

/** What a question names, to be looked for in `text`. */
export function conceptsOf(question: string, text: string): Concept[] {
  const {weak, synonyms} = vocabulary();
  const words = wordsOf(question)
    .filter(word => word !== MONEY)
    .map(word => corrected(word, text));
  const typed = new Map(words.map(word => [stemmer(word), word]));
  const phrases = new Map(readPhrases(words, synonyms).map(({stems, known}) => [stems, known]));
  const named = [...phrases].map(([stems, others = []]): Concept => {
    const own = stems.split(' ').map(stem => typed.get(stem)!);
    return {
      wordings: [
        {words: own, closeness: 1},
        ...[...others].map(([other, closeness]) => ({words: wordsOf(other), closeness})),
      ],
      weak: weak.has(own.map(rootOf).join(' ')) || /^(\d\d?|\w)$/.test(stems),
    };
  });
  // A document may use the words of a phrase apart.
  const parts = named
    .map(({wordings}) => wordings[0]!.words)
    .flatMap(own => (own.length > 1 ? own : []))
    .filter(word => word.length > 1 && !language().filler.has(word))
    .map(word => ({wordings: [{words: [word], closeness: 1}], weak: true}));
  const concepts = [...joinAlternatives(named, words), ...parts];
  return concepts.length > MAX_CONCEPTS
    ? concepts.filter(concept => !concept.weak).slice(-MAX_CONCEPTS)
    : concepts;
}
