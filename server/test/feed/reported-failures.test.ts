// The twelve ways in which SAM.gov has failed other clients, by their public bug reports.
import assert from 'node:assert/strict';
import {after, before, beforeEach, test} from 'node:test';
import {DAY_MS, HOUR_MS, nextUtcMidnight} from '@bidfinder/core/units/time';
import {syncWithApi} from '../../src/feed/api-sync';
import {readSamSettings} from '../../src/feed/sam-settings';
import {noticeRow} from '../support/extract';
import {startFileHost, untilRead} from '../support/fake-files';
import {answering, apiRecord, FAKE_API_KEY, startFakeSam} from '../support/fake-sam';
import {serveOnLoopback} from '../support/loopback';
import {eventually} from '../support/scratch';
import {idsOf, manyRows, OTHER_WORK, roofingList, startLive} from './support';

const FAR_OFF = {ResponseDeadLine: '2027-06-01T14:00:00-06:00'};
const THROTTLED = answering(429, {code: '900804', message: 'Message throttled out'});
let sam, host, server;

before(async () => {
  [sam, host] = await Promise.all([startFakeSam([noticeRow(FAR_OFF)]), startFileHost()]);
  server = await startLive(sam, {env: {...host.env, SAM_API_KEY: FAKE_API_KEY}});
  // From here on the API is asked only when a test says so.
  server.services.feed.topUp = async () => {};
});
beforeEach(() => {
  server.clock.set(Number(nextUtcMidnight(server.clock.now())) + DAY_MS + 6 * HOUR_MS);
  const healthy = {searchFault: null, ignoresFilters: false, offsetCounts: 'pages'};
  Object.assign(sam, healthy, {records: [], searches: []});
});
after(() => Promise.all([server.close(), sam.close(), host.close()]));

const askApi = (dailyCalls = 10) =>
  eventually(() =>
    server.services.exclusively('refresh notices', signal => {
      const {api} = readSamSettings(server.services.settings);
      return syncWithApi(server.services, {...api, dailyCalls}, signal);
    }),
  );
const today = () => ({...FAR_OFF, PostedDate: server.clock.now().toISOString().slice(0, 10)});
const otherWork = count => manyRows(count, {...today(), ...OTHER_WORK}).map(row => apiRecord(row));
const listed = () => roofingList(server).then(({bids, related}) => [...bids, ...related]);
const untilListed = row => eventually(async () => idsOf(await listed()).includes(row.NoticeId));
const untilProblem = pattern =>
  eventually(async () => pattern.test((await server.get('/health')).body.apiProblem));

/** Answers each call with a page of two records, and always promises more. */
const endlessPages = recordOf => (request, reply) =>
  answering(200, {totalRecords: 1e6, opportunitiesData: [recordOf(), recordOf()]})(request, reply);

async function publish(row) {
  // The jump of the clock before each test starts a refresh, which must not pass for this one.
  await server.refresh();
  sam.publish([row]);
  await server.refresh();
}

async function statesOfLinks(links) {
  const row = noticeRow(today());
  sam.records = [apiRecord(row, links)];
  await askApi();
  const {documents} = await untilRead(await server.newContractor(), row.NoticeId);
  return documents.slice(1).map(({state, sourceUrl, viewerPath}) => [state, sourceUrl, viewerPath]);
}

test('1. a filter is silently ignored: other work stays off the list', async () => {
  const row = noticeRow(today());
  const award = noticeRow({...today(), Type: 'Award Notice'});
  sam.ignoresFilters = true;
  sam.records = [...otherWork(30), apiRecord(award), apiRecord(row)];
  await askApi();
  await untilListed(row);
  assert.equal((await listed()).length, 2);
});

test('2. a NAICS prefix finds nothing: each job is asked for under its exact code', async () => {
  const rows = ['238160', '23816'].map(NaicsCode => noticeRow({...FAR_OFF, NaicsCode}));
  const link = host.linkTo({});
  sam.publish(rows);
  await server.refresh();
  sam.records = rows.map(row => apiRecord(row, [link]));
  await askApi();
  for (const {NoticeId} of rows) {
    assert.deepEqual((await server.get(`/bids/${NoticeId}`)).body.attachmentUrls, [link]);
  }
});

