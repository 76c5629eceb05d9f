import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {join} from 'node:path';
import {describe, test} from 'node:test';
import {createClient} from '../support/client';
import {noticeRow, TEST_NOW} from '../support/extract';
import {serveOnLoopback} from '../support/loopback';
import {spawnServer} from '../support/process';
import {scratchFolder} from '../support/scratch';
import {freshStorage, writeExtract} from '../support/server';

const args = ['--notices', writeExtract([noticeRow()]), '--now', TEST_NOW];

async function refusal(options) {
  const server = await spawnServer({...options, env: {DATA_DIR: scratchFolder(), ...options.env}});
  assert.equal(await server.exited, 1);
  assert.doesNotMatch(server.output(), /\n\s+at /);
  return server.output();
}

describe('the command', () => {
  test('names everything that production mode is missing', async () => {
    const output = await refusal({args: ['--production', '--now', TEST_NOW]});
    for (const name of ['DATABASE_URL', 'SMTP_URL', 'COACH_BASE_URL', 'SAM_API_KEY', '--now']) {
      assert.ok(output.includes(name), name);
    }
  });

  test('names a bad flag or setting, and never prints a password', async () => {
    assert.match(await refusal({args: ['--lve']}), /--lve[^]+Usage/);
    assert.match(await refusal({args: ['--now', 'tomorrow']}), /--now must be an instant/);
    assert.match(await refusal({env: {PORT: 'eighty'}}), /PORT must be a whole number/);
    assert.match(await refusal({env: {TRUSTED_PROXIES: 'true'}}), /TRUSTED_PROXIES must list/);
    const output = await refusal({env: {DATABASE_URL: 'postgres://user:hunter2@127.0.0.1:1/bids'}});
    assert.match(output, /Cannot reach the database/);
    assert.doesNotMatch(output, /hunter2/);
  });

  test('says when its port is taken', async t => {
    const other = await serveOnLoopback(() => {});
    t.after(other.close);
    assert.match(
      await refusal({args, env: {...(await freshStorage()), PORT: String(other.port)}}),
      /EADDRINUSE/,
    );
  });
});

describe('the embedded database', () => {
  test('lets one server in, and keeps every acknowledged write through kill -9 and a backup', async t => {
    const env = await freshStorage();
    const first = await spawnServer({args, env});
    t.after(() => first.stop('SIGKILL'));
    await first.untilReady();
    assert.match(await refusal({args, env}), /Another server is using/);

    const tokens = [];
    for (let attempt = 0; attempt < 500; attempt++) {
      const contractor = await first.newContractor().catch(() => null);
      if (!contractor) {
        break;
      }
      if (tokens.push(contractor.token) === 25) {
        setTimeout(() => first.stop('SIGKILL'), 5);
      }
    }
    await first.exited;

    async function assertAllKept(storage) {
      const server = await spawnServer({args, env: storage});
      t.after(() => server.stop('SIGKILL'));
      await server.untilReady();
      for (const token of tokens) {
        assert.equal((await createClient(server.url, token).get('/me')).body.zip, '80202');
      }
      assert.equal(await server.stop(), 0);
    }
    await assertAllKept(env);

    const [backup, restored] = [join(scratchFolder(), 'backup.tgz'), scratchFolder()];
    execFileSync('tar', ['-czf', backup, '-C', env.DATA_DIR, 'database']);
    execFileSync('tar', ['-xzf', backup, '-C', restored]);
    await assertAllKept({DATA_DIR: restored});
  });
});
