import type {DocumentOrigin, DocumentState} from '@bidfinder/core/api/documents';
import type {Facts} from '@bidfinder/core/api/facts';
import {sql} from 'drizzle-orm';
import {
  boolean,
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import {instant} from '../database/columns';
import {partOfJob} from '../jobs/tables';
import {profiles} from '../profiles/tables';
import type {Role} from './roles';

/** A file of a job. It never keeps the job from being pruned. */
export const documents = pgTable(
  'documents',
  {
    id: text().primaryKey(),
    jobId: partOfJob().notNull(),
    noticeId: text().notNull(),
    origin: text().$type<DocumentOrigin>().notNull().default('sam'),
    /** The file that it came out of. */
    parentId: text().references((): AnyPgColumn => documents.id, {onDelete: 'cascade'}),
    /** Set for a private file, and for all that is inside one. */
    ownerId: uuid().references(() => profiles.id, {onDelete: 'cascade'}),
    /** SAM.gov's link as the notice gives it, never the signed address that it leads to. */
    url: text(),
    name: text(),
    role: text().$type<Role>(),
    /** `naming` comes before the choice between `reading` and `unread`. */
    state: text().$type<DocumentState | 'naming'>().notNull(),
    /** In bytes, for a file that has no link. */
    size: integer(),
    /** Of an added file's bytes. It has none while they are arriving. */
    digest: text(),
    /** It was put in line with nobody waiting, and nobody has opened the job since. */
    ahead: boolean().notNull().default(false),
    /** An `unread` file without this mark is put up for choosing again. */
    isPassedOver: boolean().notNull().default(false),
    /** The pages, from 1, that wait for OCR. null when none does. */
    ocrPages: integer().array(),
    attempts: integer().notNull().default(0),
    changedAt: instant().notNull(),
    /** How the viewer shows it; null when it cannot. */
    shownAs: text().$type<'pdf' | 'text'>(),
    pageCount: integer(),
    skippedPages: integer().notNull().default(0),
    /** The READER_VERSION that gave its state and pages. */
    readerVersion: integer().notNull().default(0),
    facts: jsonb().$type<Partial<Facts>>(),
    /** The version of our rules that read the facts from the pages. */
    factsVersion: text().notNull().default(''),
  },
  table => [
    index().on(table.jobId),
    index()
      .on(table.parentId)
      .where(sql`parent_id is not null`),
    index()
      .on(table.ownerId)
      .where(sql`owner_id is not null`),
    index('documents_unfinished_index')
      .on(table.noticeId)
      .where(sql`state in ('naming', 'reading')`),
    index('documents_awaiting_ocr_index')
      .on(table.noticeId)
      .where(sql`ocr_pages is not null`),
  ],
);

const partOfDocument = () =>
  text()
    .notNull()
    .references(() => documents.id, {onDelete: 'cascade'});

export const documentPages = pgTable(
  'document_pages',
  {
    documentId: partOfDocument(),
    /** From 1. */
    number: integer().notNull(),
    /** JSON: PageContent */
    content: text().notNull(),
  },
  table => [primaryKey({columns: [table.documentId, table.number]})],
);

const bytea = customType<{data: Uint8Array}>({dataType: () => 'bytea'});

/** The bytes of private files. */
export const documentParts = pgTable(
  'document_parts',
  {
    documentId: partOfDocument(),
    /** From 0. */
    number: integer().notNull(),
    bytes: bytea().notNull(),
  },
  table => [primaryKey({columns: [table.documentId, table.number]})],
);
