import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import JSZip from 'jszip';
import {createReaderPool} from '../../src/documents/queue/reader-pool';
import {textOfPage} from '../../src/text/pages';
import {docxOf, pdfOf} from '../support/fake-files';
import {drawnPdf, fileOf, pagesOf, photoOf, PROSE, scanOf, swellingPdf} from './support';

const NEVER = new AbortController().signal;
const MAGNITUDE = 'The magnitude of this project is between $100,000 and $250,000.';
const pool = createReaderPool({timeLimitMs: 120_000});
after(() => pool.close());

const read = async (bytes, onEarlyFacts?) => pool.read(fileOf(await bytes), NEVER, onEarlyFacts);

async function recognise(bytes) {
  const file = fileOf(await bytes);
  const first = await pool.read(file, NEVER);
  return {
    first,
    last: await pool.recognise({...file, pages: first.pages, ocrPages: first.ocrPages}, NEVER),
  };
}

test('a PDF that unpacks to 2 GB is oversized, and the next file is read', async () => {
  const before = process.memoryUsage.rss();
  assert.deepEqual(await read(swellingPdf(2048, ' ')), {state: 'oversized'});
  assert.ok(process.memoryUsage.rss() - before < 200 * 2 ** 20);
  assert.equal((await read(pdfOf([PROSE]))).state, 'ready');
});

test('a Word file that takes too much memory to parse is oversized', async () => {
  const runs = '</w:t></w:r>' + '<w:r/>'.repeat(6_000_000) + '<w:r><w:t>';
  assert.deepEqual(await read(docxOf([runs])), {state: 'oversized'});
});

test('a file that takes too long is oversized, and a reading that is stopped is not', async t => {
  const hasty = createReaderPool({timeLimitMs: 1});
  t.after(() => hasty.close());
  const slow = fileOf(await pdfOf(Array(50).fill(PROSE.repeat(40))));
  await assert.rejects(hasty.read(slow, AbortSignal.timeout(1)), {name: 'TimeoutError'});
  assert.deepEqual(await hasty.read(slow, NEVER), {state: 'oversized'});
});

test('a long PDF gives the facts of its first pages early', async () => {
  const early = [];
  const pages = Array.from({length: 30}, (_, index) => `${PROSE.repeat(1 + index)}`);
  const {facts} = await read(pdfOf([MAGNITUDE, ...pages]), each => early.push(each));
  assert.equal(facts.value.source.page, 1);
  assert.deepEqual(
    early.map(({value}) => value),
    [facts.value],
  );
});

test("an archive's files and stored pages cross between the processes whole", async () => {
  const {entries} = await read(
    new JSZip().file('Scope.txt', MAGNITUDE).generateAsync({type: 'nodebuffer'}),
  );
  const {pages, facts} = await read(entries[0].bytes);
  assert.ok(facts.value);
  assert.deepEqual(
    (await pool.factsOf({...fileOf(''), pageCount: null, pages}, NEVER)).facts,
    facts,
  );
});

const FORM = drawnPdf(({text, box, grid}) => {
  text(MAGNITUDE, 60, 100, {size: 11});
  text('An offer guarantee', 60, 140, {size: 11});
  box(165, 140, true);
  text('is required', 180, 140, {size: 11});
  box(245, 140);
  text('is not required.', 260, 140, {size: 11});
  grid([60, 260, 460], [170, 194, 218]);
  text('Remove the roof', 66, 186, {size: 11});
  text('120 squares', 266, 186, {size: 11});
  text('Replace the gutters', 66, 210, {size: 11});
  text('450 feet', 266, 210, {size: 11});
});
const FORM_TEXT = `${MAGNITUDE}

An offer guarantee ☒ is required ☐ is not required.

Remove the roof\t120 squares
Replace the gutters\t450 feet`;

test('OCR reads a crooked scan and a sideways one, with their ticks and tables, and the fact says so', async () => {
  const {first, last} = await recognise(
    scanOf(photoOf(FORM, {degrees: 1.5}), photoOf(FORM, {degrees: -90})),
  );
  assert.deepEqual([first.state, first.ocrPages], ['scanned', [1, 2]]);
  assert.deepEqual([last.state, last.skippedPages, last.ocrPages], ['ready', 0, undefined]);
  assert.equal(textOfPage(pagesOf(last)[0]), FORM_TEXT);
  assert.equal(textOfPage(pagesOf(last)[1]), FORM_TEXT);
  assert.equal(last.facts.value.source.byOcr, true);
});

test('a photograph of a page is read, and a blank one stays scanned', async () => {
  const {last} = await recognise(photoOf(FORM));
  assert.deepEqual([last.shownAs, textOfPage(pagesOf(last)[0])], ['text', FORM_TEXT]);
  assert.deepEqual((await recognise(photoOf(drawnPdf(() => {})))).last, {state: 'scanned'});
});
