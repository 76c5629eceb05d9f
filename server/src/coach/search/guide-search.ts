import {splitSentences} from '../../text/sentences';
import {oneLine} from '../../text/shorten';
import {lazily} from '../data-files';
import {allEntries, findEntry, type Entry} from '../guide';
import type {Exchange} from '../threads';
import {entrySignalledBy} from './intent-patterns';
import {createMatcher, toQuery, type Match, type Query} from './matcher';
import {createSpeller} from './spelling';
import {hintsOf, language, MONEY, termsOf, wordsOf} from './words';

const REFERS_BACK =
  /\b(it|its|that|thats|this|those|them|one|ones|there|tho|though|instead|then)\b|^(and|but|so|ok|okay|what about|how about|what if)\b/;
/** Terms that ask about a subject without naming one. */
const ASPECTS = ['howlong', 'howmuch', 'cost', 'price', 'sign', 'due', 'form'];
const CARRIED_OVER = 0.35;
const SAME_SUBJECT = 1.15;
const BACKGROUND = 0.65;
const STANDS_ALONE_FROM = 0.7;

const matchEntries = lazily(() =>
  createMatcher(allEntries(), ({title, asks, words, text, citation}) => ({
    asks: [title, ...asks],
    words,
    text: citation ? text : '',
  })),
);

const speller = lazily(() =>
  createSpeller([
    ...language().words,
    ...allEntries().flatMap(({asks, words, text}) => wordsOf([...asks, words, text].join(' '))),
  ]),
);

export const correctSpelling = (word: string): string => speller()(word);

export const termsIn = (question: string): string[] =>
  termsOf(wordsOf(question).map(correctSpelling));

/** "What about $200k?" asks the last question again. */
export const isOnlyAnAmount = (question: string): boolean => {
  const terms = termsIn(question).map(term => (/^\d{2,3}$/.test(term) ? MONEY : term));
  return (
    terms.includes(MONEY) &&
    terms.every(term => [MONEY, 'bid', 'price'].includes(term) || language().weak.has(term))
  );
};

export const refersBack = (question: string): boolean =>
  REFERS_BACK.test(wordsOf(question).join(' '));

export const isInField = (question: string): boolean =>
  termsIn(question).some(term => language().field.has(term));

/** In a story that ends in a question, the question counts most. */
export function queryOf(question: string): Query {
  const asked = splitSentences(oneLine(question))
    .filter((sentence, at, all) => sentence.endsWith('?') || at === all.length - 1)
    .join(' ');
  return new Map([
    ...toQuery(termsIn(question), BACKGROUND),
    ...toQuery([...termsIn(asked), ...hintsOf(wordsOf(question))]),
    // "True?" or "Is that a problem?" leaves the subject in the story.
    ...toQuery(termsIn(asked).length < 3 ? termsIn(question) : []),
  ]);
}

const certain = (item: Entry): Match<Entry> => ({
  item,
  weight: Infinity,
  score: 1,
  coverage: 1,
  shares: [],
});

/** The entry that cites a clause whose number is in the question, the best match first. */
function entryCiting(question: string, matches: Match<Entry>[]): string | undefined {
  const clause = /\b\d{1,3}\.\d{3,4}(?:-\d+)?/.exec(question)?.[0];
  return [...matches.map(({item}) => item), ...allEntries()].find(
    ({citation}) => clause && citation?.split(/[ ,;(]/).includes(clause),
  )?.id;
}

/** The guide's entries for a question, best first. A follow-up borrows its subject from the `last` exchange. */
export function searchGuide(
  question: string,
  last?: Pick<Exchange, 'question' | 'sources'>,
): Match<Entry>[] {
  const query = queryOf(question);
  const alone = matchEntries()(query);
  const signalled = entrySignalledBy(question) ?? entryCiting(question, alone);
  if (signalled) {
    return [certain(findEntry(signalled)!), ...alone.filter(({item}) => item.id !== signalled)];
  }
  const earlier = last?.sources.flatMap(source =>
    source.kind === 'guide' ? (findEntry(source.entryId) ?? []) : [],
  )[0];
  const terms = termsIn(question);
  if (!last || !earlier) {
    return terms.length === 0 ? matchEntries()(queryOf('hello')) : alone;
  }
  if (terms.length === 0 || isOnlyAnAmount(question)) {
    return [certain(earlier)];
  }
  const [best] = alone;
  const isClear =
    best && best.score >= STANDS_ALONE_FROM && (terms.length > 2 || best.item.id === 'thanks');
  const isFollowUp =
    !isClear &&
    (refersBack(question) ||
      terms.every(term => language().weak.has(term) || ASPECTS.includes(term)));
  const inContext: Query = new Map([
    ...toQuery(termsIn(`${earlier.title} ${last.question}`), CARRIED_OVER),
    ...query,
  ]);
  const touched = new Set(alone.map(({item}) => item));
  return (isFollowUp ? matchEntries()(inContext).filter(({item}) => touched.has(item)) : alone)
    .map(match => ({
      ...match,
      score: match.score * (match.item.subject === earlier.subject ? SAME_SUBJECT : 1),
    }))
    .sort((a, b) => b.score - a.score);
}
