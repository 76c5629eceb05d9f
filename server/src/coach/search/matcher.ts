import {hintsOf, language, MONEY, termsOf, wordsOf} from './words';

/** A question's terms, each with how much it counts: 1, or less when it is only background. */
export type Query = Map<string, number>;

export type Match<T> = {
  item: T;
  /** How much points to the item. One rare word that it is often asked with gives about 3. */
  weight: number;
  /** That weight as a share of the whole question's, from 0 to 1. */
  score: number;
  /** The share of the question that is among the item's words at all. */
  coverage: number;
  /** What each of the question's terms adds, in the same order for every item. */
  shares: number[];
};

type Wording = {asks: string[]; words?: string; text?: string};

/** A term's use in one ask counts 1. */
const USE_IN_WORDS = 1;
const USE_IN_TEXT = 0.3;
const USES_FOR_HALF_STRENGTH = 0.45;

const HINT = 0.25;
const MINOR_TERM = 0.45;
const FIELD_TERM = 1.25;
const UNKNOWN_TERM = 0.45;
const LIKENESS_SHARE = 0.4;
const NEARLY_ALL = 0.93;

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

function importanceOf(term: string): number {
  const {hints, weak, trades, field} = language();
  if (hints.has(term)) {
    return HINT;
  }
  if (term === MONEY || weak.has(term) || trades.has(term) || /^\d\d?$/.test(term)) {
    return MINOR_TERM;
  }
  return field.has(term) ? FIELD_TERM : 1;
}

function termSet(text = ''): Set<string> {
  const words = wordsOf(text);
  return new Set([...termsOf(words), ...hintsOf(words)]);
}

export const toQuery = (terms: string[], weight = 1): Query =>
  new Map(terms.map(term => [term, weight]));

export const coversAll = (match?: Match<unknown>): boolean => (match?.coverage ?? 0) >= NEARLY_ALL;

function tally(counts: Iterable<[string, number]>[]): Map<string, number> {
  const totals = new Map<string, number>();
  for (const [term, count] of counts.flatMap(some => [...some])) {
    totals.set(term, (totals.get(term) ?? 0) + count);
  }
  return totals;
}

/** Ranks items by how much of a question they cover, and by how much of one of their `asks` it holds. Rare terms count most. */
export function createMatcher<T>(
  items: T[],
  wordingOf: (item: T) => Wording,
): (query: Query) => Match<T>[] {
  const indexed = items.map(item => {
    const wording = wordingOf(item);
    const asks = wording.asks.map(termSet);
    const pointers = wording.words?.split(', ').map(termSet) ?? [];
    const uses = tally([
      ...asks.map(ask => toQuery([...ask])),
      // "Green card" points somewhere only as a whole.
      ...pointers.map(terms => toQuery([...terms], terms.size > 1 ? USE_IN_TEXT : USE_IN_WORDS)),
      toQuery([...termSet(wording.text)], USE_IN_TEXT),
    ]);
    const strength = new Map(
      [...uses].map(([term, count]) => [term, count / (count + USES_FOR_HALF_STRENGTH)]),
    );
    return {item, asks: [...asks, ...pointers.filter(({size}) => size > 1)], strength};
  });
  const spread = tally(indexed.map(({strength}) => strength));
  const rarity = (term: string): number =>
    Math.log(1 + items.length / ((spread.get(term) ?? 0) + 2)) *
    importanceOf(term) *
    (spread.has(term) ? 1 : UNKNOWN_TERM);

  return query => {
    const weights = [...query].map(([term, weight]) => ({term, weight: weight * rarity(term)}));
    const weigh = (counts: (term: string) => boolean): number =>
      sum(weights.map(({term, weight}) => (counts(term) ? weight : 0)));
    const total = weigh(() => true);
    return indexed
      .filter(({strength}) =>
        weights.some(({term}) => strength.has(term) && !language().hints.has(term)),
      )
      .map(({item, asks, strength}) => {
        const likeness = Math.max(
          ...asks.map(ask => {
            const shared = weigh(term => ask.has(term));
            return shared && shared ** 2 / sum([...ask].map(rarity));
          }),
        );
        const shares = weights.map(({term, weight}) => weight * (strength.get(term) ?? 0));
        const weight = LIKENESS_SHARE * likeness + (1 - LIKENESS_SHARE) * sum(shares);
        return {
          item,
          weight,
          shares,
          score: weight / total,
          coverage: weigh(term => strength.has(term) || language().hints.has(term)) / total,
        };
      })
      .sort((a, b) => b.score - a.score);
  };
}
