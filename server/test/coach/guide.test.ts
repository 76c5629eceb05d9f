import assert from 'node:assert/strict';
import {test} from 'node:test';
import {THRESHOLDS_USD} from '@bidfinder/core/bonding/thresholds';
import {STEP_COUNT} from '@bidfinder/core/profile/registration';
import {TRADE_CODES} from '@bidfinder/core/profile/trades';
import {formatUsd} from '@bidfinder/core/units/money';
import {readData} from '../../src/coach/data-files';
import {allEntries, findEntry} from '../../src/coach/guide';

const LONGEST_ENTRY = 560;

test('every entry is complete, short and free of blanks', () => {
  assert.equal(new Set(allEntries().map(({id}) => id)).size, allEntries().length);
  for (const {id, title, text, citation, checkedOn, subject, fitTo, line} of allEntries()) {
    assert.ok(title && (citation || subject === 'replies'), id);
    assert.match(checkedOn, /^\d{4}-\d\d-\d\d$/, id);
    assert.ok(text.length <= LONGEST_ENTRY, `${id} has ${text.length} characters`);
    assert.doesNotMatch(text.replace(/\*\*.+?\*\*/g, ''), /\*/, id);
    assert.doesNotMatch(text, /[{}]/, id);
    assert.ok(!line || line in THRESHOLDS_USD, id);
    assert.ok([undefined, 'price', 'registration', 'trade'].includes(fitTo), id);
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
