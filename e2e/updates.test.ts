import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import {simpleParser} from 'mailparser';
import {startLive} from '../server/test/feed/support';
import {noticeRow, TEST_NOW} from '../server/test/support/extract';
import {startFakeSam} from '../server/test/support/fake-sam';
import {eventually} from '../server/test/support/scratch';
import {mailedCode} from '../server/test/support/sign-in';
import {amended, FILLER, MOVED, save, updatesOf} from '../server/test/updates/support';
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
  tap,
} from './support/browser';

describe('updates', needsChromium(), () => {
  let sam, server;
  before(async () => {
    sam = await startFakeSam([FILLER]);
    server = await startLive(sam);
  });
  after(() => closeBrowser().then(server.close).then(sam.close));

  async function newExtract(rows, contractor, count) {
    sam.publish([FILLER, ...rows]);
    await server.refresh();
    await eventually(async () => (await updatesOf(contractor)).length === count);
  }

  async function savedDigest() {
    const outbox = join(server.storage.DATA_DIR, 'outbox');
    const names = readdirSync(outbox).filter(name => name.endsWith('.eml'));
    const mails = await Promise.all(
      names.map(name => simpleParser(readFileSync(join(outbox, name)))),
    );
    return mails.find(({html}) => html);
  }

  test('from an empty list to being told, the bell and the bid, also offline', async () => {
    const {page, contractor} = await openAsContractor(server);
    await sees(page, 'No open bids for your trade within 100 miles');
    await checkScreen(page, 'updates-empty-list');
    await tap(page, 'Updates');
    await sees(page, 'No updates yet');
    await checkScreen(page, 'updates-none');
    await tap(page, 'Back');
    await tap(page, 'Tell me when one appears');
    await page.getByLabel('Your email').fill('pat@example.com');
    await checkScreen(page, 'updates-address');
    await tap(page, 'Email me a code');
    await sees(page, 'We sent a code');
    await page.getByLabel('6-digit code').fill(mailedCode(server, 'pat@example.com'));
    await tap(page, 'Confirm');
    await sees(page, 'we will email pat@example.com');
    await eventually(async () => (await contractor.get('/me')).body.emailUpdates);

    const row = noticeRow();
    await newExtract([row], contractor, 1);
    await save(contractor, row);
    await newExtract([row, amended(row, 6, MOVED)], contractor, 2);
    await page.reload();
    await button(page, 'Updates, 2 new').waitFor();
    await checkScreen(page, 'updates-bell');

    const reconnect = await cutOff(page);
    await page.reload();
    await tap(page, 'Updates, 2 new');
    await sees(page, /^New job$/);
    assert.deepEqual(await shown(page, /^(Changed|New job)$/).allTextContents(), [
      'Changed',
      'New job',
    ]);
    await sees(page, "Couldn't refresh");
    await checkScreen(page, 'updates-offline');
    await reconnect();
    await eventually(async () => (await updatesOf(contractor)).every(({seen}) => seen));
    await tap(page, /The deadline moved from Jan 27, 2:00 PM MST to Feb 3, 2:00 PM MST/);
    await sees(page, 'Open solicitation');

    const other = await openApp(server, {token: contractor.token, size: 'narrow', textScale: 2});
    await button(other, 'Updates').waitFor();
    await checkScreen(other, 'updates-bell-large-text');
    await tap(other, 'Updates');
    await sees(other, 'Replace TPO roof');
    assert.equal(await shown(other, 'Unread').count(), 0);
    await checkScreen(other, 'updates-large-text');

    server.clock.set('2027-01-07T13:00:00Z');
    await page.setContent((await eventually(savedDigest)).html);
    await sees(page, '1 new job and 1 update');
    await checkScreen(page, 'updates-mail');
    await page.getByRole('link', {name: 'Unsubscribe'}).click();
    await sees(page, 'Stop updates by mail?');
    await checkScreen(page, 'updates-unsubscribe');
    await tap(page, 'Unsubscribe');
    await sees(page, 'You are unsubscribed');
    assert.equal((await contractor.get('/me')).body.emailUpdates, false);
  });

  test('the calendar address is made and replaced, and step 7 takes the day of activation', async () => {
    server.clock.set(TEST_NOW);
    const {page, contractor} = await openAsContractor(server);
    await openTab(page, 'Settings');
    await tap(page, /^Mail and calendar/);
    await tap(page, 'Get my calendar address');
    const first = await shown(page, /\/dates\.ics$/).textContent();
    await checkScreen(page, 'updates-delivery');
    await tap(page, 'Replace the address');
    await tap(page, 'Replace');
    await eventually(async () => (await shown(page, /\/dates\.ics$/).textContent()) !== first);
    assert.equal((await fetch(first)).status, 404);

    await tap(page, 'Back');
    await openTab(page, 'Registration');
    await tap(page, /Submit and track activation/);
    await tap(page, 'Set the day it became active');
    await button(page, '4').waitFor();
    await checkScreen(page, 'updates-activation-day');
    await tap(page, '4');
    await sees(page, 'Active since Jan 4, 2027, so renew it by Jan 4, 2028');
    await checkScreen(page, 'updates-renewal');
    await eventually(async () => (await contractor.get('/me')).body.samActiveOn === '2027-01-04');
  });
});
