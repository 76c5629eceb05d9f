const {after, afterEach, before} = require('node:test');
const {createStoreModule} = require('../../support/store-module');
const {loadApp} = require('./phone');

const NEXT_MONTH = '2027-02-06T16:00:00Z';
const LAST_MONTH = '2026-12-06T16:00:00Z';

const serverSupport = name => import(`../../../../server/test/billing/support/${name}.ts`);

/** Each starts the store's fake API, and gives a way to make a sale that the API knows of. */
const STORES = {
  async ios() {
    const api = await (await serverSupport('fake-apple')).startFakeApple();
    function sell(productId, ends) {
      const sale = api.sell({productId, expiresDate: ends && Date.parse(ends)});
      return {sale, id: sale.transaction.transactionId, proof: api.claim(sale).receipt};
    }
    return {api, sell};
  },
  async android() {
    const api = await (await serverSupport('fake-play')).startFakePlay();
    function sell(productId, ends) {
      const sale = ends ? api.sellSubscription(ends, {productId}) : api.sellUnlock();
      return {sale, id: sale.token, proof: sale.token};
    }
    return {api, sell};
  },
};

/** Keeps the real server and one fake store running for a suite, and gives a maker of shoppers. */
exports.shoppersOn = platform => {
  let store, server;
  before(async () => {
    store = await STORES[platform]();
    server = await (await serverSupport('shop')).startShop(store.api);
  });
  afterEach(() => (store.api.trouble = null));
  after(() => server.close().then(store.api.close));

  return async function newShopper() {
    const native = createStoreModule();
    const shopper = {
      native,
      storeApi: store.api,
      sheets: [],
      user: await server.newContractor(),
      reinstall: async () => (shopper.user = await server.newContractor()),
      isPremium: async () => (await shopper.user.get('/me')).body.premium,
      /** Charges the store account, which then lists the receipt. */
      pay(productId = 'premium_monthly', {expired} = {}) {
        const ends = productId === 'coach_unlock' ? undefined : expired ? LAST_MONTH : NEXT_MONTH;
        native.receipts.push({...store.sell(productId, ends), productId, finished: false});
        return native.receipts.at(-1);
      },
      /** Resolves once the app's own first look at the store has begun. */
      async launch() {
        const app = loadApp(platform, native, server.url);
        await app.adoptSession(shopper.user);
        native.listening = false;
        const {unmount} = app.mount();
        while (!native.listening) {
          await new Promise(setImmediate);
        }
        return Object.assign(app, app.billingFor(shopper.user.profile.id), {kill: unmount});
      },
    };
    native.purchase = async (...asked) => {
      shopper.sheets.push(asked);
      return {outcome: 'purchased', receipt: {...shopper.pay(asked[0])}};
    };
    return shopper;
  };
};
