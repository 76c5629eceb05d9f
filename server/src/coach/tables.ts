import type {CoachAnswer, CoachChoice, CoachOutcome, CoachSource} from '@bidfinder/core/api/coach';
import type {Quoted} from '@bidfinder/core/documents/fact-words';
import {
  boolean,
  bigserial,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {instant} from '../database/columns';
import {jobColumn} from '../jobs/tables';
import {ownerColumn} from '../profiles/tables';

/** `subject` and `passage` are what a pick is answered from. */
export type Offer = CoachChoice & {subject: string; passage?: Quoted & {gist: string}};

export const coachThreads = pgTable(
  'coach_threads',
  {
    id: uuid().primaryKey().defaultRandom(),
    profileId: ownerColumn(),
    jobId: jobColumn(),
    /** The version that was pinned. */
    noticeId: text(),
    title: text().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  table => [index().on(table.profileId), index().on(table.jobId)],
);

/** A question and its answer share a row, so that neither is ever stored alone. `id` is the answer's. */
export const coachExchanges = pgTable(
  'coach_exchanges',
  {
    id: uuid().primaryKey().defaultRandom(),
    position: bigserial({mode: 'number'}),
    profileId: ownerColumn(),
    threadId: uuid()
      .notNull()
      .references(() => coachThreads.id, {onDelete: 'cascade'}),
    /** The same for every retry of one question. */
    askKey: text().notNull(),
    questionId: uuid().notNull().defaultRandom(),
    question: text().notNull(),
    answer: text().notNull(),
    sources: jsonb().$type<CoachSource[]>().notNull(),
    engine: text().$type<CoachAnswer['engine']>().notNull(),
    outcome: text().$type<CoachOutcome>().notNull().default('answered'),
    choices: jsonb().$type<Offer[]>().notNull().default([]),
    /** What the answer was about, which a follow-up keeps. */
    subject: text(),
    createdAt: instant().notNull(),
    reportedAt: instant(),
  },
  table => [
    unique().on(table.profileId, table.askKey),
    index().on(table.threadId, table.position),
    index().on(table.reportedAt),
  ],
);

/** Questions answered on a profile's latest day. A new ZIP does not move `resetsAt`. */
export const usageCounters = pgTable('usage_counters', {
  profileId: ownerColumn().primaryKey(),
  date: date().notNull(),
  coachQuestions: integer().notNull(),
  resetsAt: instant().notNull(),
});

/** Questions being answered now. A hold lapses unless its server keeps renewing it. */
export const coachHolds = pgTable(
  'coach_holds',
  {profileId: ownerColumn(), askKey: text().notNull(), lapsesAt: instant().notNull()},
  table => [primaryKey({columns: [table.profileId, table.askKey]})],
);

/** Consent is given to one provider, so naming another asks again. */
export const coachConsents = pgTable('coach_consents', {
  profileId: ownerColumn().primaryKey(),
  provider: text(),
  /** Whether the user was told of added files, saved bids and certifications, which the first release did not send. */
  coversOwnData: boolean().notNull().default(false),
  grantedAt: instant().notNull(),
});
