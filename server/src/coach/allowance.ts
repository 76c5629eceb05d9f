import {FREE_QUESTIONS_PER_DAY} from '@bidfinder/core/billing/products';
import {fromWallClock, localDay} from '@bidfinder/core/units/time';
import {eq} from 'drizzle-orm';
import {accessOf} from '../billing/access';
import type {Db} from '../database/database';
import type {Account} from '../profiles/profiles';
import {usageCounters} from './tables';

export type Usage = typeof usageCounters.$inferSelect;

/** Each calendar date gets one allowance, so that moving west does not repeat a day. */
async function usageToday(db: Db, {id, timeZone}: Account, now: Date): Promise<Usage> {
  const [last] = await db.select().from(usageCounters).where(eq(usageCounters.profileId, id));
  if (last && last.resetsAt > now) {
    return last;
  }
  const date = localDay(now, timeZone);
  const resetsAt = fromWallClock(date, timeZone).add(1, 'day').toDate();
  const coachQuestions = last && last.date >= date ? last.coachQuestions : 0;
  return {profileId: id, date, coachQuestions, resetsAt};
}

/** null when unlimited. Questions that are still being answered are not counted. */
export async function questionsLeft(db: Db, account: Account, now: Date): Promise<number | null> {
  if ((await accessOf(db, account.id, now)).unlimitedQuestions) {
    return null;
  }
  return Math.max(0, FREE_QUESTIONS_PER_DAY - (await usageToday(db, account, now)).coachQuestions);
}

export async function saveUsage(db: Db, usage: Usage): Promise<void> {
  await db
    .insert(usageCounters)
    .values(usage)
    .onConflictDoUpdate({target: usageCounters.profileId, set: usage});
}

/** Call it with the profile locked. */
export async function countQuestion(tx: Db, account: Account, now: Date): Promise<void> {
  const usage = await usageToday(tx, account, now);
  await saveUsage(tx, {...usage, coachQuestions: usage.coachQuestions + 1});
}
