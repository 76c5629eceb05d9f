import assert from 'node:assert/strict';
import {PassThrough} from 'node:stream';
import {after, before, test} from 'node:test';
import {noticeRow} from '../support/extract';
import {startServer} from '../support/server';
import {mailedCode, signIn} from '../support/sign-in';
import {mentionsOf, useEverything} from './everything';

let server;
before(async () => (server = await startServer({rows: [noticeRow()]})));
after(() => server.close());

test('every table with a profile column moves to the linked profile', async () => {
  const first = await signIn(server, 'all@example.com');
  const second = await server.newContractor({crewSize: 4});
  const {used} = await useEverything(server, second);
  // The code is spent, and the linked profile may have withdrawn its consent, so the Coach asks again.
  delete used.sign_in_codes;
  delete used.coach_consents;

  const {profile} = await signIn(server, 'all@example.com', second);

  assert.equal(profile.id, first.profile.id);
  assert.deepEqual(await mentionsOf(server.db, second.profile.id), {});
  assert.deepEqual(await mentionsOf(server.db, profile.id), {...used, sessions: 2});
  assert.deepEqual(
    [profile.trade, profile.city, profile.crewSize, profile.premium],
    ['roofing', 'Denver', 4, true],
  );
  assert.deepEqual((await first.get('/me')).body, profile);
  assert.deepEqual((await second.get('/me')).body, profile, 'the token outlives a lost reply');
});

test('where both have a value, the profile keeps its own and a step keeps both', async () => {
  const first = await signIn(
    server,
    'both@example.com',
    await server.newContractor({trade: 'hvac', zip: '02108'}),
  );
  const second = await server.newContractor({bondingCapacityUsd: 90_000});
  const [long, other] = ['a'.repeat(500), 'b'.repeat(500)];
  await first.put('/registration/1', {status: 'done', notes: long});
  await first.put('/registration/2', {status: 'not_started', notes: 'same'});
  server.clock.advance(1000);
  await second.put('/registration/1', {status: 'in_progress', notes: other});
  await second.put('/registration/2', {status: 'in_progress', notes: 'same'});

  const {profile} = await signIn(server, 'both@example.com', second);

  assert.deepEqual(
    [profile.trade, profile.zip, profile.city, profile.bondingCapacityUsd],
    ['hvac', '02108', 'Boston', 90_000],
  );
  assert.deepEqual(
    (await first.get('/registration')).body.steps.map(({status, notes}) => [status, notes]),
    [
      ['done', `${long}\n${other}`],
      ['in_progress', 'same'],
    ],
  );
});

test('a merge refills no allowance', async () => {
  const first = await signIn(server, 'spent@example.com', await server.newContractor());
  const second = await server.newContractor();
  const [one, two] = (await second.get('/slots')).body.slots;
  await second.post('/bookings', {slotId: one.id, contactName: 'Pat'});
  for (const device of [first, first, second, second, second]) {
    await device.post('/coach', {text: 'What is a bid bond?'});
  }

  await signIn(server, 'spent@example.com', second);

  assert.equal((await first.post('/bookings', {slotId: two.id, contactName: 'Pat'})).status, 402);
  assert.equal((await first.post('/coach', {text: 'What is a bid bond?'})).status, 402);
});

test('a write on its way during a merge is told to come again, and signs nobody out', async () => {
  const account = await signIn(server, 'slow@example.com');
  const device = await server.newContractor();
  const body = new PassThrough();
  body.write('{"status":');
  const sent = fetch(`${server.url}/registration/2`, {
    method: 'PUT',
    headers: {authorization: `Bearer ${device.token}`, 'content-type': 'application/json'},
    body,
    duplex: 'half',
  });

  await signIn(server, 'slow@example.com', device);
  body.end('"done"}');

  assert.equal((await (await sent).json()).code, 'profile_changed');
  await device.put('/registration/2', {status: 'done'});
  assert.equal((await account.get('/registration')).body.steps[0].status, 'done');
});

test('two linked profiles are never merged', async () => {
  const pat = await signIn(server, 'pat@example.com', await server.newContractor());
  const sam = await signIn(server, 'sam@example.com', await server.newContractor());
  await pat.put('/registration/1', {status: 'done'});

  const switched = await signIn(server, 'sam@example.com', pat);

  assert.equal(switched.profile.id, sam.profile.id);
  assert.deepEqual((await switched.get('/registration')).body.steps, []);
  assert.deepEqual((await pat.get('/me')).body, pat.profile);
  assert.equal((await pat.get('/registration')).body.steps.length, 1);
});

test('devices that prove a new address together end on one profile, with all their work', async () => {
  const email = 'together@example.com';
  const devices = [];
  for (const stepNo of [1, 2, 3, 4]) {
    const device = await server.newContractor();
    await device.put(`/registration/${stepNo}`, {status: 'done'});
    await device.post('/sessions/link', {email});
    devices.push({...device, code: mailedCode(server, email)});
  }

  const replies = await Promise.all(
    devices.map(({post, code}) => post('/sessions/link', {email, code})),
  );

  assert.equal(new Set(replies.map(({body}) => body.profile.id)).size, 1);
  assert.equal((await devices[0].get('/registration')).body.steps.length, 4);
});
