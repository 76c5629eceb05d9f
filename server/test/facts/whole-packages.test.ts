import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {jobFacts} from '../../src/documents/job-facts';
import {roleOf} from '../../src/documents/roles';
import {findingFields} from '../../src/facts/findings';
import {readFacts} from '../../src/facts/read-facts';
import {cardFields} from '../../src/jobs/card-value';
import {fieldsOf, POSTED_AT, read, testReadings} from './reading';

const POSTED = POSTED_AT.toISOString();

function readPackage(files, {notice = '', amendments = []} = {}) {
  const factsOf = (name, text) =>
    readFacts([{text, source: {documentId: name, name, page: 1}}], POSTED_AT);
  const job = {
    solicitationNumber: 'W9TEST27R0042',
    firstPostedAt: POSTED,
    postedAt: POSTED,
    amendments,
    facts: factsOf('Notice', notice),
    factsPostedAt: {},
  };
  return jobFacts(
    job,
    Object.entries(files).map(([name, text], position) => ({
      name,
      position,
      role: roleOf(name, job.solicitationNumber),
      facts: factsOf(name, text),
    })),
  );
}

test('sources that came together and disagree are both shown, with their places', () => {
  const {performance} = readPackage({
    'RFQ.pdf': 'The period of performance is 90 days.',
    'SOW.pdf': 'Complete all work within 120 days.',
  });
  assert.deepEqual([performance.days, performance.source.name], [90, 'RFQ.pdf']);
  assert.deepEqual(
    [performance.disagreement.days, performance.disagreement.source.name],
    [120, 'SOW.pdf'],
  );
});

test('an amendment ends a disagreement', () => {
  const {performance} = readPackage({
    'RFQ.pdf': 'The period of performance is 90 days.',
    'SOW.pdf': 'Complete all work within 120 days.',
    'Amendment 1.pdf': 'The period of performance is 100 days.',
  });
  assert.deepEqual(fieldsOf(performance), {days: 100});
});

test('of two answers on a guarantee or a visit, the demand is shown first', () => {
  const {bidGuarantee, siteVisit} = readPackage({
    'RFQ.pdf':
      'An offer guarantee ☐ is, ☒ is not required. The site visit on January 12 is optional.',
    'Instructions.pdf': 'A bid bond is required. Bidders must attend the site visit.',
  });
  assert.deepEqual([bidGuarantee.required, bidGuarantee.disagreement.required], [true, false]);
  assert.deepEqual(
    [siteVisit.date, siteVisit.mandatory, siteVisit.disagreement.mandatory],
    ['2027-01-12', true, false],
  );
});

test('an amendment that only urges the visit leaves it mandatory', () => {
  const found = readPackage({
    'RFQ.pdf': 'A mandatory site visit is on January 12.',
    'Amendment 1.pdf':
      'The site visit is moved to January 19, and bidders are encouraged to attend.',
  });
  assert.equal(cardFields(found, null).mandatoryVisitOn, '2027-01-19');
});

test("the buyer's answer goes before the solicitation, and a standard clause after the job's own words", () => {
  const {bidGuarantee, bonds} = readPackage({
    'RFQ.pdf':
      'A bid bond is required. 52.228-15 Performance and Payment Bonds (JUN 2020) (a) The successful offeror shall furnish performance and payment bonds. (End of clause)',
    'Questions and Answers.pdf': 'Q1: Is a bid bond required? A1: No.',
    'Attachment 4.pdf': 'Performance and payment bonds are not required.',
  });
  assert.deepEqual([bidGuarantee.required, bonds.required], [false, false]);
});

test('an amendment that takes a fact back leaves a blank, and takes it off the list to send', () => {
  const solicitation = 'Offerors shall submit a bid bond. Liquidated damages are $300 per day.';
  const found = readPackage({
    'RFQ.pdf': solicitation,
    'Amendment 1.pdf': 'The bid bond is no longer required. Liquidated damages are hereby deleted.',
  });
  assert.deepEqual([found.liquidatedDamages, findingFields(found).toSend], [null, []]);
});

test('a blank form demands nothing', () => {
  assert.equal(
    readPackage({'SF25A.pdf': 'The principal shall furnish a payment bond.'}).bonds,
    null,
  );
});

