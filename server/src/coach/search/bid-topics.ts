import type {FactName} from '@bidfinder/core/api/facts';
import {lazily, readData} from '../data-files';
import {isOnlyAnAmount, queryOf, refersBack, termsIn} from './guide-search';
import {coversAll, createMatcher, type Match} from './matcher';
import {hintsOf, wordsOf} from './words';

export type BidTopic =
  | Exclude<FactName, 'whoMayBid' | 'visitSignUp' | 'awardBasis'>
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

type TopicsAsked = {
  topics: BidTopic[];
  /** They account for all of the question. */
  isWhole: boolean;
  /** The clauses that ask for something else. */
  rest: string;
};

type Asks = {topic: BidTopic; asks: string[]};

const LEAST = {coverage: 0.75, score: 0.45};
const NEAREST_COVERAGE = 0.5;
const MOST_TOPICS = 3;
const CLAUSE_BREAK = /[,;.!] |(?<=\?) |\b(?:and|also|but|so|because)\b/i;
/** Only a clause that asks counts, or "I'm a small roofer" would be about set-asides. */
const ASKS =
  /^ *(?:wh[aeioy]|wat|how|(?:is|are|am|do|does|did|can|could|will|would|should|any)\b)|\?$|\b(?:wonder|know if)/i;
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

function matchTopic(text: string): Match<Asks> | undefined {
  const [best] = matchTopics()(queryOf(text));
  return best && best.coverage >= LEAST.coverage && best.score >= LEAST.score ? best : undefined;
}

/** The topic that a question may be about, though too little of it matches to be sure. */
export function nearestBidTopic(question: string): BidTopic | null {
  const [best] = matchTopics()(queryOf(question));
  return best && best.coverage >= NEAREST_COVERAGE ? best.item.topic : null;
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

/** Which of a bid's own fields or facts are asked for, by the whole question or by its clauses. */
export function findBidTopics(readings: string[]): TopicsAsked {
  const question = readings.at(-1)!;
  if (readings.length === 1 && termsIn(question).length === 0) {
    const topic = BY_QUESTION_WORD[hintsOf(wordsOf(question))[0] ?? ''] ?? 'scope';
    return {topics: [topic], isWhole: true, rest: ''};
  }
  const clauses = question
    .split(CLAUSE_BREAK)
    .filter(clause => ASKS.test(clause) && termsIn(clause).length > 0)
    .map(clause => ({clause, match: matchTopic(clause)}));
  const topics = [...new Set(clauses.flatMap(({match}) => match?.item.topic ?? []))];
  const whole = readings.map(matchTopic).find(Boolean);
  if (whole && topics.length < 2) {
    return {topics: [whole.item.topic], isWhole: coversAll(whole), rest: ''};
  }
  return {
    // Only the first topic gets passages, and the scope cannot do without.
    topics: topics
      .sort((a, b) => Number(b === 'scope') - Number(a === 'scope'))
      .slice(0, MOST_TOPICS),
    isWhole: topics.length > 1 && clauses.every(({match}) => coversAll(match)),
    rest: clauses.flatMap(({clause, match}) => (match ? [] : clause)).join(', '),
  };
}
