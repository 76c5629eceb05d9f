import {splitWords, type Word} from '../text/words';

const LONG_FORMS = new Map([
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['pt', 'point'],
  ['st', 'saint'],
  ['ste', 'sainte'],
]);

function spell(word: string): string {
  const plain = /[^a-z\d]/.test(word) ? word.normalize('NFD').replace(/[^a-z]/g, '') : word;
  return LONG_FORMS.get(plain) ?? plain;
}

export const placeWords = (text: string): Word[] => splitWords(text, spell);

/** One spelling for "St. Mary's", "SAINT MARYS" and "St Marys". */
export function keyOfWords(words: Word[]): string {
  return words
    .map(({key}) => key)
    .join('')
    .replace(/airforcebase$/, 'afb');
}

export const placeKey = (name: string): string => keyOfWords(placeWords(name));
