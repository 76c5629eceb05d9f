import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {startServer} from '../server/test/support/server';
import {mailedCode, signIn} from '../server/test/support/sign-in';
import {
  checkScreen,
  closeBrowser,
  needsChromium,
  openApp,
  openTab,
  sees,
  tap,
} from './support/browser';

describe('the terms, privacy and deletion pages', needsChromium(), () => {
  let server;
  before(async () => {
    const env = {OPERATOR_NAME: 'Example LLC', OPERATOR_EMAIL: 'help@example.com'};
    server = await startServer({rows: [], env});
  });
  after(() => closeBrowser().then(server.close));

  test('they fit a narrow phone at 200% text, and lead to deletion without the app', async () => {
    const email = 'pat@example.com';
    const phone = await signIn(server, email, await server.newContractor());
    const page = await openApp({url: `${server.url}/terms`}, {size: 'narrow', textScale: 2});
    for (const name of ['Terms of use', 'Privacy policy', 'Delete your data']) {
      await page.getByRole('navigation').getByRole('link', {name}).click();
      await page.getByRole('heading', {name, level: 1}).waitFor();
      assert.ok(await page.evaluate('document.documentElement.scrollWidth <= innerWidth'), name);
      await checkScreen(page, name.toLowerCase().replaceAll(' ', '-'));
    }

    await page.getByRole('link', {name: /in this browser/}).click();
    await tap(page, 'Sign in with a linked email');
    await page.getByLabel('Your email').fill(email);
    await tap(page, 'Email me a code');
    await sees(page, 'We sent a code');
    await page.getByLabel('6-digit code').fill(mailedCode(server, email));
    await tap(page, 'Confirm');
    await openTab(page, 'Settings');
    await tap(page, 'Delete all data');
    await tap(page, 'Delete everything');
    await sees(page, 'Federal jobs in your trade');
    assert.equal((await phone.get('/me')).status, 401);
  });
});
