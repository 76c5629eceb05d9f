import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {sessions} from '../../src/profiles/tables';
import {noticeRow} from '../support/extract';
import {startServer} from '../support/server';

let server;
before(async () => (server = await startServer({rows: [noticeRow()], env: {LOG_LEVEL: 'debug'}})));
after(() => server.close());

test('a session starts from an empty body of any type, and only its hash is stored', async () => {
  const {body} = await server.call('POST', '/sessions', undefined, {
    'content-type': 'application/json',
  });
  assert.equal(body.profile.radiusMiles, 100);
  assert.equal(body.profile.trade, null);
  assert.ok(!JSON.stringify(await server.db.select().from(sessions)).includes(body.token));
});

test('a ZIP is geocoded as typed, and an unknown one changes nothing', async () => {
  const contractor = await server.newContractor({zip: ' 02108-1234 ', crewSize: 0});
  assert.deepEqual(
    [contractor.profile.zip, contractor.profile.city, contractor.profile.crewSize],
    ['02108', 'Boston', 0],
  );
  assert.equal(
    (await contractor.patch('/me', {zip: '00000', trade: 'hvac'})).body.code,
    'unknown_zip',
  );
  assert.equal((await contractor.get('/me')).body.trade, 'roofing');
  assert.equal((await server.get('/geocode?zip=00000')).status, 404);
});

test('a caller cannot set its own role, email or id', async () => {
  const contractor = await server.newContractor();
  const {body} = await contractor.patch('/me', {
    role: 'adviser',
    email: 'a@example.com',
    premium: true,
    id: crypto.randomUUID(),
  });
  assert.deepEqual(body, contractor.profile);
});

test('bad input gets {code, message}', async () => {
  const contractor = await server.newContractor();
  const cases = [
    [400, await contractor.patch('/me', {trade: 'baking'})],
    [400, await contractor.put('/registration/8', {status: 'done'})],
    [400, await contractor.put('/registration/1', {status: 'done', notes: 'a\0b'})],
    [413, await contractor.put('/registration/1', {status: 'done', notes: 'x'.repeat(70_000)})],
    [401, await server.get('/me')],
    [404, await server.get('/nowhere')],
    [404, await server.post('/nowhere')],
  ];
  for (const [status, reply] of cases) {
    assert.equal(reply.status, status);
    assert.deepEqual(Object.keys(reply.body), ['code', 'message']);
  }
});

test("replies carry the server's clock and security headers", async () => {
  const {headers} = await server.get('/health');
  assert.ok(Math.abs(Date.parse(headers.get('date')) - server.clock.now()) < 60_000);
  assert.match(headers.get('content-security-policy'), /default-src 'self'/);
});

test('the log names routes, never a ZIP or a token', async () => {
  const contractor = await server.newContractor();
  await contractor.get('/geocode?zip=59301');
  await server.get('/health');
  const log = server.logLines.join('');
  assert.match(log, /"route":"\/geocode"/);
  assert.ok(!log.includes('zip=') && !log.includes(contractor.token));
});
