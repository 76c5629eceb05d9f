import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {noticeRow} from '../support/extract';
import {startServer} from '../support/server';
import {signIn} from '../support/sign-in';

let server;
before(async () => (server = await startServer({rows: [noticeRow()]})));
after(() => server.close());

test('a profile holds up to three trades, and `trade` is the first', async () => {
  const contractor = await server.newContractor();
  const change = async body => {
    const {trade, trades} = (await contractor.patch('/me', body)).body;
    assert.equal(trade, trades[0]);
    return trades;
  };
  assert.deepEqual(contractor.profile.trades, ['roofing']);
  assert.deepEqual(await change({trades: ['fencing', 'welding', 'hvac']}), [
    'fencing',
    'welding',
    'hvac',
  ]);
  assert.deepEqual(await change({crewSize: 3}), ['fencing', 'welding', 'hvac']);
  assert.deepEqual(await change({trade: 'painting'}), ['painting', 'welding', 'hvac']);
  assert.deepEqual(await change({trade: 'hvac'}), ['hvac', 'welding']);

  for (const body of [
    {trades: []},
    {trades: ['hvac', 'hvac']},
    {trades: ['hvac', 'roofing', 'fencing', 'welding']},
    {trades: ['baking']},
    {trade: 'roofing', trades: ['fencing', 'roofing']},
    {certifications: ['mbe']},
  ]) {
    assert.equal((await contractor.patch('/me', body)).status, 400, JSON.stringify(body));
  }
  assert.deepEqual((await contractor.get('/me')).body.trades, ['hvac', 'welding']);
});

test('having no certifications is not the same as not having said', async () => {
  const contractor = await server.newContractor();
  assert.equal(contractor.profile.certifications, null);
  for (const certifications of [[], ['sdvosb', 'hubzone'], null]) {
    await contractor.patch('/me', {certifications});
    assert.deepEqual((await contractor.get('/me')).body.certifications, certifications);
  }
});

test('signing in keeps the linked profile’s trades, and fills in what it has not said', async () => {
  const linked = await server.newContractor();
  await linked.patch('/me', {trades: ['hvac', 'plumbing']});
  await signIn(server, 'trades@example.com', linked);
  const phone = await server.newContractor({certifications: ['wosb']});
  const {profile} = await signIn(server, 'trades@example.com', phone);
  assert.deepEqual([profile.trades, profile.certifications], [['hvac', 'plumbing'], ['wosb']]);

  await linked.patch('/me', {certifications: []});
  const tablet = await server.newContractor({certifications: ['8a']});
  assert.deepEqual((await signIn(server, 'trades@example.com', tablet)).profile.certifications, []);
});
