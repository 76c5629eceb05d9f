import {describe} from 'node:test';
import {testReadings} from './reading';

describe('the deadline for questions', () =>
  testReadings(
    ({questionsDue}) => questionsDue?.date,
    [
      ['Send questions to desk@example.gov by 2 p.m. on Friday, January 15.', '2027-01-15'],
      ['The last day for questions is 15 Jan 2027.', '2027-01-15'],
      ['RFIs are due ***JANUARY 15TH, 2027***', '2027-01-15'],
      ['RFI due date: 01/15/2027. Offers are due 01/27/2027.', '2027-01-15'],
      ['Requests for Information (RFI) must arrive by January 15.', '2027-01-15'],
      ['Questions about this request for proposal are due January 15.', '2027-01-15'],
      ['Questions arising from the site visit are due January 15.', '2027-01-15'],
      ['Questions from prospective bidders must be sent by January 15.', '2027-01-15'],
      ['Questions must be received in writing January 15.', '2027-01-15'],
      ['Questions must be in writing. The deadline is January 15.', '2027-01-15'],
      ['Questions will not be answered if they arrive after January 15.', '2027-01-15'],
      ['No questions will be taken after January 15, 2027.', '2027-01-15'],
      ['The question deadline is extended from January 15 to January 22.', '2027-01-22'],
      ['Questions are due January 15, and the offer date is extended to February 3.', '2027-01-15'],
      ['Answers to questions will be posted by January 20.', null],
      ['This posts questions and answers and extends the offer due date to February 3.', null],
      ['Responses to this RFI are due January 20.', null],
      ['This RFI must be returned by January 20.', null],
      ['Send questions by email. Quotes are due January 27.', null],
      ['The past performance questionnaire is due January 27.', null],
    ],
  ));

describe('the hour, as written', () =>
  testReadings(
    ({questionsDue}) => questionsDue.time,
    [
      ['Questions are due January 15, 2027 at 2:00 PM MST.', '2:00 PM MST'],
      ['Questions are due by 10 a.m. (Eastern) on Friday, January 15.', '10 a.m. (Eastern)'],
      ['Questions are due 15 January 2027, 1400 CST.', '1400 CST'],
      [
        'Questions are due January 15 at 4:00 PM Central European Time.',
        '4:00 PM Central European Time',
      ],
      ['Questions are due by close of business January 15.', 'close of business'],
      ['Questions are due January 15, 2027 at 1400 Elm Street.', null],
    ],
  ));

describe('days to complete', () =>
  testReadings(
    ({performance}) => performance && [performance.days],
    [
      ['Period of performance: 120 calendar days from notice to proceed.', [120]],
      ['All work shall be completed within ninety (90) days of award.', [90]],
      ['Start work within 10 days and complete it within 180 days.', [180]],
      [
        'Begin within 10 calendar days and finish all work no later than 75 calendar days after award.',
        [75],
      ],
      ['The job has a 45-day period of performance.', [45]],
      ['The contractor will have 60 calendar days to complete the work.', [60]],
      ['The contractor has 60 days from the notice to proceed to complete.', [60]],
      ['The project is expected to take 200 calendar days.', [200]],
      ['The period of performance starts at award and runs for 150 days.', [150]],
      ['The contract duration, including all options, is 1,095 days.', [1095]],
      ['Time to completion of\nperformance\n90 Calendar Days\nSite: Hangar 2', [90]],
      ['The period of performance is changed from 90 days to 120 days.', [120]],
      ['The period of performance is increased from 90 to 120 calendar days.', [120]],
      ['The period of performance is six (6) months.', [null]],
      ['Period of performance: 1 March 2027 through 30 June 2027.', [null]],
      ['The period of performance is extended by 30 days.', null],
      ['The period of performance will begin within 10 days of award.', null],
      ['The period of performance opens with a 30-day transition.', null],
      ['Bonds are due within 10 days, and prices hold for 60 days.', null],
      ['The contractor shall complete it within ____ calendar days.', null],
    ],
  ));
