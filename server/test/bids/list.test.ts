import assert from 'node:assert/strict';
import {test} from 'node:test';
import {findBids, recordDocumentValue, requireJob} from '../../src/notices/job-store';
import {noticeRow} from '../support/extract';
import {eventually} from '../support/scratch';
import {startServer} from '../support/server';

test('a notice reaches the list, and a value from its documents reaches the card', async t => {
  const row = noticeRow();
  const server = await startServer({
    rows: [
      row,
      noticeRow({
        NaicsCode: '541511',
        Title: 'Software',
        ClassificationCode: 'DA01',
        Description: '',
      }),
    ],
  });
  t.after(server.close);
  const path = '/bids?trade=roofing&lat=39.75&lon=-105&radius=25';
  const {bids} = (await server.get(path)).body;
  assert.deepEqual(
    bids.map(bid => bid.noticeId),
    [row.NoticeId],
  );
  const {jobId, description} = await requireJob(server.db, row.NoticeId);
  assert.equal(description, row.Description);
  await recordDocumentValue(server.db, jobId, {lowUsd: 1, highUsd: 9});
  assert.equal((await findBids(server.db, [jobId])).get(jobId).valueUsd, 9);
  await eventually(async () => (await server.get(path)).body.bids[0].valueUsd === 9);
});
