import {boolean, index, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';
import {ownerColumn} from '../accounts/tables';
import {instant} from '../database/columns';
import {jobColumn} from '../notices/tables';

const ownedJob = () => ({profileId: ownerColumn(), jobId: jobColumn().notNull()});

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
  },
  table => [primaryKey({columns: [table.profileId, table.id]}), index().on(table.jobId)],
);

export const savedBids = pgTable(
  'saved_bids',
  {...ownedJob(), savedAt: instant().notNull()},
  table => [primaryKey({columns: [table.profileId, table.jobId]}), index().on(table.jobId)],
);

export const checklistTicks = pgTable(
  'checklist_ticks',
  {...ownedJob(), itemId: text().notNull()},
  table => [
    primaryKey({columns: [table.profileId, table.jobId, table.itemId]}),
    index().on(table.jobId),
  ],
);

export type OwnedTable = typeof scorecards | typeof savedBids | typeof checklistTicks;
