import type {FactName} from '@bidfinder/core/api/facts';
import {describeBonds} from '@bidfinder/core/bonding/words';
import {describeDoubt, describeFact, FACT_LABELS} from '@bidfinder/core/documents/fact-words';
import {mandatoryVisit} from '@bidfinder/core/scorecard/cautions';
import {MANDATORY_VISIT_ADVICE} from '@bidfinder/core/scorecard/evidence-words';
import {formatUsd} from '@bidfinder/core/units/money';
import {localDay} from '@bidfinder/core/units/time';
import type {Pinned} from '../evidence';
import {readStakes} from '../stakes';
import {plain, sentences, type Part} from './compose';
import {notFound, quote} from './from-documents';

const LONGEST_DOUBT = 240;

export const todayOf = ({now, zone}: Pinned): string => localDay(now, zone);

/** A fact in a few words and then in the bid's own, with any place that disagrees. */
export function tellFact(pinned: Pinned, name: FactName, advice?: string | null): Part[] {
  const {bid} = pinned;
  const fact = bid.facts[name];
  if (!fact) {
    return [notFound(pinned)];
  }
  const brief = `${FACT_LABELS[name]}: **${plain(describeFact(name, bid, todayOf(pinned))!)}**.`;
  return [
    sentences(brief, doubtOn(pinned, name), advice),
    quote(fact),
    fact.disagreement && quote(fact.disagreement),
  ];
}

function doubtOn(pinned: Pinned, name: FactName): string | null {
  const doubt = describeDoubt(name, pinned.bid, todayOf(pinned));
  return doubt && plain(doubt, LONGEST_DOUBT);
}

export function tellSiteVisit(pinned: Pinned): Part[] {
  const visit = pinned.bid.facts.siteVisit;
  const standing = mandatoryVisit(pinned);
  const advice =
    visit?.offered && visit.mandatory === null
      ? 'I did not find whether it is mandatory, so ask.'
      : standing && MANDATORY_VISIT_ADVICE[standing];
  const [brief, words, ...more] = tellFact(pinned, 'siteVisit', advice);
  const [signUp] = pinned.bid.facts.visitSignUp ? tellFact(pinned, 'visitSignUp') : [];
  return [brief, words, signUp, visit?.attendance && quote(visit.attendance), ...more];
}

export function tellBonds(
  pinned: Pinned,
  question: string,
  name: 'bonds' | 'bidGuarantee',
): Part[] {
  const {bid} = pinned;
  const stakes = readStakes(question);
  const [priceUsd] = stakes.pricesUsd;
  const capacityUsd = stakes.capacityUsd ?? pinned.capacityUsd;
  const priced = priceUsd && {valueUsd: priceUsd, valueLowUsd: priceUsd, valueHighUsd: priceUsd};
  const {need, shortfall, guarantee} = describeBonds({...bid, ...priced}, capacityUsd);
  const fact = bid.facts[name] ?? bid.facts.bonds ?? bid.facts.bidGuarantee;
  const guaranteeLine =
    bid.facts.bidGuarantee?.required === false ? 'No bid guarantee is required.' : guarantee;
  const lines =
    name === 'bonds' ? [need, shortfall, guaranteeLine] : [guaranteeLine, need, shortfall];
  const told = sentences(!!priceUsd && `At **${formatUsd(priceUsd)}**:`, ...lines);
  return fact
    ? [
        sentences(told, doubtOn(pinned, name)),
        quote(fact),
        fact.disagreement && quote(fact.disagreement),
      ]
    : [notFound(pinned, 'bond terms'), `**In general:** ${told}`];
}
