import type {BidDetail} from '@bidfinder/core/api/documents';
import type {Quoted} from '@bidfinder/core/documents/fact-words';
import {describeSource} from '@bidfinder/core/documents/passages';
import {sourceOfQuote, type Pinned, type Reply} from '../evidence';
import {plain, sentences} from './compose';

const LONGEST_QUOTE = 460;
const PASSAGES_LISTED = 3;

export const quote = (quoted: Quoted): Reply => ({
  text: `${plain(describeSource(quoted.source))}: “${plain(quoted.quote, LONGEST_QUOTE)}”`,
  sources: [sourceOfQuote(quoted)],
});

const bestSources = ({passages}: Pinned): Reply['sources'] =>
  passages
    .filter(({related}) => related)
    .slice(0, PASSAGES_LISTED)
    .map(sourceOfQuote);

/** The passage that answers the question, with the next best as further sources; null when none does. */
export function quoteBestPassage(pinned: Pinned): Reply | null {
  const [best] = pinned.passages;
  return best?.answers ? {...quote(best), sources: bestSources(pinned)} : null;
}

export function describeContacts({contacts}: BidDetail): string[] {
  return contacts
    .map(({name, email, phone}) => plain([name, email, phone].filter(Boolean).join(', ')))
    .filter(Boolean);
}

/** Why something may be in the package although it was not found; null when all of it was read. */
export function whatIsUnread({documents, attachmentsKnown}: BidDetail): string | null {
  const unread = documents.filter(({state}) => state !== 'ready');
  if (unread.length > 0) {
    const which = unread.length === 1 ? plain(unread[0]!.name) : `${unread.length} of its files`;
    return unread.some(({state}) => state === 'unread' || state === 'reading')
      ? `I have not read ${which} yet.`
      : `I could not read ${which}, so look there yourself.`;
  }
  if (documents.some(({skippedPages}) => skippedPages)) {
    return 'Some pages had no text that I could read.';
  }
  return attachmentsKnown ? null : 'I have only the notice, so look for attachments on SAM.gov.';
}

export function notFound(pinned: Pinned, what = 'that'): Reply {
  const [contact] = describeContacts(pinned.bid);
  const sources = bestSources(pinned);
  return {
    text: sentences(
      `I did not find ${what} in this bid's documents.`,
      sources.length > 0 && 'The closest passages are linked below, so read those first.',
      whatIsUnread(pinned.bid),
      `Ask the contracting officer in writing${contact ? `: ${contact}` : ''}.`,
    ),
    sources,
  };
}
