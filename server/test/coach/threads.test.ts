import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {MAX_QUESTION_LENGTH} from '@bidfinder/core/coach/coach';
import {noticeRow} from '../support/extract';
import {startServer} from '../support/server';

const FIRST = noticeRow();
const AMENDED = noticeRow({
  'Sol#': FIRST['Sol#'],
  Title: 'Replace TPO roof and drains',
  PostedDate: '2027-01-05 10:00:00.000-05',
  ResponseDeadLine: '2027-02-03T14:00:00-07:00',
});
const OTHER = noticeRow({Title: 'Recoat hangar roof'});

let server;
before(async () => (server = await startServer({rows: [FIRST, AMENDED, OTHER]})));
after(() => server.close());

const ask = async (user, text, more?) => (await user.post('/coach', {text, ...more})).body;
const threadsOf = async user => (await user.get('/coach/threads')).body.threads;

test('a thread reads back as it was answered, and the last used comes first', async () => {
  const user = await server.newContractor();
  const first = await ask(user, 'what is a bid bond');
  await ask(user, 'what is a CAGE code');
  const second = await ask(user, 'what is SF 1442', {threadId: first.threadId});

  const {messages} = (await user.get(`/coach/threads/${first.threadId}`)).body;
  assert.deepEqual(
    messages.map(({role, text, sources}) => [role, text, sources]),
    [
      ['user', 'what is a bid bond', []],
      ['assistant', first.text, first.sources],
      ['user', 'what is SF 1442', []],
      ['assistant', second.text, second.sources],
    ],
  );
  assert.deepEqual(
    (await threadsOf(user)).map(({title}) => title),
    ['what is a bid bond', 'what is a CAGE code'],
  );
});

test('a thread keeps its bid, in the newest version', async () => {
  const user = await server.newContractor();
  const {threadId, text} = await ask(user, 'has anything changed', {noticeId: FIRST.NoticeId});
  assert.match(text, /deadline moved from Jan 27.* to Feb 3/);
  const later = await ask(user, 'when is the bid due', {threadId, noticeId: OTHER.NoticeId});
  assert.match(later.text, /^Offers due \*\*Feb 3/);
  const [{noticeId, bidTitle}] = await threadsOf(user);
  assert.deepEqual([noticeId, bidTitle], [AMENDED.NoticeId, AMENDED.Title]);
});

test('only its owner can read, continue, report or delete a thread', async () => {
  const [owner, stranger] = [await server.newContractor(), await server.newContractor()];
  const {id, threadId} = await ask(owner, 'what is a bid bond');
  const statusesFor = async user => [
    (await user.get(`/coach/threads/${threadId}`)).status,
    (await user.post('/coach', {text: 'how much is it', threadId})).status,
    (await user.post(`/coach/messages/${id}/report`)).status,
    (await user.delete(`/coach/threads/${threadId}`)).status,
  ];
  assert.deepEqual(await threadsOf(stranger), []);
  assert.deepEqual(await statusesFor(stranger), [404, 404, 404, 404]);
  assert.deepEqual(await statusesFor(owner), [200, 200, 204, 204]);
  assert.deepEqual(await threadsOf(owner), []);
});

test('a blank or overlong question, or an unknown bid, is refused and costs nothing', async () => {
  const user = await server.newContractor();
  for (const [body, status] of [
    [{text: ' \n '}, 400],
    [{text: 'a'.repeat(MAX_QUESTION_LENGTH + 1)}, 400],
    [{text: 'when is it due', noticeId: 'f'.repeat(32)}, 404],
  ]) {
    assert.equal((await user.post('/coach', body)).status, status);
  }
  assert.equal((await user.get('/coach/status')).body.questionsLeft, 5);
});
