import assert from 'node:assert/strict';
import {test} from 'node:test';
import {Value} from '@sinclair/typebox/value';
import fc from 'fast-check';
import {ChecklistItemId} from '../src/api/scorecards';
import {checklistFor, inSections} from '../src/checklist/checklist';
import {checklistSheet, sheetAsText} from '../src/checklist/sheet';
import {
  anySituation,
  bidWith,
  HOLE,
  NOW,
  QUOTED,
  SEEDED,
  situationWith,
  ZONE,
} from './support/situation';

const stepsOf = bid => checklistFor(bidWith(bid), NOW, ZONE);
const wordsOf = steps => steps.map(({label, detail}) => `${label}: ${detail}`).join('\n');
const visitOn = date => ({offered: true, mandatory: true, date, time: '10:00 AM'});

test("the steps are filled in from the bid's facts, in the order of the work", () => {
  const facts = {
    siteVisit: visitOn('2027-01-12'),
    wages: {law: 'construction'},
    forms: {names: ['SF 1442']},
    submission: {method: 'email', to: 'offers@example.gov'},
  };
  assert.match(
    wordsOf(stepsOf({range: [500_000, 900_000], facts})),
    /Active.*Jan 12, 10:00 AM.*surety.*Davis-Bacon.*sign SF 1442.*\$180,000.*amendment.*Jan 27, 2:00 PM MST: By email to offers@/s,
  );
});

test('what was not found is said, and a small job has no bond steps', () => {
  const words = wordsOf(stepsOf({range: [null, 25_000]}));
  assert.match(words, /Which form: not found.*Where to send it: not found/s);
  assert.doesNotMatch(words, /surety|guarantee|site visit/);
});

test('a date that has passed is not given as something to go to', () => {
  const facts = {siteVisit: visitOn('2027-01-05'), questionsDue: {date: '2027-01-05', time: null}};
  assert.match(wordsOf(stepsOf({facts})), /Follow up on the site visit.*Read the answers/s);
});

test('a stage that takes no offers never asks for a price', () => {
  for (const stage of ['upcoming', 'research']) {
    assert.doesNotMatch(wordsOf(stepsOf({stage})), /Price every line|Get it there/);
  }
});

test('an amendment that moves the site visit unticks only what must be done again', () => {
  const ticked = stepsOf({facts: {siteVisit: visitOn('2027-01-12')}}).map(({id}) => id);
  const amended = stepsOf({facts: {siteVisit: visitOn('2027-01-14')}, amendments: [{}]});
  assert.deepEqual(
    amended.filter(({id}) => !ticked.includes(id)).map(({label}) => label),
    ['Go to the site visit', 'Acknowledge every amendment'],
  );
});

const groupsOf = bid =>
  Object.fromEntries(
    inSections(stepsOf(bid), bidWith(bid)).map(({group, steps}) => [
      group,
      steps.map(({label}) => label),
    ]),
  );

test('what the text asks for stands apart from general advice', () => {
  const groups = groupsOf({
    range: [500_000, 900_000],
    toSend: [
      {...QUOTED, item: 'price'},
      {...QUOTED, item: 'technical', pageLimit: {...QUOTED, pages: 10}},
    ],
    namedAmendments: [{...QUOTED, number: 3}],
    facts: {forms: {names: ['SF 1442']}},
  });
  assert.deepEqual(groups.offer, [
    'Price',
    'Technical proposal, 10 pages at most',
    'Fill in and sign SF 1442',
    'Acknowledge amendments 0001 to 0003',
  ]);
  assert.ok(groups.general.includes('Check whether a bid guarantee is needed'));
  assert.deepEqual(groupsOf({facts: {bidGuarantee: {required: true, percent: 20}}}).offer, [
    'Bid guarantee',
  ]);
  assert.doesNotMatch(wordsOf(stepsOf({facts: {bidGuarantee: {required: false}}})), /guarantee/);
});

test('the ids that the first release stored are still on the list, however much more is read', () => {
  const stored =
    'sam set-aside-sba site-visit-2027-01-12 questions bonds price forms guarantee amendments-1 send'.split(
      ' ',
    );
  const facts = {siteVisit: visitOn('2027-01-12'), questionsDue: {date: '2027-01-15', time: null}};
  const read = {
    whoMayBid: 'hubzone',
    toSend: ['price', 'bid_guarantee', 'technical'].map(item => ({...QUOTED, item})),
    namedAmendments: [{...QUOTED, number: 4}],
  };
  for (const more of [{}, read]) {
    const ids = stepsOf({setAside: 'SBA', amendments: [{}], facts, ...more}).map(({id}) => id);
    assert.deepEqual(
      stored.filter(id => !ids.includes(id)),
      [],
    );
  }
});

test('a step gives both places when they disagree, and says when it comes from a scan', () => {
  const disagreement = {...QUOTED, ...visitOn('2027-01-14')};
  const source = {...QUOTED.source, byOcr: true};
  const steps = stepsOf({
    facts: {
      siteVisit: {...visitOn('2027-01-12'), disagreement},
      questionsDue: {date: '2027-01-15', source},
    },
  });
  assert.match(wordsOf(steps), /Jan 12.*Another place says: Jan 14.*\n.*Jan 15\. Read from a scan/);
  assert.equal(steps.find(({id}) => id.startsWith('site-visit')).also.fact, disagreement);
});

test('an awarded or cancelled job has no steps, and a postponed one no date to meet', () => {
  assert.deepEqual([...stepsOf({status: 'awarded'}), ...stepsOf({status: 'cancelled'})], []);
  assert.doesNotMatch(wordsOf(stepsOf({deadlineWithdrawn: true})), /Jan 27/);
});

test('the shared sheet has the ticks, the places and what was not read', () => {
  const documents = [
    {name: 'Plans.pdf', state: 'locked'},
    {name: 'Specs.pdf', state: 'reading'},
  ];
  const situation = situationWith({documents, facts: {siteVisit: visitOn('2027-01-12')}});
  assert.match(
    sheetAsText(checklistSheet(situation, id => id === 'sam')),
    /\[ \] Go to the site visit.*\(Notice\).*GENERAL ADVICE.*\[x\] Check that SAM.*1 file is still being read\. Plans\.pdf could not be read/s,
  );
});

test('every step has whole sentences and an id of its own that the server accepts', () => {
  fc.assert(
    fc.property(anySituation, ({bid}) => {
      const steps = checklistFor(bid, NOW, ZONE);
      assert.doesNotMatch(wordsOf(steps), HOLE);
      assert.equal(new Set(steps.map(({id}) => id)).size, steps.length);
      return steps.every(({id}) => Value.Check(ChecklistItemId, id));
    }),
    SEEDED,
  );
});
