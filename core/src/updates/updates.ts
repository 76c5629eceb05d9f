import type {Amendment} from '../api/bids';
import type {FirmDate} from '../bids/firm-dates';
import type {Stage} from '../bids/stages';
import {isSameVisit} from '../bids/visit-change';

export const UPDATE_KINDS = [
  'new_job',
  'changed',
  'date_near',
  'awarded',
  'cancelled',
  'renewal',
] as const;

/** Of new jobs, and as many again of the other kinds. */
export const MOST_UPDATES_LISTED = 200;
export const UPDATES_KEPT_DAYS = 60;

export type Change = Amendment['changes'][number];

/** One real thing that happened, the same for everyone who hears of it. */
export type Story =
  | {kind: 'new_job'; stage: Stage; wasListed: boolean}
  | {kind: 'changed'; changes: Change[]}
  | {kind: 'date_near'; date: FirmDate}
  | {kind: 'awarded' | 'cancelled'}
  | {kind: 'renewal'; endsOn: string};

/** In the order of telling. New wording alone is not among them. */
const WORTH_TELLING = ['stage', 'deadline', 'siteVisit', 'setAside', 'documents'] as const;

function isUndone({what, from, to}: Change): boolean {
  if (what === 'siteVisit' && from !== null && to !== null) {
    return isSameVisit(from, to);
  }
  // An equal count of files means that some were replaced.
  return from === to && what !== 'documents';
}

/** What a run of changes, oldest first, comes to: each thing once, from its first value to its last. */
export function sumOfChanges(changes: readonly Change[]): Change[] {
  return WORTH_TELLING.flatMap(what => {
    const steps = changes.filter(change => change.what === what);
    const sum = steps[0] && {what, from: steps[0].from, to: steps.at(-1)!.to};
    return sum && !isUndone(sum) ? [sum] : [];
  });
}
