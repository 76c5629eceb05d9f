import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {noticeRow} from '../server/test/support/extract';
import {eventually} from '../server/test/support/scratch';
import {startServer} from '../server/test/support/server';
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

describe('the registration guide', needsChromium(), () => {
  let server;
  before(async () => (server = await startServer({rows: [noticeRow()]})));
  after(() => closeBrowser().then(server.close));

  const notesBox = page => page.getByLabel('Your notes');
  const serverHas = (contractor, stepNo, status, notes) =>
    eventually(async () =>
      (await contractor.get('/registration')).body.steps.some(
        step => step.stepNo === stepNo && step.status === status && step.notes === notes,
      ),
    );

  test('a step is started, done and reset, and step 2 points to the sign-in of step 3', async () => {
    const {page, contractor} = await openAsContractor(server);
    await openTab(page, 'Registration');
    await tap(page, 'Continue');
    // The second tap of each would land on Continue, and on Reset.
    await button(page, 'Mark done').dblclick({delay: 50});
    await tap(page, 'Continue');
    await button(page, 'Start').dblclick({delay: 50});
    await sees(page, 'Do this first: create your Login.gov account');
    await checkScreen(page, 'registration-step');
    await tap(page, 'Go to step 3');
    await tap(page, 'Mark done');
    await tap(page, 'Back');
    await sees(page, '2/7');
    await sees(page, 'Step 2 · In progress');
    await checkScreen(page, 'registration');
    await tap(page, /^Step 1/);
    await tap(page, 'Reset');
    await serverHas(contractor, 1, 'not_started', '');
    await page.close();
  });

  test("offline, a note and a tick survive a force-quit and leave another device's note alone", async () => {
    const {page, contractor} = await openAsContractor(server);
    await openTab(page, 'Registration');
    await tap(page, 'Continue');
    const reconnect = await cutOff(page);
    await contractor.put('/registration/2/notes', {notes: 'From the tablet'});
    await notesBox(page).fill('Ask the bank');
    await page.reload();
    await openTab(page, 'Registration');
    await tap(page, 'Continue');
    assert.equal(await notesBox(page).inputValue(), 'Ask the bank');
    await tap(page, 'Mark done');
    await tap(page, 'Continue');
    await tap(page, 'Mark done');
    await page.reload();
    await openTab(page, 'Registration');
    await sees(page, '2/7');

    await reconnect();
    await serverHas(contractor, 1, 'done', 'Ask the bank');
    await serverHas(contractor, 2, 'done', 'From the tablet');
    await page.close();
  });

  test('a note that is too long is kept to be shortened, and one can be emptied', async () => {
    const {page, contractor} = await openAsContractor(server);
    await contractor.put('/registration/1/notes', {notes: 'Old'});
    await openTab(page, 'Registration');
    await tap(page, 'Continue');
    await notesBox(page).fill('x'.repeat(501));
    await tap(page, 'Mark done');
    await serverHas(contractor, 1, 'done', 'Old');
    await tap(page, /^Step 1/);
    await sees(page, 'Shorten this to 500 characters');
    await notesBox(page).fill('');
    await seesNo(page, 'Shorten this');
    await serverHas(contractor, 1, 'done', '');
    await page.close();
  });

  test('7/7 does not read as leave to bid', async () => {
    const {page, contractor} = await openAsContractor(server, {size: 'narrow', textScale: 2});
    for (let stepNo = 1; stepNo <= 7; stepNo++) {
      await contractor.put(`/registration/${stepNo}`, {status: 'done'});
    }
    await page.reload();
    await openTab(page, 'Registration');
    await sees(page, 'SAM must still show Active');
    await checkScreen(page, 'registration-done-large');
    await tap(page, /^Step 2/);
    await tap(page, 'Reset');
    await checkScreen(page, 'registration-step-large');
    await page.close();
  });
});
