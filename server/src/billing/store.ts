import {isProductId, type ProductId} from '@bidfinder/core/billing/products';
import {HttpError} from '../http/errors';
import type {PurchaseRow} from './tables';

/** Enough to ask a store about a purchase. */
export type PurchasePointer = Pick<PurchaseRow, 'source' | 'storeKey' | 'productId' | 'sandbox'>;

/** A purchase as its store describes it now. */
export type Purchase = PurchasePointer &
  Pick<PurchaseRow, 'state' | 'expiresAt' | 'willRenew'> & {
    /** The profile id that the app gave the store when buying. A hint, and never stored. */
    buyerHint?: string | null;
    /** The store key of an earlier purchase that this one takes over from. */
    replaces?: string | null;
    /** Present while the store still waits to hear that the purchase was delivered. */
    acknowledge?: () => Promise<unknown>;
  };

export type Store = {
  /** Proves a receipt and gives the current state of the purchase that it points to. */
  verify(productId: ProductId, receipt: string): Promise<Purchase>;
};

type RealStore = Store & {read(pointer: PurchasePointer): Promise<Purchase>};

export type AppStore = RealStore & {
  /** Proves a notification and gives the purchase that it is about, if any. */
  readNotification(signedPayload: string, sandbox: boolean): Promise<PurchasePointer | null>;
};

export type PlayStore = RealStore & {
  /** Proves that a push comes from the operator's own Pub/Sub subscription. */
  isOurPush(idToken: string): Promise<boolean>;
  readNotification(base64: string): {pointer: PurchasePointer; voided: boolean} | null;
  /** Unlocks refunded in the last 30 days, which is as far back as Play tells. */
  voidedUnlocks(): Promise<PurchasePointer[]>;
};

/** Asking again will not help. */
export class ReceiptRefused extends HttpError {
  constructor(message = 'The store does not know this receipt as a purchase in this app.') {
    super(422, 'receipt_refused', message);
  }
}

export function requireProduct(productId: string | null | undefined): ProductId {
  if (!isProductId(productId)) {
    throw new ReceiptRefused('This app does not sell that product.');
  }
  return productId;
}

/** Never the store's own status: a 401 would sign the user out. `reason` is for the log. */
export class StoreUnavailable extends HttpError {
  constructor(readonly reason: string) {
    super(
      503,
      'store_unavailable',
      'The store cannot confirm purchases right now. Try again later.',
    );
  }
}
