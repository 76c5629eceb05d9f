/** A run of letters or of digits. `key` is its spelling for look-ups; `start` and `end` index the text. */
export type Word = {key: string; start: number; end: number};

const WORD = /[a-zà-öø-ÿā-ž]+|\d+|&/gi;

export function splitWords(text: string, spell: (lowerCase: string) => string): Word[] {
  const words: Word[] = [];
  for (let match = WORD.exec(text); match; match = WORD.exec(text)) {
    const key = match[0] === '&' ? 'and' : spell(match[0].toLowerCase());
    words.push({key, start: match.index, end: WORD.lastIndex});
  }
  return words;
}
