import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {beforeYouBid, scorecardAsText} from '../src/scorecard/caution-words';
import {
  anyAnswers,
  anySituation,
  HOLE,
  REGISTERED,
  SEEDED,
  situationWith,
} from './support/situation';

const cautions = (bid, firm?) =>
  Object.fromEntries(beforeYouBid(situationWith(bid, firm)).map(({about, text}) => [about, text]));
const visitOn = (date, mandatory = true) => ({
  facts: {siteVisit: {offered: true, mandatory, date, time: null}},
});

test('a ready firm is still told to check that SAM shows Active, and no more', () => {
  const found = cautions({setAside: 'SBA'}, {registration: REGISTERED});
  assert.deepEqual(Object.keys(found), ['registration']);
  assert.match(found.registration, /all 7 steps.*Active/);
});

test('names what the four answers leave out', () => {
  assert.match(cautions({setAside: 'HZC'}).setAside, /HUBZone certification/);
  assert.match(cautions({stage: 'research'}).stage, /not a price/);
  assert.match(cautions({status: 'cancelled'}).stage, /cancelled/);
  assert.match(cautions({deadlineAt: '2027-01-05T21:00:00Z'}).stage, /deadline has passed/);
  assert.match(
    cautions({range: [null, 900_000]}, {capacityUsd: 150_000}).bonding,
    /\$750,000 short/,
  );
  assert.match(cautions({facts: null}).unread, /has not loaded/);
});

test('a certification that the firm holds is no warning, and a job for holders always is', () => {
  assert.equal(cautions({setAside: 'HZC'}, {certifications: ['hubzone']}).setAside, undefined);
  assert.match(
    cautions({whoMayBid: 'holders'}, {certifications: ['hubzone']}).setAside,
    /holders of an existing/,
  );
});

test('says when the deadline is postponed, the documents disagree or a file is unread', () => {
  assert.match(cautions({deadlineWithdrawn: true}).postponed, /no new one/);
  const visit = {offered: true, date: '2027-01-12', time: null};
  const found = cautions({
    facts: {siteVisit: {...visit, mandatory: false, disagreement: {...visit, mandatory: true}}},
  });
  assert.match(found.disputed, /differ on \*\*site visit/);
  assert.match(found.siteVisit, /mandatory.*disagree/);
  assert.match(cautions({documents: [{state: 'reading'}]}).unread, /still being read/);
  assert.match(cautions({documents: [{state: 'ready', skippedPages: 2}]}).unread, /2 pages/);
  assert.match(cautions({attachmentsKnown: false}).unread, /attachments on SAM.gov/);
  assert.equal(cautions({documents: [{state: 'ready'}], attachmentsKnown: true}).unread, undefined);
});

test('a mandatory site visit is missed only once its day is over', () => {
  assert.match(cautions(visitOn('2027-01-06')).siteVisit, /is mandatory\*\* \(Jan 6\)/);
  assert.match(cautions(visitOn('2027-01-05')).siteVisit, /has passed/);
  assert.equal(cautions(visitOn('2027-01-05', false)).siteVisit, undefined);
});

test('shared text leads with the result, keeps every caution and ends with the link', () => {
  fc.assert(
    fc.property(anyAnswers, anySituation, (answers, situation) => {
      const text = scorecardAsText(answers, situation);
      assert.match(text, Object.values(answers).includes(false) ? /^No-go: / : /^Go: /);
      assert.equal(text.match(/^- /gm).length, beforeYouBid(situation).length);
      assert.doesNotMatch(text, HOLE);
      return !text.includes('**') && text.endsWith(situation.bid.solicitationUrl);
    }),
    SEEDED,
  );
});

test('a shared sample says that it is invented', () => {
  assert.match(scorecardAsText({}, situationWith({sample: true})), /^.*an invented sample/);
});
