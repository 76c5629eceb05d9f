import assert from 'node:assert/strict';
import {test} from 'node:test';
import ExcelJS from 'exceljs';
import JSZip from 'jszip';
import {docxOf} from '../support/fake-files';
import {pagesOf, read, textOf} from './support';

async function wordFile(body) {
  const archive = await JSZip.loadAsync(await docxOf([]));
  const xml = await archive.file('word/document.xml').async('string');
  const spaces =
    'xmlns:w14="http://schemas.microsoft.com/office/word/2010/wordml" xmlns:v="urn:schemas-microsoft-com:vml"';
  archive.file(
    'word/document.xml',
    xml.replace('><w:body>', () => ` ${spaces}><w:body>${body}`),
  );
  return archive.generateAsync({type: 'nodebuffer'});
}
const run = (text, style = '') =>
  `<w:r><w:rPr>${style}</w:rPr><w:t xml:space="preserve">${text}</w:t></w:r>`;
const paragraph = (...runs) => `<w:p>${runs.join('')}</w:p>`;

test("Word's tick boxes of every kind are read", async () => {
  const control = isOn =>
    `<w:sdt><w:sdtPr><w14:checkbox><w14:checked w14:val="${isOn}"/></w14:checkbox></w:sdtPr><w:sdtContent>${run('?')}</w:sdtContent></w:sdt>`;
  const field = isOn =>
    `<w:r><w:fldChar w:fldCharType="begin"><w:ffData><w:checkBox><w:default w:val="${isOn}"/></w:checkBox></w:ffData></w:fldChar></w:r>` +
    '<w:r><w:instrText> FORMCHECKBOX </w:instrText></w:r><w:r><w:fldChar w:fldCharType="end"/></w:r>';
  const symbol = isOn =>
    `<w:r><w:sym w:font="Wingdings" w:char="${isOn ? 'F0FE' : 'F06F'}"/></w:r>`;
  const letter = isOn => run(isOn ? 'x' : 'o', '<w:rFonts w:ascii="Wingdings"/>');
  for (const box of [control, field, symbol, letter]) {
    const body = paragraph(run('A bond '), box(1), run(' is '), box(0), run(' is not required.'));
    assert.equal(await textOf(wordFile(body)), 'A bond ☒ is ☐ is not required.');
  }
});

test('a Word table gives a line for each row, and struck words are left out', async () => {
  const row = (...cells) => `<w:tr>${cells.map(cell => `<w:tc>${cell}</w:tc>`).join('')}</w:tr>`;
  const [item, roof, more, sum] = ['Item', 'Roof', 'and gutters', '$5'].map(text =>
    paragraph(run(text)),
  );
  const body = [
    paragraph(run('Bids are due '), run('1 May ', '<w:strike/>'), run('8 May.')),
    `<w:tbl>${row(item, paragraph(), sum)}${row(roof + more, item, sum)}</w:tbl>`,
    paragraph(run('The end.')),
  ];
  assert.equal(
    await textOf(wordFile(body.join(''))),
    'Bids are due 8 May.\n\nItem\t\t$5\nRoof and gutters\tItem\t$5\n\nThe end.',
  );
});

test('a form that Word draws as loose text boxes is read by position', async () => {
  const at = (...place) =>
    ['left', 'top', 'width', 'height']
      .map((side, index) => `${side}:${place[index] * 20}`)
      .join(';');
  const line = (...place) => `<v:shape style="${at(...place)}"/>`;
  const box = (x, y) =>
    [line(x, y, 9, 0), line(x, y + 9, 9, 0), line(x, y, 0, 9), line(x + 9, y, 0, 9)].join('');
  const text = font => (words, x, y) =>
    `<v:shape style="${at(x, y, 300, 10)}" stroked="f"><v:textbox inset="0,0,0,0"><w:txbxContent>` +
    `${paragraph(run(words, `<w:rFonts w:ascii="${font}"/><w:sz w:val="16"/>`))}</w:txbxContent></v:textbox></v:shape>`;
  const [caption, value] = [text('Arial'), text('Courier New')];
  const shapes = [
    ...[40, 70, 100, 130].map(y => line(20, y, 560, 0)),
    line(300, 40, 0, 30),
    caption('1. SOLICITATION NO.', 22, 42),
    caption('3. DATE ISSUED', 302, 42),
    caption('Complete it within ________ calendar days.', 22, 80),
    caption('An offer guarantee', 22, 110),
    caption('is,', 112, 110),
    caption('is not required.', 152, 110),
    box(100, 110),
    box(140, 110),
    value('X', 102, 110),
    value('180', 92, 79),
    value('05-04-2026', 304, 56),
    value('36C00026B0001', 24, 56),
  ];
  const group = `<v:group style="margin-left:0;margin-top:0;width:612pt;height:11in" coordsize="12240,15840">${shapes.join('')}</v:group>`;
  assert.deepEqual(
    (
      await textOf(
        wordFile(paragraph(`<w:r><w:pict>${group}</w:pict></w:r>`) + paragraph(run('Page two.'))),
      )
    ).split('\n\n'),
    [
      '1. SOLICITATION NO. 36C00026B0001\t3. DATE ISSUED 05-04-2026',
      'Complete it within 180 calendar days.',
      'An offer guarantee ☒ is, ☐ is not required.',
      'Page two.',
    ],
  );
});

