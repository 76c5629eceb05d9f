import {integer, pgTable, text} from 'drizzle-orm/pg-core';
import {instant} from '../database/columns';

export const counters = pgTable('counters', {
  key: text().primaryKey(),
  used: integer().notNull(),
  resetsAt: instant().notNull(),
});
