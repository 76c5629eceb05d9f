import {inOrder, type Entry} from '@bidfinder/core/bids/entries';
import {FOLDS, type Arrangement, type Fold, type ListChoices} from '@bidfinder/core/bids/list';
import {matchesSearch} from '@bidfinder/core/bids/search';
import type {SavedCard} from '../../../features/saved/savedApi';

export type CardEntry = Entry & {bid: Partial<Pick<SavedCard, 'status' | 'sample'>>};

export type ListRow =
  | CardEntry
  | {kind: 'heading'; text: string}
  | {kind: 'fold'; fold: Fold; count: number; open: boolean}
  | {kind: 'empty'}
  | {kind: 'question'};

export const kindOf = (row: ListRow): string => ('bid' in row ? 'card' : row.kind);
export const keyOf = (row: ListRow): string =>
  'bid' in row ? row.bid.jobId : row.kind === 'fold' ? row.fold : row.kind;

/** One list, then the folds. With `asks`, the question follows the first job that depends on it. */
export function openRows(
  {shown, folded, firstUnasked}: Arrangement,
  unfolded: readonly Fold[],
  asks: boolean,
): ListRow[] {
  let rows: ListRow[] = shown.length > 0 ? [...shown] : [{kind: 'empty'}];
  if (asks && firstUnasked) {
    rows.splice(shown.indexOf(firstUnasked) + 1, 0, {kind: 'question'});
  }
  for (const fold of FOLDS.filter(name => folded[name].length > 0)) {
    const open = unfolded.includes(fold);
    rows.push({kind: 'fold', fold, count: folded[fold].length, open});
    rows = open ? rows.concat(folded[fold]) : rows;
  }
  return rows;
}

/** Saved jobs show at any distance, and stay after they close. */
export function savedRows(
  saved: Entry<SavedCard>[],
  {search, sort}: ListChoices,
  now: number,
): ListRow[] {
  const found = inOrder(saved.filter(matchesSearch(search)), sort);
  const isOpen = ({bid, dueAt}: Entry<SavedCard>): boolean =>
    bid.status === 'active' && dueAt > now;
  const over = found.filter(entry => !isOpen(entry));
  return found.length === 0
    ? [{kind: 'empty'}]
    : [
        ...found.filter(isOpen),
        ...(over.length > 0 ? [{kind: 'heading', text: 'No longer open'} as const, ...over] : []),
      ];
}
