import type {Facts} from '@bidfinder/core/api/facts';
import {strongest} from './changes';
import {quoteOf, readMentions, type Mention, type Page} from './mentions';

const FORM_NAME = String.raw`\b(?<!\d{3} ?)(?:SF|standard form(?: \(SF\))?)(?: form)?[ -]?(1442|1449|1413|18|24|30|33|LLL)(?![\d,]\d|\d)`;
const FORM = new RegExp(FORM_NAME, 'gi');
const EVERY_FORM = new RegExp(FORM_NAME, 'gi');
const OFFER_FORM = /^SF (?:1442|1449|18|33)$/;

const RETURNED_BEFORE =
  /\b(?:submit|return(?:ing)?|complete[d]?|sign(?:ed)?|fill(?:ed)? (?:in|out)|provide)\b(?:(?!\bblock 13|\bspecified|\bstated|\bsee\b)[^.]){0,70}$/i;
const RETURNED_AFTER =
  /^[^.]{0,60}?\b(?:(?:be|are) (?:\w+ly )?(?:signed|completed|returned|submitted|filled)|duly executed)\b/i;
/** The printed foot of a form shows that the document is that form. */
const PRINTED_FOOT = /^ \(REV\. ?\d/i;
const BY_THE_GOVERNMENT =
  /\b(?:government|contracting officer) (?:will|shall)|\bpurpose of\b|\bamendment is\b/i;

type Reading = {rank: number; fact: NonNullable<Facts['forms']>};

export const namesOfferForm = (names: string[]): boolean =>
  names.some(name => OFFER_FORM.test(name));

function readForm(mention: Mention): Reading | null {
  const {page, before, word, after} = mention;
  const foot = PRINTED_FOOT.test(after);
  const isAsked =
    !foot &&
    !BY_THE_GOVERNMENT.test(before) &&
    (RETURNED_BEFORE.test(before) || RETURNED_AFTER.test(after));
  if (!isAsked && !foot) {
    return null;
  }
  const quoted = foot
    ? {quote: word + after.slice(0, after.slice(0, 20).indexOf(')') + 1), source: page.source}
    : quoteOf(mention);
  const numbers = [...quoted.quote.matchAll(EVERY_FORM)].map(([, number]) => number?.toUpperCase());
  const names = [...new Set(numbers)].map(number => `SF ${number}`);
  return {
    rank: (namesOfferForm(names) ? 10 : 0) + (isAsked ? names.length : 0),
    fact: {names, ...quoted},
  };
}

export function readForms(pages: Page[]): Facts['forms'] {
  return strongest(readMentions(pages, FORM, readForm))?.fact ?? null;
}
