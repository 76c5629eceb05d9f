import {describeDeadline} from '../bids/deadline';
import {whyNoOffers, type Situation} from '../bids/known-bid';
import {describeSetAside} from '../bids/set-asides';
import {STAGE_WORDS} from '../bids/stages';
import {describeBonds} from '../bonding/words';
import {evidenceFor, registrationWarning, siteVisitWarning} from './evidence-words';
import {FACTOR_LABELS, FACTORS, judge, RESULT_LABELS, type Answers} from './scorecard';

export const CAUTION_TOPICS = {
  stage: 'Takes no offers',
  setAside: 'Reserved job',
  siteVisit: 'Site visit',
  bonding: 'Bonding shortfall',
  registration: 'SAM registration',
  unread: 'Text not loaded',
} as const;

/** Something outside the four answers that could stop a bid. `**` marks the words to stress. */
export type Caution = {about: keyof typeof CAUTION_TOPICS; text: string};

export function beforeYouBid(situation: Situation): Caution[] {
  const {bid, capacityUsd, now} = situation;
  const needs = describeSetAside(bid.setAside)?.needs;
  const bonds = describeBonds(bid, capacityUsd);
  const texts: [Caution['about'], string | null | undefined][] = [
    ['stage', whyNoOffers(bid, now)],
    [
      'setAside',
      needs &&
        `This job is reserved: you need **${needs}**. Without that, you can still subcontract to a firm that qualifies.`,
    ],
    ['siteVisit', siteVisitWarning(situation)],
    ['bonding', bonds.shortfall && `${bonds.need} ${bonds.shortfall}`],
    [
      'registration',
      registrationWarning(situation) ??
        'You have done all 7 steps. Check that SAM shows you as **Active** before you send your offer.',
    ],
    [
      'unread',
      bid.facts
        ? null
        : "This bid's text has not loaded, so a mandatory site visit or other terms may be missing here.",
    ],
  ];
  return texts.flatMap(([about, text]) => (text ? [{about, text}] : []));
}

/** The result as plain text, for a partner or a surety agent. */
export function scorecardAsText(answers: Answers, situation: Situation): string {
  const {bid, zone} = situation;
  const rows = FACTORS.map(factor => {
    const {brief} = evidenceFor(factor, situation);
    return `${FACTOR_LABELS[factor]}: ${answers[factor] ? 'Yes' : 'No'}${brief ? ` (${brief})` : ''}`;
  });
  return [
    `${RESULT_LABELS[judge(answers).result]}: ${bid.title}${bid.sample ? ' (an invented sample)' : ''}`,
    bid.agency,
    `${STAGE_WORDS[bid.stage].dateLabel} ${describeDeadline(bid, zone, 'MMM D, YYYY')}`,
    '',
    ...rows,
    '',
    'Before you bid:',
    ...beforeYouBid(situation).map(({text}) => `- ${text.split('**').join('')}`),
    '',
    bid.solicitationUrl,
  ].join('\n');
}
