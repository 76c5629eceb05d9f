import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@bidfinder/core/units/time';
import {syncWithApi} from '../../src/feed/api-sync';
import {answering, FAKE_API_KEY, startFakeSam} from '../support/fake-sam';
import {manyRows, startLive} from './support';

const OLD = {PostedDate: '2026-12-01 10:00:00', ResponseDeadLine: '2027-03-01T14:00:00-07:00'};
const LARGE_CODES = ['236220', '237310', '237990', '238210', '238220'];
const ROOFING = '238160';

let sam, server;
before(async () => {
  const others = LARGE_CODES.flatMap((NaicsCode, place) =>
    manyRows(9 - place, {
      ...OLD,
      NaicsCode,
      Title: 'Renovate Building 4',
      Description: '',
      ClassificationCode: 'Z2AA',
    }),
  );
  sam = await startFakeSam([...others, ...manyRows(2, OLD)]);
  server = await startLive(sam);
});
after(() => Promise.all([server.close(), sam.close()]));

/** The codes asked for in a round that starts `afterMs` later. A look at new notices shows as "new". */
async function round(afterMs) {
  server.clock.advance(afterMs);
  sam.searches = [];
  const api = {url: sam.env.SAM_API_URL, key: FAKE_API_KEY, dailyCalls: 10, timeoutMs: 20_000};
  await syncWithApi(server.services, api, new AbortController().signal);
  return sam.searches.map(({ncode}) => ncode ?? 'new');
}

test("calls are held for the day's contractors, and a small trade's come first", async () => {
  server.clock.set('2027-01-06T16:00:00Z');
  assert.deepEqual(await round(0), ['new', ...LARGE_CODES.slice(0, 2)]);
  await server.newContractor();
  assert.deepEqual(await round(HOUR_MS), [ROOFING]);
  assert.deepEqual(
    await round(5.5 * HOUR_MS),
    [LARGE_CODES[2]],
    'What is left is spent by midnight',
  );

  await Promise.all([1, 2].map(() => server.newContractor({trade: 'general'})));
  assert.ok((await round(2 * HOUR_MS)).includes(ROOFING));
});

test('one 500 pauses the API for minutes, and more of them for longer', async () => {
  sam.searchFault = answering(500, '');
  assert.deepEqual(await round(DAY_MS), ['new']);
  assert.deepEqual(await round(10 * MINUTE_MS), ['new']);
  assert.deepEqual(await round(10 * MINUTE_MS), []);
  sam.searchFault = null;
  assert.equal((await round(10 * MINUTE_MS)).length, 5);
});
