import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {findingFields} from '../../src/facts/findings';
import {read, testReadings} from './reading';

const BLOCK_10 = marks =>
  `10. THIS ACQUISITION IS ${marks[0]} UNRESTRICTED OR ${marks[1]} SET ASIDE: 100 % FOR:\n${marks[2]} SMALL BUSINESS ${marks[3]} WOMEN-OWNED SMALL BUSINESS\n${marks[4]} HUBZONE SMALL BUSINESS ${marks[5]} 8(A)\n11. DELIVERY FOR FOB`;

describe('who may bid', () =>
  testReadings(
    ({whoMayBid}) => whoMayBid?.limit,
    [
      ['This job is reserved for small business concerns.', 'small'],
      ['Set-aside: Total Small Business', 'small'],
      ['Competition is limited to certified HUBZone firms.', 'hubzone'],
      ['This is a 100% service-disabled veteran-owned small business set-aside.', 'sdvosb'],
      ['Only SBA-certified SDVOSBs are eligible to submit an offer.', 'sdvosb'],
      ['The work is set aside under the Buy Indian Act.', 'native'],
      ['This is a competitive 8(a) procurement.', '8a'],
      ['An EDWOSB set-aside applies to this purchase.', 'wosb'],
      [
        'This small business set-aside is open only to holders of the regional paving MATOC.',
        'holders',
      ],
      ['This task order will be competed among the five MACC awardees.', 'holders'],
      ['Only firms that hold a current JOC contract with the district may respond.', 'holders'],
      ['Proposals will be accepted only from the contractors on the Gulf Coast IDIQ.', 'holders'],
      [
        'The agency intends to award a sole-source order to the maker of the controls.',
        'sole_source',
      ],
      ['This procurement is unrestricted.', 'anyone'],
      ['This acquisition is not set aside for small business.', 'anyone'],
      ['The resulting task orders will be competed among the MATOC holders.', null],
      ['Responses will help determine whether a small business set-aside is possible.', null],
      ['The last contract was an 8(a) set-aside.', null],
      ['The small business size standard is $19 million.', null],
      ['Set aside the salvaged doors for the owner.', null],
      ['The crew will have unrestricted access to the project site.', null],
      ['This is not a sole source procurement.', null],
      ['__ (18) 52.219-6, Notice of Total Small Business Set-Aside (NOV 2020)', null],
      ['☒ (25) 52.219-3, Notice of HUBZone Set-Aside or Sole-Source Award (OCT 2022)', 'hubzone'],
      [BLOCK_10('☐☒☒☐☒☐'), 'hubzone'],
      [BLOCK_10('☒☐☐☐☐☐'), 'anyone'],
      [BLOCK_10('      '), null],
      ['THIS RFQ ☒ IS ☐ IS NOT A SMALL BUSINESS SET-ASIDE', 'small'],
      ['THIS RFQ IS IS NOT A SMALL BUSINESS SET-ASIDE', null],
    ],
  ));

describe('how it is awarded', () =>
  testReadings(
    ({awardBasis}) => awardBasis?.basis,
    [
      [
        'Award goes to the lowest priced technically acceptable quote, which is the best value.',
        'lowest_price',
      ],
      [
        'The order will be awarded to the responsible firm with the lowest total price.',
        'lowest_price',
      ],
      ['Price is the only evaluation factor.', 'lowest_price'],
      ['This solicitation is an invitation for bids.', 'lowest_price'],
      ['Tradeoffs will not be made. The LPTA process will be used.', 'lowest_price'],
      [
        'This is not an LPTA acquisition. Award will be made by a best value tradeoff.',
        'best_value',
      ],
      ['Past performance is significantly more important than price.', 'best_value'],
      ['The Government may award to other than the lowest priced offeror.', 'best_value'],
      ['The Government will select the quote that offers the best value.', 'best_value'],
      ['Use the lowest cost fastener that meets the code.', null],
    ],
  ));

