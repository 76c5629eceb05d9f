import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import {test} from 'node:test';
import {THRESHOLDS_USD} from '@bidfinder/core/bonding/thresholds';
import {STEP_COUNT} from '@bidfinder/core/profile/registration';
import {TRADE_CODES} from '@bidfinder/core/profile/trades';
import {formatUsd} from '@bidfinder/core/units/money';
import {readData} from '../../src/coach/data-files';
import {allEntries, findEntry} from '../../src/coach/guide';
import {chooseEntries} from '../../src/coach/search/choose-entries';
import {searchGuide} from '../../src/coach/search/guide-search';

const QUESTIONS = new URL('questions/', import.meta.url);
const LONGEST_ENTRY = 560;

const entriesFor = (question, last?) =>
  chooseEntries(searchGuide(question, last), question).entries.map(({id}) => id);

test('every entry is complete, short and free of blanks', () => {
  assert.equal(new Set(allEntries().map(({id}) => id)).size, allEntries().length);
  for (const {id, title, text, citation, checkedOn, subject, fitTo, line} of allEntries()) {
    assert.ok(title && (citation || subject === 'replies'), id);
    assert.match(checkedOn, /^\d{4}-\d\d-\d\d$/, id);
    assert.ok(text.length <= LONGEST_ENTRY, `${id} has ${text.length} characters`);
    assert.doesNotMatch(text.replace(/\*\*.+?\*\*/g, ''), /\*/, id);
    assert.doesNotMatch(text, /[{}]/, id);
    assert.ok(!line || line in THRESHOLDS_USD, id);
    assert.ok([undefined, 'price', 'registration', 'nextStep', 'trade'].includes(fitTo), id);
  }
});

test('thresholds come from core, and no entry gives a wage rate', () => {
  const {bonds, paymentProtection, simplifiedAcquisition, constructionWages} = THRESHOLDS_USD;
  const subjects = new Set(allEntries().map(({subject}) => subject));
  const written = [...subjects]
    .filter(subject => !['refusals', 'replies'].includes(subject))
    .map(subject => JSON.stringify(readData(`guide/${subject}.yaml`)))
    .join();
  for (const usd of [bonds, paymentProtection, simplifiedAcquisition, constructionWages]) {
    assert.ok(!written.includes(formatUsd(usd)));
    assert.ok(allEntries().some(({text}) => text.includes(formatUsd(usd))));
  }
  assert.doesNotMatch(written, /\$\d+(\.\d\d| (an|per) hour)/);
});

test("every registration step and every trade's code is explained", () => {
  const steps = allEntries().flatMap(({step}) => step ?? []);
  assert.equal(new Set(steps).size, STEP_COUNT);
  for (const [code] of Object.values(TRADE_CODES)) {
    assert.ok(findEntry('naics').text.includes(code), code);
  }
});

test('each entry is found by each of its own ways of asking', () => {
  const strays = allEntries().flatMap(({id, asks}) =>
    asks.flatMap(ask =>
      entriesFor(ask).includes(id) ? [] : `${id}: ${ask} -> ${entriesFor(ask)}`,
    ),
  );
  assert.deepEqual(strays, []);
});

test('nine in ten of the collected questions get the right entry', context => {
  const lines = readdirSync(QUESTIONS).flatMap(file =>
    readFileSync(new URL(file, QUESTIONS), 'utf8').trim().split('\n').slice(1),
  );
  let last;
  const misses = lines.filter(line => {
    const [, right, follows, question] = /^(\S+) :: (\+?)(.+)$/.exec(line);
    const ids = entriesFor(question, follows ? last : undefined);
    last = {question, sources: ids.map(entryId => ({kind: 'guide', entryId}))};
    return !(ids.length > 0 ? ids : ['off-topic']).some(id => right.split('|').includes(id));
  });
  context.diagnostic(`${lines.length - misses.length} of ${lines.length}`);
  assert.ok(misses.length <= lines.length / 10, misses.join('\n'));
});
