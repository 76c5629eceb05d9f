import type {FactName} from '@bidfinder/core/api/facts';
import {describeBonds} from '@bidfinder/core/bonding/words';
import {describeFact, FACT_LABELS} from '@bidfinder/core/documents/fact-words';
import {mandatoryVisit} from '@bidfinder/core/scorecard/cautions';
import {MANDATORY_VISIT_ADVICE} from '@bidfinder/core/scorecard/evidence-words';
import {formatUsd} from '@bidfinder/core/units/money';
import {localDay} from '@bidfinder/core/units/time';
import {sourceOfQuote, type Pinned} from '../evidence';
import {findEntry} from '../guide';
import {readStakes} from '../stakes';
import {plain, sentences, type Part} from './compose';
import {notFound, quote, quoteBestPassage} from './from-documents';
import {recite} from './from-guide';

/** The guide's entry on each fact. */
const RULES: Record<FactName, string> = {
  value: 'magnitude',
  whoMayBid: 'small-business',
  siteVisit: 'site-visit',
  visitSignUp: 'site-visit',
  awardBasis: 'lpta',
  questionsDue: 'questions',
  bonds: 'bonds-when',
  bidGuarantee: 'bid-guarantee',
  performance: 'start-work',
  wages: 'davis-bacon',
  liquidatedDamages: 'late-finish',
  forms: 'bid-package',
  submission: 'how-to-submit',
};

export const todayOf = ({now, zone}: Pinned): string => localDay(now, zone);

export const inGeneral = (entryId: string): Part => recite(findEntry(entryId)!, '**In general:** ');

const inBrief = (pinned: Pinned, name: FactName): string =>
  `${FACT_LABELS[name]}: **${plain(describeFact(name, pinned.bid, todayOf(pinned))!)}**.`;

/** A fact in a few words and in the bid's own, or else the rule that holds when a bid is silent. */
export function tellFact(pinned: Pinned, name: FactName, advice?: string | null): Part[] {
  const fact = pinned.bid.facts[name];
  const passage = quoteBestPassage(pinned);
  if (!fact) {
    return [passage ?? notFound(pinned), inGeneral(RULES[name])];
  }
  return [
    sentences(inBrief(pinned, name), advice),
    quote(fact),
    {
      text: '',
      sources: pinned.passages
        .filter(found => found.related && !found.quote.includes(fact.quote))
        .slice(0, 2)
        .map(sourceOfQuote),
    },
  ];
}

export function tellSiteVisit(pinned: Pinned): Part[] {
  const visit = pinned.bid.facts.siteVisit;
  const standing = mandatoryVisit(pinned);
  const advice =
    visit?.offered && visit.mandatory === null
      ? 'I did not find whether it is mandatory, so ask.'
      : standing && MANDATORY_VISIT_ADVICE[standing];
  const [brief, words, ...more] = tellFact(pinned, 'siteVisit', advice);
  return [brief, words, visit?.attendance && quote(visit.attendance), ...more];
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
  return [
    sentences(!fact && '**In general:**', !!priceUsd && `At **${formatUsd(priceUsd)}**:`, ...lines),
    fact ? quote(fact) : (quoteBestPassage(pinned) ?? notFound(pinned, 'bond terms')),
    {...recite(findEntry(RULES[name])!), text: ''},
  ];
}
