import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {createFileSource} from '../../src/documents/fetching/file-source';
import {readablePages} from '../../src/documents/job-reading';
import {readDocumentSettings} from '../../src/documents/limits';
import {documents} from '../../src/documents/tables';
import {requireJob} from '../../src/jobs/job-store';
import {readSettings} from '../../src/runtime/settings';
import {noticeRow} from '../support/extract';
import {docxOf, noticeFilesWithLinks, pdfOf, startFileHost, untilRead} from '../support/fake-files';
import {serveOnLoopback} from '../support/loopback';
import {eventually} from '../support/scratch';
import {startServer} from '../support/server';

const SCOPE = 'Remove the ballast and the old membrane down to the deck.';
const answer = (status, headers?, body?) => reply => reply.writeHead(status, headers).end(body);
const statesOf = bid => Object.fromEntries(bid.documents.map(({name, state}) => [name, state]));
const named = (bid, name) => bid.documents.find(document => document.name === name);

let host, outsider, server, contractor, ids;
let outsiderCalls = 0;
let storeIsDown = true;

before(async () => {
  host = await startFileHost();
  outsider = await serveOnLoopback((_request, reply) => reply.end(String(++outsiderCalls)));
  const bytes = await pdfOf([SCOPE]);
  let hiccups = 0;
  const linksOf = files => files.map(host.linkTo);
  const stalling = () => [1, 2, 3, 4].map(() => ({name: 'Stalled.pdf', onStore: () => true}));
  const jobs = {
    plain: linksOf([
      {name: 'Scope of Work (rev 2).docx', bytes: await docxOf([`${SCOPE}\nHaul it away.`])},
      {
        name: 'Solicitation.pdf',
        bytes: await pdfOf([
          SCOPE,
          'The magnitude of construction is between $100,000 and $250,000.',
        ]),
      },
      {
        name: 'Wages – Denver.pdf',
        bytes: 'Roofers are paid 31.20 an hour. <script>alert(1)</script>',
      },
    ]),
    refused: linksOf([
      {name: 'Gone.pdf', onStore: answer(404)},
      {onLink: answer(401)},
      {name: 'Huge.pdf', onStore: reply => reply.write(Buffer.alloc(1_100_000)) || true},
      {name: 'Long.pdf', bytes: await pdfOf(Array(6).fill(SCOPE))},
      {name: 'Cut.pdf', bytes, onStore: reply => hiccups++ === 0 && reply.destroy()},
    ]),
    strays: [
      `${outsider.url}/file`,
      ...linksOf([
        {onLink: answer(303, {location: outsider.url})},
        {name: 'Second hop.pdf', onStore: answer(302, {location: outsider.url})},
      ]),
    ],
    down: linksOf([
      {name: 'Blocked.pdf', bytes, onLink: reply => storeIsDown && answer(403)(reply)},
      {name: 'Down.pdf', bytes, onStore: reply => storeIsDown && answer(503)(reply)},
      {
        onLink: answer(
          200,
          {'content-type': 'text/html'},
          '<p>SAM.gov is down for maintenance</p>',
        ),
      },
    ]),
    stalled: linksOf(stalling()),
    alsoStalled: linksOf(stalling()),
    prompt: linksOf([{name: 'Prompt.pdf', bytes}]),
    large: linksOf(
      [
        'RFQ.pdf',
        'Scope.pdf',
        ...Array.from({length: 47}, (_, n) => `Exhibit ${n}.pdf`),
        'Amd 0001.pdf',
      ].map(name => (/Exhibit/.test(name) ? {name, onStore: answer(404)} : {name, bytes: SCOPE})),
    ),
  };
  const rows = Object.values(jobs).map(links => ({...noticeRow(), links}));
  ids = Object.fromEntries(Object.keys(jobs).map((name, index) => [name, rows[index].NoticeId]));
  server = await startServer({
    flags: {notices: noticeFilesWithLinks(rows)},
    env: {...host.env, DOCUMENT_MAX_MB: '1', DOCUMENT_MAX_PAGES: '5'},
  });
  contractor = await server.newContractor();
});
after(() => Promise.all([server.close(), host.close(), outsider.close()]));

test('without a valid token the bid is shown and nothing is fetched', async () => {
  for (const headers of [{}, {authorization: 'Bearer expired'}]) {
    const {status, body} = await server.get(`/bids/${ids.plain}`, headers);
    assert.equal(status, 200);
    assert.deepEqual(Object.values(statesOf(body)), ['ready', 'unread', 'unread', 'unread']);
  }
  assert.deepEqual(await server.db.select().from(documents), []);
  assert.equal((await server.get('/bids/unknown')).status, 404);
});

test('PDF, Word and text files are read once, by their bytes, under the names of the redirect', async () => {
  await Promise.all([1, 2, 3].map(() => contractor.get(`/bids/${ids.plain}`)));
  const bid = await untilRead(contractor, ids.plain);
  assert.deepEqual(
    bid.documents.map(({name, state, pageCount}) => [name, state, pageCount]),
    [
      ['Notice', 'ready', null],
      ['Solicitation.pdf', 'ready', 2],
      ['Scope of Work (rev 2).docx', 'ready', null],
      ['Wages – Denver.pdf', 'ready', null],
    ],
  );
  assert.equal(host.downloads.length, 3);
  const pages = await readablePages(server.db, await requireJob(server.db, ids.plain), null);
  assert.deepEqual(
    pages.map(({source}) => source.page),
    [null, 1, 2, null, null],
  );
  assert.equal(pages[3].text, `${SCOPE}\nHaul it away.`);
  assert.doesNotMatch(JSON.stringify(await server.db.select().from(documents)), /Signature/);
});

