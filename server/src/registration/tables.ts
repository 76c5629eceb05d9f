import type {StepStatus} from '@bidfinder/core/profile/registration';
import {integer, pgTable, primaryKey, text} from 'drizzle-orm/pg-core';
import {instant} from '../database/columns';
import {ownerColumn} from '../profiles/tables';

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
