import type {Entry} from '../guide';
import type {Match} from './matcher';

const ANSWERS_FROM = 0.36;
const NEAR_TIE = 0.9;

/** The entry that answers, and a second one where it is nearly as likely to; none when the guide does not know. */
export function chooseEntries([best, next]: Match<Entry>[]): Entry[] {
  if (!best || best.score < ANSWERS_FROM) {
    return [];
  }
  const areRules = [best, next].every(
    match => match?.item.citation && match.item.subject !== 'refusals',
  );
  return next && areRules && next.score >= best.score * NEAR_TIE
    ? [best.item, next.item]
    : [best.item];
}
