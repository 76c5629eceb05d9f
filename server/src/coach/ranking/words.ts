import {stemmer} from 'stemmer';
import {AMOUNT, withDigits} from '../../text/amounts';
import {splitWords} from '../../text/words';
import {lazily, readData} from '../data-files';

type WordsFile = {filler: string} & Record<'same' | 'kinds', Record<string, string>>;

/** Stands for any amount of money. */
export const MONEY = 'usd';

const LONGEST_PHRASE = 5;

/** Lower-case words. "SF-1442" and "sf1442" both give "sf", "1442". */
export function wordsOf(text: string): string[] {
  const spoken = withDigits(text)
    .replace(AMOUNT, ` ${MONEY} `)
    .replace(/['’]/g, '')
    .replace(/%/g, ' percent ');
  return splitWords(spoken, word => word).map(({key}) => key);
}

export const stemsOf = (text: string): string[] => wordsOf(text).map(stemmer);

const byPhrase = (groups: Record<string, string>): Map<string, string> =>
  new Map(
    Object.entries(groups).flatMap(([term, phrases]) =>
      phrases.split(', ').map(phrase => [stemsOf(phrase).join(' '), stemmer(term)]),
    ),
  );

export const language = lazily(() => {
  const {filler, same, kinds} = readData<WordsFile>('coach/words.yaml');
  return {
    filler: new Set(wordsOf(filler)),
    words: wordsOf([filler, ...Object.values(same), ...Object.values(kinds)].join(' ')),
    terms: byPhrase(same),
    kinds: byPhrase(kinds),
  };
});

/** Splits words into the longest phrases that `table` knows by their stems, and drops the filler between them. */
export function readPhrases<T>(
  words: string[],
  table: Map<string, T>,
): {stems: string; known?: T}[] {
  const all = words.map(stemmer);
  const phrases = [];
  for (let at = 0, length; at < words.length; at += length) {
    length = Math.min(LONGEST_PHRASE, words.length - at);
    while (length > 1 && !table.has(all.slice(at, at + length).join(' '))) {
      length -= 1;
    }
    const stems = all.slice(at, at + length).join(' ');
    if (length > 1 || !language().filler.has(words[at]!)) {
      phrases.push({stems, known: table.get(stems)});
    }
  }
  return phrases;
}

/** What a question is about: stems, with slang and synonyms replaced by one term each. */
export const termsOf = (words: string[]): string[] =>
  readPhrases(words, language().terms).map(({stems, known}) => known ?? stems);

/** The kinds of thing that these words name, such as "+country" for "Vietnam". */
export const kindsOfWord = (words: string[]): string[] =>
  readPhrases(words, language().kinds).flatMap(({known}) => (known ? `+${known}` : []));
