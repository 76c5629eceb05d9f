import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import {createCanvas} from '@napi-rs/canvas';
import fc from 'fast-check';
import {degrees, StandardFonts} from 'pdf-lib';
import {boxesOfQuote} from '../../src/text/pages';
import {NEEDS_SHARED_DATA, sharedData} from '../support/scratch';
import {drawnPdf, pagesOf, PROSE, read, textOf, textsOf} from './support';

const SENTENCES = [
  'The magnitude of this project is between $100,000 and $250,000.',
  'A site visit will be held on 14 October 2026 at 10:00 AM.',
  'Questions are due no later than 20 October 2026.',
  'Liquidated damages are $310.00 for each calendar day of delay.',
  'The work shall be completed within 120 calendar days after notice to proceed.',
];

test('the order of drawing, down to pieces of words, changes neither the text nor a fact', async () => {
  const pdfIn = (cuts, order) =>
    drawnPdf(({text, width, box, grid}) => {
      const pieces = (words, x, y) => {
        const edges = [...new Set([0, ...cuts.filter(cut => cut < words.length)])].sort(
          (a, b) => a - b,
        );
        return edges.map(
          (from, index) => () =>
            text(words.slice(from, edges[index + 1]), x + width(words.slice(0, from)), y),
        );
      };
      const strokes = [
        ...SENTENCES.flatMap((sentence, index) => pieces(sentence, 50, 100 + 12 * index)),
        ...pieces('An offer guarantee', 50, 190),
        () => box(140, 190, true),
        ...pieces('is,', 152, 190),
        () => box(170, 190),
        ...pieces('is not required.', 182, 190),
        () => grid([50, 200, 400], [220, 240, 260]),
        ...['Item', 'Quantity', 'Shingles', '42 squares'].flatMap((cell, index) =>
          pieces(cell, 55 + 150 * (index % 2), 234 + 20 * Math.floor(index / 2)),
        ),
      ];
      strokes
        .map((draw, index) => ({draw, turn: order[index % order.length]}))
        .sort((a, b) => a.turn - b.turn)
        .forEach(({draw}) => draw());
    });
  const plain = await read(pdfIn([], [0]));
  assert.deepEqual(await textsOf(pdfIn([], [0])), [
    `${SENTENCES.join('\n')}\n\nAn offer guarantee ☒ is, ☐ is not required.\n\nItem\tQuantity\nShingles\t42 squares`,
  ]);
  assert.ok(['value', 'siteVisit', 'questionsDue', 'performance'].every(name => plain.facts[name]));
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.nat(70), {maxLength: 10}),
      fc.array(fc.nat(), {minLength: 40, maxLength: 40}),
      async (cuts, order) => {
        const {facts, opening} = await read(pdfIn(cuts, order));
        assert.deepEqual({facts, opening}, {facts: plain.facts, opening: plain.opening});
      },
    ),
    {seed: 1, numRuns: 25},
  );
});

test('columns of running text are read one after the other, and an unruled table row by row', async () => {
  const left = [
    'The contractor shall keep the site clean and',
    'shall take all waste away at the end of each',
    'day, and shall leave the gates locked so that',
    'nobody can enter the yard after dark.',
  ];
  const right = [
    'Offers must reach the office by noon on the',
    'day that is named in the notice, and any that',
    'come later will be sent back unopened to the',
    'address that stands on the envelope.',
  ];
  const pdf = drawnPdf(({text}) => {
    text(
      'These general conditions apply to all of the work that is described in this solicitation.',
      50,
      70,
    );
    left.forEach((line, index) => [
      text(line, 50, 100 + 12 * index),
      text(right[index], 320, 100 + 12 * index),
    ]);
    text(
      'The table below lists what this amendment changes in the description of the project.',
      50,
      180,
    );
    ['ITEM', 'FROM', 'TO'].forEach((cell, index) => text(cell, 50 + 150 * index, 210));
    ['Period', 'Finish the work in\n90 days', 'Finish the work in\n120 days'].forEach(
      (cell, index) => text(cell, 50 + 150 * index, 222),
    );
    ['Bond', '$5', '$6'].forEach((cell, index) => text(cell, 50 + 150 * index, 246));
  });
  const [, columns, , table] = (await textOf(pdf)).split('\n\n');
  assert.equal(columns, [...left, ...right].join('\n'));
  assert.equal(
    table,
    'ITEM\tFROM\tTO\nPeriod\tFinish the work in 90 days\tFinish the work in 120 days\nBond\t$5\t$6',
  );
});

