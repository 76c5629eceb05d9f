import {MAX_PROFILES_PER_PURCHASE} from '@bidfinder/core/billing/products';
import {and, eq, inArray} from 'drizzle-orm';
import type {Db} from '../database/database';
import {profiles} from '../profiles/tables';
import {entitlements} from './tables';

// The callers' transactions hold the purchase's row lock, so the bound survives a race.

type Holder = typeof entitlements.$inferSelect;

/** The longest unseen comes first. */
async function holdersOf(tx: Db, purchaseId: string): Promise<string[]> {
  const rows = await tx
    .select({profileId: entitlements.profileId})
    .from(entitlements)
    .where(eq(entitlements.purchaseId, purchaseId))
    .orderBy(entitlements.claimedAt);
  return rows.map(row => row.profileId);
}

/** Lets a purchase serve a profile, and drops the longest unseen when there are too many. False if the profile is gone. */
export async function addHolder(tx: Db, holder: Holder): Promise<boolean> {
  const {profileId, purchaseId, claimedAt} = holder;
  const [profile] = await tx
    .select({id: profiles.id})
    .from(profiles)
    .where(eq(profiles.id, profileId))
    .for('key share');
  if (!profile) {
    return false;
  }
  const others = (await holdersOf(tx, purchaseId)).filter(id => id !== profileId);
  const dropped = others.slice(0, 1 - MAX_PROFILES_PER_PURCHASE);
  if (dropped.length > 0) {
    await tx
      .delete(entitlements)
      .where(
        and(eq(entitlements.purchaseId, purchaseId), inArray(entitlements.profileId, dropped)),
      );
  }
  await tx
    .insert(entitlements)
    .values(holder)
    .onConflictDoUpdate({
      target: [entitlements.profileId, entitlements.purchaseId],
      set: {claimedAt},
    });
  return true;
}

/** The profile that the store names as the buyer may be long abandoned, so it pushes nobody out. */
export async function addNamedBuyer(tx: Db, buyer: Holder): Promise<void> {
  const holders = await holdersOf(tx, buyer.purchaseId);
  if (holders.length < MAX_PROFILES_PER_PURCHASE && !holders.includes(buyer.profileId)) {
    await addHolder(tx, buyer);
  }
}

export async function moveHolders(
  tx: Db,
  fromPurchaseId: string,
  toPurchaseId: string,
): Promise<void> {
  const moved = await tx
    .delete(entitlements)
    .where(eq(entitlements.purchaseId, fromPurchaseId))
    .returning();
  for (const holder of moved) {
    await addHolder(tx, {...holder, purchaseId: toPurchaseId});
  }
}
