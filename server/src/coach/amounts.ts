import {readUsd} from '@bidfinder/core/money';

const UNIT = String.raw` ?(?:k|grand|thousand|million|mil|mm?)\b`;
const NUMBER = String.raw`\d{1,3}(?:,\d{3}){1,3}(?:\.\d\d?)?|\d{1,10}(?:\.\d{1,3})?`;

/** A number counts as money with a sign, a unit or thousands commas, or as a long round figure. */
export const AMOUNT = new RegExp(
  String.raw`(?:\$|\busd) ?(?:${NUMBER})(?:${UNIT})?|(?<![\w.,-])(?!401 ?k)(?:(?:${NUMBER})(?:${UNIT}| dollars)|(?:\d{1,3}(?:,\d{3}){1,3}|\d{1,7}000)\b(?! ?(?:sq|sf|square|f[eo]*t|lf|btu)))`,
  'gi',
);

export type Amount = {usd: number; written: string; start: number};

export function findAmounts(text: string): Amount[] {
  return [...text.matchAll(AMOUNT)].flatMap(({0: written, index: start}) => {
    const usd = readUsd(written.replace(/^usd ?/i, ''));
    return usd === null ? [] : [{usd, written, start}];
  });
}
