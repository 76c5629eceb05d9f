import type {Profile} from '../api/profile';
import {CERTIFICATION_WORDS} from '../profile/certification-words';
import {tradeInSentence, tradesOf} from '../profile/trades';
import {listInWords} from '../units/counts';
import {formatUsd} from '../units/money';
import {dayInWords} from '../units/time';
import {mailLink} from './contact-links';
import type {KnownBid} from './known-bid';
import type {Draft, DraftKind} from './mail-drafts';

export type Sender = Pick<
  Profile,
  'trade' | 'trades' | 'city' | 'state' | 'crewSize' | 'bondingCapacityUsd' | 'certifications'
>;

export const DRAFT_LABELS: Record<DraftKind, string> = {
  reply: 'Answer this notice',
  visit: 'Sign up for the site visit',
  question: 'Ask a question',
  documents: 'Ask for the documents',
};

const SUBJECTS: Record<DraftKind, string> = {
  reply: 'Sources sought response',
  visit: 'Site visit sign-up',
  question: 'Question',
  documents: 'Request for documents',
};

const SIGNATURE = ['Thank you,', '[Your name]', '[Company]', '[Phone]'];

/** Only what the contractor has told the app is filled in. The rest is in square brackets. */
function capabilities({naicsCode}: KnownBid, sender: Sender): string[] {
  const {city, state, crewSize, bondingCapacityUsd, certifications} = sender;
  const held = certifications?.map(one => CERTIFICATION_WORDS[one].name).join(', ');
  return [
    'Company and address: [name and address]',
    'Unique Entity ID: [from SAM.gov]',
    `Business size${naicsCode && ` under NAICS ${naicsCode}`}: [small or large]`,
    `Certifications: ${held === undefined ? '[any that you hold]' : held || 'None'}`,
    `Work we do: ${listInWords(tradesOf(sender).map(tradeInSentence))}, from ${city}, ${state}`,
    `Crew: ${crewSize ?? '[number of people]'}`,
    `Bonding capacity for one job: ${bondingCapacityUsd === null ? '[amount]' : formatUsd(bondingCapacityUsd)}`,
    'Similar jobs: [two or three, each with the customer, the year and the price]',
    '[Add anything else that the notice asks for.]',
  ];
}

function bodyOf(kind: DraftKind, bid: KnownBid, sender: Sender): string[] {
  const job = bid.solicitationNumber ? `${bid.solicitationNumber} (${bid.title})` : bid.title;
  const visitDay = bid.facts?.siteVisit?.date;
  switch (kind) {
    case 'reply':
      return [
        `We are interested in ${job}, and this is our response.`,
        '',
        ...capabilities(bid, sender),
      ];
    case 'visit':
      return [
        `We would like to attend the site visit${visitDay ? ` on ${dayInWords(visitDay, 'MMMM D, YYYY')}` : ''} for ${job}.`,
        '',
        "Attending: [each person's full name, as on their ID]",
        '',
        'Please confirm, and tell us where to meet and what you need from us for access.',
      ];
    case 'question':
      return [
        `We have a question about ${job}.`,
        '',
        'Document and section: [where it comes up]',
        'Question: [your question]',
      ];
    case 'documents':
      return [
        `We are interested in ${job}.`,
        '',
        'Please send us the solicitation, drawings, specifications and any amendments, or tell us how to get access to them.',
      ];
  }
}

/** A `mailto:` link that opens the draft. Nothing is sent until the contractor sends it. */
export function draftLink({kind, to}: Draft, bid: KnownBid, sender: Sender): string {
  const subject = `${SUBJECTS[kind]}: ${[bid.solicitationNumber, bid.title].filter(Boolean).join(', ')}`;
  const body = ['Hello,', '', ...bodyOf(kind, bid, sender), '', ...SIGNATURE];
  return mailLink(to, subject, body.join('\r\n'))!;
}

export function describeRecipient({to, late}: Draft): string {
  return `To ${to}${late ? '. The date for this has passed.' : ''}`;
}
