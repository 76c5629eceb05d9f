import {pgSequence, pgTable, text} from 'drizzle-orm/pg-core';

/** Keys that every copy of the server must share. */
export const secrets = pgTable('secrets', {name: text().primaryKey(), value: text().notNull()});

/** See `moment` in columns.ts. */
export const moments = pgSequence('moments');
