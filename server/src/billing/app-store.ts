import {
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload as Transaction,
} from '@apple/app-store-server-library';
import {isProductId, isSubscription, type PurchaseState} from '@bidfinder/core/billing/products';
import {
  ReceiptRefused,
  requireProduct,
  StoreUnavailable,
  type AppStore,
  type Purchase,
  type PurchasePointer,
} from './store';
import {storeFetch, type StoreNetwork} from './store-network';
import type {AppStoreSettings} from './store-settings';

type Side = {verifier: SignedDataVerifier; client: AppStoreServerAPIClient};

const STATES: Record<number, PurchaseState> = {
  [Status.ACTIVE]: 'active',
  [Status.BILLING_GRACE_PERIOD]: 'grace',
  [Status.BILLING_RETRY]: 'suspended',
  [Status.REVOKED]: 'refunded',
};

/** Only these two. A verifier for Xcode or LocalTesting skips the signature check. */
const API_HOSTS = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};

function openSide(
  {root, bundleId, appId, key, keyId, issuerId}: AppStoreSettings,
  network: StoreNetwork,
  environment: keyof typeof API_HOSTS,
): Side {
  // The library's own fetch has no time limit.
  class Client extends AppStoreServerAPIClient {
    protected override makeFetchRequest(
      path: string,
      query: URLSearchParams,
      method: string,
      _body: unknown,
      headers: Record<string, string>,
    ) {
      const reply: Promise<unknown> = storeFetch(network)(
        `${API_HOSTS[environment]}${path}?${query}`,
        {method, headers},
      );
      return reply as ReturnType<AppStoreServerAPIClient['makeFetchRequest']>;
    }
  }
  return {
    verifier: new SignedDataVerifier([root], network.checkRevocation, environment, bundleId, appId),
    client: new Client(key, keyId, issuerId, bundleId, environment),
  };
}

const failedWith = (error: unknown, status: VerificationStatus): boolean =>
  error instanceof VerificationException && error.status === status;

function refuseUnproven(error: unknown): never {
  throw failedWith(error, VerificationStatus.RETRYABLE_VERIFICATION_FAILURE)
    ? new StoreUnavailable("Apple's revocation check did not answer")
    : new ReceiptRefused();
}

/** Apple signed the pointer, so even its "not found" is a passing trouble and no verdict. */
function blameStore(error: unknown): never {
  if (error instanceof ReceiptRefused) {
    throw error;
  }
  throw new StoreUnavailable(
    error instanceof APIException
      ? `Apple answered ${error.httpStatusCode}`
      : 'Apple gave no answer that could be verified',
  );
}

function pointerTo(transaction: Transaction): PurchasePointer {
  if (!transaction.originalTransactionId) {
    throw new ReceiptRefused();
  }
  return {
    source: 'app_store',
    storeKey: transaction.originalTransactionId,
    productId: requireProduct(transaction.productId),
    sandbox: transaction.environment === Environment.SANDBOX,
  };
}

function toPurchase(
  transaction: Transaction,
  state: PurchaseState,
  endMs?: number,
  willRenew = false,
): Purchase {
  return {
    ...pointerTo(transaction),
    state: transaction.revocationDate ? 'refunded' : state,
    expiresAt: endMs ? new Date(endMs) : null,
    willRenew,
    buyerHint: transaction.appAccountToken,
  };
}

async function readSubscription({client, verifier}: Side, storeKey: string): Promise<Purchase> {
  const {data = []} = await client.getAllSubscriptionStatuses(storeKey);
  const latest = data
    .flatMap(group => group.lastTransactions ?? [])
    .find(item => item.originalTransactionId === storeKey);
  const transaction = await verifier.verifyAndDecodeTransaction(
    latest?.signedTransactionInfo ?? '',
  );
  const renewal = await verifier.verifyAndDecodeRenewalInfo(latest?.signedRenewalInfo ?? '');
  const state = STATES[latest?.status ?? Status.EXPIRED] ?? 'expired';
  const endMs = state === 'grace' ? renewal.gracePeriodExpiresDate : transaction.expiresDate;
  return toPurchase(transaction, state, endMs, renewal.autoRenewStatus === AutoRenewStatus.ON);
}

async function readUnlock({client, verifier}: Side, storeKey: string): Promise<Purchase> {
  const {signedTransactionInfo = ''} = await client.getTransactionInfo(storeKey);
  return toPurchase(await verifier.verifyAndDecodeTransaction(signedTransactionInfo), 'active');
}

export function createAppStore(settings: AppStoreSettings, network: StoreNetwork): AppStore {
  const production = openSide(settings, network, Environment.PRODUCTION);
  // App Review and TestFlight buy in the sandbox, against the production server.
  const sandbox = openSide(settings, network, Environment.SANDBOX);
  const sideOf = (isSandbox: boolean) => (isSandbox ? sandbox : production);

  function read(pointer: PurchasePointer): Promise<Purchase> {
    const readKind = isSubscription(pointer.productId) ? readSubscription : readUnlock;
    return readKind(sideOf(pointer.sandbox), pointer.storeKey).catch(blameStore);
  }

  return {
    read,

    async verify(productId, receipt) {
      const transaction = await production.verifier
        .verifyAndDecodeTransaction(receipt)
        .catch((error: unknown) =>
          failedWith(error, VerificationStatus.INVALID_ENVIRONMENT)
            ? sandbox.verifier.verifyAndDecodeTransaction(receipt)
            : Promise.reject(error),
        )
        .catch(refuseUnproven);
      if (transaction.productId !== productId) {
        throw new ReceiptRefused('This receipt is for another product.');
      }
      // A transaction stays validly signed after its refund, so it only says where to look.
      return read(pointerTo(transaction));
    },

    async readNotification(signedPayload, isSandbox) {
      const {verifier} = sideOf(isSandbox);
      const {data} = await verifier
        .verifyAndDecodeNotification(signedPayload)
        .catch(refuseUnproven);
      if (!data?.signedTransactionInfo) {
        return null;
      }
      const transaction = await verifier
        .verifyAndDecodeTransaction(data.signedTransactionInfo)
        .catch(refuseUnproven);
      return isProductId(transaction.productId) ? pointerTo(transaction) : null;
    },
  };
}
