const REMOVED = '[number removed]';

const GAP = String.raw`[ .\p{Pd}]`;
const LABEL = String.raw`\b(?:f?ein|i?tin|ssn|ss|social(?: security)?|tax(?:payer)? ?id|routing|aba|acco?unt|acct|checking|savings|bank|card|iban)(?![a-z])`;
const NAMED_AS_PUBLIC = String.raw`\b(?:naics|zip|far|dfars|sf|form|section)\b\D{0,12}`;
const SUM_FROM_A_BANK = String.raw`(?<=bank(?! ac)\D{0,30})[1-9]\d{2,3}000\b`;

/** Digits that follow a word such as "account", unless they are money or a public code. */
const LABELLED = new RegExp(
  String.raw`(${LABEL}[^\d$\n[]{0,30})(?<!${NAMED_AS_PUBLIC})(?:(?!${SUM_FROM_A_BANK})\d(?:${GAP}?\d){5,}|(?<=(?:#|number|no\.?|ending in|is|:) ?)\d{4,}\b)(?!\d|,\d{3}| ?(?:k|dollars|bucks)\b)`,
  'giu',
);

/** A number that is not an amount, nor a part of a longer code such as a solicitation number. */
const standingAlone = (shape: string): RegExp =>
  new RegExp(String.raw`(?<![\w$]|\d-)${shape}(?!-?\w)`, 'gu');

const SHAPES = [
  String.raw`\d{3}${GAP}{1,3}\d{2}${GAP}{1,3}\d{4}`, // Social Security number
  String.raw`\d{2}${GAP}{1,3}\d{7}`, // Employer ID
  String.raw`\d{4}(?:${GAP}\d{4,6}){2,3}`, // Card or account, in groups
  String.raw`\d{3}${GAP}\d{3}${GAP}\d{3}`, // Routing number, in threes
].map(standingAlone);

const LONG_NUMBER = /(?<![\w$])\d{8,}(?!\w)/g;

/** A question without its tax, bank and card numbers. Amounts, ZIP codes, NAICS codes and clause numbers stay. */
export function stripPrivateNumbers(text: string): string {
  return [...SHAPES, LONG_NUMBER].reduce(
    (clean, shape) => clean.replace(shape, REMOVED),
    text.replace(LABELLED, `$1${REMOVED}`),
  );
}

export const hadPrivateNumbers = (stripped: string): boolean => stripped.includes(REMOVED);
