import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, test} from 'node:test';
import {latestAnswers} from '../../src/scorecards/latest-answers';
import {scorecards} from '../../src/scorecards/tables';
import {noticeRow} from '../support/extract';
import {startServer} from '../support/server';
import {signIn} from '../support/sign-in';

const original = noticeRow({'Sol#': 'ROOF27R0001', PostedDate: '2027-01-02 10:00:00.000-05'});
const amended = noticeRow({'Sol#': 'ROOF27R0001'});
const other = noticeRow({Title: 'Repair shingle roof'});
const YES = {geography: true, crew: true, bonding: true, timeline: true};

let server;
before(async () => (server = await startServer({rows: [original, amended, other]})));
after(() => server.close());

const score = (user, fields = {}) =>
  user.post('/scorecards', {noticeId: amended.NoticeId, ...YES, ...fields});
const scorecardsOf = async user => (await user.get('/scorecards')).body.scorecards;
const savedIdsOf = async user => (await user.get('/saved')).body.bids.map(bid => bid.noticeId);
const ticksOf = async user => (await user.get('/checklist')).body.ticks.map(tick => tick.itemId);

test('four yeses are a Go, and any no is named', async () => {
  const user = await server.newContractor();
  const go = (await score(user)).body;
  assert.deepEqual([go.result, go.failed], ['go', []]);
  const noGo = (await score(user, {bonding: false, timeline: false, result: 'go'})).body;
  assert.deepEqual([noGo.result, noGo.failed], ['no_go', ['bonding', 'timeline']]);
  assert.deepEqual(await scorecardsOf(user), [noGo, go]);
});

test('a Scorecard sent many times at once is kept once, and cannot be rewritten', async () => {
  const user = await server.newContractor();
  const id = randomUUID();
  const replies = await Promise.all([1, 2, 3].map(() => score(user, {id})));
  replies.push(await score(user, {id: id.toUpperCase(), crew: false}));
  const kept = await scorecardsOf(user);
  assert.equal(kept.length, 1);
  replies.forEach(reply => assert.deepEqual(reply.body, kept[0]));
});

test('Scorecards keep the order in which they were taken, and none is from the future', async () => {
  const user = await server.newContractor();
  const {jobId} = (await score(user, {crew: false, createdAt: '2099-01-01T00:00:00Z'})).body;
  server.clock.advance(1000);
  await score(user);
  await score(user, {bonding: false, createdAt: '2027-01-05T08:00:00.000Z'});
  assert.deepEqual(
    (await scorecardsOf(user)).map(({failed}) => failed),
    [[], ['crew'], ['bonding']],
  );
  assert.deepEqual(await latestAnswers(server.db, user.profile.id, jobId), YES);
});

test('a bad Scorecard is refused and nothing is kept', async () => {
  const user = await server.newContractor();
  for (const fields of [
    {crew: null},
    {crew: undefined},
    {crew: 'yes'},
    {id: 'first'},
    {createdAt: 'yesterday'},
    {createdAt: '2027-13-45T00:00:00Z'},
  ]) {
    assert.equal((await score(user, fields)).status, 400, JSON.stringify(fields));
  }
  assert.equal((await score(user, {noticeId: 'unknown'})).status, 404);
  assert.equal((await score(server)).status, 401);
  assert.deepEqual(await scorecardsOf(user), []);
});

test('at the limit a new Scorecard is refused, and a resend is not', async () => {
  const user = await server.newContractor();
  const {id, ...first} = (await score(user)).body;
  await server.db.insert(scorecards).values(Array(1999).fill({...first, createdAt: new Date(0)}));
  const refused = await score(user);
  assert.deepEqual([refused.status, refused.body.code], [409, 'too_many']);
  assert.equal((await score(user, {id})).status, 200);
  assert.equal((await scorecardsOf(user)).length, 2000);
});

test('Scorecards, saves and ticks follow a job across its amendments', async () => {
  const user = await server.newContractor();
  const scored = (await score(user, {noticeId: original.NoticeId})).body;
  for (const {NoticeId} of [original, amended]) {
    assert.equal((await user.put(`/saved/${NoticeId}`)).status, 204);
    assert.equal((await user.put(`/checklist/${NoticeId}/price`)).status, 204);
  }
  const {bids} = (await user.get('/saved')).body;
  assert.deepEqual(
    bids.map(bid => [bid.noticeId, bid.jobId, bid.status]),
    [[amended.NoticeId, scored.jobId, 'active']],
  );
  assert.equal(scored.noticeId, original.NoticeId);
  assert.deepEqual((await user.get('/checklist')).body.ticks, [
    {jobId: scored.jobId, itemId: 'price'},
  ]);

  await user.delete(`/saved/${original.NoticeId}`);
  await user.delete(`/checklist/${amended.NoticeId}/price`);
  assert.equal((await user.delete(`/scorecards/${scored.id}`)).status, 204);
  assert.deepEqual(
    [await savedIdsOf(user), await ticksOf(user), await scorecardsOf(user)],
    [[], [], []],
  );
});

test("another contractor's ids show nothing and change nothing", async () => {
  const [owner, neighbour] = [await server.newContractor(), await server.newContractor()];
  const own = (await score(owner)).body;
  await owner.put(`/saved/${other.NoticeId}`);
  await owner.put(`/checklist/${other.NoticeId}/price`);

  const [taken, unknown] = [
    await neighbour.delete(`/scorecards/${own.id}`),
    await neighbour.delete(`/scorecards/${randomUUID()}`),
  ];
  assert.deepEqual([taken.status, taken.body], [404, unknown.body]);
  const sameId = (await score(neighbour, {id: own.id, crew: false})).body;
  assert.deepEqual([sameId.profileId, sameId.failed], [neighbour.profile.id, ['crew']]);
  assert.deepEqual([await savedIdsOf(neighbour), await ticksOf(neighbour)], [[], []]);
  await neighbour.delete(`/saved/${other.NoticeId}`);
  await neighbour.delete(`/checklist/${other.NoticeId}/price`);

  assert.deepEqual(
    [await scorecardsOf(owner), await savedIdsOf(owner), await ticksOf(owner)],
    [[own], [other.NoticeId], ['price']],
  );
});

test("merging a second device's profile loses nothing and doubles nothing", async () => {
  const [account, device] = [await server.newContractor(), await server.newContractor()];
  for (const user of [account, device]) {
    await score(user, {crew: user === account});
    await user.put(`/saved/${amended.NoticeId}`);
    await user.put(`/checklist/${amended.NoticeId}/price`);
  }
  await device.put(`/saved/${other.NoticeId}`);
  await device.put(`/checklist/${amended.NoticeId}/forms`);

  await signIn(server, 'pat@example.com', account);
  await signIn(server, 'pat@example.com', device);

  assert.deepEqual(
    (await scorecardsOf(account)).map(({result}) => result),
    ['no_go', 'go'],
  );
  assert.deepEqual(await savedIdsOf(account), [other.NoticeId, amended.NoticeId]);
  assert.deepEqual((await ticksOf(account)).sort(), ['forms', 'price']);
});
