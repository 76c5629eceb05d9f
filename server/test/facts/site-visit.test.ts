import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {read, testReadings} from './reading';

describe('the day of a visit', () =>
  testReadings(
    ({siteVisit}) => siteVisit?.date,
    [
      ['A site visit is set for Tuesday, January 12, 2027 at 9 a.m.', '2027-01-12'],
      ['Offers close soon.SITE VISIT: 12JAN2027, 0900 MST.', '2027-01-12'],
      ['The job walk will be held at Bldg. 4 on Jan. 12.', '2027-01-12'],
      ['A site visit will be conducted by the project engineer on 1/12/27.', '2027-01-12'],
      ['A site visit for all prospective bidders is scheduled for January 12.', '2027-01-12'],
      ['A site visit for this solicitation will be held on January 12.', '2027-01-12'],
      ['The site visit and pre-bid conference will be held on January 12.', '2027-01-12'],
      ['A site visit is planned. It will start at Gate 2 on January 12.', '2027-01-12'],
      ['Site visit. Place: Gate 2. Date and time: January 12, 2027, 10:00 AM', '2027-01-12'],
      ['On January 12, 2027, there will be a site visit at Gate 2.', '2027-01-12'],
      ['Bidders may visit the site on January 12, 2027 at 10:00 AM.', '2027-01-12'],
      ['One final site visit will be held on 14 January.', '2027-01-14'],
      ['Register for the site visit by January 8. The site visit is on January 12.', '2027-01-12'],
      ['The site visit is moved from January 12, 2027 to January 19, 2027.', '2027-01-19'],
      ['The site visit set for January 12 has been rescheduled to January 19.', '2027-01-19'],
      ['The site visit on January 12 is postponed. The site visit is on January 26.', '2027-01-26'],
      [
        'A site visit is on January 12. Amendment 1: The site visit is on January 19.',
        '2027-01-19',
      ],
      ['Register for the site visit no later than January 8, 2027.', null],
      ['The deadline to sign up for the site visit is January 8, 2027.', null],
      ['Site visit requests are due January 8, 2027.', null],
      ['This posts the site visit sign-in sheet and extends offers to January 29.', null],
      ['A site visit will be held the week of January 11.', null],
      ['Will there be a site visit for those who were away on January 4?', null],
      ['The final walk-through will be held on June 30, 2027.', null],
      ['The site visit is on Monday, January 12, 2027.', null],
      ['The site visit on January 12, 2027 is postponed.', null],
    ],
  ));

describe('attendance', () =>
  testReadings(
    ({siteVisit}) => siteVisit.mandatory,
    [
      ['A mandatory site visit is on January 12.', true],
      ['A site visit is on January 12. Attendance is required.', true],
      ['Offerors are urged to make a site visit. Bidders must attend the site visit.', true],
      ['A site visit is on January 12. Attendance is not mandatory.', false],
      ['A non-mandatory site visit is on January 12.', false],
      ['The site visit on January 12 is highly encouraged.', false],
      ['The site visit on January 12 is no longer mandatory.', false],
      ['A site visit is on January 12.', null],
      ['A site visit is on January 12, and registration is mandatory.', null],
      ['A site visit is on January 12. Firms are not required to call the site visit desk.', null],
    ],
  ));

describe('whether there is one', () =>
  testReadings(
    ({siteVisit}) => siteVisit?.offered,
    [
      ['No formal site visit is planned for this job.', false],
      ['A site visit will not be held.', false],
      ['The site visit on January 12 is cancelled.', false],
      ['A site visit will be held once the snow clears.', true],
      ['52.236-27 Site Visit (Construction) Feb 1995', null],
      ['Section L.4 Site Visit ........ 41', null],
    ],
  ));

test('words on attendance from another page come with their own quote', () => {
  const {siteVisit} = read('The site visit is on January 12.', 'The site visit is mandatory.');
  assert.equal(siteVisit.source.page, 1);
  assert.equal(siteVisit.mandatory, true);
  assert.equal(siteVisit.attendance.quote, 'The site visit is mandatory.');
  assert.equal(siteVisit.attendance.source.page, 2);
});
