import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {profiles} from '../server/src/profiles/tables';
import {noticeRow} from '../server/test/support/extract';
import {startServer} from '../server/test/support/server';
import {
  button,
  checkScreen,
  closeBrowser,
  needsChromium,
  openApp,
  sees,
  tap,
} from './support/browser';

describe('first-run setup', needsChromium(), () => {
  let server;
  before(async () => (server = await startServer({rows: [noticeRow()]})));
  after(() => closeBrowser().then(server.close));

  const profileCount = () => server.db.$count(profiles);
  const seesBids = page => page.getByRole('tab', {name: 'Bids', selected: true}).waitFor();
  async function fillIn(page, zip = '80202') {
    await page.getByRole('radio', {name: 'Roofing'}).click();
    await page.getByLabel('Your ZIP code').fill(zip);
  }

  test('names the city for a ZIP however it is pasted, and refuses an unknown one', async () => {
    const page = await openApp(server);
    for (const [typed, city] of [
      [' 80202 ', 'Denver, CO'],
      ['02108', 'Boston, MA'],
      ['80202-1234', 'Denver, CO'],
    ]) {
      await fillIn(page, typed);
      await sees(page, city);
    }
    await checkScreen(page, 'onboarding');
    await fillIn(page, '00000');
    await sees(page, "We couldn't find that ZIP");
    assert.ok(await button(page, 'Continue').isDisabled());
    await checkScreen(page, 'onboarding-unknown-zip');
  });

  test('asks for the trade when only the ZIP is given', async () => {
    const page = await openApp(server);
    await page.getByLabel('Your ZIP code').fill('80202');
    await page.keyboard.press('Enter');
    await sees(page, 'Pick your trade');
  });

  test('a double tap makes one profile', async () => {
    const page = await openApp(server);
    const atFirst = await profileCount();
    await fillIn(page);
    await button(page, 'Continue').evaluate(element => [element.click(), element.click()]);
    await seesBids(page);
    assert.equal(await profileCount(), atFirst + 1);
  });

  test('offline it offers a retry, which works once back online', async () => {
    const page = await openApp(server);
    await fillIn(page);
    await page.context().setOffline(true);
    await tap(page, 'Continue');
    await sees(page, "You're offline");
    await button(page, 'Try again').waitFor();
    await checkScreen(page, 'onboarding-offline');
    await page.context().setOffline(false);
    await tap(page, 'Try again');
    await seesBids(page);
  });

  test('a kill between its two requests resumes with the same profile', async () => {
    const page = await openApp(server);
    const atFirst = await profileCount();
    await fillIn(page);
    await page.route('**/me', route => route.abort());
    await tap(page, 'Continue');
    await button(page, 'Try again').waitFor();
    await page.unroute('**/me');
    await page.reload();
    await fillIn(page);
    await tap(page, 'Continue');
    await seesBids(page);
    assert.equal(await profileCount(), atFirst + 1);
  });

  test('with the keyboard up, the field and the button stay in view', async () => {
    const page = await openApp(server, {size: 'narrow'});
    await fillIn(page, '8020');
    await page.setViewportSize({width: 320, height: 310});
    await page.waitForFunction(() =>
      [document.querySelector('input'), document.querySelector('[aria-label=Continue]')]
        .map(element => element.getBoundingClientRect())
        .every(({top, bottom}) => top >= 0 && bottom <= window.innerHeight),
    );
    await checkScreen(page, 'onboarding-keyboard');
  });
});
