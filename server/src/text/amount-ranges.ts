import {readUsd, type UsdRange} from '@bidfinder/core/units/money';

const UNIT = '(?: ?(million|billion|thousand|mil|mm|[mkb])(?![a-z]))?';
const FIGURE = String.raw`(?:\$ ?)?(\d(?:[\d,.]{0,18}\d)?(?:, 000[\d,]{0,8})?)${UNIT}`;
const UP_TO = '(?:less than|under|not? (?:more|greater) than|not (?:to )?exceed(?:ing)?|up to)';
const IN_WORDS = String.raw`(?:[a-z -]{3,50}dollars \()?`;
const JOINER = String.raw`\)?(?: dollars| usd)?,? ?(?:(?:and|but) (?:${UP_TO} )?|to|through|[-–—&?¿~]{1,2}) ?${IN_WORDS}`;
const AMOUNTS = new RegExp(`^${FIGURE}(?:${JOINER}${FIGURE})?`, 'i');

const BELOW = new RegExp(`(?:${UP_TO}|below|\\bnte|<):? ?$`, 'i');
const ABOVE = /(?:more than|greater than|over|above|exceeds?|exceeding|excess of|at least|>):? ?$/i;
const NOT = /\bnot? (?:[a-z]+ ){0,3}$/i;

const SMALLEST_USD = 1_000;
/** No real range is this wide, so a wider one holds a slip such as billions for millions. */
const WIDEST_RATIO = 100;

function toUsd(digits: string, unit = ''): number | null {
  const usd = readUsd(digits.replace(' ', '') + unit);
  return usd !== null && usd >= SMALLEST_USD ? usd : null;
}

function bound(usd: number, lead: string, rest: string): UsdRange {
  const near = lead.slice(-40);
  const above = ABOVE.exec(near);
  const isDenied = above !== null && NOT.test(near.slice(0, above.index));
  if (BELOW.test(near) || isDenied || /^ or (?:less|under|below)/i.test(rest)) {
    return {lowUsd: null, highUsd: usd};
  }
  const isFloor = above !== null || /^(?:\+| (?:or|and) (?:more|greater|above|over))/i.test(rest);
  return {lowUsd: usd, highUsd: isFloor ? null : usd};
}

/** The sum, bound or range that opens `text`. `lead` is what stands before it. */
export function readAmounts(text: string, lead: string): (UsdRange & {length: number}) | null {
  const match = AMOUNTS.exec(text);
  if (!match) {
    return null;
  }
  const [{length}, first = '', firstUnit, second, secondUnit] = match;
  if (second === undefined) {
    const usd = toUsd(first, firstUnit);
    const isHalfARange = /\bbetween:? ?$/i.test(lead);
    return usd === null || isHalfARange ? null : {...bound(usd, lead, text.slice(length)), length};
  }
  const highUsd = toUsd(second, secondUnit);
  if (highUsd !== null && Number(first) === 0) {
    return {lowUsd: null, highUsd, length};
  }
  // "$1 to $5 million" gives its unit once.
  const lowUsd = toUsd(first, firstUnit) ?? toUsd(first, secondUnit);
  const isSound =
    lowUsd !== null && highUsd !== null && lowUsd < highUsd && highUsd <= lowUsd * WIDEST_RATIO;
  return isSound ? {lowUsd, highUsd, length} : null;
}
