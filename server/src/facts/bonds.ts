import type {Facts} from '@bidfinder/core/api/facts';
import {readAmounts} from '../text/amount-ranges';
import {isChange, strongest} from './changes';
import {quoteOf, readMentions, sentenceOf, type Mention, type Page, type Quoted} from './mentions';

const SURETY = /\bbond(?:s|ing)?\b|guarant(?:ee|y)\b/gi;
const FINAL_BOND = /\b(?:performance|payment)(?: \(p&p\))? $/i;
const BID_BOND =
  /\b(?:bid|offer|proposal) $|\bbid,? (?:and )?(?:performance|payment),? (?:(?:and|&) \w+ )?$/i;

/** Unmarked form boxes, clause titles and requests for proof of capacity state no requirement. */
const NO_STATEMENT =
  /\bis,? is not\b|\bany required\b|\byes no\b|\b(?:if|when|where|as) (?:applica|required|necessary)|\bmay (?:be required|require)|\b(?:can|able to|ability to|capable of|capability to) (?:obtain|provid|furnish|secur)|\b(?:letter|capacity|limits)\b|\bfailure to\b|\bpremiums?\b|\bwhether\b|\?/i;
const DENIED_BEFORE =
  /\b(?:no|not require|nor|waives?|waived) (?:(?:an?|the|bid|offer|performance|payment|bonds?|guarantee|and|or|requirement for),? ){1,7}$/i;
const DENIED_AFTER =
  /^(?:[^.;]{0,50}?\b(?:(?:is|are|will|shall) not (?:be )?(?:required|needed)|(?:is|are|been) waived)|:? (?:not required|none|n\/a)\b|(?: required)?: no\b)/i;
const DEMANDED_BEFORE =
  /\b(?:(?:shall|must|required to|will need to) (?:also )?(?:furnish|provide|submit|include|obtain|post)|requires?|accompanied by)\b[^.;]{0,70}$/i;
const DEMANDED_AFTER =
  /^(?:[^;]{0,110}?\b(?:(?:is|are|be) (?:also )?required?|(?:shall|must) (?:be (?:furnished|provided|submitted|included)|accompany))\b|:? required\b(?!:? ?no))/i;
const PRICE_CONDITION =
  /\b(?:exceed(?:s|ing)?|over|above|greater than|more than|excess of) (?=\$)|\bunless\b[^$]{0,50}(?=\$[\d,.]+ or less)/i;
const OTHER_CONDITION = /\b(?:if(?! awarded| selected)|in the event|whenever)\b/i;
const PERCENT = /(?<![\d.])(\d{1,2}(?:\.\d)?)\)? ?(?:%|percent)/i;
const CLAUSE_AMOUNT =
  /^ (?:shall|must|will) be (?:in the amount of |at least )?[a-z _(]{0,12}\d{1,2}\)?[ _]{0,6}(?:%|percent)/i;

type Demand = {required: boolean; aboveUsd?: number};

function readDemand(mention: Mention): Demand | null {
  const {before, after} = mention;
  const sentence = sentenceOf(mention);
  if (NO_STATEMENT.test(before.slice(-90) + after.slice(0, 90))) {
    return null;
  }
  const condition = PRICE_CONDITION.exec(sentence);
  const isDemanded = DEMANDED_BEFORE.test(before) || DEMANDED_AFTER.test(after);
  const denial = DENIED_AFTER.exec(after)?.[0];
  if (DENIED_BEFORE.test(before) || (denial && !/\b(?:is|are|be) required/i.test(denial))) {
    // "Not required under $35,000" leaves the question open.
    return sentence.includes('$') ? null : {required: false};
  }
  if (!isDemanded && !CLAUSE_AMOUNT.test(after)) {
    return null;
  }
  const price = condition && readAmounts(sentence.slice(condition.index + condition[0].length), '');
  const aboveUsd = price?.lowUsd ?? price?.highUsd;
  if (aboveUsd) {
    return {required: true, aboveUsd};
  }
  return OTHER_CONDITION.test(before) ? null : {required: true};
}

export function readBonds(pages: Page[]): Pick<Facts, 'bonds' | 'bidGuarantee'> {
  const statements = readMentions(pages, SURETY, mention => {
    const isFinal = /^bond/i.test(mention.word) && FINAL_BOND.test(mention.before);
    const isBid = BID_BOND.test(mention.before);
    const demand = isFinal || isBid ? readDemand(mention) : null;
    return demand && {mention, isFinal, isBid, demand, rank: isChange(mention) ? 2 : 0};
  });
  const quoted = (mention: Mention): Quoted =>
    quoteOf(mention, mention.end + Math.min(mention.after.length, 200));
  const guarantees = statements
    .filter(({isBid}) => isBid)
    .map(({mention, demand, isFinal, rank}) => {
      const own = `${mention.before.slice(-25)} ${mention.after.slice(0, 120)}`;
      const written = demand.required && !isFinal ? PERCENT.exec(own)?.[1] : undefined;
      const percent = written ? Number(written) : null;
      return {
        rank: rank + Number(percent !== null),
        fact: {...demand, percent, ...quoted(mention)},
      };
    });
  const bond = strongest(statements.filter(({isFinal}) => isFinal));
  return {
    bonds: bond ? {...bond.demand, ...quoted(bond.mention)} : null,
    bidGuarantee: strongest(guarantees)?.fact ?? null,
  };
}
