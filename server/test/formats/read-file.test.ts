import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import JSZip from 'jszip';
import {PDFHexString} from 'pdf-lib';
import {tidyText} from '../../src/documents/formats/legibility';
import {docxOf, pdfOf} from '../support/fake-files';
import {NEEDS_SHARED_DATA, sharedData} from '../support/scratch';
import {pagesOf, PROSE, read, textOf, textsOf} from './support';

const verdictOn = bytes => read(bytes).then(({state, shownAs}) => [state, shownAs]);
const shifted = text =>
  text.replace(/[^\n]/g, sign => String.fromCharCode(sign.charCodeAt(0) - 29));
const zipOf = (files, options = {}) =>
  Object.entries(files)
    .reduce((zip, [name, bytes]) => zip.file(name, bytes), new JSZip())
    .generateAsync({
      type: 'nodebuffer',
      compression: 'DEFLATE',
      compressionOptions: {level: 1},
      ...options,
    });
const listed = async bytes =>
  (await read(bytes)).entries.map(({name, bytes: inside, state}) => [
    name,
    state ?? Buffer.from(inside).toString(),
  ]);

test('a PDF keeps its pages and its line breaks, also behind stray bytes', async () => {
  const pdf = await pdfOf([
    `${PROSE}\nSecond line`,
    '',
    'The work starts in May and ends in June.',
  ]);
  for (const bytes of [pdf, Buffer.concat([Buffer.from('\r\n\r\n'), pdf])]) {
    const {pageCount, skippedPages} = await read(bytes);
    assert.deepEqual([pageCount, skippedPages], [3, 1]);
    assert.deepEqual(await textsOf(bytes), [
      `${PROSE.trim()}\nSecond line`,
      '',
      'The work starts in May and ends in June.',
    ]);
  }
});

test('a PDF without words to read can still be looked at', async () => {
  const scrambled = PROSE.repeat(5).replace(/[a-w]/g, letter =>
    String.fromCharCode(letter.charCodeAt(0) + 3),
  );
  assert.deepEqual(await verdictOn(pdfOf(['', 'Page 2'])), ['scanned', 'pdf']);
  assert.deepEqual(await verdictOn(pdfOf([scrambled])), ['garbled', 'pdf']);
  assert.deepEqual((await read(pdfOf([scrambled]))).ocrPages, [1]);
});

test('a garbled run on a good page is decoded', async () => {
  const run = 'Escorts are to be cleared 15 days before the work starts.';
  const good = `${PROSE}\n`.repeat(8);
  for (const garbled of [shifted(run), shifted(run).replaceAll('\x03', ' ')]) {
    const reading = await read(`${good}${garbled}\n${good}`);
    assert.equal(pagesOf(reading)[0].lines[8].text, run);
    assert.equal(reading.skippedPages, 0);
  }
  assert.equal(
    await textOf(`Award is by ${shifted('lowest price')} alone.`),
    'Award is by lowest price alone.',
  );
});

test('a run that cannot be decoded is flagged, and capitals are left alone', async () => {
  const reading = await read(
    `${PROSE}\nBids are due \x01\x02\x0e4\x11\x1b 5\x0f\x107\x01 at noon.\n${PROSE}`,
  );
  const [page] = pagesOf(reading);
  assert.equal(page.lines[1].text, 'Bids are due [unreadable text] at noon.');
  assert.deepEqual([page.garbled, reading.skippedPages], [true, 1]);
  const capitals = 'AMENDMENT\x03OF\x03SOLICITATION\nW912QR25RA023 LV BLDG 12 (HVAC) $1,500.00';
  assert.equal(await textOf(capitals), capitals.replaceAll('\x03', ' '));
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
    ['garbled', Buffer.concat([oldOffice, Buffer.from('WordDocument', 'utf16le')])],
    ['garbled', (await zipOf({'a.txt': PROSE})).subarray(0, 60)],
    ['missing', ''],
    ['missing', '\ufeff \r\n'],
    ['missing', zipOf({})],
    ['unsupported', oldOffice],
    ['unsupported', zipOf({'[Content_Types].xml': '', 'ppt/presentation.xml': ''})],
    ['unsupported', `<!DOCTYPE html><p>${PROSE}`],
  ];
  for (const [state, bytes] of cases) {
    assert.deepEqual(await verdictOn(bytes), [state, undefined]);
  }
});

