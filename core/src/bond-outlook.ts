import {bondsFor} from './bonding';
import type {KnownBid} from './known-bid';
import {formatUsd} from './money';
import {BID_GUARANTEE_PERCENT, THRESHOLDS_USD} from './thresholds';

/** What this job would ask of a bidder. `**` marks the words to stress. */
export type BondOutlook = {
  /** A few words for a row. */
  headline: string;
  need: string;
  /** false when the job most likely needs no surety. */
  needsSurety: boolean;
  guarantee: string | null;
  shortfall: string | null;
};

const BOND_LINE = formatUsd(THRESHOLDS_USD.bonds);
const PROTECTION_LINE = formatUsd(THRESHOLDS_USD.paymentProtection);
const UPKEEP =
  /\b(maintenance(?! (?:bay|building|bldg|facility|garage|hangar|shop|yard))|inspections?|testing|cleaning|monitoring|service (?:agreement|contract))\b/i;
const BUILDING = /\b(construct|install|renovat|replac|re-?roof)/i;

/** Federal bond rules bind construction only. The wage law tells best; code and title count where they agree. */
function kindOfWork({facts, naicsCode, title}: KnownBid): 'construction' | 'service' | 'unclear' {
  if (facts?.wages) {
    return facts.wages.law;
  }
  if (naicsCode.startsWith('23')) {
    return UPKEEP.test(title) && !BUILDING.test(title) ? 'unclear' : 'construction';
  }
  return naicsCode === '' || BUILDING.test(title) ? 'unclear' : 'service';
}

/** The dearest price that the range allows for. "Over $150,000" is already past that line. */
function topPrice({valueLowUsd, valueHighUsd}: KnownBid): number | null {
  return valueHighUsd ?? (valueLowUsd === null ? null : valueLowUsd + 1);
}

/** A term that the notice sets only above some price says nothing about a job that stays under it. */
function applying<Term extends {aboveUsd?: number}>(
  term: Term | null | undefined,
  bid: KnownBid,
): Term | undefined {
  return term && (topPrice(bid) ?? Infinity) > (term.aboveUsd ?? 0) ? term : undefined;
}

const describeLine = ({aboveUsd}: {aboveUsd?: number} = {}): string =>
  aboveUsd ? ` above ${formatUsd(aboveUsd)}` : '';

function usualNeed(bid: KnownBid): Pick<BondOutlook, 'headline' | 'need' | 'needsSurety'> {
  const price = topPrice(bid);
  const kind = price === null ? 'bonds' : bondsFor(price).kind;
  if (kind === 'none') {
    return {
      headline: 'Usually none at this size',
      need: `At ${PROTECTION_LINE} or less, federal rules ask for no bonds. A solicitation still can.`,
      needsSurety: false,
    };
  }
  if (kind === 'payment_protection') {
    return {
      headline: `Payment protection above ${PROTECTION_LINE}`,
      need: `Price it above ${PROTECTION_LINE} and you need payment protection for the full price, such as a payment bond or a letter of credit.`,
      needsSurety: true,
    };
  }
  return (bid.valueLowUsd ?? 0) > THRESHOLDS_USD.bonds
    ? {
        headline: 'Needed for the full price',
        need: 'A job of this size needs performance and payment bonds, each for the full price.',
        needsSurety: true,
      }
    : {
        headline: `Needed above ${BOND_LINE}`,
        need: `Price it above ${BOND_LINE} and you need bonds for the full price. From ${PROTECTION_LINE} up to that, you need payment protection.`,
        needsSurety: true,
      };
}

function describeGuarantee(bid: KnownBid, usual: boolean): string | null {
  const stated = applying(bid.facts?.bidGuarantee, bid);
  if (!(stated?.required ?? usual)) {
    return null;
  }
  const percent = stated?.percent ?? BID_GUARANTEE_PERCENT;
  const share = `${stated?.percent ? '' : 'usually '}${percent}% of your price`;
  const amountUsd = Math.ceil(((bid.valueHighUsd ?? 0) * percent) / 100);
  const amount = amountUsd
    ? `, up to ${formatUsd(Math.min(amountUsd, THRESHOLDS_USD.bidGuaranteeCap))} here`
    : '';
  return `${stated ? 'A' : 'With bonds, a'} bid guarantee goes in with ${stated?.aboveUsd ? 'an' : 'your'} offer${describeLine(stated)}: ${share}${amount}.`;
}

function describeShortfall(bid: KnownBid, capacityUsd: number | null): string | null {
  const shortUsd = capacityUsd === null ? 0 : (bid.valueUsd ?? 0) - capacityUsd;
  if (shortUsd <= 0) {
    return null;
  }
  const short = `you would be **${formatUsd(shortUsd)} short**.`;
  if (bid.valueHighUsd === null) {
    return `Even at the bottom of the range ${short}`;
  }
  return `${bid.valueLowUsd === bid.valueHighUsd ? 'At this price' : 'At the top of the range'} ${short}`;
}

/** The notice's own words come first, then the federal defaults for construction. */
export function bondOutlook(bid: KnownBid, capacityUsd: number | null): BondOutlook {
  const term = applying(bid.facts?.bonds, bid);
  const stated = term?.required;
  const line = describeLine(term);
  const work = kindOfWork(bid);
  if (stated === false || work === 'service') {
    const words =
      stated === undefined
        ? {
            headline: 'Usually none for this kind of job',
            need: 'This is a service or supply job, and those usually need no bonds. Check the solicitation.',
          }
        : stated
          ? {
              headline: `Asked for${line}`,
              need: `This notice asks for bonds${line}. Its own words give the amount.`,
            }
          : {headline: 'Not required', need: 'This notice says that no bonds are required.'};
    const guarantee = describeGuarantee(bid, false);
    return {...words, needsSurety: stated === true, guarantee, shortfall: null};
  }

  const usual = usualNeed(bid);
  const overBondLine = (topPrice(bid) ?? Infinity) > THRESHOLDS_USD.bonds;
  const guarantee = describeGuarantee(bid, overBondLine);
  const shortfall = overBondLine || stated ? describeShortfall(bid, capacityUsd) : null;
  if (stated) {
    const mayComeUnder =
      (term?.aboveUsd ?? 0) > Math.max(bid.valueLowUsd ?? 0, THRESHOLDS_USD.paymentProtection);
    const under = mayComeUnder ? ', and a lower price usually needs payment protection' : '';
    const need = `This notice asks for bonds${line}${under}. Bonds usually cover the full price.`;
    return {
      headline: line ? `Needed${line}` : 'Required',
      need,
      needsSurety: true,
      guarantee,
      shortfall,
    };
  }
  if (work === 'unclear' && usual.needsSurety) {
    return {
      headline: 'Only if it counts as construction',
      need: `This may be a service job, and those usually need no bonds. If it counts as construction: ${usual.need}`,
      needsSurety: true,
      guarantee,
      shortfall: shortfall && `If bonds are needed: ${shortfall}`,
    };
  }
  return {...usual, guarantee, shortfall};
}
