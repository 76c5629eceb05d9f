import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {HOUR_MS} from '@bidfinder/core/units/time';
import {giveOneBack, takeOne} from '../../src/limits/counters';
import {noticeRow} from '../support/extract';
import {startServer} from '../support/server';

let server;
before(async () => {
  server = await startServer({
    rows: [noticeRow()],
    env: {RATE_LIMITS: '', TRUSTED_PROXIES: '127.0.0.1'},
  });
});
after(() => server.close());

const startProfile = forwardedFor =>
  server.call('POST', '/sessions', undefined, {'x-forwarded-for': forwardedFor});

test('a race takes exactly the quota, which comes back when it resets', async () => {
  const now = server.clock.now();
  const quota = {key: 'race', limit: 5, now, resetsAt: new Date(Number(now) + HOUR_MS)};
  const taken = await Promise.all(Array.from({length: 20}, () => takeOne(server.db, quota)));
  assert.equal(taken.filter(Boolean).length, 5);
  await giveOneBack(server.db, 'race');
  assert.deepEqual(
    [await takeOne(server.db, quota), await takeOne(server.db, quota)],
    [true, false],
  );
  assert.ok(await takeOne(server.db, {...quota, now: quota.resetsAt}));
});

test('new profiles are limited per network, as the trusted proxy reports it', async () => {
  let made = 0;
  // The first address is the caller's own claim; the last is what the proxy saw.
  while (
    made < 1000 &&
    (await startProfile(`192.0.2.${made % 250}, 2001:db8::${made}`)).status === 200
  ) {
    made += 1;
  }
  assert.equal(made, 60);
  assert.equal((await startProfile('[2001:db8::1]:50211')).status, 429);
  for (const another of ['192.0.2.1:50211', 'unknown']) {
    assert.equal((await startProfile(another)).status, 200);
  }
  assert.equal((await startProfile('2001:db8:0:1::1')).status, 200);
  server.clock.advance(HOUR_MS);
  assert.equal((await startProfile('2001:db8::1')).status, 200);
});

test('every text and list that a request can carry has a stated limit', async () => {
  const unlimited = [];
  function check(schema, where) {
    const types = [schema.type].flat();
    const limit =
      schema.maxLength ?? schema.maxItems ?? schema.pattern ?? schema.enum ?? schema.const;
    if ((types.includes('string') || types.includes('array')) && limit === undefined) {
      unlimited.push(where);
    }
    Object.entries(schema.properties ?? {}).forEach(([name, part]) =>
      check(part, `${where} ${name}`),
    );
    [schema.items ?? [], schema.anyOf ?? []].flat().forEach(part => check(part, where));
  }
  const bodies = Object.entries((await server.get('/openapi.json')).body.paths).flatMap(
    ([path, methods]) =>
      Object.values(methods)
        .filter(({requestBody}) => requestBody)
        .map(({requestBody}) => [requestBody.content['application/json'].schema, path]),
  );
  bodies.forEach(([schema, path]) => check(schema, path));
  assert.ok(bodies.length >= 10);
  assert.deepEqual(unlimited, []);
});
