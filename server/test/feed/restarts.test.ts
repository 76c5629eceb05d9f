import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {sql} from 'drizzle-orm';
import {scan} from '../../src/feed/scan';
import {Sources} from '../../src/feed/sources';
import {requireJob} from '../../src/jobs/job-store';
import {createClient} from '../support/client';
import {extractBytes, noticeRow} from '../support/extract';
import {apiRecord, startFakeSam} from '../support/fake-sam';
import {freePort} from '../support/loopback';
import {eventually} from '../support/scratch';
import {freshStorage, startServer, writeExtract} from '../support/server';
import {
  ALL_ROOFING,
  idsOf,
  loadsOf,
  manyRows,
  roofingIds,
  roofingList,
  searchReply,
  startLive,
  writeScratch,
} from './support';

const storage = await freshStorage();
const rows = manyRows(2);
let server;
after(() => server.close());

async function restart(options, start = startServer) {
  await server?.close();
  server = await start({storage, ...options});
}

test('samples and real notices never share a list, and each still opens', async () => {
  await restart({});
  const samples = await roofingList(server);
  assert.ok(samples.sample && samples.bids.length > 0);
  assert.ok(samples.bids.every(bid => bid.solicitationUrl === 'https://sam.gov/opportunities'));

  await restart({rows});
  const real = await roofingList(server);
  assert.deepEqual([idsOf(real.bids), real.related, real.sample], [idsOf(rows), [], false]);
  assert.equal((await requireJob(server.db, samples.bids[0].noticeId)).sample, true);

  await restart({});
  assert.deepEqual(await roofingIds(server), idsOf(samples.bids));
  assert.equal((await requireJob(server.db, rows[0].NoticeId)).sample, false);
});

test('one file that cannot be read leaves the last good copy, as stale', async () => {
  await restart({flags: {notices: [writeExtract(manyRows(1)), '/no/such/notices.csv']}});
  const {bids, stale} = await roofingList(server);
  assert.deepEqual([idsOf(bids), stale], [idsOf(rows), true]);
  assert.match(server.logLines.join(), /notices.csv cannot be used: there is no such file/);
});

test('files of both kinds replace the list together, and unchanged jobs are not read again', async () => {
  const fromApi = noticeRow();
  const notices = [
    writeExtract([rows[0]]),
    writeScratch('reply.json', searchReply([apiRecord(fromApi)])),
  ];
  await restart({flags: {notices}});
  const {bids, stale} = await roofingList(server);
  assert.deepEqual([idsOf(bids), stale], [idsOf([rows[0], fromApi]), false]);
  assert.equal(loadsOf(server)[0].changed, 1);
});

test('new rules reach unchanged notices', async t => {
  const sources = new Sources({files: [{path: writeExtract(rows), name: ''}], notices: []});
  const changedBy = (rules, stored) => scan(sources, {rules, stored}).changed;
  const stored = new Map(changedBy('old', new Map()).map(job => [job.id, job.fingerprint]));
  assert.deepEqual([changedBy('old', stored).length, changedBy('new', stored).length], [0, 2]);

  const sam = await startFakeSam(rows);
  t.after(sam.close);
  await restart({}, options => startLive(sam, options));
  await server.refresh();
  await server.db.execute(
    sql`update feed_states set download = download || '{"readWith": "older rules"}'`,
  );
  await server.refresh();
  assert.deepEqual(sam.extractAnswers, [200, 304, 200]);
});

test('until there is a first list, /bids says that it is loading', async t => {
  const sam = await startFakeSam();
  const port = await freePort();
  const client = createClient(`http://127.0.0.1:${port}`);
  let finish;
  sam.extractFault = (_, reply) => (finish = () => reply.end(extractBytes(rows)));
  t.after(sam.close);
  const starting = restart({storage: await freshStorage(), env: {PORT: String(port)}}, options =>
    startLive(sam, options),
  );
  await eventually(() => finish);
  const {status, body} = await client.get(ALL_ROOFING);
  const {ready} = (await client.get('/health')).body;
  finish();
  await starting;
  assert.deepEqual([status, body.code, ready], [503, 'loading', false]);
  assert.deepEqual(await roofingIds(server), idsOf(rows));
});
