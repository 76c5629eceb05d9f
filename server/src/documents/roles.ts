/** What a file is to its job, in the order of reading. A `form` is one for the bidder to fill in. */
const ROLES = ['solicitation', 'amendment', 'terms', 'other', 'form', 'pictures'] as const;
export type Role = (typeof ROLES)[number];

const AMENDMENT =
  /\b(?:amend(?:ments?)?|amdt?|amnd|addend(?:um|a))(?![a-z])|\bsf ?30\b|\bam? ?0{2,3}\d{1,2}\b|§ ?0{2,3}\d{1,2}\b/;
const AMENDMENT_NUMBER =
  /(?:\b(?:amend(?:ment)?|amdt?|amnd|addendum|am?)(?: no| number)?|§) ?0*(\d{1,2})\b/;
const OFFER_FORM = /\b(?:sf ?(?:18|33)|(?:sf ?)?(?:1442|1449))\b/;
const SOLICITATION =
  /\b(?:solicitation|sol|rf[pq]|ifb|combo|synopsis)\b|^(?:\w )?§ ?(?:pdf|docx?|txt)?$/;
const TERMS =
  /\b(?:sow|pws|soo|scope|statement of|wages?|wd|davis bacon|dba|instructions?|evaluation|submi\w+|clauses|provisions|questions?|q ?a|rfis?|site visit|(?:bid|price|pricing) (?:schedule|form|sheet))\b/;
const CONTRACT_TEXT = /\b(?:spec(?:s|ifications?)?|agreement)\b/;
const ATTACHED = /\b(?:attachment|attach|att|atch|exhibit|appendix|encl?|enclosure) ?\w{1,2}\b/;
const BLANK_FORM =
  /\b(?:sf ?(?:24|25[ab]?|28|1413|lll)|wh ?347|questionnaires?|ppq|templates?|samples?|fillable|blank|release of claims)\b/;
const PICTURES = /\b(?:drawings?|dwgs?|photos?|pictures?|maps?|as builts?|jpe?g|png|tiff?)\b/;

const AMENDMENT_HEADING = /AMENDMENT\s+OF\s+SOLICITATION\s*\/\s*MODIFICATION/;
const OFFER_HEADING =
  /SOLICITATION(?:,\s+OFFER|\s*\/\s*CONTRACT\s*\/\s*ORDER)|REQUEST FOR QUOTATIONS?\s+\(THIS IS NOT AN ORDER\)|^\W*combined synopsis\s*\/\s*solicitation(?: notice)?\W*$|This is a combined synopsis\s*\/\s*solicitation/m;
const TERMS_HEADING =
  /^\W*(?:general decision number|wage determination no|(?:statement|scope) of work\b.{0,60}$|performance work statement\b.{0,60}$|instructions to (?:offerors|bidders)\b.{0,60}$|section 01 ?\d\d ?\d\d\b)/im;
const FORM_HEADING =
  /^\W*(?:(?:bid|performance|payment) bond\s*(?:\(see instructions|date bond executed)|affidavit of individual surety|past performance questionnaire\W*$|disclosure of lobbying activities\W*$)/im;
/** A title stands near the top. Further down, the same words are a table of contents or a list of attachments. */
const TITLE_LENGTH = 600;

/** Lower-case words, with § in place of the solicitation's number. */
function wordsOf(name: string, solicitationNumber: string): string {
  const number = solicitationNumber.toLowerCase().match(/[a-z\d]/g) ?? [];
  const words = name.toLowerCase().replace(/[^a-z\d]+/g, ' ');
  return (number.length < 5 ? words : words.replace(new RegExp(number.join(' ?')), '§ '))
    .replace(/ +/g, ' ')
    .trim();
}

/** From the file's name and, once it has been read, the heading of its first page. The first test that holds decides. */
export function roleOf(name: string, solicitationNumber: string, opening = ''): Role {
  const words = wordsOf(name, solicitationNumber);
  const title = opening.slice(0, TITLE_LENGTH);
  const holdsTerms = CONTRACT_TEXT.test(words) || TERMS_HEADING.test(title);
  const tests: [Role, boolean][] = [
    ['amendment', AMENDMENT_HEADING.test(opening) || AMENDMENT.test(words)],
    ['solicitation', OFFER_HEADING.test(opening)],
    ['form', FORM_HEADING.test(title)],
    ['terms', TERMS.test(words)],
    ['solicitation', OFFER_FORM.test(words)],
    ['form', BLANK_FORM.test(words)],
    ['pictures', PICTURES.test(words) && !holdsTerms],
    ['solicitation', SOLICITATION.test(words) && !(holdsTerms && ATTACHED.test(words))],
    ['terms', holdsTerms],
  ];
  return tests.find(([, holds]) => holds)?.[0] ?? 'other';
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
