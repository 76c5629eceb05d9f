import {THRESHOLDS_USD} from '@bidfinder/core/bonding/thresholds';
import {describeBondsAtPrice} from '@bidfinder/core/bonding/words';
import {STEP_TITLES} from '@bidfinder/core/profile/registration';
import {TRADE_CODES, tradeInSentence} from '@bidfinder/core/profile/trades';
import {formatUsd} from '@bidfinder/core/units/money';
import type {Evidence, Reply} from '../evidence';
import {allEntries, sourcesOfEntry, type Entry} from '../guide';
import {readStakes} from '../stakes';
import type {Part} from './compose';

const PRICES_WORKED_OUT = 2;

export const recite = (entry: Entry, opening = ''): Reply => ({
  text: opening + entry.text,
  sources: sourcesOfEntry(entry),
});

function describeProgress({registration}: Pick<Evidence, 'registration'>): string {
  const {label, nextStepNo} = registration;
  return nextStepNo === null
    ? `You are at **${label}** in the Registration tab. Check that SAM shows you as **Active** before you bid.`
    : `You are at **${label}** in the Registration tab. Next is step ${nextStepNo}: **${STEP_TITLES[nextStepNo - 1]}**.`;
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
  nextStep(rule, evidence) {
    const howTo = allEntries().find(({step}) => step === evidence.registration.nextStepNo);
    return [describeProgress(evidence), howTo && recite(howTo), rule];
  },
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

/** The first entry, fitted to the question's amounts and to this contractor, and then the others. */
export function answerFromGuide([first, ...others]: Entry[], evidence: Evidence): Part[] {
  if (!first) {
    return [];
  }
  return [
    compareWithLine(first, evidence.question),
    ...(first.fitTo ? FITTED[first.fitTo](recite(first), evidence) : [recite(first)]),
    ...others.map(entry => recite(entry, `**${entry.title}.** `)),
  ];
}
