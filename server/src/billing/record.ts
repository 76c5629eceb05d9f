import {and, eq, ne, sql} from 'drizzle-orm';
import type {Db} from '../database/database';
import {profileGone} from '../http/errors';
import type {Needs} from '../needs';
import {addHolder, addNamedBuyer, moveHolders} from './holders';
import {isUuid} from './ids';
import {endOfTest, nextCheck, RETRY_MS} from './lifetime';
import {StoreUnavailable, type Purchase, type PurchasePointer} from './store';
import {purchases, type PurchaseRow} from './tables';

type Ending = {state: 'refunded'} | {state: 'replaced'; replacedBy: string};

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
    .where(and(eq(purchases.source, source), eq(purchases.storeKey, storeKey)))
    .for('update');
  if (isFinal(stored!) || stored!.checkedAt > checkedAt) {
    return stored!;
  }
  const changed = {...values, testEndsAt: endOfTest(said, stored)};
  await tx.update(purchases).set(changed).where(eq(purchases.id, stored!.id));
  return {...stored!, ...changed};
}

/**
 * Ends a purchase for good, and gives its id unless it had already ended this way. An unseen one is noted
 * too, so that it cannot be claimed later.
 */
export async function closePurchase(
  db: Db,
  {source, storeKey, productId, sandbox}: PurchasePointer,
  ending: Ending,
  checkedAt: Date,
): Promise<string | undefined> {
  const ended = {...ending, willRenew: false, recheckAt: null};
  const [row] = await db
    .insert(purchases)
    .values({source, storeKey, productId, sandbox, checkedAt, ...ended})
    .onConflictDoUpdate({
      target: [purchases.source, purchases.storeKey],
      set: ended,
      setWhere: ne(purchases.state, ending.state),
    })
    .returning({id: purchases.id});
  return row?.id;
}

/** The purchase that stands in the place of `row` now, locked. One subscription's tokens share one set of profiles. */
async function latestOf(tx: Db, row: PurchaseRow): Promise<PurchaseRow> {
  if (!row.replacedBy) {
    return row;
  }
  const [next] = await tx
    .select()
    .from(purchases)
    .where(eq(purchases.id, row.replacedBy))
    .for('update');
  return latestOf(tx, next!);
}

async function savePurchase(
  tx: Db,
  purchase: Purchase,
  checkedAt: Date,
  claimant: string | undefined,
): Promise<PurchaseRow> {
  const {source, replaces, buyerHint} = purchase;
  if (source === 'play_store') {
    // An old token locks its successor and a new one its forerunner, which together would deadlock.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('play purchases'))`);
  }
  const row = await saveState(tx, purchase, checkedAt);
  const latest = await latestOf(tx, row);
  if (replaces && replaces !== latest.storeKey) {
    const ending = {state: 'replaced', replacedBy: latest.id} as const;
    const earlierId = await closePurchase(tx, {...row, storeKey: replaces}, ending, checkedAt);
    if (earlierId) {
      await moveHolders(tx, earlierId, latest.id);
    }
  }
  const holding = {purchaseId: latest.id, claimedAt: checkedAt};
  // A 200 would tell the app to finish a purchase that serves nobody.
  if (claimant && !(await addHolder(tx, {...holding, profileId: claimant}))) {
    throw profileGone();
  }
  if (buyerHint && isUuid(buyerHint)) {
    await addNamedBuyer(tx, {...holding, profileId: buyerHint.toLowerCase()});
  }
  return row;
}

/**
 * The one way that a store's word gets into the database, whether an app, a notification or the timer
 * prompted it: ask, commit, and only then acknowledge.
 */
export async function recordPurchase(
  {db, clock, log}: Needs<'db' | 'clock' | 'log'>,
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
