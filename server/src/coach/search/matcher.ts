import {language, MONEY, termsOf, wordsOf} from './words';

/** A question's terms, each with how much it counts: 1, or less when carried over from an earlier one. */
export type Query = Map<string, number>;

export type Match<T> = {
  item: T;
  score: number;
  /** The share of the question that the item's words account for. */
  coverage: number;
  /** How alike the question and the item's nearest way of asking are, from 0 to 1. */
  likeness: number;
};

type Wording = {asks: string[]; text: string};

const IN_TEXT_ONLY = 0.45;
const MINOR_TERM = 0.4;
const UNKNOWN_TERM = 0.6;
const LIKENESS_SHARE = 0.45;

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

const isMinor = (term: string): boolean =>
  term === MONEY || language().trades.has(term) || /^\d$/.test(term);

export const toQuery = (terms: string[], weight = 1): Query =>
  new Map(terms.map(term => [term, weight]));

/** Ranks items by how much of a question they cover, and by how like it one of their `asks` is. Rare terms count most. */
export function createMatcher<T>(
  items: T[],
  wordingOf: (item: T) => Wording,
): (query: Query) => Match<T>[] {
  const indexed = items.map(item => {
    const wording = wordingOf(item);
    const asks = wording.asks.map(ask => new Set(termsOf(wordsOf(ask))));
    const strength = toQuery(termsOf(wordsOf(wording.text)), IN_TEXT_ONLY);
    for (const term of new Set(asks.flatMap(ask => [...ask]))) {
      const uses = asks.filter(ask => ask.has(term)).length + Number(strength.has(term));
      strength.set(term, uses > 1 ? 1 : 0.85);
    }
    return {item, asks, strength};
  });
  const spread = new Map<string, number>();
  for (const [term, strength] of indexed.flatMap(entry => [...entry.strength])) {
    spread.set(term, (spread.get(term) ?? 0) + strength);
  }
  const rarityAt = (count: number): number => Math.log(1 + items.length / (count + 1));
  const rarity = (term: string): number =>
    (spread.has(term) ? rarityAt(spread.get(term)!) : UNKNOWN_TERM * rarityAt(0)) *
    (isMinor(term) ? MINOR_TERM : 1);

  return query => {
    const weights = [...query].map(([term, weight]) => ({term, weight: weight * rarity(term)}));
    const total = sum(weights.map(({weight}) => weight));
    return indexed
      .filter(({strength}) => weights.some(({term}) => strength.has(term)))
      .map(({item, asks, strength}) => {
        const coverage =
          sum(weights.map(({term, weight}) => weight * (strength.get(term) ?? 0))) / total;
        const likeness = Math.max(
          ...asks.map(ask => {
            const shared = sum(weights.map(({term, weight}) => (ask.has(term) ? weight : 0)));
            return shared && shared / Math.sqrt(total * sum([...ask].map(rarity)));
          }),
        );
        return {
          item,
          coverage,
          likeness,
          score: LIKENESS_SHARE * likeness + (1 - LIKENESS_SHARE) * coverage,
        };
      })
      .sort((a, b) => b.score - a.score);
  };
}
