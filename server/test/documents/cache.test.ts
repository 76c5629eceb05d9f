import assert from 'node:assert/strict';
import {existsSync, readdirSync, rmSync, symlinkSync} from 'node:fs';
import {join} from 'node:path';
import {after, before, test} from 'node:test';
import {DAY_MS} from '@bidfinder/core/units/time';
import {createFileCache} from '../../src/documents/fetching/file-cache';
import {readDocumentSettings} from '../../src/documents/limits';
import {documents} from '../../src/documents/tables';
import {jobs} from '../../src/jobs/tables';
import {readSettings} from '../../src/runtime/settings';
import {pdfOf, startServerWithFiles} from '../support/fake-files';
import {scratchFolder} from '../support/scratch';

const file = {
  name: 'RFQ.pdf',
  bytes: await pdfOf(['Replace the roof of the motor pool building.']),
};
let server, folder, id;

before(async () => {
  server = await startServerWithFiles({files: [file]});
  folder = join(server.storage.DATA_DIR, 'documents');
  id = server.bid.documents[1].id;
});
after(() => server.close());

async function assertServed() {
  const reply = await fetch(`${server.url}/documents/${id}/file`);
  assert.deepEqual(Buffer.from(await reply.arrayBuffer()), file.bytes);
}

test('a cached file is not fetched again, and a lost one is', async () => {
  await assertServed();
  assert.equal(server.host.downloads.length, 1);
  rmSync(folder, {recursive: true});
  await assertServed();
  await assertServed();
  assert.equal(server.host.downloads.length, 2);
});

test('a lost file that SAM.gov will not send is a clear error, until it does', async () => {
  rmSync(join(folder, id));
  file.onStore = reply => reply.writeHead(500).end();
  const {status, body} = await server.get(`/documents/${id}/file`);
  assert.deepEqual([status, body.code], [502, 'file_unavailable']);
  delete file.onStore;
  await assertServed();
});

test(
  'on a full disk files are still served, and caching returns by itself',
  {skip: !existsSync('/dev/full') && 'this system has no /dev/full'},
  async () => {
    rmSync(join(folder, id));
    symlinkSync('/dev/full', join(folder, `${id}.${process.pid}.part`));
    await assertServed();
    assert.match(server.logLines.join(), /ENOSPC/);
    assert.deepEqual(readdirSync(folder), []);
    await assertServed();
    assert.deepEqual(readdirSync(folder), [id]);
  },
);

test('the cache drops the least recently used past its size, and anything unused for a month', async () => {
  const cache = createFileCache({...server.services, settings: {dataDir: scratchFolder()}}, 250);
  for (const name of ['a', 'b', 'c']) {
    server.clock.advance(DAY_MS);
    await cache.has('a');
    await cache.keep(name, Buffer.alloc(100));
  }
  assert.deepEqual(readdirSync(cache.folder), ['a', 'c']);
  server.clock.advance(29 * DAY_MS);
  await cache.has('c');
  server.clock.advance(2 * DAY_MS);
  await cache.prune();
  assert.deepEqual(readdirSync(cache.folder), ['c']);
});

test('documents go with their job', async () => {
  await server.db.delete(jobs);
  assert.deepEqual(await server.db.select().from(documents), []);
});

test('only live bids have file hosts by default, and the setting takes origins alone', () => {
  const originsOf = (flags, SAM_FILE_HOSTS?) =>
    readDocumentSettings(readSettings(flags, {SAM_FILE_HOSTS})).origins;
  assert.deepEqual(originsOf({}), []);
  assert.deepEqual(originsOf({notices: ['saved.json']}), []);
  assert.deepEqual(originsOf({live: true}), [
    'https://sam.gov',
    'https://iae-fbo-attachments.s3.amazonaws.com',
  ]);
  assert.deepEqual(originsOf({live: true}, 'none'), []);
  assert.deepEqual(originsOf({}, 'HTTP://127.0.0.1:9/, http://127.0.0.1:8'), [
    'http://127.0.0.1:9',
    'http://127.0.0.1:8',
  ]);
  for (const entry of ['sam.gov', 'https://sam.gov/api', 'file:///']) {
    assert.throws(() => originsOf({}, entry), /must list origins/);
  }
});
