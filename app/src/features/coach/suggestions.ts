import type {BidDetail} from '@bidfinder/core/api/documents';
import {describeSetAside} from '@bidfinder/core/bids/set-asides';

const GENERAL = [
  'What should I do next?',
  'When do I need a bond?',
  'What is a set-aside?',
  'How long does SAM registration take?',
  'What are Davis-Bacon wages?',
];

/** The questions worth asking about this bid, most pressing first. */
export function suggestQuestions(bid: BidDetail | undefined): string[] {
  if (!bid) {
    return GENERAL;
  }
  const takesOffers = bid.stage === 'open';
  return [
    !takesOffers && 'Can I bid on this yet?',
    describeSetAside(bid.setAside)?.needs && 'Who can bid on this?',
    bid.facts.siteVisit?.mandatory && 'When is the site visit?',
    'Do I need a bond?',
    takesOffers && 'Which forms do I send?',
    'What is the scope of work?',
    !bid.facts.siteVisit?.mandatory && 'Is there a site visit?',
    takesOffers && 'How do I submit my offer?',
    'What should I do next?',
  ].filter(question => typeof question === 'string');
}
