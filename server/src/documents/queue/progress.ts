import {and, eq, inArray, notInArray, sql} from 'drizzle-orm';
import type {Db} from '../../database/database';
import type {StoredJob} from '../../jobs/job-store';
import type {Needs} from '../../needs';
import type {Attachment} from '../attachments';
import {FAILED_RETRY_MS} from '../limits';
import {documents} from '../tables';

type Store = Needs<'db' | 'clock'>;
type Row = typeof documents.$inferInsert;

const UNFINISHED = sql`${documents.state} in ('naming', 'reading')`;

const isUnfinished = ({state}: Attachment): boolean => state === 'naming' || state === 'reading';

/** Changes a document that is in one of the states `from`, so that a late writer undoes nothing. */
export async function advance(
  {db, clock}: Store,
  id: string,
  from: Row['state'][],
  changes: Partial<Row>,
): Promise<void> {
  await db
    .update(documents)
    .set({...changes, changedAt: clock.now()})
    .where(and(eq(documents.id, id), inArray(documents.state, from)));
}

/** Puts a document in line, unless it has been read or can never be. */
export async function askToRead(store: Store, id: string): Promise<void> {
  const from: Row['state'][] = ['naming', 'unread', 'failed', 'missing', 'elsewhere'];
  await advance(store, id, from, {state: 'reading', attempts: 0});
}

/** Puts a job's new links in line, and those that failed a while ago. Says whether any work waits. */
export async function enqueue(store: Store, job: StoredJob, files: Attachment[]): Promise<boolean> {
  const now = store.clock.now();
  const fresh = files.filter(({changedAt}) => changedAt === null);
  const due = files.filter(
    ({state, changedAt}) => state === 'failed' && Number(changedAt) + FAILED_RETRY_MS < Number(now),
  );
  if (fresh.length > 0) {
    const shared = {
      jobId: job.jobId,
      noticeId: job.noticeId,
      state: 'naming',
      changedAt: now,
    } as const;
    await store.db
      .insert(documents)
      .values(fresh.map(({id, url}) => ({id, url, ...shared})))
      .onConflictDoNothing();
  }
  for (const {id} of due) {
    await askToRead(store, id);
  }
  return fresh.length + due.length > 0 || files.some(isUnfinished);
}

/** Forgets work on links that an amendment has withdrawn. */
export async function dropWithdrawn(db: Db, jobId: string, current: Attachment[]): Promise<void> {
  const ids = current.map(({id}) => id);
  await db
    .delete(documents)
    .where(and(eq(documents.jobId, jobId), UNFINISHED, notInArray(documents.id, ids)));
}

export async function unfinishedJobs(db: Db): Promise<{jobId: string; noticeId: string}[]> {
  return db
    .selectDistinct({jobId: documents.jobId, noticeId: documents.noticeId})
    .from(documents)
    .where(UNFINISHED);
}
