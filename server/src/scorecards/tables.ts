import {boolean, index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {ownerColumn} from '../accounts/tables';
import {instant} from '../database/columns';
import {jobColumn} from '../notices/tables';

export const scorecards = pgTable(
  'scorecards',
  {
    id: uuid().primaryKey().defaultRandom(),
    profileId: ownerColumn(),
    jobId: jobColumn().notNull(),
    /** The version that was scored. */
    noticeId: text().notNull(),
    geography: boolean().notNull(),
    crew: boolean().notNull(),
    bonding: boolean().notNull(),
    timeline: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  table => [index().on(table.profileId, table.jobId), index().on(table.jobId)],
);
