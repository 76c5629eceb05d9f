import type {Bid} from '@bidfinder/core/api/bids';
import {describeAwardDay, describeWin} from '@bidfinder/core/pricing/award-words';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactElement} from 'react';
import {useJobAwards} from '../../../features/awards/awardsApi';
import {useTradeOfBid} from '../../../features/awards/useTradeOfBid';
import {ListRow} from '../../ui/ListRow';

type Props = {bid: Pick<Bid, 'jobId' | 'noticeId' | 'naicsCode'>; most?: number};

const MOST_WINNERS = 10;

/** Who won an awarded job, and for how much. It shows nothing until that is known. */
export function Winner({bid, most = MOST_WINNERS}: Props): ReactElement {
  const won = useJobAwards(bid, useTradeOfBid(bid)).data?.won ?? [];
  return (
    <>
      {won.slice(0, most).map(award => (
        <ListRow
          key={award.noticeId}
          icon={Trophy}
          tone="amber"
          label={`Awarded ${describeAwardDay(award)}${won.length > most ? `, one of ${won.length}` : ''}`}
          title={describeWin(award)}
        />
      ))}
    </>
  );
}
