import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import {after, before, describe, test} from 'node:test';
import {passageFragment} from '../core/src/documents/passages';
import {noticeRow} from '../server/test/support/extract';
import {docxOf, pdfOf, startServerWithFiles} from '../server/test/support/fake-files';
import {eventually, NEEDS_SHARED_DATA, sharedData} from '../server/test/support/scratch';
import {isInSight, openBid, openFact, seesPassage, viewerIn} from './support/bid-page';
import {
  button,
  checkScreen,
  closeBrowser,
  needsChromium,
  openApp,
  openTab,
  sees,
  SIZES,
  tap,
} from './support/browser';

const TITLE = noticeRow().Title;
const FILLER = 'The contractor shall keep the work area clean and the building dry. ';
const VISIT = 'A site visit will be held on January 12, 2027 at 10:00 AM.';
const SIZE = 'The magnitude of this project is between $100,000 and $250,000.';
const QUESTIONS = 'Questions are due by January 15, 2027.';
const MARKUP = '<img src=x onerror="window.ran=true"> is not a drawing of the roof.';

const solicitation = pdfOf(
  [
    FILLER,
    `${FILLER}${SIZE}`,
    FILLER,
    `${FILLER.repeat(55)}${VISIT}`,
    `${FILLER}Bring a ladder.`,
    `${FILLER}One ladder is enough.`,
  ],
  pdf => {
    pdf.addJavaScript('run', 'window.ran = true; app.alert("ran");');
    const field = pdf.getForm().createTextField('Contracting officer');
    field.setText('The officer of the day');
    field.addToPage(pdf.getPage(2), {x: 50, y: 300});
  },
);

const wages = {
  name: 'Wages.txt',
  bytes: 'Roofers are paid the prevailing rate for the county.',
  onStore: reply => reply.writeHead(404).end(),
};

const choose = (page, name) => page.getByRole('radio', {name}).click();

