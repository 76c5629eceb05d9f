import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {formatRange, formatUsd, MAX_USD, readUsd} from '../src/units/money';

test('reads amounts as people type them', () => {
  for (const typed of [
    '150k',
    '$150,000',
    ' 150000 ',
    '150 K',
    '$ 150,000.00',
    '150 000',
    '150 grand',
    '.15m',
    '0.15 million',
    '150,000 dollars',
  ]) {
    assert.equal(readUsd(typed), 150_000, typed);
  }
});

test('refuses what it could misread', () => {
  for (const typed of [
    '',
    '$',
    'k',
    '.',
    '-5',
    '1,5m',
    '15,00',
    '150.000',
    '100-200k',
    '1e6',
    '9999999m',
  ]) {
    assert.equal(readUsd(typed), null, typed);
  }
});

test('reads back any amount that it writes, shortened or not', () => {
  const amounts = fc.oneof(
    fc.nat(MAX_USD),
    fc.nat(MAX_USD / 10_000).map(usd => usd * 10_000),
  );
  fc.assert(
    fc.property(
      amounts,
      usd =>
        readUsd(formatUsd(usd)) === usd &&
        readUsd(formatRange({lowUsd: usd, highUsd: usd})) === usd,
    ),
    {seed: 1, numRuns: 1000},
  );
});

test('gives a whole amount in range, or null, for any text', () => {
  const text = fc.string({unit: fc.constantFrom(...'0123456789,. $km'), maxLength: 40});
  fc.assert(
    fc.property(text, typed => {
      const usd = readUsd(typed);
      return usd === null || (Number.isInteger(usd) && usd >= 0 && usd <= MAX_USD);
    }),
    {seed: 1, numRuns: 3000},
  );
});

test('a range keeps both bounds, and no range is not stated', () => {
  assert.equal(formatRange({lowUsd: 500_000, highUsd: 1e6}), '$500,000–$1M');
  assert.equal(formatRange({lowUsd: null, highUsd: 25_000}), 'Up to $25,000');
  assert.equal(formatRange({lowUsd: 1e7, highUsd: null}), 'Over $10M');
  assert.equal(formatRange({lowUsd: null, highUsd: null}), 'Not stated');
});