test('RTF gives its body: letters, rows and tick boxes, and nothing hidden', async () => {
  const box = state =>
    String.raw`{\field{\*\fldinst FORMCHECKBOX {\*\formfield{\fftype1\ffres25\ffdefres${state}}}}{\fldrslt}}`;
  const rtf = String.raw`{\rtf1\ansi\ansicpg1252{\fonttbl{\f0\froman Times;}{\f1\fnil\fcharset2{\*\panose 05}Wingdings;}}
{\info{\title Hidden}}{\header Page head}{\*\generator Writer;}
\pard The caf\'e9\rquote s ro
of \u8211? due {\strike 1 May }{\v never }8 May \{noon\}.\par
A bond ${box(1)}is ${box(0)}is not required. {\f1\'fe} Yes\par
\trowd\pard\intbl Roof\par and gutters\cell $5\cell\row\pard{\pict 0a0b}End}`;
  assert.equal(
    await textOf(rtf),
    'The café’s roof – due 8 May {noon}.\n\nA bond ☒ is ☐ is not required. ☒ Yes\n\nRoof and gutters\t$5\nEnd',
  );
});

test('a workbook gives a page for each sheet that shows, with its cells as Excel shows them', async () => {
  const workbook = new ExcelJS.Workbook();
  const prices = workbook.addWorksheet('Prices');
  prices.getCell('B2').value = {
    richText: [{text: 'Bid '}, {text: 'draft ', font: {strike: true}}, {text: 'schedule'}],
  };
  prices.mergeCells('B2:E2');
  prices.getRow(4).values = [
    null,
    1,
    'Tear off\nshingles',
    'secret',
    1250.5,
    {formula: 'E4*2', result: 2501},
    0.05,
    new Date('2026-05-08'),
  ];
  Object.entries({B4: '0000', E4: '"$"#,##0.00', F4: '#,##0', G4: '0%', H4: 'mm-dd-yy'}).forEach(
    ([cell, pattern]) => (prices.getCell(cell).numFmt = pattern),
  );
  prices.getColumn('D').hidden = true;
  prices.getCell('B5').value = 'old line';
  prices.getRow(5).hidden = true;
  prices.getCell('XFD9000').value = {text: 'Far away', hyperlink: 'https://example.com'};
  workbook.addWorksheet('Estimate', {state: 'hidden'}).addRow(['$1']);
  workbook.addWorksheet('Empty');
  workbook
    .addWorksheet('Notes')
    .addRow(['The magnitude of this project is between $100,000 and $250,000.']);

  const reading = await read(workbook.xlsx.writeBuffer());
  const [first, second] = pagesOf(reading);
  assert.deepEqual(
    [reading.shownAs, reading.pageCount, first.sheet, second.sheet],
    ['text', 2, 'Prices', 'Notes'],
  );
  assert.deepEqual(
    first.lines.map(({text}) => text.split('\t')),
    [
      ['Bid schedule'],
      ['0001', 'Tear off shingles', '$1,250.50', '2,501', '5%', '5/8/2026'],
      ['', '', '', '', '', '', 'Far away'],
    ],
  );
  assert.equal(reading.facts.value.source.page, 2);
});

/** The least that a Word 97 file needs: its header and text in one stream, and a table of one piece in another. */
function word97(text) {
  const [SECTOR, STREAM, TEXT_AT, END] = [512, 4096, 1024, 0xfffffffe];
  const words = Buffer.alloc(STREAM);
  words.writeUInt16LE(0xa5ec);
  words.writeUInt32LE(TEXT_AT, 0x18);
  words.writeUInt32LE(text.length, 0x4c);
  words.writeUInt32LE(21, 0x1a6);
  words.write(text, TEXT_AT, 'utf16le');
  const table = Buffer.alloc(STREAM);
  table.writeUInt8(2);
  table.writeUInt32LE(16, 1);
  table.writeUInt32LE(text.length, 9);
  table.writeUInt32LE(TEXT_AT, 15);

  const header = Buffer.alloc(SECTOR, 0xff).fill(0, 0, 80);
  header.write('d0cf11e0a1b11ae1', 'hex');
  header.write('3e000300feff09000600', 24, 'hex');
  Object.entries({44: 1, 48: 1, 56: STREAM, 60: END, 68: END}).forEach(([at, value]) =>
    header.writeUInt32LE(value, Number(at)),
  );
  const chains = Buffer.alloc(SECTOR, 0xff);
  for (let sector = 1; sector < 18; sector++) {
    chains.writeUInt32LE(sector % 8 === 1 ? END : sector + 1, sector * 4);
  }
  const directory = Buffer.alloc(SECTOR);
  [
    ['Root Entry', 5, -1, 1, -2, 0],
    ['WordDocument', 2, 2, -1, 2, STREAM],
    ['0Table', 2, -1, -1, 10, STREAM],
  ].forEach(([name, kind, sibling, child, start, size], index) => {
    const entry = directory.subarray(index * 128);
    entry.writeUInt16LE(entry.write(name, 'utf16le') + 2, 64);
    entry.writeUInt8(kind, 66);
    Object.entries({68: sibling, 72: -1, 76: child, 116: start, 120: size}).forEach(([at, value]) =>
      entry.writeInt32LE(value, Number(at)),
    );
  });
  return Buffer.concat([header, chains, directory, words, table]);
}

test('a Word 97 file gives its paragraphs', async () => {
  assert.equal(
    await textOf(word97('Reroof the garage.\r☒ Under $25,000\r')),
    'Reroof the garage.\n\n☒ Under $25,000',
  );
});
