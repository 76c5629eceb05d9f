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

test('an edit that began from an older version keeps both notes and the further status, also when sent twice', async () => {
  const user = await server.newContractor();
  const edit = async (base, notes) => (await user.put('/registration/1/notes', {base, notes})).body;
  await edit('', 'Ask the bank\nFind the EIN');
  await user.put('/registration/1', {base: 'not_started', status: 'done'});
  assert.equal(
    (await edit('Ask the bank\nFind the EIN', 'Ask the bank Monday\nFind the EIN')).clash,
    false,
  );

  for (let sent = 0; sent < 2; sent++) {
    const {notes, clash} = await edit('Ask the bank\nFind the EIN', 'Ask the bank, then Jo');
    assert.deepEqual([notes, clash], ['Ask the bank Monday\nAsk the bank, then Jo', true]);
  }
  const setStatus = async body => (await user.put('/registration/1', body)).body.status;
  assert.equal(await setStatus({base: 'not_started', status: 'in_progress'}), 'done');
  assert.equal(await setStatus({base: 'done', status: 'not_started'}), 'not_started');
  assert.equal((await edit(undefined, 'With no base')).notes, 'With no base');
});
