import {boolean, index, integer, pgTable, text} from 'drizzle-orm/pg-core';
import {instant} from '../database/columns';

/** One row for each award notice. They outlive their jobs, so `jobId` is no foreign key. */
export const awardNotices = pgTable(
  'award_notices',
  {
    id: text().primaryKey(),
    sample: boolean().notNull(),
    /** The same for every posting of one award. */
    awardKey: text().notNull(),
    jobId: text().notNull(),
    /** Of the notice's row and of our rules. While it holds, the notice is not read again. */
    fingerprint: text().notNull(),
    revision: integer().notNull(),
    postedAt: instant().notNull(),
    /** YYYY-MM-DD */
    awardedOn: text().notNull(),
    /** Joined by commas. */
    trades: text().notNull(),
    /** JSON: AwardTerms */
    terms: text().notNull(),
    /** JSON: AwardPlace */
    place: text().notNull(),
    isPlaced: boolean().notNull(),
  },
  table => [index().on(table.jobId), index().on(table.revision)],
);

/** One row for the samples and one for real notices. */
export const awardStates = pgTable('award_states', {
  sample: boolean().primaryKey(),
  /** Rises with each batch of awards, which is how the other servers notice. */
  revision: integer().notNull(),
});

/** The archives at a URL that have been read whole, so that a restart does not fetch them again. */
export const awardArchives = pgTable('award_archives', {
  /** A digest of the URL, which may hold a key. */
  id: text().primaryKey(),
  rules: text().notNull(),
  etag: text(),
  lastModified: text(),
});
