import {eq, sql} from 'drizzle-orm';
import type {Db} from '../database/database';
import {feedStates} from './tables';

export type FeedState = typeof feedStates.$inferSelect;
export type FeedStateChange = Partial<Omit<FeedState, 'sample' | 'revision'>>;

/** undefined until some server has ended a load. */
export async function readFeedState(db: Db, sample: boolean): Promise<FeedState | undefined> {
  const [state] = await db.select().from(feedStates).where(eq(feedStates.sample, sample));
  return state;
}

export async function saveFeedState(
  db: Db,
  sample: boolean,
  change: FeedStateChange,
): Promise<void> {
  await db
    .insert(feedStates)
    .values({sample, ...change})
    .onConflictDoUpdate({target: feedStates.sample, set: {sample, ...change}});
}

/** Call it first in a transaction that changes the list: its row lock puts such changes in order. */
export async function nextRevision(tx: Db, sample: boolean): Promise<number> {
  const [state] = await tx
    .insert(feedStates)
    .values({sample, revision: 1})
    .onConflictDoUpdate({
      target: feedStates.sample,
      set: {revision: sql`${feedStates.revision} + 1`},
    })
    .returning({revision: feedStates.revision});
  return state!.revision;
}

/** Records a refresh that left the list as it was. */
export function markChecked(
  db: Db,
  sample: boolean,
  checkedAt: Date,
  problem: string | null,
): Promise<void> {
  return saveFeedState(db, sample, {checkedAt, problem});
}
