import {stemmer} from 'stemmer';
import {language, MONEY, readPhrases, wordsOf} from '../ranking/words';
import {isEveryday, rootOf, vocabulary, wordingsOf, type Wording} from './document-vocabulary';
import {placesOf, type Package} from './package-index';

/** One thing that a question names. */
export type Concept = {
  /** The question's own words first, then others for the same thing. */
  wordings: Wording[];
  /** An everyday word, which a passage need not hold to be the answer. */
  weak: boolean;
  /** It follows "what" or "how many", so it names the thing wanted. */
  isWanted?: boolean;
  /** It is a word of a longer concept, which counts where it stands and is not missed where it does not. */
  isPart?: boolean;
};

/** These ask for a kind of figure, and the documents will not use them. */
const ASKS_A_MEASURE = /\bhow (?:big|long|large|soon|fast|quick(?:ly)?|early)\b/gi;
const WANTED =
  /\b(?:whats?|which|whose|how many|how much|how|(?:is|are) there(?: an?| any)?|need(?: an?| any)?)(?: is| are)?(?: the)?(?: (?:kind|type|sort) of)? (\w+)/;

const MAX_CONCEPTS = 16;
const SHORTEST_KIN = 5;
const LONGEST_WORD = 20;

/** "Diesel or gas" names one thing, and either word answers for it. */
function joinAlternatives(concepts: Concept[], words: string[]): Concept[] {
  const sentence = words.join(' ').replace(/ or (an?|the|just) /g, ' or ');
  const joined: Concept[] = [];
  for (const [index, concept] of concepts.entries()) {
    const [before, after] = [concepts[index - 1], concept].map(each =>
      each?.wordings[0]!.words.join(' '),
    );
    const last = joined.at(-1);
    if (last && !last.weak && !concept.weak && sentence.includes(`${before} or ${after}`)) {
      last.wordings.push(...concept.wordings);
    } else {
      joined.push(concept);
    }
  }
  return joined;
}

const own = (...words: string[]): Wording => ({words, likeness: 'own'});

const halvesOf = (word: string): Wording[] =>
  [...word.slice(4)].map((_letter, at) => own(word.slice(0, at + 2), word.slice(at + 2)));

/** Words of the package that begin as this one does, such as "electrician" for "electrical". */
function kinOf(word: string, {roots}: Package): Wording[] {
  const root = rootOf(word);
  const isKin = (other: string): boolean =>
    other.length >= SHORTEST_KIN &&
    other !== root &&
    (other.startsWith(root) || root.startsWith(other));
  return root.length < SHORTEST_KIN || root !== stemmer(word)
    ? []
    : [...roots.keys()].filter(isKin).map(other => ({words: [other], likeness: 'kin'}));
}

/** "Sky lights" is also looked for as "skylights", and "antifreeze" as "anti-freeze". */
function withOtherForms(concepts: Concept[], pack: Package): Concept[] {
  const joined = concepts.map(({wordings}) => wordings[0]!.words.join(''));
  const pairs = joined.slice(1).map((word, at) => joined[at] + word);
  return concepts.map((concept, at) => {
    const {weak, wordings} = concept;
    const word = joined[at]!;
    const others =
      wordings[0]!.words.length > 1
        ? [own(word)]
        : [
            ...[pairs[at - 1], pairs[at]].flatMap(pair => (pair ? own(pair) : [])),
            ...(weak || word.length > LONGEST_WORD
              ? []
              : [...halvesOf(word), ...kinOf(word, pack)]),
          ];
    return {...concept, wordings: [...wordings, ...others]};
  });
}

/** A word that our lists or the documents hold is no typo. Nor is a subject cut down to an everyday word. */
function corrected(word: string, pack: Package): string {
  if (placesOf([word], pack).length > 0) {
    return word;
  }
  const guess = vocabulary().speller(word);
  return isEveryday([guess]) && guess.length < word.length ? word : guess;
}

/** What a question names, to be looked for in a package. */
export function conceptsOf(question: string, pack: Package): Concept[] {
  const words = wordsOf(question.replace(ASKS_A_MEASURE, ' '))
    .filter(word => word !== MONEY)
    .map(word => corrected(word, pack));
  const typed = new Map(words.map(word => [stemmer(word), word]));
  const phrases = new Set(readPhrases(words, vocabulary().phrases).map(({stems}) => stems));
  const wanted = WANTED.exec(words.join(' '))?.[1];
  const named = [...phrases].map((stems): Concept => {
    const said = stems.split(' ').map(stem => typed.get(stem)!);
    return {
      wordings: wordingsOf(said),
      isWanted: said[0] === wanted,
      weak: isEveryday(said) || /^(\d\d?|\w)$/.test(stems),
    };
  });
  // A document may use the words of a phrase apart.
  const parts = named
    .map(({wordings}) => wordings[0]!.words)
    .flatMap(said => (said.length > 1 ? said : []))
    .filter(word => word.length > 1 && !language().filler.has(word))
    .map(word => ({wordings: [own(word)], weak: true, isPart: true}));
  const all = [...withOtherForms(named, pack), ...parts];
  const kept = all.length > MAX_CONCEPTS ? all.filter(({weak}) => !weak).slice(-MAX_CONCEPTS) : all;
  return joinAlternatives(kept, words);
}
