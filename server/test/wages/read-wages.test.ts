import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import {findQuote} from '@bidfinder/core/documents/passages';
import fc from 'fast-check';
import {tradesOfClassification} from '../../src/wages/crafts';
import {NEEDS_SHARED_DATA, sharedData} from '../support/scratch';
import {determination, figures, ratesIn, read, row, table} from './support';

const OLDER = determination([
  table('ELEC0001-001', 'ELECTRICIAN (Excludes Low', row('Voltage Wiring)', '30.00', '3.5%+ 5.25')),
  table(
    'LABO0002-001',
    'Laborers:',
    row('     GROUP 1', '15.00 **', '6.915'),
    row('     GROUP 2', '18.00', '7.00+a'),
    'Roofers:',
    row('     First County', '22.00'),
    row('     Third County', '23.00', 'b'),
    '',
    'FOOTNOTES:',
    '  a. Paid holidays are added for workers of more than one year of',
    '  service.',
    '  b. $4.10 for the first five years, and $4.60 after that.',
    '',
    '  GROUP 2: Fence erector; pipe layer; anybody who tends a mason',
    'ZONE 2 - $2.40',
    row('Tile Setter', '25.00', '$1.10'),
  ),
  table(
    'CARP0003-001',
    row('Diver', '150.00', '9.00'),
    '',
    'Amounts in "Rates" column are per day',
  ),
]);
const OLDER_FIGURES = [
  ['Electrician (Excludes Low Voltage Wiring)', 30, 6.3],
  ['Laborers: Group 1', 15, 6.915],
  ['Laborers: Group 2', 18, 7],
  ['Roofers: First County', 22, 0],
  ['Roofers: Third County', 23, null],
  ['Tile Setter', 25, 1.1],
  ['Diver', null, 9],
];

test('reads wrapped names, headings, percentages and footnotes, and leaves a blank where it cannot tell', async () => {
  const [{rates, ...about}] = (await read(OLDER)).determinations;
  assert.deepEqual(figures(rates), OLDER_FIGURES);
  assert.deepEqual(
    [about.number, about.publishedOn, about.revision, about.area, about.construction],
    ['ZZ20260001', '2026-01-02', 1, 'First, St. Second and Third Counties in Example', 'Building'],
  );
  assert.deepEqual(rates[2].trades, ['general', 'fencing']);
  assert.match(rates[2].note, /^a\. Paid holidays .* service\. GROUP 2: Fence erector/);
  assert.match(rates[1].note, /federal minimum/);
  assert.match(about.notes[0], /^WELDERS .* incidental\.$/);
  assert.ok(rates.every(({quote}) => findQuote(OLDER, quote)));
});

test('a copy without indents or empty lines, or with double spacing, gives the same rates', async () => {
  const lines = OLDER.split('\n');
  const stripped = lines.map(line => line.trim().replace(/ +/g, ' ')).filter(Boolean);
  for (const copy of [stripped.join('\n'), lines.join('\n\n'), lines.join('\r\n')]) {
    assert.deepEqual(figures(await ratesIn(copy)), OLDER_FIGURES);
  }
});

test('a page may end after any line, with a browser printing its address there', async () => {
  const lines = OLDER.split('\n');
  for (let cut = 1; cut < lines.length; cut++) {
    const first = `${lines.slice(0, cut).join('\n')}\nhttps://sam.gov/wage-determination/ZZ20260001/1   1/2`;
    const pages = [first, `1/28/26, 7:54 AM    SAM.gov\n${lines.slice(cut).join('\n')}`];
    const rates = await ratesIn(...pages);
    assert.deepEqual(figures(rates), OLDER_FIGURES, lines[cut]);
    assert.ok(rates.every(({quote, source}) => findQuote(pages[source.page - 1], quote)));
  }
});

test("reads today's wide layout, whose names hold their headings and notes", async () => {
  const text = determination([
    table(
      'PLUM0001-001',
      'PLUMBER (INCLUDES HVAC PIPE) (FIRST COUNTY)  PAID ',
      'HOLIDAYS: LABOR DAY, AND $.25 PER HOUR ABOVE 50 ',
      row('FEET', '41.00', '16.00', 52),
      row('PAINTER:  SPRAY', '20.00', '2.00', 52),
    ),
  ]).replace(/Counties: [^]*?Example\./, 'Counties: Example Counties of \nFirst');
  const [{rates, area}] = (await read(text)).determinations;
  assert.deepEqual(figures(rates), [
    ['Plumber (Includes HVAC Pipe) (First County)', 41, 16],
    ['Painter: Spray', 20, 2],
  ]);
  assert.deepEqual([area, rates[0].trades], ['First County in Example', ['plumbing', 'hvac']]);
  assert.match(rates[0].note, /^PAID HOLIDAYS/);
});