test('3. throttling starts after eight calls: their pages are kept, and the calls stop', async () => {
  const rows = [];
  const page = endlessPages(() => apiRecord(rows[rows.push(noticeRow(today())) - 1]));
  sam.searchFault = (...call) => (sam.searches.length > 8 ? THROTTLED : page)(...call);
  await askApi();
  server.clock.advance(9 * HOUR_MS);
  await askApi();
  assert.deepEqual([sam.searches.length, rows.length], [9, 16]);
  await Promise.all(rows.map(untilListed));
});

test('4. description links cost calls and give 404: the text comes from the extract', async () => {
  const row = noticeRow(today());
  sam.records = [{...apiRecord(row), description: `${sam.url}/noticedesc`}];
  await askApi();
  await publish(row);
  assert.equal((await server.get(`/bids/${row.NoticeId}`)).body.description, row.Description);
  assert.deepEqual([...sam.paths].sort(), ['/extract.csv', '/search']);
});

test("5. even a large quota runs out: a day stops at its budget, and contractors' visits cost none", async () => {
  sam.searchFault = endlessPages(() => otherWork(1)[0]);
  const contractor = await server.newContractor();
  for (let look = 0; look < 3; look++) {
    await askApi(40);
    assert.equal((await contractor.get(`/bids/${(await listed())[0].noticeId}`)).status, 200);
    server.clock.advance(5 * HOUR_MS);
  }
  assert.equal(sam.searches.length, 40);
});

test('6. a valid key gets 429 at once: the extract still loads, and the key is not logged', async () => {
  const row = noticeRow(FAR_OFF);
  sam.searchFault = THROTTLED;
  await askApi();
  await publish(row);
  await askApi();
  await Promise.all([untilListed(row), untilProblem(/quota is used up until/)]);
  assert.deepEqual([sam.searches.length, (await roofingList(server)).stale], [1, false]);
  assert.ok(!server.logLines.join().includes(FAKE_API_KEY));
});

test('7. nothing new for six days: the extract carries on, and drops what it never confirmed', async () => {
  const [unconfirmed, fresh] = [noticeRow(today()), noticeRow(FAR_OFF)];
  sam.records = [apiRecord(unconfirmed)];
  await askApi();
  await untilListed(unconfirmed);
  sam.records = [];
  sam.publish([fresh]);
  await server.refresh(6 * DAY_MS);
  await askApi();
  assert.deepEqual(idsOf(await listed()), [fresh.NoticeId]);
});

test('8. the page parameter is ignored: the search stops, and says so', async () => {
  Object.assign(sam, {offsetCounts: 'nothing', records: otherWork(1200)});
  await askApi();
  await untilProblem(/only 1000 of 1200/);
  assert.equal(sam.searches.length, 3);
});

test('9. old attachment links stop working: the bid opens, and each file says why', async t => {
  const oldHost = await serveOnLoopback(() => assert.fail('The old host was asked'));
  t.after(oldHost.close);
  const links = [
    `${oldHost.url}/download`,
    host.linkTo({onLink: reply => reply.writeHead(404).end()}),
  ];
  assert.deepEqual(await statesOfLinks(links), [
    ['elsewhere', links[0], null],
    ['missing', links[1], null],
  ]);
});

test("10. a link leads to another portal's page: it is offered as a link, and never read", async t => {
  const portal = await serveOnLoopback(answering(200, '<html><h1>Sign in</h1></html>'));
  t.after(portal.close);
  const link = host.linkTo({onLink: reply => reply.writeHead(302, {location: portal.url}).end()});
  assert.deepEqual(await statesOfLinks([link]), [['elsewhere', link, null]]);
});

test('11. the department filter is gone: no search needs it', async () => {
  const departments = ['DEPT OF DEFENSE', 'INTERIOR, DEPARTMENT OF THE'];
  const rows = departments.map(name => noticeRow({...today(), 'Department/Ind.Agency': name}));
  sam.records = rows.map(row => apiRecord(row));
  await askApi();
  await Promise.all(rows.map(untilListed));
  assert.doesNotMatch(sam.searches.flatMap(Object.keys).join(), /dept|subtier|organization/i);
});

test('12. offset changes its meaning overnight: the later pages still arrive', async () => {
  for (const offsetCounts of ['records', 'pages']) {
    const last = noticeRow(today());
    Object.assign(sam, {offsetCounts, records: [...otherWork(1010), apiRecord(last)]});
    await askApi();
    await untilListed(last);
    server.clock.advance(DAY_MS);
  }
});
