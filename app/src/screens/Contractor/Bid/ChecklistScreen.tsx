import type {ReactElement} from 'react';
import {WithBid} from '../../../components/Contractor/Bid/WithBid';
import {Checklist} from '../../../components/Contractor/Bid/Checklist';
import type {ScreenProps} from '../../../types/routes';

export function ChecklistScreen({route}: ScreenProps<'Checklist'>): ReactElement {
  return (
    <WithBid noticeId={route.params.noticeId} title="How to submit">
      {(situation, state) => <Checklist situation={situation} state={state} />}
    </WithBid>
  );
}
