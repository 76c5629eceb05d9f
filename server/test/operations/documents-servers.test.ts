import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createClient} from '../support/client';
import {noticeRow, TEST_NOW} from '../support/extract';
import {
  addFile,
  noticeFilesWithLinks,
  pdfOf,
  startFileHost,
  untilRead,
} from '../support/fake-files';
import {needsPostgres, startPostgres} from '../support/postgres';
import {spawnServer} from '../support/process';
import {eventually, scratchFolder} from '../support/scratch';

test(
  'one server reads a job, another finishes after kill -9, and each has its own cache',
  needsPostgres(),
  async t => {
    const [postgres, host] = await Promise.all([startPostgres(), startFileHost()]);
    const bytes = await pdfOf(['Replace the roof of the motor pool building.']);
    let stalls = true;
    const files = [
      {name: 'RFQ.pdf', bytes},
      {name: 'Scope.pdf', bytes, onStore: () => stalls},
    ];
    const row = {...noticeRow(), links: files.map(host.linkTo)};
    const args = noticeFilesWithLinks([row]).flatMap(file => ['--notices', file]);
    const [first, second] = await Promise.all(
      [1, 2].map(() =>
        spawnServer({
          args: [...args, '--now', TEST_NOW],
          env: {...host.env, DATABASE_URL: postgres.url, DATA_DIR: scratchFolder()},
        }),
      ),
    );
    t.after(async () => {
      await Promise.all([first.stop(), second.stop(), host.close()]);
      await postgres.stop();
    });
    await Promise.all([first.untilReady(), second.untilReady()]);
    const contractor = await first.newContractor();
    const onSecond = createClient(second.url, contractor.token);

    await contractor.get(`/bids/${row.NoticeId}`);
    await eventually(() => host.downloads.length === 2);
    await eventually(
      async () => (await onSecond.get(`/bids/${row.NoticeId}`)).body.documents[1].state === 'ready',
    );
    assert.equal(host.downloads.length, 2);

    // The second server takes the file, and the first, which holds the job, reads it.
    const added = (await addFile(onSecond, row.NoticeId, 'Notes.pdf', bytes)).body;
    const {viewerPath} = await eventually(async () => {
      const {documents} = (await onSecond.get(`/bids/${row.NoticeId}`)).body;
      return documents.find(({id, state}) => id === added.id && state === 'ready');
    });
    const privateFile = `/documents/${added.id}/file${new URL(viewerPath, first.url).search}`;
    assert.deepEqual(
      Buffer.from(await (await fetch(first.url + privateFile)).arrayBuffer()),
      bytes,
    );
    await onSecond.delete(`/bids/${row.NoticeId}/documents/${added.id}`);
    assert.equal((await first.get(privateFile)).status, 404);

    stalls = false;
    await first.stop('SIGKILL');
    const bid = await untilRead(onSecond, row.NoticeId);
    assert.deepEqual(
      bid.documents.map(({state}) => state),
      ['ready', 'ready', 'ready'],
    );
    assert.deepEqual(host.downloads.slice(2), ['Scope.pdf']);

    assert.equal((await second.get(`/documents/${bid.documents[1].id}/file`)).status, 200);
    assert.deepEqual(host.downloads.slice(3), ['RFQ.pdf']);
  },
);
