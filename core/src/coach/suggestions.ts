import type {BidDetail} from '../api/documents';
import {describeSetAside} from '../bids/set-asides';

/** The questions that the chat offers. Each is sent with its id, so none can be misunderstood. */
export const SUGGESTIONS = {
  next: 'What should I do next?',
  nearMe: 'Any jobs near me?',
  bondsWhen: 'When do I need a bond?',
  setAsides: 'What is a set-aside?',
  samTime: 'How long does SAM registration take?',
  davisBacon: 'What are Davis-Bacon wages?',
  canBidYet: 'Can I bid on this yet?',
  whoMayBid: 'Who can bid on this?',
  visitWhen: 'When is the site visit?',
  bonds: 'Do I need a bond?',
  forms: 'Which forms do I send?',
  scope: 'What is the scope of work?',
  visit: 'Is there a site visit?',
  submit: 'How do I submit my offer?',
} as const;

export type SuggestionId = keyof typeof SUGGESTIONS;
export type Suggestion = {id: SuggestionId; text: string};

export const SUGGESTION_IDS = Object.keys(SUGGESTIONS) as SuggestionId[];

const GENERAL: SuggestionId[] = [
  'next',
  'bondsWhen',
  'setAsides',
  'samTime',
  'davisBacon',
  'nearMe',
];

function aboutBid(bid: BidDetail): SuggestionId[] {
  const takesOffers = bid.stage === 'open';
  const mustVisit = bid.facts.siteVisit?.mandatory;
  return (
    [
      !takesOffers && 'canBidYet',
      !!describeSetAside(bid.setAside)?.needs && 'whoMayBid',
      mustVisit && 'visitWhen',
      'bonds',
      takesOffers && 'forms',
      'scope',
      !mustVisit && 'visit',
      takesOffers && 'submit',
      'next',
    ] as const
  ).filter(id => typeof id === 'string');
}

/** The questions worth asking, in general or about a bid, most pressing first. */
export const suggestionsFor = (bid: BidDetail | undefined): Suggestion[] =>
  (bid ? aboutBid(bid) : GENERAL).map(id => ({id, text: SUGGESTIONS[id]}));
