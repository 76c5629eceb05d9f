import {readFileSync} from 'node:fs';
import {accessFrom, PRODUCT_IDS} from '@bidfinder/core/billing/products';
import {isOffered} from '../src/features/billing/offers';
import {
  liveSubscriptions,
  manageUrl,
  purchasesToShow,
  standing,
} from '../src/features/billing/planWords';
import {buyLabel, paymentTerms} from '../src/features/billing/productWords';
import {STORE_SOURCE} from '../src/features/billing/storefront';

const purchase = (fields?) => ({
  productId: 'premium_monthly',
  source: STORE_SOURCE,
  state: 'active',
  inForce: true,
  expiresAt: '2027-02-07T03:00:00Z',
  willRenew: true,
  ...fields,
});
const lapsed = state => purchase({state, inForce: false});
const unlock = purchase({productId: 'coach_unlock', expiresAt: null});
const planOf = (...entitlements) => ({
  ...accessFrom(entitlements.filter(({inForce}) => inForce).map(({productId}) => productId)),
  entitlements,
});

test('the paywall offers nothing that is owned, would bill twice or would not lift the limit', () => {
  const offered = (plan, reason = 'settings') =>
    PRODUCT_IDS.filter(id => isOffered(id, plan, reason));
  const subscriptions = ['premium_monthly', 'premium_yearly'];
  expect(offered(planOf(lapsed('expired')))).toEqual(PRODUCT_IDS);
  expect(offered(planOf(), 'bookings')).toEqual(subscriptions);
  expect(offered(planOf(unlock))).toEqual(subscriptions);
  expect(offered(planOf(purchase()))).toEqual([]);
  expect(offered(planOf(lapsed('suspended')))).toEqual(['coach_unlock']);
});

test.each([
  ['P1M', 'Subscribe for 9,99 € a month'],
  ['P1Y', 'Subscribe for 9,99 € a year'],
  ['P4W', 'Subscribe for 9,99 € every 4 weeks'],
  ['P1Y6M', 'Subscribe for 9,99 € each billing period'],
  [null, 'Buy for 9,99 €'],
])("the store's period %s reads as %s", (period, label) => {
  expect(buyLabel({price: '9,99 €', period})).toBe(label);
});

test("the renewal terms name the store, and Apple's day of notice", () => {
  const monthly = {price: '$9', period: 'P1M'};
  expect(paymentTerms(monthly, 'app_store')).toMatch(/\$9 a month.*App Store at least 24 hours/);
  expect(paymentTerms(monthly, 'play_store')).toMatch(/\$9 a month.*Google Play any time/);
});

test("a purchase's standing gives its date on the device's clock", () => {
  const words = fields => standing(purchase(fields), 'America/Denver');
  expect(words({})).toBe('Renews Feb 6, 2027');
  expect(words({willRenew: false})).toBe('Ends Feb 6, 2027');
  expect(words({state: 'grace', source: 'play_store'})).toMatch('Google Play by Feb 6, 2027');
  expect(words({state: 'suspended', source: 'app_store'})).toMatch('cancel it in the App Store');
});

test('ended purchases show only when nothing is live, and only subscriptions can be managed', () => {
  const [expired, suspended] = [lapsed('expired'), lapsed('suspended')];
  expect(purchasesToShow(planOf(unlock, suspended, expired))).toEqual([unlock, suspended]);
  expect(purchasesToShow(planOf(lapsed('replaced'), expired, lapsed('refunded')))).toEqual([
    expired,
  ]);
  expect(liveSubscriptions(planOf(unlock, suspended, expired))).toEqual([suspended]);
});

test('the manage link goes to the store that sold it, and names the Android app', () => {
  const gradle = readFileSync(`${__dirname}/../android/app/build.gradle`, 'utf8');
  const [, applicationId] = /applicationId "(.+)"/.exec(gradle);
  expect(manageUrl(purchase({source: 'app_store'}))).toMatch('https://apps.apple.com/');
  expect(manageUrl(purchase({source: 'play_store'}))).toMatch(
    `sku=premium_monthly&package=${applicationId}`,
  );
});
