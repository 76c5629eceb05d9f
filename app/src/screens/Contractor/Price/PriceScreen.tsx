import type {ReactElement} from 'react';
import {WithBid} from '../../../components/Contractor/Bid/WithBid';
import {PricePage} from '../../../components/Contractor/Price/PricePage';
import type {ScreenProps} from '../../../types/routes';

export function PriceScreen({route: {params}}: ScreenProps<'Price'>): ReactElement {
  return (
    <WithBid noticeId={params.noticeId} title="What should I charge?">
      {situation => <PricePage situation={situation} firstTab={params.tab} />}
    </WithBid>
  );
}
