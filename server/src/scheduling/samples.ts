import {inZone} from '@bidfinder/core/units/time';
import type {Db} from '../database/database';
import {slots} from './tables';

const OFFICE_ZONE = 'America/Chicago';
const OFFICE_HOURS = [10, 13, 16];
const DAYS_AHEAD = [1, 2, 3, 4, 5, 6, 7];

/** Offers the coming week's weekdays. A time that is already there stays as it is. */
export async function addSampleSlots(db: Db, now: Date): Promise<void> {
  const today = inZone(now, OFFICE_ZONE).startOf('day');
  const starts = DAYS_AHEAD.map(days => today.clone().add(days, 'days'))
    .filter(day => day.isoWeekday() <= 5)
    .flatMap(day => OFFICE_HOURS.map(hour => day.clone().hour(hour).toDate()));
  await db
    .insert(slots)
    .values(
      starts.map(startAt => ({
        startAt,
        meetingUrl: 'https://example.com/sample-call',
        sample: true,
      })),
    )
    .onConflictDoNothing();
}
