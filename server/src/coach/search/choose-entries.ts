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
const LIKELY = {score: 0.42, weight: 3.2};
const NEAREST_WEIGHT = {inField: 1.4, outside: 2.1};
/** The less sure the first entry is, the further behind a second may be. */
const SECOND_FROM = {certain: Infinity, close: 0.92, likely: 0.82, nearest: 0.7};

/** Replies that say what the Coach cannot know or do, and so read well beside a rule. */
const LIMITS = ['winning-price', 'do-it-for-me', 'tax-legal'];

const canPair = ({item}: Match<Entry>): boolean => !!item.citation || LIMITS.includes(item.id);

function fitOf({score, weight}: Match<Entry>): Choice['fit'] {
  if (score >= CLOSE_SCORE) {
    return weight === Infinity ? 'certain' : 'close';
  }
  return score >= LIKELY.score || weight >= LIKELY.weight ? 'likely' : 'nearest';
}

export function chooseEntries([best, next]: Match<Entry>[], question: string): Choice {
  const fit = best ? fitOf(best) : 'nearest';
  const leastWeight = NEAREST_WEIGHT[isInField(question) ? 'inField' : 'outside'];
  if (!best || (fit === 'nearest' && best.weight < leastWeight)) {
    return {entries: [], fit};
  }
  const isTie =
    next && canPair(best) && canPair(next) && next.score >= best.score * SECOND_FROM[fit];
  return {entries: isTie ? [best.item, next.item] : [best.item], fit};
}
