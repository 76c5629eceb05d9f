import {HOUR_MS} from '@bidfinder/core/units/time';
import {eq, inArray, sql} from 'drizzle-orm';
import type {Db} from '../database/database';
import {saveUsage} from './allowance';
import {coachExchanges, coachThreads, usageCounters} from './tables';

/** Days in two zones overlap, so any two counts that end within a day of each other are added. */
const SAME_DAY_WITHIN_MS = 23 * HOUR_MS;

async function addUpUsage(tx: Db, fromProfileId: string, toProfileId: string): Promise<void> {
  const [earlier, later] = await tx
    .select()
    .from(usageCounters)
    .where(inArray(usageCounters.profileId, [fromProfileId, toProfileId]))
    .orderBy(usageCounters.resetsAt)
    .for('update');
  if (!earlier) {
    return;
  }
  const overlap =
    later && later.resetsAt.getTime() - earlier.resetsAt.getTime() < SAME_DAY_WITHIN_MS;
  const latest = later ?? earlier;
  await saveUsage(tx, {
    ...latest,
    profileId: toProfileId,
    coachQuestions: latest.coachQuestions + (overlap ? earlier.coachQuestions : 0),
  });
}

/** Gives one profile's threads to another, and adds up their day's questions so that merging refills nothing. */
export async function moveCoachData(
  tx: Db,
  fromProfileId: string,
  toProfileId: string,
): Promise<void> {
  await tx
    .update(coachThreads)
    .set({profileId: toProfileId})
    .where(eq(coachThreads.profileId, fromProfileId));
  // Two devices may have chosen the same message id.
  await tx
    .update(coachExchanges)
    .set({profileId: toProfileId, askKey: sql`${coachExchanges.id}::text`})
    .where(eq(coachExchanges.profileId, fromProfileId));
  await addUpUsage(tx, fromProfileId, toProfileId);
}
