import type {Bid, Job} from '@bidfinder/core/api/bids';
import {and, eq, sql} from 'drizzle-orm';
import {builtOnce} from '../database/built-once';
import type {Db} from '../database/database';
import {withEveryFact} from '../facts/read-facts';
import {notFound} from '../http/errors';
import type {JobDetail} from './build-job';
import {withDocumentValue, type DocumentValue} from './card-value';
import {amendmentsOf, EVENTS_OF_JOB} from './event-store';
import {nextRevision} from './feed-state';
import {isNoticeId} from './notice';
import type {NoticeText} from './notice-text';
import {jobs, listings, noticeIds} from './tables';

/** `facts` are those of the notice's own text, across its versions. `attachmentUrls` run oldest first. */
export type StoredJob = Job & NoticeText;

type StoredBid = Bid & Pick<Job, 'status' | 'sample'>;

const BID_COLUMNS = {
  card: jobs.card,
  status: jobs.status,
  sample: jobs.sample,
  documentValue: jobs.documentValue,
  leftFeedAt: jobs.leftFeedAt,
};

function bidOf(row: Pick<typeof jobs.$inferSelect, keyof typeof BID_COLUMNS>): StoredBid {
  return {
    ...withDocumentValue(JSON.parse(row.card) as Bid, row.documentValue),
    status: row.status === 'active' && row.leftFeedAt ? 'archived' : row.status,
    sample: row.sample,
  };
}

const jobOfNotice = builtOnce(db =>
  db
    .select({...BID_COLUMNS, detail: jobs.detail, events: EVENTS_OF_JOB})
    .from(noticeIds)
    .innerJoin(jobs, eq(jobs.id, noticeIds.jobId))
    .where(eq(noticeIds.id, sql.placeholder('noticeId'))),
);

const bidsOfJobs = builtOnce(db =>
  db
    .select(BID_COLUMNS)
    .from(jobs)
    .where(sql`${jobs.id} = any(${sql.placeholder('jobIds')})`),
);

/** The job that any version's id belongs to, open or closed. Throws the 404 when there is none. */
export async function requireJob(db: Db, noticeId: string): Promise<StoredJob> {
  const [row] = isNoticeId(noticeId) ? await jobOfNotice(db).execute({noticeId}) : [];
  if (!row) {
    throw notFound('bid');
  }
  const detail = JSON.parse(row.detail) as JobDetail;
  return {
    ...bidOf(row),
    ...detail,
    facts: withEveryFact(detail.facts),
    amendments: amendmentsOf(row.events ?? []),
  };
}

/** The cards of these jobs, open or closed, by job id. */
export async function findBids(db: Db, jobIds: string[]): Promise<Map<string, StoredBid>> {
  const rows = jobIds.length > 0 ? await bidsOfJobs(db).execute({jobIds}) : [];
  return new Map(rows.map(bidOf).map(bid => [bid.jobId, bid]));
}

/** Puts what was read from a job's attachments on its card, on every server. */
export async function recordDocumentValue(
  db: Db,
  jobId: string,
  documentValue: DocumentValue | null,
): Promise<void> {
  const json = documentValue && JSON.stringify(documentValue);
  const [job] = await db
    .select({sample: jobs.sample})
    .from(jobs)
    .where(
      and(eq(jobs.id, jobId), sql`${jobs.documentValue} is distinct from ${json}::text::jsonb`),
    );
  if (job) {
    await db.transaction(async tx => {
      const revision = await nextRevision(tx, job.sample);
      await tx.update(jobs).set({documentValue}).where(eq(jobs.id, jobId));
      await tx.update(listings).set({documentValue, revision}).where(eq(listings.jobId, jobId));
    });
  }
}
