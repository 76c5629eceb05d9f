import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {arrange, groupList, matchesSearch} from '../src/bids/list';
import {newsOf} from '../src/bids/news';
import {milesBetween, RADIUS_CHOICES} from '../src/places/distance';
import {DAY_MS} from '../src/units/time';

const DENVER = {lat: 39.7515, lon: -104.9977};
const NOW = Date.parse('2027-01-06T16:00:00Z');

const bids = fc.array(
  fc.record({
    popLat: fc.option(fc.integer({min: 3500, max: 4400}).map(hundredths => hundredths / 100)),
    popLon: fc.constant(-105),
    deadlineAt: fc
      .integer({min: -2, max: 9})
      .map(days => new Date(NOW + days * DAY_MS).toISOString()),
    fit: fc.constantFrom('likely', 'unclear', 'other_work'),
    setAside: fc.constantFrom(null, 'SBA', '8A', 'UNHEARD_OF'),
  }),
  {maxLength: 40},
);
const choices = fc.record({
  radius: fc.constantFrom(...RADIUS_CHOICES),
  sort: fc.constantFrom('deadline', 'distance'),
  search: fc.constant(''),
  hideReserved: fc.boolean(),
});
const arranged = (list, chosen) =>
  arrange(groupList({bids: list, related: []}, DENVER), chosen, NOW);
const forAll = check => fc.assert(fc.property(bids, choices, check), {seed: 1, numRuns: 300});

test('distance is the haversine distance', () => {
  assert.equal(Math.round(milesBetween({lat: 0, lon: 179.5}, {lat: 0, lon: -179.5})), 69);
  assert.equal(Math.round(milesBetween(DENVER, {lat: 40.7506, lon: -73.9972})), 1628);
});

test('only open bids in range show, in the chosen order', () =>
  forAll((list, chosen) => {
    const {matched, otherWork} = arranged(list, chosen);
    for (const {bid, miles} of [...matched, ...otherWork]) {
      assert.ok(Date.parse(bid.deadlineAt) > NOW);
      assert.ok(chosen.radius === null || (bid.popLat !== null && miles <= chosen.radius));
    }
    const keys = matched.map(({dueAt, miles}) =>
      chosen.sort === 'deadline' ? dueAt : (miles ?? 1e9),
    );
    assert.deepEqual(
      keys,
      keys.toSorted((a, b) => a - b),
    );
  }));

test('Any with no filter loses no open bid', () =>
  forAll((list, chosen) => {
    const {matched, otherWork} = arranged(list, {...chosen, radius: null, hideReserved: false});
    assert.equal(
      matched.length + otherWork.length,
      list.filter(bid => Date.parse(bid.deadlineAt) > NOW).length,
    );
  }));

test('the counts of what is left out are what the offered change then shows', () =>
  forAll((list, chosen) => {
    const {matched, wider, reserved} = arranged(list, chosen);
    const gainFrom = change =>
      arranged(list, {...chosen, ...change}).matched.length - matched.length;
    assert.equal(gainFrom({radius: wider?.radius ?? null}), wider?.more ?? 0);
    assert.equal(gainFrom({hideReserved: false}), reserved);
  }));

test('search ignores case, accents, hyphens, word order and plurals', () => {
  const bid = {
    title: 'Re-roof Cañon clinic',
    agency: 'Veterans Affairs',
    popCity: 'Aurora',
    solicitationNumber: '36C259-27-R-0001',
  };
  for (const search of ['', 'REROOF', 'clinics canon', 'aurora roof', '36c25927r0001']) {
    assert.ok(matchesSearch(search)(bid), search);
  }
  assert.ok(!matchesSearch('roof hangar')(bid));
});

test('news is what was posted since the last look, or since the bid was opened', () => {
  const amended = {firstPostedAt: '2027-01-02', postedAt: '2027-01-05'};
  assert.equal(newsOf(amended), null);
  assert.equal(newsOf(amended, '2027-01-01'), 'New');
  assert.equal(newsOf(amended, '2027-01-03'), 'Amended');
  assert.equal(newsOf(amended, '2027-01-05'), null);
  assert.equal(newsOf(amended, '2027-01-05', '2027-01-02'), 'Amended');
  assert.equal(newsOf(amended, '2027-01-01', '2027-01-05'), null);
});
