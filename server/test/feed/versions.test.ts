import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {extractBytes, noticeRow} from '../support/extract';
import {apiRecord} from '../support/fake-sam';
import {idsOf, jobOf, OTHER_WORK, readFiles, searchReply, versionOf} from './support';

const SCOPE =
  'Remove the existing roof and install a new TPO membrane. The magnitude of construction is between $100,000 and $250,000.';
const NO_PLACE = {PopCity: '', PopState: '', PopZip: '', PopCountry: ''};
const LATER = '2027-01-06 09:00:00';
const first = noticeRow({Description: SCOPE});

test('the newest version makes the card, and the job says what changed', () => {
  const advance = {...first, Type: 'Presolicitation', SetASideCode: 'NONE'};
  const next = versionOf(first, {
    ResponseDeadLine: '2027-02-03',
    SetASideCode: '["SBA"]',
    Description: SCOPE,
  });
  const job = jobOf(advance, next);
  assert.deepEqual(
    [job.noticeId, job.stage, job.setAside, job.deadlineAsWritten, job.firstPostedAt, job.postedAt],
    [
      next.NoticeId,
      'open',
      'SBA',
      '2027-02-03',
      '2027-01-04T15:00:00.000Z',
      '2027-01-05T15:00:00.000Z',
    ],
  );
  assert.deepEqual(job.amendments[0].changes, [
    {what: 'deadline', from: '2027-01-27T21:00:00.000Z', to: '2027-02-03'},
    {what: 'stage', from: 'upcoming', to: 'open'},
    {what: 'setAside', from: null, to: 'SBA'},
  ]);
  assert.equal(job.factsPostedAt.value, job.firstPostedAt, 'repeated text keeps its first date');
});

test('a job is an office and a number, however the number is written', () => {
  const count = (...pairs) =>
    readFiles(
      extractBytes(
        pairs.map(([office, number]) => noticeRow({'AAC Code': office, 'Sol#': number})),
      ),
    ).jobs.length;
  assert.equal(count(['W912', 'W912-27-R-0001'], ['W912', ' w91227r0001 ']), 1);
  assert.equal(count(['36C261', '36C26127R0001'], ['36C261', '36C26127R0001_2']), 1);
  assert.equal(count(['W912', 'ROOF_1'], ['W912', 'ROOF_2']), 2);
  assert.equal(count(['W912', '27-001'], ['W913', '27-001']), 2);
  assert.equal(count(['W912', ''], ['W912', ''], ['W912', 'N/A'], ['W912', 'N/A']), 4);
});

test('a note keeps the earlier text, place, trade and facts', () => {
  const Description = 'Amendment 0001 extends the due date.';
  const job = jobOf(
    first,
    versionOf(first, {
      ...NO_PLACE,
      Title: 'Amendment 0001',
      NaicsCode: '',
      ClassificationCode: '',
      Description,
    }),
  );
  assert.ok(job.description.startsWith(Description) && job.description.endsWith(SCOPE));
  assert.deepEqual(
    [job.popZip, job.valueUsd, job.trades.includes('roofing')],
    ['80225', 250_000, true],
  );
  assert.equal(job.title, first.Title);
  assert.equal(jobOf(first, versionOf(first, {Description: ''})).description, SCOPE);
});

test('a long note keeps the earlier text, but one that restates it does not repeat it', () => {
  const answers = `Amendment 2. ${'Question: may we work on Saturdays? Answer: yes. '.repeat(60)}`;
  assert.ok(jobOf(first, versionOf(first, {Description: answers})).description.endsWith(SCOPE));
  const restated = `Amendment 1 corrects the first word. ${SCOPE.replace('Remove', 'Strip')}`;
  assert.equal(jobOf(first, versionOf(first, {Description: restated})).description, restated);
});

test('a full new text replaces the old, and a new place the old place', () => {
  const Description =
    'Install a standing seam metal roof on the hangar, with new gutters and snow guards.';
  const job = jobOf(first, versionOf(first, {...NO_PLACE, PopState: 'WY', Description}));
  assert.deepEqual(
    [job.description, job.valueUsd, job.popState, job.popZip],
    [Description, null, 'WY', null],
  );
});

test("the advance notice's value stands, with its quote, when the solicitation gives none", () => {
  const job = jobOf({...first, Type: 'Presolicitation'}, versionOf(first));
  assert.equal(job.valueLowUsd, 100_000);
  assert.ok(job.description.includes(job.facts.value.quote));
});

test('an award reaches its job in any order, though it matches no trade', () => {
  const amendment = versionOf(first, {Description: 'See the attached drawings.'});
  const award = versionOf(first, {
    ...OTHER_WORK,
    Type: 'Award Notice',
    PostedDate: LATER,
    ResponseDeadLine: '',
  });
  const rows = [first, amendment, award, noticeRow(OTHER_WORK)];
  const expected = jobOf(...rows);
  assert.deepEqual([expected.status, expected.ids], ['awarded', idsOf(rows.slice(0, 3))]);
  fc.assert(
    fc.property(fc.shuffledSubarray([...rows, first], {minLength: 5}), shuffled =>
      assert.deepEqual(jobOf(...shuffled), expected),
    ),
    {seed: 3, numRuns: 20},
  );
});

