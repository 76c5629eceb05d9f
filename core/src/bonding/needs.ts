import {BID_GUARANTEE_PERCENT, THRESHOLDS_USD} from './thresholds';

export type BondNeed = {
  kind: 'none' | 'payment_protection' | 'bonds';
  /** Bonds and payment protection both cover the whole price. */
  coverUsd: number;
  bidGuaranteeUsd: number;
};

/** What federal rules ask of a construction contract at this price. */
export function bondsFor(priceUsd: number): BondNeed {
  if (priceUsd > THRESHOLDS_USD.bonds) {
    const guarantee = Math.ceil((priceUsd * BID_GUARANTEE_PERCENT) / 100);
    return {
      kind: 'bonds',
      coverUsd: priceUsd,
      bidGuaranteeUsd: Math.min(guarantee, THRESHOLDS_USD.bidGuaranteeCap),
    };
  }
  return priceUsd > THRESHOLDS_USD.paymentProtection
    ? {kind: 'payment_protection', coverUsd: priceUsd, bidGuaranteeUsd: 0}
    : {kind: 'none', coverUsd: 0, bidGuaranteeUsd: 0};
}

/** How far a bonding capacity falls short of the bonds at this price; 0 when it does not. */
export function bondShortfallUsd(priceUsd: number, capacityUsd: number): number {
  const need = bondsFor(priceUsd);
  return need.kind === 'bonds' ? Math.max(0, need.coverUsd - capacityUsd) : 0;
}
