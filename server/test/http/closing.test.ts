import assert from 'node:assert/strict';
import {once} from 'node:events';
import {connect} from 'node:net';
import {test} from 'node:test';
import {noticeRow} from '../support/extract';
import {startServer} from '../support/server';

test('a connection that never sent a request does not hold up closing', async t => {
  const server = await startServer({rows: [noticeRow()]});
  const spare = connect(Number(new URL(server.url).port), '127.0.0.1').resume();
  t.after(() => spare.destroy());
  await once(spare, 'connect');
  await server.get('/health');
  await Promise.all([server.close(), once(spare, 'close', {signal: AbortSignal.timeout(15_000)})]);
  await assert.rejects(server.get('/health'));
});
