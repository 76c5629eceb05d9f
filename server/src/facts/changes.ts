import {backward, sentenceOf, type Mention} from './mentions';

export const CHANGE =
  /\b(?:chang(?:e[ds]?|ing)|extend(?:s|ed|ing)?|extension|re-?schedul\w+|postpon\w+|mov(?:e[ds]?|ing)|revis(?:e[ds]?|ing)|updat(?:e[ds]?|ing)|correct(?:s|ed|ion)|amend(?:s|ed)|(?:in|de)creas(?:e[ds]?|ing)|reduc(?:e[ds]?|ing)|re-?opened|is now)\b/i;

const AMENDMENT_NOTE =
  /\b(?:amendment|update|modification)\b[ #:]*(?:no\.? ?)?[a-z]?\d|\bthis amendment\b/i;

/** Whether a mention amends what the same text says elsewhere. Notices keep their old words. */
export function isChange(mention: Mention): boolean {
  return CHANGE.test(sentenceOf(mention)) || AMENDMENT_NOTE.test(backward(mention, 160));
}

/** Of dates that a text gives for one event: the latest of the amended ones, or else the first. */
export function standingDate<T extends {day: string; changed: boolean}>(
  readings: T[],
): T | undefined {
  const amended = readings.filter(({changed}) => changed);
  return amended.sort((a, b) => b.day.localeCompare(a.day))[0] ?? readings[0];
}

/** The first of the readings that rank highest. */
export function strongest<T extends {rank: number}>(readings: T[]): T | undefined {
  return readings.toSorted((a, b) => b.rank - a.rank)[0];
}
