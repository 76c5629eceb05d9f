import type {Bid} from '@bidfinder/core/api/bids';
import {lastEventAt} from '@bidfinder/core/bids/news';
import {useEffect} from 'react';
import {remember} from '../../store/deviceStore';
import {listSlice} from '../../store/listSlice';
import {findCachedBid} from '../bids/bidsApi';
import {queryClient} from '../cache/queryClient';

const readFromText = ({valueUsd, whoMayBid, mandatoryVisitOn, deadlineWithdrawn}: Bid): string =>
  [valueUsd, whoMayBid, mandatoryVisitOn, deadlineWithdrawn || ''].join();

/** Keeps the Bids list in step with an open bid. */
export function useListUpkeep(bid: Bid): void {
  const {jobId, noticeId} = bid;
  const read = readFromText(bid);
  const upTo = lastEventAt(bid);
  useEffect(() => {
    // An effect that follows a tap runs before the first frame, and this can wait.
    setTimeout(() => remember(listSlice.actions.opened({jobId, upTo})));
  }, [jobId, upTo]);

  // On leaving, what was only just read from the documents goes on the card.
  useEffect(
    () => () => {
      const listed = findCachedBid(noticeId);
      if (listed && readFromText(listed) !== read) {
        void queryClient.invalidateQueries({queryKey: ['bids']});
      }
    },
    [noticeId, read],
  );
}
