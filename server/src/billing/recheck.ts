import {HOUR_MS} from '@bidfinder/core/units/time';
import {and, eq, lte} from 'drizzle-orm';
import type {Api} from '../http/api';
import {repeatWhileServing} from '../http/background';
import type {Needs} from '../needs';
import {isInForce, nextCheck, RETRY_MS} from './lifetime';
import type {BillingNeeds} from './needs';
import {closePurchase, recordPurchase} from './record';
import {ReceiptRefused, StoreUnavailable} from './store';
import type {Stores} from './stores';
import {purchases, type PurchaseRow} from './tables';

const REAL_SOURCES = ['app_store', 'play_store'] as const;
const BATCH = 200;
const VOIDED_LIST_PAUSE_MS = 6 * HOUR_MS;

type RealSource = (typeof REAL_SOURCES)[number];

/** Play forgets a token 60 days after it ends. One that it refuses while in force is still worth asking about. */
function nextTry(row: PurchaseRow, failure: unknown, now: Date): Date | null {
  if (!(failure instanceof ReceiptRefused)) {
    return new Date(now.getTime() + RETRY_MS);
  }
  return isInForce(row, now) ? nextCheck({...row, checkedAt: now}) : null;
}

/** Reads again each purchase that is due, which also retries its acknowledgement. */
export async function recheckDue(
  services: BillingNeeds,
  source: RealSource,
  stopping?: AbortSignal,
): Promise<void> {
  const {db, clock, log, stores} = services;
  const due = await db
    .select()
    .from(purchases)
    .where(and(eq(purchases.source, source), lte(purchases.recheckAt, clock.now())))
    .orderBy(purchases.recheckAt)
    .limit(BATCH);
  for (const row of due) {
    const store = await stores[source]?.();
    if (!store || stopping?.aborted) {
      return;
    }
    try {
      await recordPurchase(services, () => store.read(row));
    } catch (err) {
      // What is stored stands. It goes to the back of the queue, unless a newer answer has come meanwhile.
      await db
        .update(purchases)
        .set({recheckAt: nextTry(row, err, clock.now())})
        .where(and(eq(purchases.id, row.id), eq(purchases.recheckAt, row.recheckAt!)));
      const why = err instanceof StoreUnavailable ? {reason: err.reason} : {err};
      log.warn({purchaseId: row.id, ...why}, 'A purchase could not be read again');
    }
  }
}

export async function closeVoidedUnlocks({
  db,
  clock,
  stores,
}: Needs<'db' | 'clock'> & {stores: Stores}): Promise<void> {
  const store = await stores.play_store?.();
  for (const pointer of (await store?.voidedUnlocks()) ?? []) {
    await closePurchase(db, pointer, {state: 'refunded'}, clock.now());
  }
}

/** Keeps access right even if no notification ever arrives. */
export function keepPurchasesCurrent(api: Api, services: BillingNeeds): void {
  const {stores, exclusively} = services;
  const repeat = (name: string, pauseMs: number, work: (stopping: AbortSignal) => Promise<void>) =>
    repeatWhileServing(api, name, pauseMs, stopping => exclusively(name, () => work(stopping)));

  for (const source of REAL_SOURCES.filter(each => stores[each])) {
    repeat(`recheck ${source}`, RETRY_MS, stopping => recheckDue(services, source, stopping));
  }
  if (stores.play_store) {
    repeat('close voided unlocks', VOIDED_LIST_PAUSE_MS, () => closeVoidedUnlocks(services));
  }
}
