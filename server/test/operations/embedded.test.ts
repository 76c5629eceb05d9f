import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {sql} from 'drizzle-orm';
import {openEmbedded} from '../../src/database/embedded';
import {secrets} from '../../src/database/tables';
import {freshStorage} from '../support/server';

const {db, close} = await openEmbedded((await freshStorage()).DATA_DIR);
after(close);

const add = (handle, name) => handle.insert(secrets).values({name, value: ''});
const names = async () => (await db.select().from(secrets)).map(({name}) => name).sort();

test('a statement sent during a failing transaction is not undone with it', async () => {
  let outside;
  let ended;
  const failing = db.transaction(async tx => {
    ended = tx;
    await add(tx, 'inside');
    outside = add(db, 'outside').execute();
    await add(tx, 'inside');
  });
  await assert.rejects(failing, ({cause}) => {
    assert.deepEqual([cause.code, cause.constraint], ['23505', 'secrets_pkey']);
    return cause instanceof Error;
  });
  await outside;
  await assert.rejects(add(ended, 'late').execute());
  assert.deepEqual(await names(), ['outside']);
});

test('a value that cannot be sent fails its own statement and no other', async () => {
  await assert.rejects(db.execute(sql`select ${() => {}}::text`));
  const {rows} = await db.execute(sql`select ${Buffer.from([1, 2])}::bytea as bytes`);
  assert.deepEqual([...rows[0].bytes], [1, 2]);
});
