import {stemmer} from 'stemmer';
import {clausesOf} from './clauses';
import {kindsOfWord, language, termsOf, wordsOf} from './words';

const LETTERS_IN_A_RUN = 4;
/** Added to each group's size, so that one word of a short question is not all-powerful. */
const LENGTH_ADDED = 8;
const SHORT = 8;
const MOST_WORDS_COUNTED = 5;

const pairsOf = (words: string[]): string[] =>
  words.slice(1).map((word, at) => `${words[at]} ${word}`);

/** A typo spoils only some of a word's runs of letters. */
function runsOf(word: string): string[] {
  const marked = `<${word}>`;
  return [...marked.slice(LETTERS_IN_A_RUN - 1)].map(
    (_letter, at) => `~${marked.slice(at, at + LETTERS_IN_A_RUN)}`,
  );
}

/** Each group of features is scaled to about the same length, so that a long story weighs no more than a short question. */
export function featuresOf(question: string): Map<string, number> {
  const words = wordsOf(question);
  const stems = words.map(stemmer);
  const telling = words.filter(word => !language().filler.has(word));
  const terms = termsOf(words);
  // A short question is also known whole, both as it was put and by its terms alone.
  const whole =
    words.length <= SHORT
      ? [`"${stems.join('_')}`, `&${terms.toSorted().join('_').replaceAll(' ', '_')}`]
      : [];
  const groups = [
    whole,
    ['*', `#${Math.min(telling.length, MOST_WORDS_COUNTED)}`],
    stems,
    pairsOf(['^', ...stems, '$']),
    telling.flatMap(runsOf),
    [...terms.map(term => `=${term}`), ...kindsOfWord(words)],
    termsOf(wordsOf(clausesOf(question).at(-1) ?? '')).map(term => `=${term}`),
  ];
  const features = new Map<string, number>();
  for (const group of groups.map(each => new Set(each))) {
    for (const feature of group) {
      features.set(
        feature,
        (features.get(feature) ?? 0) + 1 / Math.sqrt(group.size + LENGTH_ADDED),
      );
    }
  }
  return features;
}
