import assert from 'node:assert/strict';
import {test} from 'node:test';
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
