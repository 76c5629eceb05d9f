import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, beforeEach, test} from 'node:test';
import {DAY_MS} from '@bidfinder/core/units/time';
import {sql} from 'drizzle-orm';
import {createClient} from '../support/client';
import {noticeRow} from '../support/extract';
import {eventually} from '../support/scratch';
import {startServer} from '../support/server';
import {codeIn, signIn as signInFrom} from '../support/sign-in';
import {mentionsOf, useEverything} from './everything';

let server;
const mails = [];
before(async () => {
  server = await startServer({rows: [noticeRow()], env: {RATE_LIMITS: ''}});
  const {mailer} = server.services;
  const {send} = mailer;
  mailer.send = mail => mails.push(mail) && send(mail);
});
beforeEach(() => server.clock.advance(DAY_MS / 12));
after(() => server.close());

const signIn = (email, client?) => signInFrom(server, email, client);
const mailsTo = email => mails.filter(({to}) => to === email);
const newDevice = async (query = '') =>
  createClient(server.url, (await server.post(`/sessions${query}`)).body.token);

/** Asks for a code, and gives the function that confirms it. */
async function startProof(client, email, asking = {}) {
  assert.equal((await client.post('/sessions/link', {email, ...asking})).status, 202);
  const code = codeIn(mailsTo(email).at(-1).text);
  return (ifTaken?) => client.post('/sessions/link', {email, code, ifTaken});
}

test("on somebody else's phone, sign-in says what it holds, and can leave all of it as it was", async () => {
  const guest = await signIn(
    'guest@example.com',
    await server.newContractor({trade: 'hvac', zip: '02108'}),
  );
  const phone = await server.newContractor();
  const {used} = await useEverything(server, phone);
  const confirm = await startProof(phone, 'guest@example.com');

  // More often than a wrong code may be tried.
  for (let asked = 0; asked < 6; asked++) {
    const {status, body} = await confirm('join_if_empty');
    assert.deepEqual([status, body.code], [409, 'email_taken']);
    assert.match(body.message, /HVAC near 02108, which takes the place of Roofing near 80202/);
    assert.match(body.message, /holds a purchase, saved bids, Scorecards/);
  }
  const {token, profile} = (await confirm('switch')).body;

  assert.deepEqual([profile.id, profile.premium], [guest.profile.id, false]);
  assert.equal((await createClient(server.url, token).get('/me')).body.id, guest.profile.id);
  assert.equal((await phone.get('/me')).body.premium, true);
  delete used.sign_in_codes;
  assert.deepEqual(await mentionsOf(server.db, phone.profile.id), used);
});

test('an empty device is not asked, and a row in a table of any name counts as held', async t => {
  await signIn('any@example.com');
  assert.equal(
    (await (await startProof(await newDevice(), 'any@example.com'))('join_if_empty')).status,
    200,
  );

  const device = await newDevice();
  const {id} = (await device.get('/me')).body;
  await server.db.execute(sql`create table later (keeper uuid references profiles)`);
  t.after(() => server.db.execute(sql`drop table later`));
  await server.db.execute(sql`insert into later values (${id})`);
  assert.equal((await (await startProof(device, 'any@example.com'))('join_if_empty')).status, 409);
});

test('a lost phone is signed out, and the email is changed to one that no other profile has', async () => {
  const [kept, lost] = [await signIn('old@example.com'), await signIn('old@example.com')];
  const other = await signIn('taken@example.com');
  assert.equal((await kept.delete('/sessions/others')).status, 204);
  const statuses = await Promise.all(
    [kept, lost, other].map(async each => (await each.get('/me')).status),
  );
  assert.deepEqual(statuses, [200, 401, 200]);

  assert.equal((await (await startProof(kept, 'taken@example.com'))('refuse')).status, 409);
  const {profile} = (await (await startProof(kept, 'new@example.com'))('refuse')).body;
  assert.deepEqual([profile.id, profile.email], [kept.profile.id, 'new@example.com']);
  await eventually(() => mailsTo('old@example.com').at(-1).text.includes('new@example.com'));
  assert.notEqual((await signIn('old@example.com')).profile.id, profile.id);
});

test('on a network that has used up its limits, a returning user signs in and nobody gains a profile', async () => {
  const {profile} = await signIn('back@example.com', await server.newContractor());
  const stranger = await newDevice();
  while ((await server.post('/sessions')).status === 200) {
    await stranger.post('/sessions/link', {email: `${randomUUID()}@example.com`});
  }
  const [device, other] = [
    await newDevice('?signInOnly=true'),
    await newDevice('?signInOnly=true'),
  ];
  assert.equal((await device.post('/sessions/link', {email: 'back@example.com'})).status, 429);

  const confirm = await startProof(device, 'back@example.com', {returning: true});
  assert.equal((await confirm()).body.profile.id, profile.id);
  assert.equal((await device.get('/registration')).status, 200);

  const unknown = await other.post('/sessions/link', {
    email: 'unknown@example.com',
    returning: true,
  });
  assert.deepEqual([unknown.status, mailsTo('unknown@example.com')], [202, []]);
  assert.equal((await other.post('/coach', {text: 'What is a bond?'})).status, 429);
  server.clock.advance(DAY_MS);
  assert.equal((await other.patch('/me', {trade: 'roofing'})).status, 200);
});

test("an address that has used up its purchase checks stops neither a payer's nor a new buyer's", async () => {
  const buy = (client, receipt = `local:${randomUUID()}`) =>
    client.post('/entitlements', {source: 'local', productId: 'coach_unlock', receipt});
  const [payer, forger, buyer] = [await newDevice(), await newDevice(), await newDevice()];
  await buy(payer);
  for (let tried = 0; tried < 11; tried++) {
    assert.equal((await buy(forger, 'forged')).status, 422);
  }
  await server.db.execute(sql`update counters set used = 600 where key like 'claims:%'`);

  assert.equal((await buy(forger, 'forged')).status, 429);
  assert.equal((await buy(buyer)).status, 200);
  for (let checked = 0; checked < 12; checked++) {
    assert.equal((await buy(payer)).status, 200);
  }
});
