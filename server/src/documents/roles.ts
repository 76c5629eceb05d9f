/** What an attachment is to its job, in the order of reading. */
const ROLES = ['solicitation', 'amendment', 'terms', 'other', 'pictures'] as const;
export type Role = (typeof ROLES)[number];

const READ_AT_FIRST = 12;
const READ_AT_MOST = 30;

const AMENDMENT =
  /\b(?:amend(?:ments?)?|amdt?|amnd|addend(?:um|a))(?![a-z])|\bsf ?30\b|\bam? ?0{2,3}\d{1,2}\b|§ ?0{2,3}\d{1,2}\b/;
const AMENDMENT_NUMBER =
  /(?:\b(?:amend(?:ment)?|amdt?|amnd|addendum|am?)(?: no| number)?|§) ?0*(\d{1,2})\b/;
const SOLICITATION =
  /\b(?:solicitation|sol|rf[pq]|ifb|combo|synopsis|sf ?(?:1442|1449|18|33))\b|^(?:\w )?§ ?(?:pdf|docx)?$/;
const TERMS =
  /\b(?:sow|pws|soo|scope|statement of|wages?|wd|instructions?|evaluation|submi\w+|clauses|provisions|questions?|q ?a|rfis?|site visit|(?:bid|price) schedule)\b/;
const PICTURES = /\b(?:drawings?|dwgs?|photos?|pictures?|maps?|as builts?|zip|xlsx?|jpe?g|png)\b/;

/** Lower-case words, with § in place of the solicitation's number. */
function wordsOf(name: string, solicitationNumber: string): string {
  const number = solicitationNumber.toLowerCase().match(/[a-z\d]/g) ?? [];
  const words = name.toLowerCase().replace(/[^a-z\d]+/g, ' ');
  return (number.length < 5 ? words : words.replace(new RegExp(number.join(' ?')), '§ '))
    .replace(/ +/g, ' ')
    .trim();
}

/** From the file's name, and from the standard form that heads it once it has been read. */
export function roleOf(name: string, solicitationNumber: string, opening = ''): Role {
  const words = wordsOf(name, solicitationNumber);
  if (/AMENDMENT\s+OF\s+SOLICITATION\s*\/\s*MODIFICATION/.test(opening)) {
    return 'amendment';
  }
  if (PICTURES.test(words)) {
    return 'pictures';
  }
  if (AMENDMENT.test(words)) {
    return 'amendment';
  }
  if (/SOLICITATION(?:,\s+OFFER|\s*\/\s*CONTRACT\s*\/\s*ORDER)/.test(opening)) {
    return 'solicitation';
  }
  if (TERMS.test(words)) {
    return 'terms';
  }
  return SOLICITATION.test(words) ? 'solicitation' : 'other';
}

export function amendmentNumber(name: string, solicitationNumber: string): number | null {
  const digits = AMENDMENT_NUMBER.exec(wordsOf(name, solicitationNumber))?.[1];
  return digits === undefined ? null : Number(digits);
}

type HasRole = {role: Role | null};

export function inReadingOrder<T extends HasRole>(files: T[]): T[] {
  const rank = ({role}: HasRole): number => ROLES.indexOf(role ?? 'other');
  return files.toSorted((a, b) => rank(a) - rank(b));
}

export const setsTheTerms = ({role}: HasRole): boolean =>
  role === 'solicitation' || role === 'amendment';

/** The files that are read unasked, from a set that runs oldest first. A missed amendment would leave a stale fact. */
export function chooseToRead<T extends HasRole>(files: T[]): T[] {
  const count = Math.max(READ_AT_FIRST, files.filter(setsTheTerms).length);
  return inReadingOrder(files.toReversed()).slice(0, Math.min(count, READ_AT_MOST));
}
