import type {ReactElement} from 'react';
import {BidPage} from '../../../components/Contractor/Bid/BidPage';
import {WithBid} from '../../../components/Contractor/Bid/WithBid';
import type {ScreenProps} from '../../../types/routes';

export function BidScreen({route: {params}}: ScreenProps<'Bid'>): ReactElement {
  return (
    <WithBid key={params.noticeId} noticeId={params.noticeId} title="Bid">
      {(situation, state) => <BidPage situation={situation} state={state} params={params} />}
    </WithBid>
  );
}
