import {and, eq, inArray, isNull, notInArray, sql} from 'drizzle-orm';
import type {Db} from '../../database/database';
import type {StoredJob} from '../../jobs/job-store';
import type {Needs} from '../../needs';
import type {Attachment} from '../attachments';
import {FAILED_RETRY_MS} from '../limits';
import {documents} from '../tables';

type Store = Needs<'db' | 'clock'>;
type Row = typeof documents.$inferInsert;

export type Changes = Partial<Row>;

const UNFINISHED = sql`(${documents.state} in ('naming', 'reading') or ${documents.ocrPages} is not null)`;

export const isInLine = ({state}: Attachment): boolean => state === 'naming' || state === 'reading';

/** Its host refused it, which may pass. A password is found by the reader, which leaves its version. */
const wasRefused = ({state, readerVersion}: Attachment): boolean =>
  state === 'locked' && readerVersion === 0;

/** Changes documents that are in one of the states `from`, so that a late writer undoes nothing. */
export async function advance(
  {db, clock}: Store,
  ids: string[],
  from: Row['state'][],
  changes: Changes,
): Promise<void> {
  if (ids.length > 0) {
    await db
      .update(documents)
      .set({...changes, changedAt: clock.now()})
      .where(and(inArray(documents.id, ids), inArray(documents.state, from)));
  }
}

/** Puts documents in line, but for those that have been read or never can be. */
export async function askToRead(store: Store, files: Attachment[]): Promise<void> {
  const ids = files.filter(file => file.state !== 'locked' || wasRefused(file)).map(({id}) => id);
  const from: Row['state'][] = ['naming', 'unread', 'failed', 'missing', 'elsewhere', 'locked'];
  await advance(store, ids, from, {state: 'reading', attempts: 0, ahead: false});
}

/** Puts the links that are new to us in line. Says whether there were any. */
export async function enqueueNew(
  {db, clock}: Store,
  {jobId, noticeId}: StoredJob,
  files: Attachment[],
  {ahead}: {ahead: boolean},
): Promise<boolean> {
  const shared = {jobId, noticeId, ahead, state: 'naming', changedAt: clock.now()} as const;
  const fresh = files.filter(({changedAt}) => changedAt === null);
  if (fresh.length > 0) {
    await db
      .insert(documents)
      .values(fresh.map(({id, url}) => ({id, url, ...shared})))
      .onConflictDoNothing();
  }
  return fresh.length > 0;
}

/**
 * For a person who opens a job, puts in line its new links, what was left when it was read ahead, and what failed a
 * while ago. Says whether any file waits, OCR apart.
 */
export async function enqueue(store: Store, job: StoredJob, files: Attachment[]): Promise<boolean> {
  const longAgo = store.clock.now().getTime() - FAILED_RETRY_MS;
  const stored = files.filter(({changedAt}) => changedAt !== null);
  const readAhead = stored.filter(({ahead}) => ahead).map(({id}) => id);
  const unjudged = stored.filter(
    ({state, ahead, isPassedOver}) => state === 'unread' && (ahead || !isPassedOver),
  );
  const due = stored.filter(
    file =>
      (file.state === 'failed' || wasRefused(file)) &&
      (file.ahead || Number(file.changedAt) < longAgo),
  );
  const hasNew = await enqueueNew(store, job, files, {ahead: false});
  await advance(
    store,
    unjudged.map(({id}) => id),
    ['unread'],
    {state: 'naming', role: null, ahead: false},
  );
  await askToRead(store, due);
  if (readAhead.length > 0) {
    await store.db.update(documents).set({ahead: false}).where(inArray(documents.id, readAhead));
  }
  return hasNew || unjudged.length + due.length > 0 || files.some(isInLine);
}

/** Forgets work on links that an amendment has withdrawn. */
export async function dropWithdrawn(db: Db, jobId: string, current: Attachment[]): Promise<void> {
  const ids = current.map(({id}) => id);
  await db
    .delete(documents)
    .where(
      and(
        eq(documents.jobId, jobId),
        isNull(documents.ownerId),
        UNFINISHED,
        notInArray(documents.id, ids),
      ),
    );
}

export async function unfinishedJobs(db: Db): Promise<{jobId: string; noticeId: string}[]> {
  return db
    .selectDistinct({jobId: documents.jobId, noticeId: documents.noticeId})
    .from(documents)
    .where(UNFINISHED);
}
