import assert from 'node:assert/strict';
import {test} from 'node:test';
import {photoOf, scanOf} from '../formats/support';
import {noticeRow} from '../support/extract';
import {noticeFilesWithLinks, pdfOf, startFileHost} from '../support/fake-files';
import {eventually} from '../support/scratch';
import {startServer} from '../support/server';

test('OCR comes last and keeps the bid reading, and leaves drawings out', async t => {
  const host = await startFileHost();
  const scan = await scanOf(
    photoOf(pdfOf(['The magnitude of this project is between $100,000 and $250,000.'])),
  );
  const files = [
    {name: 'Solicitation.pdf', bytes: scan},
    {name: 'Notes.txt', bytes: 'Keep the gate shut while the crane is on the site.'},
    {name: 'Drawings.pdf', bytes: scan},
  ];
  const row = {...noticeRow(), links: files.map(host.linkTo)};
  const server = await startServer({flags: {notices: noticeFilesWithLinks([row])}, env: host.env});
  t.after(() => server.close().then(host.close));
  const contractor = await server.newContractor();

  const seen = new Set();
  const bid = await eventually(async () => {
    const {body} = await contractor.get(`/bids/${row.NoticeId}`);
    const states = body.documents.slice(1).map(({state}) => state);
    seen.add(states.join());
    return !states.includes('reading') && body;
  });
  assert.deepEqual([...seen].slice(-2), ['reading,ready,scanned', 'ready,ready,scanned']);
  assert.deepEqual([bid.valueUsd, bid.facts.value.source.byOcr], [250_000, true]);
  assert.equal(host.downloads.length, 3);
});
