import type {KnownBid, Situation} from '@bidfinder/core/bids/known-bid';
import type {ReactElement} from 'react';
import {useBid, type BidState} from '../../../features/bidDetail/useBid';
import {useSituation} from '../../../features/bidDetail/useSituation';
import {Page} from '../../ui/Page';
import {TopBar} from '../../ui/TopBar';
import {Waiting} from '../../ui/Waiting';

type Render = (situation: Situation, state: BidState) => ReactElement;
type Props = {noticeId: string; title: string; children: Render};

function Known({
  bid,
  state,
  render,
}: {
  bid: KnownBid;
  state: BidState;
  render: Render;
}): ReactElement {
  return render(useSituation(bid), state);
}

/** The frame of every screen about one bid: it waits until at least the bid's card is known. */
export function WithBid({noticeId, title, children}: Props): ReactElement {
  const state = useBid(noticeId);
  return state.bid ? (
    <Known bid={state.bid} state={state} render={children} />
  ) : (
    <Page header={<TopBar title={title} />}>
      <Waiting query={state.query} />
    </Page>
  );
}
