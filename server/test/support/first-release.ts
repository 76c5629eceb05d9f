import {cpSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {PGlite} from '@electric-sql/pglite';
import {sql} from 'drizzle-orm';
import * as postgres from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import * as embedded from 'drizzle-orm/pglite';
import {shippedFile} from '../../src/runtime/paths';
import {createClient} from './client';
import {createDatabase} from './postgres';
import {scratchFolder} from './scratch';
import {startServer} from './server';

/** An invented contractor's rows and phone as commit f623ea6 wrote them, and the replies that it gave. */
export const FIRST_RELEASE = JSON.parse(
  readFileSync(new URL('../upgrades/f623ea6.json', import.meta.url), 'utf8'),
);

function firstMigrationAlone() {
  const folder = scratchFolder();
  cpSync(shippedFile('migrations'), folder, {recursive: true});
  const path = join(folder, 'meta/_journal.json');
  const journal = JSON.parse(readFileSync(path, 'utf8'));
  writeFileSync(path, JSON.stringify({...journal, entries: journal.entries.slice(0, 1)}));
  return folder;
}

async function restore() {
  const DATA_DIR = scratchFolder();
  const server = process.env.TEST_POSTGRES_URL;
  const DATABASE_URL = server && (await createDatabase(server));
  const db = DATABASE_URL
    ? postgres.drizzle(DATABASE_URL)
    : embedded.drizzle(await PGlite.create(join(DATA_DIR, 'database')));
  await migrate(db, {migrationsFolder: firstMigrationAlone()});
  await db.transaction(async tx => {
    // Foreign keys are not checked, so the tables can be filled in any order.
    await tx.execute(sql`set local session_replication_role = replica`);
    for (const [name, rows] of Object.entries(FIRST_RELEASE.tables)) {
      const table = sql.identifier(name);
      await tx.execute(
        sql`insert into ${table} overriding system value select * from json_populate_recordset(null::${table}, ${JSON.stringify(rows)}::text::json)`,
      );
    }
  });
  await (DATABASE_URL ? db.$client.end() : db.$client.close());
  return {DATA_DIR, DATABASE_URL};
}

/** Today's server on that database. SAM.gov is out of reach, so it serves what was stored. */
export async function startOnFirstRelease() {
  const server = await startServer({
    storage: await restore(),
    flags: {live: true},
    now: '2027-01-06T17:00:00Z',
  });
  return {...server, contractor: createClient(server.url, FIRST_RELEASE.token)};
}
