import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {noticeRow} from '../server/test/support/extract';
import {eventually} from '../server/test/support/scratch';
import {startServer} from '../server/test/support/server';
import {answer, openBid, scoreAndSave} from './support/bid-page';
import {
  button,
  checkScreen,
  closeBrowser,
  needsChromium,
  sees,
  seesNo,
  shown,
  SIZES,
  tap,
} from './support/browser';

const SIZE = 'The magnitude of this project is between $500,000 and $900,000.';
const original = noticeRow({
  SetASideCode: 'SDVOSBC',
  Description: `${SIZE} A mandatory site visit will be held on January 12, 2027 at 10:00 AM. Complete the work within 180 calendar days after notice to proceed.`,
});
const amended = {...original, NoticeId: 'a'.repeat(32), PostedDate: '2027-01-05 10:00:00.000-05'};
const TITLE = original.Title;
const ALL_YES = ['Yes', 'Yes', 'Yes', 'Yes'];

const chosen = page =>
  page.getByRole('radio', {name: /^(Yes|No)\b/, checked: true}).allTextContents();
const seesChosen = (page, wanted) =>
  eventually(async () => String(await chosen(page)) === String(wanted), 10_000);
const resultsOf = async contractor =>
  (await contractor.get('/scorecards')).body.scorecards.map(({result}) => result).join();

