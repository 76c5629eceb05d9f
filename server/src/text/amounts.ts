import {readUsd} from '@bidfinder/core/units/money';

const UNIT = String.raw` ?(?:k|grand|thousand|million|mil|mm?)\b`;
const NUMBER = String.raw`\d{1,3}(?:,\d{3}){1,3}(?:\.\d\d?)?|\d{1,10}(?:\.\d{1,3})?`;

/** A number counts as money with a sign, a unit or thousands commas, or as a long round figure. "60 mil" is a thickness. */
export const AMOUNT = new RegExp(
  String.raw`(?:\$|\busd) ?(?:${NUMBER})(?:${UNIT})?|(?<![\w.,-])(?!401 ?k|\d{2,3} ?(?:mil|mm)\b)(?:(?:${NUMBER})(?:${UNIT}| dollars)|(?:\d{1,3}(?:,\d{3}){1,3}|\d{1,7}000)\b(?! ?(?:sq|sf|square|f[eo]*t|lf|btu)))`,
  'gi',
);

export type Amount = {usd: number; written: string; start: number};

export function findAmounts(text: string): Amount[] {
  return [...text.matchAll(AMOUNT)].flatMap(({0: written, index: start}) => {
    const usd = readUsd(written.replace(/^usd ?/i, ''));
    return usd === null ? [] : [{usd, written, start}];
  });
}

const NUMBER_WORDS = new Map<string, number>([
  ...'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'
    .split(' ')
    .map((word, at): [string, number] => [word, at + 1]),
  ...'twenty thirty forty fifty sixty seventy eighty ninety'
    .split(' ')
    .map((word, at): [string, number] => [word, 20 + 10 * at]),
  ['half', 0.5],
  ['quarter', 0.25],
]);
const NUMBER_WORD = [...NUMBER_WORDS.keys(), 'hundred'].join('|');
const SPELLED_AMOUNT = new RegExp(
  String.raw`\b(?:a |((?:(?:${NUMBER_WORD})(?: and| of)?(?: a)?[ -]){1,5}))(grand|thousand|million|mil)\b`,
  'gi',
);

/** Puts "sixty grand" and "half a million" into digits. */
export const withDigits = (text: string): string =>
  text.replace(SPELLED_AMOUNT, (_all, spelled: string | undefined, unit: string) => {
    const count = (spelled ?? 'one')
      .toLowerCase()
      .split(/[ -]/)
      .reduce(
        (sum, word) =>
          word === 'hundred' ? (sum || 1) * 100 : sum + (NUMBER_WORDS.get(word) ?? 0),
        0,
      );
    return `${count} ${unit}`;
  });
