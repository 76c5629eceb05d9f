import {findDates, type WrittenDate} from '../text/dates';
import {CHANGE} from './changes';

const ANOTHER_EVENT = /\b(?:proposal|quot|offer|bid|response|answer|question|closing|due date)/i;

/** The first date of a sentence, or the one that replaces it: "moved from X to Y" gives Y. */
export function statedDate(
  sentence: string,
  lead: string,
  postedAt: Date,
): {first: WrittenDate; stated: WrittenDate} | null {
  const [first, second] = findDates(sentence, postedAt);
  if (!first || !second) {
    return first ? {first, stated: first} : null;
  }
  const opening = sentence.slice(0, first.start);
  const between = sentence.slice(first.end, second.start);
  const movedFrom =
    /\bfrom\b/i.test(opening) && /\bto\b/i.test(between) && CHANGE.test(lead + opening);
  const movedOn = CHANGE.test(between) || /\bwill now\b/i.test(between);
  const isMoved = (movedFrom || movedOn) && !ANOTHER_EVENT.test(between);
  return {first, stated: isMoved ? second : first};
}
