import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {noticeRow} from '../support/extract';
import {startServer} from '../support/server';

let server;
before(async () => (server = await startServer({rows: [noticeRow()]})));
after(() => server.close());

const stepsOf = async client =>
  (await client.get('/registration')).body.steps.map(({stepNo, status, notes}) => [
    stepNo,
    status,
    notes,
  ]);

test('a status and a note each change without touching the other', async () => {
  const pat = await server.newContractor();
  await pat.put('/registration/4/notes', {notes: 'Call the bank'});
  assert.deepEqual(await stepsOf(pat), [[4, 'not_started', 'Call the bank']]);
  await pat.put('/registration/4', {status: 'done'});
  assert.deepEqual(await stepsOf(pat), [[4, 'done', 'Call the bank']]);
  await pat.put('/registration/4/notes', {notes: '', status: 'in_progress'});
  assert.deepEqual(await stepsOf(pat), [[4, 'done', '']]);
  assert.deepEqual(await stepsOf(await server.newContractor()), []);
});

test('bad input is refused and changes nothing', async () => {
  const pat = await server.newContractor();
  const notes = 'é'.repeat(500);
  await pat.put('/registration/7', {status: 'in_progress', notes});
  for (const [path, body] of [
    ['/registration/0', {status: 'done'}],
    ['/registration/8', {status: 'done'}],
    ['/registration/7', {status: 'finished'}],
    ['/registration/7', {status: 'done', notes: `${notes}!`}],
    ['/registration/7/notes', {notes: `${notes}!`}],
  ]) {
    assert.equal((await pat.put(path, body)).status, 400, path);
  }
  assert.deepEqual(await stepsOf(pat), [[7, 'in_progress', notes]]);
});
