import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {describe, test} from 'node:test';
import {parse} from 'csv-parse/sync';
import {startFakeSam} from '../server/test/support/fake-sam';
import {NEEDS_SHARED_DATA, sharedData} from '../server/test/support/scratch';
import {startServer} from '../server/test/support/server';
import {checkScreen, closeBrowser, needsChromium, openApp, sees, tap} from './support/browser';

const NOW = '2026-04-25T12:00:00Z';
const EXTRACT = sharedData('notices/extract-construction.csv');

/** The deadlines of the open roofing jobs, worked out from the file with none of the product's code. */
function expectedDeadlines() {
  const rows = parse(readFileSync(EXTRACT, 'latin1'), {columns: true});
  const oldestFirst = rows.toSorted((a, b) => a.PostedDate.localeCompare(b.PostedDate));
  const newest = new Map(
    oldestFirst.map(row => [row['AAC Code'] + (row['Sol#'].trim() || row.NoticeId), row]),
  );
  const inDenver = new Intl.DateTimeFormat('en-US', {
    timeZone: 'America/Denver',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });
  return [...newest.values()]
    .filter(
      row =>
        row.NaicsCode === '238160' &&
        /solicitation|sought/i.test(row.Type) &&
        new Date(row.ResponseDeadLine) > new Date(NOW),
    )
    .map(row => inDenver.format(new Date(row.ResponseDeadLine)).replace(/\s/g, ' '))
    .sort();
}

async function deadlinesOnScreen(server) {
  const page = await openApp(server, {viewport: {width: 390, height: 9000}});
  await page.getByRole('radio', {name: 'Roofing'}).click();
  await page.getByLabel('Your ZIP code').fill('80202');
  await tap(page, 'Continue');
  await page.getByRole('radio', {name: 'Any distance'}).click();
  await sees(page, 'at any distance from');
  const {related} = (await server.get('/bids?trade=roofing&radius=any')).body;
  await page
    .getByRole('button', {name: /but other work|subcontracting lead/})
    .evaluateAll(folds => folds.forEach(fold => fold.click()));
  const cards = page.getByRole('button', {name: /days? left|Due today/});
  await cards.nth(expectedDeadlines().length + related.length - 1).waitFor();
  await checkScreen(page, 'real-notices');
  return (await cards.allInnerTexts())
    .filter(card => !related.some(({title}) => card.includes(title)))
    .map(card => /\w+ \d+, \d+:\d\d [AP]M \w+/.exec(card.replace(/, 20\d\d,/, ','))[0])
    .sort();
}

describe('real notices', {skip: NEEDS_SHARED_DATA.skip || needsChromium().skip}, () => {
  test('a Denver roofer sees each open roofing job once, with its deadline', async t => {
    const server = await startServer({flags: {notices: [EXTRACT]}, now: NOW});
    t.after(() => closeBrowser().then(server.close));
    assert.deepEqual(await deadlinesOnScreen(server), expectedDeadlines());
  });

  test('and sees the same when they come live', async t => {
    const sam = await startFakeSam();
    sam.extract = readFileSync(EXTRACT);
    const server = await startServer({flags: {live: true}, env: sam.env, now: NOW});
    t.after(() => closeBrowser().then(server.close).then(sam.close));
    assert.deepEqual(await deadlinesOnScreen(server), expectedDeadlines());
  });
});
