import assert from 'node:assert/strict';
import {after, afterEach, before, test} from 'node:test';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@bidfinder/core/units/time';
import {closeVoidedUnlocks, recheckDue} from '../../src/billing/recheck';
import {eventually} from '../support/scratch';
import {startFakePlay} from './support/fake-play';
import {isPremium, planOf, startShop} from './support/shop';

let play, server;
before(async () => {
  play = await startFakePlay();
  server = await startShop(play);
});
afterEach(() => (play.trouble = null));
after(() => server.close().then(play.close));

const inDays = days => new Date(server.clock.now().getTime() + days * DAY_MS).toISOString();
const sell = said => play.sellSubscription(inDays(30), said);
const stated = state => ({subscriptionState: `SUBSCRIPTION_STATE_${state}`});
const boughtBy = ({profile}) => ({
  externalAccountIdentifiers: {obfuscatedExternalAccountId: profile.id},
});
const about = ({token}) => ({
  subscriptionNotification: {notificationType: 2, purchaseToken: token},
});
const failAcknowledging = () => (play.trouble = ({body}) => (body === '{}' ? [500, {}] : null));

async function owner(purchase) {
  const user = await server.newContractor();
  await user.post('/entitlements', purchase.claim);
  return user;
}

async function recheckAfter(ms) {
  server.clock.advance(ms);
  await recheckDue(server.services, 'play_store');
}

test('a purchase is stored, then acknowledged once, and never consumed', async () => {
  const [subscription, unlock] = [sell(), play.sellUnlock()];
  const user = await server.newContractor();
  const heldWhenAcknowledged = [];
  play.trouble = async ({url}) => {
    if (url.pathname.endsWith(':acknowledge')) {
      heldWhenAcknowledged.push((await planOf(user)).entitlements.length);
    }
  };
  for (const {claim} of [subscription, unlock, subscription, unlock]) {
    assert.equal((await user.post('/entitlements', claim)).body.entitlement.inForce, true);
  }
  assert.deepEqual(heldWhenAcknowledged, [1, 2]);
  assert.deepEqual(subscription.verbs, ['POST subscriptions:acknowledge']);
  assert.deepEqual(unlock.verbs, ['POST products:acknowledge']);
});

test('a failed acknowledgement costs the buyer nothing, and is retried until it works', async () => {
  const purchase = sell();
  failAcknowledging();
  assert.equal(await isPremium(await owner(purchase)), true);
  await recheckAfter(MINUTE_MS);
  assert.deepEqual(purchase.verbs, []);
  play.trouble = null;
  await recheckAfter(MINUTE_MS);
  assert.deepEqual(purchase.verbs, ['POST subscriptions:acknowledge']);
});

test('a restarted server acknowledges what the last one could not', async () => {
  const purchase = sell();
  failAcknowledging();
  await owner(purchase);
  await server.close();
  play.trouble = null;
  server = await startShop(play, {storage: server.storage, now: inDays(0.01)});
  await eventually(() => purchase.verbs.length);
  assert.deepEqual(purchase.verbs, ['POST subscriptions:acknowledge']);
});

test("made-up tokens and other products' tokens grant nothing", async () => {
  const user = await server.newContractor();
  const {claim} = sell();
  for (const change of [
    {receipt: 'made-up'},
    {receipt: '..'},
    {receipt: `../tokens/${claim.receipt}`},
    {receipt: 'lone \ud800'},
    {receipt: sell({productId: 'other_plan'}).token},
    {receipt: play.sellUnlock().token},
    {productId: 'coach_unlock'},
  ]) {
    assert.equal((await user.post('/entitlements', {...claim, ...change})).status, 422);
  }
  assert.deepEqual((await planOf(user)).entitlements, []);
  const {body} = await user.post('/entitlements', {...claim, productId: 'premium_yearly'});
  assert.equal(body.entitlement.productId, 'premium_monthly');
});

test('each subscription state gives or withholds premium', async () => {
  const purchase = sell();
  const user = await owner(purchase);
  const gives = {
    ON_HOLD: false,
    IN_GRACE_PERIOD: true,
    PAUSED: false,
    CANCELED: true,
    EXPIRED: false,
    ACTIVE: true,
    PENDING_PURCHASE_CANCELED: false,
    NOT_INVENTED_YET: false,
  };
  for (const [state, premium] of Object.entries(gives)) {
    Object.assign(purchase.said, stated(state));
    assert.equal(await play.push(server, about(purchase)), 200);
    assert.equal(await isPremium(user), premium, state);
  }
});

test('a pending payment is a 202, and is delivered when it clears with the app closed', async () => {
  const user = await server.newContractor();
  const [subscription, unlock] = [sell(stated('PENDING')), play.sellUnlock({purchaseState: 2})];
  for (const {claim, verbs} of [subscription, unlock]) {
    const {status, body} = await user.post('/entitlements', claim);
    assert.deepEqual([status, body.unlimitedQuestions, verbs], [202, false, []]);
  }
  Object.assign(subscription.said, stated('ACTIVE'));
  unlock.said.purchaseState = 1;
  await recheckAfter(HOUR_MS);
  const {entitlements} = await planOf(user);
  assert.deepEqual(entitlements.map(each => each.state).sort(), ['active', 'expired']);
  assert.deepEqual([subscription.verbs.length, unlock.verbs.length], [1, 0]);
});

