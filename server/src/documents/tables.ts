import type {DocumentState} from '@bidfinder/core/api/documents';
import type {Facts} from '@bidfinder/core/api/facts';
import {sql} from 'drizzle-orm';
import {index, integer, jsonb, pgTable, text} from 'drizzle-orm/pg-core';
import {instant} from '../database/columns';
import {jobs} from '../notices/tables';
import type {Role} from './roles';

/** A row for each attachment of a job that a contractor has opened. It never keeps the job from being pruned. */
export const documents = pgTable(
  'documents',
  {
    id: text().primaryKey(),
    jobId: text()
      .notNull()
      .references(() => jobs.id, {onDelete: 'cascade'}),
    noticeId: text().notNull(),
    /** As the notice gives it, never the signed address that it leads to. */
    url: text().notNull(),
    name: text(),
    role: text().$type<Role>(),
    /** `naming` comes before the choice between `reading` and `unread`. */
    state: text().$type<DocumentState | 'naming'>().notNull(),
    attempts: integer().notNull().default(0),
    changedAt: instant().notNull(),
    /** How the viewer shows it; null when it cannot. */
    shownAs: text().$type<'pdf' | 'text'>(),
    pageCount: integer(),
    skippedPages: integer().notNull().default(0),
    facts: jsonb().$type<Facts>(),
    pages: jsonb().$type<string[]>(),
  },
  table => [
    index().on(table.jobId),
    index('documents_unfinished_index')
      .on(table.noticeId)
      .where(sql`state in ('naming', 'reading')`),
  ],
);
