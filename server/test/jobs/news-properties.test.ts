import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sumOfChanges} from '@bidfinder/core/updates/updates';
import fc from 'fast-check';
import {eventsBetween} from '../../src/jobs/events';
import {mergeVersions, survivingVersions} from '../../src/jobs/versions';
import {TEST_NOW} from '../support/extract';

const now = new Date(TEST_NOW);

const version = fc.record({
  deadline: fc.constantFrom('2027-01-27T21:00:00.000Z', '2027-02-03T21:00:00.000Z'),
  setAside: fc.constantFrom('SBA', '8A'),
  kind: fc.constantFrom('open', 'upcoming'),
});

/** A feed holds any of a job's four versions, each perhaps edited and from either source. */
const feed = fc
  .uniqueArray(fc.tuple(fc.integer({min: 1, max: 4}), version, fc.boolean()), {
    minLength: 1,
    selector: ([day]) => day,
  })
  .map(versions =>
    versions.map(([day, fields, fromApi]) => ({
      ...{id: `v${day}`, jobId: 'job', title: 'Roof', solicitationNumber: 'A1', active: true},
      ...{...fields, posted: `2027-01-0${day}`, attachmentUrls: null},
      ...(fromApi ? {feed: 'api', description: ''} : {feed: 'extract', description: 'A roof.'}),
    })),
  );

test('in whatever order versions come and go, the news is just the difference that the card shows', () => {
  fc.assert(
    fc.property(fc.array(feed, {minLength: 2, maxLength: 5}), ([first, ...later]) => {
      let stored = mergeVersions([], first);
      for (const fresh of later) {
        const notices = mergeVersions(survivingVersions(stored, fresh, now), fresh);
        const events = eventsBetween(stored, notices, {lastLoad: {knownUpTo: null}, now});
        const [was, is] = [stored.at(-1), notices.at(-1)];
        assert.deepEqual(
          sumOfChanges(events.filter(({isNews}) => isNews)),
          [
            {what: 'stage', from: was.kind, to: is.kind},
            {what: 'deadline', from: was.deadline, to: is.deadline},
            {what: 'setAside', from: was.setAside, to: is.setAside},
          ].filter(({from, to}) => from !== to),
        );
        assert.equal(new Set(events.map(({key}) => key)).size, events.length);
        assert.ok(!events.some(({kind}) => kind === 'appeared'));
        assert.deepEqual(eventsBetween(notices, notices, {lastLoad: {knownUpTo: null}, now}), []);
        stored = notices;
      }
    }),
    {seed: 17, numRuns: 300},
  );
});
