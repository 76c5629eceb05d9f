import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {jobEvents} from '../../src/jobs/tables';
import {FIRST_RELEASE, startOnFirstRelease} from '../support/first-release';

let server;
before(async () => (server = await startOnFirstRelease()));
after(() => server.close());

/** `now` without the fields that `then` did not have. */
function cutTo(then, now) {
  if (Array.isArray(now)) {
    return now.map((item, index) => cutTo(then?.[index], item));
  }
  return then && now && typeof then === 'object'
    ? Object.fromEntries(Object.keys(then).map(key => [key, cutTo(then[key], now[key])]))
    : now;
}

for (const [path, reply] of Object.entries(FIRST_RELEASE.replies)) {
  test(`the old token gets all that it got from ${path}`, async () => {
    const withPublicLinks = JSON.parse(
      JSON.stringify(reply).replaceAll('/workspace/contract/opp/', '/opp/'),
    );
    assert.deepEqual(cutTo(reply, (await server.contractor.get(path)).body), withPublicLinks);
  });
}

test('the stored facts and list are served', async () => {
  const {facts} = (await server.contractor.get(`/bids/${'1'.repeat(32)}`)).body;
  assert.deepEqual([facts.value.highUsd, facts.siteVisit.date], [250_000, '2027-01-12']);
  assert.equal((await server.get('/bids?trade=roofing&radius=any')).body.bids.length, 1);
});

test('the stored versions have become events, as old news', async () => {
  const events = await server.db.select().from(jobEvents).orderBy(jobEvents.id);
  assert.deepEqual(
    events.map(({noticeId, kind, what}) => `${noticeId[0]} ${what ?? kind}`),
    [
      '1 appeared',
      '2 deadline',
      '2 setAside',
      '3 appeared',
      '4 changed',
      '5 cancelled',
      '6 appeared',
      '7 awarded',
    ],
  );
  assert.ok(events.every(({isNews}) => !isNews));
});
