import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {asWrittenBySam} from '../../src/feed/spreadsheet-numbers';
import {extractBytes, noticeRow} from '../support/extract';
import {jobOf, readFiles} from './support';

test('a number is the same however a spreadsheet saves it', () => {
  const writers = [
    ...['en-US', 'de-DE', 'fr-FR'].flatMap(locale =>
      [0, 2].map(
        minimumFractionDigits => number => number.toLocaleString(locale, {minimumFractionDigits}),
      ),
    ),
    number => number.toExponential(10).toUpperCase(),
  ];
  fc.assert(
    fc.property(
      fc.integer({min: 1, max: 2e9}),
      fc.constantFrom(...writers),
      (number, write) => asWrittenBySam(write(number)) === String(number),
    ),
    {seed: 4, numRuns: 300},
  );
  assert.equal(jobOf(noticeRow({NaicsCode: '2.38160E+05'})).naicsCode, '238160');
});

test('a file whose values were rounded or whose dates were rewritten is refused, by column', () => {
  const award = {Type: 'Award Notice', AwardDate: '2027-01-04', Award$: '15000'};
  for (const [columns, cause] of [
    [{NaicsCode: '2.38E+05'}, /under NaicsCode that a spreadsheet has rounded/],
    [{...award, Award$: '1.19E+07'}, /under Award\$ that a spreadsheet has rounded/],
    [{...award, AwardDate: '01/04/2027'}, /under AwardDate that is not YYYY-MM-DD/],
  ]) {
    assert.throws(() => readFiles(extractBytes([noticeRow(columns)])), cause);
  }
});
