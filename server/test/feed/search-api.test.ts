import assert from 'node:assert/strict';
import {after, before, beforeEach, describe, test} from 'node:test';
import {search} from '../../src/feed/search-api';
import {requireJob} from '../../src/jobs/job-store';
import {noticeRow, TEST_NOW} from '../support/extract';
import {answering, apiRecord, FAKE_API_KEY, startFakeSam} from '../support/fake-sam';
import {idsOf, manyRows, OTHER_WORK, roofingIds, startLive, versionOf} from './support';

const TODAY = {PostedDate: '2027-01-06 08:00:00'};
const LINK = 'https://sam.gov/api/prod/opps/v3/opportunities/resources/files/0123/download';

describe('one search', () => {
  const records = manyRows(2300, TODAY).map(row => apiRecord(row));
  let sam;
  before(async () => (sam = await startFakeSam()));
  beforeEach(() =>
    Object.assign(sam, {records, searches: [], searchFault: null, offsetCounts: 'pages'}),
  );
  after(() => sam.close());

  function start({offsetCountsRecords = false, calls = 9, query = {}, timeoutMs = 20_000} = {}) {
    const api = {url: sam.env.SAM_API_URL, key: FAKE_API_KEY, timeoutMs};
    const round = {
      api,
      now: new Date(TEST_NOW),
      signal: new AbortController().signal,
      found: new Map(),
      offsetCountsRecords,
    };
    const window = {postedFrom: '01/06/2027', postedTo: '01/06/2027'};
    return search(round, {...window, ...query}, async () => calls-- > 0).then(() => round);
  }

  for (const [meaning, believed, offsets] of [
    ['pages', false, '0,1,2'],
    ['records', false, '0,1,1000,2000'],
    ['records', true, '0,1000,2000'],
    ['pages', true, '0,1000,1,2'],
  ]) {
    test(`gets every page when offset counts ${meaning}, by asking for ${offsets}`, async () => {
      sam.offsetCounts = meaning;
      const round = await start({offsetCountsRecords: believed});
      assert.deepEqual(
        [round.found.size, round.offsetCountsRecords],
        [2300, meaning === 'records'],
      );
      assert.equal(sam.searches.map(({offset}) => offset).join(), offsets);
    });
  }

  test('keeps its pages when the budget ends', async () => {
    assert.equal((await start({calls: 2})).found.size, 2000);
  });

  test('takes 404 for no matches only where there could be none', async () => {
    sam.searchFault = answering(404, '');
    assert.equal((await start({query: {ncode: '238160'}})).found.size, 0);
    await assert.rejects(start(), /HTTP 404/);
  });

  const throttled = {code: '900804', message: 'Message throttled out'};
  for (const [fault, message] of [
    [
      answering(429, {...throttled, nextAccessTime: '2027-Jan-06 20:00:00+0000 UTC'}),
      /until 2027-01-06T20:00/,
    ],
    [answering(429, throttled, {'retry-after': '3600'}), /until 2027-01-06T17:00/],
    [answering(403, {error: {code: 'OVER_RATE_LIMIT'}}), /until 2027-01-07T00:00/],
    [answering(401, '<h1>API_KEY_INVALID</h1>'), /refused SAM_API_KEY/],
    [answering(403, {error: {code: 'API_KEY_INVALID'}}), /every 90 days/],
    [answering(403, {code: '900901'}), /which expires/],
    [answering(400, `Bad api_key=${FAKE_API_KEY}`), /HTTP 400\b/],
    [answering(500, ''), /HTTP 500/],
    [answering(200, '<html>Maintenance</html>'), /not valid JSON/],
    [(_, reply) => reply.destroy(), /connection failed/],
    [(_, reply) => reply.write('{'), /too long/],
  ]) {
    test(`names the trouble without the key: ${message.source}`, async () => {
      sam.searchFault = fault;
      const error = await start({timeoutMs: 1000}).catch(thrown => thrown);
      assert.match(error.message, message);
      assert.ok(!error.message.includes(FAKE_API_KEY));
    });
  }
});

describe('a server with a key', () => {
  const env = {SAM_API_KEY: FAKE_API_KEY};
  const old = noticeRow({PostedDate: '2026-12-01 10:00:00'});
  const amended = noticeRow();
  const amendment = versionOf(amended, {...TODAY, ResponseDeadLine: '2027-02-10T14:00:00-07:00'});
  const sameDay = noticeRow(TODAY);
  let sam, server;

  before(async () => {
    sam = await startFakeSam([old, amended]);
    sam.records = [
      apiRecord(old, [LINK]),
      ...[amendment, sameDay, noticeRow({...TODAY, ...OTHER_WORK})].map(row => apiRecord(row)),
    ];
    server = await startLive(sam, {env});
  });
  after(() => Promise.all([server.close(), sam.close()]));

  test('adds same-day notices and links, with whole codes and no description calls', async () => {
    assert.deepEqual(await roofingIds(server), idsOf([old, amendment, sameDay]));
    assert.deepEqual((await requireJob(server.db, old.NoticeId)).attachmentUrls, [LINK]);
    const job = await requireJob(server.db, amended.NoticeId);
    assert.deepEqual(
      [job.deadlineAt, job.description],
      ['2027-02-10T21:00:00.000Z', amended.Description],
    );
    assert.deepEqual(
      sam.searches.map(({ncode}) => ncode),
      [undefined, '238160'],
    );
  });

  test('an extract that lags behind undoes none of it', async () => {
    sam.publish([amended, {...old, Title: 'Replace the roof'}]);
    await server.refresh();
    assert.deepEqual(await roofingIds(server), idsOf([old, amendment, sameDay]));
    assert.deepEqual((await requireJob(server.db, old.NoticeId)).attachmentUrls, [LINK]);
  });

  test('a same-day job stays one job when the extract spells its office differently', async () => {
    sam.publish([amended, old, {...sameDay, 'AAC Code': 'OTHER1'}]);
    await server.refresh();
    assert.deepEqual(await roofingIds(server), idsOf([old, amendment, sameDay]));
  });

  test('a restart spends no more calls', async () => {
    await server.close();
    server = await startLive(sam, {
      env,
      storage: server.storage,
      now: server.clock.now().toISOString(),
    });
    assert.equal(sam.searches.length, 2);
  });
});
