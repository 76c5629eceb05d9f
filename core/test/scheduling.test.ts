import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  allowanceMonth,
  canCancel,
  groupByDay,
  hasEnded,
  readMeetingUrl,
} from '../src/scheduling/scheduling';

test('a call can be cancelled at two hours exactly, and ends after thirty minutes', () => {
  const start = '2027-03-14T17:00:00Z';
  assert.ok(canCancel(start, '2027-03-14T15:00:00Z'));
  assert.ok(!canCancel(start, '2027-03-14T15:00:01Z'));
  assert.ok(!hasEnded(start, '2027-03-14T17:29:59Z'));
  assert.ok(hasEnded(start, '2027-03-14T17:30:00Z'));
});

test('the month turns at local midnight', () => {
  assert.equal(allowanceMonth('2027-02-01T06:59:59Z', 'America/Denver'), '2027-01');
  assert.equal(allowanceMonth('2027-02-01T07:00:00Z', 'America/Denver'), '2027-02');
});

test('grouping keeps every slot in order, under the day that Intl gives it', () => {
  const starts = fc.array(
    fc.date({min: new Date('2027-03-10'), max: new Date('2027-03-18'), noInvalidDate: true}),
  );
  const zones = fc.constantFrom('America/Denver', 'Pacific/Guam', 'Pacific/Honolulu');
  fc.assert(
    fc.property(starts, zones, (dates, timeZone) => {
      const slots = dates
        .map(date => date.toISOString())
        .sort()
        .map(startAt => ({startAt}));
      const days = groupByDay(slots, timeZone);
      const calendar = new Intl.DateTimeFormat('en-CA', {timeZone});
      assert.deepEqual(
        days.flatMap(({day, slots: ofDay}) => ofDay.map(slot => [day, slot])),
        slots.map(slot => [calendar.format(new Date(slot.startAt)), slot]),
      );
      assert.equal(new Set(days.map(({day}) => day)).size, days.length);
    }),
    {seed: 1},
  );
});

test('a meeting link is one https URL', () => {
  assert.equal(
    readMeetingUrl(' Https://meet.example.com/j/1?pwd=aB\n'),
    'https://meet.example.com/j/1?pwd=aB',
  );
  for (const typed of [
    '',
    'meet.example.com/j/1',
    'http://example.com',
    'https://',
    'https://good.example@bad.example',
    'https://example.com/a b',
  ]) {
    assert.equal(readMeetingUrl(typed), null);
  }
});
