import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {noticeRow} from '../server/test/support/extract';
import {pdfOf, startServerWithFiles} from '../server/test/support/fake-files';
import {eventually} from '../server/test/support/scratch';
import {
  linkBehind,
  openBid,
  openFact,
  scoreAndSave,
  seesPassage,
  viewerIn,
} from './support/bid-page';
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

const TITLE = noticeRow().Title;
const FILLER = 'The contractor shall protect the building from rain each day. ';
const VISIT = 'A mandatory site visit will be held on January 12, 2027 at 10:00 AM.';
const DETAIL = /\/bids\/\w+$/;

const hangar = noticeRow({
  Title: 'Patch the hangar roof',
  Description:
    'Patch the seams. Questions are due by January 15, 2027. The size standard is $19 million.',
  PrimaryContactFullname: 'Contracting Office',
  PrimaryContactEmail: 'offers@example.gov',
  PrimaryContactPhone: '3035550101',
});
const hangarMoved = {
  ...hangar,
  NoticeId: 'b'.repeat(32),
  PostedDate: '2027-01-05 10:00:00.000-05',
  ResponseDeadLine: '2027-02-03T14:00:00-05:00',
};

describe('the bid page', needsChromium(), () => {
  let server;
  before(async () => {
    const pages = [FILLER, FILLER, `${FILLER.repeat(30)}${VISIT}`, FILLER, FILLER];
    server = await startServerWithFiles({
      rows: [hangar, hangarMoved],
      files: [{name: 'Solicitation.pdf', bytes: await pdfOf(pages)}],
    });
  });
  after(() => Promise.all([closeBrowser(), server.close()]));

  test('shows the dates, what changed and whom to ask, and guesses nothing', async () => {
    const {page} = await openBid(server, hangar.Title);
    await sees(page, 'The deadline moved from Jan 27, 2:00 PM MST to Feb 3, 12:00 PM MST.');
    await sees(page, 'Size of jobNot found in the notice');
    await sees(page, 'Lakewood, CO 80225');
    await button(page, 'Call (303) 555-0101').waitFor();
    await checkScreen(page, 'bid-phone');

    assert.match(await linkBehind(page, 'Open solicitation'), /^https:\/\/sam\.gov\//);
    assert.match(await linkBehind(page, /^Email/), /^mailto:offers@example\.gov\?subject=.*hangar/);
    const calendar = await fetch(await linkBehind(page, 'Add dates to calendar'));
    assert.match(await calendar.text(), /DTSTART:20270203T190000Z/);
    await page.close();
  });

  test("turning the device and switching tabs keep the document's place and the draft", async () => {
    const {page} = await openBid(server, TITLE);
    const draft = page.getByLabel('Ask about this bid');
    await openFact(page, 'siteVisit');
    await seesPassage(viewerIn(page), 3);
    await openTab(page, 'Coach');
    await draft.fill('Can I bring my foreman');
    await openTab(page, 'Overview');
    await openTab(page, 'Documents');
    for (const size of ['phone', 'wide', 'tablet', 'phone']) {
      await page.setViewportSize(SIZES[size]);
      await seesPassage(viewerIn(page), 3);
    }
    await openTab(page, 'Coach');
    assert.equal(await draft.inputValue(), 'Can I bring my foreman');

    await page.setViewportSize(SIZES.wide);
    await page.getByRole('tablist').waitFor({state: 'hidden'});
    await seesPassage(viewerIn(page), 3);
    const panes = [button(page, 'Score this bid'), page.locator('iframe'), draft];
    const [check, paper, coach] = await Promise.all(panes.map(pane => pane.boundingBox()));
    assert.ok(check.x + check.width < paper.x && paper.x + paper.width < coach.x);
    await checkScreen(page, 'bid-wide');
    await shown(page, 'First posted').scrollIntoViewIfNeeded();
    assert.deepEqual(await page.locator('iframe').boundingBox(), paper);
    await page.close();
  });

  test("a bid's card shows while it loads, and a failure can be retried", async () => {
    const {page} = await openAsContractor(server, {size: 'tablet'});
    let isFailing = false;
    await page.route(DETAIL, async route => {
      await eventually(() => isFailing);
      await route.fulfill({
        status: 500,
        json: {code: 'internal', message: 'Something went wrong.'},
      });
    });
    await shown(page, TITLE).click();
    await sees(page, 'Offers due · 21 days left');
    await sees(page, 'Not loaded yet');
    isFailing = true;
    await sees(page, 'The server had a problem.');
    await checkScreen(page, 'bid-failed');
    await page.unroute(DETAIL);
    await tap(page, 'Retry');
    await sees(page, 'Site visit · Mandatory');
    await page.close();
  });

  test('a bid opened once, or saved on another device, reads offline after a restart', async () => {
    const contractor = await server.newContractor();
    await contractor.put(`/saved/${hangar.NoticeId}`);
    const page = await openApp(server, {token: contractor.token});
    await shown(page, TITLE).click();
    await sees(page, 'Site visit · Mandatory');
    await page.waitForFunction(
      url => performance.getEntriesByName(url).length,
      `${server.url}/bids/${hangarMoved.NoticeId}`,
    );
    await tap(page, 'Back');
    await cutOff(page);
    await page.reload();

    await shown(page, TITLE).click();
    await sees(page, 'This is the copy kept on this device.');
    await sees(page, VISIT);
    await sees(page, 'Attachments need a connection.');
    await checkScreen(page, 'bid-offline');
    await tap(page, 'Back');
    await tap(page, 'Show saved bids');
    await shown(page, hangar.Title).click();
    await openFact(page, 'questionsDue');
    await sees(page, hangar.Description);
    await page.close();
  });

  test('a save, a Scorecard and a tick made offline survive a force-quit and arrive once', async () => {
    const {page, contractor} = await openBid(server, TITLE);
    await sees(page, 'Site visit · Mandatory');
    const reconnect = await cutOff(page);
    await tap(page, 'Save bid');
    await scoreAndSave(page, 'Score this bid', ['Yes', 'No', 'Yes', 'Yes']);
    await tap(page, /^How to submit: 0 of/);
    await page.getByRole('checkbox', {name: 'Go to the site visit'}).click();
    await checkScreen(page, 'bid-checklist');

    await page.reload();
    await shown(page, 'Scored: No-go').click();
    await button(page, 'Saved').waitFor();
    await sees(page, 'How to submit: 1 of');

    // The server takes the Scorecard, but its reply is lost, so the app sends it again.
    let isLost = false;
    await page.route('**/scorecards', async route => {
      if (route.request().method() !== 'POST') {
        return route.fallback();
      }
      await route.fetch();
      await route.abort();
      isLost = true;
    });
    await reconnect();
    await eventually(() => isLost);
    await page.unrouteAll({behavior: 'wait'});
    await page.reload();
    const kept = async (path, name) => (await contractor.get(path)).body[name].length;
    await eventually(() => kept('/checklist', 'ticks'));
    assert.deepEqual(
      await Promise.all([
        kept('/saved', 'bids'),
        kept('/scorecards', 'scorecards'),
        kept('/checklist', 'ticks'),
      ]),
      [1, 1, 1],
    );
    await page.close();
  });
});