test('a text file reads the same however it was saved', async () => {
  const text =
    'BMP plan: the café’s roof – “as is”.\nThe magnitude is between $25,000 and $100,000.';
  const windows = text.replaceAll('\n', '\r\n');
  const clean = await read(text);
  assert.equal(await textOf(text), text);
  for (const saved of [
    `\ufeff${windows}\r\n`,
    text.replaceAll('\n', '\r'),
    text.normalize('NFD'),
    text.replaceAll(' ', '\u00a0'),
    text.replace('magnitude', 'magni\u00adtude\u200b'),
    iconv.encode(windows, 'windows-1252'),
    iconv.encode(windows, 'utf16le', {addBOM: true}),
    iconv.encode(windows, 'utf16be', {addBOM: true}),
  ]) {
    assert.deepEqual(await read(saved), clean);
  }
  assert.equal(await textOf('Due 5 May.'), 'Due 5 May.');
});

test('a text file has pages only where it has form feeds', async () => {
  assert.equal((await read(`${PROSE}\r\n${PROSE}`)).pageCount, null);
  assert.equal((await read(`${PROSE}\f${PROSE}\f`)).pageCount, 2);
});

test('a ZIP gives its files, with those of the ZIPs in it and without clutter', async () => {
  const deepest = zipOf({'d.zip': zipOf({'e.txt': 'E'}), 'c.txt': 'C'});
  const bytes = zipOf({
    'Bid/Añejo.txt': 'A',
    '__MACOSX/Bid/._a.txt': 'x',
    'Thumbs.db': 'x',
    'More.zip': zipOf({'b.txt': 'B', 'Old.zip': deepest}),
    'Broken.zip': 'not a ZIP',
  });
  assert.deepEqual(await listed(bytes), [
    ['Bid/Añejo.txt', 'A'],
    ['More.zip/b.txt', 'B'],
    ['More.zip/Old.zip/d.zip', 'oversized'],
    ['More.zip/Old.zip/c.txt', 'C'],
    ['Broken.zip', 'garbled'],
  ]);
});

test('a ZIP is held to its limits, whatever sizes it declares', async () => {
  const many = Object.fromEntries(Array.from({length: 201}, (_, index) => [`${index}.txt`, 'x']));
  assert.equal((await read(zipOf(many))).state, 'oversized');

  const withHeader = async change => {
    const bytes = await zipOf({'big.txt': PROSE.repeat(1000), 'small.txt': 'S'});
    change(bytes, bytes.indexOf('PK\x01\x02'));
    return (await listed(bytes)).map(([, state]) => state);
  };
  assert.deepEqual(await withHeader((bytes, at) => bytes.writeUInt32LE(2 ** 31, at + 24)), [
    'oversized',
    'S',
  ]);
  assert.deepEqual(await withHeader((bytes, at) => bytes.writeUInt32LE(10, at + 24)), [
    'garbled',
    'S',
  ]);
  assert.deepEqual(await withHeader((bytes, at) => bytes.writeUInt16LE(1, at + 8)), [
    'locked',
    'S',
  ]);
});

test('a PDF portfolio gives its files', async () => {
  const portfolio = pdfOf(['Open this in a reader of portfolios.'], async pdf => {
    await pdf.attach(new TextEncoder().encode('Scope'), 'Scope.txt');
    pdf.catalog.set(pdf.context.obj('Collection'), pdf.context.obj({View: 'D'}));
  });
  assert.deepEqual(await listed(portfolio), [['Scope.txt', 'Scope']]);
});

test('a small Word file that unpacks past the limit is refused', async () => {
  const archive = await JSZip.loadAsync(await docxOf([PROSE]));
  archive.file('word/footer1.xml', Buffer.alloc(41 * 1024 * 1024));
  const options = {type: 'nodebuffer', compression: 'DEFLATE', compressionOptions: {level: 1}};
  assert.equal((await read(archive.generateAsync(options))).state, 'oversized');
});

test('any bytes get a state, and any text can be stored', async () => {
  const heads = fc.constantFrom('', '%PDF-1.4\n', 'PK\x03\x04', '{\\rtf1 ', PROSE);
  await fc.assert(
    fc.asyncProperty(heads, fc.uint8Array({maxLength: 400}), async (head, tail) => {
      const {state, pages = []} = await read(Buffer.concat([Buffer.from(head), tail]));
      assert.ok(state && !pages.join().includes('\\u0000'));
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
