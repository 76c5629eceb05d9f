import {
  inOrder,
  matchesSearch,
  type Arrangement,
  type Entry,
  type ListChoices,
} from '@bidfinder/core/bids/list';
import {tradeInSentence, type Trade} from '@bidfinder/core/profile/trades';
import type {SavedCard} from '../../../features/saved/savedApi';

export type CardEntry = Entry & {bid: Partial<Pick<SavedCard, 'status' | 'sample'>>};

export type ListRow =
  CardEntry | {kind: 'heading'; text: string} | {kind: 'fold'; count: number} | {kind: 'empty'};

export const kindOf = (row: ListRow): string => ('bid' in row ? 'card' : row.kind);
export const keyOf = (row: ListRow): string => ('bid' in row ? row.bid.jobId : row.kind);

const under = (text: string, entries: CardEntry[]): ListRow[] =>
  entries.length > 0 ? [{kind: 'heading', text}, ...entries] : [];

export function openRows(
  {matched, related, otherWork}: Arrangement,
  trade: Trade,
  unfolded: boolean,
): ListRow[] {
  const work = trade === 'general' ? 'building work' : tradeInSentence(trade);
  return [
    ...(matched.length + related.length === 0 ? [{kind: 'empty'} as const] : matched),
    ...under(`Likely ${work}, filed under another code`, related),
    ...(otherWork.length > 0 ? [{kind: 'fold', count: otherWork.length} as const] : []),
    ...(unfolded ? otherWork : []),
  ];
}

/** Saved jobs show at any distance, and stay after they close. */
export function savedRows(
  saved: Entry<SavedCard>[],
  {search, sort}: ListChoices,
  now: number,
): ListRow[] {
  const isFound = matchesSearch(search);
  const found = inOrder(
    saved.filter(({bid}) => isFound(bid)),
    sort,
  );
  const isOpen = ({bid, dueAt}: Entry<SavedCard>): boolean =>
    bid.status === 'active' && dueAt > now;
  return found.length === 0
    ? [{kind: 'empty'}]
    : [
        ...found.filter(isOpen),
        ...under(
          'No longer open',
          found.filter(entry => !isOpen(entry)),
        ),
      ];
}
