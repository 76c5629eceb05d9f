import type {ReactElement} from 'react';
import {WithBid} from '../../../components/Contractor/Bid/WithBid';
import {ScorecardHistory} from '../../../components/Contractor/Scorecard/ScorecardHistory';
import type {ScreenProps} from '../../../types/routes';

export function ScorecardHistoryScreen({route}: ScreenProps<'ScorecardHistory'>): ReactElement {
  return (
    <WithBid noticeId={route.params.noticeId} title="Scorecard">
      {situation => <ScorecardHistory situation={situation} />}
    </WithBid>
  );
}