describe('how to submit', () =>
  testReadings(
    ({submission}) => submission && [submission.method, submission.to],
    [
      ['Quotes go to bids@example.gov.', ['email', 'bids@example.gov']],
      ['Please send offers and questions to bids@example.gov.', ['email', 'bids@example.gov']],
      ['Submission method: email to bids@example.gov', ['email', 'bids@example.gov']],
      ['The Government accepts proposals only through PIEE.', ['portal', 'PIEE']],
      ['Use FedConnect to submit your proposal.', ['portal', 'FedConnect']],
      ['PIEE is the only way to submit an offer.', ['portal', 'PIEE']],
      [
        'Upload the quote in the agency portal. Emailed quotes will not be accepted.',
        ['portal', null],
      ],
      [
        'Proposals shall not be mailed. They must be emailed to bids@example.gov.',
        ['email', 'bids@example.gov'],
      ],
      [
        'Email bids to bids@example.gov. The original bid bond must be mailed to Room 2.',
        ['email', 'bids@example.gov'],
      ],
      [
        'Submit offers in PIEE. If PIEE is down, send the offer to help@example.gov.',
        ['portal', 'PIEE'],
      ],
      ['Sealed bids must be delivered by mail or by hand to Room 2.', ['paper', null]],
      ['The quote shall include a name, a phone number and an email address.', null],
      [
        'Past performance questionnaires shall be emailed to ppq@example.gov before offers are due.',
        null,
      ],
      ['Offers are due January 29. For information, write to ask@example.gov.', null],
    ],
  ));

describe('what to send', () =>
  testReadings(
    found =>
      findingFields(found)
        .toSend.map(({item}) => item)
        .join(' '),
    [
      [
        'Offerors shall submit a technical approach and three references.',
        'technical past_performance',
      ],
      [
        'Your quote must include:\n1. The price sheet\n2. A project schedule\n3. A copy of your state contractor license\n4. Your EMR for three years',
        'price schedule safety_record licence',
      ],
      [
        'Volume I: Technical\nVolume II: Past Performance\nVolume III: Price',
        'technical past_performance',
      ],
      [
        'Offers without the signed limitations on subcontracting certificate will be rejected.',
        'subcontracting_limit',
      ],
      ['Provide the lead time with your quote.', 'schedule'],
      ['A bid bond of 20% is required.', 'bid_guarantee'],
      ['The magnitude is under $25,000. A bid bond is required for bids over $150,000.', ''],
      [
        'Quoters shall describe their experience on three projects of similar size.',
        'past_performance',
      ],
      ['The contractor shall submit a project schedule within 10 days after award.', ''],
      ['The Government will evaluate past performance from its own records.', ''],
      ['A technical proposal is not required.', ''],
      ['Offerors may be required to submit past performance references.', ''],
      ["Visitors must provide a driver's license at the gate.", ''],
      ['Offerors shall comply with 52.219-14, Limitations on Subcontracting.', ''],
    ],
  ));

test('a page limit comes with its own words', () => {
  const [thing] = read(
    'Offerors shall submit a technical proposal. The technical volume is limited to ten (10) pages.',
  ).toSend;
  assert.deepEqual(
    [thing.pageLimit.pages, thing.pageLimit.quote],
    [10, 'The technical volume is limited to ten (10) pages.'],
  );
});

describe('amendments that the text names', () =>
  testReadings(
    ({namedAmendments}) => namedAmendments.map(({number}) => number),
    [
      ['Amendment 0002 adds drawings. AMEND 01 moved the date.', [1, 2]],
      ['This notice issues Amendment two to the solicitation.', [2]],
      ['2. AMENDMENT/MODIFICATION NO.\n0003\n3. EFFECTIVE DATE', [3]],
      ['Answers will be posted in Amendment 0001.', []],
      ['An amendment 14 Jan 2027 is expected.', []],
    ],
  ));

describe('a deadline that is taken away', () =>
  testReadings(
    ({deadlineNote}) => deadlineNote !== null,
    [
      ['The offer due date is postponed until further notice.', true],
      ['The bid opening has been postponed indefinitely.', true],
      ['This solicitation is on hold while the drawings are revised.', true],
      ['A new closing date will be set by amendment.', true],
      ['The due date for proposals is extended indefinitely.', true],
      [
        'Amendment 1 extends the offer due date to January 20. Amendment 2: the offer due date is postponed.',
        true,
      ],
      [
        'Amendment 2 extends the offer due date to February 3. Amendment 1: the offer due date is postponed.',
        false,
      ],
      ['The offer due date is postponed to February 3.', false],
      ['The site visit is postponed until further notice.', false],
      ['The due date for questions is postponed.', false],
      ['The offer due date will not be postponed.', false],
      ['If the office is closed, the bid opening will be postponed.', false],
    ],
  ));

