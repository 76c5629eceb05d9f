import {DEFAULT_RADIUS_MILES} from '@bidfinder/core/places/distance';
import type {Certification} from '@bidfinder/core/profile/certifications';
import type {Trade} from '@bidfinder/core/profile/trades';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {instant, momentOfInsert} from '../database/columns';

export const profiles = pgTable('profiles', {
  id: uuid().primaryKey().defaultRandom(),
  /** Set only once a mailed code has proved it. */
  email: text().unique(),
  trade: text().$type<Trade>(),
  /** The second and third trades. */
  otherTrades: text().array().$type<Trade[]>().notNull().default([]),
  /** Null until the contractor has said. */
  certifications: text().array().$type<Certification[]>(),
  zip: text(),
  lat: doublePrecision(),
  lon: doublePrecision(),
  city: text(),
  state: text(),
  /** The ZIP's zone, which decides the profile's midnight and month. */
  timeZone: text().notNull().default('America/New_York'),
  crewSize: integer(),
  bondingCapacityUsd: integer(),
  radiusMiles: integer().default(DEFAULT_RADIUS_MILES),
  /** When the trades, place, radius or certifications last changed. A job that was listed by then is no news. */
  watchingSince: momentOfInsert(),
  /** A wish only: mail also needs `email`. */
  emailUpdates: boolean().notNull().default(false),
  /** The local day on which the last digest went. */
  digestSentOn: date(),
  /** Failed tries since then. */
  digestFailures: integer().notNull().default(0),
  samActiveOn: date(),
  /** Started for signing in, and not yet counted against its network's new profiles. */
  signInOnly: boolean().notNull().default(false),
  createdAt: instant().notNull(),
});

/** A row's owner. Deleting the profile deletes the row. */
export const ownerColumn = () =>
  uuid()
    .notNull()
    .references(() => profiles.id, {onDelete: 'cascade'});

export const sessions = pgTable(
  'sessions',
  {tokenHash: text().primaryKey(), profileId: ownerColumn(), createdAt: instant().notNull()},
  table => [index().on(table.profileId)],
);
