import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {createClient} from '../support/client';
import {noticeRow} from '../support/extract';
import {needsPostgres, startPostgres} from '../support/postgres';
import {spawnServer} from '../support/process';
import {scratchFolder} from '../support/scratch';
import {writeExtract} from '../support/server';
import {ADVISER_EMAIL, mailedCode, signInAdviser} from '../support/sign-in';

describe('two server processes on one PostgreSQL', needsPostgres(), () => {
  let postgres, storage, servers, adviser;
  before(async () => {
    postgres = await startPostgres();
    storage = {DATABASE_URL: postgres.url, DATA_DIR: scratchFolder()};
    const env = {
      ...storage,
      ADVISER_EMAILS: ADVISER_EMAIL,
      RATE_LIMITS: 'on',
      TRUSTED_PROXIES: '127.0.0.1',
    };
    const args = ['--notices', writeExtract([noticeRow()])];
    servers = [await spawnServer({args, env}), await spawnServer({args, env})];
    await Promise.all(servers.map(server => server.untilReady()));
    adviser = await signInAdviser({...servers[0], storage});
  });
  after(() => Promise.all(servers.map(server => server.stop())).then(postgres.stop));

  let lastHour = 24;
  let lastNetwork = 0;
  const many = (count, make) => Promise.all(Array.from({length: count}, (_none, n) => make(n)));
  const newSlot = () => adviser.publish(++lastHour);
  const newNetwork = () => ({'x-forwarded-for': `198.51.100.${++lastNetwork}`});

  /** `via(n, …)` sends through either server, from the person's network. */
  async function newPerson(network = newNetwork()) {
    const {token} = (await servers[0].call('POST', '/sessions', undefined, network)).body;
    const via = (n, method, path, body?) =>
      createClient(servers[n % 2].url, token).call(method, path, body, network);
    return {
      via,
      book: (n, slot) => via(n, 'POST', '/bookings', {slotId: slot.id, contactName: 'Pat'}),
    };
  }
  function tally(replies) {
    const counts = {};
    replies.forEach(({status}) => (counts[status] = (counts[status] ?? 0) + 1));
    return counts;
  }
  async function standing(slot) {
    const {bookings} = (await adviser.get('/adviser/bookings')).body;
    return bookings.filter(({slotId, status}) => slotId === slot.id && status === 'booked');
  }

  test('of 50 racing requests for a slot, one wins', async () => {
    const slot = await newSlot();
    const crowd = await many(50, () => newPerson());
    const replies = await many(50, n => crowd[n].book(n, slot));
    assert.deepEqual(tally(replies), {201: 1, 409: 49});
    assert.deepEqual(
      (await standing(slot)).map(({id}) => id),
      [replies.find(({status}) => status === 201).body.id],
    );
  });

  test("a race cannot pass a profile's free call, or a network's five", async () => {
    const slots = await many(21, newSlot);
    const pat = await newPerson();
    const replies = await many(21, n => pat.book(n, slots[n]));
    assert.deepEqual(tally(replies), {201: 1, 402: 20});

    const left = slots.filter((_slot, n) => replies[n].status === 402);
    const network = newNetwork();
    const crowd = await many(20, () => newPerson(network));
    assert.deepEqual(tally(await many(20, n => crowd[n].book(n, left[n]))), {201: 5, 429: 15});
  });

  test("a network's codes are counted across both", async () => {
    const pat = await newPerson();
    const replies = await many(30, n =>
      pat.via(n, 'POST', '/sessions/link', {email: `person${n}@example.com`}),
    );
    assert.deepEqual(tally(replies), {202: 20, 429: 10});
  });

  test("an address's codes and a network's new profiles are counted across both", async () => {
    const crowd = await many(14, () => newPerson());
    const asked = await many(14, n =>
      crowd[n].via(n, 'POST', '/sessions/link', {email: 'popular@example.com'}),
    );
    assert.deepEqual(tally(asked), {202: 10, 429: 4});
    const network = newNetwork();
    const started = await many(70, n =>
      servers[n % 2].call('POST', '/sessions', undefined, network),
    );
    assert.deepEqual(tally(started), {200: 60, 429: 10});
  });

  test('a code has five tries in all, and works once', async () => {
    const [pat, email] = [await newPerson(), 'pat@example.com'];
    const link = (n, code?) => pat.via(n, 'POST', '/sessions/link', {email, code});
    const newCode = () => link(0).then(() => mailedCode({storage}, email));
    const code = await newCode();
    const mistyped = await many(12, n => link(n, code === '000000' ? '000001' : '000000'));
    assert.equal(mistyped.filter(({body}) => body.code === 'wrong_code').length, 5);
    assert.equal((await link(1, code)).body.code, 'code_spent');
    const next = await newCode();
    assert.deepEqual(tally(await many(4, n => link(n, next))), {200: 1, 400: 3});
  });

  test("a race cannot pass the day's five questions", async () => {
    const pat = await newPerson();
    const replies = await many(12, n =>
      pat.via(n, 'POST', '/coach', {text: `What is a bid bond? (${n})`}),
    );
    assert.deepEqual(tally(replies), {200: 5, 402: 7});
  });

  test('cancelling, deleting and rebooking at once leave a slot and its bookings in agreement', async () => {
    await many(15, async n => {
      const [slot, pat, sam] = await Promise.all([newSlot(), newPerson(), newPerson()]);
      const {id} = (await pat.book(n, slot)).body;
      const replies = await Promise.all([
        pat.via(n, 'DELETE', `/bookings/${id}`),
        pat.via(n + 1, 'DELETE', '/me'),
        sam.book(n, slot),
        ...(n % 3 === 0 ? [adviser.delete(`/adviser/bookings/${id}`)] : []),
      ]);
      assert.ok(
        replies.every(({status}) => status < 500),
        JSON.stringify(tally(replies)),
      );
      const held = replies[2].status === 201;
      const now = (await adviser.get('/adviser/slots')).body.slots.find(
        other => other.id === slot.id,
      );
      assert.equal(now?.status === 'booked', held);
      assert.equal((await standing(slot)).length, Number(held));
    });
  });
});
