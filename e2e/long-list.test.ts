import assert from 'node:assert/strict';
import {test} from 'node:test';
import {noticeRow} from '../server/test/support/extract';
import {eventually} from '../server/test/support/scratch';
import {startServer} from '../server/test/support/server';
import {scoreAndSave} from './support/bid-page';
import {button, closeBrowser, needsChromium, openAsContractor, sees, tap} from './support/browser';

test(
  'Back to a long list keeps its place, draws only a few cards, and shrinks without an error',
  needsChromium(),
  async t => {
    const rows = Array.from({length: 300}, (_none, index) =>
      noticeRow({
        Title: `Replace roof ${index}, north side`,
        ResponseDeadLine: new Date(Date.UTC(2027, 1, 1, index))
          .toISOString()
          .replace('.000Z', '-07:00'),
      }),
    );
    const server = await startServer({rows});
    t.after(() => closeBrowser().then(server.close));
    const {page} = await openAsContractor(server);
    const drawn = () => page.locator('#bid-list').getByText('north side').count();
    const card = button(page, /Replace roof 20,/);
    await sees(page, '300 roofing bids');
    await page.mouse.move(200, 500);
    await eventually(async () => (await card.count()) || page.mouse.wheel(0, 200));
    await card.click({trial: true});
    const place = await card.boundingBox();

    await card.click();
    await scoreAndSave(page, 'Score this bid', ['Yes', 'Yes', 'Yes', 'Yes']);
    assert.equal(await card.count(), 0);
    assert.ok((await drawn()) < 20);
    await tap(page, 'Back');
    await card.getByText('Scored: Go').waitFor();
    assert.equal((await card.boundingBox()).y, place.y);
    assert.ok((await drawn()) < 20);

    // An error thrown in the page fails the test. Cells report their sizes after the list has shrunk.
    for (const [search, count] of [
      ['roof 20', '\\d+ of 300'],
      ['roof', '300 roofing'],
      ['nothing', '0 of 300'],
      ['', '300 roofing'],
      ['roof 199', '\\d+ of 300'],
    ]) {
      await page.getByLabel('Search bids').fill(search);
      await sees(page, new RegExp(`^${count} bids`));
    }
  },
);
