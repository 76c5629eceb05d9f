import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {MAX_PROFILES_PER_PURCHASE} from '@bidfinder/core/billing/products';
import fc from 'fast-check';
import {createStores} from '../../src/billing/stores';
import {readSettings} from '../../src/runtime/settings';
import {mentionsOf} from '../accounts/everything';
import {eventually} from '../support/scratch';
import {signIn} from '../support/sign-in';
import {startFakeApple} from './support/fake-apple';
import {startFakePlay} from './support/fake-play';
import {holdNextAnswer, isPremium, planOf, scratchFile, startShop} from './support/shop';
import {EVENTS, subscribeAtApple, subscribeAtPlay} from './support/subscriptions';

const fakes = {};
let server;
before(async () => {
  Object.assign(fakes, {apple: await startFakeApple(), play: await startFakePlay()});
  server = await startShop([fakes.apple, fakes.play]);
});
after(() => server.close().then(fakes.apple.close).then(fakes.play.close));

/** For each copy of a message, how many later events happen before it arrives. */
const delays = minLength => fc.array(fc.nat(4), {minLength, maxLength: 2});
const step = (names, fewestClaims) =>
  fc.record({
    name: fc.constantFrom(...names),
    claimDelays: delays(fewestClaims),
    noticeDelays: delays(1),
  });
const histories = fc
  .tuple(
    step(['renew'], 1),
    fc.array(step([...Object.keys(EVENTS), 'changePlan'], 0), {minLength: 1, maxLength: 4}),
  )
  .map(steps => steps.flat());

for (const [store, subscribeAt] of [
  ['apple', subscribeAtApple],
  ['play', subscribeAtPlay],
]) {
  const subscribe = buyer => subscribeAt(server, fakes[store], buyer?.profile.id);

  describe(store, () => {
    test('receipts and notifications give the same access in any order, however often they come', async () => {
      const property = fc.asyncProperty(histories, async history => {
        // The buyer's app never sends a receipt, and the store has never heard of the other device.
        const [buyer, device] = [await server.newContractor(), await server.newContractor()];
        const happen = subscribe(buyer);
        const arrivals = Array.from({length: history.length + 4}, () => []);
        let last;
        for (const [turn, arriving] of arrivals.entries()) {
          if (history[turn]) {
            const {name, claimDelays, noticeDelays} = history[turn];
            const {claim, notify} = (last = {...happen(name), ...EVENTS[name]});
            const send = async () => (await device.post('/entitlements', claim)).status;
            claimDelays.forEach(delay => arrivals[turn + delay].push(send));
            noticeDelays.forEach(delay => arrivals[turn + delay].push(notify));
          }
          await Promise.all(arriving.map(async deliver => assert.equal(await deliver(), 200)));
        }

        const plan = await planOf(buyer);
        assert.deepEqual(await planOf(device), plan);
        assert.equal(plan.premium, ['active', 'grace'].includes(last.state));
        assert.deepEqual(
          plan.entitlements.map(each => [
            each.productId,
            Date.parse(each.expiresAt),
            each.willRenew,
          ]),
          [[last.claim.productId, last.endMs, last.renews]],
        );
        assert.match(plan.entitlements[0].state, new RegExp(last.state));
      });
      await fc.assert(property, {seed: 6, numRuns: 25});
    });

    test('an app killed between paying and the reply loses nothing, and is not served twice', async () => {
      const user = await server.newContractor();
      const {claim} = subscribe()('renew');
      const [asked, kill] = [holdNextAnswer(fakes[store]), new AbortController()];
      const sent = fetch(`${server.url}/entitlements`, {
        method: 'POST',
        headers: {authorization: `Bearer ${user.token}`, 'content-type': 'application/json'},
        body: JSON.stringify(claim),
        signal: kill.signal,
      });
      const release = await asked;
      kill.abort();
      await assert.rejects(sent);
      release();
      await eventually(() => isPremium(user));
      const {status, body} = await user.post('/entitlements', claim);
      assert.deepEqual([status, body.entitlements.length], [200, 1]);
    });

    test('a deleted profile stays out of every table, and its purchase can be restored', async () => {
      const buyer = await server.newContractor();
      const {claim, notify} = subscribe(buyer)('renew');
      await buyer.post('/entitlements', claim);
      assert.equal((await buyer.delete('/me')).status, 204);
      assert.equal(await notify(), 200);
      const {body} = await (await server.newContractor()).post('/entitlements', claim);
      assert.equal(body.premium, true);
      assert.deepEqual(await mentionsOf(server.db, buyer.profile.id), {});
    });

    test('signing in carries purchases to the account, which then follows their renewals', async () => {
      const email = `joins-${store}@example.com`;
      const [account, device] = [await signIn(server, email), await server.newContractor()];
      const happen = subscribe(device);
      const heldByBoth = subscribe()('expire').claim;
      await account.post('/entitlements', heldByBoth);
      await device.post('/entitlements', heldByBoth);
      await device.post('/entitlements', happen('hold').claim);
      await signIn(server, email, device);
      await happen('renew').notify();
      const {premium, entitlements} = await planOf(account);
      assert.deepEqual([premium, entitlements.length], [true, 2]);
      assert.deepEqual(await mentionsOf(server.db, device.profile.id), {});
    });

    test('a receipt sent while its device signs in is not called delivered until it is', async () => {
      const email = `races-${store}@example.com`;
      const [account, device] = [await signIn(server, email), await server.newContractor()];
      const {claim} = subscribe(device)('renew');
      const asked = holdNextAnswer(fakes[store]);
      const sent = device.post('/entitlements', claim);
      const release = await asked;
      await signIn(server, email, device);
      release();
      assert.equal((await sent).status, 503);
      await device.post('/entitlements', claim);
      assert.equal(await isPremium(account), true);
    });

    test("a renewal does not give the buyer's abandoned profile the place of one in use", async () => {
      const buyer = await server.newContractor();
      const happen = subscribe(buyer);
      const {claim, notify} = happen('renew');
      await notify();
      const devices = [];
      while (devices.length < MAX_PROFILES_PER_PURCHASE) {
        devices.push(await server.newContractor());
        await devices.at(-1).post('/entitlements', claim);
      }
      await happen('renew').notify();
      assert.equal(await isPremium(buyer), false);
      assert.ok((await Promise.all(devices.map(isPremium))).every(Boolean));
    });
  });
}

test("half of a store's settings, or a bad file, stops the start by name", () => {
  const junk = scratchFile('not a key');
  for (const [name, value] of [
    ['APP_STORE_ISSUER_ID', ''],
    ['APP_STORE_APP_ID', 'id123'],
    ['APP_STORE_KEY_FILE', junk],
    ['APP_STORE_ROOT_FILE', `${junk}.missing`],
    ['PLAY_KEY_FILE', junk],
    ['PLAY_PUSH_EMAIL', ''],
  ]) {
    const settings = readSettings({}, {...fakes.apple.env, ...fakes.play.env, [name]: value});
    assert.throws(() => createStores(settings, server.clock), {
      message: new RegExp(`^${name} must|Missing: ${name}`),
    });
  }
});
