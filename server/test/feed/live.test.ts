import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import {DAY_MS} from '@bidfinder/core/units/time';
import {findBids, recordDocumentValue, requireJob} from '../../src/jobs/job-store';
import {extractBytes, noticeRow} from '../support/extract';
import {answering, startFakeSam} from '../support/fake-sam';
import {eventually} from '../support/scratch';
import {
  ALL_ROOFING,
  idsOf,
  loadsOf,
  manyRows,
  roofingIds,
  roofingList,
  startLive,
  versionOf,
} from './support';

const MADE_AT = '2027-01-06T08:30:00.000Z';
const FAR_OFF = {ResponseDeadLine: '2028-01-27T14:00:00-07:00'};

describe('a server on live bids', () => {
  let rows = manyRows(30, FAR_OFF);
  let sam, server;
  const publish = async newRows => {
    rows = newRows;
    sam.publish(rows, server.clock.now());
    await server.refresh();
  };
  const cardOf = async row =>
    (await roofingList(server)).bids.find(bid => bid.noticeId === row.NoticeId);

  before(async () => {
    sam = await startFakeSam();
    sam.publish(rows, MADE_AT);
    server = await startLive(sam, {env: {SAM_TIMEOUT_SECONDS: '1'}});
  });
  after(() => Promise.all([server.close(), sam.close()]));

  test('lists the extract, dated by when SAM.gov made it', async () => {
    const {bids, updatedAt, stale, sample} = await roofingList(server);
    assert.deepEqual(idsOf(bids), idsOf(rows));
    assert.deepEqual({updatedAt, stale, sample}, {updatedAt: MADE_AT, stale: false, sample: false});
    const {ageSeconds} = (await server.get('/health')).body;
    assert.ok(Math.abs(ageSeconds - 7.5 * 3600) < 120);
    assert.deepEqual(sam.searches, [], 'the API needs a key');
    assert.deepEqual(readdirSync(join(server.storage.DATA_DIR, 'incoming')), []);
  });

  test('skips an unchanged extract, and phones keep their copy', async () => {
    const etag = (await server.get(ALL_ROOFING)).headers.get('etag');
    await server.refresh();
    assert.deepEqual(sam.extractAnswers, [200, 304]);
    assert.equal(loadsOf(server).length, 1);
    assert.equal((await server.get(ALL_ROOFING, {'if-none-match': etag})).status, 304);
  });

  test('reads only what changed, and a job that leaves still opens', async () => {
    const [gone, amended, edited, ...rest] = rows;
    const amendment = versionOf(amended, {ResponseDeadLine: '2028-02-03T14:00:00-07:00'});
    await publish([amendment, {...edited, SetASideCode: 'HZC'}, ...rest]);
    assert.equal(loadsOf(server).at(-1).changed, 2);
    assert.deepEqual(await roofingIds(server), idsOf(rows));
    assert.equal((await cardOf(edited)).setAside, 'HZC');
    assert.equal((await requireJob(server.db, gone.NoticeId)).status, 'archived');
    const job = await requireJob(server.db, amended.NoticeId);
    assert.equal(job.noticeId, amendment.NoticeId);
    assert.equal(
      job.amendments[0].changes[0].what,
      'deadline',
      'the version that left is remembered',
    );

    await publish([gone, ...rows]);
    assert.ok(await cardOf(gone));
    assert.equal((await requireJob(server.db, gone.NoticeId)).status, 'active');
  });

  test('follows the extract when it withdraws a version, but never revives an awarded job', async () => {
    const base = rows;
    const [withdrawn, won, announced] = base.slice(5);
    const amendment = versionOf(withdrawn, {ResponseDeadLine: '2028-03-01T14:00:00-07:00'});
    const siteVisit = versionOf(announced, {Type: 'Special Notice'});
    await publish([amendment, versionOf(won, {Type: 'Award Notice'}), siteVisit, ...base]);
    assert.ok(await cardOf(amendment));
    await publish([siteVisit, ...base.filter(row => row !== announced)]);
    assert.equal((await cardOf(withdrawn)).deadlineAt, '2028-01-27T21:00:00.000Z');
    const jobs = await Promise.all(
      [amendment, won, announced].map(row => requireJob(server.db, row.NoticeId)),
    );
    assert.deepEqual(
      jobs.map(({status}) => status),
      ['active', 'awarded', 'archived'],
    );
    await publish(base);
    assert.ok(await cardOf(announced));
  });

  test("a document's value outlasts refreshes, until an amendment states another", async () => {
    const row = rows.at(-1);
    const {jobId} = await cardOf(row);
    await recordDocumentValue(server.db, jobId, {lowUsd: 25_000, highUsd: 100_000});
    await eventually(async () => (await cardOf(row)).valueUsd === 100_000);
    const note = versionOf(row, {...FAR_OFF, Description: 'Amendment 1 adds drawings.'});
    await publish([note, ...rows]);
    assert.equal((await cardOf(note)).valueLowUsd, 25_000);
    assert.equal((await findBids(server.db, [jobId])).get(jobId).valueUsd, 100_000);

    const resized = versionOf(row, {
      ...FAR_OFF,
      PostedDate: '2027-01-06 09:00:00',
      Description: 'Amendment 2: the magnitude of this project is between $250,000 and $500,000.',
    });
    await publish([resized, ...rows]);
    assert.equal((await cardOf(resized)).valueUsd, 500_000);
  });

  const half = () =>
    sam.extract.subarray(0, sam.extract.indexOf('Replace TPO', sam.extract.length * 0.8));
  const faults = {
    'HTTP 503': [answering(503, 'Slow down'), /HTTP 503/],
    'a web page': [answering(200, '<!DOCTYPE html><h1>Maintenance</h1>'), /web page/],
    'a header and no rows': [(_, reply) => reply.end(extractBytes([])), /suspiciously small/],
    'a suspiciously small file': [
      (_, reply) => reply.end(extractBytes(manyRows(3))),
      /suspiciously small/,
    ],
    'a file that stops in a row': [(_, reply) => reply.end(half()), /cut off/],
    'a dropped connection': [
      (_, reply) =>
        reply
          .writeHead(200, {'content-length': sam.extract.length})
          .write(half(), () => reply.destroy()),
      /cut off/,
    ],
    'a download that hangs': [(_, reply) => reply.write(half()), /nothing came/],
  };
  for (const [name, [fault, message]] of Object.entries(faults)) {
    test(`keeps the last good copy through ${name}`, async () => {
      const good = await roofingList(server);
      sam.extractFault = fault;
      await server.refresh();
      assert.deepEqual(await roofingList(server), {...good, stale: true});
      assert.match((await server.get('/health')).body.problem, message);
    });
  }

  test('recovers by itself', async () => {
    sam.extractFault = null;
    await server.refresh();
    assert.equal((await roofingList(server)).stale, false);
  });

  test('calls an extract stale that has not been rebuilt for days', async () => {
    const {updatedAt} = await roofingList(server);
    await server.refresh(6 * DAY_MS);
    const list = await roofingList(server);
    assert.deepEqual([list.stale, list.updatedAt], [true, updatedAt]);
  });

  test('prunes jobs that left long ago, but none that was saved, scored or asked about', async () => {
    const jobs = await Promise.all(
      rows.slice(-5, -1).map(row => requireJob(server.db, row.NoticeId)),
    );
    const [unused, saved, scored, asked] = jobs.map(job => job.noticeId);
    const contractor = await server.newContractor();
    const answers = {geography: true, crew: true, bonding: true, timeline: true};
    await contractor.put(`/saved/${saved}`);
    await contractor.post('/scorecards', {noticeId: scored, ...answers});
    await contractor.post('/coach', {noticeId: asked, text: 'When is it due?'});
    await publish([noticeRow(FAR_OFF)]);
    assert.equal(
      (await roofingIds(server)).length,
      1,
      'a small extract is believed once ours is old',
    );
    await server.refresh(80 * DAY_MS);
    assert.ok(await requireJob(server.db, unused));

    await server.refresh(11 * DAY_MS);
    const ids = jobs.map(job => job.jobId);
    await eventually(async () => (await findBids(server.db, ids)).size < ids.length);
    const replies = await Promise.all(jobs.map(job => server.get(`/bids/${job.noticeId}`)));
    assert.deepEqual(
      replies.map(({status}) => status),
      [404, 200, 200, 200],
    );
    assert.deepEqual(await roofingIds(server), idsOf(rows));

    await contractor.delete('/me');
    await server.refresh();
    await eventually(async () => (await findBids(server.db, ids)).size === 0);
  });
});

test('with SAM.gov down from the start, it says so and loads once SAM.gov is back', async t => {
  const rows = manyRows(2);
  const sam = await startFakeSam(rows);
  Object.assign(sam, {extractFault: answering(500, ''), sendsEtag: false});
  const server = await startLive(sam);
  t.after(() => Promise.all([server.close(), sam.close()]));
  assert.deepEqual(await roofingList(server), {
    bids: [],
    related: [],
    updatedAt: null,
    stale: true,
    sample: false,
  });

  sam.extractFault = null;
  await server.refresh(10 * 60_000);
  const list = await roofingList(server);
  assert.deepEqual([idsOf(list.bids), list.stale], [idsOf(rows), false]);
  await server.refresh();
  assert.deepEqual(
    await roofingList(server),
    list,
    'the same content with no validator keeps its age',
  );
});
