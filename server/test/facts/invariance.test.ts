import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {findingFields} from '../../src/facts/findings';
import {assertTrueQuotes, read} from './reading';

const SEEDED = {seed: 20270110, numRuns: 150};

/** For each fact, ways that a job might state it. */
const STATEMENTS = [
  [
    'The magnitude of this project is between $100,000 and $250,000.',
    'The magnitude is changed from $25,000 to $100,000 to $250,000 to $500,000.',
  ],
  [
    'This is a total small business set-aside.',
    'This request is open only to holders of the district MATOC contract.',
    'This procurement is unrestricted.',
  ],
  [
    'A mandatory site visit will be held on January 13, 2027 at 1000 at Gate 2. Send the names of attendees to gate@example.gov by January 8, 2027.',
    'No site visit will be held.',
  ],
  [
    'Questions are due by 2:00 PM EST on January 20, 2027.',
    'The deadline for questions is extended from January 15 to January 22.',
  ],
  [
    'The period of performance is 120 calendar days.',
    'All work shall be completed within 45 working days of award.',
  ],
  [
    'Performance and payment bonds are required.',
    'A performance bond is not required, but a payment bond is required.',
    'Quoters will not be required to furnish performance or payment bonds.',
  ],
  [
    'A bid guarantee of 20 percent is required.',
    'An offer guarantee ☐ is, ☒ is not required.',
    'Question 3: Is a bid bond required? Answer: Yes.',
  ],
  ['Davis-Bacon wages apply to this job.', 'Wage Determination 2015-0001 is attached.'],
  ['Liquidated damages are $450 for each calendar day of delay.'],
  ['Return the signed SF 1442 with your offer.'],
  ['Quotes shall be emailed to bids@example.gov.', 'Proposals must be submitted through PIEE.'],
  [
    'Award will be made to the lowest priced technically acceptable offer.',
    'Award will be made by a best value tradeoff.',
  ],
  ['Offerors shall submit a technical approach, a project schedule and three references.'],
  [
    'Amendment 0002 adds a drawing of the loading dock and the ramp that leads to it from the north parking lot, together with two photographs of the stairs at the east end of the building.',
  ],
];

/** Clauses in the manner of the FAR, full of sums, days, bonds and ways to submit that are not the job's. */
const STANDARD_CLAUSES = [
  '52.203-13 Contractor Code of Business Ethics and Conduct (NOV 2021) (a) Include this clause in subcontracts with an estimated value above $6,000,000 and a performance period of more than 120 days. (End of clause)',
  '52.215-1 Instructions to Offerors (NOV 2021) (a) Unless other methods are permitted in the solicitation, proposals shall be submitted in paper media in sealed envelopes or packages. The Government may accept other than the lowest proposal. (End of provision)',
  '52.222-4 Contract Work Hours and Safety Standards (MAY 2018) (a) The Contracting Officer will assess liquidated damages at the rate of $33 for each calendar day of unpaid overtime. (End of clause)',
  '52.228-2 Additional Bond Security (OCT 1997) (a) The Contractor shall furnish a payment bond from another surety. (End of clause)',
  '52.219-28 Postaward Small Business Program Rerepresentation (FEB 2024) (a) An order that is set aside for HUBZone small business concerns needs a new representation. (End of clause)',
  '52.236-15 Schedules for Construction Contracts (APR 1984) (a) The Contractor shall submit a progress schedule within five days after the work commences. (End of clause)',
  '52.237-1 Site Visit (APR 1984) Offerors or quoters are urged and expected to inspect the site where services are to be performed. (End of provision)',
  '☐ (19) 52.219-7, Notice of Partial Small Business Set-Aside (NOV 2020). ☐ (20) 52.219-3, Notice of HUBZone Set-Aside or Sole-Source Award (OCT 2022). ☐ (21) 52.222-41, Service Contract Labor Standards (AUG 2018).',
  '52.204-14 Service Contract Reporting (applies to contracts with an estimated total value of $500,000 or greater).',
];

const paragraphs = fc
  .tuple(...STATEMENTS.map(ways => fc.option(fc.constantFrom(...ways), {freq: 3})))
  .map(chosen => chosen.filter(Boolean))
  .chain(chosen => fc.shuffledSubarray(chosen, {minLength: chosen.length}));

function factsOf(...pages) {
  const found = read(...pages);
  assertTrueQuotes(found, pages);
  const withoutQuotes = (key, value) =>
    ['quote', 'source', 'attendance', 'work'].includes(key) ? undefined : value;
  return JSON.parse(JSON.stringify(findingFields(found), withoutQuotes));
}

test('re-wrapping lines never changes a fact', () => {
  fc.assert(
    fc.property(paragraphs, fc.integer({min: 12, max: 120}), (texts, width) => {
      const text = texts.join('\n\n');
      const wrapped = text.replace(new RegExp(`(.{1,${width}}) `, 'g'), '$1\n');
      assert.deepEqual(factsOf(wrapped), factsOf(text));
    }),
    SEEDED,
  );
});

test('breaking a page between any two words never changes a fact', () => {
  fc.assert(
    fc.property(paragraphs, fc.array(fc.nat(), {maxLength: 12}), (texts, places) => {
      const words = texts.join('\n').split(' ');
      const breaks = new Set(places.map(place => place % words.length));
      const pages = words
        .map((word, index) => word + (breaks.has(index) ? '\f' : ' '))
        .join('')
        .split('\f');
      assert.deepEqual(factsOf(...pages), factsOf(words.join(' ')));
    }),
    SEEDED,
  );
});

test('adding standard clauses never changes a fact, nor fills a blank', () => {
  const added = fc.array(fc.tuple(fc.constantFrom(...STANDARD_CLAUSES), fc.nat()), {
    minLength: 1,
    maxLength: 6,
  });
  fc.assert(
    fc.property(paragraphs, added, (texts, clauses) => {
      const withClauses = clauses.reduce(
        (all, [clause, at]) => all.toSpliced(at % (all.length + 1), 0, clause),
        texts,
      );
      assert.deepEqual(factsOf(withClauses.join('\n\n')), factsOf(texts.join('\n\n')));
    }),
    SEEDED,
  );
});