test("a value from a document names its page and reaches the list's card", async () => {
  const bid = await untilRead(contractor, ids.plain);
  const documentId = named(bid, 'Solicitation.pdf').id;
  assert.deepEqual(bid.facts.value.source, {documentId, name: 'Solicitation.pdf', page: 2});
  assert.deepEqual([bid.valueLowUsd, bid.valueUsd], [100_000, 250_000]);
  const cardValue = await eventually(async () => {
    const {body} = await server.get('/bids?trade=roofing&radius=any');
    return body.bids.find(({noticeId}) => noticeId === ids.plain).valueUsd;
  });
  assert.equal(cardValue, 250_000);
});

test('only PDFs are served as files, in ranges and never as a page', async () => {
  const bid = await untilRead(contractor, ids.plain);
  const pdf = await server.get(`/documents/${named(bid, 'Solicitation.pdf').id}/file`, {
    range: 'bytes=0-4',
  });
  assert.deepEqual([pdf.status, pdf.body], [206, '%PDF-']);
  assert.equal(pdf.headers.get('content-type'), 'application/pdf');
  assert.match(pdf.headers.get('content-security-policy'), /sandbox/);
  const text = `/documents/${named(bid, 'Wages – Denver.pdf').id}`;
  assert.match((await server.get(`${text}/text`)).body.pages[0], /<script>/);
  assert.equal((await server.get(`${text}/file`)).status, 404);
  assert.equal((await server.get('/documents/..%2Fdatabase.lock/file')).status, 400);
});

test('each file that cannot be had says why, and a cut connection is tried again', async () => {
  const bid = await untilRead(contractor, ids.refused);
  assert.deepEqual(statesOf(bid), {
    Notice: 'ready',
    'Gone.pdf': 'missing',
    'Attachment 2': 'locked',
    'Huge.pdf': 'oversized',
    'Long.pdf': 'oversized',
    'Cut.pdf': 'ready',
  });
  assert.equal(named(bid, 'Huge.pdf').viewerPath, null);
  assert.ok(named(bid, 'Long.pdf').viewerPath);
});

test('an origin that is not listed is never asked, by a link or by any redirect', async () => {
  const bid = await untilRead(contractor, ids.strays);
  assert.deepEqual(Object.values(statesOf(bid)), ['ready', 'elsewhere', 'elsewhere', 'elsewhere']);
  assert.equal(outsiderCalls, 0);
  assert.equal(bid.documents[1].sourceUrl, `${outsider.url}/file`);
});

test('a large set is read solicitation and amendments first, and the rest on request', async () => {
  host.downloads.length = 0;
  const bid = await untilRead(contractor, ids.large);
  assert.equal(host.downloads.length, 40);
  assert.ok(['RFQ.pdf', 'Amd 0001.pdf'].every(name => host.downloads.indexOf(name) < 3));
  const unread = bid.documents.filter(({state}) => state === 'unread');
  assert.equal(unread.length, 10);

  const path = `/documents/${unread[0].id}/read`;
  assert.equal((await server.post(`/bids/${ids.large}${path}`)).status, 401);
  assert.equal((await contractor.post(`/bids/${ids.plain}${path}`)).status, 404);
  assert.equal((await contractor.post(`/bids/${ids.large}${path}`)).status, 200);
  await untilRead(contractor, ids.large);
  assert.deepEqual(host.downloads.slice(40), [unread[0].name]);
});

test('a file stopped by an outage, an error page or a passing 403 is read on a later visit', async () => {
  const failed = await untilRead(contractor, ids.down);
  assert.deepEqual(Object.values(statesOf(failed)), ['ready', 'locked', 'failed', 'failed']);
  storeIsDown = false;
  server.clock.advance(11 * 60_000);
  const states = statesOf(await untilRead(contractor, ids.down));
  assert.deepEqual([states['Down.pdf'], states['Blocked.pdf']], ['ready', 'ready']);
});

test('two jobs whose downloads have stalled do not hold up a third', async () => {
  host.downloads.length = 0;
  await Promise.all([ids.stalled, ids.alsoStalled].map(id => contractor.get(`/bids/${id}`)));
  await eventually(() => host.downloads.length === 6);
  assert.equal(statesOf(await untilRead(contractor, ids.prompt))['Prompt.pdf'], 'ready');
  assert.deepEqual(host.downloads.slice(6), ['Prompt.pdf']);
});

test('a host that stalls, before its reply or within it, is given up on', async () => {
  const settings = readSettings({}, host.env);
  const source = createFileSource({...readDocumentSettings(settings), stallMs: 100}, server.clock);
  const {signal} = new AbortController();
  const silent = host.linkTo({onLink: () => true});
  const trickling = host.linkTo({name: 'Slow.pdf', onStore: reply => reply.write('%PDF') || true});
  assert.deepEqual(await source.names([silent], signal), [null]);
  await assert.rejects(source.file(silent, signal), {name: 'AbortError'});
  await assert.rejects(source.file(trickling, signal), {name: 'AbortError'});
});
