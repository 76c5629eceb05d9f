import {DAY_MS} from '@bidfinder/core/units/time';

/** What can happen to a subscription: how each store then describes it, and what the user should then have. */
export const EVENTS = {
  renew: {apple: 1, play: 'ACTIVE', days: 30, renews: true, state: 'active'},
  changePlan: {apple: 1, play: 'ACTIVE', days: 45, renews: true, state: 'active'},
  cancel: {apple: 1, play: 'CANCELED', days: 12, renews: false, state: 'active'},
  grace: {apple: 4, play: 'IN_GRACE_PERIOD', days: 6, renews: true, state: 'grace'},
  hold: {apple: 3, play: 'ON_HOLD', days: -7, renews: true, state: 'suspended'},
  expire: {apple: 2, play: 'EXPIRED', days: -1, renews: false, state: 'expired'},
  // Play describes a refunded and revoked subscription as expired.
  refund: {apple: 5, play: 'EXPIRED', days: 20, renews: false, state: 'refunded|expired'},
};

const otherPlan = productId =>
  productId === 'premium_monthly' ? 'premium_yearly' : 'premium_monthly';

const inDays = (server, days) => server.clock.now().getTime() + days * DAY_MS;

// Each of these sells a subscription and gives a function that makes one of EVENTS happen at the store.
// That returns the receipt and the notification of the moment, neither of them sent yet.

export function subscribeAtApple(server, apple, buyerId?) {
  const purchase = apple.sell({appAccountToken: buyerId});
  return name => {
    const {transaction} = purchase;
    const endMs = inDays(server, EVENTS[name].days);
    purchase.status = EVENTS[name].apple;
    purchase.renewal = {
      autoRenewStatus: Number(EVENTS[name].renews),
      gracePeriodExpiresDate: name === 'grace' ? endMs : undefined,
    };
    Object.assign(transaction, {
      productId: name === 'changePlan' ? otherPlan(transaction.productId) : transaction.productId,
      expiresDate: name === 'grace' ? inDays(server, -1) : endMs,
      revocationDate: name === 'refund' ? inDays(server, 0) : undefined,
    });
    const body = apple.notification(name === 'refund' ? 'REFUND' : 'DID_RENEW', purchase);
    const notify = async () =>
      (await server.post('/notifications/app-store/production', body)).status;
    return {claim: apple.claim(purchase), notify, endMs};
  };
}

export function subscribeAtPlay(server, play, buyerId?) {
  const externalAccountIdentifiers = {obfuscatedExternalAccountId: buyerId};
  let purchase = play.sellSubscription(undefined, {externalAccountIdentifiers});
  return name => {
    if (name === 'changePlan') {
      const productId = otherPlan(purchase.productId);
      purchase = play.sellSubscription(undefined, {productId, linkedPurchaseToken: purchase.token});
    }
    const {said, claim, token: purchaseToken} = purchase;
    const endMs = inDays(server, EVENTS[name].days);
    said.subscriptionState = `SUBSCRIPTION_STATE_${EVENTS[name].play}`;
    Object.assign(said.lineItems[0], {
      expiryTime: new Date(endMs).toISOString(),
      autoRenewingPlan: {autoRenewEnabled: EVENTS[name].renews},
    });
    const notify = () => play.push(server, {subscriptionNotification: {purchaseToken}});
    return {claim, notify, endMs};
  };
}
