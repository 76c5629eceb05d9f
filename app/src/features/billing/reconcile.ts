import {skipToken, useQuery} from '@tanstack/react-query';
import type {StoreReceipt} from '../../../modules/store-billing/src/NativeStoreBilling';
import {store} from '../../store/deviceStore';
import {hasGuest} from '../../store/sessionSlice';
import {queryClient} from '../cache/queryClient';
import {reportHandledError} from '../crashReports/crashReports';
import {statusOf} from '../http/RequestError';
import {
  dropLapsed,
  forgetPending,
  noteDeclined,
  notePending,
  pendingPurchases,
} from './pendingPurchases';
import {claimPurchase} from './planApi';
import {promptly} from './storeCalls';
import {STORE_SOURCE, storefront} from './storefront';

/**
 * What the server made of a receipt. With no answer, a payment that it has yet to store is `unconfirmed`,
 * and a purchase delivered earlier is `unchecked`.
 */
export type Verdict = 'in_force' | 'ended' | 'pending' | 'refused' | 'unconfirmed' | 'unchecked';

/** By receipt id. */
export type Verdicts = Map<string, Verdict>;

const UNCONFIRMED_KEY = ['unconfirmedPayment'];

/** Receipts from the payment sheet that the server has not answered. The store's own list can lag behind the sheet. */
const justBought = new Map<string, StoreReceipt>();
let running: Promise<unknown> = Promise.resolve();
let queued: Promise<Verdicts> | null = null;

async function judge({productId, proof, finished}: StoreReceipt): Promise<Verdict> {
  try {
    const {state, inForce} = await claimPurchase({source: STORE_SOURCE, productId, receipt: proof});
    return state === 'pending' ? 'pending' : inForce ? 'in_force' : 'ended';
  } catch (error) {
    if (statusOf(error) === 422) {
      reportHandledError('ReceiptRefused');
      return 'refused';
    }
    return finished ? 'unchecked' : 'unconfirmed';
  }
}

/** Whether this device's store account has paid for anything. */
export async function holdsPurchase(): Promise<boolean> {
  return (await promptly(storefront.getReceipts()).catch(() => [])).length > 0;
}

async function receiptsToSend(): Promise<Iterable<StoreReceipt>> {
  const listed = await promptly(storefront.getReceipts()).catch(error =>
    justBought.size > 0 ? [] : Promise.reject(error),
  );
  const pending = pendingPurchases();
  // The store account on a borrowed phone is its owner's, so a guest gets only what they buy or restore.
  const own = hasGuest(store.getState().session)
    ? listed.filter(receipt => pending.some(({productId}) => productId === receipt.productId))
    : listed;
  const awaited = pending.flatMap(({receipt}) => receipt ?? []);
  return new Map(
    [...awaited, ...justBought.values(), ...own].map(receipt => [receipt.id, receipt]),
  ).values();
}

async function followApproval(
  {id, productId, proof}: StoreReceipt,
  verdict: Verdict,
): Promise<void> {
  const awaited = pendingPurchases().find(pending => pending.productId === productId);
  if (verdict === 'pending' && awaited?.receipt?.id !== id) {
    // Play drops a declined purchase from its list, and then there is nothing to finish.
    await notePending(productId, {id, productId, proof, finished: true});
  } else if (verdict === 'in_force' && awaited) {
    await forgetPending(productId);
  } else if ((verdict === 'ended' || verdict === 'refused') && awaited?.receipt?.id === id) {
    await noteDeclined(productId);
  }
}

async function sendReceipts(): Promise<Verdicts> {
  const verdicts: Verdicts = new Map();
  const {token} = store.getState().session;
  for (const receipt of await receiptsToSend()) {
    if (!token || token !== store.getState().session.token) {
      break;
    }
    const verdict = await judge(receipt);
    verdicts.set(receipt.id, verdict);
    await followApproval(receipt, verdict);
    if (verdict !== 'unconfirmed') {
      justBought.delete(receipt.id);
    }
    if (!receipt.finished && (verdict === 'in_force' || verdict === 'ended')) {
      // After a failure the store lists it as unfinished again.
      await promptly(storefront.finish(receipt.id)).catch(() => reportHandledError('FinishFailed'));
    }
  }
  const unconfirmed = [...verdicts.values()].includes('unconfirmed');
  if (!unconfirmed) {
    await dropLapsed();
  }
  queryClient.setQueryData(UNCONFIRMED_KEY, unconfirmed);
  return verdicts;
}

/**
 * Sends the store's receipts to the server, and finishes each only once the server has stored it. The store
 * keeps offering an unfinished one, so it is the retry queue and nothing is kept on disk. One run goes at a
 * time, and calls made during it share the next. Rejects if the store cannot be read.
 */
export function reconcile(...askedFor: StoreReceipt[]): Promise<Verdicts> {
  askedFor.forEach(receipt => justBought.set(receipt.id, receipt));
  queued ??= running.then(() => {
    queued = null;
    return sendReceipts();
  });
  running = queued.catch(() => {});
  return queued;
}

/** Whether the last run left a payment that the server has not stored. */
export function useUnconfirmedPayment(): boolean {
  return useQuery<boolean>({queryKey: UNCONFIRMED_KEY, queryFn: skipToken}).data ?? false;
}
