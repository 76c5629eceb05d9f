import assert from 'node:assert/strict';
import {test} from 'node:test';
import {pdfOf, startServerWithFiles} from '../support/fake-files';
import {eventually} from '../support/scratch';

const SCOPE =
  'SCOPE OF WORK\nThe contractor shall furnish all labor and materials to remove the existing roof, install a TPO roofing system and replace the gutters at Building 9.';

test("a vague job reaches its trade's list once its statement of work is read, and its text is mended", async t => {
  const server = await startServerWithFiles({
    files: [{name: 'Statement of Work.pdf', bytes: await pdfOf([SCOPE])}],
    columns: {
      Title: 'Building 9 deficiencies',
      NaicsCode: '236220',
      Description: 'See the attachment.Â Keep to 70Â°F ± 2.',
    },
  });
  t.after(server.close);
  assert.equal(server.bid.description, 'See the attachment. Keep to 70°F ± 2.');
  const card = await eventually(
    async () => (await server.get('/bids?trade=roofing&radius=any')).body.related[0],
    10_000,
  );
  assert.equal(card.noticeId, server.bid.noticeId);
});
