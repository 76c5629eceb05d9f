import {createHash} from 'node:crypto';
import type {Job} from '@bidfinder/core/api/bids';
import {and, eq, isNotNull, ne, or, sql} from 'drizzle-orm';
import {builtOnce} from '../database/built-once';
import type {Db} from '../database/database';
import type {Findings} from '../facts/findings';
import {withEveryFact} from '../facts/read-facts';
import {documents} from './tables';

const HAS_ARRIVED = or(ne(documents.origin, 'contractor'), isNotNull(documents.digest));

const documentsOfJob = builtOnce(db =>
  db
    .select()
    .from(documents)
    .where(and(eq(documents.jobId, sql.placeholder('jobId')), HAS_ARRIVED))
    .orderBy(documents.name, documents.id),
);

type Row = typeof documents.$inferSelect;

/** One of a job's links, with what is known of its file. `position` counts from 0, oldest first. */
export type Attachment = Omit<Row, 'name' | 'facts' | 'changedAt' | 'jobId' | 'noticeId'> & {
  name: string;
  facts: Findings | null;
  position: number;
  /** false while `name` is only a stand-in. */
  isNamed: boolean;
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
  size: null,
  digest: null,
  ahead: false,
  isPassedOver: false,
  ocrPages: null,
  isNamed: false,
} as const;

/** From a job's id and a link, or a ZIP's id and a path inside it. */
export const documentIdOf = (holderId: string, place: string): string =>
  createHash('sha256').update(`${holderId}\n${place}`).digest('hex').slice(0, 32);

function toAttachment(row: Row, position: number): Attachment {
  return {
    ...row,
    position,
    isNamed: row.name !== null,
    facts: row.facts && withEveryFact(row.facts),
    name: row.name ?? `Attachment ${position + 1}`,
  };
}

/** A job's links, then the files that contractors added, each followed by what is inside it. Not for a reply: see `listAttachments`. */
export async function everyonesAttachments(db: Db, job: Job): Promise<Attachment[]> {
  const rows = await documentsOfJob(db).execute({jobId: job.jobId});
  const withContents = (file: Attachment): Attachment[] => [
    file,
    ...rows
      .filter(({parentId}) => parentId === file.id)
      .flatMap(row => withContents(toAttachment(row, file.position))),
  ];
  const linked = [...new Set(job.attachmentUrls)].map((url, position): Attachment => {
    const id = documentIdOf(job.jobId, url);
    const row = rows.find(stored => stored.id === id);
    return row
      ? toAttachment(row, position)
      : {...UNOPENED, id, url, position, facts: null, name: `Attachment ${position + 1}`};
  });
  // Nothing dates an added file. An amendment is taken to be the newest, and any other the oldest.
  const added = rows
    .filter(({origin}) => origin === 'contractor')
    .map(row => toAttachment(row, row.role === 'amendment' ? linked.length : -1));
  return [...linked, ...added].flatMap(withContents);
}

/** Who is looking: a profile's id, or null for the public. */
export type ViewerId = string | null;

export const seenBy = (viewerId: ViewerId, files: Attachment[]): Attachment[] =>
  files.filter(({ownerId}) => ownerId === null || ownerId === viewerId);

/** SAM.gov's files, and those that the viewer added. */
export const listAttachments = async (
  db: Db,
  job: Job,
  viewerId: ViewerId,
): Promise<Attachment[]> => seenBy(viewerId, await everyonesAttachments(db, job));