describe('the work', () =>
  testReadings(
    ({work}) => work?.quote,
    [
      [
        'This is a combined synopsis under FAR Part 12. The work consists of replacing the roof of Hangar 2. Offerors must be registered in SAM.',
        'The work consists of replacing the roof of Hangar 2.',
      ],
      [
        'Amendment 1 is posted. The park has a requirement to repaint four cabins at Elk Lake.',
        'The park has a requirement to repaint four cabins at Elk Lake.',
      ],
      ['See the attached solicitation. Offers are due January 29.', null],
    ],
  ));

describe('what to send, in the words of real instructions', () =>
  testReadings(
    found =>
      findingFields(found)
        .toSend.map(({item}) => item)
        .filter(item => item !== 'price')
        .join(' '),
    [
      [
        'To be considered, submit: (1) pricing, (2) a short description of how you will do the work, and (3) two references.',
        'technical past_performance',
      ],
      [
        'Along with the quote, the contractor shall provide a list of past projects and a copy of a current electrical license.',
        'past_performance licence',
      ],
      [
        'Quotes will be evaluated on technical capability. Include enough detail to show that the unit meets the specification.',
        'technical',
      ],
      [
        'SUBMISSION REQUIREMENTS\n1. Signed SF 1442\n2. Past Performance Questionnaires\n3. Technical Narrative\n4. Preliminary construction schedule',
        'technical past_performance schedule',
      ],
      ['Proposals shall have two parts: technical and price.', 'technical'],
      ['The offeror must furnish evidence that it is licensed in the State of Ohio.', 'licence'],
      ['Offerors must be licensed roofers.', ''],
      [
        'Prime contractors are to provide their Experience Modification Rate on insurer letterhead as part of their bid.',
        'safety_record',
      ],
      [
        'Bidders shall complete Attachment 6, Contractor Safety and Environmental Record.',
        'safety_record',
      ],
      [
        'The attached VAAR 852.219-75 certification must be signed and returned with the offer.',
        'subcontracting_limit',
      ],
      [
        'Please state your earliest start date and the number of days to complete in your quote.',
        'schedule',
      ],
      ['Quoters should include how soon they can deliver.', 'schedule'],
      ['Three past performance references are required.', 'past_performance'],
      ['A technical proposal is required from each offeror.', 'technical'],
      ['Vendors quoting an equal item must send brochures or cut sheets.', 'technical'],
      [
        'Attachment 5, the experience questionnaire, must be completed and returned.',
        'past_performance',
      ],
      [
        'Each firm must document at least three similar jobs finished in the last five years.',
        'past_performance',
      ],
      ['The vendor shall provide technical support for one year.', ''],
      ['The vendor shall provide a delivery schedule within five days of each order.', ''],
      ['The vendor shall provide licensed technicians and all software licenses.', ''],
      ['The superintendent must have five years of relevant experience.', ''],
      ['Submit product data for each sealant for approval.', ''],
    ],
  ));

describe('signing up for the visit', () =>
  testReadings(
    ({visitSignUp}) => visitSignUp?.date,
    [
      [
        'The site visit is January 13. Let the buyer know by January 8 who is coming.',
        '2027-01-08',
      ],
      [
        'The site visit is January 13. Interested parties must email the contract specialist by January 8 to be placed on the list.',
        '2027-01-08',
      ],
      ['Site visit: January 13. Security paperwork is due NLT 8 January.', '2027-01-08'],
      [
        'Contractors wishing to attend the January 13 site visit shall contact the buyer no later than January 8.',
        '2027-01-08',
      ],
      ['The site visit is January 13. Attendees must send questions by January 20.', null],
      [
        'The site visit is January 13. RSVP at least two days ahead. Quotes are due by January 29.',
        null,
      ],
    ],
  ));
