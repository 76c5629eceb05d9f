import type {Worksheet} from '@bidfinder/core/api/worksheets';
import {index, json, pgTable, primaryKey} from 'drizzle-orm/pg-core';
import {ownedJob} from '../jobs/tables';

export const worksheets = pgTable(
  'worksheets',
  // Not jsonb, which refuses the half of a character that a cut paste can leave.
  {...ownedJob(), worksheet: json().$type<Worksheet>().notNull()},
  table => [primaryKey({columns: [table.profileId, table.jobId]}), index().on(table.jobId)],
);
