import {and, eq, notInArray} from 'drizzle-orm';
import type {Db} from '../database/database';
import {entitlements} from './tables';

/** Hands one profile's purchases to another, when a device joins an account. */
export async function movePurchases(
  tx: Db,
  fromProfileId: string,
  toProfileId: string,
): Promise<void> {
  const ofSource = eq(entitlements.profileId, fromProfileId);
  const alreadyHeld = tx
    .select({purchaseId: entitlements.purchaseId})
    .from(entitlements)
    .where(eq(entitlements.profileId, toProfileId));
  await tx
    .update(entitlements)
    .set({profileId: toProfileId})
    .where(and(ofSource, notInArray(entitlements.purchaseId, alreadyHeld)));
  await tx.delete(entitlements).where(ofSource);
}
