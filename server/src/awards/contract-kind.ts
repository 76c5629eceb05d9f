/** `standing` is a contract or agreement that work is ordered under later, and `order` is such work. */
export type ContractKind = 'single' | 'standing' | 'order';

export type ContractClues = {
  /** Capitals and digits alone, as are solicitation numbers here. */
  number: string;
  solicitationNumber: string;
  title: string;
  description: string;
  awardedOn: string;
};

/** FAR 4.1603: six characters for the office, the fiscal year, then a letter for the kind of instrument. */
const NUMBERED = /^[A-Z\d]{6}(\d\d)([A-Z])[A-Z\d]{4}/;
/** Purchase agreements, indefinite-delivery contracts and ordering agreements. */
const STANDING_LETTERS = ['A', 'D', 'G'];
/** Veterans Affairs uses N for its orders. */
const ORDER_LETTERS = ['F', 'N'];
const ORDER_NUMBER_FOLLOWS = /^.{13,17}?[A-Z\d]{6}\d\d[FN][A-Z\d]{4,8}$/;

const SAYS_STANDING =
  /\b(M?A?-?ID[/-]?IQ|IDC|[MS]ATOC|[MS]ACC|JOC|SABER|BPA|BOA)s?\b|\b(indefinite[- ](delivery|quantity)|multiple[- ]award|(job|task)[- ]order contract|requirements contract|blanket purchase|basic ordering)/i;
const SAYS_LIMIT =
  /\b((contract|shared|total|program) (ceiling|capacity)|ceiling (of|value|amount|price))\b/i;
const SAYS_ORDER = /\b((task|delivery|call)[- ]order(?!s\b|[- ]contract)|BPA call|call (no|#))/i;
const DESCRIPTION_READ = 1500;

function fiscalYearOf(day: string): number {
  return Number(day.slice(2, 4)) + (day.slice(5) >= '10' ? 1 : 0);
}

export const hasStandardNumber = (number: string): boolean => NUMBERED.test(number);

/** When in doubt it is `standing`, since a ceiling shown as a price would mislead more than the reverse. */
export function contractKindOf(clues: ContractClues): ContractKind {
  const {number, solicitationNumber, title, awardedOn} = clues;
  const description = clues.description.slice(0, DESCRIPTION_READ);
  const [, year, letter = ''] = NUMBERED.exec(number) ?? [];
  const isOrderNumber = (text: string): boolean =>
    ORDER_LETTERS.includes(NUMBERED.exec(text)?.[2] ?? '') || ORDER_NUMBER_FOLLOWS.test(text);
  const titleSays = SAYS_STANDING.test(title);
  if (isOrderNumber(number) || SAYS_ORDER.test(title)) {
    return 'order';
  }
  if (!STANDING_LETTERS.includes(letter)) {
    const textSays = SAYS_LIMIT.test(description) || (!letter && SAYS_STANDING.test(description));
    return titleSays || textSays ? 'standing' : 'single';
  }
  // Many offices post an order under the number of the contract that it draws on, which is older.
  const yearsOld = fiscalYearOf(awardedOn) - Number(year);
  const soundsStanding =
    titleSays ||
    solicitationNumber === number ||
    SAYS_LIMIT.test(description) ||
    (SAYS_STANDING.test(description) && !SAYS_ORDER.test(description));
  const isOrder =
    isOrderNumber(solicitationNumber) ||
    (yearsOld > 1 && !(titleSays && solicitationNumber === number)) ||
    (yearsOld === 1 && !soundsStanding);
  return isOrder ? 'order' : 'standing';
}
