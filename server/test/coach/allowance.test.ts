import assert from 'node:assert/strict';
import {after, before, beforeEach, test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {moveCoachData} from '../../src/coach/move-data';
import {TEST_NOW} from '../support/extract';
import {FAKE_ANSWER, startFakeModel} from '../support/fake-model';
import {startServer} from '../support/server';

let model, server;
before(async () => {
  model = await startFakeModel();
  server = await startServer({rows: [], env: model.env});
});
beforeEach(() => {
  model.reset();
  server.clock.set(TEST_NOW);
});
after(() => Promise.all([server.close(), model.close()]));

async function newAsker(fields?) {
  const user = await server.newContractor(fields);
  await user.post('/coach/consent', {granted: true});
  const ask = (more?) => user.post('/coach', {text: 'Do I need a bond?', ...more});
  return {
    ...user,
    ask,
    left: async () => (await user.get('/coach/status')).body.questionsLeft,
    async spend(count) {
      for (let i = 0; i < count; i++) {
        assert.equal((await ask()).status, 200);
      }
    },
  };
}

const slowly = () => sleep(300, FAKE_ANSWER);

test('the sixth question of a day is refused without a model call', async () => {
  const user = await newAsker();
  for (const left of [4, 3, 2, 1, 0]) {
    assert.equal((await user.ask()).body.questionsLeft, left);
  }
  const sixth = await user.ask();
  assert.deepEqual([sixth.status, sixth.body.code], [402, 'question_limit']);
  assert.equal(model.requests.length, 5);
});

test('twelve questions at once make exactly five model calls', async () => {
  const user = await newAsker();
  model.answerWith(slowly);
  const replies = await Promise.all(Array.from({length: 12}, () => user.ask()));
  assert.deepEqual(replies.map(reply => reply.status).sort(), [
    ...Array(5).fill(200),
    ...Array(7).fill(402),
  ]);
  assert.equal(model.requests.length, 5);
});

test('a failed answer is free and stores nothing', async () => {
  const user = await newAsker();
  model.fail();
  assert.equal((await user.ask()).status, 503);
  assert.equal(await user.left(), 5);
  assert.deepEqual((await user.get('/coach/threads')).body.threads, []);
});

test('a retry counts once: while the first try runs, after it, and with no questions left', async () => {
  const user = await newAsker();
  await user.spend(4);
  model.answerWith(slowly);
  const retry = () => user.ask({messageId: 'm1'});
  const [first, second] = await Promise.all([retry(), retry()]);
  assert.equal(first.status, 200);
  assert.deepEqual(second.body, first.body);
  assert.deepEqual((await retry()).body, first.body);
  assert.equal(model.requests.length, 5);
});

test('an edited draft under the same message id gets its own answer', async () => {
  const user = await newAsker();
  const first = await user.ask({messageId: 'm1'});
  const edited = await user.ask({messageId: 'm1', text: 'What is a CAGE code?'});
  assert.notEqual(edited.body.id, first.body.id);
});

test("the allowance returns at the ZIP's midnight, also on a 25-hour day", async () => {
  const user = await newAsker();
  server.clock.set('2027-11-07T06:30:00Z');
  await user.spend(5);
  server.clock.set('2027-11-08T06:59:00Z');
  assert.equal(await user.left(), 0);
  server.clock.set('2027-11-08T07:00:00Z');
  assert.equal(await user.left(), 5);
});

test('moving to a ZIP where it is already tomorrow refills nothing', async () => {
  const user = await newAsker();
  server.clock.set('2027-01-07T06:00:00Z');
  await user.spend(5);
  await user.patch('/me', {zip: '10001'});
  assert.equal((await user.ask()).status, 402);
});

test('moving west does not give one date twice', async () => {
  const user = await newAsker({zip: '10001'});
  await user.spend(5);
  await user.patch('/me', {zip: '96813'});
  server.clock.set('2027-01-07T06:00:00Z');
  assert.equal((await user.ask()).status, 402);
  server.clock.set('2027-01-07T10:00:00Z');
  assert.equal(await user.left(), 5);
});

test('deleting threads refills nothing', async () => {
  const user = await newAsker();
  await user.spend(5);
  for (const {id} of (await user.get('/coach/threads')).body.threads) {
    assert.equal((await user.delete(`/coach/threads/${id}`)).status, 204);
  }
  assert.equal((await user.ask()).status, 402);
});

test("merging profiles keeps both sets of threads and adds up the day's questions", async () => {
  const [phone, account] = [await newAsker(), await newAsker()];
  await account.spend(3);
  server.clock.set('2027-01-07T16:00:00Z');
  await phone.ask({messageId: 'same'});
  await phone.spend(1);
  await account.ask({messageId: 'same'});
  await server.db.transaction(tx => moveCoachData(tx, phone.profile.id, account.profile.id));
  await phone.delete('/me');
  assert.equal(await account.left(), 2);
  const {threads} = (await account.get('/coach/threads')).body;
  assert.equal(threads.length, 6);
  for (const {id} of threads) {
    assert.equal((await account.get(`/coach/threads/${id}`)).body.messages.length, 2);
  }
});
