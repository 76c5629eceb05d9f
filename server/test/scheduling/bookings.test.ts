import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, beforeEach, test} from 'node:test';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@bidfinder/core/units/time';
import {forgetPastNetworks} from '../../src/scheduling/allowance';
import {noticeRow} from '../support/extract';
import {startServer} from '../support/server';
import {ADVISER_EMAIL, signInAdviser} from '../support/sign-in';

let server, adviser;
before(async () => {
  const env = {ADVISER_EMAILS: ADVISER_EMAIL, RATE_LIMITS: 'on'};
  server = await startServer({rows: [noticeRow()], env});
  adviser = await signInAdviser(server);
});
beforeEach(() => moveClockTo(server.clock.now().getTime() + 365 * DAY_MS));
after(() => server.close());

function moveClockTo(instant) {
  server.clock.set(instant);
  return forgetPastNetworks(server.db, server.clock.now());
}
const book = (client, slot, fields = {}) =>
  client.post('/bookings', {slotId: slot.id, contactName: 'Pat', ...fields});
const openIds = async client => (await client.get('/slots')).body.slots.map(({id}) => id);
const buy = (client, productId) =>
  client.post('/entitlements', {source: 'local', productId, receipt: `local:${randomUUID()}`});
const publishMany = count =>
  Promise.all(Array.from({length: count}, (_none, n) => adviser.publish(24 + n)));
const statusesOf = async requests => (await Promise.all(requests)).map(({status}) => status).sort();

test('only the booking gives the link, and the next person is told that the time was taken', async () => {
  const slot = await adviser.publish(24, 'https://meet.example.com/abc');
  const [pat, sam] = [await server.newContractor(), await server.newContractor()];
  assert.deepEqual((await pat.get('/slots')).body.slots, [
    {id: slot.id, startAt: slot.startAt, durationMin: 30, sample: false},
  ]);

  const {status, body} = await book(pat, slot, {contactName: ' Pat ', topic: 'Bonds'});

  assert.deepEqual(
    [status, body.meetingUrl, body.contactName, body.topic],
    [201, 'https://meet.example.com/abc', 'Pat', 'Bonds'],
  );
  assert.deepEqual((await pat.get('/bookings')).body.bookings, [body]);
  const lost = await book(sam, slot);
  assert.deepEqual([lost.status, lost.body.message], [409, 'That time was just taken']);
  assert.deepEqual(await openIds(sam), []);
  assert.deepEqual((await sam.get('/bookings')).body.bookings, []);
  assert.equal((await sam.delete(`/bookings/${body.id}`)).status, 404);
});

test('a booking sent twice is one booking', async () => {
  const slot = await adviser.publish(24);
  const pat = await server.newContractor();
  const [first, again] = await Promise.all([book(pat, slot), book(pat, slot)]);
  assert.deepEqual([first.status, again.status].sort(), [200, 201]);
  assert.deepEqual(again.body, first.body);
});

test('a blank name and a slot that has begun are refused', async () => {
  const slot = await adviser.publish(1);
  const pat = await server.newContractor();
  assert.equal((await book(pat, slot, {contactName: '  '})).body.message, 'Enter your name');
  server.clock.advance(HOUR_MS);
  assert.equal((await book(pat, slot)).status, 409);
  assert.deepEqual(await openIds(pat), []);
});

test('cancelling reopens the slot and gives the free call back, until two hours before', async () => {
  const [slot, other] = await publishMany(2);
  const pat = await server.newContractor();
  const first = (await book(pat, slot)).body;
  assert.equal((await book(pat, other)).status, 402);
  assert.deepEqual(await openIds(pat), [other.id]);

  server.clock.set(Date.parse(slot.startAt) - 2 * HOUR_MS - MINUTE_MS);
  const {body} = await pat.delete(`/bookings/${first.id}`);
  assert.deepEqual(
    [body.status, body.cancelledBy, body.meetingUrl],
    ['cancelled', 'contractor', null],
  );

  const second = await book(pat, slot);
  assert.equal(second.status, 201);
  assert.equal((await pat.delete(`/bookings/${first.id}`)).status, 200);
  assert.deepEqual(await openIds(pat), [other.id], 'cancelling again frees nothing');
  server.clock.advance(2 * MINUTE_MS);
  assert.equal((await pat.delete(`/bookings/${second.body.id}`)).body.code, 'too_late');
});

test("the month is that of the profile's ZIP, and moving back does not renew it", async () => {
  await moveClockTo('2040-02-01T06:30:00Z');
  const slots = await publishMany(3);
  const pat = await server.newContractor();
  assert.equal((await book(pat, slots[0])).status, 201);
  server.clock.set('2040-02-01T06:59:00Z');
  assert.equal((await book(pat, slots[1])).status, 402);
  server.clock.set('2040-02-01T07:00:00Z');
  assert.equal((await book(pat, slots[1])).status, 201);
  await pat.patch('/me', {zip: '96813'});
  assert.equal((await book(pat, slots[2])).status, 402);
});

test('racing gets one free call, the Coach unlock adds none, and Premium has no limit', async () => {
  const slots = await publishMany(7);
  const pat = await server.newContractor();
  await buy(pat, 'coach_unlock');
  assert.deepEqual(await statusesOf(slots.map(slot => book(pat, slot))), [
    201,
    ...Array(6).fill(402),
  ]);
  await buy(pat, 'premium_monthly');
  assert.deepEqual(await statusesOf(slots.map(slot => book(pat, slot))), [
    200,
    ...Array(6).fill(201),
  ]);
});

test('fresh profiles on one network hold five slots at most', async () => {
  const slots = await publishMany(8);
  const crowd = await Promise.all(slots.map(() => server.newContractor()));
  const replies = await Promise.all(slots.map((slot, n) => book(crowd[n], slot)));
  assert.deepEqual(await statusesOf(replies), [...Array(5).fill(201), 429, 429, 429]);
  assert.equal((await openIds(crowd[0])).length, 3);

  const holder = replies.findIndex(({status}) => status === 201);
  const refused = replies.findIndex(({status}) => status === 429);
  await crowd[holder].delete(`/bookings/${replies[holder].body.id}`);
  assert.equal((await book(crowd[refused], slots[refused])).status, 201);
});
