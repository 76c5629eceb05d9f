import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createClient} from '../support/client';
import {TEST_NOW} from '../support/extract';
import {consentingContractor, startFakeModel} from '../support/fake-model';
import {needsPostgres, startPostgres} from '../support/postgres';
import {spawnServer} from '../support/process';
import {scratchFolder} from '../support/scratch';

test(
  'two servers share the free allowance and the cap on model calls',
  needsPostgres(),
  async t => {
    const [postgres, model] = await Promise.all([startPostgres(), startFakeModel()]);
    const storage = {DATABASE_URL: postgres.url, DATA_DIR: scratchFolder()};
    const options = {
      args: ['--now', TEST_NOW],
      env: {...storage, ...model.env, COACH_CALLS_PER_DAY: '10'},
    };
    const servers = [await spawnServer(options), await spawnServer(options)];
    t.after(() =>
      Promise.all([model.close(), ...servers.map(({stop}) => stop())]).then(postgres.stop),
    );
    await Promise.all(servers.map(server => server.untilReady()));

    async function askTwelveAtOnce() {
      const {token} = await consentingContractor(servers[0]);
      const replies = await Promise.all(
        Array.from({length: 12}, (_none, n) =>
          createClient(servers[n % 2].url, token).post('/coach', {text: 'Do I need a bond?'}),
        ),
      );
      return replies.map(({status}) => status).sort();
    }

    assert.deepEqual(await askTwelveAtOnce(), [...Array(5).fill(200), ...Array(7).fill(402)]);
    assert.equal(model.requests.length, 5);
    assert.deepEqual(await askTwelveAtOnce(), [...Array(3).fill(200), ...Array(9).fill(503)]);
    assert.equal(model.requests.length, 8);
  },
);
