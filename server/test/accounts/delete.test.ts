import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {noticeRow} from '../support/extract';
import {startServer} from '../support/server';
import {ADVISER_EMAIL, signIn, signInAdviser} from '../support/sign-in';
import {mentionsOf, useEverything} from './everything';

let server;
before(async () => {
  server = await startServer({rows: [noticeRow()], env: {ADVISER_EMAILS: ADVISER_EMAIL}});
});
after(() => server.close());

test('after deletion no table mentions the profile, and nobody else loses anything', async () => {
  const leaver = await signIn(server, 'leaver@example.com', await server.newContractor());
  const secondDevice = await signIn(server, 'leaver@example.com');
  const stayer = await server.newContractor();
  const {slot} = await useEverything(server, leaver, 'zebra crossing');
  const {used} = await useEverything(server, stayer);

  assert.equal((await leaver.delete('/me')).status, 204);

  for (const trace of [leaver.profile.id, 'leaver@example.com', 'zebra crossing']) {
    assert.deepEqual(await mentionsOf(server.db, trace), {}, trace);
  }
  assert.equal((await leaver.get('/me')).status, 401);
  assert.equal((await secondDevice.get('/me')).status, 401);
  assert.deepEqual(await mentionsOf(server.db, stayer.profile.id), used);
  assert.ok((await stayer.get('/slots')).body.slots.some(({id}) => id === slot.id));
  assert.equal((await signIn(server, 'leaver@example.com')).profile.trade, null);
});

test("deleting an adviser cancels their contractors' calls in plain sight", async () => {
  const adviser = await signInAdviser(server);
  const booked = await adviser.publish(24, 'https://meet.example.com/personal-room');
  await adviser.publish(25, 'https://meet.example.com/personal-room');
  const contractor = await server.newContractor();
  await contractor.post('/bookings', {slotId: booked.id, contactName: 'Pat'});

  assert.equal((await adviser.delete('/me')).status, 204);

  const [booking] = (await contractor.get('/bookings')).body.bookings;
  assert.deepEqual(
    [booking.status, booking.cancelledBy, booking.startAt],
    ['cancelled', 'adviser', booked.startAt],
  );
  assert.deepEqual((await contractor.get('/slots')).body.slots, []);
  for (const trace of [adviser.profile.id, 'personal-room']) {
    assert.deepEqual(await mentionsOf(server.db, trace), {}, trace);
  }
  const next = await (await signInAdviser(server)).publish(24);
  assert.equal(
    (await contractor.post('/bookings', {slotId: next.id, contactName: 'Pat'})).status,
    201,
  );
});
