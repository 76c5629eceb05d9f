import type {Plan} from '@bidfinder/core/api/billing';
import {isSubscription, PRODUCT_IDS, type ProductId} from '@bidfinder/core/billing/products';
import type {StorePrice} from '../../../modules/store-billing/src/NativeStoreBilling';
import {store} from '../../store/deviceStore';
import {hasGuest} from '../../store/sessionSlice';
import {reportHandledError} from '../crashReports/crashReports';
import {RequestError} from '../http/RequestError';
import {covers, sellsHere} from './offers';
import {notePending, pendingPurchases} from './pendingPurchases';
import {currentPlan} from './planApi';
import {reconcile, type Verdict, type Verdicts} from './reconcile';
import {promptly, storeFailureOf, type StoreFailure} from './storeCalls';
import {storefront} from './storefront';

export type Product = StorePrice & {id: ProductId};

export type Outcome =
  | 'purchased'
  | 'restored'
  | 'already_owned'
  | 'owned_but_inactive'
  | 'nothing_to_restore'
  | 'already_active'
  | Exclude<Verdict, 'in_force'>
  | StoreFailure;

export interface Billing {
  /** What the store sells, at its own prices. */
  products(): Promise<Product[]>;
  /** Never rejects: a failure is an outcome. */
  purchase(productId: ProductId): Promise<Outcome>;
  /** Never rejects. */
  restore(): Promise<Outcome>;
  status(): Promise<Plan>;
}

function firstOf<Wanted extends Verdict>(
  verdicts: Verdicts,
  ...wanted: Wanted[]
): Wanted | undefined {
  return wanted.find(verdict => [...verdicts.values()].includes(verdict));
}

function outcomeOfError(error: unknown): Outcome {
  const outcome = error instanceof RequestError ? 'unchecked' : storeFailureOf(error);
  if (outcome === 'failed') {
    reportHandledError('StoreFailed');
  }
  return outcome;
}

async function products(): Promise<Product[]> {
  const priced = PRODUCT_IDS.map(async id => {
    const price = await promptly(storefront.getPrice(id, isSubscription(id)));
    return price ? [{...price, id}] : [];
  });
  return (await Promise.all(priced)).flat();
}

/** No sheet opens for what is already paid for, or for what the server could not then deliver. */
async function reasonNotToBuy(productId: ProductId): Promise<Outcome | undefined> {
  const unanswered = firstOf(await reconcile(), 'unconfirmed', 'unchecked');
  if (unanswered) {
    return unanswered;
  }
  const plan = await currentPlan();
  if (covers(plan, productId)) {
    return 'already_owned';
  }
  if (pendingPurchases().length > 0) {
    return 'pending';
  }
  return sellsHere(plan) ? undefined : 'unavailable';
}

async function openSheet(productId: ProductId, profileId: string): Promise<Outcome> {
  const {outcome, receipt} = await storefront.purchase(
    productId,
    isSubscription(productId),
    profileId,
  );
  if (receipt) {
    const verdict = (await reconcile(receipt)).get(receipt.id);
    return verdict === 'in_force' ? 'purchased' : (verdict ?? 'unconfirmed');
  }
  if (outcome === 'pending') {
    await notePending(productId);
    // Play lists the purchase while it waits.
    await reconcile().catch(() => {});
  }
  return outcome === 'already_owned' ? 'owned_but_inactive' : outcome;
}

async function purchase(productId: ProductId, profileId: string): Promise<Outcome> {
  const reason = await reasonNotToBuy(productId);
  if (reason) {
    return reason;
  }
  const outcome = await openSheet(productId, profileId).catch(outcomeOfError);
  if (outcome !== 'owned_but_inactive' && outcome !== 'network' && outcome !== 'failed') {
    return outcome;
  }
  // A store can report a failure and still have charged, or know of a purchase that it had not listed.
  const found = await reasonNotToBuy(productId).catch(() => undefined);
  if (found === 'already_owned' && outcome !== 'owned_but_inactive') {
    return 'purchased';
  }
  return found ?? outcome;
}

async function restore(): Promise<Outcome> {
  // What the device already lists is worth sending even if the sync fails.
  const syncFailure = await storefront.syncWithStore().then(() => null, outcomeOfError);
  const borrowed = hasGuest(store.getState().session)
    ? await promptly(storefront.getReceipts())
    : [];
  const verdict = firstOf(
    await reconcile(...borrowed),
    'unconfirmed',
    'unchecked',
    'in_force',
    'pending',
    'refused',
  );
  const found = verdict === 'in_force' ? 'restored' : (verdict ?? syncFailure);
  if (found) {
    return found;
  }
  // It may have been bought on another device, or from the other store.
  return (await currentPlan()).unlimitedQuestions ? 'already_active' : 'nothing_to_restore';
}

/** The App Store or Google Play on a phone, and the test store in a browser. */
export function billingFor(profileId: string): Billing {
  return {
    products,
    purchase: productId => purchase(productId, profileId).catch(outcomeOfError),
    restore: () => restore().catch(outcomeOfError),
    status: currentPlan,
  };
}
