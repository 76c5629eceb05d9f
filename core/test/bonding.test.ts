import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {bondsFor, bondShortfallUsd} from '../src/bonding/needs';
import {anyUsd, SEEDED} from './support/situation';

test('each federal line is crossed only above its figure', () => {
  assert.deepEqual(
    [35_000, 35_001, 150_000, 150_001].map(price => bondsFor(price).kind),
    ['none', 'payment_protection', 'payment_protection', 'bonds'],
  );
});

test('bonds cover the whole price, and the guarantee a fifth of it up to $3 million', () => {
  assert.deepEqual(bondsFor(900_000), {kind: 'bonds', coverUsd: 900_000, bidGuaranteeUsd: 180_000});
  assert.equal(bondsFor(40_000_000).bidGuaranteeUsd, 3_000_000);
});

test('capacity falls short only of a price that needs bonds', () => {
  assert.equal(bondShortfallUsd(900_000, 150_000), 750_000);
  assert.equal(bondShortfallUsd(900_000, 1_000_000), 0);
  assert.equal(bondShortfallUsd(150_000, 0), 0);
});

test('a dearer job never needs less', () => {
  fc.assert(
    fc.property(anyUsd, anyUsd, (price, more) => {
      const [cheaper, dearer] = [bondsFor(price), bondsFor(price + more)];
      return (
        cheaper.coverUsd <= dearer.coverUsd && cheaper.bidGuaranteeUsd <= dearer.bidGuaranteeUsd
      );
    }),
    SEEDED,
  );
});
