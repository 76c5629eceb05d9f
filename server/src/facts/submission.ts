import type {Facts} from '@bidfinder/core/api/facts';
import {strongest} from './changes';
import {quoteOf, readMentions, type Mention, type Page} from './mentions';

const CHANNEL =
  /\be-?mail(?:ed)?\b|@(?=[a-z])|\b(?:piee|fedconnect|dibbs|neco|ebuy|unison|dod safe)\b|hand[ -](?:deliver|carri)|\bmailed\b|sealed envelope/gi;
const PORTALS: Record<string, string> = {
  piee: 'PIEE',
  fedconnect: 'FedConnect',
  dibbs: 'DIBBS',
  neco: 'NECO',
  ebuy: 'GSA eBuy',
  unison: 'Unison Marketplace',
  'dod safe': 'DoD SAFE',
};

const OFFER = String.raw`\b(?:quot(?:e|ation)|offer|proposal|bid)s?\b(?<!(?:pre-|for )\w+)`;
const OFFER_IS_SENT = new RegExp(
  [
    String.raw`${OFFER}[^.]{0,60}?\b(?:(?:shall|must|will|should|may|can|are to|is to)(?: only)? be|are|only|submission is) (?:\w+ly |only )?(?:submitted|sent|received|accepted|provided|delivered|uploaded|due|required|$)`,
    String.raw`\b(?:submit|send|upload|e-?mail|deliver) (?:(?!with )[\w/'’]+ ){0,4}?${OFFER}(?!,? which)`,
  ].join('|'),
  'i',
);
const NOT_THE_OFFER =
  /question|inquir|\brfis?\b|site visit|invoice|capabilit|protest|letterhead|past performance|notif/i;
const REFUSED_BEFORE = /\b(?:no|not|nor|never|if|unless|cannot)\b(?! later)(?!\.)/i;
const REFUSED_AFTER =
  /^[^.]{0,70}?\b(?:not (?:be )?(?:accept|consider|allow|permit|authoriz)|prohibited|rejected|only (?:if|after|when))/i;
const ADDRESS =
  /[\w.+-]{1,64}@[a-z\d-]{1,63}(?:\.[a-z\d-]{1,63}){0,4}?\.(?:gov|mil|com|org|edu|net|us(?!\w*\.\w))/i;

type Submission = NonNullable<Facts['submission']>;

function afterEarlierAddress(text: string, kept: number): number {
  return text.slice(0, text.length - kept).lastIndexOf('@') + 1;
}

function readChannel(mention: Mention): {rank: number; fact: Submission} | null {
  const {before, word, after, start} = mention;
  const sent = OFFER_IS_SENT.exec(before);
  const isOrder =
    !sent && /^e-?mail$/i.test(word) && OFFER_IS_SENT.exec(word + after.slice(0, 60))?.index === 0;
  if (!sent && !isOrder) {
    return null;
  }
  const near = before.slice(Math.max(0, (sent?.index ?? before.length) - 40));
  // A paragraph that ends in an address has no full stop, so its subject must not carry over.
  const lead = near.slice(
    afterEarlierAddress(near, before.length - (sent?.index ?? before.length)),
  );
  if (NOT_THE_OFFER.test(lead) || REFUSED_BEFORE.test(lead) || REFUSED_AFTER.test(after)) {
    return null;
  }
  const first = start - before.length + (sent?.index ?? before.length);
  const portal = PORTALS[word.toLowerCase()];
  if (portal) {
    return {rank: 2, fact: {method: 'portal', to: portal, ...quoteOf(mention, mention.end, first)}};
  }
  if (!/^(?:e-?mail|@)/i.test(word)) {
    return {rank: 1, fact: {method: 'paper', to: null, ...quoteOf(mention, mention.end, first)}};
  }
  const quoted = quoteOf(mention, mention.end, first);
  const sending = quoted.quote.slice(Math.max(0, quoted.quote.indexOf(sent?.[0] ?? word)));
  const to = ADDRESS.exec(sending.split(NOT_THE_OFFER)[0] ?? '')?.[0] ?? null;
  return {rank: to ? 2 : 1, fact: {method: 'email', to, ...quoted}};
}

export function readSubmission(pages: Page[]): Facts['submission'] {
  return (
    strongest(readMentions(pages, CHANNEL, readChannel, /quot|offers?\b|proposal|bid/i))?.fact ??
    null
  );
}
