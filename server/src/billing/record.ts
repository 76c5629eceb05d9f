import type {StoreSource} from '@bidfinder/core/products';
import {and, eq, ne, type SQL} from 'drizzle-orm';
import type {Db} from '../database/database';
import type {Services} from '../services';
import {addHolder, holdersOf} from './holders';
import {isUuid} from './ids';
import {isInForce, nextCheck, RETRY_MS} from './lifetime';
import {StoreUnavailable, type Purchase, type PurchasePointer} from './store';
import {purchases, type PurchaseRow} from './tables';

export function byStoreKey(source: StoreSource, storeKey: string): SQL | undefined {
  return and(eq(purchases.source, source), eq(purchases.storeKey, storeKey));
}

/** The test store has no memory but the row, and Play can go on calling a voided or replaced purchase live. */
function isFinal({source, state}: PurchaseRow): boolean {
  return (
    source === 'local' || state === 'replaced' || (source === 'play_store' && state === 'refunded')
  );
}

/** Stores what the store said unless something newer is stored, and leaves the row locked. */
async function saveState(tx: Db, purchase: Purchase, checkedAt: Date): Promise<PurchaseRow> {
  const {source, storeKey, productId, state, expiresAt, willRenew, sandbox} = purchase;
  const said = {source, storeKey, productId, state, expiresAt, willRenew, sandbox, checkedAt};
  const recheckAt = purchase.acknowledge
    ? new Date(checkedAt.getTime() + RETRY_MS)
    : nextCheck(said);
  const values = {...said, recheckAt};
  await tx.insert(purchases).values(values).onConflictDoNothing();
  const [stored] = await tx
    .select()
    .from(purchases)
    .where(byStoreKey(source, storeKey))
    .for('update');
  if (isFinal(stored!) || stored!.checkedAt > checkedAt) {
    return stored!;
  }
  await tx.update(purchases).set(values).where(eq(purchases.id, stored!.id));
  return {...stored!, ...values};
}

/**
 * Ends a purchase for good, and gives its id unless it had already ended this way. An unseen one is noted
 * too, so that it cannot be claimed later.
 */
export async function closePurchase(
  db: Db,
  {source, storeKey, productId, sandbox}: PurchasePointer,
  state: 'replaced' | 'refunded',
  checkedAt: Date,
): Promise<string | undefined> {
  const ended = {state, willRenew: false, recheckAt: null};
  const [row] = await db
    .insert(purchases)
    .values({source, storeKey, productId, sandbox, checkedAt, ...ended})
    .onConflictDoUpdate({
      target: [purchases.source, purchases.storeKey],
      set: ended,
      setWhere: ne(purchases.state, state),
    })
    .returning({id: purchases.id});
  return row?.id;
}

async function takeOver(tx: Db, successor: PurchaseRow, storeKey: string): Promise<void> {
  const {id, checkedAt} = successor;
  const earlierId = await closePurchase(tx, {...successor, storeKey}, 'replaced', checkedAt);
  for (const profileId of earlierId ? (await holdersOf(tx, earlierId)).reverse() : []) {
    await addHolder(tx, id, profileId, checkedAt);
  }
}

async function savePurchase(
  tx: Db,
  purchase: Purchase,
  checkedAt: Date,
  claimant: string | undefined,
): Promise<PurchaseRow> {
  const row = await saveState(tx, purchase, checkedAt);
  const {replaces, buyerHint} = purchase;
  if (replaces && isInForce(row, checkedAt)) {
    await takeOver(tx, row, replaces);
  }
  if (claimant) {
    await addHolder(tx, row.id, claimant, checkedAt);
  } else if (buyerHint && isUuid(buyerHint) && (await holdersOf(tx, row.id)).length === 0) {
    await addHolder(tx, row.id, buyerHint, checkedAt);
  }
  return row;
}

/**
 * The one way that a store's word gets into the database, whether an app, a notification or the timer
 * prompted it: ask, commit, and only then acknowledge.
 */
export async function recordPurchase(
  {db, clock, log}: Services,
  askStore: () => Promise<Purchase>,
  claimant?: string,
): Promise<PurchaseRow> {
  const checkedAt = clock.now();
  const purchase = await askStore();
  const row = await db.transaction(tx => savePurchase(tx, purchase, checkedAt, claimant));
  // The row is already due for another look, which tries again if this fails or the process dies.
  await purchase.acknowledge?.().catch((error: unknown) => {
    const reason = error instanceof StoreUnavailable ? error.reason : 'refused';
    log.warn({purchaseId: row.id, reason}, 'A purchase is not acknowledged yet');
  });
  return row;
}
