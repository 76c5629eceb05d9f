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
  const offSite = firstWith(title, 'offSite');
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
  // "Chiller replacement" under a product code may be the chiller alone.
  return product.kind !== 'goods' || firstWith(description(), 'installing') ? 'siteWork' : 'goods';
}
