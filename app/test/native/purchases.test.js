// The app's purchase code against a stand-in for the native module, the real server and its fake stores.
const assert = require('node:assert/strict');
const {before, describe, test} = require('node:test');
const {shoppersOn} = require('./support/shopper');

const never = () => new Promise(() => {});
const failure = code => Promise.reject(Object.assign(new Error(), {code}));
const onClaims = act => config => config.method === 'post' && act();

let eventually;
before(async () => ({eventually} = await import('../../../server/test/support/scratch.ts')));

for (const platform of ['ios', 'android']) {
  describe(`buying on ${platform}`, () => {
    const newShopper = shoppersOn(platform);
    async function launched() {
      const shopper = await newShopper();
      const app = await shopper.launch();
      await app.reconcile();
      return {...shopper, app};
    }

    test("lists the store's prices, without what it does not sell", async () => {
      const {app, native} = await launched();
      native.getPrice = async (id, isSubscription) =>
        id === 'premium_yearly' ? null : {price: '9,99 €', period: isSubscription ? 'P1M' : null};
      assert.deepEqual(await app.products(), [
        {id: 'premium_monthly', price: '9,99 €', period: 'P1M'},
        {id: 'coach_unlock', price: '9,99 €', period: null},
      ]);
    });

    test('a purchase needs no store event, is finished only once stored, and is not sold twice', async () => {
      const {app, native, sheets, user, isPremium} = await launched();
      const finishedBeforeReply = [];
      app.network.after = onClaims(() => finishedBeforeReply.push(native.receipts[0].finished));
      assert.equal(await app.purchase('premium_monthly'), 'purchased');
      assert.deepEqual([finishedBeforeReply, native.receipts[0].finished], [[false], true]);
      assert.deepEqual([await isPremium(), (await app.status()).premium], [true, true]);
      assert.equal(await app.purchase('premium_yearly'), 'already_owned');
      assert.deepEqual(sheets, [['premium_monthly', true, user.profile.id]]);
    });

    for (const moment of ['before', 'after']) {
      test(`a kill ${moment} the server hears of a payment is made good at the next launch`, async () => {
        const {app, native, launch, isPremium} = await launched();
        await new Promise(killed => {
          app.network[moment] = onClaims(() => killed(app.kill()) ?? never());
          void app.purchase('premium_monthly');
        });
        assert.deepEqual(
          [native.receipts[0].finished, await isPremium()],
          [false, moment === 'after'],
        );
        await launch();
        await eventually(() => native.receipts[0].finished);
        assert.equal(await isPremium(), true);
      });
    }

    test('a payment that the server cannot confirm stays unfinished, blocks a second, and is retried', async () => {
      const {app, native, sheets, storeApi, isPremium} = await launched();
      storeApi.trouble = () => [403, {}];
      assert.equal(await app.purchase('premium_monthly'), 'unconfirmed');
      assert.equal(await app.purchase('premium_yearly'), 'unconfirmed');
      assert.deepEqual([sheets.length, native.receipts[0].finished], [1, false]);
      storeApi.trouble = null;
      await eventually(() => app.waitOut(30_000));
      await eventually(() => native.receipts[0].finished);
      assert.equal(await isPremium(), true);
    });

    test('no sheet opens while the server is out of reach', async () => {
      const {app, sheets} = await launched();
      app.network.before = failure;
      assert.equal(await app.purchase('premium_monthly'), 'unchecked');
      assert.deepEqual(sheets, []);
    });

    const PROMPTS = {
      "the store's event": ({native}) => native.emit(),
      'a return to the app': ({app}) =>
        ['background', 'active'].forEach(state => app.device.emit('appState', state)),
      'a reconnection': ({app}) =>
        [false, true].forEach(isConnected => app.device.emit('connection', {isConnected})),
    };
    for (const [name, prompt] of Object.entries(PROMPTS)) {
      test(`a charge behind a sheet that never answers is found on ${name}`, async () => {
        const shopper = await launched();
        const receipt = await new Promise(charged => {
          shopper.native.purchase = () => charged(shopper.pay()) ?? never();
          void shopper.app.purchase('premium_monthly');
        });
        prompt(shopper);
        await eventually(() => receipt.finished && shopper.app.toasts.includes('Premium is on.'));
      });
    }

    test('a cancelled or failed purchase gives nothing, and leaves buying open', async () => {
      const {app, native, isPremium} = await launched();
      const sell = native.purchase;
      native.purchase = async () => ({outcome: 'cancelled'});
      assert.equal(await app.purchase('premium_monthly'), 'cancelled');
      for (const code of ['network', 'not_allowed', 'unavailable', 'cancelled', undefined]) {
        native.purchase = () => failure(code);
        assert.equal(await app.purchase('premium_monthly'), code ?? 'failed');
      }
      assert.deepEqual([await isPremium(), app.reports], [false, ['StoreFailed']]);
      native.purchase = sell;
      assert.equal(await app.purchase('coach_unlock'), 'purchased');
    });

    test('no second sheet opens while a purchase awaits approval, and one does a day later', async t => {
      const {app, native} = await launched();
      const sell = native.purchase;
      native.purchase = async () => ({outcome: 'pending'});
      assert.equal(await app.purchase('premium_monthly'), 'pending');
      native.purchase = sell;
      assert.equal(await app.purchase('premium_yearly'), 'pending');

      // With no reply to correct it, the app goes by the phone's own clock.
      const tomorrow = Date.now() + 25 * 3_600_000;
      const clock = t.mock.method(Date, 'now', () => tomorrow);
      await app.reconcile();
      clock.mock.restore();
      assert.match(app.toasts.at(-1), /not approved/);
      assert.equal(await app.purchase('premium_yearly'), 'purchased');
    });

    test('a sheet that charges and then reports a failure still delivers', async () => {
      const {app, native, pay} = await launched();
      native.purchase = () => pay() && failure('network');
      assert.equal(await app.purchase('premium_monthly'), 'purchased');
    });

    test('"already owned" restores, or says that what is owned is not active', async () => {
      const {app, native, pay, isPremium} = await launched();
      native.purchase = async () => ({outcome: 'already_owned'});
      assert.equal(await app.purchase('premium_monthly'), 'owned_but_inactive');
      native.purchase = async () => pay() && {outcome: 'already_owned'};
      assert.equal(await app.purchase('premium_monthly'), 'already_owned');
      assert.equal(await isPremium(), true);
    });

    test('an expired purchase that the sheet hands back is finished, so the next try buys', async () => {
      const {app, native, pay, isPremium} = await launched();
      const sell = native.purchase;
      native.purchase = async id => ({outcome: 'purchased', receipt: pay(id, {expired: true})});
      assert.equal(await app.purchase('premium_monthly'), 'ended');
      assert.deepEqual([native.receipts[0].finished, await isPremium()], [true, false]);
      native.purchase = sell;
      assert.equal(await app.purchase('premium_monthly'), 'purchased');
    });

    test("a purchase is delivered though the store's list fails, and a failed finish is tried again", async () => {
      const {app, native} = await launched();
      const working = {...native};
      native.purchase = id => {
        Object.assign(native, {getReceipts: failure, finish: failure});
        return working.purchase(id);
      };
      assert.equal(await app.purchase('premium_monthly'), 'purchased');
      assert.equal(native.receipts[0].finished, false);
      Object.assign(native, working);
      await app.reconcile();
      assert.equal(native.receipts[0].finished, true);
    });

    test('a forged receipt is reported, never finished, and holds up no real one', async () => {
      const {app, native} = await launched();
      native.receipts.push({
        id: '1',
        productId: 'premium_monthly',
        proof: 'forged',
        finished: false,
      });
      assert.equal(await app.restore(), 'refused');
      assert.deepEqual(app.reports, ['ReceiptRefused']);
      assert.equal(await app.purchase('premium_monthly'), 'purchased');
      assert.equal(native.receipts[0].finished, false);
    });

    test('a burst of events during a run makes one more run, and replayed receipts change nothing', async () => {
      const {app, native, pay} = await launched();
      pay();
      pay('premium_yearly', {expired: true});
      let claims = 0;
      let nextRun;
      app.network.before = onClaims(() => {
        if (++claims === 1) {
          Array.from({length: 20}, native.emit);
          nextRun = app.reconcile();
        }
      });
      assert.deepEqual(await app.reconcile(), await nextRun);
      const {premium, entitlements} = await app.status();
      assert.deepEqual([claims, premium, entitlements.length], [4, true, 2]);
    });

    test('a store that never answers is given up on, and blocks nothing afterwards', async () => {
      const {app, native} = await launched();
      const {getReceipts} = native;
      native.getReceipts = () => setImmediate(() => app.waitOut(10_000)) && never();
      assert.equal(await app.restore(), 'network');
      native.getReceipts = getReceipts;
      assert.equal(await app.purchase('premium_monthly'), 'purchased');
    });

    test('Restore finds what only a sync lists, and a reinstall needs no tap', async () => {
      const {app, native, pay, reinstall, launch, isPremium} = await launched();
      assert.equal(await app.restore(), 'nothing_to_restore');
      native.syncWithStore = () => failure('cancelled');
      assert.equal(await app.restore(), 'cancelled');
      native.syncWithStore = async () => pay();
      assert.equal(await app.restore(), 'restored');
      native.syncWithStore = () => failure('network');
      assert.equal(await app.restore(), 'restored');
      app.kill();
      await reinstall();
      assert.equal(await isPremium(), false);
      await launch();
      await eventually(isPremium);
    });

    test('a payment made as the session ends waits for the next profile', async () => {
      const {app, native, pay, user, reinstall, launch, isPremium} = await launched();
      let claims = 0;
      app.network.before = onClaims(() => claims++);
      native.purchase = async () => {
        await user.delete('/me');
        await app.endSession();
        return {outcome: 'purchased', receipt: pay()};
      };
      assert.equal(await app.purchase('premium_monthly'), 'unconfirmed');
      assert.deepEqual([claims, native.receipts[0].finished], [0, false]);
      await reinstall();
      await launch();
      await eventually(isPremium);
    });

    if (platform === 'android') {
      test('a pending purchase that Play drops is found declined, and buying opens again', async () => {
        const {app, native, pay} = await launched();
        const {sale} = pay();
        sale.said.subscriptionState = 'SUBSCRIPTION_STATE_PENDING';
        assert.equal(await app.purchase('coach_unlock'), 'pending');
        native.receipts.pop();
        sale.said.subscriptionState = 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED';
        await app.reconcile();
        assert.match(app.toasts.at(-1), /not approved/);
        assert.deepEqual([await app.purchase('coach_unlock'), app.reports], ['purchased', []]);
      });

      test('a listed purchase is not finished while its payment is pending', async () => {
        const {app, pay, isPremium} = await launched();
        const receipt = pay();
        receipt.sale.said.subscriptionState = 'SUBSCRIPTION_STATE_PENDING';
        assert.equal(await app.restore(), 'pending');
        assert.deepEqual([receipt.finished, await isPremium()], [false, false]);
        receipt.sale.said.subscriptionState = 'SUBSCRIPTION_STATE_ACTIVE';
        await app.reconcile();
        assert.deepEqual([receipt.finished, await isPremium()], [true, true]);
      });
    }
  });
}
