import assert from 'node:assert/strict';
import {after, before, beforeEach, test} from 'node:test';
import {DAY_MS, formatInstant, MINUTE_MS} from '@bidfinder/core/units/time';
import {mailCancellations} from '../../src/scheduling/cancellation-mail';
import {findOpenSlots} from '../../src/scheduling/slots';
import {noticeRow} from '../support/extract';
import {eventually} from '../support/scratch';
import {startServer} from '../support/server';
import {ADVISER_EMAIL, signIn, signInAdviser} from '../support/sign-in';

const COLLEAGUE_EMAIL = 'colleague@example.com';
const meetingUrl = 'https://meet.example.com/abc';

let server, adviser, colleague;
before(async () => {
  const env = {ADVISER_EMAILS: `${ADVISER_EMAIL}, ${COLLEAGUE_EMAIL}`};
  server = await startServer({rows: [noticeRow()], env});
  adviser = await signInAdviser(server);
  colleague = await signInAdviser(server, COLLEAGUE_EMAIL);
});
beforeEach(() => server.clock.advance(40 * DAY_MS));
after(() => server.close());

const openSlots = async () => (await adviser.get('/slots')).body.slots;
async function bookAsNew(slot) {
  const contractor = await server.newContractor();
  const {body} = await contractor.post('/bookings', {slotId: slot.id, contactName: 'Pat'});
  return {contractor, booking: body};
}

test('labelled samples are offered in local mode only, until a real slot is published', async () => {
  const samples = await openSlots();
  assert.equal(samples.filter(({sample}) => sample).length, 15);
  assert.equal((await bookAsNew(samples[0])).booking.sample, true);
  assert.deepEqual(await openSlots(), samples.slice(1));
  const settings = {...server.services.settings, production: true};
  assert.deepEqual(await findOpenSlots({...server.services, settings}), []);

  const real = await adviser.publish(24);
  assert.deepEqual(
    (await openSlots()).map(({id}) => id),
    [real.id],
  );
  assert.equal((await bookAsNew(samples[1])).booking.code, 'slot_taken');
});

test('every adviser route refuses a contractor, even one who has asked for the code', async () => {
  const pat = await server.newContractor();
  await pat.post('/sessions/link', {email: ADVISER_EMAIL});
  await pat.patch('/me', {role: 'adviser', email: ADVISER_EMAIL});
  const {paths} = (await server.get('/openapi.json')).body;
  const routes = Object.keys(paths).filter(path => path.startsWith('/adviser'));
  assert.ok(routes.length >= 4);
  for (const path of routes) {
    for (const method of Object.keys(paths[path])) {
      assert.equal((await pat.call(method.toUpperCase(), path)).status, 403, path);
    }
  }
});

test('a slot is refused with its reason', async () => {
  const taken = await adviser.publish(24);
  const shifted = minutes =>
    new Date(Date.parse(taken.startAt) + minutes * MINUTE_MS).toISOString();
  for (const [wanted, reason] of [
    [{startAt: shifted(-25 * 60)}, /already passed/],
    [{startAt: shifted(29)}, /overlaps/],
    [{startAt: shifted(-29)}, /overlaps/],
    [{startAt: '2099-02-30T10:00:00Z'}, /such as/],
    [{startAt: '2099-02-03T10:00:00'}, /time zone/],
    [{startAt: shifted(60), meetingUrl: 'http://meet.example.com/abc'}, /https/],
  ]) {
    assert.match(
      (await adviser.post('/adviser/slots', {meetingUrl, ...wanted})).body.message,
      reason,
    );
  }
  assert.equal(
    (await colleague.post('/adviser/slots', {meetingUrl, startAt: shifted(0)})).status,
    201,
  );
  const race = await Promise.all(
    [30, 35, 40].map(minutes =>
      adviser.post('/adviser/slots', {meetingUrl, startAt: shifted(minutes)}),
    ),
  );
  assert.deepEqual(race.map(({status}) => status).sort(), [201, 409, 409]);
  assert.equal(
    (await adviser.post('/adviser/slots', {meetingUrl, startAt: shifted(-30)})).status,
    201,
  );
});

