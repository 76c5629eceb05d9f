import type {StepStatus} from '@bidfinder/core/registration';
import {integer, pgTable, primaryKey, text} from 'drizzle-orm/pg-core';
import {ownerColumn} from '../accounts/tables';
import {instant} from '../database/columns';

export const registrationSteps = pgTable(
  'registration_steps',
  {
    profileId: ownerColumn(),
    stepNo: integer().notNull(),
    status: text().$type<StepStatus>().notNull(),
    notes: text().notNull().default(''),
    updatedAt: instant().notNull(),
  },
  table => [primaryKey({columns: [table.profileId, table.stepNo]})],
);
