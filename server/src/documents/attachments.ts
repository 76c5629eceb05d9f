import {createHash} from 'node:crypto';
import type {Job} from '@bidfinder/core/api/bids';
import type {Facts} from '@bidfinder/core/api/facts';
import {eq, sql} from 'drizzle-orm';
import {builtOnce} from '../database/built-once';
import type {Db} from '../database/database';
import {withEveryFact} from '../facts/read-facts';
import {documents} from './tables';

const documentsOfJob = builtOnce(db =>
  db
    .select()
    .from(documents)
    .where(eq(documents.jobId, sql.placeholder('jobId'))),
);

type Row = typeof documents.$inferSelect;

/** One of a job's links, with what is known of its file. `position` counts from 0, oldest first. */
export type Attachment = Omit<Row, 'name' | 'facts' | 'changedAt' | 'jobId' | 'noticeId'> & {
  name: string;
  facts: Facts | null;
  position: number;
  /** null until a contractor has opened the job. */
  changedAt: Date | null;
};

const UNOPENED = {
  origin: 'sam',
  parentId: null,
  ownerId: null,
  readerVersion: 0,
  factsVersion: '',
  role: null,
  state: 'unread',
  attempts: 0,
  changedAt: null,
  shownAs: null,
  pageCount: null,
  skippedPages: 0,
} as const;

const documentId = ({jobId}: Job, url: string): string =>
  createHash('sha256').update(`${jobId}\n${url}`).digest('hex').slice(0, 32);

export async function listAttachments(db: Db, job: Job): Promise<Attachment[]> {
  if (job.attachmentUrls.length === 0) {
    return [];
  }
  const rows = await documentsOfJob(db).execute({jobId: job.jobId});
  return [...new Set(job.attachmentUrls)].map((url, position) => {
    const id = documentId(job, url);
    const row = rows.find(stored => stored.id === id);
    return {
      ...(row ?? UNOPENED),
      id,
      url,
      position,
      facts: row?.facts ? withEveryFact(row.facts) : null,
      name: row?.name ?? `Attachment ${position + 1}`,
    };
  });
}
