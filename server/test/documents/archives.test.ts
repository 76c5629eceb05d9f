import assert from 'node:assert/strict';
import {rmSync} from 'node:fs';
import {join} from 'node:path';
import {after, before, test} from 'node:test';
import JSZip from 'jszip';
import {documentParts} from '../../src/documents/tables';
import {addFile, pdfOf, startServerWithFiles, untilRead} from '../support/fake-files';

const SOLICITATION = await pdfOf([
  'The magnitude of this project is between $100,000 and $250,000.',
]);

function zipOf(files) {
  const zip = new JSZip();
  Object.entries(files).forEach(([name, bytes]) => zip.file(name, bytes));
  return zip.generateAsync({type: 'nodebuffer'});
}

/** Each document after the notice, as "parent > name: state". */
const outline = ({documents}) =>
  documents.slice(1).map(({name, state, parentId}) => {
    const parent = documents.find(({id}) => id === parentId);
    return `${parent ? `${parent.name} > ` : ''}${name}: ${state}`;
  });

let server;
before(async () => {
  const bytes = await zipOf({
    'Notes.txt': 'Keep the gate shut while the crane is on the site.',
    'Main/RFQ.pdf': SOLICITATION,
  });
  server = await startServerWithFiles({
    files: [
      {name: 'Package.zip', bytes},
      {name: 'Scope.txt', bytes: 'Remove the ballast and the old membrane down to the deck.'},
    ],
  });
});
after(() => server.close());

test("a ZIP's files are listed under it, and are read before the bid stops reading", () => {
  assert.deepEqual(outline(server.bid), [
    'Scope.txt: ready',
    'Package.zip: ready',
    'Package.zip > RFQ.pdf: ready',
    'Package.zip > Notes.txt: ready',
  ]);
  assert.equal(server.bid.facts.value.source.name, 'RFQ.pdf');
  assert.deepEqual(server.host.downloads.toSorted(), ['Package.zip', 'Scope.txt']);
});

test('a server that does not have a file of a ZIP unpacks it again', async () => {
  rmSync(join(server.storage.DATA_DIR, 'documents'), {recursive: true});
  const reply = await fetch(
    `${server.url}/documents/${server.bid.facts.value.source.documentId}/file`,
  );
  assert.deepEqual(Buffer.from(await reply.arrayBuffer()), SOLICITATION);
});

test('what is inside an added ZIP is private too, and goes with it', async () => {
  const {noticeId} = server.bid;
  const owner = await server.newContractor();
  const added = await addFile(
    owner,
    noticeId,
    'Portal.zip',
    await zipOf({'Specs.pdf': SOLICITATION}),
  );
  const bid = await untilRead(owner, noticeId);
  assert.deepEqual(outline(bid).slice(4), ['Portal.zip: ready', 'Portal.zip > Specs.pdf: ready']);
  const inside = bid.documents.at(-1);
  const file = `${server.url}/documents/${inside.id}/file`;
  const reply = await fetch(file + new URL(inside.viewerPath, server.url).search);
  assert.deepEqual(Buffer.from(await reply.arrayBuffer()), SOLICITATION);
  assert.equal((await fetch(file)).status, 404);
  assert.deepEqual(outline(await untilRead(server.contractor, noticeId)), outline(server.bid));

  await owner.delete(`/bids/${noticeId}/documents/${added.body.id}`);
  assert.deepEqual(outline(await untilRead(owner, noticeId)), outline(server.bid));
  assert.equal(await server.db.$count(documentParts), 0);
});
