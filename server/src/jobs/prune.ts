import {DAY_MS} from '@bidfinder/core/units/time';
import {and, inArray, lt, sql, type SQL} from 'drizzle-orm';
import type {Db} from '../database/database';
import {jobs} from './tables';

const KEPT_AFTER_LEAVING_MS = 90 * DAY_MS;
const JOBS_PER_BATCH = 200;

/** One test for each foreign key to `jobs` that does not cascade, so that a new table needs no change here. */
export async function testsForDisuse(db: Db): Promise<SQL[]> {
  const {rows} = await db.execute<{table: string; column: string}>(sql`
    select relname as table, attname as column
    from pg_constraint
      join pg_class on pg_class.oid = conrelid
      join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where contype = 'f' and confrelid = 'jobs'::regclass and confdeltype <> 'c'`);
  return rows.map(({table, column}) => {
    const [from, link] = [sql.identifier(table), sql.identifier(column)];
    return sql`not exists (select from ${from} where ${from}.${link} = ${jobs.id})`;
  });
}

/** Deletes jobs that left the feed long ago and that nobody saved, scored or asked about. Gives their number. */
export async function pruneJobs(db: Db, now: Date): Promise<number> {
  const isOld = lt(jobs.leftFeedAt, new Date(now.getTime() - KEPT_AFTER_LEAVING_MS));
  const unused = db
    .select({id: jobs.id})
    .from(jobs)
    .where(and(isOld, ...(await testsForDisuse(db))))
    .limit(JOBS_PER_BATCH);
  for (let total = 0; ;) {
    const deleted = await db.delete(jobs).where(inArray(jobs.id, unused)).returning({id: jobs.id});
    total += deleted.length;
    if (deleted.length < JOBS_PER_BATCH) {
      return total;
    }
  }
}
