import {eq} from 'drizzle-orm';
import type {Db} from '../database/database';
import {checklistTicks, savedBids, scorecards, type OwnedTable} from './tables';

const TABLES: OwnedTable[] = [scorecards, savedBids, checklistTicks];

/** Gives one profile's Scorecards, saves and ticks to another. What both have is kept once, and no limit applies. */
export async function moveScorecardData(
  tx: Db,
  fromProfileId: string,
  toProfileId: string,
): Promise<void> {
  for (const table of TABLES) {
    const rows = await tx.delete(table).where(eq(table.profileId, fromProfileId)).returning();
    if (rows.length > 0) {
      await tx
        .insert(table)
        .values(rows.map(row => ({...row, profileId: toProfileId})))
        .onConflictDoNothing();
    }
  }
}
