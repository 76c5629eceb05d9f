export const MAX_USD = 2_000_000_000;

const MULTIPLIERS: Record<string, number> = {
  k: 1e3,
  thousand: 1e3,
  grand: 1e3,
  m: 1e6,
  mm: 1e6,
  mil: 1e6,
  million: 1e6,
};

/** Whole dollars from an amount as people type it ("150k", "$150,000", "1.5 million"), or null. */
export function readUsd(text: string): number | null {
  const match =
    /^(?:us)?\$? ?(\d{1,3}(?:[, ]\d{3})+|\d*)(\.\d*)? ?(k|thousand|grand|mm?|mil|million)?(?: ?(?:dollars|usd))?$/.exec(
      text.trim().toLowerCase().replace(/\s+/g, ' '),
    );
  if (!match) {
    return null;
  }
  const [, whole = '', fraction = '', unit] = match;
  // "150.000" may be a thousands mark or 150 dollars, so it is refused.
  if (!/\d/.test(whole + fraction) || (!unit && fraction.length > 3)) {
    return null;
  }
  const usd = Math.round(
    Number(whole.replace(/\D/g, '') + fraction) * (MULTIPLIERS[unit ?? ''] ?? 1),
  );
  return usd <= MAX_USD ? usd : null;
}

/** `toLocaleString` does the same, far too slowly for a list. */
export function withCommas(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}

export function formatUsd(usd: number): string {
  return `$${withCommas(usd.toFixed(Number.isInteger(usd) ? 0 : 2))}`;
}

/** Millions are shortened only where no digit is lost. */
function formatBound(usd: number): string {
  return usd >= 1e6 && usd % 10_000 === 0 ? `$${usd / 1e6}M` : formatUsd(usd);
}

export type UsdRange = {lowUsd: number | null; highUsd: number | null};

export function formatRange({lowUsd, highUsd}: UsdRange): string {
  if (lowUsd === null) {
    return highUsd === null ? 'Not stated' : `Up to ${formatBound(highUsd)}`;
  }
  if (highUsd === null) {
    return `Over ${formatBound(lowUsd)}`;
  }
  return lowUsd === highUsd
    ? formatBound(lowUsd)
    : `${formatBound(lowUsd)}–${formatBound(highUsd)}`;
}

/** The one figure that stands for a range: its top, or its only bound. */
export function topOfRange(range: UsdRange | null): number | null {
  return range?.highUsd ?? range?.lowUsd ?? null;
}
