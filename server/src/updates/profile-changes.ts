import {isDeepStrictEqual} from 'node:util';
import {nextDigestTime} from '@bidfinder/core/updates/timing';
import {and, eq, inArray, isNotNull, not, or, sql} from 'drizzle-orm';
import {THIS_MOMENT} from '../database/columns';
import type {Needs} from '../needs';
import type {ProfileRow} from '../profiles/profiles';
import {profiles} from '../profiles/tables';
import {catchUp} from './deliver';
import {warnOfRenewals} from './renewals';
import {stories, updates} from './tables';

const WATCHED = ['trade', 'otherTrades', 'zip', 'radiusMiles', 'certifications'] as const;

/** Brings a contractor's updates into line with what they have just changed. */
export async function followProfileChange(
  services: Needs<'db' | 'clock'>,
  before: ProfileRow,
  after: ProfileRow,
): Promise<void> {
  const {db, clock} = services;
  const differs = (field: keyof ProfileRow) => !isDeepStrictEqual(before[field], after[field]);
  const isOwn = eq(updates.profileId, after.id);

  if (WATCHED.some(differs)) {
    await db.update(profiles).set({watchingSince: THIS_MOMENT}).where(eq(profiles.id, after.id));
    if (before.trade) {
      await catchUp(services, before);
    }
  }
  if (differs('samActiveOn')) {
    const renewals = db
      .select({id: stories.id})
      .from(stories)
      .where(sql`${stories.story}->>'kind' = 'renewal'`);
    await db.delete(updates).where(and(isOwn, inArray(updates.storyId, renewals)));
    await warnOfRenewals(services, after.id);
  }
  if (after.emailUpdates && (differs('emailUpdates') || differs('timeZone'))) {
    const isUnheard = and(not(updates.seen), not(updates.mailed));
    await db
      .update(updates)
      .set({
        mailAt: sql`least(${updates.mailAt}, ${nextDigestTime(clock.now(), after.timeZone).toISOString()}::text::timestamptz)`,
      })
      .where(and(isOwn, or(isUnheard, isNotNull(updates.mailAt))));
  }
}
