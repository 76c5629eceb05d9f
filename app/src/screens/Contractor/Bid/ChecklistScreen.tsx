import type {ReactElement} from 'react';
import {Checklist} from '../../../components/Contractor/Bid/Checklist';
import {WithBid} from '../../../components/Contractor/Bid/WithBid';
import type {ScreenProps} from '../../../types/routes';

export function ChecklistScreen({route}: ScreenProps<'Checklist'>): ReactElement {
  return (
    <WithBid noticeId={route.params.noticeId} title="How to submit">
      {(situation, state) => <Checklist situation={situation} state={state} />}
    </WithBid>
  );
}
