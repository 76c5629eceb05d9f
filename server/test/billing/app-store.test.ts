import assert from 'node:assert/strict';
import {after, afterEach, before, test} from 'node:test';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@bidfinder/core/units/time';
import {RENEWAL_LEEWAY_MS} from '../../src/billing/lifetime';
import {recheckDue} from '../../src/billing/recheck';
import {createStores} from '../../src/billing/stores';
import {readSettings} from '../../src/runtime/settings';
import {encodePart, makeAppleChain} from './support/apple-chain';
import {startFakeApple} from './support/fake-apple';
import {holdNextAnswer, isPremium, planOf, startShop} from './support/shop';

const [EXPIRED, BILLING_RETRY, GRACE, REVOKED] = [2, 3, 4, 5];

let apple, server;
before(async () => {
  apple = await startFakeApple();
  server = await startShop(apple);
});
afterEach(() => (apple.trouble = null));
after(() => server.close().then(apple.close));

const inDays = days => server.clock.now().getTime() + days * DAY_MS;
const sell = fields => apple.sell({expiresDate: inDays(30), ...fields});
const notify = async (body, environment = 'production') =>
  (await server.post(`/notifications/app-store/${environment}`, body)).status;

async function subscriber(fields?) {
  const [user, purchase] = [await server.newContractor(), sell(fields)];
  const claim = apple.claim(purchase);
  const reply = await user.post('/entitlements', claim);
  assert.equal(reply.status, 200);
  return {user, purchase, claim, reply};
}

function refund(purchase) {
  purchase.status = REVOKED;
  purchase.transaction.revocationDate = inDays(0);
}

test('a genuine receipt makes the buyer premium until the date that Apple gives', async () => {
  const {user, purchase, reply} = await subscriber();
  assert.deepEqual(reply.body.entitlement, {
    productId: 'premium_monthly',
    source: 'app_store',
    state: 'active',
    inForce: true,
    expiresAt: new Date(purchase.transaction.expiresDate).toISOString(),
    willRenew: true,
    sandbox: false,
  });
  assert.equal(await isPremium(user), true);
});

test("forged, unsigned, Xcode, other apps' and other products' receipts grant nothing", async () => {
  const user = await server.newContractor();
  const genuine = sell();
  const claim = apple.claim(genuine);
  const [header, , signature] = claim.receipt.split('.');
  const unsigned = fields =>
    `${encodePart({alg: 'none'})}.${encodePart({...genuine.transaction, ...fields})}.`;
  const refused = {
    'a chain of its own': {receipt: (await makeAppleChain()).sign(genuine.transaction)},
    'an edited payload': {
      receipt: [header, encodePart({...genuine.transaction, quantity: 2}), signature].join('.'),
    },
    'no signature': {receipt: unsigned({})},
    'an unsigned Xcode receipt': {receipt: unsigned({environment: 'Xcode'})},
    'a signed Xcode receipt': apple.claim(sell({environment: 'Xcode'})),
    'not a receipt': {receipt: 'hello'},
    'another app': apple.claim(sell({bundleId: 'com.example.other'})),
    'a product not sold': {receipt: apple.claim(sell({productId: 'coins'})).receipt},
    'another product than claimed': {productId: 'coach_unlock'},
    'the test store': {source: 'local', receipt: `local:${user.profile.id}`},
  };
  for (const [name, change] of Object.entries(refused)) {
    assert.equal((await user.post('/entitlements', {...claim, ...change})).status, 422, name);
  }
  assert.deepEqual((await planOf(user)).entitlements, []);
});

test('an expired receipt answers 200 so that it gets finished, and grants nothing', async () => {
  const user = await server.newContractor();
  const purchase = Object.assign(sell({expiresDate: inDays(-0.01)}), {status: EXPIRED});
  const {status, body} = await user.post('/entitlements', apple.claim(purchase));
  assert.deepEqual([status, body.premium, body.entitlement.state], [200, false, 'expired']);
});

