import {MAX_PROFILES_PER_PURCHASE} from '@bidfinder/core/products';
import {and, desc, eq, notInArray} from 'drizzle-orm';
import {profiles} from '../accounts/tables';
import type {Db} from '../database/database';
import {entitlements} from './tables';

export async function holdersOf(db: Db, purchaseId: string): Promise<string[]> {
  const rows = await db
    .select({profileId: entitlements.profileId})
    .from(entitlements)
    .where(eq(entitlements.purchaseId, purchaseId))
    .orderBy(desc(entitlements.claimedAt));
  return rows.map(row => row.profileId);
}

/**
 * Lets a purchase serve a profile, if that still exists, and drops the one that claimed it longest ago
 * when there are too many. The transaction must hold the purchase's row lock.
 */
export async function addHolder(
  tx: Db,
  purchaseId: string,
  profileId: string,
  now: Date,
): Promise<void> {
  const [profile] = await tx
    .select({id: profiles.id})
    .from(profiles)
    .where(eq(profiles.id, profileId))
    .for('key share');
  if (!profile) {
    return;
  }
  await tx
    .insert(entitlements)
    .values({profileId, purchaseId, claimedAt: now})
    .onConflictDoUpdate({
      target: [entitlements.profileId, entitlements.purchaseId],
      set: {claimedAt: now},
    });
  const kept = [...new Set([profile.id, ...(await holdersOf(tx, purchaseId))])];
  if (kept.length > MAX_PROFILES_PER_PURCHASE) {
    await tx
      .delete(entitlements)
      .where(
        and(
          eq(entitlements.purchaseId, purchaseId),
          notInArray(entitlements.profileId, kept.slice(0, MAX_PROFILES_PER_PURCHASE)),
        ),
      );
  }
}
