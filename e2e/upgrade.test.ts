import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {FIRST_RELEASE, startOnFirstRelease} from '../server/test/support/first-release';
import {eventually} from '../server/test/support/scratch';
import {
  closeBrowser,
  cutOff,
  needsChromium,
  openApp,
  openTab,
  sees,
  shown,
  tap,
} from './support/browser';

describe('a phone that the first release wrote', needsChromium(), () => {
  let server;
  before(async () => (server = await startOnFirstRelease()));
  after(() => closeBrowser().then(server.close));

  test('opens whole with no signal, and then sends what it had not sent', async () => {
    const storageState = {cookies: [], origins: [{...FIRST_RELEASE.phone, origin: server.url}]};
    const page = await openApp({url: `${server.url}/health`}, {storageState});
    // A kept list lasts a day by the phone's own clock.
    const kept = /"dataUpdatedAt\\*":(\d+)/.exec(JSON.stringify(FIRST_RELEASE.phone));
    await page.clock.setSystemTime(Number(kept[1]) + 60_000);
    const reconnect = await cutOff(page);
    await page.goto(server.url);
    await sees(page, 'Scored: No-go');
    await shown(page, 'Replace TPO roof, Building 41').first().click();
    await sees(page, /Jan 12/);
    await openTab(page, 'Coach');
    await sees(page, 'When is the site visit?');
    await tap(page, 'Back');
    await openTab(page, 'Coach');
    assert.equal(
      await page.getByRole('textbox', {name: 'Ask the Coach'}).inputValue(),
      'Half a question about',
    );
    await openTab(page, 'Registration');
    await sees(page, '2/7');

    await reconnect();
    await eventually(async () => {
      const {steps} = (await server.contractor.get('/registration')).body;
      return (
        steps.map(({status, notes}) => `${status}: ${notes}`).join() ===
        'done: Ask the bank,done: Written with no signal'
      );
    });
    await page.close();
  });
});
