import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import fc from 'fast-check';
import JSZip from 'jszip';
import {PDFHexString} from 'pdf-lib';
import {tidyText} from '../../src/documents/formats/legibility';
import {readFile} from '../../src/documents/formats/read-file';
import {readInWorker} from '../../src/documents/queue/read-in-worker';
import {textOfPage} from '../../src/text/pages';
import {TEST_NOW} from '../support/extract';
import {docxOf, pdfOf} from '../support/fake-files';
import {NEEDS_SHARED_DATA, sharedData} from '../support/scratch';

const PROSE = 'The contractor shall furnish all labor and materials to replace the roof. ';
const fileOf = bytes => ({
  id: 'a',
  name: 'File.pdf',
  bytes: new Uint8Array(Buffer.from(bytes)),
  postedAt: TEST_NOW,
  maxPages: 100,
});
const read = async bytes => readFile(fileOf(await bytes));
const verdictOn = bytes => read(bytes).then(({state, shownAs}) => [state, shownAs]);

test('a PDF keeps its pages, its line breaks and what was typed into its form', async () => {
  const {pages, pageCount, skippedPages} = await read(
    pdfOf([`${PROSE}\nSecond line`, '', PROSE], pdf => {
      const field = pdf.getForm().createTextField('Calendar days to complete');
      field.setText('120');
      field.addToPage(pdf.getPage(2));
    }),
  );
  assert.deepEqual(pages.map(textOfPage), [
    `${PROSE.trim()}\nSecond line`,
    '',
    `${PROSE.trim()}\n\n120`,
  ]);
  assert.deepEqual([pageCount, skippedPages], [3, 1]);
});

test('a PDF without words to read can still be looked at', async () => {
  const shifted = PROSE.repeat(5).replace(/[a-w]/g, letter =>
    String.fromCharCode(letter.charCodeAt(0) + 3),
  );
  assert.deepEqual(await verdictOn(pdfOf(['', 'Page 2'])), ['scanned', 'pdf']);
  assert.deepEqual(await verdictOn(pdfOf([shifted])), ['garbled', 'pdf']);
});

test('locked, damaged, empty and foreign files are told apart', async () => {
  const locked = pdfOf([PROSE], ({context}) => {
    const key = PDFHexString.of('ab'.repeat(32));
    context.trailerInfo.ID = context.obj([key, key]);
    context.trailerInfo.Encrypt = context.obj({
      Filter: 'Standard',
      V: 1,
      R: 2,
      P: -4,
      O: key,
      U: key,
    });
  });
  const oldOffice = Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex');
  const cases = [
    ['locked', locked],
    ['locked', Buffer.concat([oldOffice, Buffer.from('EncryptedPackage', 'utf16le')])],
    ['garbled', '%PDF-1.7 and nothing more'],
    ['garbled', docxOf(['<unclosed'])],
    ['missing', ''],
    ['unsupported', oldOffice],
    ['unsupported', new JSZip().file('plans.dwg', PROSE).generateAsync({type: 'nodebuffer'})],
    ['unsupported', `<!DOCTYPE html><p>${PROSE}`],
    [
      'unsupported',
      pdfOf([PROSE], pdf =>
        pdf.catalog.set(pdf.context.obj('Collection'), pdf.context.obj({View: 'D'})),
      ),
    ],
  ];
  for (const [state, bytes] of cases) {
    assert.deepEqual(await verdictOn(bytes), [state, undefined]);
  }
});

test('a small Word file that unpacks past the limit is refused', async () => {
  const archive = await JSZip.loadAsync(await docxOf([PROSE]));
  archive.file('word/footer1.xml', Buffer.alloc(101 * 1024 * 1024));
  const options = {type: 'nodebuffer', compression: 'DEFLATE', compressionOptions: {level: 1}};
  assert.equal((await read(archive.generateAsync(options))).state, 'oversized');
});

test('a text file has pages only where it has form feeds', async () => {
  assert.equal((await read(`\ufeff${PROSE}\r\n${PROSE}`)).pageCount, null);
  assert.equal((await read(`${PROSE}\f${PROSE}\f`)).pageCount, 2);
});

test('a reading that runs out of time is stopped', async () => {
  await assert.rejects(readInWorker(fileOf(await pdfOf([PROSE])), AbortSignal.timeout(1)), {
    name: 'AbortError',
  });
});

test('any bytes get a state, and any text can be stored', async () => {
  const heads = fc.constantFrom('', '%PDF-1.4\n', 'PK\x03\x04', PROSE);
  await fc.assert(
    fc.asyncProperty(heads, fc.uint8Array({maxLength: 400}), async (head, tail) => {
      assert.ok((await read(Buffer.concat([Buffer.from(head), tail]))).state);
    }),
    {seed: 1, numRuns: 100},
  );
  const units = fc
    .array(fc.oneof(fc.nat(40), fc.nat(0xffff)))
    .map(codes => String.fromCharCode(...codes));
  fc.assert(
    fc.property(units, text => tidyText(text).isWellFormed() && !tidyText(text).includes('\0')),
    {seed: 1},
  );
});

test('real failed extraction is garbled, and real tables are not', NEEDS_SHARED_DATA, async () => {
  const verdict = name => verdictOn(readFileSync(sharedData(`documents/${name}.txt`)));
  assert.equal((await verdict('unreadable-wage-determination'))[0], 'garbled');
  assert.deepEqual(await verdict('wage-determination-CO130001'), ['ready', 'text']);
});
