import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {scan} from '../../src/notices/scan';
import {Sources} from '../../src/notices/sources';
import {noticeRow} from '../support/extract';
import {writeExtract} from '../support/server';
import {OTHER_WORK} from './support';

const sourcesOf = rows =>
  new Sources({files: [{path: writeExtract(rows), name: 'The file'}], notices: []});

test("remembering yesterday's unwanted rows changes no result", () => {
  const kinds = [
    {},
    OTHER_WORK,
    {Type: 'Award Notice'},
    {...OTHER_WORK, Description: 'Two\nlines'},
  ];
  // Rows of one job share an id, so that some differ only by an edit in place.
  const pool = ['A1', 'B2', 'C3', 'D4'].flatMap(number =>
    kinds.map(kind => noticeRow({...kind, 'Sol#': number, NoticeId: number})),
  );
  const day = fc.shuffledSubarray(pool);
  let remembered = 0;
  fc.assert(
    fc.property(day, day, (yesterday, today) => {
      const first = scan(sourcesOf(yesterday), {stored: new Map(), rules: ''}, () => {});
      const stored = new Map(first.changed.map(job => [job.id, job.fingerprint]));
      const [quick, plain] = [first.unwanted, undefined].map(unwanted => ({
        ...scan(sourcesOf(today), {stored, rules: '', unwanted}, () => {}),
        unwanted: null,
      }));
      assert.deepEqual(quick, plain);
      remembered += first.unwanted.count;
    }),
    {seed: 8, numRuns: 60},
  );
  assert.ok(remembered > 100);
});
