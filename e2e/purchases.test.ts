import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {noticeRow} from '../server/test/support/extract';
import {eventually} from '../server/test/support/scratch';
import {startServer} from '../server/test/support/server';
import {
  ask,
  button,
  checkScreen,
  closeBrowser,
  cutOff,
  needsChromium,
  openAsContractor,
  openTab,
  sees,
  seesNo,
  shown,
  tap,
} from './support/browser';

const SUBSCRIBE = 'Subscribe for $14.99 a month';

const choose = (page, name) => page.getByRole('radio', {name}).click();
const switchOutage = page => page.getByRole('checkbox', {name: 'Store outage'}).click();
const storeAccount = page => page.evaluate(() => JSON.parse(localStorage['test-store'] ?? '{}'));
const isFinished = async page => (await storeAccount(page)).purchases[0].finished;
const isPremium = async contractor => (await contractor.get('/me')).body.premium;
const onClaim = (page, handle) =>
  page.route('**/entitlements', route =>
    route.request().method() === 'POST' ? handle(route) : route.fallback(),
  );

async function openPaywall(server, options?) {
  const opened = await openAsContractor(server, options);
  await openTab(opened.page, 'Settings');
  await tap(opened.page, 'Get Premium');
  return opened;
}

describe('purchases', needsChromium(), () => {
  let server;
  before(async () => (server = await startServer({rows: [noticeRow()]})));
  after(() => closeBrowser().then(server.close));

  test('the sixth question leads to buying, the kept draft is answered, and expiry brings the limit back', async () => {
    const {page, contractor} = await openAsContractor(server);
    for (let asked = 0; asked < 5; asked++) {
      assert.equal((await contractor.post('/coach', {text: 'what is a set-aside'})).status, 200);
    }
    await openTab(page, 'Coach');
    await ask(page, 'what is a bid bond');
    await sees(page, "You've used today's free questions");
    await sees(page, 'Test store: no money is taken');
    await sees(page, 'Renews automatically at $14.99 a month until you cancel');
    await checkScreen(page, 'paywall');
    await tap(page, SUBSCRIBE);
    await sees(page, 'Premium is on.');
    await sees(page, /^Unlimited questions$/);
    assert.equal(await page.getByRole('textbox').inputValue(), 'what is a bid bond');
    await tap(page, 'Send');
    await sees(page, 'Verify this against the solicitation');

    await openTab(page, 'Settings');
    await sees(page, 'Ends Feb 6, 2027');
    await checkScreen(page, 'plan-premium');
    await tap(page, 'Manage subscription');
    await page.getByRole('heading', {name: 'Premium', exact: true}).waitFor();
    assert.equal(await button(page, /^(Subscribe|Buy) for/).count(), 0);
    await checkScreen(page, 'paywall-owned');
    await tap(page, 'Expire Premium monthly');
    await tap(page, 'Close');
    await sees(page, 'Ended Jan 6, 2027');
    await openTab(page, 'Coach');
    await sees(page, '0 of 5 free questions left today');
    await ask(page, 'and a payment bond');
    await button(page, SUBSCRIBE).waitFor();
    await page.close();
  });

  test('a cancelled, a failed and a pending purchase give nothing until payment is approved', async () => {
    const {page, contractor} = await openPaywall(server, {size: 'narrow'});
    await choose(page, 'Cancel');
    await tap(page, SUBSCRIBE);
    await sees(page, 'Cancelled. You were not charged.');
    await tap(page, 'Restore purchases');
    await sees(page, 'No active purchase was found');
    await switchOutage(page);
    await tap(page, SUBSCRIBE);
    await sees(page, "Can't reach the store");
    await page.reload();
    await openTab(page, 'Settings');
    await tap(page, 'Get Premium');
    await sees(page, "Prices didn't load");
    await switchOutage(page);
    await page.context().setOffline(true);
    await page.context().setOffline(false);
    await seesNo(page, "Prices didn't load");
    await choose(page, 'Pending');
    await tap(page, SUBSCRIBE);
    await sees(page, 'Waiting for payment approval');
    await page.reload();
    await openTab(page, 'Settings');
    await tap(page, 'Get Premium');
    await page.getByRole('radio', {name: 'Premium yearly'}).waitFor();
    await sees(page, 'Waiting for payment approval');
    assert.equal(await button(page, /^(Subscribe|Buy) for/).count(), 0);
    await tap(page, 'Decline Premium monthly');
    await sees(page, 'Your purchase was not approved');
    await seesNo(page, 'Waiting for payment approval');
    await choose(page, 'Premium yearly');
    await tap(page, 'Subscribe for $119.99 a year');
    await sees(page, 'Waiting for payment approval');
    await checkScreen(page, 'paywall-narrow');
    assert.equal(await isPremium(contractor), false);
    await tap(page, 'Approve Premium yearly');
    await sees(page, 'Premium is on.');
    await sees(page, 'Ends Jan 6, 2028');
    await page.close();
  });

  test('an unlock that is already owned is restored, and a refund ends it', async () => {
    const {page} = await openPaywall(server, {size: 'wide'});
    await choose(page, 'Coach unlock');
    await sees(page, 'It does not renew or expire');
    await checkScreen(page, 'paywall-wide');
    await choose(page, 'Already owned');
    await tap(page, 'Buy for $79.99');
    await sees(page, 'you were not charged again');
    await sees(page, 'Yours to keep');
    await tap(page, 'Get Premium');
    await button(page, SUBSCRIBE).waitFor();
    assert.equal(await page.getByRole('radio', {name: 'Coach unlock'}).count(), 0);
    await tap(page, 'Refund Coach unlock');
    await tap(page, 'Close');
    await sees(page, 'Refunded');
    await sees(page, '5 Coach questions a day');
    await page.close();
  });

  test('the booking limit offers only what lifts it, and leads back to the filled-in form', async () => {
    const {page, contractor} = await openAsContractor(server);
    const [slot] = (await contractor.get('/slots')).body.slots;
    await contractor.post('/bookings', {slotId: slot.id, contactName: 'Pat'});
    await openTab(page, 'Schedule');
    await button(page, /^Book /)
      .last()
      .click();
    await page.getByLabel('Your name').fill('Pat');
    await tap(page, 'Confirm booking');
    await sees(page, "You've used this month's free call");
    await button(page, SUBSCRIBE).waitFor();
    assert.equal(await shown(page, 'Coach unlock').count(), 0);
    await tap(page, SUBSCRIBE);
    await tap(page, 'Confirm booking');
    await sees(page, "You're booked");
    await page.close();
  });

  test("a kill between paying and the server's reply is made good at the next launch", async () => {
    const {page, contractor} = await openPaywall(server);
    // Held inside the page: a request that Playwright holds is let go when the page closes.
    await page.evaluate(() => {
      const {send} = XMLHttpRequest.prototype;
      XMLHttpRequest.prototype.send = function (body) {
        return String(body).includes('"receipt"')
          ? (window.claimHeld = true)
          : send.call(this, body);
      };
    });
    await tap(page, SUBSCRIBE);
    await page.waitForFunction(() => window.claimHeld);
    assert.equal(await isFinished(page), false);
    await page.close();
    assert.equal(await isPremium(contractor), false);

    const relaunched = await page.context().newPage();
    await relaunched.goto(server.url);
    await eventually(() => isFinished(relaunched));
    assert.equal(await isPremium(contractor), true);
    await relaunched.close();
  });

  test('with no server nothing is charged, and a payment that it missed is sent again', async () => {
    const {page} = await openPaywall(server, {size: 'narrow', textScale: 2});
    await page.clock.install();
    await button(page, SUBSCRIBE).waitFor();
    await checkScreen(page, 'paywall-large');
    await choose(page, 'Premium monthly');
    await checkScreen(page, 'paywall-large-plans');
    const reconnect = await cutOff(page);
    await tap(page, SUBSCRIBE);
    await sees(page, "We can't check purchases right now");
    assert.deepEqual(await storeAccount(page), {});
    await reconnect();

    await onClaim(page, route => route.abort());
    await tap(page, SUBSCRIBE);
    await sees(page, 'Your payment is safe');
    assert.equal(await button(page, SUBSCRIBE).count(), 0);
    await checkScreen(page, 'paywall-unconfirmed');
    await page.unroute('**/entitlements');
    await page.clock.fastForward(30_000);
    await sees(page, 'Ends Feb 6, 2027');
    await seesNo(page, 'Your payment is safe');
    await page.close();
  });

  test('a purchase comes back after "Delete all data", and after a reinstall', async () => {
    const {page} = await openPaywall(server);
    await tap(page, SUBSCRIBE);
    await tap(page, 'Delete all data');
    await tap(page, 'Delete everything');
    await choose(page, 'Roofing');
    await page.getByLabel('Your ZIP code').fill('80202');
    await tap(page, 'Continue');
    await openTab(page, 'Settings');
    await sees(page, 'Ends Feb 6, 2027');

    // A new install, which is then signed in to the store account that paid.
    const {page: reinstalled, contractor} = await openAsContractor(server);
    await reinstalled.evaluate(
      account => localStorage.setItem('test-store', JSON.stringify(account)),
      await storeAccount(page),
    );
    await openTab(reinstalled, 'Settings');
    assert.equal(await isPremium(contractor), false);
    await tap(reinstalled, 'Restore purchases');
    await sees(reinstalled, 'Your purchases are restored.');
    assert.equal(await isPremium(contractor), true);
    await Promise.all([page.close(), reinstalled.close()]);
  });

  test('with no test store, as in production, the browser points to the phone app', async t => {
    const production = await startServer({rows: [noticeRow()], services: {stores: {}}});
    t.after(production.close);
    const {page} = await openPaywall(production);
    await sees(page, 'Purchases are made in the phone app');
    assert.equal(await shown(page, /test store|\$|Restore/i).count(), 0);
    await checkScreen(page, 'paywall-production');
    const [terms] = await Promise.all([
      page.context().waitForEvent('page'),
      page.getByRole('link', {name: 'Terms of use'}).click(),
    ]);
    await terms.waitForURL(`${production.url}/terms`);
    await page.context().close();
  });
});
