import {and, eq, gt, inArray, notExists} from 'drizzle-orm';
import {union} from 'drizzle-orm/pg-core';
import type {Db} from '../database/database';
import {cancellation} from './bookings';
import {bookings, slots} from './tables';

/** The month's allowance is counted from the bookings, so it moves with them. */
export async function moveBookings(
  tx: Db,
  fromProfileId: string,
  toProfileId: string,
): Promise<void> {
  await tx
    .update(bookings)
    .set({profileId: toProfileId})
    .where(eq(bookings.profileId, fromProfileId));
}

/**
 * Prepares for deleting a locked profile. The slots that it booked reopen. Its own slots go, but for those
 * with a booking: these lose their link, and a contractor with a call to come sees it cancelled.
 */
export async function releaseSlots(tx: Db, profileId: string, now: Date): Promise<void> {
  const standing = eq(bookings.status, 'booked');
  const own = eq(slots.adviserId, profileId);
  const slotIds = (which = own) => tx.select({id: slots.id}).from(slots).where(which);
  const heldIds = () =>
    tx
      .select({id: bookings.slotId})
      .from(bookings)
      .where(and(eq(bookings.profileId, profileId), standing));

  await slotIds(inArray(slots.id, union(slotIds(), heldIds())))
    .orderBy(slots.id)
    .for('update');
  await tx.update(slots).set({status: 'open'}).where(inArray(slots.id, heldIds()));
  await tx
    .update(bookings)
    .set(cancellation('adviser'))
    .where(and(standing, inArray(bookings.slotId, slotIds(and(own, gt(slots.startAt, now))))));
  await tx
    .delete(slots)
    .where(and(own, notExists(tx.select().from(bookings).where(eq(bookings.slotId, slots.id)))));
  await tx.update(slots).set({status: 'cancelled', meetingUrl: ''}).where(own);
}
