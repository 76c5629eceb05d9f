import {isProductId, isSubscription, type PurchaseState} from '@bidfinder/core/billing/products';
import type {androidpublisher_v3 as Play} from '@googleapis/androidpublisher';
import {JWT} from 'google-auth-library';
import {playPointer, readPlayNotification} from './play-notification';
import {
  ReceiptRefused,
  requireProduct,
  StoreUnavailable,
  type PlayStore,
  type Purchase,
  type PurchasePointer,
} from './store';
import {storeFetch, type StoreNetwork} from './store-network';
import type {PlaySettings} from './store-settings';

const API = 'https://androidpublisher.googleapis.com/androidpublisher/v3/applications';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const NO_SUCH_PURCHASE = [400, 404, 410];
// A leading dot would be read as a step in the path.
const TOKEN = /^(?!\.)[!-~]{1,2000}$/;

const SUBSCRIPTION_STATES: Record<string, PurchaseState> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  // Cancelled only means that it will not renew.
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
  SUBSCRIPTION_STATE_PENDING: 'pending',
  SUBSCRIPTION_STATE_ON_HOLD: 'suspended',
  SUBSCRIPTION_STATE_PAUSED: 'suspended',
  SUBSCRIPTION_STATE_EXPIRED: 'expired',
};
const UNLOCK_STATES: Record<number, PurchaseState> = {0: 'active', 2: 'pending'};
const TEST_PURCHASE = 0;

function tokenPath(kind: string, token: string): string {
  if (!TOKEN.test(token)) {
    throw new ReceiptRefused();
  }
  return `${kind}/tokens/${encodeURIComponent(token)}`;
}

/** A change of plan lists both plans; the one that is paid for ends last. */
function paidItem({lineItems = []}: Play.Schema$SubscriptionPurchaseV2) {
  const endOf = (item: Play.Schema$SubscriptionPurchaseLineItem) =>
    item.expiryTime ? Date.parse(item.expiryTime) : 0;
  return lineItems
    .filter(item => isProductId(item.productId))
    .sort((a, b) => endOf(b) - endOf(a))[0];
}

export function createPlayStore(
  {packageName, account, push}: PlaySettings,
  network: StoreNetwork,
): PlayStore {
  // Given its key outright, the library looks for no other credentials.
  const google = new JWT({
    ...account,
    scopes: SCOPE,
    transporterOptions: {fetchImplementation: storeFetch(network)},
  });

  async function call<Reply>(path: string, data?: object): Promise<Reply> {
    // Apart from the call, since a refused key also answers 400.
    await google.getAccessToken().catch(() => {
      throw new StoreUnavailable('Google gave no access token for the service account');
    });
    const url = `${API}/${packageName}/purchases/${path}`;
    const reply = await google
      .request<Reply>({url, method: data ? 'POST' : 'GET', data})
      .catch(({status}: {status?: number}) => {
        throw status && NO_SUCH_PURCHASE.includes(status)
          ? new ReceiptRefused()
          : new StoreUnavailable(`Google Play answered ${status ?? 'nothing'}`);
      });
    return reply.data;
  }

  const acknowledger = (kind: string, token: string) => () =>
    call(`${tokenPath(kind, token)}:acknowledge`, {});

  async function readSubscription(token: string): Promise<Purchase> {
    const said = await call<Play.Schema$SubscriptionPurchaseV2>(
      tokenPath('subscriptionsv2', token),
    );
    const item = paidItem(said);
    const productId = requireProduct(item?.productId);
    // Undefined for a pending payment that was called off, and for any state that Play adds later.
    const state = SUBSCRIPTION_STATES[said.subscriptionState ?? ''];
    const wasPaid = state !== undefined && state !== 'pending';
    const lapsed = said.outOfAppPurchaseContext;
    const buyer = said.externalAccountIdentifiers ?? lapsed?.expiredExternalAccountIdentifiers;
    const unacknowledged =
      said.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' &&
      (state === 'active' || state === 'grace');
    return {
      ...playPointer(token, productId),
      sandbox: Boolean(said.testPurchase),
      state: state ?? 'expired',
      expiresAt: item?.expiryTime ? new Date(item.expiryTime) : null,
      willRenew: Boolean(said.lineItems?.some(each => each.autoRenewingPlan?.autoRenewEnabled)),
      buyerHint: buyer?.obfuscatedExternalAccountId,
      replaces: wasPaid ? (said.linkedPurchaseToken ?? lapsed?.expiredPurchaseToken) : null,
      acknowledge: unacknowledged ? acknowledger(`subscriptions/${productId}`, token) : undefined,
    };
  }

  async function readUnlock({storeKey, productId}: PurchasePointer): Promise<Purchase> {
    const kind = `products/${productId}`;
    const said = await call<Play.Schema$ProductPurchase>(tokenPath(kind, storeKey));
    const state = UNLOCK_STATES[said.purchaseState ?? -1] ?? 'expired';
    const unacknowledged = state === 'active' && !said.acknowledgementState;
    return {
      ...playPointer(storeKey, requireProduct(said.productId ?? productId)),
      sandbox: said.purchaseType === TEST_PURCHASE,
      state,
      expiresAt: null,
      willRenew: false,
      buyerHint: said.obfuscatedExternalAccountId,
      acknowledge: unacknowledged ? acknowledger(kind, storeKey) : undefined,
    };
  }

  const read = (pointer: PurchasePointer): Promise<Purchase> =>
    isSubscription(pointer.productId) ? readSubscription(pointer.storeKey) : readUnlock(pointer);

  return {
    read,

    // The product is whatever Play says that the token bought, never what the request says.
    verify: (productId, receipt) => read(playPointer(receipt, productId)),

    async isOurPush(idToken) {
      if (!push) {
        return false;
      }
      const {certs} = await google.getFederatedSignonCertsAsync().catch(() => {
        throw new StoreUnavailable("Google's signing keys could not be fetched");
      });
      const sender = await google
        .verifySignedJwtWithCertsAsync(idToken, certs, push.audience, ISSUERS)
        .then(
          ticket => ticket.getPayload(),
          () => undefined,
        );
      // Any Google customer can get a token for our audience.
      return sender?.email === push.email && sender.email_verified === true;
    },

    readNotification: base64 => readPlayNotification(base64, packageName),

    async voidedUnlocks() {
      const tokens: string[] = [];
      let page: string | null | undefined;
      do {
        const query = new URLSearchParams({type: '0', ...(page && {token: page})});
        const reply = await call<Play.Schema$VoidedPurchasesListResponse>(
          `voidedpurchases?${query}`,
        );
        tokens.push(...(reply.voidedPurchases ?? []).flatMap(each => each.purchaseToken ?? []));
        page = reply.tokenPagination?.nextPageToken;
      } while (page);
      return tokens.map(token => playPointer(token, 'coach_unlock'));
    },
  };
}