test('a vaguer word on who may bid does not widen it, from a file or from the feed', () => {
  const found = readPackage(
    {'RFQ.pdf': 'This is a small business set-aside.'},
    {notice: 'This job is for MATOC holders only.'},
  );
  assert.deepEqual(fieldsOf(found.whoMayBid), {limit: 'holders'});
  assert.equal(cardFields(found, 'SBA').whoMayBid, 'holders');
  assert.equal(cardFields(read('This is a small business set-aside.'), 'HZC').whoMayBid, 'hubzone');
  assert.equal(cardFields(read(''), 'SBA').whoMayBid, 'small');
});

test('a postponement ends with a new date in an amendment or in the feed', () => {
  const notice = 'The offer due date is postponed until further notice.';
  const isWithdrawn = (files, amendments) =>
    cardFields(readPackage(files, {notice, amendments}), null).deadlineWithdrawn;
  assert.equal(isWithdrawn({}), true);
  assert.equal(
    isWithdrawn({'Amendment 2.pdf': 'The offer due date is extended to February 3.'}),
    false,
  );
  assert.equal(
    isWithdrawn({}, [{postedAt: '2027-01-08T00:00:00.000Z', changes: [{what: 'deadline'}]}]),
    false,
  );
});

test('a sentence that crosses a page is read whole, and cites the page where it starts', () => {
  const {questionsDue} = read(
    'Parking is free. Questions must be sent by',
    'January 20, 2027. Bring boots.',
  );
  assert.deepEqual(
    [questionsDue.quote, questionsDue.source.page],
    ['Questions must be sent by January 20, 2027.', 1],
  );
});

const brief = found =>
  Object.fromEntries(
    Object.entries(findingFields(found).facts).flatMap(([name, fact]) =>
      fact
        ? [
            [
              name,
              [Object.values(fieldsOf(fact))[0], ...(fact.disagreement ? ['disputed'] : [])].join(
                ' ',
              ),
            ],
          ]
        : [],
    ),
  );