test('each block of a form keeps its caption and its value, and a tick its whole caption', async () => {
  const captions = [
    '1. SOLICITATION NO.',
    '2. DATE ISSUED',
    '3. PROJECT NO.',
    '4. ISSUED BY',
    '5. OFFER DUE\nDATE',
    '6. SET ASIDE FOR',
  ];
  const pdf = drawnPdf(({pdf: document, page, text, grid, box}) => {
    grid([20, 150, 280, 590], [40, 90, 170]);
    captions.forEach((caption, index) =>
      text(caption, 23 + 130 * (index % 3), 52 + 50 * Math.floor(index / 3)),
    );
    text('W900026B0001', 30, 80);
    const due = document.getForm().createTextField('f1');
    due.setText('8 May 2026');
    due.addToPage(page, {x: 155, y: 792 - 150, width: 100, height: 14});
    box(285, 125);
    text('HUBZONE SMALL\nBUSINESS', 298, 125);
    box(420, 137, true);
    text('SERVICE-DISABLED\nVETERAN-OWNED\nSMALL BUSINESS', 433, 125);
  });
  assert.deepEqual((await textOf(pdf)).split('\n\n'), [
    '1. SOLICITATION NO.\nW900026B0001',
    '2. DATE ISSUED',
    '3. PROJECT NO.',
    '4. ISSUED BY',
    '5. OFFER DUE\nDATE\n8 May 2026',
    '6. SET ASIDE FOR\n☐ HUBZONE SMALL BUSINESS\n☒ SERVICE-DISABLED VETERAN-OWNED SMALL BUSINESS',
  ]);
});

const BOXES = {
  drawn: ({box}, x, isOn) => box(x, 100, isOn),
  'drawn, with a typed X': ({box, text}, x, isOn) => [box(x, 100), isOn && text('X', x + 1, 100)],
  'square brackets': ({text}, x, isOn) => text(isOn ? '[X]' : '[ ]', x - 2, 100),
  async 'a symbol font'({pdf, text}, x, isOn) {
    text(isOn ? '✔' : '❏', x, 100, {font: await pdf.embedFont(StandardFonts.ZapfDingbats)});
  },
  "a form's button"({pdf, page}, x, isOn) {
    const button = pdf.getForm().createCheckBox(`box${x}`);
    button.addToPage(page, {x, y: 691, width: 9, height: 9});
    button[isOn ? 'check' : 'uncheck']();
  },
  'a radio button'({pdf, page}, x, isOn) {
    const group = pdf.getForm().getFieldMaybe('choice') ?? pdf.getForm().createRadioGroup('choice');
    group.addOptionToPage(`at${x}`, page, {x, y: 691, width: 9, height: 9});
    return isOn && group.select(`at${x}`);
  },
  async 'a picture'({pdf, page}, x, isOn) {
    const canvas = createCanvas(40, 40);
    const context = canvas.getContext('2d');
    context.lineWidth = 3;
    context.strokeRect(2, 2, 36, 36);
    context.lineTo(2, 2);
    context.lineTo(isOn ? 38 : 2, 38);
    context.stroke();
    page.drawImage(await pdf.embedPng(canvas.toBuffer('image/png')), {
      x,
      y: 691,
      width: 9,
      height: 9,
    });
  },
};

for (const [kind, drawBox] of Object.entries(BOXES)) {
  test(`a tick box is read: ${kind}`, async () => {
    for (const isRequired of [true, false]) {
      const pdf = drawnPdf(async tools => {
        tools.text('An offer guarantee', 50, 100);
        tools.text('is,', 154, 100);
        tools.text('is not required.', 184, 100);
        await drawBox(tools, 140, isRequired);
        await drawBox(tools, 170, !isRequired);
      });
      const [first, second] = isRequired ? '☒☐' : '☐☒';
      assert.equal(await textOf(pdf), `An offer guarantee ${first} is, ${second} is not required.`);
    }
  });
}

