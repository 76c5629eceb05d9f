import {findAmounts, withDigits} from '../text/amounts';

/** In "100-250k" the unit serves both ends. */
const RANGE =
  /\b(\d{1,3})(k|m)?(?: ?[-–] ?|(?<=between \$?\d{1,3}) and | to )\$?(\d{1,3})(k|m)\b/gi;
const LIMIT_BEFORE =
  /\b(?:limit|capacity|line|can (?:only )?(?:get )?bond(?:ed)?|bonded|bondable|bond me|approved(?: me)?|good for|max(?:ed)? out)(?: (?:is|of|for|up|to|at|only|about|around|just))* $/i;
const LIMIT_AFTER =
  /^ (?:(?:in|of|single|job|bond|bonding) )*(?:limit|capacity|bonding(?! (?:needed|required|on|for|req)))\b/i;
const NO_PRICE_BEFORE =
  /\b(?:(?:bond|guarantee|premium|revenue) (?:is|was|of)|we (?:do|did|gross)) $/i;
const NO_PRICE_AFTER =
  /^ ?(?:(?:an?|per|\/) ?(?:hour|hr|day|week)|(?:in )?(?:sales|revenue|insurance|liability|bid bond))\b/i;
/** A smaller amount is a wage or a fee. */
const LEAST_PRICE_USD = 1000;

/** The amounts in a question, told apart: prices of jobs, and the asker's bonding limit. */
export function readStakes(typed: string): {pricesUsd: number[]; capacityUsd: number | null} {
  const question = withDigits(typed).replace(
    RANGE,
    (_all, low, lowUnit, high, unit) => `${low}${lowUnit ?? unit} to ${high}${unit}`,
  );
  const prices = new Set<number>();
  let capacityUsd: number | null = null;
  for (const {usd, written, start} of findAmounts(question)) {
    const before = question.slice(0, start);
    const after = question.slice(start + written.length);
    if (LIMIT_BEFORE.test(before) || LIMIT_AFTER.test(after)) {
      capacityUsd = usd;
    } else if (
      usd >= LEAST_PRICE_USD &&
      !NO_PRICE_BEFORE.test(before) &&
      !NO_PRICE_AFTER.test(after)
    ) {
      prices.add(usd);
    }
  }
  return {pricesUsd: [...prices], capacityUsd};
}
