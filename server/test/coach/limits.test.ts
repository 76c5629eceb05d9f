import assert from 'node:assert/strict';
import {after, before, beforeEach, test} from 'node:test';
import {DAY_MS} from '@bidfinder/core/units/time';
import {consentingContractor, startFakeModel, unlockCoach} from '../support/fake-model';
import {startServer} from '../support/server';

const CAP = 40;

let model, server;
before(async () => {
  model = await startFakeModel();
  server = await startServer({rows: [], env: {...model.env, RATE_LIMITS: ''}});
});
beforeEach(() => {
  model.reset();
  server.clock.advance(2 * DAY_MS);
});
after(() => Promise.all([server.close(), model.close()]));

async function ask(contractor, times) {
  const statuses = {};
  for (let asked = 0; asked < times; asked++) {
    const {status} = await contractor.post('/coach', {text: 'Do I need a bond?'});
    statuses[status] = (statuses[status] ?? 0) + 1;
  }
  return statuses;
}

async function newPayer() {
  const payer = await consentingContractor(server);
  await unlockCoach(payer);
  return payer;
}

test('free profiles on one address leave a payer their share, and the cap holds', async () => {
  server.services.model.callsPerDay = CAP;
  for (let made = 0; made < 25; made++) {
    await ask(await consentingContractor(server), 6);
  }
  assert.equal(model.requests.length, 30);

  const payer = await newPayer();
  assert.equal((await payer.post('/coach', {text: 'Do I need a bond?'})).body.engine, 'model');
  assert.deepEqual(await ask(payer, 11), {200: 9, 503: 2});
  assert.equal(model.requests.length, CAP);
});

test('an address counts only the free questions that were let through, and never stops a payer', async () => {
  server.services.model.callsPerDay = 2000;
  for (let made = 0; made < 24; made++) {
    assert.deepEqual(await ask(await consentingContractor(server), 6), {200: 5, 402: 1});
  }
  assert.deepEqual(await ask(await consentingContractor(server), 1), {429: 1});
  assert.deepEqual(await ask(await newPayer(), 1), {200: 1});
});
