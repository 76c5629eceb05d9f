import {createHash} from 'node:crypto';

export type Random = {
  next(): number;
  pick<T>(items: readonly T[]): T;
  shuffled<T>(items: readonly T[]): T[];
};

/** A number that depends only on the text, so that a question keeps its fold as others are added. */
export const numberOf = (text: string): number =>
  createHash('sha1').update(text).digest().readUInt32BE();

/** Lehmer's generator, seeded so that a fit can be repeated exactly. */
export function seededRandom(seed: string): Random {
  const MODULUS = 2 ** 31 - 1;
  let state = (numberOf(seed) % (MODULUS - 1)) + 1;
  const next = (): number => (state = (state * 48_271) % MODULUS) / MODULUS;
  return {
    next,
    pick: items => items[Math.floor(next() * items.length)]!,
    shuffled: items =>
      items
        .map(item => ({item, order: next()}))
        .sort((a, b) => a.order - b.order)
        .map(({item}) => item),
  };
}