describe('the Scorecard', needsChromium(), () => {
  let server;
  before(async () => {
    server = await startServer({rows: [original, amended]});
  });
  after(() => Promise.all([closeBrowser(), server.close()]));

  test('$900,000 against "150k" suggests Yes, and shows the shortfall on the question and the result', async () => {
    const {page, contractor} = await openBid(server, TITLE, {
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    await tap(page, 'Score this bid');
    await sees(page, '8 mi in a straight line');
    assert.ok(await button(page, 'Confirm').isDisabled());
    await answer(page, 'Yes');

    await sees(page, '$35,000 of work a week');
    await seesChosen(page, []);
    await page.getByLabel('Crew size').fill('5');
    await seesChosen(page, ['Yessuggested']);
    await tap(page, 'Confirm');

    await page.getByLabel('Bonding capacity').fill('plenty');
    await answer(page, 'No');
    await sees(page, 'Enter dollars, such as 150k');
    await tap(page, 'Back');
    await tap(page, 'Confirm');
    await page.getByLabel('Bonding capacity').fill('150k');
    await sees(page, '$750,000 short');
    await seesChosen(page, ['Yessuggested']);
    await checkScreen(page, 'scorecard-bonding');
    await tap(page, 'Confirm');

    await sees(page, 'The site visit is in 6 days');
    await answer(page, 'Yes');
    for (const words of [
      /^Go$/,
      '$750,000 short',
      'service-disabled veteran-owned',
      'site visit is mandatory',
      'You are at 0/7',
    ]) {
      await sees(page, words);
    }
    await checkScreen(page, 'scorecard-go');
    await tap(page, 'Share result');
    await sees(page, 'Copied');
    assert.match(
      await page.evaluate(() => navigator.clipboard.readText()),
      /^Go: Replace TPO roof.*Crew: Yes \(5 people\).*\$750,000 short.*sam\.gov/s,
    );

    assert.equal(await resultsOf(contractor), '');
    await button(page, 'Save').dblclick();
    await eventually(async () => (await resultsOf(contractor)) === 'go');
    const {crewSize, bondingCapacityUsd} = (await contractor.get('/me')).body;
    assert.deepEqual([crewSize, bondingCapacityUsd], [5, 150_000]);
    await page.context().close();
  });

  test('Back and a look at the source keep the answers, and a No leads to the Coach', async () => {
    const profile = {crewSize: 5, bondingCapacityUsd: 50_000};
    const {page} = await openBid(server, TITLE, {profile, size: 'narrow', textScale: 2});
    await tap(page, 'Score this bid');
    await answer(page, 'Yes', 'No');
    await seesChosen(page, ['Nosuggested']);
    await tap(page, 'Edit');
    await page.getByLabel('Bonding capacity').fill('$150,000');
    await sees(page, '$750,000 short');
    await checkScreen(page, 'scorecard-large-text');

    await tap(page, /The magnitude/);
    assert.equal(await page.getByTestId('marked').innerText(), SIZE);
    await tap(page, 'Back');
    await sees(page, '3 of 4');
    await tap(page, 'Back');
    await seesChosen(page, ['No']);
    await answer(page, 'No', 'No', 'Yes');
    await sees(page, 'Two things are in the way: Crew, Bonding');
    await button(page, 'Ask the Coach how').last().click();
    await eventually(async () =>
      /SBA surety bond/.test(await page.getByLabel('Ask about this bid').inputValue()),
    );

    await tap(page, 'Back');
    await tap(page, 'Retake');
    await sees(page, '1 of 4');
    await seesChosen(page, []);
    await tap(page, 'Back');
    await button(page, 'Score this bid').waitFor();
    await page.close();
  });

  test('on a wide screen it runs beside the documents, and outlasts a turn of the device', async () => {
    const {page} = await openBid(server, TITLE, {size: 'wide'});
    await tap(page, 'Score this bid');
    await answer(page, 'No');
    await tap(page, /The magnitude/);
    assert.equal(await page.getByTestId('marked').innerText(), SIZE);
    await sees(page, '2 of 4');
    await checkScreen(page, 'scorecard-wide');

    await page.setViewportSize(SIZES.phone);
    await page.getByRole('tab', {name: 'Overview'}).click();
    await tap(page, 'Back a step');
    await seesChosen(page, ['No']);
    await page.close();
  });

  test('an amendment is pointed out, a retake keeps the older result, and each can be deleted', async () => {
    const {page, contractor} = await openBid(server, TITLE);
    await contractor.post('/scorecards', {
      noticeId: original.NoticeId,
      geography: true,
      crew: true,
      bonding: true,
      timeline: false,
    });
    await page.reload();
    await shown(page, TITLE).click();
    await sees(page, 'Amended since you scored it');
    await scoreAndSave(page, 'Retake', ALL_YES);
    await seesNo(page, 'Amended since you scored it');
    await eventually(async () => (await resultsOf(contractor)) === 'go,no_go');

    await tap(page, 'History');
    await tap(page, /^Delete Go/);
    await checkScreen(page, 'scorecard-delete');
    await tap(page, 'Delete');
    await sees(page, 'One thing is in the way: Timeline');
    await tap(page, /^Delete No-go/);
    await tap(page, 'Delete');
    await sees(page, 'No Scorecards for this bid');
    await eventually(async () => (await resultsOf(contractor)) === '');
    await page.close();
  });

  test('a double tap confirms one answer, and answers outlast a force-quit and Back on a tablet', async () => {
    const {page, contractor} = await openBid(server, TITLE, {size: 'tablet'});
    await tap(page, 'Score this bid');
    await answer(page, 'Yes', 'Yes', 'Yes');
    // Each earlier answer is chosen already, so a stray second tap would confirm it.
    for (const count of ['3 of 4', '2 of 4']) {
      await tap(page, 'Back a step');
      await sees(page, count);
    }
    await button(page, 'Confirm').dblclick({delay: 30});
    await sees(page, '3 of 4');
    await page.reload();
    await shown(page, TITLE).click();
    await sees(page, 'You have answered 2 of 4 questions');
    await tap(page, 'Continue scoring');
    await answer(page, 'Yes', 'No');
    await tap(page, 'Back');
    await shown(page, TITLE).click();
    await checkScreen(page, 'scorecard-unsaved');
    await tap(page, 'Review and save');
    await button(page, 'Save').last().dblclick({delay: 30});
    await sees(page, 'Scored: No-go');
    await button(page, 'History').waitFor();
    await eventually(async () => (await resultsOf(contractor)) === 'no_go');
    await page.close();
  });
});
