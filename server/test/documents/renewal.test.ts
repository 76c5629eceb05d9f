import assert from 'node:assert/strict';
import {test} from 'node:test';
import {HOUR_MS} from '@bidfinder/core/units/time';
import {READER_VERSION} from '../../src/documents/limits';
import {documents} from '../../src/documents/tables';
import {pdfOf, startServerWithFiles} from '../support/fake-files';
import {eventually} from '../support/scratch';

const sized = (low, high) =>
  pdfOf([`The magnitude of this project is between ${low} and ${high}.`]);

test('what older code read is served until it has been read again', async t => {
  const file = {name: 'Solicitation.pdf', bytes: await sized('$100,000', '$250,000')};
  const server = await startServerWithFiles({files: [file]});
  t.after(server.close);
  const {noticeId} = server.bid;
  const topOfRange = async () => {
    const {facts, documents: listed} = (await server.contractor.get(`/bids/${noticeId}`)).body;
    assert.equal(listed[1].state, 'ready');
    return facts.value?.highUsd ?? null;
  };

  await server.db.update(documents).set({facts: {}, factsVersion: 'older rules'});
  await eventually(async () => (await topOfRange()) === 250_000);
  assert.equal(server.host.downloads.length, 1, 'New rules need no download');

  file.bytes = await sized('$250,000', '$500,000');
  await server.db.update(documents).set({readerVersion: READER_VERSION - 1});
  const seen = new Set();
  await eventually(async () => seen.add(await topOfRange()).has(500_000));
  assert.deepEqual([...seen], [250_000, 500_000]);
});

test("a private file opens only by its viewer's link, until that expires", async t => {
  const server = await startServerWithFiles({
    files: [{name: 'Scope.pdf', bytes: await sized('$1,000', '$5,000')}],
  });
  t.after(server.close);
  const [, {id, viewerPath}] = server.bid.documents;
  const key = new URL(viewerPath, server.url).searchParams.get('key');
  const statuses = query =>
    Promise.all(
      ['', '/text', '/file'].map(
        async part => (await server.get(`/documents/${id}${part}${query}`)).status,
      ),
    );

  assert.deepEqual(await statuses(''), [200, 200, 200]);
  await server.db.update(documents).set({ownerId: server.contractor.profile.id});
  assert.deepEqual(await statuses(''), [404, 404, 404]);
  assert.deepEqual(await statuses(`?key=${[...key].reverse().join('')}`), [404, 404, 404]);
  assert.deepEqual(await statuses(`?key=${key}`), [200, 200, 200]);
  server.clock.advance(12 * HOUR_MS);
  assert.deepEqual(await statuses(`?key=${key}`), [404, 404, 404]);
});
