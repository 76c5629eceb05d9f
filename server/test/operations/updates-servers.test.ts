import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import pg from 'pg';
import {createClient} from '../support/client';
import {noticeRow, TEST_NOW} from '../support/extract';
import {startFakeSam} from '../support/fake-sam';
import {startFakeSmtp} from '../support/fake-smtp';
import {createDatabase, needsPostgres, startPostgres} from '../support/postgres';
import {spawnServer} from '../support/process';
import {eventually, scratchFolder} from '../support/scratch';
import {startServer, writeExtract} from '../support/server';
import {
  amended,
  FAR_AWAY,
  MOVED,
  NEWS_ON_ITS_WAY,
  PAINTING,
  save,
  untilNoRows,
  updatesOf,
} from '../updates/support';

const saved = noticeRow({Title: 'Roof saved'});
const nextDay = {PostedDate: '2027-01-07 08:00:00.000-05'};
const LATER_ROWS = [
  saved,
  amended(saved, 7, MOVED),
  noticeRow({...nextDay, Title: 'Roof near'}),
  noticeRow({...nextDay, ...FAR_AWAY}),
  noticeRow({...nextDay, ...PAINTING}),
];
const [DAY_TWO, DAY_THREE, THAT_EVENING] = [
  '2027-01-07T16:00:00Z',
  '2027-01-08T16:00:00Z',
  '2027-01-08T23:00:00Z',
];
const MAIL_IN_LINE = 'select from updates where mail_at is not null';

/** One contractor who asked for mail and one who did not. Gives their tokens. */
async function enrol(server, smtp) {
  const contractors = [
    await smtp.newContractor(server, 'asked@example.com', {emailUpdates: true}),
    await smtp.newContractor(server, 'unasked@example.com'),
  ];
  await Promise.all(contractors.map(contractor => save(contractor, saved)));
  return contractors.map(({token}) => token);
}

async function assertTwoUpdatesEach(server, tokens) {
  for (const token of tokens) {
    const updates = await updatesOf(createClient(server.url, token));
    assert.deepEqual(updates.map(({kind, title}) => `${kind} ${title}`).sort(), [
      'changed Roof saved',
      'new_job Roof near',
    ]);
  }
}

function assertOneDigest(digests) {
  assert.deepEqual(
    digests.map(({to, subject}) => [to.text, subject]),
    [['asked@example.com', '1 new job and 1 update from Federal Bid Finder']],
  );
}

test('four restarts over three days make two updates and one digest', async t => {
  const smtp = await startFakeSmtp();
  let server = await startServer({rows: [saved], env: smtp.env});
  t.after(() => server.close().then(smtp.close));
  const tokens = await enrol(server, smtp);
  for (const now of [DAY_TWO, DAY_TWO, DAY_THREE, THAT_EVENING]) {
    await server.close();
    server = await startServer({rows: LATER_ROWS, now, env: smtp.env, storage: server.storage});
    await untilNoRows(
      server.db,
      `${NEWS_ON_ITS_WAY} union all ${MAIL_IN_LINE} and mail_at < '${now}'`,
    );
    await assertTwoUpdatesEach(server, tokens);
    assert.equal(smtp.digestsTo().length, Number(now !== DAY_TWO));
  }
  assertOneDigest(smtp.digestsTo());
});

describe('two servers on PostgreSQL', needsPostgres(), () => {
  let postgres;
  before(async () => (postgres = await startPostgres()));
  after(() => postgres.stop());

  async function setScene(t) {
    const smtp = await startFakeSmtp();
    const DATABASE_URL = await createDatabase(postgres.url);
    const watcher = new pg.Client(DATABASE_URL).on('error', () => {});
    await watcher.connect();
    const servers = [];
    t.after(() =>
      Promise.all([...servers.map(server => server.stop('SIGKILL')), smtp.close(), watcher.end()]),
    );
    async function start(now, rows = LATER_ROWS) {
      const server = await spawnServer({
        args: ['--notices', writeExtract(rows), '--now', now],
        env: {
          ...smtp.env,
          DATABASE_URL,
          DATA_DIR: scratchFolder(),
          PUBLIC_URL: 'https://bids.example.com',
        },
      });
      servers.push(server);
      await server.untilReady();
      return server;
    }
    const first = await start(TEST_NOW, [saved]);
    const tokens = await enrol(first, smtp);
    await first.stop();
    const hasRows = async query => (await watcher.query(query)).rowCount > 0;
    const untilNone = query => eventually(async () => !(await hasRows(query)));
    return {smtp, watcher, start, tokens, hasRows, untilNone};
  }

  test('both tell and mail once, though one is killed while it delivers', async t => {
    const {smtp, watcher, start, tokens, hasRows, untilNone} = await setScene(t);
    await watcher.query('begin; lock table updates in share mode');
    const doomed = await start(DAY_TWO);
    await eventually(() =>
      hasRows("select from pg_locks where relation = 'updates'::regclass and not granted"),
    );
    await eventually(() => hasRows('select from stories where is_pending'));
    const survivor = await start(DAY_TWO);
    await doomed.stop('SIGKILL');
    await watcher.query('rollback');
    await untilNone(NEWS_ON_ITS_WAY);
    await assertTwoUpdatesEach(survivor, tokens);

    // The digest is held open until both servers are there to want it.
    const both = Promise.all([start(DAY_THREE), start(DAY_THREE)]);
    smtp.beforeReply = () => both;
    await both;
    await untilNone(MAIL_IN_LINE);
    await assertTwoUpdatesEach(survivor, tokens);
    assertOneDigest(smtp.digestsTo());
  });

  test('a death after the mail server took a digest sends it again, under the same Message-ID', async t => {
    const {smtp, start, untilNone} = await setScene(t);
    const first = await start(DAY_TWO);
    await untilNone(NEWS_ON_ITS_WAY);
    await first.stop();
    smtp.beforeReply = () => new Promise(() => {});
    const doomed = await start(DAY_THREE);
    await eventually(() => smtp.digestsTo().length > 0);
    smtp.beforeReply = () => {};
    await doomed.stop('SIGKILL');
    await start(DAY_THREE);
    await untilNone(MAIL_IN_LINE);
    const [once, again, ...more] = smtp.digestsTo();
    assert.deepEqual([again.messageId, again.text, more], [once.messageId, once.text, []]);
  });

  test('production starts without PUBLIC_URL, says so, and offers no digest or calendar', async t => {
    const sam = await startFakeSam([saved]);
    const env = {
      ...sam.env,
      SMTP_URL: 'smtp://127.0.0.1:1',
      COACH_BASE_URL: 'none',
      SAM_API_KEY: 'none',
    };
    const storage = {DATABASE_URL: await createDatabase(postgres.url), DATA_DIR: scratchFolder()};
    const server = await startServer({flags: {production: true}, env, storage});
    t.after(() => server.close().then(sam.close));
    const contractor = await server.newContractor();
    assert.match(server.logLines.join(), /PUBLIC_URL is not set/);
    assert.deepEqual((await contractor.get('/updates')).body, {updates: [], offersDelivery: false});
    const refusals = [
      await contractor.patch('/me', {emailUpdates: true}),
      await contractor.post('/calendar'),
    ];
    assert.deepEqual(
      refusals.map(({body}) => body.code),
      ['not_offered', 'not_offered'],
    );
  });
});
