import type {Arrangement} from '@bidfinder/core/bids/list';
import {tradeInSentence} from '@bidfinder/core/profile/trades';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type {ReactElement, ReactNode} from 'react';
import {useContractor} from '../../../features/profile/contractor';
import {countOf} from '../../../utils/plural';
import {IconButton} from '../../ui/IconButton';
import {TabHeader} from '../../ui/TabHeader';

type Props = {
  arranged: Arrangement | undefined;
  /** Set while only saved bids show. */
  savedCount: number | null;
  onToggleSaved: () => void;
  children: ReactNode;
};

function countBids(arranged: Arrangement | undefined, trade: string): string {
  if (!arranged) {
    return `Open ${trade} bids`;
  }
  const {matched, related} = arranged;
  const count = countOf(matched.length, `${trade} bid`);
  if (related.length === 0) {
    return count;
  }
  return matched.length === 0
    ? countOf(related.length, `likely ${trade} bid`)
    : `${count} +\u00a0${related.length}\u00a0likely`;
}

export function ListHeading({arranged, savedCount, onToggleSaved, children}: Props): ReactElement {
  const {trade, city, state, radiusMiles} = useContractor();
  const savedOnly = savedCount !== null;
  const range = radiusMiles === null ? 'at any distance from' : `within ${radiusMiles} miles of`;
  return (
    <TabHeader
      title={
        savedOnly ? countOf(savedCount, 'saved bid') : countBids(arranged, tradeInSentence(trade))
      }
      subtitle={
        savedOnly ? 'kept on this device for offline use' : `${range} ${city},\u00a0${state}`
      }
      aside={
        <IconButton
          icon={Bookmark}
          ink="onAccent"
          filled={savedOnly}
          label={savedOnly ? 'Show all bids' : 'Show saved bids'}
          onPress={onToggleSaved}
        />
      }>
      {children}
    </TabHeader>
  );
}
