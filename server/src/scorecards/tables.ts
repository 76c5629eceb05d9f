import {boolean, index, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';
import {instant, momentOfInsert} from '../database/columns';
import {ownedJob} from '../jobs/tables';

export const scorecards = pgTable(
  'scorecards',
  {
    /** Clients choose it, so it is unique only within a profile and says nothing about another's. */
    id: uuid().notNull().defaultRandom(),
    ...ownedJob(),
    /** The version that was scored. */
    noticeId: text().notNull(),
    geography: boolean().notNull(),
    crew: boolean().notNull(),
    bonding: boolean().notNull(),
    timeline: boolean().notNull(),
    createdAt: instant().notNull(),
    keptSince: momentOfInsert(),
  },
  table => [primaryKey({columns: [table.profileId, table.id]}), index().on(table.jobId)],
);
