import type {CodeReading} from './filing';
import {firstWith, type Mention} from './mentions';

/** What a notice says, as read. The description is read only when asked for. */
export type Evidence = {
  naics: CodeReading;
  product: CodeReading;
  title: Mention[];
  description: () => Mention[];
};

/** `unknown` is a notice that shows no sign of work on site, and none against it. */
export type Purchase = 'siteWork' | 'shipWork' | 'goods' | 'offSite' | 'unknown';

/** What the government is buying, whatever the trade. */
export function readPurchase({naics, product, title, description}: Evidence): Purchase {
  const filedAs = (kind: CodeReading['kind']): boolean =>
    naics.kind === kind || product.kind === kind;
  const installing = firstWith(title, 'installing');
  const working = installing ?? firstWith(title, 'repairing', 'action');
  // Testing or surveying its own equipment is a trade's service contract.
  const isOwnEquipment =
    !naics.catchAll && title.some(({trade}) => trade && naics.meant.includes(trade));
  const offSite =
    firstWith(title, 'offSite') ?? (isOwnEquipment ? undefined : firstWith(title, 'checking'));
  const supplying = !installing && firstWith(title, 'supplying');

  if (naics.kind === 'construction') {
    if (product.kind === 'ship' && firstWith(title, 'ship')) {
      return 'shipWork';
    }
    if (offSite && !installing && (!working || product.kind === 'offSite')) {
      return 'offSite';
    }
    // Site work is often filed under the product code of what it installs.
    const isStockOrder =
      product.kind === 'goods' && !working && firstWith(description(), 'vehicle');
    return isStockOrder || (supplying && (!working || product.kind === 'goods'))
      ? 'goods'
      : 'siteWork';
  }
  if (filedAs('offSite') || (offSite && !installing)) {
    return 'offSite';
  }
  if (filedAs('vehicle') || firstWith(title, 'vehicle')) {
    return 'goods';
  }
  if (filedAs('ship') || firstWith(title, 'ship')) {
    return working && !supplying && product.kind !== 'goods' ? 'shipWork' : 'goods';
  }
  if (product.kind === 'construction') {
    return 'siteWork';
  }
  if (naics.kind === 'other') {
    return product.kind === 'service' && working ? 'siteWork' : 'unknown';
  }
  if (installing || (product.kind === 'service' && (working || !supplying))) {
    return 'siteWork';
  }
  if (naics.kind === 'service' && product.kind !== 'goods') {
    return supplying && !working ? 'goods' : 'siteWork';
  }
  if (supplying || !firstWith(title, 'repairing')) {
    return filedAs('goods') ? 'goods' : 'unknown';
  }
  // "Chiller replacement" under a product code may be the chiller alone, but then the text speaks of supplying it.
  if (product.kind !== 'goods' || firstWith(description(), 'installing')) {
    return 'siteWork';
  }
  const isTradesEquipment = title.some(
    ({sense, trade}) => sense === 'work' && trade && product.hinted.includes(trade),
  );
  return isTradesEquipment && !firstWith(description(), 'supplying', 'vehicle')
    ? 'siteWork'
    : 'goods';
}
