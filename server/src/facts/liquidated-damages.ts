import type {Facts} from '@bidfinder/core/api/facts';
import {CHANGE, strongest} from './changes';
import {quoteOf, readMentions, sentenceOf, type Mention, type Page} from './mentions';

const DAMAGES = /liquidated damages?/gi;
/** Overtime and subcontracting clauses have liquidated damages of their own. */
const NOT_FOR_DELAY = /subcontracting|overtime|unpaid wages|employee|key personnel|terminat/i;
const RATE = /\$[ _]{0,8}(\d{1,3}(?:,\d{3}){0,2}|\d{1,7})(\.\d\d)?(?!,?\d)/g;
const RATE_FIRST = /\$[\d,.]{1,12} (?:per|each|a) (?:calendar )?day (?:in|as) $/i;
const DAILY = /\b(?:per|each|every|a) (?:\w+ ){0,2}day\b|\/ ?day\b|\bdaily\b/i;
const IMPOSED_BEFORE = /\b(?:shall pay|subject to|be assessed|includes?) $/i;
const IMPOSED_AFTER =
  /^ (?:will|shall|do|are) (?:be )?(?:apply|applicable|assessed|included|identified)/i;

type Reading = {rank: number; fact: NonNullable<Facts['liquidatedDamages']>};

function readDamages(mention: Mention): Reading | null {
  const {before, after, end} = mention;
  const sentence = sentenceOf(mention);
  if (NOT_FOR_DELAY.test(sentence) || /\b(?:no|not(?: be)?(?: \w+){1,2}) $/i.test(before)) {
    return null;
  }
  const isChanged = CHANGE.test(sentence);
  const rateFirst = RATE_FIRST.exec(before);
  const opening = rateFirst ? rateFirst[0] + mention.word : '';
  const [first, second] = (opening + after).matchAll(RATE);
  const rate = isChanged && /\bfrom \$/i.test(after) ? second : first;
  const usd = rate ? Number(`${rate[1]?.replaceAll(',', '')}${rate[2] ?? ''}`) : null;
  if (usd === 0) {
    return null;
  }
  if (rate && DAILY.test(sentence)) {
    const at = end - opening.length + rate.index;
    const quoted = quoteOf(
      mention,
      Math.max(end, at + rate[0].length),
      Math.min(at, mention.start),
    );
    return {rank: isChanged ? 2 : 1, fact: {perDayUsd: usd, ...quoted}};
  }
  const isImposed = IMPOSED_BEFORE.test(before) || IMPOSED_AFTER.test(after);
  return isImposed && !/__|\[contracting officer|\bn\/a\b/i.test(after)
    ? {rank: 0, fact: {perDayUsd: null, ...quoteOf(mention)}}
    : null;
}

export function readLiquidatedDamages(pages: Page[]): Facts['liquidatedDamages'] {
  return strongest(readMentions(pages, DAMAGES, readDamages))?.fact ?? null;
}
