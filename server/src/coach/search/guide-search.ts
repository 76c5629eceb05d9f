import {lazily, readData} from '../data-files';
import {allEntries, findEntry, type Entry} from '../guide';
import type {Exchange} from '../threads';
import {createMatcher, toQuery, type Match, type Query} from './matcher';
import {createSpeller} from './spelling';
import {language, MONEY, termsOf, wordsOf} from './words';

export type BidTopic =
  | 'deadline'
  | 'scope'
  | 'value'
  | 'place'
  | 'contact'
  | 'siteVisit'
  | 'questionsDue'
  | 'performance'
  | 'bonds'
  | 'bidGuarantee'
  | 'wages'
  | 'liquidatedDamages'
  | 'forms'
  | 'submission'
  | 'eligibility'
  | 'naics'
  | 'amendments'
  | 'nextSteps'
  | 'fit'
  | 'documents';

const REFERS_BACK =
  /\b(it|its|that|thats|this|those|them|one|ones|there|tho|though|instead|then)\b|^(and|but|so|ok|okay|what about|how about|what if)\b/;
const CARRIED_OVER = 0.35;
const SAME_SUBJECT = 1.15;
const STANDS_ALONE_FROM = 0.8;
const TOPIC_COVERAGE = 0.7;
const TOPIC_LIKENESS = 0.45;

const bidTopics = lazily(() =>
  Object.entries(readData<Record<BidTopic, string>>('coach/bid-topics.yaml')).map(
    ([topic, asks]) => ({
      topic: topic as BidTopic,
      asks: asks.split(' | '),
    }),
  ),
);

const matchEntries = lazily(() =>
  createMatcher(allEntries(), ({title, asks, text, citation}) => ({
    asks: [title, ...asks],
    text: citation ? text : '',
  })),
);

const matchTopics = lazily(() => createMatcher(bidTopics(), ({asks}) => ({asks, text: ''})));

const speller = lazily(() =>
  createSpeller([
    ...language().words,
    ...allEntries().flatMap(({asks, text}) => wordsOf([...asks, text].join(' '))),
    ...bidTopics().flatMap(({asks}) => wordsOf(asks.join(' '))),
  ]),
);

export const correctSpelling = (word: string): string => speller()(word);

const termsIn = (question: string): string[] => termsOf(wordsOf(question).map(correctSpelling));

/** "What about $200k?" asks the last question again. */
export const isOnlyAnAmount = (question: string): boolean => {
  const terms = termsIn(question);
  return (
    terms.includes(MONEY) &&
    terms.every(term => [MONEY, 'job', 'bid', 'price', 'instead'].includes(term))
  );
};

export const refersBack = (question: string): boolean =>
  REFERS_BACK.test(wordsOf(question).join(' '));

/** The guide's entries for a question, best first. A follow-up borrows its subject from the `last` exchange. */
export function searchGuide(question: string, last?: Exchange): Match<Entry>[] {
  const terms = termsIn(question);
  const alone = matchEntries()(toQuery(terms));
  const earlier = last?.sources.flatMap(source =>
    source.kind === 'guide' ? (findEntry(source.entryId) ?? []) : [],
  )[0];
  if (!last || !earlier) {
    return alone;
  }
  if (terms.length === 0 || isOnlyAnAmount(question)) {
    return [{item: earlier, score: 1, coverage: 1, likeness: 1}];
  }
  const isClear = terms.length > 2 && (alone[0]?.score ?? 0) >= STANDS_ALONE_FROM;
  const isFollowUp =
    !isClear &&
    (refersBack(question) || terms.every(term => term.startsWith('how') || term === 'cost'));
  const query: Query = new Map([
    ...toQuery(termsIn(`${earlier.title} ${last.question}`), CARRIED_OVER),
    ...toQuery(terms),
  ]);
  const touched = new Set(alone.map(({item}) => item));
  return (isFollowUp ? matchEntries()(query).filter(({item}) => touched.has(item)) : alone)
    .map(match => ({
      ...match,
      score: match.score * (match.item.subject === earlier.subject ? SAME_SUBJECT : 1),
    }))
    .sort((a, b) => b.score - a.score);
}

/** Which of a bid's own fields or facts a question asks for, if any. */
export function findBidTopic(question: string): BidTopic | null {
  const [best] = matchTopics()(toQuery(termsIn(question)));
  return best && best.coverage >= TOPIC_COVERAGE && best.likeness >= TOPIC_LIKENESS
    ? best.item.topic
    : null;
}
