import {index, pgTable, primaryKey, text} from 'drizzle-orm/pg-core';
import {ownedJob} from '../jobs/tables';

export const checklistTicks = pgTable(
  'checklist_ticks',
  {...ownedJob(), itemId: text().notNull()},
  table => [
    primaryKey({columns: [table.profileId, table.jobId, table.itemId]}),
    index().on(table.jobId),
  ],
);
