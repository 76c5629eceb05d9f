import type {Entry} from '../guide';
import {isInField} from './guide-search';
import type {Match} from './matcher';

export type Choice = {
  /** The entry that answers, and a second that is nearly as likely to. None when the guide does not know. */
  entries: Entry[];
  /** `certain` is settled by a sign; `close` covers most of the question; `nearest` is only the best there is. */
  fit: 'certain' | 'close' | 'likely' | 'nearest';
};

const CLOSE_SCORE = 0.6;
const LIKELY_SCORE = 0.42;
const NAMES_A_CRIME_FROM = 0.28;
/** Weights. A question that names nothing of federal work has to match better. */
const IN_FIELD = {likely: 2.6, nearest: 1.4};
const OUTSIDE = {likely: 3.4, nearest: 2.1};
/** The less sure the first entry is, the further behind a second may be. */
const TIE_FROM = {certain: Infinity, close: 0.9, likely: 0.78, nearest: 0.7};
/** An entry further behind is still added when it accounts for a telling word that the first does not. */
const ADDS_MORE = {share: 0.6, weight: 2};

/** Replies that say what the Coach cannot know or do, and so read well beside a rule. */
const LIMITS = ['winning-price', 'do-it-for-me', 'tax-legal'];

const canPair = ({item}: Match<Entry>): boolean => !!item.citation || LIMITS.includes(item.id);

function fitOf({score, weight}: Match<Entry>, likelyWeight: number): Choice['fit'] {
  if (score >= CLOSE_SCORE) {
    return weight === Infinity ? 'certain' : 'close';
  }
  return score >= LIKELY_SCORE || weight >= likelyWeight ? 'likely' : 'nearest';
}

export function chooseEntries(matches: Match<Entry>[], question: string): Choice {
  const [best, ...others] = matches.filter(
    ({item, score}) => item.subject !== 'refusals' || score >= NAMES_A_CRIME_FROM,
  );
  const limits = isInField(question) ? IN_FIELD : OUTSIDE;
  const fit = best ? fitOf(best, limits.likely) : 'nearest';
  if (!best || (fit === 'nearest' && best.weight < limits.nearest)) {
    return {entries: [], fit};
  }
  const isTie = ({score, item}: Match<Entry>): boolean =>
    score >= best.score * TIE_FROM[fit] && item.subject !== 'refusals';
  const addsMore = ({score, shares}: Match<Entry>): boolean =>
    score >= best.score * ADDS_MORE.share &&
    shares.some((share, at) => share - (best.shares[at] ?? Infinity) >= ADDS_MORE.weight);
  const second = others
    .slice(0, 2)
    .find(match => canPair(best) && canPair(match) && (isTie(match) || addsMore(match)));
  return {entries: second ? [best.item, second.item] : [best.item], fit};
}
