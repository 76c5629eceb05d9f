import type {Story} from '@bidfinder/core/updates/updates';
import {sql} from 'drizzle-orm';
import {
  bigint,
  bigserial,
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import {instant, moment} from '../database/columns';
import {partOfJob} from '../jobs/tables';
import {ownerColumn} from '../profiles/tables';

/** One row for one real thing, however many hear of it. */
export const stories = pgTable(
  'stories',
  {
    id: bigserial({mode: 'number'}).primaryKey(),
    /** Names the thing, so that it is told once. */
    key: text().notNull().unique(),
    jobId: partOfJob(),
    noticeId: text(),
    story: jsonb().$type<Story>().notNull(),
    /** When the list first showed it. null for a reminder, which is for whoever keeps the job now. */
    published: moment(),
    /** Until everyone has it. Delivering it twice does no harm. */
    isPending: boolean().notNull().default(false),
    /** What may yet add to it: the extract's text for a job from the API, or the reading of `addedUrls`. */
    awaits: text().$type<'extract' | 'files'>(),
    addedUrls: jsonb().$type<string[]>(),
    /** For a reminder, the date has moved or the job has ended. */
    isOvertaken: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.jobId),
    index('stories_unfinished_index')
      .on(table.id)
      .where(sql`is_pending or awaits is not null`),
  ],
);

export type StoryRow = typeof stories.$inferSelect;

export const IS_NEW_JOB = sql<boolean>`(${stories.story}->>'kind' = 'new_job')`;

/** A story as one contractor has it. */
export const updates = pgTable(
  'updates',
  {
    profileId: ownerColumn(),
    storyId: bigint({mode: 'number'})
      .notNull()
      .references(() => stories.id, {onDelete: 'cascade'}),
    createdAt: instant().notNull(),
    seen: boolean().notNull().default(false),
    /** When next to look at mailing it; null when it is not in line. */
    mailAt: instant(),
    mailed: boolean().notNull().default(false),
  },
  table => [
    primaryKey({columns: [table.profileId, table.storyId]}),
    index().on(table.storyId),
    index()
      .on(table.mailAt)
      .where(sql`mail_at is not null`),
  ],
);
