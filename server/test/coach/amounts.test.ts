import assert from 'node:assert/strict';
import {test} from 'node:test';
import {formatUsd} from '@bidfinder/core/units/money';
import fc from 'fast-check';
import {readStakes} from '../../src/coach/stakes';
import {findAmounts} from '../../src/text/amounts';

const SEEDED = {seed: 5, numRuns: 300};
const pricesIn = question => readStakes(question).pricesUsd;

const WRITINGS = [
  formatUsd,
  usd => formatUsd(usd).slice(1),
  usd => `${usd}`,
  usd => `${usd / 1000}k`,
  usd => `$${usd / 1000}K`,
  usd => `${usd / 1000} grand`,
  usd => `${usd / 1e6} million`,
];
const amount = fc
  .tuple(fc.integer({min: 1, max: 50_000}), fc.constantFrom(...WRITINGS))
  .filter(([thousands]) => thousands !== 401)
  .map(([thousands, write]) => ({usd: thousands * 1000, written: write(thousands * 1000)}));

test('an amount is read back however it is written', () => {
  fc.assert(
    fc.property(amount, fc.constantFrom('', '.', '?', ', ok', ' job'), ({usd, written}, end) =>
      assert.deepEqual(pricesIn(`bond on ${written}${end}`), [usd]),
    ),
    SEEDED,
  );
});

test('a limit is told from a price, in either order', () => {
  fc.assert(
    fc.property(amount, amount, (limit, price) => {
      for (const question of [
        `my limit is ${limit.written}, can I bid a ${price.written} job`,
        `job is ${price.written} and I can only bond ${limit.written}`,
        `will my ${limit.written} bonding cover ${price.written}`,
      ]) {
        assert.deepEqual(readStakes(question), {pricesUsd: [price.usd], capacityUsd: limit.usd});
      }
    }),
    SEEDED,
  );
});

test('any text gives whole amounts that stand where they are said to', () => {
  const text = fc.string({unit: fc.constantFrom(...'0159$,. km-', 'usd', '000'), maxLength: 60});
  fc.assert(
    fc.property(text, typed => {
      for (const {usd, written, start} of findAmounts(typed)) {
        assert.ok(Number.isSafeInteger(usd) && typed.startsWith(written, start));
      }
    }),
    SEEDED,
  );
});

test('amounts in words and ranges are read', () => {
  for (const [question, prices] of Object.entries({
    'about sixty grand': [60_000],
    'two hundred and twenty-five thousand': [225_000],
    'a hundred grand': [100_000],
    'half a million': [500_000],
    'a quarter million': [250_000],
    'one and a half million': [1_500_000],
    'a million dollar job': [1_000_000],
    'job is 100-250k': [100_000, 250_000],
    'between 100 and 250k': [100_000, 250_000],
    '100k-250k': [100_000, 250_000],
  })) {
    assert.deepEqual(pricesIn(question), prices, question);
  }
});

test('forms, codes, sizes and wages are not prices', () => {
  for (const question of [
    'SF 1442 block 17',
    'NAICS 238160 in 80202',
    'a 12,000 sq ft roof',
    '60 mil TPO',
    'does a 401k count',
    'I pay my guys $25',
    'damages of $1,500 a day',
    'we gross 3 million',
    'the bid bond is 20k',
    'FAR 52.228-15',
  ]) {
    assert.deepEqual(pricesIn(question), [], question);
  }
});
