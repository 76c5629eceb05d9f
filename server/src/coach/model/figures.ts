import {readUsd} from '@bidfinder/core/units/money';
import {AMOUNT} from '../../text/amounts';
import {findDates} from '../../text/dates';

/** `meaning` is the same for every way of writing one figure. */
type Figure = {written: string; meaning: string};

const REGULATION = /(?<=\b(?:FAR|DFARS|CFR|clause) (?:§ ?)?)\d{1,3}\.\d{1,4}(?:-\d{1,4})?/gi;
/** Wage tables and hurried questions leave out the dollar sign, and lists of clauses the word "FAR". */
const BARE_NUMBER = /\d+\.\d+(?:-\d+)?|(?<![\w-])\d{5,}(?![\w-])/g;

/** Cents count: a wage of $28.50 is not one of $28.75. */
function amountsIn(text: string): Figure[] {
  return (text.match(AMOUNT) ?? []).map(written => {
    const figure = written.replace(/usd|dollars|[$, ]/gi, '');
    return {written, meaning: String(Number(figure) || (readUsd(figure) ?? figure))};
  });
}

const inAnyYear = (day: string): string => day.slice('YYYY'.length);

function datesIn(text: string, around: Date): (Figure & {day: string | null})[] {
  return findDates(text, around).map(({day, start, end}) => {
    const written = text.slice(start, end).replace(/\.$/, '');
    const hasYear = written.match(/\d+|[a-z]{3,}/gi)!.length > 2;
    const meaning = day && (hasYear ? day : inAnyYear(day));
    return {written, day, meaning: meaning ?? written.toLowerCase()};
  });
}

const regulationsIn = (text: string): Figure[] =>
  (text.match(REGULATION) ?? []).map(number => ({written: `section ${number}`, meaning: number}));

/** Gives a check that lists an answer's dollar amounts, dates and regulation numbers that `grounds` does not hold. */
export function figureCheck(grounds: string, around: Date): (answer: string) => string[] {
  const supported = new Set([
    ...amountsIn(grounds).map(({meaning}) => meaning),
    ...datesIn(grounds, around).flatMap(({day, meaning}) =>
      day ? [day, inAnyYear(day)] : meaning,
    ),
    ...(grounds.match(BARE_NUMBER) ?? []).flatMap(number => [number, String(Number(number))]),
  ]);
  return answer => {
    const plain = answer.normalize('NFKC').replaceAll('*', '').replaceAll('‐', '-');
    const unsupported = [...amountsIn(plain), ...datesIn(plain, around), ...regulationsIn(plain)]
      .filter(({meaning}) => !supported.has(meaning))
      .map(({written}) => written);
    return [...new Set(unsupported)];
  };
}
