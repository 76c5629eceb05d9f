import type {Facts} from '@bidfinder/core/api/facts';
import {strongest} from './changes';
import {quoteOf, readMentions, type Mention, type Page} from './mentions';

const WAGE_WORDS =
  /davis[ -]{1,3}bacon|construction wage rate|wage rates? (?:requirements \(|for )construction|service contract (?:act|labor standards)|(?:wage determination|general decision)/gi;
const DETERMINATION = /^(?:wage determination|general decision)$/i;
/** A determination's number shows its kind: CO20270012 for construction, 2015-5419 for services. */
const NUMBER = /^[^.]{0,25}?(?:No\.:? ?)?\b(?:([A-Z]{2}\d{6,8})|(?:19|20)\d\d-\d{4})\b/;

const LISTED_CLAUSE = /52\.222-\d+\b[^.]{0,60}$/;
const APPLIES_BEFORE =
  /\b(?:subject to|covered by|governed by|comply with|including|in accordance with|pay)\b[^.]{0,50}$/i;
const APPLIES_AFTER =
  /^[^.]{0,70}?\b(?:appl(?:y|ies)|(?:is|are|be) (?:applicable|required|included|attached|incorporated|in effect))\b|^(?: act)? (?:wages?|wd)\b/i;
const DOUBTED = /\b(?:not|exempt\w*|if|unless|when|whether|may)\b|\(applies to|\bcontracts\b/i;

type Reading = {rank: number; fact: NonNullable<Facts['wages']>};

function readLaw(mention: Mention): Reading | null {
  const {before, word, after} = mention;
  if (DOUBTED.test(before.slice(-70) + after.slice(0, 80))) {
    return null;
  }
  if (DETERMINATION.test(word)) {
    const number = NUMBER.exec(after);
    if (!number) {
      return null;
    }
    const law = number[1] ? 'construction' : 'service';
    return {rank: 0, fact: {law, ...quoteOf(mention, mention.end + number[0].length)}};
  }
  const applies = APPLIES_AFTER.exec(after);
  if (!applies && (LISTED_CLAUSE.test(before) || !APPLIES_BEFORE.test(before))) {
    return null;
  }
  const law = /^service/i.test(word) ? 'service' : 'construction';
  return {rank: 1, fact: {law, ...quoteOf(mention, mention.end + (applies?.[0].length ?? 0))}};
}

export function readWages(pages: Page[]): Facts['wages'] {
  return strongest(readMentions(pages, WAGE_WORDS, readLaw))?.fact ?? null;
}
