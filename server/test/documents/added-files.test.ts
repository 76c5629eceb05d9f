import assert from 'node:assert/strict';
import {randomBytes, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {existsSync, readdirSync} from 'node:fs';
import {request} from 'node:http';
import {join} from 'node:path';
import {after, before, test} from 'node:test';
import {ADDED_FILES_PER_BID} from '@bidfinder/core/documents/added-files';
import {HOUR_MS} from '@bidfinder/core/units/time';
import {eq} from 'drizzle-orm';
import {documentParts, documents} from '../../src/documents/tables';
import {rowsMentioning} from '../accounts/everything';
import {noticeRow} from '../support/extract';
import {addFile, pdfOf, startServerWithFiles, untilRead} from '../support/fake-files';
import {eventually} from '../support/scratch';
import {ADVISER_EMAIL, signIn, signInAdviser} from '../support/sign-in';

const SECRET = 'Zephyrine';
const NAME = `${SECRET} amendment 0001.pdf`;
const AMENDMENT = await pdfOf(
  [
    `The magnitude of the ${SECRET} project is between $1,000,000 and $5,000,000.
A mandatory site visit will be held on January 19, 2027 at 10:00 AM at the ${SECRET} gate.
Parking is allowed only in the ${SECRET} lot.`,
    `General Decision Number: CO20270012 01/02/2027\nRates Fringes\nROOFER ${SECRET}.......$ 31.20 9.10`,
  ],
  // Long enough to be stored in several parts.
  pdf => pdf.attach(randomBytes(300_000), 'filler.bin'),
);
const bare = noticeRow();

let server, noticeId;
before(async () => {
  server = await startServerWithFiles({
    files: [{name: 'RFQ.txt', bytes: 'Replace the roof of the motor pool building this spring.'}],
    rows: [bare],
    env: {ADVISER_EMAILS: ADVISER_EMAIL, DOCUMENT_ADDED_MB: '60'},
  });
  noticeId = server.bid.noticeId;
});
after(() => server.close());

async function newOwner(id = noticeId) {
  const owner = await server.newContractor();
  const {status, body} = await addFile(owner, id, NAME, AMENDMENT);
  assert.deepEqual([status, body.own, body.origin], [201, true, 'contractor']);
  const bid = await untilRead(owner, id);
  const file = bid.documents.find(({own}) => own);
  return {owner, bid, file, key: new URL(file.viewerPath, server.url).searchParams.get('key')};
}

const ask = async (client, text = 'Where is parking allowed?') =>
  (await client.post('/coach', {noticeId, text})).body;

test('an added file is read like any other, also on a job with no attachments', async () => {
  const {owner, bid, file, key} = await newOwner(bare.NoticeId);
  assert.deepEqual([file.name, file.state, file.pageCount], [NAME, 'ready', 2]);
  assert.deepEqual([bid.valueUsd, bid.facts.siteVisit.source.documentId], [5_000_000, file.id]);
  assert.equal((await addFile(owner, bare.NoticeId, 'Again.pdf', AMENDMENT)).body.id, file.id);

  const url = `${server.url}/documents/${file.id}/file?key=${key}`;
  for (const [start, end] of [[0, 4], [131_000, 263_000], [290_000, 9_000_000], []]) {
    const reply = await fetch(url, {headers: end ? {range: `bytes=${start}-${end}`} : {}});
    assert.deepEqual(
      Buffer.from(await reply.arrayBuffer()),
      AMENDMENT.subarray(start, end && end + 1),
    );
    assert.equal(reply.headers.get('cache-control'), 'no-store');
  }
  const cache = join(server.storage.DATA_DIR, 'documents');
  assert.deepEqual(existsSync(cache) ? readdirSync(cache) : [], []);
});

test('no route tells anybody else that a file was added, or what it says', async () => {
  const [stranger, adviser] = [await server.newContractor(), await signInAdviser(server)];
  await stranger.put(`/saved/${noticeId}`);
  const {paths} = (await server.get('/openapi.json')).body;
  async function allThatOthersSee(documentId) {
    const seen = {};
    for (const [path, {get}] of Object.entries(paths)) {
      const filled = path.replace('{noticeId}', noticeId).replace('{documentId}', documentId);
      if (get && !filled.includes('{') && !/^\/(health|coach)/.test(path)) {
        for (const [who, client] of Object.entries({nobody: server, stranger, adviser})) {
          const {status, body} = await client.get(
            `${filled}?trade=roofing&radius=any&page=1&quote=a`,
          );
          seen[`${who} ${path}`] = `${status} ${JSON.stringify(body)}`.replace(
            /DTSTAMP:\w+|"ageSeconds":\d+/g,
            '',
          );
        }
      }
    }
    const {text, sources} = await ask(await server.newContractor());
    const file = `/bids/${noticeId}/documents/${documentId}`;
    const writes = [await stranger.post(`${file}/read`), await stranger.delete(file)];
    return {...seen, text, sources, writes: writes.map(({status}) => status)};
  }
  const usual = await allThatOthersSee('0'.repeat(32));
  assert.ok(Object.keys(usual).length > 60);

  const {owner, file} = await newOwner();
  // The owner goes first, to fill whatever is cached.
  assert.match((await ask(owner)).text, new RegExp(`${SECRET} lot`));
  await owner.put(`/saved/${noticeId}`);
  await owner.get(`/bids/${noticeId}/calendar.ics`);
  assert.equal((await owner.get(`/bids/${noticeId}/wages`)).body.rates[0].baseUsd, 31.2);
  assert.deepEqual(await allThatOthersSee(file.id), usual);

  const holders = (await rowsMentioning(server.db, [SECRET])).map(({table}) => table);
  assert.deepEqual([...new Set(holders)], ['coach_exchanges', 'document_pages', 'documents']);
  assert.doesNotMatch(server.logLines.join(), new RegExp(SECRET));
});

test('an answer that quotes an added file reaches advisers only when its owner says so', async () => {
  const [{owner, file}, adviser] = [await newOwner(), await signInAdviser(server)];
  const report = ({id}, query = '') => owner.post(`/coach/messages/${id}/report${query}`);
  const reported = async () => JSON.stringify((await adviser.get('/adviser/reports')).body);
  assert.equal((await report(await ask(owner, 'What is a bid bond?'))).status, 204);
  const answer = await ask(owner);
  assert.equal((await report(answer)).body.code, 'quotes_added_file');
  await owner.delete(`/bids/${noticeId}/documents/${file.id}`);
  assert.equal((await report(answer)).body.code, 'quotes_added_file');
  assert.doesNotMatch(await reported(), new RegExp(SECRET));
  assert.equal((await report(answer, '?shareAddedFile=true')).status, 204);
  assert.match(await reported(), new RegExp(SECRET));
});

test('files follow a linked account, and go when removed or with all data', async () => {
  const [first, second] = [await newOwner(), await newOwner()];
  await addFile(
    second.owner,
    noticeId,
    'Notes.txt',
    'The crane stands on the north side of the building.',
  );
  await untilRead(second.owner, noticeId);
  await signIn(server, 'pat@example.com', first.owner);
  const account = await signIn(server, 'pat@example.com', second.owner);
  const ownFiles = async () =>
    (await untilRead(account, noticeId)).documents.filter(({own}) => own);
  const [amendment, notes, ...others] = await ownFiles();
  assert.deepEqual([amendment.id, notes.name, others], [first.file.id, 'Notes.txt', []]);

  assert.equal((await account.delete(`/bids/${noticeId}/documents/${amendment.id}`)).status, 204);
  assert.equal((await untilRead(account, noticeId)).facts.siteVisit, null);
  assert.doesNotMatch((await ask(account)).text, new RegExp(SECRET));
  const shared = server.bid.documents[1].id;
  assert.equal((await account.delete(`/bids/${noticeId}/documents/${shared}`)).status, 404);

  await account.delete('/me');
  assert.deepEqual(await rowsMentioning(server.db, [amendment.id, notes.id, second.file.id]), []);
});

/** Sends the start of an upload that claims to be `length` long. */
function startUpload({token}, length) {
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/pdf',
    'content-length': length,
  };
  const upload = request(`${server.url}/bids/${noticeId}/documents?name=a.pdf`, {
    method: 'POST',
    headers,
  });
  upload.on('error', () => {}).write(Buffer.alloc(140_000));
  return upload;
}