describe('wordings of whole solicitations', () =>
  testReadings(brief, [
    [
      '52.236-27 SITE VISIT (CONSTRUCTION) (FEB 1995) ALT I\n(a) Offerors or quoters are urged and expected to inspect the site where the work will be performed.\n(b) An organized site visit has been scheduled for--\nTuesday, January 12, 2027 at 10:00 AM\n(c) Participants will meet at-- Gate 2.\n(End of provision)',
      {siteVisit: '2027-01-12'},
    ],
    [
      '52.211-10 Commencement, Prosecution, and Completion of Work (APR 1984)\nThe Contractor shall be required to (a) commence work under this contract within 10 calendar days after the date the Contractor receives the notice to proceed, (b) prosecute the work diligently, and (c) complete the entire work ready for use not later than 365 calendar days after receipt of the notice to proceed. (End of clause)',
      {performance: '365'},
    ],
    [
      'The work must be substantially complete in 120 days and finally complete 150 calendar days after NTP.',
      {performance: '150'},
    ],
    ['Contract time: 270 days from NTP. Submittals are due in 30 days.', {performance: '270'}],
    [
      'The contractor has ninety (90) calendar days from receipt of the NTP to finish the job.',
      {performance: '90'},
    ],
    [
      'Work shall be completed no later than one hundred eighty (180) calendar days after award.',
      {performance: '180'},
    ],
    [
      'The roof warranty period is 730 days. Punch list work shall be completed within 14 days.',
      {},
    ],
    [
      'Design shall be completed within 60 days. The total contract duration is 400 calendar days.',
      {performance: '400'},
    ],
    ['Emergency repairs shall be completed within 2 days of the call.', {}],
    ['If an option is exercised, the period of performance will be extended 60 days.', {}],
    [
      'The Government may extend the performance period, but the total extension shall not exceed 180 days.',
      {},
    ],
    ['Liquidated Damages: $1,150.00/day', {liquidatedDamages: '1150'}],
    [
      'For each day of delay the contractor will be charged $640 as liquidated damages.',
      {liquidatedDamages: '640'},
    ],
    ['The contractor pays liquidated damages of $10 percent of the defects for each day.', {}],
    ['Liquidated damages for failure to pay overtime are $31 for each calendar day.', {}],
    ['Liquidated damages do not apply. The lane rental fee is $500 per day.', {}],
    [
      'DISCLOSURE OF MAGNITUDE: In accordance with VAAR 836.204, this project is between $2,000,000 and $5,000,000.',
      {value: '2000000'},
    ],
    ['The estimated price of each seed project is $100,000 to $250,000.', {}],
    ['The contractor shall carry liability insurance of an estimated $500,000.', {}],
    [
      'Projects offered as experience shall have a construction value between $1,000,000 and $5,000,000.',
      {},
    ],
    ['The cost limitation for this project is $4,200,000.', {value: '4200000'}],
    [
      'For awards greater than $35,000 but not greater than $150,000, the contractor shall submit a payment bond or an irrevocable letter of credit.',
      {bonds: 'true'},
    ],
    ['Performance and payment bonds are not required with the proposal.', {}],
    [
      'Performance and payment bonds, each for 100 percent of the price, are due 10 days after award.',
      {bonds: 'true'},
    ],
    ['Subcontractors shall furnish performance bonds to the prime.', {}],
    [
      'The bidder shall furnish a bid guarantee in the form of a firm commitment, e.g., bid bond, postal money order or certified check.',
      {bidGuarantee: 'true'},
    ],
    [
      'The Contracting Officer will return bid guarantees, other than bid bonds, to unsuccessful bidders.',
      {},
    ],
    ['The bid guarantee requirement does not apply to quotes.', {bidGuarantee: 'false'}],
    ['Do not send a bid bond.', {bidGuarantee: 'false'}],
    ['The Service Contract Act does not apply; Davis-Bacon rates do.', {wages: 'construction'}],
    [
      'Wage rates under the Construction Wage Rate Requirements statute are in Attachment 3.',
      {wages: 'construction'},
    ],
    ['Bidder inquiries will not be accepted after 20 January 2027.', {questionsDue: '2027-01-20'}],
    [
      'The cut-off for pre-proposal inquiries (PPIs) is 1400 on 20 January 2027.',
      {questionsDue: '2027-01-20'},
    ],
    ['RFI deadline\n\n01/20/2027 2:00 PM EST', {questionsDue: '2027-01-20'}],
    [
      'Submit technical questions in writing. They are due by noon on January 20.',
      {questionsDue: '2027-01-20'},
    ],
    ['Questions received through January 11 are answered below.', {}],
    ['This amendment answers the RFIs that were received by January 11.', {}],
    [
      'Only one site visit will be held. It is set for 9:00 a.m. on January 13. Send the attached vetting form by January 8.',
      {siteVisit: '2027-01-13', visitSignUp: '2027-01-08'},
    ],
    [
      'A pre-bid meeting and tour of the site will take place on January 13.',
      {siteVisit: '2027-01-13'},
    ],
    [
      'Offerors may inspect the premises on January 13, 2027, from 9 to 11.',
      {siteVisit: '2027-01-13'},
    ],
    ['The engineer made a site visit on January 4, 2027 and found rot.', {}],
    [
      'The sign-in sheet from the site visit held January 5 is attached.',
      {siteVisit: '2027-01-05'},
    ],
    [
      'Proposals must be received at the following address by 3 PM.\n\nAddress: bids@example.gov',
      {submission: 'email'},
    ],
    ['Offers shall be submitted in three-ring binders to Room 2.', {submission: 'paper'}],
    [
      'Hard copy proposals will not be accepted. Offers shall be submitted electronically to the contract specialist.',
      {submission: 'email'},
    ],
    ['Submit shop drawings by email to the engineer, with the bid item number.', {}],
    ['The contractor shall submit change order proposals by email.', {}],
    ['The contractor shall submit a proposal for each task order by email.', {}],
    [
      'Tiered evaluation: this is set aside for SDVOSBs first, then VOSBs, then other small businesses.',
      {whoMayBid: 'sdvosb'},
    ],
    ['The prime shall set aside 20% of the work for small business subcontractors.', {}],
    [
      'The controls are a sole source item from one maker, and the contractor will be awarded the whole job.',
      {},
    ],
    ['Only authorized pool contractors may service the pool.', {}],
    ['Access is limited to badge holders of the laboratory.', {}],
    [
      'Award will be made to the responsible bidder whose bid is most advantageous, considering only price and price-related factors.',
      {awardBasis: 'lowest_price'},
    ],
    [
      'All non-price factors, when combined, are approximately equal to price.',
      {awardBasis: 'best_value'},
    ],
    ['All inquiries made before the proposal due date shall be emailed to ask@example.gov.', {}],
    [
      'Proposals sent by email, by fax, through a file transfer site, or through any module other than the one that is named above for this solicitation number will not be retrieved.',
      {},
    ],
    ['Fasteners shall be sized by a factor of safety of 3.', {}],
    ['The designer shall select the system with the lowest life-cycle cost and best value.', {}],
  ]));
