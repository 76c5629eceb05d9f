import {describe} from 'node:test';
import {testReadings} from './reading';

const withoutQuote = fact => {
  if (!fact) {
    return null;
  }
  const entries = Object.entries(fact).filter(([name]) => name !== 'quote' && name !== 'source');
  return Object.fromEntries(entries);
};

describe('performance and payment bonds', () =>
  testReadings(
    ({bonds}) => withoutQuote(bonds),
    [
      ['The winner shall furnish performance and payment bonds.', {required: true}],
      ['Payment and performance bonds are not required.', {required: false}],
      ['No bid, performance or payment bonds are needed.', {required: false}],
      ['A bid bond is not required, but a payment bond is required.', {required: true}],
      ['A payment bond is required but a bid bond is not required.', {required: true}],
      [
        'Performance and payment bonds are required if the price exceeds $150,000.',
        {required: true, aboveUsd: 150_000},
      ],
      [
        'Unless the price is $150,000 or less, the winner shall furnish performance and payment bonds.',
        {required: true, aboveUsd: 150_000},
      ],
      [
        'Performance bonds are not required for prices under $150,000.',
        {required: true, aboveUsd: 150_000},
      ],
      ['If the option is used, a performance bond is required.', null],
      ['52.228-15 Performance and Payment Bonds-Construction Jun 2020', null],
      ['The offeror agrees to furnish any required performance and payment bonds.', null],
      ['Show that your firm can obtain performance and payment bonds.', null],
    ],
  ));

describe('the bid guarantee', () =>
  testReadings(
    ({bidGuarantee}) => withoutQuote(bidGuarantee),
    [
      ['A bid bond of 20% of the price is required.', {required: true, percent: 20}],
      ['Each bid must be accompanied by a bid guarantee.', {required: true, percent: null}],
      [
        'The amount of the bid guarantee shall be twenty (20) percent of the bid.',
        {required: true, percent: 20},
      ],
      ['A bid bond and a 100% payment bond are required.', {required: true, percent: null}],
      [
        'A bid bond is not required, but a payment bond is required.',
        {required: false, percent: null},
      ],
      [
        'A bid bond is required but a payment bond is not required.',
        {required: true, percent: null},
      ],
      ['An offer guarantee is, is not required.', null],
      ['The amount of the bid guarantee shall be ____ percent of the bid.', null],
      ['52.228-1 Bid Guarantee Sep 1996', null],
    ],
  ));

describe('wage rules', () =>
  testReadings(
    ({wages}) => wages?.law,
    [
      ['Davis-Bacon wages apply to this job.', 'construction'],
      ['This order is subject to the Service Contract Act.', 'service'],
      ['General Decision Number: ZZ20270001 01/01/2027', 'construction'],
      ['Attachment 3: Wage Determination 2015-0001, revision 9', 'service'],
      ['The Davis-Bacon Act does not apply to this order.', null],
      ['52.222-6 Construction Wage Rate Requirements Aug 2018', null],
      ['__ 52.222-41, Service Contract Labor Standards (Applies to larger service orders)', null],
    ],
  ));

describe('liquidated damages', () =>
  testReadings(
    ({liquidatedDamages}) => withoutQuote(liquidatedDamages),
    [
      ['Liquidated damages are $1,250.50 for each calendar day of delay.', {perDayUsd: 1250.5}],
      ['A late contractor pays $300 per day in liquidated damages.', {perDayUsd: 300}],
      ['Liquidated damages are changed from $500 to $350 per day.', {perDayUsd: 350}],
      ['Liquidated damages will apply to late work.', {perDayUsd: null}],
      ['The contractor shall pay liquidated damages of $____ for each day.', null],
      ['No liquidated damages will apply.', null],
      ['Liquidated damages are $33 per employee for each day of unpaid overtime.', null],
      ['52.211-12 Liquidated Damages-Construction Sep 2000', null],
    ],
  ));

describe('forms to return', () =>
  testReadings(
    ({forms}) => forms?.names,
    [
      ['Return the signed SF1442 and a Standard Form 24.', ['SF 1442', 'SF 24']],
      ['The SF-18 must be completed in ink.', ['SF 18']],
      ['31c. DATE\nSTANDARD FORM 1449 (REV. 11/2021)\nPrescribed by GSA', ['SF 1449']],
      ['See the attached SF 30 for details.', null],
      ['Provide 4,000 SF 24 gauge panels.', null],
    ],
  ));

describe('how to submit', () =>
  testReadings(
    ({submission}) => submission && [submission.method, submission.to],
    [
      ['Quotes shall be emailed to bids@example.gov.', ['email', 'bids@example.gov']],
      [
        'Questions go to ask@example.gov Email your quote to bids@example.gov',
        ['email', 'bids@example.gov'],
      ],
      [
        'Send offers to first.last.civ@us.af.mil.Late offers are refused.',
        ['email', 'first.last.civ@us.af.mil'],
      ],
      ['Proposals must be submitted through PIEE.', ['portal', 'PIEE']],
      ['Bids must be hand delivered to Room 2.', ['paper', null]],
      ['Offers will not be accepted by email.', null],
      ['Bids sent by email will not be accepted.', null],
      ['Submit questions on the quote to ask@example.gov.', null],
      ['Invoices must be submitted through PIEE.', null],
    ],
  ));
