import {bondShortfallUsd, bondsFor} from '@bidfinder/core/bonding';
import {formatUsd} from '@bidfinder/core/money';
import {sentences} from './compose';

/** What federal rules ask of a construction job at this price, against the contractor's limit if known. */
export function workOutBonds(priceUsd: number, capacityUsd: number | null): string {
  const {kind, coverUsd, bidGuaranteeUsd} = bondsFor(priceUsd);
  const job = `A **${formatUsd(priceUsd)}** construction job`;
  if (kind === 'none') {
    return `${job} needs **no bonds** or bid guarantee, unless the solicitation asks.`;
  }
  if (kind === 'payment_protection') {
    return `${job} needs **payment protection** for the full price, such as a payment bond, but normally no performance bond or bid guarantee.`;
  }
  const shortUsd = capacityUsd === null ? 0 : bondShortfallUsd(priceUsd, capacityUsd);
  return sentences(
    `${job} needs performance and payment bonds of **${formatUsd(coverUsd)} each**, and a bid guarantee of at least **${formatUsd(bidGuaranteeUsd)}**.`,
    capacityUsd !== null &&
      `Your ${formatUsd(capacityUsd)} limit ${shortUsd ? `is **${formatUsd(shortUsd)} short**` : 'covers that'}.`,
  );
}
