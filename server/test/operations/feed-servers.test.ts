import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import pg from 'pg';
import {recordDocumentValue} from '../../src/jobs/job-store';
import {idsOf, manyRows, OTHER_WORK, roofingIds, roofingList, startLive} from '../feed/support';
import {noticeRow, TEST_NOW} from '../support/extract';
import {answering, apiRecord, FAKE_API_KEY, startFakeSam} from '../support/fake-sam';
import {createDatabase, needsPostgres, startPostgres} from '../support/postgres';
import {spawnServer} from '../support/process';
import {eventually, scratchFolder} from '../support/scratch';
import {freshStorage} from '../support/server';

const areIdsOf = (ids, rows) => ids.join() === idsOf(rows).join();
const serves = (server, rows) => eventually(async () => areIdsOf(await roofingIds(server), rows));

const spawnLive = (sam, env, now = TEST_NOW) =>
  spawnServer({
    args: ['--live', '--now', now],
    env: {...sam.env, ...env, SAM_REFRESH_SECONDS: '1'},
  });

describe('several servers on one PostgreSQL', needsPostgres(), () => {
  let postgres;
  before(async () => (postgres = await startPostgres()));
  after(() => postgres.stop());

  test('one fetches, all serve, and the API budget is shared', async t => {
    const codes = ['238160', '238210', '238220', '238320', '238330', '236220'];
    const rows = codes.map(NaicsCode => noticeRow({NaicsCode}));
    const sam = await startFakeSam(rows);
    const DATABASE_URL = await createDatabase(postgres.url);
    const start = () =>
      startLive(sam, {
        storage: {DATABASE_URL, DATA_DIR: scratchFolder()},
        env: {SAM_API_KEY: FAKE_API_KEY},
      });
    const servers = await Promise.all([start(), start()]);
    t.after(() => Promise.all([...servers, sam].map(part => part.close())));
    await eventually(() => sam.searches.length >= 3);

    const added = noticeRow();
    sam.publish([...rows, added]);
    servers.forEach(server => server.clock.advance(61 * 60_000));
    await Promise.all(servers.map(server => serves(server, [rows[0], added])));
    const [{jobId}] = (await roofingList(servers[0])).bids;
    await recordDocumentValue(servers[0].db, jobId, {lowUsd: null, highUsd: 25_000});
    await eventually(async () => (await roofingList(servers[1])).bids[0].valueUsd === 25_000);
    assert.equal(sam.extractAnswers.filter(status => status === 200).length, 2);
    assert.equal(
      sam.searches.length,
      3,
      'one look at new notices, and two for links that nobody wants yet',
    );
  });

  test("processes that start through a day spend one day's ten calls between them", async t => {
    const sam = await startFakeSam();
    // Six pages, so that a second look at new notices runs into the budget.
    const today = {...OTHER_WORK, PostedDate: '2027-01-06'};
    sam.records = manyRows(5500, today).map(row => apiRecord(row));
    const env = {DATABASE_URL: await createDatabase(postgres.url), SAM_API_KEY: FAKE_API_KEY};
    t.after(sam.close);
    const spent = [];
    for (const now of ['2027-01-06T06:00:00Z', '2027-01-06T15:00:00Z']) {
      const server = await spawnLive(sam, {...env, DATA_DIR: scratchFolder()}, now);
      t.after(() => server.stop('SIGKILL'));
      await eventually(() => /Loaded notices.*"rows":\d{4}/.test(server.output()));
      spent.push(sam.searches.length);
    }
    assert.deepEqual(spent, [6, 10]);
  });

  test('a server killed in the middle of a load shows none of it, and another takes over', async t => {
    const [oldRows, newRows] = [manyRows(200), manyRows(200)];
    const sam = await startFakeSam(oldRows);
    const DATABASE_URL = await createDatabase(postgres.url);
    const start = () => spawnLive(sam, {DATABASE_URL, DATA_DIR: scratchFolder()});
    const first = await start();
    const watcher = new pg.Client(DATABASE_URL).on('error', () => {});
    const servers = [first];
    t.after(() =>
      Promise.all([...servers.map(server => server.stop('SIGKILL')), sam.close(), watcher.end()]),
    );
    await first.untilReady();

    // An open insert of the same key holds the load up in its last batch.
    await watcher.connect();
    await watcher.query('begin');
    await watcher.query('insert into notice_ids select $1, id from jobs limit 1', [
      newRows[0].NoticeId,
    ]);
    sam.publish(newRows);
    await eventually(
      async () => (await watcher.query('select from jobs')).rowCount > oldRows.length,
    );
    const second = await start();
    servers.push(second);
    await second.untilReady();
    await first.stop('SIGKILL');
    assert.deepEqual(await roofingIds(second), idsOf(oldRows));

    await watcher.query('rollback');
    await eventually(async () => {
      const ids = await roofingIds(second);
      assert.ok(areIdsOf(ids, oldRows) || areIdsOf(ids, newRows), 'never a mixture');
      return areIdsOf(ids, newRows);
    });

    await postgres.control('stop', '-m', 'immediate');
    assert.deepEqual(await roofingIds(second), idsOf(newRows), 'the list outlasts the database');
    sam.publish(oldRows);
    await postgres.control('start');
    await serves(second, oldRows);
  });
});

test('the embedded database comes back from kill -9 during a load', async t => {
  const [oldRows, newRows] = [manyRows(5), manyRows(1500)];
  const sam = await startFakeSam(oldRows);
  const storage = await freshStorage();
  let server = await spawnLive(sam, storage);
  t.after(() => Promise.all([server.stop('SIGKILL'), sam.close()]));
  await server.untilReady();
  sam.publish(newRows);
  // Jobs open as soon as they are stored, and the last rows are stored first.
  await eventually(
    async () => (await server.get(`/bids/${newRows.at(-1).NoticeId}`)).status === 200,
  );
  await server.stop('SIGKILL');

  sam.extractFault = answering(503, '');
  server = await spawnLive(sam, storage);
  await server.untilReady();
  const ids = await roofingIds(server);
  assert.ok(areIdsOf(ids, oldRows) || areIdsOf(ids, newRows), 'never a mixture');
  sam.extractFault = null;
  await serves(server, newRows);
});