test('an adviser withdraws their own unbooked slots only', async () => {
  const [free, booked] = [await adviser.publish(24), await adviser.publish(25)];
  await bookAsNew(booked);
  assert.equal((await colleague.delete(`/adviser/slots/${free.id}`)).status, 404);
  assert.equal((await adviser.delete(`/adviser/slots/${booked.id}`)).status, 409);
  assert.equal((await adviser.delete(`/adviser/slots/${free.id}`)).status, 204);
  assert.deepEqual(await openSlots(), []);
  assert.deepEqual((await adviser.get('/adviser/slots')).body.slots, [
    {...booked, status: 'booked'},
  ]);
  await adviser.publish(24);
});

test("bookings come with the contractor's summary, and the contractor sees a cancellation", async () => {
  const {contractor, booking} = await bookAsNew(await adviser.publish(1));
  for (const [stepNo, status] of [
    [1, 'done'],
    [2, 'in_progress'],
    [3, 'done'],
  ]) {
    await contractor.put(`/registration/${stepNo}`, {status, notes: 'private'});
  }
  assert.deepEqual((await adviser.get('/adviser/bookings')).body.bookings, [
    {...booking, trade: 'roofing', zip: '80202', city: 'Denver', state: 'CO', registration: '2/7'},
  ]);
  assert.deepEqual((await colleague.get('/adviser/bookings')).body.bookings, []);
  assert.equal((await colleague.delete(`/adviser/bookings/${booking.id}`)).status, 404);

  assert.equal((await adviser.delete(`/adviser/bookings/${booking.id}`)).status, 200);

  assert.deepEqual((await contractor.get('/bookings')).body.bookings, [
    {...booking, status: 'cancelled', cancelledBy: 'adviser', meetingUrl: null},
  ]);
  assert.deepEqual(await openSlots(), []);
  const next = await adviser.publish(5);
  assert.equal(
    (await contractor.post('/bookings', {slotId: next.id, contactName: 'Pat'})).status,
    201,
  );
});

test('an adviser who loses the role has no slots on offer, and the others take over their bookings', async () => {
  const {booking} = await bookAsNew(await colleague.publish(24));
  await colleague.publish(25);

  server.services.settings.adviserEmails = [ADVISER_EMAIL];

  assert.equal((await colleague.get('/adviser/bookings')).status, 403);
  assert.deepEqual(await openSlots(), []);
  assert.deepEqual(
    (await adviser.get('/adviser/bookings')).body.bookings.map(({id}) => id),
    [booking.id],
  );
  assert.equal((await adviser.delete(`/adviser/bookings/${booking.id}`)).body.status, 'cancelled');
});

test('a call that has ended cannot be cancelled', async () => {
  const {booking} = await bookAsNew(await adviser.publish(3));
  server.clock.advance(211 * MINUTE_MS);
  const {status, body} = await adviser.delete(`/adviser/bookings/${booking.id}`);
  assert.deepEqual([status, body.code], [409, 'too_late']);
});

test("an adviser's cancellation is mailed once, in the contractor's time, and again after a failure", async t => {
  const contractor = await signIn(server, 'pat@example.com', await server.newContractor());
  const slot = await adviser.publish(30);
  const booking = (await contractor.post('/bookings', {slotId: slot.id, contactName: 'Pat'})).body;
  const send = t.mock.method(server.services.mailer, 'send', async () => {});
  send.mock.mockImplementationOnce(() => Promise.reject(new Error('Mail is down')));

  await adviser.delete(`/adviser/bookings/${booking.id}`);
  await eventually(() => mailCancellations(server.services).then(() => send.mock.callCount() > 1));
  await adviser.delete(`/adviser/bookings/${booking.id}`);
  await mailCancellations(server.services);

  assert.equal(send.mock.callCount(), 2);
  const [{to, subject}] = send.mock.calls[1].arguments;
  assert.equal(to, 'pat@example.com');
  assert.ok(subject.includes(formatInstant(slot.startAt, 'America/Denver')), subject);
});

test('a booking that is sent again after a lost reply keeps the newer words', async () => {
  const slot = await adviser.publish(30);
  const {contractor, booking} = await bookAsNew(slot);
  await contractor.post('/bookings', {slotId: slot.id, contactName: 'Pat Lee', topic: 'Bonds'});
  const [stored] = (await contractor.get('/bookings')).body.bookings;
  assert.deepEqual(stored, {...booking, contactName: 'Pat Lee', topic: 'Bonds'});
});
