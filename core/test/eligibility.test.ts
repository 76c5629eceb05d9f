import assert from 'node:assert/strict';
import {test} from 'node:test';
import {canBidNow, cardWarning} from '../src/bids/card';
import {describeDaysLeft, describeDue, isUrgent} from '../src/bids/deadline';
import {eligibilityOf} from '../src/bids/eligibility';
import {describeEligibility} from '../src/bids/eligibility-words';
import {endingOf} from '../src/bids/known-bid';
import {bidWith, NOW, ZONE} from './support/situation';

test('the text outranks the code, and a firm is ruled out only by what it has said', () => {
  for (const [fields, held, verdict, label] of [
    [{}, null, 'open', null],
    [{setAside: 'SBA'}, [], 'open', 'Small business'],
    [{setAside: 'SDVOSBC'}, null, 'unasked', 'Disabled-veteran firms only'],
    [{setAside: 'SDVOSBC'}, undefined, 'unasked', 'Disabled-veteran firms only'],
    [{setAside: 'SDVOSBC'}, ['vosb'], 'uncertified', 'Disabled-veteran firms only'],
    [{setAside: 'VSA'}, ['sdvosb'], 'certified', 'Veteran firms only'],
    [{setAside: 'SBA', whoMayBid: 'hubzone'}, [], 'uncertified', 'HUBZone firms only'],
    [{setAside: '8A', whoMayBid: 'holders'}, ['8a'], 'closed', 'Contract holders only'],
    [{whoMayBid: 'sole_source'}, null, 'closed', 'One named firm only'],
    [{setAside: 'LAS', whoMayBid: 'small'}, [], 'check', 'Local firms only'],
    [{setAside: 'EDWOSB'}, ['wosb'], 'check', 'Disadvantaged women-owned firms only'],
    [{setAside: 'EDWOSB'}, [], 'uncertified', 'Disadvantaged women-owned firms only'],
    [{setAside: 'XYZ'}, [], 'check', 'Set-aside XYZ'],
  ]) {
    const bid = bidWith(fields);
    const name = JSON.stringify([fields, held]);
    assert.equal(eligibilityOf(bid, held).verdict, verdict, name);
    assert.equal(describeEligibility(bid, held).label, label, name);
    assert.equal(canBidNow(bid, held, NOW, ZONE), ['open', 'certified'].includes(verdict), name);
  }
});

test('a card gives the gravest warning that applies', () => {
  const warning = (fields, firm?) =>
    cardWarning(bidWith(fields), {certifications: [], registered: false, ...firm}, NOW, ZONE);
  assert.equal(warning({}), 'registration');
  assert.equal(warning({}, {registered: true}), null);
  assert.equal(warning({deadlineAt: '2027-03-01T21:00:00Z'}), null);
  assert.equal(warning({stage: 'research'}), null);
  assert.equal(warning({mandatoryVisitOn: '2027-01-05'}), 'visitPassed');
  assert.equal(warning({mandatoryVisitOn: '2027-01-06'}, {registered: true}), null);
  assert.equal(warning({whoMayBid: 'holders', mandatoryVisitOn: '2027-01-05'}), 'lead');
  assert.equal(warning({status: 'cancelled'}), null);
  assert.ok(!canBidNow(bidWith({mandatoryVisitOn: '2027-01-05'}), [], NOW, ZONE));
});

test('a withdrawn deadline neither counts down nor closes the job', () => {
  for (const deadlineAt of ['2027-01-07T21:00:00Z', '2027-01-04T21:00:00Z']) {
    const bid = bidWith({deadlineAt, deadlineWithdrawn: true});
    assert.equal(describeDaysLeft(bid, NOW, ZONE), 'Postponed');
    assert.match(describeDue(bid, NOW, ZONE), /^No new date yet \(was Jan [47]\)$/);
    assert.ok(!isUrgent(bid, NOW, ZONE) && !endingOf(bid, NOW) && !canBidNow(bid, [], NOW, ZONE));
  }
});

test('a far deadline has its year', () => {
  const due = deadlineAt => describeDue(bidWith({deadlineAt}), NOW, ZONE);
  assert.equal(due('2027-01-27T21:00:00Z'), 'Jan 27, 2:00 PM MST');
  assert.equal(due('2027-12-01T21:00:00Z'), 'Dec 1, 2027, 2:00 PM MST');
  assert.equal(due('2029-01-27T21:00:00Z'), 'Jan 27, 2029, 2:00 PM MST');
});
