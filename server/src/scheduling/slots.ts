import type {AdviserSlot, NewSlot} from '@bidfinder/core/api/scheduling';
import {
  MEETING_URL_HINT,
  readMeetingUrl,
  SLOT_MINUTES,
} from '@bidfinder/core/scheduling/scheduling';
import {fromWallClock, MINUTE_MS} from '@bidfinder/core/units/time';
import {and, eq, gt, lt, ne, sql, type SQL} from 'drizzle-orm';
import type {Db} from '../database/database';
import {HttpError, notFound} from '../http/errors';
import type {Needs} from '../needs';
import {lockProfile} from '../profiles/profiles';
import {profiles} from '../profiles/tables';
import type {Settings} from '../runtime/settings';
import {addSampleSlots} from './samples';
import {slots} from './tables';

export type SlotRow = typeof slots.$inferSelect;

const MOST_LISTED = 500;
const MOST_YEARS_AHEAD = 5;

const toSlot = (row: SlotRow): AdviserSlot => ({...row, startAt: row.startAt.toISOString()});

/** The slot's adviser still has the role. */
export function isStaffed({adviserEmails}: Settings): SQL {
  return sql`exists (select from ${profiles} where ${profiles.id} = ${slots.adviserId} and ${profiles.email} = any(${sql.param(adviserEmails)}::text[]))`;
}

/** Samples are on offer in local mode, until an adviser publishes a real slot. */
export function isBookable(settings: Settings, now: Date): SQL {
  const sampleOnOffer = sql`${slots.sample} and not exists (select from ${slots} published where not published.sample)`;
  return and(
    eq(slots.status, 'open'),
    gt(slots.startAt, now),
    settings.production ? isStaffed(settings) : sql`(${isStaffed(settings)} or ${sampleOnOffer})`,
  )!;
}

async function findSlots(db: Db, which: SQL | undefined): Promise<AdviserSlot[]> {
  const rows = await db
    .select()
    .from(slots)
    .where(which)
    .orderBy(slots.startAt, slots.id)
    .limit(MOST_LISTED);
  return rows.map(toSlot);
}

export async function findOpenSlots({
  db,
  clock,
  settings,
}: Needs<'db' | 'clock' | 'settings'>): Promise<AdviserSlot[]> {
  const now = clock.now();
  const open = await findSlots(db, isBookable(settings, now));
  if (open.length > 0 || settings.production) {
    return open;
  }
  await addSampleSlots(db, now);
  return findSlots(db, isBookable(settings, now));
}

export function findAdviserSlots(db: Db, adviserId: string, now: Date): Promise<AdviserSlot[]> {
  return findSlots(
    db,
    and(eq(slots.adviserId, adviserId), ne(slots.status, 'cancelled'), gt(slots.startAt, now)),
  );
}

function readStart(text: string, now: Date): Date {
  const start = /^\d{4}-.+T.+(Z|[+-]\d\d:?\d\d)$/.test(text) && fromWallClock(text, 'UTC');
  if (!start || !start.isValid()) {
    throw new HttpError(
      400,
      'invalid',
      'Give the start with its time zone, such as 2027-01-08T17:00:00Z.',
    );
  }
  if (!start.isAfter(now)) {
    throw new HttpError(422, 'in_the_past', 'That time has already passed.');
  }
  if (start.diff(now, 'years') >= MOST_YEARS_AHEAD) {
    throw new HttpError(400, 'invalid', `A slot can be up to ${MOST_YEARS_AHEAD} years ahead.`);
  }
  return start.toDate();
}

export async function publishSlot(
  db: Db,
  adviserId: string,
  wanted: NewSlot,
  now: Date,
): Promise<AdviserSlot> {
  const startAt = readStart(wanted.startAt, now);
  const meetingUrl = readMeetingUrl(wanted.meetingUrl);
  if (!meetingUrl) {
    throw new HttpError(400, 'invalid', MEETING_URL_HINT);
  }
  const shifted = (minutes: number): Date => new Date(startAt.getTime() + minutes * MINUTE_MS);
  return db.transaction(async tx => {
    await lockProfile(tx, adviserId);
    const overlapping = await tx.$count(
      slots,
      and(
        eq(slots.adviserId, adviserId),
        ne(slots.status, 'cancelled'),
        gt(slots.startAt, shifted(-SLOT_MINUTES)),
        lt(slots.startAt, shifted(SLOT_MINUTES)),
      ),
    );
    if (overlapping > 0) {
      throw new HttpError(409, 'overlap', 'That overlaps another of your slots.');
    }
    const [row] = await tx.insert(slots).values({adviserId, startAt, meetingUrl}).returning();
    return toSlot(row!);
  });
}

export async function withdrawSlot(db: Db, adviserId: string, slotId: string): Promise<void> {
  const [slot] = await db
    .update(slots)
    .set({status: sql`case ${slots.status} when 'booked' then 'booked' else 'cancelled' end`})
    .where(and(eq(slots.id, slotId), eq(slots.adviserId, adviserId)))
    .returning({status: slots.status});
  if (!slot) {
    throw notFound('slot');
  }
  if (slot.status === 'booked') {
    throw new HttpError(409, 'booked', 'Someone has booked that time. Cancel the booking instead.');
  }
}