for (const productId of ['premium_yearly', 'coach_unlock']) {
  test(`a ${productId} receipt from before its refund grants nothing after it`, async () => {
    const once = productId === 'coach_unlock' && {expiresDate: undefined};
    const {user, purchase, claim, reply} = await subscriber({productId, ...once});
    assert.equal(reply.body.unlimitedQuestions, true);
    refund(purchase);
    const {body} = await (await server.newContractor()).post('/entitlements', claim);
    assert.deepEqual([body.unlimitedQuestions, body.entitlement.state], [false, 'refunded']);
    assert.equal((await planOf(user)).unlimitedQuestions, false);

    Object.assign(purchase, {status: 1}).transaction.revocationDate = undefined;
    await notify(apple.notification('REFUND_REVERSED', purchase));
    assert.equal((await planOf(user)).unlimitedQuestions, true);
  });
}

test('old receipts replayed at launch, also at once, leave one purchase with its newest date', async () => {
  const {user, purchase, claim} = await subscriber();
  Object.assign(purchase.transaction, {transactionId: '77', expiresDate: inDays(60)});
  const claims = [apple.claim(purchase), claim, claim, claim];
  await Promise.all(claims.map(each => user.post('/entitlements', each)));
  const ends = (await planOf(user)).entitlements.map(each => Date.parse(each.expiresAt));
  assert.deepEqual(ends, [purchase.transaction.expiresDate]);
});

test('a slow answer from before a refund does not undo it', async () => {
  const {user, purchase, claim} = await subscriber();
  const asked = holdNextAnswer(apple);
  const slow = user.post('/entitlements', claim);
  const release = await asked;
  server.clock.advance(1000);
  refund(purchase);
  await notify(apple.notification('REFUND', purchase));
  release();
  assert.equal((await slow).body.premium, false);
});

test('a sandbox purchase counts on a production server, and has its own notification address', async () => {
  const {user, purchase, reply} = await subscriber({environment: 'Sandbox'});
  assert.deepEqual([reply.body.premium, reply.body.entitlement.sandbox], [true, true]);
  purchase.status = EXPIRED;
  assert.equal(await notify(apple.notification('EXPIRED', purchase)), 422);
  assert.equal(await notify(apple.notification('EXPIRED', purchase), 'sandbox'), 200);
  assert.equal(await isPremium(user), false);
});

test("Apple's trouble is a 503, never a 401, and the same receipt works afterwards", async () => {
  const user = await server.newContractor();
  const purchase = sell();
  const claim = apple.claim(purchase);
  for (const answer of [
    [401, {}],
    [404, {errorCode: 4040010}],
    [500, {}],
    [200, {data: []}],
  ]) {
    apple.trouble = () => answer;
    assert.equal((await user.post('/entitlements', claim)).status, 503);
    assert.equal(await notify(apple.notification('SUBSCRIBED', purchase)), 503);
  }
  apple.trouble = null;
  assert.equal((await user.post('/entitlements', claim)).body.premium, true);
  assert.match(server.logLines.join(), /Apple answered 401/);
  assert.ok(!server.logLines.join().includes(claim.receipt.slice(-40)));
});

test('a buyer whose app died before sending the receipt gets premium from the notification', async () => {
  const user = await server.newContractor();
  const purchase = sell({appAccountToken: user.profile.id.toUpperCase()});
  assert.equal(await notify(apple.notification('SUBSCRIBED', purchase)), 200);
  assert.equal(await isPremium(user), true);
  const {body} = await user.post('/entitlements', apple.claim(purchase));
  assert.equal(body.entitlements.length, 1);
});

test('a forged notification is refused, and one about nothing of ours is accepted', async () => {
  const forged = (await makeAppleChain()).sign({notificationType: 'SUBSCRIBED'});
  assert.equal(await notify({signedPayload: forged}), 422);
  assert.equal(await notify(apple.notification('TEST')), 200);
  assert.equal(await notify(apple.notification('ONE_TIME_CHARGE', sell({productId: 'x'}))), 200);
});

