import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {noticeRow} from '../server/test/support/extract';
import {startServer} from '../server/test/support/server';
import {ADVISER_EMAIL, signInAdviser} from '../server/test/support/sign-in';
import {
  button,
  checkScreen,
  closeBrowser,
  cutOff,
  needsChromium,
  openAsContractor,
  openTab,
  sees,
  seesNo,
  tap,
} from './support/browser';

const COLLEAGUE = 'colleague@example.com';
const LINK = 'https://meet.example.com/j/8812345678?pwd=QmlkRmluZGVyQWR2aXNlckNhbGw';

describe('the schedule', needsChromium(), () => {
  let server, adviser;
  before(async () => {
    server = await startServer({
      rows: [noticeRow()],
      env: {ADVISER_EMAILS: `${ADVISER_EMAIL},${COLLEAGUE}`},
    });
    adviser = await signInAdviser(server);
  });
  after(() => closeBrowser().then(server.close));

  const publish = async startAt =>
    (await adviser.post('/adviser/slots', {startAt, meetingUrl: LINK})).body;
  async function openSchedule(options?) {
    const opened = await openAsContractor(server, options);
    await openTab(opened.page, 'Schedule');
    return opened;
  }
  async function book(page, time) {
    await tap(page, `Book ${time}`);
    await page.getByLabel('Your name').fill('Pat');
    await tap(page, 'Confirm booking');
  }

  test('samples are labelled, and go when an adviser publishes', async () => {
    const {page} = await openSchedule();
    await sees(page, 'No adviser will join');
    await checkScreen(page, 'schedule-samples');
    await adviser.delete(`/adviser/slots/${(await publish('2027-01-07T20:00:00Z')).id}`);
    await openTab(page, 'Settings');
    await openTab(page, 'Schedule');
    await sees(page, 'No open times this week.');
    await checkScreen(page, 'schedule-empty');
    await page.close();
  });

  test("a call is booked in the device's zone, found again offline, and cancelled", async () => {
    await publish('2027-01-09T02:30:00Z');
    await publish('2027-01-11T17:00:00Z');
    const {page} = await openSchedule();
    await sees(page, 'Friday, Jan 8');
    await tap(page, 'Book Fri, Jan 8, 7:30 PM MST');
    await tap(page, 'Confirm booking');
    await sees(page, 'Enter your name');
    await page.getByLabel('Topic (optional)').fill('Bid bonds');
    await checkScreen(page, 'schedule-form');
    await page.getByLabel('Your name').fill('Pat');
    await tap(page, 'Confirm booking');
    await sees(page, "You're booked");
    await checkScreen(page, 'schedule-booked');
    await page.evaluate('window.open = url => (window.opened = url)');
    await tap(page, 'Open meeting link');
    assert.equal(await page.evaluate('window.opened'), LINK);

    await tap(page, 'Back');
    await button(page, /^Book Mon/).waitFor();
    const reconnect = await cutOff(page);
    await openTab(page, 'Settings');
    await openTab(page, 'Schedule');
    await sees(page, "Can't reach the server");
    assert.equal(await button(page, /^Book /).count(), 0);
    await page.reload();
    await openTab(page, 'Schedule');
    await tap(page, /^Fri, Jan 8/);
    await sees(page, LINK);

    await reconnect();
    await tap(page, 'Cancel this call');
    await tap(page, 'Yes, cancel it');
    await seesNo(page, LINK);
    await tap(page, 'See open times');
    await button(page, 'Book Fri, Jan 8, 7:30 PM MST').waitFor();
    await page.close();
  });

  test('a lost reply is not "just taken", and the second call of the month offers Premium', async () => {
    await publish('2027-01-12T17:00:00Z');
    await publish('2027-01-12T18:00:00Z');
    const {page} = await openSchedule();
    let lost = false;
    await page.route('**/bookings', async route => {
      if (lost || route.request().method() !== 'POST') {
        return route.fallback();
      }
      lost = true;
      await route.fetch();
      await route.abort();
    });
    await book(page, 'Tue, Jan 12, 10:00 AM MST');
    await sees(page, "Can't reach the server");
    await tap(page, 'Confirm booking');
    await sees(page, "You're booked");
    await tap(page, 'Back');
    await button(page, /^Book Tue/).waitFor();
    await checkScreen(page, 'schedule');
    await book(page, 'Tue, Jan 12, 11:00 AM MST');
    await page.getByRole('heading', {name: 'Upgrade to Premium'}).first().waitFor();
    await page.close();
  });

  test("within two hours there is no cancelling, and the adviser's cancellation shows", async () => {
    await publish('2027-01-06T17:30:00Z');
    const {page, contractor} = await openSchedule({size: 'narrow', textScale: 2});
    await button(page, /^Book Wed/).waitFor();
    await checkScreen(page, 'schedule-large');
    await book(page, 'Wed, Jan 6, 10:30 AM MST');
    await sees(page, 'Cancelling closes 2 hours before');
    assert.equal(await button(page, 'Cancel this call').count(), 0);
    await checkScreen(page, 'schedule-booked-large');
    await adviser.delete(
      `/adviser/bookings/${(await contractor.get('/bookings')).body.bookings[0].id}`,
    );
    await tap(page, 'Back');
    await sees(page, 'Cancelled by the adviser');
    await page.close();
  });

  test('two advisers at one time are one choice, which outlasts one being taken and goes once booked', async () => {
    const startAt = '2027-01-20T17:00:00Z';
    const colleague = await signInAdviser(server, COLLEAGUE);
    await Promise.all([
      publish(startAt),
      colleague.post('/adviser/slots', {startAt, meetingUrl: LINK}),
    ]);
    const {page} = await openSchedule();
    await tap(page, 'Book Wed, Jan 20, 10:00 AM MST');
    const rival = await server.newContractor();
    const shownSlot = (await rival.get('/slots')).body.slots.find(slot =>
      slot.startAt.includes('01-20'),
    );
    const taken = await rival.post('/bookings', {slotId: shownSlot.id, contactName: 'Sam'});
    await page.getByLabel('Your name').fill('Pat');
    await tap(page, 'Confirm booking');
    await sees(page, "You're booked");
    await rival.delete(`/bookings/${taken.body.id}`);
    await publish('2027-01-21T17:00:00Z');
    await tap(page, 'Back');
    await sees(page, 'Thursday, Jan 21');
    assert.equal(await button(page, /^Book Wed, Jan 20/).count(), 0);
    await page.close();
  });
});
