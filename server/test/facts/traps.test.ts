import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {read} from './reading';

/** Each case is a text and the fields that it must give. A null fact must be blank. */
function testTraps(cases) {
  for (const [text, expected] of cases) {
    test(text.replaceAll('\n', ' / '), () => {
      const found = read(text);
      const picked = Object.entries(expected).map(([name, fields]) => [
        name,
        found[name] &&
          Object.fromEntries(
            Object.keys(fields ?? {quote: ''}).map(key => [key, found[name][key] ?? null]),
          ),
      ]);
      assert.deepEqual(Object.fromEntries(picked), expected);
    });
  }
}

const YES = {required: true};
const NO = {required: false};
const SIZE = {lowUsd: 250_000, highUsd: 500_000};

describe('denials in other words', () =>
  testTraps([
    ['The winning firm is under no obligation to post performance or payment bonds.', {bonds: NO}],
    ['It is not necessary to enclose a bid bond.', {bidGuarantee: NO}],
    [
      'Offerors are not expected to supply an offer guarantee, nor will payment and performance bonds be required.',
      {bidGuarantee: NO, bonds: NO},
    ],
    ['This job is exempt from performance and payment bonds.', {bonds: NO}],
    ['We are not asking for a bid bond on this job.', {bidGuarantee: NO}],
    [
      'No bid guarantee, performance bond, or payment bond shall be required.',
      {bidGuarantee: NO, bonds: NO},
    ],
    [
      'Bidders are not required to attend the site visit on January 12.',
      {siteVisit: {date: '2027-01-12', mandatory: false}},
    ],
    [
      'Offers from firms that did not attend the site visit on January 12 will not be considered.',
      {siteVisit: {date: '2027-01-12', mandatory: true}},
    ],
    [
      'Attendance at the January 12 site visit is not optional.',
      {siteVisit: {date: '2027-01-12', mandatory: true}},
    ],
    [
      'The site visit is January 12. Firms that skip it may not bid.',
      {siteVisit: {mandatory: true}},
    ],
    [
      'Liquidated damages of $500 per day will not be assessed on this order.',
      {liquidatedDamages: null},
    ],
    ['The magnitude is not $25,000 to $100,000; it is $250,000 to $500,000.', {value: SIZE}],
    ['The site visit will not be held on January 12.', {siteVisit: {date: null}}],
  ]));

describe('thresholds and caps in other words', () =>
  testTraps([
    [
      '52.222-54 Employment Eligibility (Not for contracts with a period of performance under 120 days)',
      {performance: null},
    ],
    [
      '52.219-9 Subcontracting Plan (required for construction estimated at $1,500,000 and up)',
      {value: null},
    ],
    [
      'The clause below applies when the estimated cost is between $35,000 and $150,000.',
      {value: null},
    ],
    [
      'If the magnitude is between $35,000 and $150,000, other payment protection may be used.',
      {value: null},
    ],
    [
      'A bid guarantee of 20 percent is required; the most that need be posted is $3,000,000.',
      {bidGuarantee: {...YES, percent: 20, aboveUsd: null}},
    ],
    [
      'Submit a bid bond for 20% of the offer, limited to a ceiling of $3,000,000.',
      {bidGuarantee: {...YES, percent: 20, aboveUsd: null}},
    ],
    [
      'A bid bond is required and in no case may it exceed $3,000,000.',
      {bidGuarantee: {...YES, aboveUsd: null}},
    ],
    [
      'A bid bond is required, but any amount over $3,000,000 need not be covered.',
      {bidGuarantee: {...YES, aboveUsd: null}},
    ],
    [
      'Liquidated damages, capped at $50,000 in all, are $400 per day.',
      {liquidatedDamages: {perDayUsd: 400}},
    ],
  ]));

