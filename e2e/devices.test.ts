import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {noticeRow} from '../server/test/support/extract';
import {eventually} from '../server/test/support/scratch';
import {startServer} from '../server/test/support/server';
import {mailedCode, signIn} from '../server/test/support/sign-in';
import {
  button,
  checkScreen,
  closeBrowser,
  cutOff,
  needsChromium,
  openApp,
  openAsContractor,
  openTab,
  sees,
  shown,
  SIZES,
  tap,
} from './support/browser';

describe('several devices and several people', needsChromium(), () => {
  let server;
  before(async () => (server = await startServer({rows: [noticeRow()]})));
  after(() => closeBrowser().then(server.close));

  const firstStep = async contractor => (await contractor.get('/registration')).body.steps[0];
  async function confirm(page, email) {
    await page.getByLabel('6-digit code').fill(mailedCode(server, email));
    await tap(page, 'Confirm');
  }

  test('progress that never loaded is not shown as none, and an unsent draft joins the other note', async () => {
    const contractor = await server.newContractor();
    await contractor.put('/registration/1', {status: 'done', notes: 'From the tablet'});
    const page = await openApp(server, {token: contractor.token, path: '/health'});
    const refuse = route => route.abort();
    await page.route('**/registration', refuse);
    await page.goto(server.url);
    await sees(page, 'Replace TPO roof');
    const reconnect = await cutOff(page);
    await page.unroute('**/registration', refuse);
    await openTab(page, 'Registration');
    await sees(page, 'Your progress has not loaded');
    await sees(page, 'Step 1 · Not loaded');
    assert.equal(await shown(page, '0/7').count(), 0);
    await checkScreen(page, 'registration-not-loaded');
    await tap(page, 'Continue');
    await tap(page, 'Start');
    await page.getByLabel('Your notes').fill('From the phone');
    await page.reload();
    await openTab(page, 'Registration');

    await reconnect();
    await sees(page, 'Both changes are kept');
    await sees(page, '1/7');
    const {status, notes} = await firstStep(contractor);
    assert.deepEqual([status, notes], ['done', 'From the tablet\nFrom the phone']);
    await page.close();
  });

  test("a guest signs in without the owner's data or purchase, which come back on signing out", async () => {
    const email = 'guest@example.com';
    const guest = await signIn(
      server,
      email,
      await server.newContractor({trade: 'hvac', zip: '02108'}),
    );
    const {page, contractor: owner} = await openAsContractor(server);
    await openTab(page, 'Coach');
    await page.getByRole('textbox', {name: 'Ask the Coach'}).fill('Half a question');
    await openTab(page, 'Settings');
    await tap(page, 'Get Premium');
    await tap(page, /^Subscribe for/);
    await tap(page, /^Link an email/);
    await owner.post('/sessions/link', {email});
    await page.getByLabel('Your email').fill(email);
    await tap(page, 'I have a code');
    await confirm(page, email);
    await sees(page, 'HVAC near 02108, which takes the place of Roofing near 80202');
    await sees(page, 'This device holds a purchase');
    await page.setViewportSize(SIZES.narrow);
    await checkScreen(page, 'sign-in-bring-in');
    await tap(page, 'No, leave it');
    await sees(page, /Boston/);
    await page.reload();
    await openTab(page, 'Coach');
    assert.equal(await page.getByRole('textbox', {name: 'Ask the Coach'}).inputValue(), '');
    await openTab(page, 'Settings');
    await button(page, 'Get Premium').waitFor();
    await tap(page, 'Sign out');
    await tap(page, 'Yes, sign out');

    await sees(page, /Denver/);
    await openTab(page, 'Coach');
    await sees(page, 'Unlimited questions');
    assert.equal(
      await page.getByRole('textbox', {name: 'Ask the Coach'}).inputValue(),
      'Half a question',
    );
    assert.equal((await guest.get('/me')).body.premium, false);
    await page.close();
  });

  test('the email is changed, a lost phone is signed out, and an open device sees its account deleted', async () => {
    const {page, contractor} = await openAsContractor(server);
    await signIn(server, 'old@example.com', contractor);
    const lost = await signIn(server, 'old@example.com');
    await page.clock.install();
    await page.reload();
    await openTab(page, 'Settings');
    await tap(page, 'Change email');
    await page.getByLabel('Your email').fill('new@example.com');
    await tap(page, 'Email me a code');
    await sees(page, 'We sent a code');
    await confirm(page, 'new@example.com');
    await sees(page, /^new@example.com$/);
    await tap(page, 'Sign out other devices');
    await tap(page, 'Yes, sign them out');
    await eventually(async () => (await lost.get('/me')).status === 401);
    await sees(page, 'Your other devices are signed out');
    await checkScreen(page, 'settings-account');

    await contractor.delete('/me');
    await page.clock.fastForward(60_000);
    await sees(page, 'Federal jobs in your trade');
    await page.close();
  });
});
