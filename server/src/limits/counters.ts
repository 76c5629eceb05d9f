import {HOUR_MS} from '@bidfinder/core/time';
import {and, eq, gt, lte, sql} from 'drizzle-orm';
import {repeatWhileServing} from '../background';
import type {Db} from '../database/database';
import type {Api} from '../http/api';
import type {Services} from '../services';
import {counters} from './tables';

export type Quota = {key: string; limit: number; now: Date; resetsAt: Date};

/** Takes one from a quota that all servers share, in one statement. False when it is used up. */
export async function takeOne(db: Db, {key, limit, now, resetsAt}: Quota): Promise<boolean> {
  if (limit < 1) {
    return false;
  }
  const lapsed = lte(counters.resetsAt, now);
  const taken = await db
    .insert(counters)
    .values({key, used: 1, resetsAt})
    .onConflictDoUpdate({
      target: counters.key,
      set: {
        used: sql`case when ${lapsed} then 1 else ${counters.used} + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${counters.resetsAt} end`,
      },
      setWhere: sql`${lapsed} or ${counters.used} < ${limit}`,
    })
    .returning({used: counters.used});
  return taken.length > 0;
}

export async function giveOneBack(db: Db, key: string): Promise<void> {
  await db
    .update(counters)
    .set({used: sql`${counters.used} - 1`})
    .where(and(eq(counters.key, key), gt(counters.used, 0)));
}

export function sweepCounters(api: Api, {db, clock}: Services): void {
  repeatWhileServing(api, 'sweep counters', HOUR_MS, async () =>
    db.delete(counters).where(lte(counters.resetsAt, clock.now())),
  );
}
