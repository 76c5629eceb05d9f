import assert from 'node:assert/strict';
import {test} from 'node:test';
import {Value} from '@sinclair/typebox/value';
import fc from 'fast-check';
import {ChecklistItemId} from '../src/api/scorecards';
import {checklistFor} from '../src/checklist/checklist';
import {anySituation, bidWith, HOLE, NOW, SEEDED, ZONE} from './support/situation';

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