describe('documents', needsChromium(), () => {
  let server;
  before(async () => {
    server = await startServerWithFiles({
      columns: {Description: `${FILLER.repeat(60)}${QUESTIONS} ${FILLER.repeat(30)}`},
      rows: [noticeRow({Title: 'Patch the hangar roof'})],
      files: [
        {name: 'Solicitation.pdf', bytes: await solicitation},
        {name: 'Scope.docx', bytes: await docxOf([FILLER, MARKUP.replace('<', '&lt;')])},
        {name: 'Site visit sign-in.pdf', bytes: await pdfOf([''])},
        {name: 'Price schedule.dwg', bytes: Buffer.from('AC1027\0\0\0\0\0\0')},
        wages,
      ],
    });
  });
  after(() => Promise.all([closeBrowser(), server.close()]));

  async function openViewer(name, passage, options?) {
    const page = await openApp(server, options);
    const {viewerPath} = server.bid.documents.find(document => document.name === name);
    const refusals = [];
    page.on('console', message => message.type() === 'error' && refusals.push(message.text()));
    await page.goto(server.url + viewerPath + passageFragment(passage, 1));
    return {page, refusals};
  }

  test('the viewer opens at a passage, and pages, finds and zooms', async () => {
    const {page, refusals} = await openViewer(
      'Solicitation.pdf',
      {page: 4, quote: VISIT},
      {size: 'narrow', hasTouch: true},
    );
    await seesPassage(page, 4);
    await checkScreen(page, 'viewer-narrow');

    const widthOfPage = async () => (await page.locator('.page').first().boundingBox()).width;
    const fitted = await widthOfPage();
    await tap(page, 'Zoom in');
    assert.ok((await widthOfPage()) > fitted * 1.2);
    await tap(page, 'Zoom out');
    const touch = await page.context().newCDPSession(page);
    for (const [type, spread] of [
      ['touchStart', 20],
      ['touchMove', 40],
      ['touchMove', 60],
      ['touchEnd', 0],
    ]) {
      const touchPoints = spread ? [-1, 1].map(side => ({x: 160 + side * spread, y: 300})) : [];
      await touch.send('Input.dispatchTouchEvent', {type, touchPoints});
    }
    await eventually(async () => (await widthOfPage()) > fitted * 2, 10_000);

    await page.getByLabel('Page number').fill('2');
    await page.keyboard.press('Enter');
    await eventually(
      async () => (await page.getByLabel('Page number').inputValue()) === '2',
      10_000,
    );
    await page.getByLabel('Find in document').fill('LADDER');
    await sees(page, '1 of 2');
    await tap(page, 'Next match');
    await sees(page, '2 of 2');
    await checkScreen(page, 'viewer-find');

    await page.evaluate(
      hash => (location.hash = hash),
      passageFragment({page: 3, quote: 'The officer of the day'}, 2),
    );
    await seesPassage(page, 3);
    assert.equal(await page.evaluate(() => window.ran), undefined);
    assert.deepEqual(refusals, []);
    await page.close();
  });

  test('"Text only" keeps the passage, and a file\'s markup stays text', async () => {
    const {page} = await openViewer('Solicitation.pdf', {page: 4, quote: VISIT});
    await seesPassage(page, 4);
    await tap(page, 'Text only');
    await button(page, 'Original').waitFor();
    assert.equal((await page.locator('mark').innerText()).replace(/\s+/g, ' '), VISIT);
    await checkScreen(page, 'viewer-text');

    await page.goto(
      server.url + server.bid.documents.find(({name}) => name === 'Scope.docx').viewerPath,
    );
    await sees(page, MARKUP);
    assert.equal(await page.locator('#pages img').count(), 0);
    await page.close();
  });

  test('facts open their passages, without loading the document again', async () => {
    const {page} = await openBid(server, TITLE, {size: 'wide'});
    await openFact(page, 'siteVisit');
    const viewer = viewerIn(page);
    await seesPassage(viewer, 4);
    await checkScreen(page, 'documents-wide');
    await viewer.locator('body').evaluate(() => (window.sameLoad = true));
    const steps = await page.evaluate(() => history.length);

    await openFact(page, 'value');
    await seesPassage(viewer, 2);
    await viewer.getByLabel('Page number').fill('6');
    await page.keyboard.press('Enter');
    await openFact(page, 'value');
    await seesPassage(viewer, 2);
    await page.setViewportSize(SIZES.tablet);
    await seesPassage(viewer, 2);
    assert.equal(await viewer.locator('body').evaluate(() => window.sameLoad), true);
    assert.equal(await page.evaluate(() => history.length), steps);
    await page.close();
  });

  test('offline, the notice opens at its passage and can be searched, and attachments say why not', async () => {
    const {page} = await openBid(server, TITLE);
    await sees(page, 'Jan 15');
    await page.context().setOffline(true);
    await openFact(page, 'questionsDue');
    const marked = page.getByTestId('marked');
    assert.equal(await marked.innerText(), QUESTIONS);
    await eventually(() => marked.evaluate(isInSight), 10_000);
    await checkScreen(page, 'documents-notice');

    await page.getByLabel('Find in document').fill('work area');
    await sees(page, '1 of 90');
    await tap(page, 'Previous match');
    await sees(page, '90 of 90');
    await eventually(() => marked.last().evaluate(isInSight), 10_000);
    await checkScreen(page, 'documents-notice-find');

    await choose(page, /^Solicitation/);
    await sees(page, 'Attachments need a connection');
    await page.context().setOffline(false);
    await viewerIn(page).getByText('of 6').waitFor();
    await checkScreen(page, 'documents-phone');
    await page.close();
  });

  test('a file that cannot be read says so, and can be asked for again', async () => {
    const {page} = await openBid(server, TITLE, {size: 'narrow'});
    await openTab(page, 'Documents');
    await choose(page, /Scanned$/);
    await sees(page, 'This file is a scan');
    await viewerIn(page).locator('canvas').first().waitFor();
    await checkScreen(page, 'documents-scan');
    await choose(page, /^Price schedule/);
    await button(page, 'Open in browser').waitFor();
    await choose(page, /^Wages/);
    await sees(page, 'This file is missing from SAM.gov');
    await checkScreen(page, 'documents-missing');
    delete wages.onStore;
    await tap(page, 'Look again');
    await viewerIn(page).getByText(wages.bytes).waitFor();
    await page.close();
  });

  test('without links, the pane says that attachments are on SAM.gov', async () => {
    const {page} = await openBid(server, 'Patch the hangar roof', {textScale: 2});
    await openTab(page, 'Documents');
    await sees(page, 'Any attachments are on SAM.gov.');
    await checkScreen(page, 'documents-large-text');
    await page.close();
  });

  test('each fact of a real package opens its page', NEEDS_SHARED_DATA, async t => {
    const folder = sharedData('packages/HE125426QE041');
    const names = readdirSync(folder).filter(name => name.endsWith('.pdf'));
    const real = await startServerWithFiles({
      files: names.map(name => ({name, bytes: readFileSync(`${folder}/${name}`)})),
    });
    t.after(real.close);
    assert.deepEqual(
      real.bid.documents.map(({state}) => state),
      ['ready', 'ready'],
    );
    const facts = Object.entries(real.bid.facts).filter(([, fact]) => fact);
    assert.ok(facts.length >= 2);
    const {page} = await openBid(real, TITLE, {size: 'wide'});
    for (const [name, {source}] of facts) {
      await openFact(page, name);
      await page.getByTitle(source.name).waitFor();
      await seesPassage(viewerIn(page), source.page);
    }

    await page.close();
  });
});
