import {integer, pgTable, text} from 'drizzle-orm/pg-core';
import {instant} from '../database/columns';
import {ownerColumn} from '../profiles/tables';

/** A profile's newest sign-in code. The address is part of the hash, so an unproved one is never stored. */
export const signInCodes = pgTable('sign_in_codes', {
  profileId: ownerColumn().primaryKey(),
  proofHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: instant().notNull(),
});
