import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {noticeRow} from '../server/test/support/extract';
import {eventually} from '../server/test/support/scratch';
import {startServer} from '../server/test/support/server';
import {mailedCode, signIn} from '../server/test/support/sign-in';
import {
  checkScreen,
  closeBrowser,
  cutOff,
  needsChromium,
  openApp,
  openAsContractor,
  openTab,
  sees,
  tap,
} from './support/browser';

describe('settings', needsChromium(), () => {
  let server;
  before(async () => (server = await startServer({rows: [noticeRow()]})));
  after(() => closeBrowser().then(server.close));

  async function openSettings(options?) {
    const opened = await openAsContractor(server, options);
    await openTab(opened.page, 'Settings');
    return opened;
  }
  async function askForCode(page, email) {
    await page.getByLabel('Your email').fill(email);
    await tap(page, 'Email me a code');
    await sees(page, `We sent a code to ${email}`);
    return mailedCode(server, email);
  }
  async function confirm(page, code) {
    await page.getByLabel('6-digit code').fill(code);
    await tap(page, 'Confirm');
  }

  test('details are saved as typed, and unsaved ones are not dropped without asking', async () => {
    const {page, contractor} = await openSettings();
    await checkScreen(page, 'settings');
    await tap(page, 'Edit details');
    const pick = name => page.getByRole('checkbox', {name}).click();
    await pick('Roofing');
    await sees(page, 'Pick at least one trade');
    for (const trade of ['Welding', 'Fencing', 'HVAC', 'General']) {
      await pick(trade);
    }
    await sees(page, 'Pick 3 trades at most');
    await pick('General');
    await pick('HUBZone');
    await page.getByLabel('Your ZIP code').fill('00000');
    await page.getByLabel('Crew size').fill('5 people');
    await page.getByLabel('Bonding capacity').fill('lots');
    await tap(page, 'Save');
    await sees(page, 'Enter dollars, such as 150k');
    await sees(page, "We couldn't find that ZIP");
    await checkScreen(page, 'settings-edit');
    await tap(page, 'Back');
    await tap(page, 'Keep editing');
    await page.getByLabel('Your ZIP code').fill('02108-1234');
    await page.getByLabel('Bonding capacity').fill('150k');
    await tap(page, 'Save');
    await sees(page, '02108 · Boston, MA');
    await sees(page, '$150,000');
    await eventually(async () => (await contractor.get('/me')).body.bondingCapacityUsd === 150_000);
    await eventually(async () => (await contractor.get('/me')).body.certifications);
    const {trades, zip, crewSize, certifications} = (await contractor.get('/me')).body;
    assert.deepEqual(
      [trades, zip, crewSize, certifications],
      [['welding', 'fencing', 'hvac'], '02108', 5, ['hubzone']],
    );
    await sees(page, 'Welding, Fencing, HVAC');

    await tap(page, 'Edit details');
    await page.getByLabel('Crew size').fill('9');
    await tap(page, 'Back');
    await tap(page, 'Leave');
    await tap(page, /^About/);
    await sees(page, 'Not a government app');
    await checkScreen(page, 'settings-about');
    await page.close();
  });

  test('after a lost reply, putting the old ZIP back really saves it', async () => {
    const {page, contractor} = await openSettings();
    await tap(page, 'Edit details');
    await page.getByLabel('Your ZIP code').fill('02108');
    const loseReply = route =>
      route.request().method() === 'PATCH'
        ? route.fetch().then(() => route.abort())
        : route.fallback();
    await page.route('**/me', loseReply);
    await tap(page, 'Save');
    await sees(page, "Can't reach the server");
    await page.unroute('**/me', loseReply);
    await page.getByLabel('Your ZIP code').fill('80202');
    await tap(page, 'Save');
    await sees(page, 'Your details are saved');
    assert.equal((await contractor.get('/me')).body.zip, '80202');
    await page.close();
  });

  test('linking joins an earlier profile, through a wrong code, a restart and a lost reply', async () => {
    const email = 'pat@example.com';
    const earlier = await signIn(server, email, await server.newContractor());
    await earlier.put('/registration/1', {status: 'done'});
    const {page, contractor} = await openSettings();
    await contractor.put('/registration/2', {status: 'done'});
    await tap(page, /^Link an email/);
    const code = await askForCode(page, email);
    await confirm(page, code === '000000' ? '000001' : '000000');
    await sees(page, "That code isn't right");
    await checkScreen(page, 'settings-code');
    await page.reload();
    await openTab(page, 'Settings');
    await tap(page, /^Link an email/);
    await confirm(page, code);
    await sees(page, 'Bring in what is on this device?');
    await page.route('**/sessions/link', route => route.fetch().then(() => route.abort()), {
      times: 1,
    });
    await tap(page, 'Yes, bring it in');
    await sees(page, "Can't reach the server");
    await tap(page, 'Yes, bring it in');
    await sees(page, 'Signed in as');
    await openTab(page, 'Registration');
    await sees(page, '2/7');
    await page.close();
  });

  test('a second device signs in from the first screen; a new address goes on to set up', async () => {
    await signIn(server, 'sam@example.com', await server.newContractor({zip: '02108'}));
    const page = await openApp(server);
    await tap(page, 'Sign in with a linked email');
    await checkScreen(page, 'sign-in');
    await confirm(page, await askForCode(page, 'new@example.com'));
    await sees(page, 'Nothing is saved under this email yet');
    await tap(page, 'Sign in with a linked email');
    await confirm(page, await askForCode(page, 'sam@example.com'));
    await openTab(page, 'Settings');
    await sees(page, '02108 · Boston, MA');
    await page.close();
  });

  test('deleting warns about subscriptions, and deletes nothing without the server', async () => {
    const {page, contractor} = await openSettings({size: 'narrow', textScale: 2});
    await checkScreen(page, 'settings-large');
    const reconnect = await cutOff(page);
    await tap(page, 'Delete all data');
    await sees(page, 'This does not cancel a subscription');
    await tap(page, 'Delete everything');
    await sees(page, 'Nothing was deleted');
    await checkScreen(page, 'settings-delete-large');
    assert.equal((await contractor.get('/me')).status, 200);
    await reconnect();
    await tap(page, 'Delete everything');
    await sees(page, 'Federal jobs in your trade');
    assert.equal((await contractor.get('/me')).status, 401);
    await page.close();
  });

  test('a damaged reply on the device crashes to "Try again", which heals it', async () => {
    const {page} = await openSettings();
    await page.route('**/bookings', route => route.fulfill({json: {bookings: [null]}}));
    await openTab(page, 'Schedule');
    await sees(page, 'Something went wrong');
    await checkScreen(page, 'crash');
    await page.unroute('**/bookings');
    await tap(page, 'Try again');
    await openTab(page, 'Schedule');
    await sees(page, 'No adviser will join');
    await page.close();
  });
});
