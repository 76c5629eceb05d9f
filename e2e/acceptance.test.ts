import assert from 'node:assert/strict';
import {after, before, beforeEach, describe, test} from 'node:test';
import {DAY_MS} from '../core/src/units/time';
import {profiles} from '../server/src/profiles/tables';
import {mentionsOf} from '../server/test/accounts/everything';
import {noticeRow} from '../server/test/support/extract';
import {FAKE_ANSWER, startFakeModel} from '../server/test/support/fake-model';
import {startServer} from '../server/test/support/server';
import {
  ask,
  button,
  closeBrowser,
  cutOff,
  needsChromium,
  openApp,
  openAsContractor,
  openTab,
  sees,
  seesNo,
  shown,
  tap,
} from './support/browser';

const NEAR = noticeRow({Title: 'Near roof', PopCity: 'Bennett', PopZip: '80102'});
const FAR = noticeRow({
  Title: 'Far roof',
  PopCity: 'Trinidad',
  PopZip: '81082',
  ResponseDeadLine: '2027-01-06T17:00:00-07:00',
});

describe('acceptance checks', needsChromium(), () => {
  let server, model;
  before(async () => {
    model = await startFakeModel();
    server = await startServer({rows: [NEAR, FAR], env: model.env});
  });
  beforeEach(() => model.reset());
  after(() => closeBrowser().then(server.close).then(model.close));

  const choose = (page, name) => page.getByRole('radio', {name}).click();
  async function markThreeStepsDone(page) {
    await openTab(page, 'Registration');
    for (const stepNo of [1, 2, 3]) {
      await tap(page, new RegExp(`^Step ${stepNo}`));
      await tap(page, 'Mark done');
    }
  }

  test('1. Onboarding', async () => {
    const page = await openApp(server);
    await choose(page, 'Roofing');
    await page.getByLabel('Your ZIP code').fill('80202');
    await tap(page, 'Continue');
    await page.getByRole('tab', {name: 'Bids', selected: true}).waitFor();
    await sees(page, 'Near roof');
    assert.equal(await shown(page, /sign in/i).count(), 0);
    const stored = await server.db
      .select({trade: profiles.trade, zip: profiles.zip})
      .from(profiles);
    assert.deepEqual(stored, [{trade: 'roofing', zip: '80202'}]);
  });

  test('2. Invalid ZIP', async () => {
    const page = await openApp(server);
    await choose(page, 'Roofing');
    await page.getByLabel('Your ZIP code').fill('8020');
    await sees(page, 'Enter a 5-digit ZIP');
    assert.ok(await button(page, 'Continue').isDisabled());
  });

  test('3. Radius filter', async () => {
    const {page} = await openAsContractor(server, {profile: {radiusMiles: 250}});
    await sees(page, '30 mi');
    await sees(page, '180 mi');
    await cutOff(page);
    await choose(page, /^50 miles/);
    await seesNo(page, 'Far roof');
    await sees(page, 'Near roof');
  });

  test('4. Expired bids', async () => {
    const {page} = await openAsContractor(server, {profile: {radiusMiles: 250}});
    await sees(page, 'Far roof');
    await cutOff(page);
    // A reply that was still on its way would set the app's clock back to the server's.
    await page.reload();
    await sees(page, 'Far roof');
    await page.clock.install({time: Date.now() + DAY_MS * 0.9});
    await page.reload();
    await sees(page, 'Near roof');
    assert.equal(await shown(page, 'Far roof').count(), 0);
  });

  for (const size of ['phone', 'wide']) {
    test(`5. Scorecard No-go, at ${size} size`, async () => {
      const {page} = await openAsContractor(server, {size});
      await tap(page, /Near roof/);
      await tap(page, 'Score this bid');
      for (const [index, answer] of [/^Yes/, /^Yes/, /^No\b/, /^Yes/].entries()) {
        await sees(page, `${index + 1} of 4`);
        await choose(page, answer);
        await tap(page, 'Confirm');
      }
      await sees(page, /^No-go$/);
      await sees(page, 'in the way: Bonding');
      await tap(page, 'Save');
      await sees(page, 'Scored: No-go');
      await tap(page, 'Back');
      await button(page, /Near roof.*Scored: No-go/).waitFor();
    });
  }

  test('6. Registration resume', async () => {
    const {page} = await openAsContractor(server);
    await markThreeStepsDone(page);
    await page.reload();
    await openTab(page, 'Registration');
    await sees(page, '3/7');
    assert.equal(
      await page.getByRole('progressbar', {name: 'Steps done'}).getAttribute('aria-valuenow'),
      '3',
    );
    await tap(page, 'Continue');
    await sees(page, 'Step 4 of 7');
  });

  test('7. Coach context', async () => {
    const {page} = await openAsContractor(server);
    await markThreeStepsDone(page);
    await openTab(page, 'Bids');
    await tap(page, /Near roof/);
    await sees(page, 'Overview');
    await openTab(page, 'Coach');
    await ask(page, 'What should I do next?');
    await tap(page, 'Allow');
    await sees(page, FAKE_ANSWER);
    for (const part of [/roofing/i, /\bCO\b/, /3\/7/, new RegExp(NEAR.NoticeId)]) {
      assert.match(model.requests[0].prompt, part);
    }
  });

  test('8. Free Coach limit', async () => {
    const {page, contractor} = await openAsContractor(server);
    await contractor.post('/coach/consent', {granted: true});
    await openTab(page, 'Coach');
    for (let asked = 0; asked < 5; asked++) {
      await ask(page, 'What is a bid bond?');
      await shown(page, FAKE_ANSWER).nth(asked).waitFor();
    }
    await ask(page, 'What is a payment bond?');
    await page
      .getByRole('heading', {name: /Premium/})
      .first()
      .waitFor();
    assert.equal(model.requests.length, 5);
  });

  test('9. Double booking', async () => {
    const devices = await Promise.all([openAsContractor(server), openAsContractor(server)]);
    for (const {page} of devices) {
      await openTab(page, 'Schedule');
      await button(page, /^Book /)
        .first()
        .click();
      await page.getByLabel('Your name').fill('Pat');
    }
    const outcomes = await Promise.all(
      devices.map(async ({page}) => {
        await tap(page, 'Confirm booking');
        return shown(page, /^(You're booked|That time was just taken)$/)
          .first()
          .innerText();
      }),
    );
    assert.deepEqual(outcomes.sort(), ['That time was just taken', "You're booked"]);
  });

  test('10. Offline bids', async () => {
    const {page} = await openAsContractor(server, {serviceWorkers: 'allow'});
    await sees(page, 'Near roof');
    await page.evaluate(() => navigator.serviceWorker.ready);
    await page.context().setOffline(true);
    await page.reload();
    await sees(page, 'Near roof');
    await sees(page, /Updated Jan 6, 9:\d\d AM/);
  });

  test('11. Delete data', async () => {
    const {page, contractor} = await openAsContractor(server);
    const [slot] = (await contractor.get('/slots')).body.slots;
    await contractor.post('/bookings', {slotId: slot.id, contactName: 'Pat'});
    await contractor.post('/coach/consent', {granted: true});
    await contractor.post('/coach', {text: 'What is a bid bond?'});
    const held = await mentionsOf(server.db, contractor.profile.id);
    assert.deepEqual([held.profiles, held.coach_threads, held.bookings], [1, 1, 1]);

    await openTab(page, 'Settings');
    await tap(page, 'Delete all data');
    await tap(page, 'Delete everything');
    await page.getByLabel('Your ZIP code').waitFor();
    assert.deepEqual(await mentionsOf(server.db, contractor.profile.id), {});
  });
});
