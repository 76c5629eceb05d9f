import assert from 'node:assert/strict';
import {test} from 'node:test';
import {mergeFacts} from '../../src/facts/merge-facts';
import {read} from './reading';

const merge = (earlier, later) => mergeFacts(read(earlier), read(later));

test('an amendment wins where it speaks and leaves the rest', () => {
  const facts = merge(
    'Questions are due January 15. The period of performance is 90 days.',
    'Questions are now due January 22.',
  );
  assert.equal(facts.questionsDue.date, '2027-01-22');
  assert.equal(facts.performance.days, 90);
});

test('a moved visit loses its old hour, and stays mandatory on the earlier words', () => {
  const earlier = 'A mandatory site visit is on January 12 at 9:00 AM.';
  const {siteVisit} = merge(earlier, 'The site visit is moved to January 19.');
  assert.deepEqual(
    [siteVisit.date, siteVisit.time, siteVisit.mandatory],
    ['2027-01-19', null, true],
  );
  assert.equal(siteVisit.quote, 'The site visit is moved to January 19.');
  assert.equal(siteVisit.attendance.quote, earlier);
});

test('a later word on attendance keeps the date', () => {
  const {siteVisit} = merge(
    'A mandatory site visit is on January 12.',
    'The site visit is optional for bidders.',
  );
  assert.deepEqual([siteVisit.date, siteVisit.mandatory], ['2027-01-12', false]);
});

test('a visit that is made optional by a change keeps its date too', () => {
  const {siteVisit} = merge(
    'A mandatory site visit is on January 12.',
    'Site visit attendance is changed to optional.',
  );
  assert.deepEqual([siteVisit.date, siteVisit.mandatory], ['2027-01-12', false]);
});

test('a postponed or cancelled visit loses its date', () => {
  const earlier = 'A mandatory site visit is on January 12.';
  const postponed = merge(earlier, 'The site visit has been postponed.').siteVisit;
  assert.deepEqual([postponed.date, postponed.offered], [null, true]);
  const cancelled = merge(earlier, 'The site visit is cancelled.').siteVisit;
  assert.deepEqual([cancelled.date, cancelled.offered, cancelled.mandatory], [null, false, null]);
});

test('a vaguer repeat keeps the detail, and a change drops it', () => {
  const earlier = 'A bid bond of 20% is required. The period of performance is 90 days.';
  assert.equal(merge(earlier, 'A bid bond is required.').bidGuarantee.percent, 20);
  assert.equal(
    merge(earlier, 'The period of performance is changed to 6 months.').performance.days,
    null,
  );
});

test("an amendment's own form does not displace the offer form", () => {
  assert.deepEqual(merge('Return the signed SF 1442.', 'Return the signed SF 30.').forms.names, [
    'SF 1442',
  ]);
});
