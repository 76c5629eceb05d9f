import {FREE_BOOKINGS_PER_MONTH} from '@bidfinder/core/billing/products';
import {and, eq, gte, isNotNull, lte, sql} from 'drizzle-orm';
import type {Db} from '../database/database';
import {HttpError} from '../http/errors';
import {bookings, slots} from './tables';

/** Profiles cost nothing, so the monthly allowance alone would let one person take every slot. */
const FREE_CALLS_PER_NETWORK = 5;

/** Counts standing bookings, so a cancellation gives one back. Lock the profile first. */
export async function requireFreeBooking(tx: Db, profileId: string, month: string): Promise<void> {
  const used = await tx.$count(
    bookings,
    and(
      eq(bookings.profileId, profileId),
      eq(bookings.status, 'booked'),
      gte(bookings.month, month),
    ),
  );
  if (used >= FREE_BOOKINGS_PER_MONTH) {
    throw new HttpError(
      402,
      'upgrade_required',
      "You've used this month's free call. Premium has unlimited calls.",
    );
  }
}

/** Holds a lock on the network until the transaction ends, so that a race cannot pass the limit. */
export async function requireRoomOnNetwork(tx: Db, network: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('network'), hashtext(${network}))`);
  if ((await tx.$count(bookings, eq(bookings.network, network))) >= FREE_CALLS_PER_NETWORK) {
    throw new HttpError(
      429,
      'too_many',
      'Too many free calls are booked from this network. Try again after one of them has taken place.',
    );
  }
}

/** A call that has begun no longer counts against its network. */
export async function forgetPastNetworks(db: Db, now: Date): Promise<void> {
  await db
    .update(bookings)
    .set({network: null})
    .from(slots)
    .where(
      and(isNotNull(bookings.network), eq(slots.id, bookings.slotId), lte(slots.startAt, now)),
    );
}
