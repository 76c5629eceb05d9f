import {HOUR_MS} from '@bidfinder/core/units/time';
import {and, eq, gt, lte, sql} from 'drizzle-orm';
import {builtOnce} from '../database/built-once';
import type {Db} from '../database/database';
import type {Api} from '../http/api';
import {repeatWhileServing} from '../http/background';
import {HttpError} from '../http/errors';
import type {Needs} from '../needs';
import {counters} from './tables';

export type Quota = {key: string; limit: number; now: Date; resetsAt: Date};
export type Limit = {name: string; limit: number; windowMs: number; message: string};
export type LimitNeeds = Needs<'db' | 'clock' | 'settings'>;

const countOneMore = builtOnce(db => {
  const lapsed = lte(counters.resetsAt, sql.placeholder('now'));
  return db
    .insert(counters)
    .values({key: sql.placeholder('key'), used: 1, resetsAt: sql.placeholder('resetsAt')})
    .onConflictDoUpdate({
      target: counters.key,
      set: {
        used: sql`case when ${lapsed} then 1 else ${counters.used} + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${counters.resetsAt} end`,
      },
      setWhere: sql`${lapsed} or ${counters.used} < ${sql.placeholder('limit')}`,
    })
    .returning({used: counters.used});
});

/** Takes one from a quota that all servers share, in one statement. False when it is used up. */
export async function takeOne(db: Db, quota: Quota): Promise<boolean> {
  return quota.limit >= 1 && (await countOneMore(db).execute(quota)).length > 0;
}

/** Refuses with 429 once `key` has used up the limit. */
export async function enforce(
  {db, clock, settings}: LimitNeeds,
  key: string,
  {limit, windowMs, message}: Limit,
): Promise<void> {
  const now = clock.now();
  const resetsAt = new Date(now.getTime() + windowMs);
  if (settings.rateLimits && !(await takeOne(db, {key, limit, now, resetsAt}))) {
    throw new HttpError(429, 'too_many', message);
  }
}

export async function giveOneBack(db: Db, key: string): Promise<void> {
  await db
    .update(counters)
    .set({used: sql`${counters.used} - 1`})
    .where(and(eq(counters.key, key), gt(counters.used, 0)));
}

export function sweepCounters(api: Api, {db, clock}: Needs<'db' | 'clock'>): void {
  repeatWhileServing(api, 'sweep counters', HOUR_MS, async () =>
    db.delete(counters).where(lte(counters.resetsAt, clock.now())),
  );
}
