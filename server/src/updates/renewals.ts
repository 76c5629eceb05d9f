import {localDay} from '@bidfinder/core/units/time';
import {
  dayAfter,
  REGISTRATION_DAYS,
  registrationEndsOn,
  RENEWAL_WARNING_DAYS,
  renewalWarningOn,
} from '@bidfinder/core/updates/timing';
import {and, between, eq} from 'drizzle-orm';
import type {Db} from '../database/database';
import type {Needs} from '../needs';
import {profiles} from '../profiles/tables';
import {byZone, giveUpdates, type Recipient} from './recipients';
import {stories} from './tables';

/** Everyone whose year ends on one day shares a story. */
async function storyOf(db: Db, activeOn: string, warning: number, now: Date): Promise<number> {
  const endsOn = registrationEndsOn(activeOn);
  const key = `renewal ${endsOn} ${warning}`;
  const [row] = await db
    .insert(stories)
    .values({key, story: {kind: 'renewal', endsOn}, createdAt: now})
    .onConflictDoUpdate({target: stories.key, set: {key}})
    .returning({id: stories.id});
  return row!.id;
}

/** Warns everyone, or one profile, whose SAM registration is about to end. */
export async function warnOfRenewals(
  {db, clock}: Needs<'db' | 'clock'>,
  onlyProfileId?: string,
): Promise<void> {
  const now = clock.now();
  const todayIn = byZone(zone => localDay(now, zone));
  // A day more at each end, for the zones.
  const oldest = dayAfter(todayIn('UTC'), -REGISTRATION_DAYS - 1);
  const newest = dayAfter(oldest, Math.max(...RENEWAL_WARNING_DAYS) + 2);
  const {id, samActiveOn, timeZone, emailUpdates} = profiles;
  const rows = await db
    .select({profileId: id, activeOn: samActiveOn, timeZone, emailUpdates})
    .from(profiles)
    .where(
      and(between(samActiveOn, oldest, newest), onlyProfileId ? eq(id, onlyProfileId) : undefined),
    );
  const storyIds = new Map<string, number>();
  const recipients: Recipient[] = [];
  for (const {activeOn, ...recipient} of rows) {
    const warning = renewalWarningOn(todayIn(recipient.timeZone), activeOn!);
    if (warning !== null) {
      const name = `${activeOn} ${warning}`;
      storyIds.set(name, storyIds.get(name) ?? (await storyOf(db, activeOn!, warning, now)));
      recipients.push({...recipient, storyId: storyIds.get(name)!});
    }
  }
  await giveUpdates(db, recipients, now);
}
