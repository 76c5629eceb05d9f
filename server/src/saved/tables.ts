import {index, pgTable, primaryKey} from 'drizzle-orm/pg-core';
import {instant, momentOfInsert} from '../database/columns';
import {ownedJob} from '../jobs/tables';

export const savedBids = pgTable(
  'saved_bids',
  {...ownedJob(), savedAt: instant().notNull(), keptSince: momentOfInsert()},
  table => [primaryKey({columns: [table.profileId, table.jobId]}), index().on(table.jobId)],
);
