import {generateKeyPairSync, randomUUID} from 'node:crypto';
import {jwtVerify, SignJWT} from 'jose';
import {scratchFile, serveStore} from './shop';

const PACKAGE = 'com.example.bids';
const PUSH = {aud: 'https://bids.example/notifications/play-store', email: 'push@example.test'};
const BASE = `/androidpublisher/v3/applications/${PACKAGE}/purchases/`;
const CALL = /^(subscriptionsv2|subscriptions|products)\/(?:(\w+)\/)?tokens\/([^/:]+)(:\w+)?$/;

const newKeys = () => generateKeyPairSync('rsa', {modulusLength: 2048});

/** Google's token, certificate and Play Developer endpoints, from the types of its client. */
export async function startFakePlay() {
  const [account, google] = [newKeys(), newKeys()];
  const accessToken = randomUUID();
  const purchases = new Map();
  const voided = [];

  function aboutPurchase(method, path) {
    const [, kind, productId, token, verb] = CALL.exec(path);
    const purchase = purchases.get(decodeURIComponent(token));
    if (!purchase || (kind === 'products') !== !purchase.said.lineItems) {
      return [400, {error: {code: 400, message: 'Invalid Value'}}];
    }
    if (productId && productId !== purchase.productId) {
      return [400, {error: {code: 400, message: 'The token does not match the product ID.'}}];
    }
    if (method === 'GET' && !verb && kind !== 'subscriptions') {
      return [200, purchase.said];
    }
    purchase.verbs.push(`${method} ${kind}${verb}`);
    purchase.said.acknowledgementState =
      kind === 'products' ? 1 : 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    return [204];
  }

  const fake = await serveStore(async ({method, url, bearer, body}) => {
    if (url.pathname === '/token') {
      await jwtVerify(new URLSearchParams(body).get('assertion'), account.publicKey);
      return [200, {access_token: accessToken, expires_in: 3600}];
    }
    if (url.pathname === '/oauth2/v1/certs') {
      return [200, {current: google.publicKey.export({type: 'spki', format: 'pem'})}];
    }
    if (bearer !== accessToken || !url.pathname.startsWith(BASE)) {
      return [401, {}];
    }
    if (url.pathname === `${BASE}voidedpurchases`) {
      const page = Number(url.searchParams.get('token'));
      const tokenPagination = voided[page + 1] && {nextPageToken: String(page + 1)};
      return [200, {voidedPurchases: voided[page] && [voided[page]], tokenPagination}];
    }
    return aboutPurchase(method, url.pathname.slice(BASE.length));
  });

  function sell(productId, said) {
    const token = `${randomUUID()}.AO-J1_x`;
    const claim = {source: 'play_store', productId, receipt: token};
    purchases.set(token, {token, productId, said, claim, verbs: []});
    return purchases.get(token);
  }

  const keyFile = {
    client_email: 'server@example.test',
    private_key: account.privateKey.export({type: 'pkcs8', format: 'pem'}),
  };
  return Object.assign(fake, {
    source: 'play_store',
    env: {
      PLAY_PACKAGE_NAME: PACKAGE,
      PLAY_KEY_FILE: scratchFile(JSON.stringify(keyFile)),
      PLAY_PUSH_AUDIENCE: PUSH.aud,
      PLAY_PUSH_EMAIL: PUSH.email,
    },
    voided,
    strangerKey: account.privateKey,
    sellUnlock: said => sell('coach_unlock', {purchaseState: 0, acknowledgementState: 0, ...said}),
    sellSubscription: (expiryTime, {productId = 'premium_monthly', ...said} = {}) =>
      sell(productId, {
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        lineItems: [{productId, expiryTime, autoRenewingPlan: {autoRenewEnabled: true}}],
        ...said,
      }),
    /** Delivers a notification as Pub/Sub would. */
    async push(server, notification, claims = {}, key = google.privateKey) {
      const iat = Math.floor(Date.now() / 1000);
      const usual = {iss: 'https://accounts.google.com', email_verified: true, iat, exp: iat + 600};
      const idToken = await new SignJWT({...usual, ...PUSH, ...claims})
        .setProtectedHeader({alg: 'RS256', kid: 'current'})
        .sign(key);
      const data = btoa(JSON.stringify({packageName: PACKAGE, ...notification}));
      const body = {message: {data, messageId: '1'}, subscription: 'projects/x/subscriptions/y'};
      const headers = {authorization: `Bearer ${idToken}`};
      return (await server.call('POST', '/notifications/play-store', body, headers)).status;
    },
  });
}
