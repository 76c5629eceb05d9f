import {describeDue, POSTPONED} from '../bids/deadline';
import {describeEligibility} from '../bids/eligibility-words';
import {endingOf, whyNoOffers, type Situation} from '../bids/known-bid';
import {STAGE_WORDS} from '../bids/stages';
import {describeBonds} from '../bonding/words';
import {ASK_WHICH_HOLDS, disputedFacts, FACT_LABELS} from '../documents/fact-words';
import {describeUnread} from '../documents/reading-words';
import {listInWords} from '../units/counts';
import {evidenceFor, registrationWarning, siteVisitWarning} from './evidence-words';
import {FACTOR_LABELS, FACTORS, judge, RESULT_LABELS, type Answers} from './scorecard';

export const CAUTION_TOPICS = {
  stage: 'Takes no offers',
  postponed: 'Deadline postponed',
  setAside: 'Reserved job',
  siteVisit: 'Site visit',
  bonding: 'Bonding shortfall',
  registration: 'SAM registration',
  disputed: 'The documents disagree',
  unread: 'Not all of it was read',
} as const;

/** Something outside the four answers that could stop a bid. `**` marks the words to stress. */
export type Caution = {about: keyof typeof CAUTION_TOPICS; text: string};

export function beforeYouBid(situation: Situation): Caution[] {
  const {bid, capacityUsd, certifications, now} = situation;
  const disputed = disputedFacts(bid).map(name => `**${FACT_LABELS[name].toLowerCase()}**`);
  const bonds = describeBonds(bid, capacityUsd);
  const texts: [Caution['about'], string | null | undefined][] = [
    ['stage', whyNoOffers(bid, now)],
    ['postponed', bid.deadlineWithdrawn && !endingOf(bid, now) ? POSTPONED : null],
    ['setAside', describeEligibility(bid, certifications).warning],
    ['siteVisit', siteVisitWarning(situation)],
    ['bonding', bonds.shortfall && `${bonds.need} ${bonds.shortfall}`],
    [
      'registration',
      registrationWarning(situation) ??
        'You have done all 7 steps. Check that SAM shows you as **Active** before you send your offer.',
    ],
    [
      'disputed',
      disputed.length > 0
        ? `Two places differ on ${listInWords(disputed)}. ${ASK_WHICH_HOLDS}`
        : null,
    ],
    ['unread', describeUnread(bid)],
  ];
  return texts.flatMap(([about, text]) => (text ? [{about, text}] : []));
}

/** The result as plain text, for a partner or a surety agent. */
export function scorecardAsText(answers: Answers, situation: Situation): string {
  const {bid, now, zone} = situation;
  const rows = FACTORS.map(factor => {
    const {brief} = evidenceFor(factor, situation);
    return `${FACTOR_LABELS[factor]}: ${answers[factor] ? 'Yes' : 'No'}${brief ? ` (${brief})` : ''}`;
  });
  return [
    `${RESULT_LABELS[judge(answers).result]}: ${bid.title}${bid.sample ? ' (an invented sample)' : ''}`,
    bid.agency,
    `${STAGE_WORDS[bid.stage].dateLabel} ${describeDue(bid, now, zone, 'MMM D, YYYY')}`,
    '',
    ...rows,
    '',
    'Before you bid:',
    ...beforeYouBid(situation).map(({text}) => `- ${text.split('**').join('')}`),
    '',
    bid.solicitationUrl,
  ].join('\n');
}
