import {and, desc, eq, inArray, lt, ne, not, or, sql} from 'drizzle-orm';
import {testsForDisuse} from '../../jobs/prune';
import {jobs} from '../../jobs/tables';
import type {Needs} from '../../needs';
import {rulesVersion} from '../../runtime/rules-version';
import type {Attachment} from '../attachments';
import {MAX_ATTEMPTS, READER_VERSION} from '../limits';
import {documents} from '../tables';

/** The states that a better reader could improve on. */
const READERS_VERDICTS: Attachment['state'][] = ['ready', 'scanned', 'garbled', 'unsupported'];

export const hasOldPages = ({state, readerVersion, attempts}: Attachment): boolean =>
  READERS_VERDICTS.includes(state) && readerVersion < READER_VERSION && attempts < MAX_ATTEMPTS;

export const isOutdated = (file: Attachment, rules: string): boolean =>
  hasOldPages(file) || (file.state === 'ready' && file.factsVersion !== rules);

/** Jobs with a file that older code read: first those that somebody keeps, then the open ones. Others wait to be opened. */
export async function outdatedJobs({
  db,
  clock,
}: Needs<'db' | 'clock'>): Promise<{jobId: string; noticeId: string}[]> {
  const isKept = not(and(...(await testsForDisuse(db)))!);
  const oldPages = and(
    inArray(documents.state, READERS_VERDICTS),
    lt(documents.readerVersion, READER_VERSION),
    lt(documents.attempts, MAX_ATTEMPTS),
  );
  const oldFacts = and(
    eq(documents.state, 'ready'),
    ne(documents.factsVersion, await rulesVersion()),
  );
  return db
    .select({jobId: jobs.id, noticeId: sql<string>`min(${documents.noticeId})`})
    .from(documents)
    .innerJoin(jobs, eq(jobs.id, documents.jobId))
    .where(
      and(
        or(oldPages, oldFacts),
        or(isKept, lt(sql`${clock.now().toISOString()}::timestamptz`, jobs.deadlineAt)),
      ),
    )
    .groupBy(jobs.id)
    .orderBy(desc(isKept), jobs.deadlineAt);
}
