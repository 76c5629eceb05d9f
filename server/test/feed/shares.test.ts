import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {scan} from '../../src/feed/scan';
import {scanShare} from '../../src/feed/scan-share';
import {Sources} from '../../src/feed/sources';
import {extractBytes, noticeRow} from '../support/extract';
import {manyRows, OTHER_WORK, writeScratch} from './support';

const ORDER = {stored: new Map(), rules: ''};
const HEADER = extractBytes([]);

const sourcesOf = contents =>
  new Sources({
    files: contents.map(content => ({path: writeScratch('notices', content), name: 'The file'})),
    notices: [],
  });

const sharesOf = (sources, count) =>
  Array.from({length: count}, (_, index) => scanShare(sources, ORDER, {index, count}));

test('a scan in shares finds what one thread finds, and reads each row once', () => {
  const row = fc
    .record({
      'Sol#': fc.constantFrom('A1', 'B2', 'C3', 'D4'),
      Type: fc.constantFrom('Solicitation', 'Award Notice'),
      Description: fc.constantFrom('', 'Replace the "roof".', 'One,\r\ntwo\n\nthree'.repeat(30)),
    })
    .chain(cells => fc.constantFrom(cells, {...cells, ...OTHER_WORK}))
    .map(noticeRow);
  const file = fc
    .tuple(fc.array(row, {maxLength: 12}), fc.boolean())
    .map(([rows, endsBare]) => extractBytes(rows).subarray(0, endsBare ? -1 : undefined));
  const files = fc.array(file, {minLength: 1, maxLength: 2});
  fc.assert(
    fc.property(files, fc.integer({min: 2, max: 5}), (contents, count) => {
      const sources = sourcesOf(contents);
      assert.deepEqual(scan(sources, ORDER, sharesOf(sources, count)), scan(sources, ORDER));
    }),
    {seed: 1, numRuns: 60},
  );

  const plain = sharesOf(sourcesOf([extractBytes(manyRows(30))]), 3).flat();
  assert.ok(plain.every(({rowCount}) => rowCount >= 9 && rowCount <= 11));
  assert.deepEqual([plain[0].to, plain[1].to], [plain[1].from, plain[2].from]);
});

test('a share that starts at a row quoted inside a cell is not believed', () => {
  const quoted = extractBytes([noticeRow({Description: ''})])
    .toString('latin1', HEADER.length)
    .replace(/"([^"]*)"/g, (_cell, text) => text.replaceAll(',', ''));
  const rows = [noticeRow({Description: `Like these:\n${quoted.repeat(20)}`}), noticeRow()];
  const sources = sourcesOf([extractBytes(rows)]);
  const shares = sharesOf(sources, 2);
  assert.ok(shares[1][0].rowCount > rows.length);
  assert.equal(scan(sources, ORDER, shares).rowCount, rows.length);
});

test('a file that is cut off is refused in shares too', () => {
  const sources = sourcesOf([extractBytes(manyRows(30)).subarray(0, -40)]);
  assert.throws(() => scan(sources, ORDER, sharesOf(sources, 3)), /cut off/);
});
