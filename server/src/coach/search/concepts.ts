import {stemmer} from 'stemmer';
import {isEveryday, placesOf, vocabulary, wordingsOf, type Wording} from './document-vocabulary';
import {correctSpelling} from './guide-search';
import type {Package} from './passages';
import {language, MONEY, readPhrases, wordsOf} from './words';

/** One thing that a question names. */
export type Concept = {
  /** The question's own words first, then others for the same thing. */
  wordings: Wording[];
  /** An everyday word, which a passage need not hold to be the answer. */
  weak: boolean;
};

const MAX_CONCEPTS = 16;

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

/** "Sky lights" is also looked for as "skylights". */
function withCompounds(concepts: Concept[]): Concept[] {
  const own = concepts.map(({wordings}) => wordings[0]!.words.join(''));
  const pairs = own.slice(1).map((word, at) => own[at] + word);
  return concepts.map(({weak, wordings}, at) => {
    const joined = wordings[0]!.words.length > 1 ? [own[at]] : [pairs[at - 1], pairs[at]];
    const compounds = joined.flatMap(word => (word ? {words: [word], closeness: 1} : []));
    return {weak, wordings: [...wordings, ...compounds]};
  });
}

/** A word that our lists or the documents hold is no typo. Nor is a subject cut down to an everyday word. */
function corrected(word: string, pack: Package): string {
  const {stems, speller} = vocabulary();
  const guess = stems.has(stemmer(word))
    ? undefined
    : [speller, correctSpelling].map(spell => spell(word)).find(each => each !== word);
  if (!guess || (isEveryday([guess]) && guess.length < word.length)) {
    return word;
  }
  return placesOf([word], pack).length > 0 ? word : guess;
}

/** What a question names, to be looked for in a package. */
export function conceptsOf(question: string, pack: Package): Concept[] {
  const words = wordsOf(question)
    .filter(word => word !== MONEY)
    .map(word => corrected(word, pack));
  const typed = new Map(words.map(word => [stemmer(word), word]));
  const phrases = new Set(readPhrases(words, vocabulary().phrases).map(({stems}) => stems));
  const named = [...phrases].map((stems): Concept => {
    const own = stems.split(' ').map(stem => typed.get(stem)!);
    return {
      wordings: wordingsOf(own),
      weak: isEveryday(own) || /^(\d\d?|\w)$/.test(stems),
    };
  });
  // A document may use the words of a phrase apart.
  const parts = named
    .map(({wordings}) => wordings[0]!.words)
    .flatMap(own => (own.length > 1 ? own : []))
    .filter(word => word.length > 1 && !language().filler.has(word))
    .map(word => ({wordings: [{words: [word], closeness: 1}], weak: true}));
  const all = [...withCompounds(named), ...parts];
  const kept = all.length > MAX_CONCEPTS ? all.filter(({weak}) => !weak).slice(-MAX_CONCEPTS) : all;
  return joinAlternatives(kept, words);
}
