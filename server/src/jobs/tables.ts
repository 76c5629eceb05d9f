import type {Amendment, Job} from '@bidfinder/core/api/bids';
import {sql} from 'drizzle-orm';
import {
  bigserial,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
} from 'drizzle-orm/pg-core';
import {instant, moment} from '../database/columns';
import {ownerColumn} from '../profiles/tables';
import type {DocumentValue} from './card-value';

/** The JSON columns are text, because worker threads write them and the database never looks inside. */
export const jobs = pgTable('jobs', {
  id: text().primaryKey(),
  sample: boolean().notNull(),
  /** Of the job's rows in the feed and of our rules. While it holds, the job is not read again. */
  fingerprint: text().notNull(),
  status: text().$type<Job['status']>().notNull(),
  deadlineAt: instant().notNull(),
  /** JSON: Bid */
  card: text().notNull(),
  /** JSON: TradeMatch[] */
  matches: text().notNull(),
  /** JSON: JobDetail */
  detail: text().notNull(),
  /** JSON: Notice[], oldest first */
  versions: text().notNull(),
  /** The NAICS code under which to ask the API for attachment links that are still unknown. */
  linksWantedFor: text(),
  documentValue: jsonb().$type<DocumentValue>(),
  /** The work as its public documents describe it, which helps to tell its trades. */
  scope: text(),
  /** A job that the API brought may be missing from the extract until then. */
  awaitedUntil: instant(),
  leftFeedAt: instant(),
});

/** A job that a contractor's row points to cannot be deleted, which is what keeps it from being pruned. */
export const jobColumn = () => text().references(() => jobs.id);

/** The columns of a row that a contractor keeps about a job. */
export const ownedJob = () => ({profileId: ownerColumn(), jobId: jobColumn().notNull()});

export const partOfJob = () => text().references(() => jobs.id, {onDelete: 'cascade'});

export const noticeIds = pgTable(
  'notice_ids',
  {id: text().primaryKey(), jobId: partOfJob().notNull()},
  table => [index().on(table.jobId)],
);

/** What has happened to a job. It is also the queue from which updates are made. */
export const jobEvents = pgTable(
  'job_events',
  {
    id: bigserial({mode: 'number'}).primaryKey(),
    jobId: partOfJob().notNull(),
    /** Names the event within its job, so that it is written once. */
    key: text().notNull(),
    /** The version that caused it. */
    noticeId: text().notNull(),
    kind: text().$type<'appeared' | 'changed' | 'cancelled' | 'awarded'>().notNull(),
    what: text().$type<Amendment['changes'][number]['what']>(),
    from: text(),
    to: text(),
    postedAt: instant().notNull(),
    /** When this server learnt of it; for old news, when it was posted. */
    recordedAt: instant().notNull(),
    /** false for what came with a first load, an upgrade or the job itself. */
    isNews: boolean().notNull(),
    /** For news of documents, the links that it brought. */
    addedUrls: jsonb().$type<string[]>(),
    /** For news, when the list first showed it. Neither ids nor clocks give that order. */
    published: moment(),
    /** Set once news has been taken up for updates. */
    isTold: boolean().notNull().default(false),
  },
  table => [
    unique().on(table.jobId, table.key),
    index('job_events_untold_index')
      .on(table.published)
      .where(sql`is_news and not is_told`),
  ],
);

/** The open list. Jobs are written in batches, and copied here in one transaction when a load is whole. */
export const listings = pgTable('listings', {
  jobId: partOfJob().primaryKey(),
  sample: boolean().notNull(),
  revision: integer().notNull(),
  fingerprint: text().notNull(),
  card: text().notNull(),
  matches: text().notNull(),
  documentValue: jsonb().$type<DocumentValue>(),
});

/** One row for the samples and one for real notices. */
export const feedStates = pgTable('feed_states', {
  sample: boolean().primaryKey(),
  /** Rises with each change to the list, which is how the other servers notice. */
  revision: integer().notNull().default(0),
  updatedAt: instant(),
  /** The version of our rules at the last whole load. */
  rules: text(),
  checkedAt: instant(),
  /** Why the last refresh failed. */
  problem: text(),
  /** The last good download, or null when the list came from elsewhere. */
  download: jsonb().$type<LastDownload>(),
  /** Why the API is being left alone, and until when. */
  apiTrouble: jsonb().$type<{keyId: string; problem: string; until: string; failures?: number}>(),
  apiOffsetCountsRecords: boolean().notNull().default(false),
});

type LastDownload = {
  /** A digest of our rules and of the URL. */
  readWith: string;
  rowCount: number;
  digest: string;
  etag: string | null;
  lastModified: string | null;
};
