import type {Entitlement, Plan} from '@bidfinder/core/api/billing';
import {accessFrom, STORE_SOURCES, type Access} from '@bidfinder/core/billing/products';
import {desc, eq, getTableColumns} from 'drizzle-orm';
import type {Db} from '../database/database';
import type {Needs} from '../needs';
import {endOf, isInForce} from './lifetime';
import type {Stores} from './stores';
import {entitlements, purchases, type PurchaseRow} from './tables';

export function purchasesOf(db: Db, profileId: string): Promise<PurchaseRow[]> {
  return db
    .select(getTableColumns(purchases))
    .from(entitlements)
    .innerJoin(purchases, eq(purchases.id, entitlements.purchaseId))
    .where(eq(entitlements.profileId, profileId))
    .orderBy(desc(purchases.expiresAt));
}

function accessGivenBy(rows: PurchaseRow[], now: Date): Access {
  return accessFrom(rows.filter(row => isInForce(row, now)).map(row => row.productId));
}

/** Worked out from stored purchases and the clock on every call, so no flag can go stale. */
export async function accessOf(db: Db, profileId: string, now: Date): Promise<Access> {
  return accessGivenBy(await purchasesOf(db, profileId), now);
}

export function toEntitlement(row: PurchaseRow, now: Date): Entitlement {
  const {productId, source, willRenew, sandbox} = row;
  const inForce = isInForce(row, now);
  const end = endOf(row);
  const ranOut = !inForce && (row.state === 'active' || row.state === 'grace');
  return {
    productId,
    source,
    state: ranOut ? 'expired' : row.state,
    inForce,
    expiresAt: end?.toISOString() ?? null,
    willRenew: willRenew && end === row.expiresAt,
    sandbox,
  };
}

export async function planOf(
  {db, clock, stores}: Needs<'db' | 'clock'> & {stores: Stores},
  profileId: string,
): Promise<Plan> {
  const rows = await purchasesOf(db, profileId);
  const now = clock.now();
  return {
    ...accessGivenBy(rows, now),
    entitlements: rows.map(row => toEntitlement(row, now)),
    stores: STORE_SOURCES.filter(source => stores[source]),
  };
}

export async function isPremium(
  {db, clock}: Needs<'db' | 'clock'>,
  profileId: string,
): Promise<boolean> {
  return (await accessOf(db, profileId, clock.now())).premium;
}
