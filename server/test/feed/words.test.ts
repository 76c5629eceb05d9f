import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {saysCancelled} from '../../src/jobs/cancellation';
import {readDeadline, readPosted} from '../../src/jobs/dates';
import {readableAgency, readableTitle} from '../../src/jobs/display-names';

const RUNAWAY_MS = 1000;

function timed(work) {
  const startedAt = performance.now();
  const result = work();
  assert.ok(performance.now() - startedAt < RUNAWAY_MS);
  return result;
}

test('deadlines are exact, and a missing hour or zone is kept as written', () => {
  const cases = {
    '2027-03-02T16:00:00-05:00': ['2027-03-02T21:00:00.000Z', null],
    '2027-03-02T09:30:00+10:00': ['2027-03-01T23:30:00.000Z', null],
    '2027-03-02T09:30:00-03:30': ['2027-03-02T13:00:00.000Z', null],
    '2027-03-13': ['2027-03-14T04:59:59.000Z', '2027-03-13'],
    '2027-03-14': ['2027-03-15T03:59:59.000Z', '2027-03-14'],
    '2027-07-16T14:00:00': ['2027-07-16T18:00:00.000Z', '2027-07-16T14:00'],
  };
  for (const [text, [deadlineAt, deadlineAsWritten]] of Object.entries(cases)) {
    assert.deepEqual(readDeadline(text), {deadlineAt, deadlineAsWritten});
  }
  for (const text of ['', 'null', '2027-02-30', '2027-13-01', '2027-03-02T25:00:00Z', '3/2/2027']) {
    assert.equal(readDeadline(text), null);
  }
});

test('posting dates are read in each form that SAM.gov has used', () => {
  assert.deepEqual(
    ['2026-04-24 23:24:04.6-04', '2026-10-05 20:24:28', '2026-05-15'].map(text =>
      readPosted(text).toISOString(),
    ),
    ['2026-04-25T03:24:04.600Z', '2026-10-06T00:24:28.000Z', '2026-05-15T16:00:00.000Z'],
  );
});

test('any instant written in any zone is read back', () => {
  const instants = fc.date({
    min: new Date('2000-01-01'),
    max: new Date('2099-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(instants, fc.integer({min: -12, max: 14}), (instant, hours) => {
      const wallClock = new Date(instant.getTime() + hours * 3_600_000).toISOString().slice(0, -1);
      const text = `${wallClock}${hours < 0 ? '-' : '+'}${String(Math.abs(hours)).padStart(2, '0')}:00`;
      assert.equal(readDeadline(text).deadlineAt, instant.toISOString());
    }),
    {seed: 4, numRuns: 500},
  );
});

test('a mangled date is refused or stays near its own day, in bounded time', () => {
  const edits = fc.array(
    fc.tuple(
      fc.nat(28),
      fc.nat(9),
      fc.string({unit: fc.constantFrom(...'0123459:-+TZ. '), maxLength: 2}),
    ),
    {maxLength: 3},
  );
  fc.assert(
    fc.property(edits, changes => {
      const text = changes.reduce(
        (date, [at, cut, put]) => date.slice(0, at) + put + date.slice(at + cut),
        '2027-01-31T14:00:00.123-05:00',
      );
      const deadline = timed(() => readDeadline(text));
      assert.ok(
        !deadline ||
          Math.abs(Date.parse(deadline.deadlineAt) - Date.parse(text.slice(0, 10))) <
            2 * 86_400_000,
      );
    }),
    {seed: 5, numRuns: 3000},
  );
  assert.equal(
    timed(() => readDeadline(`2027-01-31T14:00:00.${'1'.repeat(1e6)}`)),
    null,
  );
});

test('titles lose their prefix and their shouting, and keep acronyms and numbers', () => {
  const titles = {
    'Z2DA--REPLACE HVAC UNITS AT BLDG 12B, PETERSON AFB':
      'Replace HVAC Units at Bldg 12B, Peterson AFB',
    'Z--Repair  the VA Clinic roof': 'Repair the VA Clinic roof',
    'REPAIR A/C IN WING A OF THE 2ND FLOOR, SALEM, OR':
      'Repair A/C in Wing A of the 2nd Floor, Salem, OR',
    "CONSTRUCTION OF A DAM AT FORT MCCOY: THE CHIEF'S NEW ROAD (CNR)":
      "Construction of a Dam at Fort McCoy: The Chief's New Road (CNR)",
    'USCG HVAC IDIQ, Building 7': 'USCG HVAC IDIQ, Building 7',
    'B1200 - Hangar doors': 'B1200 - Hangar doors',
    'ROOF--Building 9 and annex': 'ROOF--Building 9 and annex',
    'Y--': 'Untitled notice',
  };
  assert.deepEqual(Object.keys(titles).map(readableTitle), Object.values(titles));
});

test('agencies get the name that people know', () => {
  const names = [
    ['JUSTICE, DEPARTMENT OF', 'FEDERAL PRISON SYSTEM / BUREAU OF PRISONS', 'Bureau of Prisons'],
    ['VETERANS AFFAIRS, DEPARTMENT OF', 'VETERANS AFFAIRS, DEPARTMENT OF', 'Veterans Affairs'],
    ['JUSTICE, DEPARTMENT OF', '', 'Department of Justice'],
    ['INTERIOR, DEPARTMENT OF THE', 'DEPARTMENTAL OFFICES', 'Department of the Interior'],
    ['INTERIOR, DEPARTMENT OF THE', 'US FISH AND WILDLIFE SERVICE', 'US Fish and Wildlife Service'],
    ['DEPT OF DEFENSE', 'DEFENSE HEALTH AGENCY (DHA)', 'Defense Health Agency'],
    ['', '', 'Agency not stated'],
  ];
  for (const [department, subTier, name] of names) {
    assert.equal(readableAgency({department, subTier}), name);
  }
});

test('a readable title changes only case, and long text is read in bounded time', () => {
  const word = fc.constantFrom(
    'ROOF',
    'HVAC',
    'OF',
    'A',
    'Dam',
    '12B',
    "O'HARE",
    'ÉTÉ',
    '(AHU)',
    ',',
    'MC',
  );
  fc.assert(
    fc.property(fc.array(word, {minLength: 1, maxLength: 12}), words => {
      assert.equal(readableTitle(words.join(' ')).toUpperCase(), words.join(' ').toUpperCase());
    }),
    {seed: 6, numRuns: 500},
  );
  for (const piece of ['project 1', 'if RFP is cancelled ', '1-', '- ', 'A']) {
    const text = `cancel project ${piece.repeat(200_000 / piece.length)}`;
    timed(() => [
      readableTitle(text),
      saysCancelled({title: text, description: text, solicitationNumber: '1'}),
    ]);
  }
});
