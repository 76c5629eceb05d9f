import assert from 'node:assert/strict';
import {test} from 'node:test';
import {noticeRow} from '../support/extract';
import {noticeFilesWithLinks, startFileHost, untilRead} from '../support/fake-files';
import {eventually} from '../support/scratch';
import {startServer} from '../support/server';

const MIAMI = {PopZip: '33101', PopCity: 'Miami', PopState: 'FL'};
const bytes = 'The magnitude of this project is between $100,000 and $250,000.';

test('saved jobs, then jobs near a contractor, have their main files read within the budget', async t => {
  const host = await startFileHost();
  const job = (label, columns?) => ({
    ...noticeRow(columns),
    links: ['RFQ', 'Scope', 'Drawings'].map(name =>
      host.linkTo({name: `${label} ${name}.txt`, bytes}),
    ),
  });
  const rows = [job('Far', MIAMI), job('Near'), job('Near'), job('Saved', MIAMI)];
  const start = (jobsAhead, storage?) =>
    startServer({
      storage,
      flags: {notices: noticeFilesWithLinks(rows)},
      env: {...host.env, DOCUMENT_READ_AHEAD_JOBS: jobsAhead},
    });
  const first = await start('0');
  await (await first.newContractor()).put(`/saved/${rows[3].NoticeId}`);
  await first.close();

  const server = await start('2', first.storage);
  t.after(() => server.close().then(host.close));
  const valued = await eventually(async () => {
    const {bids} = (await server.get('/bids?trade=roofing&radius=any')).body;
    const withValue = bids.filter(({valueUsd}) => valueUsd === 250_000);
    return withValue.length === 2 && host.downloads.length >= 4 && withValue;
  });
  assert.ok(valued.some(({noticeId}) => noticeId === rows[3].NoticeId));

  const opened = await untilRead(await server.newContractor(), rows[3].NoticeId);
  assert.ok(opened.documents.every(({state}) => state === 'ready'));
  assert.deepEqual(
    [host.downloads.slice(0, 2).sort(), host.downloads.slice(2, 4).sort(), host.downloads.slice(4)],
    [
      ['Saved RFQ.txt', 'Saved Scope.txt'],
      ['Near RFQ.txt', 'Near Scope.txt'],
      ['Saved Drawings.txt'],
    ],
  );
});
