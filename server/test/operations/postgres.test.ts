import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {once} from 'node:events';
import {request} from 'node:http';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import {openPostgres} from '../../src/database/postgres';
import {createClient} from '../support/client';
import {extractBytes, noticeRow} from '../support/extract';
import {serveOnLoopback} from '../support/loopback';
import {createDatabase, needsPostgres, startPostgres} from '../support/postgres';
import {spawnServer} from '../support/process';
import {findProgram} from '../support/programs';
import {eventually, scratchFolder} from '../support/scratch';

const psql = (url, command) =>
  execFileSync(findProgram('psql'), ['-Atc', command, url], {encoding: 'utf8'}).trim();

describe('production mode on PostgreSQL', needsPostgres(), () => {
  const nextYear = new Date(Date.now() + 365 * 864e5).toISOString().replace(/\.\d+Z/, '+00:00');
  const row = noticeRow({ResponseDeadLine: nextYear});
  const running = [];
  let postgres, sam, DATABASE_URL, first, second;

  async function startCopy(env = {}) {
    const server = await spawnServer({
      args: ['--production'],
      env: {
        DATABASE_URL,
        DATA_DIR: scratchFolder(),
        SMTP_URL: 'smtp://127.0.0.1:1',
        MAIL_FROM: 'codes@example.com',
        OPERATOR_NAME: 'Example Operator',
        OPERATOR_EMAIL: 'help@example.com',
        COACH_BASE_URL: 'none',
        SAM_API_KEY: 'none',
        SAM_EXTRACT_URL: sam.url,
        ...env,
      },
    });
    running.push(server);
    await server.untilReady();
    return server;
  }

  before(async () => {
    postgres = await startPostgres();
    DATABASE_URL = await createDatabase(postgres.url);
    sam = await serveOnLoopback((_request, reply) => reply.end(extractBytes([row])));
    [first, second] = await Promise.all([startCopy(), startCopy()]);
  });
  after(async () => {
    await Promise.all(running.map(server => server.stop('SIGKILL')));
    await Promise.all([sam.close(), postgres.stop()]);
  });

  test('copies that start together on an empty database share sessions and the list', async () => {
    const {token} = await first.newContractor();
    const reply = await createClient(second.url, token).get('/me');
    assert.equal(reply.body.zip, '80202');
    assert.ok(reply.headers.get('strict-transport-security'));
    for (const server of [first, second]) {
      const {bids, sample} = (await server.get('/bids?trade=roofing&radius=any')).body;
      assert.deepEqual([bids.length, sample], [1, false]);
      assert.ok(
        server
          .output()
          .trim()
          .split('\n')
          .every(line => JSON.parse(line).level),
      );
    }
  });

  test('there is no test store and there are no sample slots', async () => {
    const contractor = await first.newContractor();
    await contractor.post('/entitlements', {
      source: 'local',
      productId: 'premium_monthly',
      receipt: `local:${crypto.randomUUID()}`,
    });
    assert.equal((await contractor.get('/me')).body.premium, false);
    assert.deepEqual((await contractor.get('/slots')).body.slots, []);
  });

  /** Starts profiles on these servers without a pause while `fault` runs, then looks for each that was acknowledged. */
  async function assertNothingLost(servers, fault) {
    const tokens = [];
    let writing = true;
    const writers = servers.map(async server => {
      for (let reply = {}; writing && reply;) {
        reply = await server.post('/sessions').catch(() => null);
        tokens.push(...(reply?.status === 200 ? [reply.body.token] : []));
      }
    });
    try {
      await eventually(() => tokens.length > 20);
      await fault();
      const afterFault = tokens.length;
      await eventually(() => tokens.length > afterFault + 60);
    } finally {
      writing = false;
    }
    await Promise.all(writers);
    for (const token of tokens) {
      assert.equal((await createClient(second.url, token).get('/me')).status, 200);
    }
  }

  test('a restart of the database under load loses nothing acknowledged, and service returns', () =>
    assertNothingLost([first, second, first, second], async () => {
      await postgres.control('stop', '-m', 'immediate');
      assert.equal((await first.get('/bids?trade=roofing&radius=any')).body.bids.length, 1);
      assert.equal((await first.post('/sessions')).body.code, 'server_error');
      await postgres.control('start');
    }));

  test('kill -9 of a server during writes loses nothing acknowledged', async () => {
    const doomed = await startCopy();
    await assertNothingLost([doomed, doomed, doomed, first], () => doomed.stop('SIGKILL'));
  });

  test('connections that die just before their transactions begin go back to the pool', async () => {
    const url = await createDatabase(postgres.url);
    const {db, close} = await openPostgres(url, {warn() {}});
    const fillThePool = () =>
      Promise.allSettled(Array.from({length: 10}, () => db.transaction(async () => 'done')));
    await fillThePool();
    // While this process waits for psql, its pool cannot learn that the connections are gone.
    psql(
      url,
      `select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and pid <> pg_backend_pid()`,
    );
    assert.ok((await fillThePool()).every(({status}) => status === 'rejected'));
    await eventually(
      async () => (await fillThePool()).every(({value}) => value === 'done'),
      10_000,
    );
    await close();
  });

  test('a dump restored into a new database serves the same contractor', async () => {
    const contractor = await first.newContractor();
    await contractor.post('/scorecards', {
      noticeId: row.NoticeId,
      geography: true,
      crew: true,
      bonding: false,
      timeline: true,
    });
    const dump = join(scratchFolder(), 'bidfinder.dump');
    const restoredUrl = await createDatabase(postgres.url);
    execFileSync(findProgram('pg_dump'), ['--format=custom', '--file', dump, DATABASE_URL]);
    execFileSync(findProgram('pg_restore'), ['--no-owner', '--dbname', restoredUrl, dump]);
    const restored = createClient(
      (await startCopy({DATABASE_URL: restoredUrl})).url,
      contractor.token,
    );
    const {body} = await restored.get('/scorecards');
    assert.equal(body.scorecards.length, 1);
    assert.deepEqual(body, (await contractor.get('/scorecards')).body);
  });

  test('a migration that fails stops the start and changes nothing', async () => {
    const url = await createDatabase(postgres.url);
    psql(url, 'create table slots ()');
    await assert.rejects(startCopy({DATABASE_URL: url}), /"slots" already exists/);
    assert.equal(psql(url, "select tablename from pg_tables where schemaname = 'public'"), 'slots');
  });

  test('SIGTERM lets a request in progress finish', async () => {
    const {token} = await second.newContractor();
    const body = JSON.stringify({status: 'done'});
    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      'content-length': body.length,
      expect: '100-continue',
    };
    const inProgress = request(`${second.url}/registration/1`, {
      method: 'PUT',
      headers,
      agent: false,
    });
    await once(inProgress, 'continue');
    const exited = second.stop();
    await eventually(() =>
      second.get('/health').then(
        ({status}) => status === 503,
        () => true,
      ),
    );
    const [reply] = await once(inProgress.end(body), 'response');
    assert.equal(reply.resume().statusCode, 200);
    assert.equal(await exited, 0);
  });
});
