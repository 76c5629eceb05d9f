import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {readZip} from '../src/places/zip';

test('any ZIP reads the same however it is pasted', () => {
  const padding = fc.constantFrom('', ' ', '\t', '\n', '\u00a0', '\u200b', '\u202a');
  const plusFour = fc.constantFrom('', '-', '-12', '-1234', ' 1234', '1234', ' – 1234');
  fc.assert(
    fc.property(
      fc.stringMatching(/^\d{5}$/),
      padding,
      plusFour,
      padding,
      (zip, before, suffix, after) => readZip(before + zip + suffix + after) === zip,
    ),
    {seed: 1},
  );
});

test('a short, long or lettered ZIP is refused', () => {
  for (const typed of ['', '8020', '802021', '8020a', '80202-12345', '80 202']) {
    assert.equal(readZip(typed), null, typed);
  }
});
