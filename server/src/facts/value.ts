import type {Facts} from '@bidfinder/core/api/facts';
import {readAmounts} from '../text/amount-ranges';
import {CHANGE, strongest} from './changes';
import {afterLast, backward, quoteOf, readMentions, type Mention, type Page} from './mentions';

/** The start of a sum. Without a dollar sign, only a round figure in thousands counts. */
const SUM = /\$(?= ?\d)|\b(?<![\d,.$]|\$ )\d(?=\d{0,2},000\b)/g;
const EARLIER_SUM = /\$ ?\d[\d,.]*/g;

const MAGNITUDE = /magnitude|\b(?:2|8)?36\.204/gi;
const ESTIMATE =
  /\b(?:(?:price|cost|dollar|value|project|construction|target|estimated?) range|range of (?:this|the) |(?:estimated?|anticipated|expected|approximate)\b[^$]{0,50}?\b(?:cost|value|price|amount|budget)|(?:cost|value|price|project|work|construction|contract)\b[^$]{0,50}?\b(?:estimated?|valued|(?:expected|anticipated) to (?:be|range|fall)(?= between| from))|(?:construction|project) (?:budget|cost|value|size)|cost limitation)/gi;

const CALLED_AN_ESTIMATE =
  /magnitude|36\.204|estimat|anticipat|expected|approximate|range|budget|limitation/i;

/** Other sums that notices give, named after the last word about value. */
const OTHER_SUM =
  /size standard|\bstandard\b|bond|insur|liquidated|damages|guarantee|threshold|receipts|revenue|minimum|wage|\bfees?\b|\bfine\b|allowance|base year/i;
/** These make the whole sentence about something else, wherever they stand in it. */
const OTHER_WORK =
  /task orders?|delivery orders?|orders? (?:limit|value|will)|ordering|ceiling|capacity|aggregate|combined|experience|past perf|similar|\bexamples?\b(?!\.\w)|guaranteed|maximum|comparable|relevant|(?<!be )completed|incumbent|previous|current contract|\bprojects (?:with|valued|of|that|between|rang|over)|\bcontracts (?:with|valued|of|that|over)|\b(?:if|when|unless) (?:the|a|an|your)\b|subcontract|\b(?:each|per|any) (?:project|order|call|year)/i;
const OTHER_SUM_FOLLOWS =
  /^,? ?(?:\(?(?:small business )?size standard|in (?:average |annual )|per\b|each\b|annually|a year|\/|square|sq\b|[sl]f\b|cubic|cy\b|gallon|linear|tons?\b|feet|acres)/i;

const SHORT_LEAD = 40;
const REACH = 200;

type Reading = {rank: number; fact: NonNullable<Facts['value']>};

function readSum(mention: Mention): Reading | null {
  const {before, word, after} = mention;
  // A heading such as "Magnitude of Construction." may stand as a sentence of its own.
  const isBare = before.length < SHORT_LEAD && !CALLED_AN_ESTIMATE.test(before);
  const context = isBare ? backward(mention, before.length + 70) : before;
  const replaces = /\bfrom\b.*\$.* to (?:between )?$/i.test(context) && CHANGE.test(context);
  const lead = ((replaces ? null : afterLast(context, EARLIER_SUM)) ?? context).slice(-REACH);
  const afterMagnitude = afterLast(lead, MAGNITUDE);
  const gap = afterMagnitude ?? (word === '$' ? afterLast(lead, ESTIMATE) : null);
  if (gap === null || OTHER_SUM.test(gap) || OTHER_WORK.test(lead.slice(-gap.length - 70))) {
    return null;
  }
  const text = word + after;
  const amounts = readAmounts(text, lead);
  if (!amounts || OTHER_SUM_FOLLOWS.test(text.slice(amounts.length))) {
    return null;
  }
  const {lowUsd, highUsd, length} = amounts;
  const isRange = lowUsd !== null && highUsd !== null && lowUsd < highUsd;
  const isReplaced = CHANGE.test(lead) && /\bfrom (?:between )?$/i.test(lead);
  // Experience rules also name a "construction cost", so a lone figure must be called an estimate.
  const isVague = !isRange && (gap.length > 70 || !CALLED_AN_ESTIMATE.test(lead));
  if (isReplaced || isVague) {
    return null;
  }
  return {
    rank: (CHANGE.test(before) ? 4 : 0) + (afterMagnitude === null ? 0 : 2) + Number(isRange),
    fact: {
      lowUsd,
      highUsd,
      ...quoteOf(mention, mention.start + length, mention.start - gap.length - 1),
    },
  };
}

export function readValue(pages: Page[]): Facts['value'] {
  return strongest(readMentions(pages, SUM, readSum))?.fact ?? null;
}