describe('answers in other words', () =>
  testTraps([
    [
      '12. Kindly advise if a bid guarantee must be included.\nResponse: Not needed.',
      {bidGuarantee: NO},
    ],
    [
      '4) Tell us about performance and payment bonds.\nGovernment answer: Both are required.',
      {bonds: YES},
    ],
    [
      'Q. Are payment and performance bonds part of this job?\nA. They are, at 100 percent.',
      {bonds: YES},
    ],
    [
      'Item\tQuestion\tResponse\n1\tIs a bid bond required\tYes\n2\tIs there parking\tNo',
      {bidGuarantee: YES},
    ],
    [
      'Question 2 - How long do we have to finish the work?\nAnswer 2 - 210 calendar days.',
      {performance: {days: 210}},
    ],
    ['Q5: What is the budget for this job?\nA5: $250,000 to $500,000.', {value: SIZE}],
    [
      'Q6: How should quotes be sent?\nA6: By email to bids@example.gov.',
      {submission: {method: 'email', to: 'bids@example.gov'}},
    ],
    ['Q7: May we hand deliver our proposal?\nA7: No. Use PIEE.', {submission: {method: 'portal'}}],
    [
      'Q8: When is the last day for questions?\nA8: January 20, 2027.',
      {questionsDue: {date: '2027-01-20'}},
    ],
    ['Q9: Do Davis-Bacon wages apply?\nA9: Yes.', {wages: {law: 'construction'}}],
    ['Q10: Is this a small business set-aside?\nA10: Yes.', {whoMayBid: {limit: 'small'}}],
    ['Q11: Will the Government make this an SDVOSB set-aside?\nA11: No.', {whoMayBid: null}],
  ]));

describe('amendments in other words', () =>
  testTraps([
    [
      'Before: Liquidated damages are $200 per day.\nAfter: Liquidated damages are $350 per day.',
      {liquidatedDamages: {perDayUsd: 350}},
    ],
    [
      'OLD TEXT\nThe site visit is January 12.\nNEW TEXT\nThe site visit is January 19.',
      {siteVisit: {date: '2027-01-19'}},
    ],
    [
      'FROM\nComplete all work within 90 days.\nTO\nComplete all work within 120 days.',
      {performance: {days: 120}},
    ],
    [
      'Paragraph\tNew\tOld\nF.1\tPeriod of performance: 120 days\tPeriod of performance: 90 days',
      {performance: {days: 120}},
    ],
    [
      'Field\tFrom\tTo\tReason\nPeriod of performance\t90 days\t120 days\tWeather',
      {performance: {days: 120}},
    ],
    ['Replace the magnitude of $100,000 to $250,000 with $250,000 to $500,000.', {value: SIZE}],
    ['The 90-day period of performance is increased to 120 days.', {performance: {days: 120}}],
    [
      'Questions, which were due January 15, are now due January 22.',
      {questionsDue: {date: '2027-01-22'}},
    ],
    [
      'The site visit is January 19 (not January 12, as first posted).',
      {siteVisit: {date: '2027-01-19'}},
    ],
    [
      'Proposals were to be emailed to old@example.gov. Proposals must now be submitted through PIEE.',
      {submission: {method: 'portal'}},
    ],
  ]));

describe('forms and layouts in other words', () =>
  testTraps([
    [
      'Return all of the following with your quote:\n(a) SF 1449, blocks 17 and 30\n(b) The price sheet\n(c) SF 30 for each amendment',
      {forms: {names: ['SF 1449', 'SF 30']}},
    ],
    [
      'Your bid package must contain:\n• Standard Form 1442\n• SF-24',
      {forms: {names: ['SF 1442', 'SF 24']}},
    ],
    [
      'Large businesses only: submit SF 1413. Every offeror shall sign the SF 1442.',
      {forms: {names: ['SF 1442']}},
    ],
    ['After award the contractor shall submit SF 1413 for each subcontractor.', {forms: null}],
    ['Conference\tSite visit\nJanuary 11\tJanuary 13', {siteVisit: {date: '2027-01-13'}}],
    [
      'A conference and a site visit will be held on January 11 and January 13, respectively.',
      {siteVisit: {date: '2027-01-13'}},
    ],
    [
      'Site Visit and Industry Call\nThe call is on January 11. The walk of the site is on January 13.',
      {siteVisit: {date: '2027-01-13'}},
    ],
    ['Calendar days to complete the work: 150', {performance: {days: 150}}],
    ['Period of performance (calendar days)\t75', {performance: {days: 75}}],
    ['Magnitude of construction: ( ) $100,000-$250,000 (X) $250,000-$500,000', {value: SIZE}],
    [
      'Only offers that are loaded into FedConnect will be opened.',
      {submission: {method: 'portal'}},
    ],
    [
      'A copy by email is welcome, but the proposal in PIEE is the one that counts.',
      {submission: {method: 'portal'}},
    ],
    ['We take quotes by email at bids@example.gov.', {submission: {method: 'email'}}],
    [
      'Absent other instructions, offers shall be delivered in a sealed envelope.',
      {submission: null},
    ],
    ['Complete this form whenever the contract calls for a performance bond.', {bonds: null}],
  ]));
