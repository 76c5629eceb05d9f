import type {AdviserSlot, Booking} from '@bidfinder/core/api/scheduling';
import {SLOT_MINUTES} from '@bidfinder/core/scheduling/scheduling';
import {sql} from 'drizzle-orm';
import {boolean, index, integer, pgTable, text, uniqueIndex, uuid} from 'drizzle-orm/pg-core';
import {instant} from '../database/columns';
import {ownerColumn, profiles} from '../profiles/tables';

export const slots = pgTable(
  'slots',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** null for a sample, and once the adviser is deleted: the contractor's booking outlives them. */
    adviserId: uuid().references(() => profiles.id, {onDelete: 'set null'}),
    startAt: instant().notNull(),
    durationMin: integer().notNull().default(SLOT_MINUTES),
    meetingUrl: text().notNull(),
    status: text().$type<AdviserSlot['status']>().notNull().default('open'),
    sample: boolean().notNull().default(false),
  },
  table => [
    index().on(table.adviserId, table.startAt),
    index().on(table.startAt),
    uniqueIndex('one_sample_per_time')
      .on(table.startAt)
      .where(sql`sample`),
  ],
);

export const bookings = pgTable(
  'bookings',
  {
    id: uuid().primaryKey().defaultRandom(),
    slotId: uuid()
      .notNull()
      .references(() => slots.id),
    profileId: ownerColumn(),
    contactName: text().notNull(),
    topic: text(),
    status: text().$type<Booking['status']>().notNull().default('booked'),
    cancelledBy: text().$type<Booking['cancelledBy']>(),
    /** YYYY-MM in the profile's zone when it was made, so that a new ZIP cannot move it. */
    month: text().notNull(),
    /** A hash of the network address, kept only while a free booking holds a slot that is still to come. */
    network: text(),
    /** An adviser has cancelled it, and the contractor is yet to be mailed. */
    mailDue: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.profileId),
    index().on(table.slotId),
    index()
      .on(table.network)
      .where(sql`network is not null`),
    index()
      .on(table.mailDue)
      .where(sql`mail_due`),
    uniqueIndex('one_booking_per_slot')
      .on(table.slotId)
      .where(sql`status = 'booked'`),
  ],
);
