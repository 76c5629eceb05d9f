import {pgTable, text} from 'drizzle-orm/pg-core';

export const jobs = pgTable('jobs', {id: text().primaryKey()});

/** A job that a contractor's row points to cannot be deleted, which is what keeps it from being pruned. */
export const jobColumn = () => text().references(() => jobs.id);
