import {generateKeyPairSync, randomUUID} from 'node:crypto';
import {jwtVerify} from 'jose';
import {makeAppleChain} from './apple-chain';
import {scratchFile, serveStore} from './shop';

const BUNDLE_ID = 'com.example.bids';
const APP_ID = 1234567890;

/** The App Store Server API, from the types of Apple's library. Change a purchase to change its answers. */
export async function startFakeApple() {
  const chain = await makeAppleChain();
  const apiKey = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  const purchases = new Map();
  const signed = payload => chain.sign({signedDate: Date.parse('2027-01-01'), ...payload});

  const fake = await serveStore(async ({url, bearer}) => {
    await jwtVerify(bearer, apiKey.publicKey, {audience: 'appstoreconnect-v1', issuer: 'issuer'});
    const [, kind, id] = /^\/inApps\/v1\/(subscriptions|transactions)\/(\d+)$/.exec(url.pathname);
    const purchase = purchases.get(id);
    if (!purchase) {
      return [404, {errorCode: 4040010, errorMessage: 'Transaction id not found.'}];
    }
    const {transaction, renewal, status} = purchase;
    const signedTransactionInfo = signed(transaction);
    const latest = {
      originalTransactionId: id,
      status,
      signedTransactionInfo,
      signedRenewalInfo: signed({environment: transaction.environment, ...renewal}),
    };
    return [
      200,
      kind === 'transactions' ? {signedTransactionInfo} : {data: [{lastTransactions: [latest]}]},
    ];
  });

  return Object.assign(fake, {
    source: 'app_store',
    env: {
      APP_STORE_BUNDLE_ID: BUNDLE_ID,
      APP_STORE_APP_ID: String(APP_ID),
      APP_STORE_ISSUER_ID: 'issuer',
      APP_STORE_KEY_ID: 'key',
      APP_STORE_KEY_FILE: scratchFile(apiKey.privateKey.export({type: 'pkcs8', format: 'pem'})),
      APP_STORE_ROOT_FILE: scratchFile(chain.root),
    },
    sell(fields) {
      const id = String(2_000_000_000_000_000 + purchases.size);
      const transaction = {
        transactionId: id,
        originalTransactionId: id,
        bundleId: BUNDLE_ID,
        environment: 'Production',
        productId: 'premium_monthly',
        ...fields,
      };
      purchases.set(id, {status: 1, renewal: {autoRenewStatus: 1}, transaction});
      return purchases.get(id);
    },
    /** What the phone would send for the purchase as it stands. */
    claim: ({transaction}) => ({
      source: 'app_store',
      productId: transaction.productId,
      receipt: signed(transaction),
    }),
    notification(notificationType, purchase?) {
      const environment = purchase?.transaction.environment ?? 'Production';
      const data = {
        bundleId: BUNDLE_ID,
        environment,
        appAppleId: environment === 'Production' ? APP_ID : undefined,
        signedTransactionInfo: purchase && signed(purchase.transaction),
      };
      return {signedPayload: signed({notificationType, notificationUUID: randomUUID(), data})};
    },
  });
}
