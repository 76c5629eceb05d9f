import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {startLive, versionOf} from '../server/test/feed/support';
import {noticeRow} from '../server/test/support/extract';
import {unlockCoach} from '../server/test/support/fake-model';
import {startFakeSam} from '../server/test/support/fake-sam';
import {ADVISER_EMAIL, signInAdviser} from '../server/test/support/sign-in';
import {
  checkScreen,
  closeBrowser,
  needsChromium,
  openAsContractor,
  openTab,
  sees,
  seesNo,
  tap,
} from './support/browser';

const [moved, dropped] = [noticeRow(), noticeRow({Title: 'Re-roof clinic'})];

describe('screens keep up with the server', needsChromium(), () => {
  let sam, server;
  before(async () => {
    sam = await startFakeSam([moved, dropped]);
    server = await startLive(sam, {env: {ADVISER_EMAILS: ADVISER_EMAIL}});
  });
  after(() => closeBrowser().then(server.close).then(sam.close));

  test('Saved shows a new deadline and a cancellation when it comes to the front', async () => {
    const {page, contractor} = await openAsContractor(server);
    await Promise.all([moved, dropped].map(row => contractor.put(`/saved/${row.NoticeId}`)));
    await page.reload();
    await tap(page, 'Show saved bids');
    await sees(page, 'Re-roof clinic');
    await openTab(page, 'Settings');
    sam.publish([
      ...[moved, versionOf(moved, {ResponseDeadLine: '2027-02-17T14:00:00-07:00'})],
      ...[
        dropped,
        versionOf(dropped, {
          Title: 'CANCELLED: Re-roof clinic',
          Description: 'This solicitation is cancelled.',
        }),
      ],
    ]);
    await server.refresh();
    await openTab(page, 'Bids');
    await sees(page, /Feb 17/);
    await sees(page, /^Cancelled/);
    await page.close();
  });

  test('after an outage that the phone did not notice, what failed loads and its errors go', async () => {
    const {page} = await openAsContractor(server);
    await page.clock.install();
    await openTab(page, 'Settings');
    await tap(page, /^Link an email/);
    const refuse = route => route.abort();
    const outage = async whileDown => {
      await page.route('**', refuse);
      await whileDown();
      await sees(page, "Can't reach the server");
      await Promise.all([
        page.waitForEvent('requestfailed', request => request.url().endsWith('/health')),
        page.clock.fastForward(4000),
      ]);
      await page.unroute('**', refuse);
      await page.clock.fastForward(4000);
      await seesNo(page, "Can't reach the server");
    };
    await page.getByLabel('Your email').fill('pat@example.com');
    await outage(() => tap(page, 'Email me a code'));
    await tap(page, 'Back');
    await outage(() => openTab(page, 'Schedule'));
    await sees(page, 'No adviser will join');
    await page.close();
  });

  test("an adviser's cancellation and the end of Premium show on the screen in front, until dismissed", async () => {
    const adviser = await signInAdviser(server);
    const {page, contractor} = await openAsContractor(server);
    const purchase = {
      source: 'local',
      productId: 'premium_monthly',
      receipt: `local:${crypto.randomUUID()}`,
    };
    await contractor.post('/entitlements', purchase);
    const slot = await adviser.publish(30);
    const booking = (await contractor.post('/bookings', {slotId: slot.id, contactName: 'Pat'}))
      .body;
    await page.clock.install();
    await page.reload();
    await page.waitForFunction(() => /hadPremium":"true/.test(localStorage['persist:plan']));

    await adviser.delete(`/adviser/bookings/${booking.id}`);
    await contractor.post('/test-store/events', {receipt: purchase.receipt, event: 'expired'});
    await page.clock.fastForward(60_000);
    await sees(page, 'The adviser cancelled your call on Thu, Jan 7');
    await checkScreen(page, 'notice-cancelled-call');
    await openTab(page, 'Registration');
    await tap(page, 'OK');
    await sees(page, 'Your Premium has ended');
    await tap(page, 'OK');
    await seesNo(page, 'Your Premium has ended');

    // Bought elsewhere, so this device's store has nothing to restore.
    await unlockCoach(contractor);
    await page.reload();
    await openTab(page, 'Settings');
    await tap(page, 'Restore purchases');
    await sees(page, 'Your profile already has its purchase');
    assert.equal(await page.getByText(/adviser cancelled|Premium has ended/).count(), 0);
    await openTab(page, 'Bids');
    await openTab(page, 'Settings');
    await seesNo(page, 'Your profile already has its purchase');
    await page.close();
  });
});
