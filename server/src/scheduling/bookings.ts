import type {Booking, NewBooking} from '@bidfinder/core/api/scheduling';
import {
  allowanceMonth,
  canCancel,
  CANCEL_NOTICE_HOURS,
  hasEnded,
  NAME_HINT,
} from '@bidfinder/core/scheduling/scheduling';
import {and, eq, type SQL} from 'drizzle-orm';
import {accessOf} from '../billing/access';
import type {Db} from '../database/database';
import {HttpError, notFound} from '../http/errors';
import type {Needs} from '../needs';
import {lockProfile} from '../profiles/profiles';
import {requireFreeBooking, requireRoomOnNetwork} from './allowance';
import {toBooking} from './booking-lists';
import {isBookable} from './slots';
import {bookings, slots} from './tables';

// Every transaction locks in one order, so that none deadlocks: profile, slot, network, booking.

type Caller = {profileId: string; network: string};
type Canceller = NonNullable<Booking['cancelledBy']>;

/** One transaction. Asking again for a slot that the caller holds gives that booking in the new words, with `isNew` false. */
export async function bookSlot(
  {db, clock, settings}: Needs<'db' | 'clock' | 'settings'>,
  {profileId, network}: Caller,
  wanted: NewBooking,
): Promise<{booking: Booking; isNew: boolean}> {
  const {slotId} = wanted;
  const contactName = wanted.contactName.trim();
  const topic = wanted.topic?.trim() || null;
  if (!contactName) {
    throw new HttpError(400, 'invalid', NAME_HINT);
  }
  return db.transaction(async tx => {
    const {timeZone} = await lockProfile(tx, profileId);
    const now = clock.now();
    const [slot] = await tx
      .update(slots)
      .set({status: 'booked'})
      .where(and(eq(slots.id, slotId), isBookable(settings, now)))
      .returning();
    if (!slot) {
      return {
        booking: await rewordHeld(tx, {profileId, slotId}, {contactName, topic}),
        isNew: false,
      };
    }
    const month = allowanceMonth(now, timeZone);
    const free = !(await accessOf(tx, profileId, now)).unlimitedBookings;
    const limited = free && settings.rateLimits;
    if (free) {
      await requireFreeBooking(tx, profileId, month);
    }
    if (limited) {
      await requireRoomOnNetwork(tx, network);
    }
    const [row] = await tx
      .insert(bookings)
      .values({
        slotId,
        profileId,
        contactName,
        topic,
        month,
        network: limited ? network : null,
        createdAt: now,
      })
      .returning();
    return {booking: toBooking(row!, slot), isNew: true};
  });
}

async function rewordHeld(
  tx: Db,
  {profileId, slotId}: {profileId: string; slotId: string},
  words: Pick<Booking, 'contactName' | 'topic'>,
): Promise<Booking> {
  const [held] = await tx
    .update(bookings)
    .set({...words, topic: words.topic ?? undefined})
    .where(
      and(
        eq(bookings.slotId, slotId),
        eq(bookings.profileId, profileId),
        eq(bookings.status, 'booked'),
      ),
    )
    .returning();
  if (!held) {
    throw new HttpError(409, 'slot_taken', 'That time was just taken');
  }
  const [slot] = await tx.select().from(slots).where(eq(slots.id, slotId));
  return toBooking(held, slot!);
}

export const cancellation = (by: Canceller): Partial<typeof bookings.$inferInsert> => ({
  status: 'cancelled',
  cancelledBy: by,
  network: null,
  mailDue: by === 'adviser',
});

/** A contractor's cancellation reopens the slot, and an adviser's closes it. Cancelling twice changes nothing. */
export function cancelBooking(
  {db, clock}: Needs<'db' | 'clock'>,
  bookingId: string,
  {by, allowed}: {by: Canceller; allowed: SQL},
): Promise<Booking> {
  const thisOne = eq(bookings.id, bookingId);
  return db.transaction(async tx => {
    const [found] = await tx
      .select({slot: slots})
      .from(bookings)
      .innerJoin(slots, eq(slots.id, bookings.slotId))
      .where(and(thisOne, allowed))
      .for('update', {of: slots});
    // Read only now that the slot is locked, since another cancellation may have held it.
    const [booking] = await tx.select().from(bookings).where(thisOne);
    if (!found || !booking) {
      throw notFound('booking');
    }
    const {slot} = found;
    if (booking.status === 'cancelled') {
      return toBooking(booking, slot);
    }
    if (hasEnded(slot.startAt, clock.now())) {
      throw new HttpError(409, 'too_late', 'That call has already ended.');
    }
    if (by === 'contractor' && !canCancel(slot.startAt, clock.now())) {
      throw new HttpError(
        409,
        'too_late',
        `A call can be cancelled up to ${CANCEL_NOTICE_HOURS} hours before it starts.`,
      );
    }
    await tx
      .update(slots)
      .set({status: by === 'contractor' ? 'open' : 'cancelled'})
      .where(eq(slots.id, slot.id));
    const [cancelled] = await tx.update(bookings).set(cancellation(by)).where(thisOne).returning();
    return toBooking(cancelled!, slot);
  });
}
