import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import {findingFields} from '../../src/facts/findings';
import {NEEDS_SHARED_DATA, sharedData} from '../support/scratch';
import {assertTrueQuotes, pdfPages, read} from './reading';

async function factsOf(name) {
  const bytes = readFileSync(sharedData(`documents/${name}`));
  const pages = name.endsWith('.pdf') ? await pdfPages(new Uint8Array(bytes)) : [String(bytes)];
  const {facts} = findingFields(read(...pages));
  assertTrueQuotes(facts, pages);
  return Object.fromEntries(Object.entries(facts).filter(([, fact]) => fact));
}

test(
  'a real SF 1449 gives its days, form and set-aside, and nothing else',
  NEEDS_SHARED_DATA,
  async () => {
    const {performance, forms, whoMayBid, ...rest} = await factsOf('hvac-FA251726Q0024-sf1449.pdf');
    assert.deepEqual([performance.days, performance.source.page], [90, 6]);
    assert.deepEqual([forms.names, forms.source.page], [['SF 1449'], 1]);
    assert.equal(whoMayBid.limit, 'small');
    assert.deepEqual(rest, {});
  },
);

test('a real SF 1442 gives no fact from its unmarked boxes', NEEDS_SHARED_DATA, async () => {
  const facts = await factsOf('renovation-FA813726R0033-sf1442.txt');
  assert.deepEqual([facts.value.lowUsd, facts.value.highUsd], [500_000, 1_000_000]);
  assert.deepEqual([facts.performance.days, facts.bidGuarantee.percent], [329, 20]);
  assert.deepEqual([facts.bonds, facts.liquidatedDamages.perDayUsd], [undefined, 227.15]);
});

test(
  'the size of past projects in real submission rules is no value',
  NEEDS_SHARED_DATA,
  async () => {
    const {value, submission} = await factsOf('construction-submission-requirements.pdf');
    assert.deepEqual([value, submission.to], [undefined, 'PIEE']);
  },
);
