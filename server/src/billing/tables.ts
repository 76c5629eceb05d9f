import type {ProductId, PurchaseState, StoreSource} from '@bidfinder/core/billing/products';
import {boolean, index, pgTable, primaryKey, text, unique, uuid} from 'drizzle-orm/pg-core';
import {instant} from '../database/columns';
import {ownerColumn} from '../profiles/tables';

/** What a store last said about a purchase. It names no profile, so it outlives "Delete all data". */
export const purchases = pgTable(
  'purchases',
  {
    id: uuid().primaryKey().defaultRandom(),
    source: text().$type<StoreSource>().notNull(),
    /** Apple's original transaction id or Play's purchase token: what stays the same on renewal. */
    storeKey: text().notNull(),
    productId: text().$type<ProductId>().notNull(),
    state: text().$type<PurchaseState>().notNull(),
    /** The end of the paid period or of grace. Null for an unlock. */
    expiresAt: instant(),
    willRenew: boolean().notNull(),
    sandbox: boolean().notNull(),
    /** When a real store's sandbox purchase stops counting. */
    testEndsAt: instant(),
    /** Play gives a new token for a change of plan or a return after lapsing. */
    replacedBy: uuid(),
    /** When the store was asked, so that a slow older answer cannot overwrite a newer one. */
    checkedAt: instant().notNull(),
    recheckAt: instant(),
  },
  table => [
    unique('purchases_store_key').on(table.source, table.storeKey),
    index().on(table.recheckAt),
  ],
);

export type PurchaseRow = typeof purchases.$inferSelect;

/** The profiles that a purchase serves. */
export const entitlements = pgTable(
  'entitlements',
  {
    profileId: ownerColumn(),
    purchaseId: uuid()
      .notNull()
      .references(() => purchases.id, {onDelete: 'cascade'}),
    claimedAt: instant().notNull(),
  },
  table => [
    primaryKey({columns: [table.profileId, table.purchaseId]}),
    index().on(table.purchaseId),
  ],
);
