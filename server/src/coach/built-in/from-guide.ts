import {THRESHOLDS_USD} from '@bidfinder/core/bonding/thresholds';
import {describeBondsAtPrice} from '@bidfinder/core/bonding/words';
import {STEP_TITLES} from '@bidfinder/core/profile/registration';
import {TRADE_CODES, tradeInSentence} from '@bidfinder/core/profile/trades';
import {formatUsd} from '@bidfinder/core/units/money';
import type {Evidence, Reply} from '../evidence';
import {sourcesOfEntry, type Entry} from '../guide';
import {readStakes} from '../stakes';
import {link, type Part} from './compose';

const PRICES_WORKED_OUT = 2;
const SCREEN_NAMES = {bids: 'Your bids', schedule: 'Book an adviser call'};

export const recite = (entry: Entry, opening = ''): Reply => ({
  text: opening + entry.text,
  sources: sourcesOfEntry(entry),
});

export const inGeneral = (entry: Entry): Reply => recite(entry, '**In general:** ');

export function describeProgress({registration}: Pick<Evidence, 'registration'>): Reply {
  const {label, nextStepNo: stepNo} = registration;
  return stepNo === null
    ? {
        text: `You are at **${label}** in the Registration tab. Check that SAM shows you as **Active** before you bid.`,
        sources: [link('Registration', 'registration')],
      }
    : {
        text: `You are at **${label}** in the Registration tab. Next is step ${stepNo}: **${STEP_TITLES[stepNo - 1]}**.`,
        sources: [link(`Open step ${stepNo}`, 'registrationStep', {stepNo})],
      };
}

const FITTED: Record<NonNullable<Entry['fitTo']>, (rule: Reply, evidence: Evidence) => Part[]> = {
  price(rule, {question, account}) {
    const {pricesUsd, capacityUsd} = readStakes(question);
    const limitUsd = capacityUsd ?? account.bondingCapacityUsd;
    return [
      ...pricesUsd.slice(0, PRICES_WORKED_OUT).map(usd => describeBondsAtPrice(usd, limitUsd)),
      rule,
    ];
  },
  registration: (rule, evidence) => [rule, describeProgress(evidence)],
  trade: (rule, {account: {trade}}) => [
    rule,
    trade &&
      `Your trade here is ${tradeInSentence(trade)}, whose main code is **${TRADE_CODES[trade][0]}**.`,
  ],
};

function compareWithLine({line}: Entry, question: string): Part {
  const [priceUsd] = readStakes(question).pricesUsd;
  if (!line || !priceUsd) {
    return null;
  }
  const side = priceUsd > THRESHOLDS_USD[line] ? 'over' : 'not over';
  return `${formatUsd(priceUsd)} is **${side}** the ${formatUsd(THRESHOLDS_USD[line])} line.`;
}

/** An entry, fitted to the question's amounts and to this contractor. */
export function tellEntry(entry: Entry, evidence: Evidence): Part[] {
  const {fitTo, opens} = entry;
  const rule = recite(entry);
  rule.sources.push(...(opens ? [link(SCREEN_NAMES[opens], opens)] : []));
  return [
    compareWithLine(entry, evidence.question),
    ...(fitTo ? FITTED[fitTo](rule, evidence) : [rule]),
  ];
}
