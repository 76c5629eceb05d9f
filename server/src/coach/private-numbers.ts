const REMOVED = '[number removed]';

const DIGITS = String.raw`\d(?:[ .\-–]?\d)`;
const LABEL = String.raw`\b(?:f?ein|i?tin|ssn|ss|social(?: security)?|tax(?:payer)? ?id|routing|aba|acco?unt|acct|checking|savings|bank|card|iban)\b`;

/** Digits that follow a word such as "account", unless they are an amount of money. */
const LABELLED = new RegExp(
  String.raw`(${LABEL}[^\d$\n]{0,30})(${DIGITS}{5,}|(?<=(?:#|number|no\.?|ending in|is|:) ?)\d{4,5}\b)(?!\d|,\d{3}| ?(?:k|dollars|bucks)\b)`,
  'gi',
);

const SHAPES = [
  /(?<![\w$-])\d{3}[ .\-–]{1,3}\d{2}[ .\-–]{1,3}\d{4}(?![\w-])/g, // Social Security number
  /(?<![\d$])\d{2}[ .\-–]{1,3}\d{7}(?!\d)/g, // Employer ID
  /(?<![\w$-])\d{4}(?:[ -]\d{4}){2,3}(?![\w-])/g, // Card or account, in fours
  /(?<![\w$-])\d{3}[ -]\d{3}[ -]\d{3}(?![\w-])/g, // Routing number, in threes
  /(?<![\w$])(?:f?ein|tin|ssn|acct)?\d{8,}(?!\w)/gi, // Any long bare number
];

/** A question without its tax, bank and card numbers. Amounts, ZIP codes, NAICS codes and clause numbers stay. */
export function stripPrivateNumbers(text: string): string {
  return SHAPES.reduce(
    (clean, shape) => clean.replace(shape, REMOVED),
    text.replace(LABELLED, `$1${REMOVED}`),
  );
}

export const hadPrivateNumbers = (stripped: string): boolean => stripped.includes(REMOVED);
