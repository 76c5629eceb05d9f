import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {noticeRow} from '../server/test/support/extract';
import {startServer} from '../server/test/support/server';
import {ADVISER_EMAIL, mailedCode, signInAdviser} from '../server/test/support/sign-in';
import {
  checkScreen,
  closeBrowser,
  needsChromium,
  openApp,
  sees,
  seesNo,
  tap,
} from './support/browser';

describe('the adviser console', needsChromium(), () => {
  let server, adviser;
  before(async () => {
    server = await startServer({rows: [noticeRow()], env: {ADVISER_EMAILS: ADVISER_EMAIL}});
    adviser = await signInAdviser(server);
  });
  after(() => closeBrowser().then(server.close));

  const show = (page, name) => page.getByRole('radio', {name}).click();

  test('an adviser signs in with no trade or ZIP, and signs out', async () => {
    const page = await openApp(server);
    await tap(page, 'Sign in with a linked email');
    await page.getByLabel('Your email').fill(ADVISER_EMAIL);
    await tap(page, 'Email me a code');
    await sees(page, 'We sent a code');
    await page.getByLabel('6-digit code').fill(mailedCode(server, ADVISER_EMAIL));
    await tap(page, 'Confirm');
    await sees(page, 'No bookings yet');
    await show(page, 'Account');
    await tap(page, 'Sign out');
    await tap(page, 'Yes, sign out');
    await sees(page, 'Federal jobs in your trade');
    await page.close();
  });

  test('a slot is refused with its reason, published at the time shown, and withdrawn', async () => {
    await adviser.post('/adviser/slots', {
      startAt: '2027-01-14T17:15:00Z',
      meetingUrl: 'https://example.com/1',
    });
    const page = await openApp(server, {token: adviser.token, timezoneId: 'America/New_York'});
    await tap(page, 'New slot');
    await page.getByLabel('Meeting link').fill('meet.example.com/abc');
    await tap(page, 'Publish slot');
    await sees(page, 'starting with https://');
    await page.getByLabel('Meeting link').fill('https://meet.example.com/abc');
    await tap(page, '5');
    await tap(page, 'Publish slot');
    await sees(page, 'That time has already passed');
    await tap(page, '14');
    await sees(page, 'Thu, Jan 14, 10:00 AM EST');
    await seesNo(page, 'That time has already passed');
    await checkScreen(page, 'adviser-new-slot');

    for (const choice of [':45', '12', 'PM', ':00']) {
      await page.getByRole('radio', {name: choice, exact: true}).click();
    }
    await sees(page, 'Thu, Jan 14, 12:00 PM EST');
    await tap(page, 'Publish slot');
    await sees(page, 'That overlaps another of your slots');
    await tap(page, '30 minutes earlier');
    await tap(page, 'Publish slot');
    await sees(page, 'The slot is published');
    await sees(page, 'https://meet.example.com/abc');
    await checkScreen(page, 'adviser-slots');
    const starts = async () => (await adviser.get('/slots')).body.slots.map(({startAt}) => startAt);
    assert.deepEqual(await starts(), ['2027-01-14T16:30:00.000Z', '2027-01-14T17:15:00.000Z']);

    await page.getByRole('button', {name: 'Withdraw'}).first().click();
    await tap(page, 'Yes, withdraw it');
    await page.getByText('https://meet.example.com/abc').waitFor({state: 'detached'});
    assert.deepEqual(await starts(), ['2027-01-14T17:15:00.000Z']);

    await tap(page, 'Withdraw');
    const contractor = await server.newContractor();
    const [{id: slotId}] = (await adviser.get('/slots')).body.slots;
    await contractor.post('/bookings', {slotId, contactName: 'Sam'});
    await tap(page, 'Yes, withdraw it');
    await sees(page, /^Booked$/);
    await sees(page, 'Someone has booked that time');
    await contractor.delete('/me');
    await page.close();
  });

  test('bookings show who is calling and can be cancelled, and reported answers can be read', async () => {
    const contractor = await server.newContractor();
    await contractor.put('/registration/1', {status: 'done'});
    await contractor.post('/bookings', {
      slotId: (await adviser.publish(30)).id,
      contactName: 'Pat',
      topic: 'Bid bonds',
    });
    const answer = (await contractor.post('/coach', {text: 'What is a bid bond?'})).body;
    assert.ok((await contractor.post(`/coach/messages/${answer.id}/report`)).status < 300);
    const page = await openApp(server, {token: adviser.token});
    await sees(page, 'Roofing · Denver, CO 80202');
    await sees(page, '1/7 steps done');
    await checkScreen(page, 'adviser-bookings');
    await tap(page, 'Cancel booking');
    await tap(page, 'Yes, cancel it');
    await sees(page, 'Cancelled by the adviser');
    await show(page, 'Reports');
    await sees(page, 'What is a bid bond?');
    assert.equal(await page.getByText('**').count(), 0);
    await checkScreen(page, 'adviser-reports');
    await page.close();
  });

  test('the calendar shows the month of the chosen day, and a call that has ended cannot be cancelled', async () => {
    const contractor = await server.newContractor();
    const startAt = '2027-01-31T15:00:00Z';
    const slot = await adviser.post('/adviser/slots', {
      startAt,
      meetingUrl: 'https://example.com/2',
    });
    await contractor.post('/bookings', {slotId: slot.body.id, contactName: 'Lee'});
    server.clock.set('2027-01-31T16:00:00Z');
    const page = await openApp(server, {token: adviser.token});
    await sees(page, /^Ended$/);
    assert.equal(await page.getByRole('button', {name: 'Cancel booking'}).count(), 0);
    await tap(page, 'New slot');
    await sees(page, 'Mon, Feb 1, 10:00 AM');
    await page.getByRole('radio', {name: ':30'}).click();
    await tap(page, '10');
    await sees(page, 'Wed, Feb 10, 10:30 AM');
    await page.getByTestId('btn-next').click();
    await tap(page, '31');
    await sees(page, 'Wed, Mar 31, 10:30 AM');
    await page.close();
  });

  test('it holds on a small phone with large text, and closes when the role is taken away', async () => {
    const page = await openApp(server, {token: adviser.token, size: 'narrow', textScale: 2});
    await sees(page, 'Adviser console');
    await checkScreen(page, 'adviser-large');
    await tap(page, 'New slot');
    await tap(page, '20');
    await checkScreen(page, 'adviser-new-slot-large');
    await tap(page, 'Back');
    server.services.settings.adviserEmails = [];
    await show(page, 'Reports');
    await sees(page, 'Federal jobs in your trade');
    await page.close();
  });
});