test('a notification that comes before the app delivers and acknowledges the purchase', async () => {
  const [subscriber, unlocker] = [await server.newContractor(), await server.newContractor()];
  const subscription = sell({productId: 'premium_yearly', ...boughtBy(subscriber)});
  const unlock = play.sellUnlock({obfuscatedExternalAccountId: unlocker.profile.id});
  await play.push(server, about(subscription));
  await play.push(server, {
    oneTimeProductNotification: {purchaseToken: unlock.token, sku: 'coach_unlock'},
  });
  assert.equal((await planOf(subscriber)).entitlements[0].productId, 'premium_yearly');
  assert.equal((await planOf(unlocker)).unlimitedQuestions, true);
  assert.deepEqual([subscription.verbs.length, unlock.verbs.length], [1, 1]);
});

test('a renewal is still found after Play has wrongly refused the token once', async () => {
  const purchase = sell();
  const user = await owner(purchase);
  play.trouble = ({url}) => (url.pathname.endsWith(purchase.token) ? [400, {}] : null);
  await recheckAfter(30 * DAY_MS);
  play.trouble = null;
  purchase.said.lineItems[0].expiryTime = inDays(30);
  await recheckAfter(DAY_MS);
  assert.equal(await isPremium(user), true);
});

test('a replaced token hands its profiles over once the new one is paid, and then only points to it', async () => {
  const old = sell();
  const user = await owner(old);
  const inForce = async someone =>
    (await planOf(someone)).entitlements.filter(each => each.inForce).map(each => each.productId);
  const next = sell({
    productId: 'premium_yearly',
    linkedPurchaseToken: old.token,
    ...stated('PENDING'),
  });
  await play.push(server, about(next));
  assert.deepEqual(await inForce(user), ['premium_monthly']);
  Object.assign(next.said, stated('ACTIVE'));
  await play.push(server, about(next));
  assert.deepEqual(await inForce(user), ['premium_yearly']);
  const latecomer = await owner(old);
  assert.deepEqual(await inForce(latecomer), ['premium_yearly']);
  Object.assign(next.said, stated('EXPIRED'));
  await play.push(server, about(next));
  assert.equal((await latecomer.post('/entitlements', old.claim)).body.premium, false);
});

test('a change of plan that was never paid leaves the old plan alone', async () => {
  const old = sell();
  const user = await owner(old);
  const calledOff = sell({linkedPurchaseToken: old.token, ...stated('PENDING_PURCHASE_CANCELED')});
  await play.push(server, about(calledOff));
  assert.equal(await isPremium(user), true);
});

test('resubscribing in the Play Store reaches the profile of the lapsed purchase', async () => {
  const lapsed = sell(stated('EXPIRED'));
  const user = await owner(lapsed);
  assert.equal(await isPremium(user), false);
  const again = sell({outOfAppPurchaseContext: {expiredPurchaseToken: lapsed.token}});
  await play.push(server, about(again));
  assert.equal(await isPremium(user), true);
});

test('a refunded unlock stays refunded though Play still calls it purchased', async () => {
  const [told, toldFirst, listed, kept] = Array.from({length: 4}, () => play.sellUnlock());
  const users = await Promise.all([told, listed, kept].map(owner));
  for (const {token} of [told, toldFirst]) {
    await play.push(server, {voidedPurchaseNotification: {purchaseToken: token, productType: 2}});
  }
  play.voided.push({purchaseToken: told.token}, {purchaseToken: listed.token});
  await closeVoidedUnlocks(server.services);
  users.push(await owner(told), await owner(toldFirst));
  const plans = await Promise.all(users.map(planOf));
  assert.deepEqual(
    plans.map(plan => plan.unlimitedQuestions),
    [false, false, true, false, false],
  );
});

test('a refund of one past renewal leaves a live subscription alone', async () => {
  const purchase = sell();
  const user = await owner(purchase);
  const voidedPurchaseNotification = {purchaseToken: purchase.token, productType: 1};
  assert.equal(await play.push(server, {voidedPurchaseNotification}), 200);
  assert.equal(await isPremium(user), true);
});

test('only our own push account can notify', async () => {
  const unlock = play.sellUnlock();
  const user = await owner(unlock);
  const refund = {voidedPurchaseNotification: {purchaseToken: unlock.token, productType: 2}};
  for (const claims of [
    {email: 'another-customer@example.test'},
    {email_verified: false},
    {aud: 'https://elsewhere.example'},
    {iss: 'https://elsewhere.example'},
    {iat: 1000, exp: 2000},
  ]) {
    assert.equal(await play.push(server, refund, claims), 403);
  }
  assert.equal(await play.push(server, refund, {}, play.strangerKey), 403);
  assert.equal((await server.post('/notifications/play-store', {message: {}})).status, 403);
  assert.equal(await play.push(server, {...refund, packageName: 'com.example.other'}), 200);
  assert.equal(await play.push(server, {testNotification: {}}), 200);
  assert.equal(await play.push(server, about({token: 'long-gone'})), 200);
  assert.equal((await planOf(user)).unlimitedQuestions, true);
});

test("Google's trouble is a 503, never a 401, and takes nothing away", async () => {
  const purchase = sell();
  const user = await owner(purchase);
  for (const status of [401, 403, 429, 500]) {
    play.trouble = ({bearer}) => bearer && [status, {}];
    assert.equal((await user.post('/entitlements', purchase.claim)).status, 503);
    assert.equal(await play.push(server, about(purchase)), 503);
  }
  await recheckAfter(DAY_MS);
  assert.equal(await isPremium(user), true);
  assert.ok(!server.logLines.join().includes(purchase.token));
});

test('a refused service account key is our trouble, not a bad receipt', async () => {
  play.trouble = ({url}) => (url.pathname === '/token' ? [400, {error: 'invalid_grant'}] : null);
  await server.close();
  server = await startShop(play, {storage: server.storage});
  const user = await server.newContractor();
  assert.equal((await user.post('/entitlements', sell().claim)).status, 503);
});