test('a value on a blank joins its sentence, struck words go, and underlines part nothing', async () => {
  const pdf = drawnPdf(({text, line, width}) => {
    const lines = [
      'Complete the work within ________ calendar days.',
      'Bids are due 1 May 8 May, and a bid that',
      'comes later is not opened.',
    ];
    lines.forEach((words, index) => text(words, 50, 100 + 12 * index));
    text('90', 180, 98);
    line(50 + width('Bids are due '), 109, 50 + width('Bids are due 1 May'), 109);
    line(50, 101.5, 50 + width(lines[0]), 101.5);
    text('DRAFT', 100, 300, {size: 80, rotate: degrees(45)});
  });
  assert.equal(
    await textOf(pdf),
    'Complete the work within 90 calendar days.\nBids are due 8 May, and a bid that\ncomes later is not opened.',
  );
});

test('a sideways page reads like an upright one', async () => {
  for (const turn of [0, 90]) {
    const pdf = drawnPdf(({page, text}) => {
      page.setRotation(degrees(turn));
      SENTENCES.forEach((sentence, index) =>
        text(sentence, 100 + 12 * index, 700, {rotate: degrees(90)}),
      );
    });
    assert.equal(await textOf(pdf), SENTENCES.join('\n'));
  }
});

test('running headers and footers are dropped, and lines that only look alike are kept', async () => {
  const bodies = [
    'Questions are due by 5 May.',
    'Questions are due by 9 May.',
    'Questions are due by 7 May.',
  ];
  const pdf = drawnPdf(
    ...bodies.map((body, index) => ({text}) => {
      text('Roof repair, W900026B0001', 50, 40);
      text(body, 50, 80);
      text(`Section 01 - ${index + 4}`, 280, 760);
    }),
  );
  assert.deepEqual(await textsOf(pdf), [
    `Roof repair, W900026B0001\n\n${bodies[0]}`,
    bodies[1],
    bodies[2],
  ]);
  assert.deepEqual(pagesOf(await read(pdf))[1].margins, [
    'Roof repair, W900026B0001',
    'Section 01 - 5',
  ]);
  const typed = bodies.map((body, index) => `${body}\nPage ${index + 1} of 3`).join('\f');
  assert.deepEqual(await textsOf(typed), bodies);
  const reminded = bodies.map(body => `${body}\nBids are due 1 June`);
  assert.deepEqual(await textsOf(reminded.join('\f')), [reminded[0], bodies[1], bodies[2]]);
});

test('a quote is found where it stands on the page', async () => {
  const [page] = pagesOf(
    await read(drawnPdf(({text}) => text(`${PROSE}\n${SENTENCES[2]}`, 50, 100))),
  );
  const [first, second] = boxesOfQuote(page, 'replace the roof. Questions');
  assert.ok(
    first.x > 250 && first.y === 92 && second.x === 50 && second.y === 104 && second.width < 60,
  );
  assert.deepEqual(boxesOfQuote(page, 'not on the page'), []);
});

test('real forms keep their values and ticks in place', NEEDS_SHARED_DATA, async () => {
  const expected = {
    'packages/47PK0125R0002/47PK0125R0002  1442 Form .pdf': [
      /within \d+ calendar days after receiving\n☐ award, ☒ notice/,
      /guarantee ☒ is, ☐ is not/,
    ],
    'packages/36C24726Q0269/36C24726Q0269.pdf': [
      /☒ SERVICE-DISABLED VETERAN-OWNED SMALL/,
      /OFFER DUE DATE\/LOCAL\nTIME [\d-]{10}\n/,
    ],
    'documents/hvac-FA251726Q0024-sf1449.pdf': [/☐ UNRESTRICTED OR ☒ SET ASIDE/],
    'documents/construction-W912QR25RA023-sf30-amendment.pdf': [
      /☒ is extended\. ☐ is not extended/,
    ],
    'documents/supplies-N0017426Q1021-sf18.pdf': [/☒ IS ☐ IS NOT A SMALL BUSINESS SET-ASIDE/],
  };
  for (const [path, patterns] of Object.entries(expected)) {
    const [first] = await textsOf(readFileSync(sharedData(path)));
    patterns.forEach(pattern => assert.match(first, pattern));
  }
});
