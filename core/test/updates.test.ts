import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {firmDatesOf} from '../src/bids/firm-dates';
import {visitChange} from '../src/bids/visit-change';
import {HOUR_MS, inZone} from '../src/units/time';
import {dayAfter, nextDigestTime, renewalWarningOn} from '../src/updates/timing';
import {sumOfChanges} from '../src/updates/updates';

const SEEDED = {seed: 17};
const ZONES = [
  'America/Denver',
  'America/Phoenix',
  'America/New_York',
  'Pacific/Guam',
  'Pacific/Pago_Pago',
];

test('the next digest is the first 6:00 to come, also across a clock change', () => {
  const instants = fc
    .integer({min: 0, max: 365 * 48})
    .map(halves => Date.parse('2027-01-01') + (halves * HOUR_MS) / 2);
  fc.assert(
    fc.property(instants, fc.constantFrom(...ZONES), (now, zone) => {
      const due = nextDigestTime(now, zone);
      assert.equal(inZone(due, zone).format('HH:mm'), '06:00');
      assert.ok(+due > now && inZone(due, zone).subtract(1, 'day').valueOf() <= now);
    }),
    {
      ...SEEDED,
      examples: [
        [Date.parse('2027-03-13T13:00:00Z'), ZONES[0]],
        [Date.parse('2027-11-06T12:00:00Z'), ZONES[0]],
      ],
    },
  );
});

test('renewal warnings begin 60 and 30 days before the end, and stop at it', () => {
  const warningWith = daysLeft => renewalWarningOn(dayAfter('2027-03-08', -daysLeft), '2026-03-08');
  assert.deepEqual([61, 60, 31, 30, 0, -1].map(warningWith), [null, 60, 60, 30, 30, null]);
});

test('a run of changes comes to its first and last value, or to nothing', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom('SBA', '8A', null), {minLength: 2}), values => {
      const steps = values
        .slice(1)
        .map((to, index) => ({what: 'setAside', from: values[index], to}));
      const [from, to] = [values[0], values.at(-1)];
      assert.deepEqual(
        sumOfChanges([...steps, {what: 'description', from: null, to: null}]),
        from === to ? [] : [{what: 'setAside', from, to}],
      );
    }),
    SEEDED,
  );
});

test('a visit has moved only when its day or its hour has', () => {
  const on = (date, time = null) => ({date, time, offered: true});
  const none = {date: null, time: null, offered: false};
  const day = '2027-01-12';
  for (const [before, after, to] of [
    [on(day, '1:00 PM MST'), on(day, '1 p.m.'), undefined],
    [on(day, '1300 hours'), on(day, '1:00 PM'), undefined],
    [on(day, '930 AM'), on(day, '09:30'), undefined],
    [on(day, '12:00 PM'), on(day, 'noon'), undefined],
    [on(day, '10:00 AM'), on(day), undefined],
    [on(day), null, undefined],
    [on(day), on(null), undefined],
    [null, none, undefined],
    [null, on('2027-01-05'), undefined],
    [on('2027-01-05'), none, undefined],
    [on(day, '10:00 AM'), on(day, '10:30 AM'), `${day} 10:30 AM`],
    [on('2027-01-05'), on(day), day],
    [null, on(day), day],
    [on(day), none, 'none'],
  ]) {
    assert.equal(visitChange(before, after, '2027-01-06')?.to, to, JSON.stringify([before, after]));
  }
});

test('a withdrawn deadline and the sign-up for a visit that is off are no dates to keep', () => {
  const dated = {date: '2027-01-12', time: null};
  const kindsOf = (deadlineWithdrawn, offered) => {
    const facts = {siteVisit: {...dated, offered}, visitSignUp: dated, questionsDue: dated};
    return firmDatesOf({deadlineWithdrawn, facts}).map(({kind}) => kind);
  };
  assert.deepEqual(kindsOf(false, true), ['deadline', 'sign-up', 'site-visit', 'questions']);
  assert.deepEqual(kindsOf(true, false), ['questions']);
});
