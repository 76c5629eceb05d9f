import {and, eq, isNull, sql, type SQL} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import type {Db} from '../database/database';
import {nextRevision, saveFeedState, type FeedStateChange} from './feed-state';
import type {BuiltRows} from './job-rows';
import {jobs, listings, noticeIds} from './tables';

/** One parameter however many ids there are. */
export const isAmong = (column: PgColumn, ids: string[]): SQL =>
  sql`${column} in (select json_array_elements_text(${JSON.stringify(ids)}::text::json))`;

/** In an upsert, takes these fields from the row that was offered. */
const offered = (fields: string[]): Record<string, SQL> =>
  Object.fromEntries(
    fields.map(field => [
      field,
      sql`excluded.${sql.identifier(field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`))}`,
    ]),
  );

/** Stores a batch. The jobs open at once, and reach the list with `publish`. */
export async function saveJobs(db: Db, {rows, notices}: BuiltRows): Promise<void> {
  const values = rows.map(row => ({...row, unpublished: true}));
  if (!values[0]) {
    return;
  }
  const set = offered(Object.keys(values[0]));
  const owners = JSON.stringify(Object.fromEntries(notices.map(({id, jobId}) => [id, jobId])));
  await db.transaction(async tx => {
    await tx.insert(jobs).values(values).onConflictDoUpdate({target: jobs.id, set});
    await tx
      .insert(noticeIds)
      .select(sql`select key, value from json_each_text(${owners}::text::json) order by key`)
      .onConflictDoUpdate({
        target: noticeIds.id,
        set: offered(['jobId']),
        setWhere: sql`${noticeIds.jobId} <> excluded.job_id`,
      });
  });
}

export type Publication = {
  sample: boolean;
  now: Date;
  /** Stored jobs that are in the feed again. */
  returned: string[];
  /** Stored jobs that the feed no longer has. */
  departed: string[];
  state: FeedStateChange;
};

/** Swaps the list in whole: every server sees all of a load or none of it. */
export async function publish(
  db: Db,
  {sample, now, returned, departed, state}: Publication,
): Promise<void> {
  await db.transaction(async tx => {
    const revision = await nextRevision(tx, sample);
    await tx
      .update(jobs)
      .set({leftFeedAt: now, unpublished: true})
      .where(isAmong(jobs.id, departed));
    await tx
      .update(jobs)
      .set({leftFeedAt: null, unpublished: true})
      .where(isAmong(jobs.id, returned));
    const pending = and(eq(jobs.sample, sample), eq(jobs.unpublished, true));
    await tx
      .delete(listings)
      .where(sql`${listings.jobId} in (select id from jobs where ${pending})`);
    await tx.insert(listings).select(
      tx
        .select({
          jobId: jobs.id,
          sample: jobs.sample,
          revision: sql<number>`${revision}::integer`.as('revision'),
          card: jobs.card,
          matches: jobs.matches,
          documentValue: jobs.documentValue,
        })
        .from(jobs)
        .where(and(pending, eq(jobs.status, 'active'), isNull(jobs.leftFeedAt))),
    );
    await tx.update(jobs).set({unpublished: false}).where(pending);
    await saveFeedState(tx, sample, state);
  });
}