test('inside a solicitation, prices around it are not rates, and one that is only named is reported', async () => {
  const price = row('Line 0001, roofer', '45.00', '');
  const pasted = determination([
    table('SUZZ2020-001', row('ROOFER', '20.00', '1.00'), row('PAINTER', '19.00', '0.00')),
  ]);
  for (const copy of [pasted, pasted.replace(/\s+/g, ' ')]) {
    const {determinations, named} = await read(
      `${price}\nWage Determination ZZ20260077 applies too.`,
      copy,
      price,
    );
    assert.deepEqual(figures(determinations.flatMap(({rates}) => rates)), [
      ['Roofer', 20, 1],
      ['Painter', 19, 0],
    ]);
    assert.deepEqual([determinations[0].number, named], ['ZZ20260001', ['ZZ20260077']]);
  }
});

test('reads a Service Contract Act table with its health and welfare rate', async () => {
  const {determinations} =
    await read(`REGISTER OF WAGE DETERMINATIONS UNDER | U.S. DEPARTMENT OF LABOR
                           | Wage Determination No.: 2015-0001
Director    Determinations |          Revision No.: 12
                           | Date Of Last Revision: 07/08/2025
State: Example
Area: Example Counties of First,
Second
____________________________________
OCCUPATION CODE - TITLE                      FOOTNOTE      RATE
14000 - Information Technology Occupations
  14071 - Computer Programmer I               (see 1)
23000 - Mechanics And Maintenance And Repair Occupations
  23060 - Aircraft Painter                                30.00
  23411 - Heating, Ventilation And Air Conditioning       28.50
  Mechanic (Research Facility)
  23470 - Laborer                                         16.10***
  23810 - Plumber,
  Maintenance                                             27.00
____________________________________
ALL OCCUPATIONS LISTED ABOVE RECEIVE THE FOLLOWING BENEFITS:
HEALTH & WELFARE: $5.55 per hour, up to 40 hours per week
HEALTH & WELFARE EO 13706: $5.09 per hour, up to 40 hours per week
HOLIDAYS: A minimum of eleven paid holidays per year: New Year's Day`);
  const [{rates, law, number, revision, publishedOn, area, notes}] = determinations;
  assert.deepEqual(
    [law, number, revision, publishedOn, area, notes.length],
    ['service', '2015-0001', 12, '2025-07-08', 'Example Counties of First, Second', 3],
  );
  assert.deepEqual(
    rates.map(rate => [...figures([rate])[0], ...rate.trades]),
    [
      ['Computer Programmer I', null, 5.55],
      ['Aircraft Painter', 30, 5.55],
      [
        'Heating, Ventilation And Air Conditioning Mechanic (Research Facility)',
        28.5,
        5.55,
        'hvac',
      ],
      ['Laborer', 16.1, 5.55, 'general'],
      ['Plumber, Maintenance', 27, 5.55, 'plumbing'],
    ],
  );
});

test('what a classification leaves out, or only drives, is not its trade', () => {
  const trades = {
    'PLUMBER, Excludes HVAC Pipe Installation': 'plumbing',
    'PIPEFITTER (Includes HVAC Pipe; Excludes HVAC Duct)': 'hvac,plumbing',
    'SHEET METAL WORKER, Excludes HVAC Duct Installation': '',
    'CARPENTER (Excludes Form Work and Soft Floor Laying)': 'general',
    'CARPENTER (Form Work Only)': 'general,concrete',
    'Acoustical Ceiling Tile Mechanic': '',
    'OPERATOR: Concrete Finishing Machine; Fence Post Driver': '',
    'Ironworkers: Fence erector': 'welding,fencing',
  };
  for (const [name, expected] of Object.entries(trades)) {
    assert.equal(tradesOfClassification(name).join(), expected, name);
  }
});

test('a damaged determination never gives a base rate that its line does not hold', async () => {
  const damage = fc.array(
    fc.tuple(fc.nat(OLDER.length), fc.constantFrom('', '@', '\n', '$', '.', ' ', '%')),
    {maxLength: 25},
  );
  await fc.assert(
    fc.asyncProperty(damage, async edits => {
      const text = edits.reduce(
        (now, [at, put]) => now.slice(0, at) + put + now.slice(at + 1),
        OLDER,
      );
      for (const {baseUsd, fringeUsd, quote, trades} of await ratesIn(text)) {
        assert.ok(baseUsd === null || quote.includes(String(baseUsd)));
        assert.ok(fringeUsd === null || fringeUsd >= 0);
        assert.ok(trades.length <= 2 && findQuote(text, quote));
      }
    }),
    {seed: 18, numRuns: 150},
  );
});

test(
  "real text from somebody's scan is marked as that, and its damaged figures stay blank",
  NEEDS_SHARED_DATA,
  async () => {
    const rates = await ratesIn(
      readFileSync(sharedData('packages/FA813726R0033/Wage Determination 5-8-26.txt'), 'utf8'),
    );
    assert.ok(rates.every(({source}) => source.byOcr));
    assert.deepEqual(
      rates
        .filter(({name}) => /^(Roofer|Electrician \(Ex|Painter)/.test(name))
        .map(rate => [rate.baseUsd, rate.fringeUsd]),
      [
        [41.4, 13.14],
        [26.3, 10.34],
        [12.42, null],
      ],
    );
  },
);
