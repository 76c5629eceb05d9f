import type {AdviserBooking, Booking} from '@bidfinder/core/api/scheduling';
import {STEP_COUNT} from '@bidfinder/core/profile/registration';
import {DAY_MS} from '@bidfinder/core/units/time';
import {and, eq, gt, sql, type SQL} from 'drizzle-orm';
import type {Db} from '../database/database';
import {profiles} from '../profiles/tables';
import {registrationSteps} from '../registration/tables';
import type {Settings} from '../runtime/settings';
import {isStaffed, type SlotRow} from './slots';
import {bookings, slots} from './tables';

export function toBooking(booking: typeof bookings.$inferSelect, slot: SlotRow): Booking {
  const {id, slotId, contactName, topic, status, cancelledBy, createdAt} = booking;
  return {
    ...{id, slotId, contactName, topic, status, cancelledBy},
    startAt: slot.startAt.toISOString(),
    durationMin: slot.durationMin,
    sample: slot.sample,
    // A reopened slot's link belongs to whoever books it next.
    meetingUrl: (status === 'booked' && slot.meetingUrl) || null,
    createdAt: createdAt.toISOString(),
  };
}

/** An adviser looks after their own slots, and those whose adviser has left. */
export function isInCareOf(adviserId: string, settings: Settings): SQL {
  return sql`(${slots.adviserId} = ${adviserId} or not ${isStaffed(settings)})`;
}

/** Calls to come and those of the last day, soonest first. */
export async function findBookings(db: Db, which: SQL, now: Date): Promise<AdviserBooking[]> {
  const stepsDone = db.$count(
    registrationSteps,
    and(eq(registrationSteps.profileId, bookings.profileId), eq(registrationSteps.status, 'done')),
  );
  const {trade, zip, city, state} = profiles;
  const rows = await db
    .select({booking: bookings, slot: slots, trade, zip, city, state, done: stepsDone})
    .from(bookings)
    .innerJoin(slots, eq(slots.id, bookings.slotId))
    .innerJoin(profiles, eq(profiles.id, bookings.profileId))
    .where(and(which, gt(slots.startAt, new Date(now.getTime() - DAY_MS))))
    .orderBy(slots.startAt, bookings.createdAt);
  return rows.map(({booking, slot, done, ...contractor}) => ({
    ...toBooking(booking, slot),
    ...contractor,
    registration: `${done}/${STEP_COUNT}`,
  }));
}