test('a file past a limit is refused before it is sent, and a cut one leaves nothing', async () => {
  const owner = await server.newContractor();
  const rows = () => server.db.$count(documents, eq(documents.ownerId, owner.profile.id));
  const partsBefore = await server.db.$count(documentParts);
  async function statusOf(length) {
    const upload = startUpload(owner, length);
    const [{statusCode}] = await once(upload, 'response');
    upload.destroy();
    return statusCode;
  }

  assert.equal(await statusOf(60_000_000), 413);
  const cut = startUpload(owner, 40_000_000);
  await eventually(async () => (await server.db.$count(documentParts)) > partsBefore);
  assert.equal((await owner.get(`/bids/${noticeId}`)).body.documents.length, 2);
  assert.equal(await statusOf(40_000_000), 409, "The first holds most of the server's room");
  assert.equal(await statusOf(10_000_000), 409, 'The rest is for payers');
  await owner.post('/entitlements', {
    source: 'local',
    productId: 'premium_monthly',
    receipt: `local:${randomUUID()}`,
  });
  const paid = startUpload(owner, 10_000_000);
  await eventually(async () => (await rows()) === 2);
  paid.destroy();
  cut.destroy();
  await eventually(async () => (await rows()) === 0);
  assert.equal(await server.db.$count(documentParts), partsBefore);

  assert.equal((await addFile(owner, noticeId, 'Empty.pdf', '')).body.code, 'empty_file');
  const replies = await Promise.all(
    Array.from({length: ADDED_FILES_PER_BID + 2}, (_, n) =>
      addFile(owner, noticeId, 'C:\\scans\\n\0.txt', `${n}`),
    ),
  );
  assert.deepEqual(
    replies.filter(({status}) => status !== 201).map(({body}) => body.code),
    ['too_many', 'too_many'],
  );
  assert.equal(replies.find(({status}) => status === 201).body.name, 'n .txt');
  await owner.delete('/me');
});

test("a private file opens only by its viewer's link, until that expires", async () => {
  const {file, key} = await newOwner();
  const statuses = query =>
    Promise.all(
      ['', '/text', '/layout', '/file'].map(
        async part => (await server.get(`/documents/${file.id}${part}${query}`)).status,
      ),
    );
  assert.deepEqual(await statuses(''), [404, 404, 404, 404]);
  assert.deepEqual(await statuses(`?key=${[...key].reverse().join('')}`), [404, 404, 404, 404]);
  assert.deepEqual(await statuses(`?key=${key}`), [200, 200, 200, 200]);
  server.clock.advance(12 * HOUR_MS);
  assert.deepEqual(await statuses(`?key=${key}`), [404, 404, 404, 404]);
});