test("cancelling keeps premium to the period's end, and no longer", async () => {
  const {user, purchase} = await subscriber();
  purchase.renewal.autoRenewStatus = 0;
  await notify(apple.notification('DID_CHANGE_RENEWAL_STATUS', purchase));
  server.clock.set(purchase.transaction.expiresDate - MINUTE_MS);
  assert.equal(await isPremium(user), true);
  server.clock.advance(MINUTE_MS);
  assert.equal(await isPremium(user), false);
});

test('a failed renewal keeps premium through grace, but not through billing retry', async () => {
  const {user, purchase, claim} = await subscriber();
  server.clock.advance(31 * DAY_MS);
  Object.assign(purchase, {status: GRACE}).renewal.gracePeriodExpiresDate = inDays(6);
  const {body} = await user.post('/entitlements', claim);
  assert.deepEqual([body.premium, body.entitlement.state], [true, 'grace']);
  server.clock.advance(6 * DAY_MS);
  assert.equal(await isPremium(user), false);
  purchase.status = BILLING_RETRY;
  await notify(apple.notification('GRACE_PERIOD_EXPIRED', purchase));
  const {premium, entitlements} = await planOf(user);
  assert.deepEqual([premium, entitlements[0].state], [false, 'suspended']);
});

test('with no notifications, the store is asked before premium is taken away', async () => {
  const [renews, lapses] = [await subscriber(), await subscriber()];
  const both = () => Promise.all([renews, lapses].map(({user}) => isPremium(user)));
  server.clock.advance(30 * DAY_MS + HOUR_MS);
  renews.purchase.transaction.expiresDate = inDays(30);
  lapses.purchase.status = EXPIRED;

  apple.trouble = () => [500, {}];
  await recheckDue(server.services, 'app_store');
  assert.deepEqual(await both(), [true, true]);

  apple.trouble = null;
  server.clock.advance(MINUTE_MS);
  await recheckDue(server.services, 'app_store');
  assert.deepEqual(await both(), [true, false]);

  server.clock.advance(30 * DAY_MS + RENEWAL_LEEWAY_MS);
  assert.deepEqual(await both(), [false, false]);
});

test('a sandbox purchase lasts seven days however often it is sent, and again when it is bought again', async () => {
  const unlock = await subscriber({
    environment: 'Sandbox',
    productId: 'coach_unlock',
    expiresDate: undefined,
  });
  const {user, purchase, claim} = await subscriber({environment: 'Sandbox'});
  const daysLeft = ({expiresAt}) => Math.round((Date.parse(expiresAt) - inDays(0)) / DAY_MS);
  const sendAgain = async ({user: buyer, claim: sent}) =>
    (await buyer.post('/entitlements', sent)).body.entitlement;
  server.clock.advance(6 * DAY_MS);
  assert.deepEqual([daysLeft(await sendAgain(unlock)), await isPremium(user)], [1, true]);
  server.clock.advance(DAY_MS);
  assert.equal((await sendAgain(unlock)).state, 'expired');
  assert.equal((await sendAgain({user, claim})).inForce, false);

  purchase.status = EXPIRED;
  await sendAgain({user, claim});
  purchase.status = 1;
  assert.equal(daysLeft(await sendAgain({user, claim})), 7);
});

test('a check that outlasts the wait is answered as the store being unavailable', async () => {
  const network = {origin: apple.url, checkRevocation: false, timeoutMs: 20};
  const store = await createStores(readSettings({}, apple.env), server.clock, network).app_store();
  const held = holdNextAnswer(apple);
  const {productId, receipt} = apple.claim(sell({}));
  await assert.rejects(store.verify(productId, receipt), {status: 503, reason: /too long/});
  (await held)();
});
