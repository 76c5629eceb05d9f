import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {sql} from 'drizzle-orm';

const ONLY_WHILE_ANSWERING = 'coach_holds';

const rowsOf = async (db, query) => (await db.execute(query)).rows;

/** How many rows of each table in the schema hold `text` anywhere. Tables with none are left out. */
export async function mentionsOf(db, text) {
  const tables = await rowsOf(db, sql`select tablename from pg_tables where schemaname = 'public'`);
  const counts = {};
  for (const {tablename} of tables) {
    const found = await rowsOf(
      db,
      sql`select 1 from ${sql.identifier(tablename)} whole where strpos(whole::text, ${text}) > 0`,
    );
    Object.assign(counts, found.length > 0 && {[tablename]: found.length});
  }
  return counts;
}

/** Uses the app until every table with a profile column has a row of this contractor's, and fails if one is left out. */
export async function useEverything(server, contractor, words = 'private words') {
  const {noticeId} = (await server.get('/bids?trade=roofing&radius=any')).body.bids[0];
  const slot = (await contractor.get('/slots')).body.slots[0];
  for (const [method, path, body] of [
    ['PUT', '/registration/1', {status: 'done', notes: words}],
    [
      'POST',
      '/scorecards',
      {noticeId, geography: true, crew: true, bonding: false, timeline: true},
    ],
    ['PUT', `/saved/${noticeId}`],
    ['PUT', `/checklist/${noticeId}/sam`],
    ['POST', '/coach/consent', {granted: true}],
    ['POST', '/coach', {text: `Do I need a bond? ${words}`, noticeId}],
    ['POST', '/bookings', {slotId: slot.id, contactName: words, topic: words}],
    [
      'POST',
      '/entitlements',
      {source: 'local', productId: 'premium_monthly', receipt: `local:${randomUUID()}`},
    ],
    ['POST', '/sessions/link', {email: 'pending@example.com'}],
  ]) {
    const reply = await contractor.call(method, path, body);
    assert.ok(reply.status < 300, `${path}: ${reply.body.message}`);
  }
  const owned = await rowsOf(
    server.db,
    sql`select table_name from information_schema.columns where table_schema = 'public' and column_name = 'profile_id'`,
  );
  const used = await mentionsOf(server.db, contractor.profile.id);
  assert.deepEqual(
    owned.map(row => row.table_name).filter(name => !used[name] && name !== ONLY_WHILE_ANSWERING),
    [],
    'Add a request above that fills these tables',
  );
  return {slot, used};
}
