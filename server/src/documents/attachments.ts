import {createHash} from 'node:crypto';
import type {Job} from '@bidfinder/core/api/bids';
import {eq, getTableColumns, sql} from 'drizzle-orm';
import {builtOnce} from '../database/built-once';
import type {Db} from '../database/database';
import {documents} from './tables';

const documentsOfJob = builtOnce(db =>
  db
    .select({...getTableColumns(documents), pages: sql`null`})
    .from(documents)
    .where(eq(documents.jobId, sql.placeholder('jobId'))),
);

type Row = Omit<typeof documents.$inferSelect, 'pages'>;

/** One of a job's links, with what is known of its file. `position` counts from 0, oldest first. */
export type Attachment = Omit<Row, 'name' | 'changedAt' | 'jobId' | 'noticeId'> & {
  name: string;
  position: number;
  /** null until a contractor has opened the job. */
  changedAt: Date | null;
};

const UNOPENED = {
  role: null,
  state: 'unread',
  attempts: 0,
  changedAt: null,
  shownAs: null,
  pageCount: null,
  skippedPages: 0,
  facts: null,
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
      name: row?.name ?? `Attachment ${position + 1}`,
    };
  });
}

/** The text of each page of a `ready` document. */
export async function storedPages(db: Db, id: string): Promise<string[] | null> {
  const [row] = await db
    .select({pages: documents.pages})
    .from(documents)
    .where(eq(documents.id, id));
  return row?.pages ?? null;
}