const statusAfter = columns =>
  jobOf({...first, 'Sol#': 'W912DY27R0001'}, versionOf({'Sol#': 'W912DY27R0001'}, columns)).status;

test('what ends a job, and what does not', () => {
  assert.equal(statusAfter({Active: 'No'}), 'archived');
  assert.equal(statusAfter({ResponseDeadLine: ''}), 'archived');
  assert.equal(statusAfter({ResponseDeadLine: 'next week'}), 'archived');
  assert.equal(
    statusAfter({...OTHER_WORK, Type: 'Special Notice', Title: 'CANCELLED'}),
    'cancelled',
  );
  assert.equal(
    statusAfter({Type: 'Special Notice', Title: 'Site visit', ResponseDeadLine: ''}),
    'active',
  );
  assert.equal(statusAfter({Type: 'Award Notice', PostedDate: '2026-06-01 10:00:00'}), 'active');
  assert.equal(statusAfter({Type: 'Modification/Amendment/Cancel'}), 'active');
  const cancelled = versionOf(first, {Title: 'CANCELLED - Roof'});
  assert.deepEqual(jobOf(first, cancelled).amendments[0].changes, [
    {what: 'cancelled', from: null, to: null},
  ]);
  assert.equal(jobOf(first, cancelled, versionOf(first, {PostedDate: LATER})).status, 'active');
  for (const columns of [{Type: 'Award Notice'}, {Type: 'Justification'}, {ResponseDeadLine: ''}]) {
    assert.deepEqual(readFiles(extractBytes([noticeRow(columns)])).jobs, []);
  }
});

test('a cancellation is told from talk of one', () => {
  const cancellations = [
    {Description: 'This solicitation is hereby canceled.'},
    {Description: 'The purpose of Amendment 3 is to cancel the solicitation in its entirety.'},
    {Description: 'RFP W912DY-27-R-0001 has been cancelled for lack of funds.'},
    {Description: 'This solicitation has been cancelled and will be reissued later.'},
    {Title: 'Z2AA--Roof repair (Canceled)'},
    {Title: 'Notice of Cancellation: roof repair'},
  ];
  const talk = [
    {Description: 'The Government reserves the right to cancel this solicitation.'},
    {Description: 'No costs are repaid if the solicitation is cancelled.'},
    {Description: 'In the event this project is canceled, offerors will be told.'},
    {Description: 'The site visit for this project has been cancelled.'},
    {Description: 'Amendment 2 is issued to cancel the project site visit.'},
    {Description: 'Solicitation W912DY26R0417 is hereby cancelled and replaced by this one.'},
    {Description: 'This solicitation is reinstated. Amendment 1: this solicitation is cancelled.'},
    {Title: 'Roof repair - site visit cancelled'},
    {Title: 'Roof repair - cancelled site visit'},
    {Title: 'Noise cancellation roof panels'},
  ];
  assert.deepEqual(
    cancellations.filter(columns => statusAfter(columns) !== 'cancelled'),
    [],
  );
  assert.deepEqual(
    talk.filter(columns => statusAfter(columns) !== 'active'),
    [],
  );
});

test("the API's and the extract's copies make one job, with links oldest first", () => {
  const [a, b, c] = ['a', 'b', 'c'].map(name => `https://sam.gov/files/${name}/download`);
  const sameDay = versionOf(first, {
    PostedDate: first.PostedDate,
    ResponseDeadLine: '2027-01-20T14:00:00-07:00',
  });
  const records = [apiRecord(sameDay, [c, b]), apiRecord(first, [a, b])];
  const {jobs} = readFiles(searchReply(records), extractBytes([first]));
  assert.deepEqual(
    jobs.map(job => [
      job.noticeId,
      job.description,
      job.attachmentUrls,
      job.attachmentsKnown,
      job.firstPostedAt,
    ]),
    [[sameDay.NoticeId, SCOPE, [b, c], true, '2027-01-04T15:00:00.000Z']],
  );
  assert.deepEqual(jobs[0].amendments[0].changes.at(-1), {what: 'documents', from: '2', to: '2'});
  assert.equal(jobOf(first).attachmentsKnown, false);
});

test('a notice is one job even where the API names its office another way', () => {
  const record = {
    ...apiRecord(first, ['https://sam.gov/files/a/download']),
    fullParentPathCode: '047.4740.REGION 8',
  };
  const {jobs} = readFiles(extractBytes([first]), searchReply([record]));
  assert.deepEqual(
    jobs.map(job => [job.description, job.attachmentUrls]),
    [[SCOPE, record.resourceLinks]],
  );
});

test("the link always leads to the notice's public page on sam.gov", () => {
  const id = first.NoticeId;
  for (const Link of [
    '',
    `https://sam.gov/workspace/contract/opp/${id}/view`,
    `http://sam.gov/opp/${id}`,
    `https://sam.gov.example/${id}`,
    `https://sam.gov@example.test/${id}`,
  ]) {
    assert.equal(jobOf({...first, Link}).solicitationUrl, `https://sam.gov/opp/${id}/view`);
  }
});
