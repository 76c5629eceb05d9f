import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {fileLabels} from '../src/documents/file-labels';
import {SEEDED} from './support/situation';

test('a long name keeps the part that tells it from the others', () => {
  assert.deepEqual(
    fileLabels([
      'Amendment 001 - 12AB27Q0001 Signed by the buyer.pdf',
      'Amendment 002 - 12AB27Q0001 Signed by the buyer.pdf',
      'Drawings for the north warehouse, part 1.pdf',
      'Drawings for the north warehouse, part 2.pdf',
      'Scope.pdf',
    ]),
    [
      'Amendment 001 - 12AB27Q0001…',
      'Amendment 002 - 12AB27Q0001…',
      'Drawings for…ouse, part 1.pdf',
      'Drawings for…ouse, part 2.pdf',
      'Scope.pdf',
    ],
  );
});

test('words that begin every name are left out', () => {
  assert.deepEqual(fileLabels(['12AB Scope.pdf', '12AB Wages.pdf']), ['Scope.pdf', 'Wages.pdf']);
  assert.deepEqual(fileLabels(['12AB Scope.pdf']), ['12AB Scope.pdf']);
});

test('files with different names never share a label', () => {
  const name = fc
    .array(fc.constantFrom('Amendment ', '12AB27Q0001 ', '1', '2', 'Signed'), {maxLength: 9})
    .map(parts => `${parts.join('')}.pdf`);
  fc.assert(
    fc.property(fc.uniqueArray(name), names => new Set(fileLabels(names)).size === names.length),
    SEEDED,
  );
});
