import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, test} from 'node:test';
import {MAX_PROFILES_PER_PURCHASE} from '@bidfinder/core/billing/products';
import {DAY_MS} from '@bidfinder/core/units/time';
import {createClient} from '../support/client';
import {startServer} from '../support/server';
import {isPremium, startShop} from './support/shop';

let server;
before(async () => (server = await startServer({rows: []})));
after(() => server.close());

const newClaim = (productId = 'premium_monthly') => ({
  source: 'local',
  productId,
  receipt: `local:${randomUUID()}`,
});

test('a subscription lasts one period, and sending it again does not extend it', async () => {
  const user = await server.newContractor();
  const claim = newClaim();
  assert.equal(await isPremium(user), false);
  const bought = await user.post('/entitlements', claim);
  assert.equal(bought.status, 200);
  assert.equal(await isPremium(user), true);

  server.clock.advance(27 * DAY_MS);
  const again = await user.post('/entitlements', {...claim, productId: 'premium_yearly'});
  assert.deepEqual(again.body, bought.body);

  server.clock.advance(5 * DAY_MS);
  const late = await user.post('/entitlements', claim);
  assert.deepEqual([late.status, late.body.entitlement.state], [200, 'expired']);
  assert.equal(await isPremium(user), false);
});

test('the unlock lifts only the question limit, for good', async () => {
  const user = await server.newContractor();
  const claim = newClaim('coach_unlock');
  await user.post('/entitlements', claim);
  const expiry = await user.post('/test-store/events', {receipt: claim.receipt, event: 'expired'});
  assert.equal(expiry.status, 422);
  server.clock.advance(800 * DAY_MS);
  const {premium, unlimitedQuestions, unlimitedBookings} = (await user.get('/entitlements')).body;
  assert.deepEqual([premium, unlimitedQuestions, unlimitedBookings], [false, true, false]);
});

for (const event of ['expired', 'refunded']) {
  test(`once ${event}, a receipt does not buy again`, async () => {
    const user = await server.newContractor();
    const claim = newClaim('premium_yearly');
    await user.post('/entitlements', claim);
    await user.post('/test-store/events', {receipt: claim.receipt, event});
    const {body} = await user.post('/entitlements', claim);
    assert.deepEqual([body.premium, body.entitlement.state], [false, event]);
  });
}

test('malformed receipts, unknown products and stores that are not set up grant nothing', async () => {
  const user = await server.newContractor();
  for (const [change, status] of [
    [{receipt: 'local:1'}, 422],
    [{receipt: randomUUID()}, 422],
    [{productId: 'premium_forever'}, 422],
    [{source: 'app_store'}, 503],
    [{source: 'play_store'}, 503],
    [{source: 'elsewhere'}, 400],
    [{receipt: 'x'.repeat(20_001)}, 400],
  ]) {
    assert.equal((await user.post('/entitlements', {...newClaim(), ...change})).status, status);
  }
  assert.equal((await server.post('/entitlements', newClaim())).status, 401);
  const {entitlements, stores} = (await user.get('/entitlements')).body;
  assert.deepEqual([entitlements, stores], [[], ['local']]);
});

test('a purchase serves a bounded number of profiles, and drops the longest unseen', async () => {
  const claim = newClaim();
  const users = [];
  for (let count = 0; count < MAX_PROFILES_PER_PURCHASE; count++) {
    users.push(await server.newContractor());
    await users.at(-1).post('/entitlements', claim);
    server.clock.advance(1000);
  }
  await users[0].post('/entitlements', claim);
  users.push(await server.newContractor());
  await users.at(-1).post('/entitlements', claim);
  assert.deepEqual(await Promise.all(users.map(isPremium)), [true, false, true, true, true, true]);
});

test('the bound holds when many profiles claim at once', async () => {
  const claim = newClaim();
  const users = await Promise.all(Array.from({length: 12}, () => server.newContractor()));
  const replies = await Promise.all(users.map(user => user.post('/entitlements', claim)));
  assert.deepEqual([...new Set(replies.map(reply => reply.status))], [200]);
  const premium = await Promise.all(users.map(isPremium));
  assert.equal(premium.filter(Boolean).length, MAX_PROFILES_PER_PURCHASE);
});

test('a server with no test store forgets what was bought in one', async () => {
  const user = await server.newContractor();
  await user.post('/entitlements', newClaim());
  await server.close();
  const {storage, clock} = server;
  server = await startShop([], {storage, now: clock.now().toISOString()});
  assert.equal(await isPremium(createClient(server.url, user.token)), false);
});
