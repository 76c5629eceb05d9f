import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {evidenceFor} from '../src/scorecard/evidence-words';
import {FACTORS} from '../src/scorecard/scorecard';
import {suggestAnswer} from '../src/scorecard/suggestions';
import {anySituation, HOLE, REGISTERED, SEEDED, situationWith} from './support/situation';

const suggested = (factor, bid, firm) => suggestAnswer(factor, situationWith(bid, firm));
const wordsFor = (factor, bid, firm?) =>
  evidenceFor(factor, situationWith(bid, firm)).lines.join(' ');

test('crew is suggested from one person up, and bonding from a tenth of the value', () => {
  assert.deepEqual(
    [null, 0, 1].map(crewSize => suggested('crew', {}, {crewSize})),
    [null, false, true],
  );
  assert.deepEqual(
    [null, 89_999, 90_000].map(capacityUsd =>
      suggested('bonding', {range: [null, 900_000]}, {capacityUsd}),
    ),
    [null, false, true],
  );
});

test('No is not suggested for a job that needs no bonds', () => {
  assert.equal(suggested('bonding', {range: [null, 25_000]}, {capacityUsd: 0}), null);
});

test('Yes to bonding is suggested by that rule alone, and nothing for geography or timeline', () => {
  fc.assert(
    fc.property(anySituation, situation => {
      const {bid, capacityUsd} = situation;
      const [geography, , bonding, timeline] = FACTORS.map(factor =>
        suggestAnswer(factor, situation),
      );
      assert.deepEqual([geography, timeline], [null, null]);
      return bid.valueUsd === null || capacityUsd === null
        ? bonding === null
        : (bonding === true) === capacityUsd * 10 >= bid.valueUsd;
    }),
    SEEDED,
  );
});

test('geography warns of a far site, and gives no miles for an unknown one', () => {
  assert.doesNotMatch(wordsFor('geography', {}), /beyond/);
  assert.match(wordsFor('geography', {}, {miles: 180}), /180 mi.*beyond your 100-mile range/);
  assert.match(wordsFor('geography', {}, {miles: null}), /does not say exactly where/);
  assert.match(
    wordsFor('geography', {popCountry: 'Japan'}, {miles: null}),
    /outside the United States/,
  );
});

test('crew gives the pace of work only when size and days are both known', () => {
  const facts = {performance: {days: 70}};
  assert.match(wordsFor('crew', {range: [null, 250_000], facts}), /\$25,000 of work a week/);
  assert.doesNotMatch(wordsFor('crew', {facts}), /a week/);
});

test("timeline counts to the earlier dates on the user's own calendar", () => {
  const facts = {
    siteVisit: {offered: true, mandatory: null, date: '2027-01-07', time: null},
    questionsDue: {date: '2027-01-03', time: null},
  };
  assert.match(wordsFor('timeline', {facts}), /visit is \*\*tomorrow.*were due \*\*3 days ago/);
  assert.match(wordsFor('timeline', {facts}, {zone: 'Pacific/Guam'}), /visit is \*\*today/);
  assert.doesNotMatch(wordsFor('timeline', {facts, status: 'cancelled'}), /visit/);
});

test('timeline sets the wait for SAM against the deadline', () => {
  assert.match(wordsFor('timeline', {}), /3\/7.*may be too late/);
  assert.doesNotMatch(wordsFor('timeline', {deadlineAt: '2027-03-01T21:00:00Z'}), /too late/);
  assert.doesNotMatch(wordsFor('timeline', {}, {registration: REGISTERED}), /SAM/);
});

test('every question has evidence in whole sentences, whatever is missing', () => {
  fc.assert(
    fc.property(anySituation, fc.constantFrom(...FACTORS), (situation, factor) => {
      const {title, lines, brief} = evidenceFor(factor, situation);
      assert.doesNotMatch([title, brief, ...lines].join(' '), HOLE);
      return lines.length > 0 && lines.every(line => line.split('**').length % 2 === 1);
    }),
    SEEDED,
  );
});
