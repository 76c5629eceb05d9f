import type {FactName} from '@bidfinder/core/api/facts';
import {lazily, readData} from '../data-files';
import {isOnlyAnAmount, queryOf, refersBack, termsIn} from './guide-search';
import {coversAll, createMatcher, type Match} from './matcher';
import {hintsOf, wordsOf} from './words';

export type BidTopic =
  | FactName
  | 'deadline'
  | 'scope'
  | 'place'
  | 'contact'
  | 'eligibility'
  | 'listing'
  | 'amendments'
  | 'nextSteps'
  | 'fit'
  | 'documents';

type Asks = {topic: BidTopic; asks: string[]};

const LEAST = {coverage: 0.75, score: 0.45};
/** A clause has to name its topic, or "I'm a small roofer" would ask about set-asides. */
const LEAST_CLAUSE_WEIGHT = 1.4;
const CLAUSE_BREAK = /[,;.?!] |\b(?:and|but|so|because|if)\b/i;
const BY_QUESTION_WORD: Partial<Record<string, BidTopic>> = {
  when: 'deadline',
  where: 'place',
  who: 'contact',
};

const matchTopics = lazily(() =>
  createMatcher(
    Object.entries(readData<Record<BidTopic, string>>('coach/bid-topics.yaml')).map(
      ([topic, asks]): Asks => ({topic: topic as BidTopic, asks: asks.split(' | ')}),
    ),
    asks => asks,
  ),
);

function matchWhole(text: string): Match<Asks> | undefined {
  const [best] = matchTopics()(queryOf(text));
  return best && best.coverage >= LEAST.coverage && best.score >= LEAST.score ? best : undefined;
}

function matchClause(question: string): Match<Asks> | undefined {
  return question
    .split(CLAUSE_BREAK)
    .flatMap(clause => matchWhole(clause) ?? [])
    .find(({weight}) => weight >= LEAST_CLAUSE_WEIGHT);
}

function isFollowUp(question: string): boolean {
  const {length} = termsIn(question);
  return (
    isOnlyAnAmount(question) ||
    (length === 0 && !/\bthis\b/i.test(question)) ||
    (length === 1 && refersBack(question.replace(/\b(this|there)\b/gi, '')))
  );
}

/** "Is it mandatory?" says too little alone, so it is first read with the last question that named a subject. */
export function readingsOf(question: string, earlier: string[]): string[] {
  const before = earlier.findLast(text => termsIn(text).length > 0 && !isOnlyAnAmount(text));
  return before && isFollowUp(question) ? [`${before} ${question}`, question] : [question];
}

/** Which of a bid's own fields or facts is asked for, by the whole question or else by one clause of it. */
export function findBidTopic(readings: string[]): {topic: BidTopic; isWhole: boolean} | null {
  const question = readings.at(-1)!;
  const whole = readings.map(matchWhole).find(Boolean);
  const match = whole ?? matchClause(question);
  if (match) {
    return {topic: match.item.topic, isWhole: coversAll(whole)};
  }
  return readings.length === 1 && termsIn(question).length === 0
    ? {topic: BY_QUESTION_WORD[hintsOf(wordsOf(question))[0] ?? ''] ?? 'scope', isWhole: true}
    : null;
}
