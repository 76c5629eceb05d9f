import type {ReactElement} from 'react';
import {WithBid} from '../../../components/Contractor/Bid/WithBid';
import {ScorecardFlow} from '../../../components/Contractor/Scorecard/ScorecardFlow';
import type {ScreenProps} from '../../../types/routes';

export function ScorecardScreen({route}: ScreenProps<'Scorecard'>): ReactElement {
  return (
    <WithBid noticeId={route.params.noticeId} title="Scorecard">
      {situation => <ScorecardFlow situation={situation} />}
    </WithBid>
  );
}
