import type {Bid} from '@bidfinder/core/api/bids';
import {useEffect} from 'react';
import {remember} from '../../store/deviceStore';
import {listSlice} from '../../store/listSlice';
import {findCachedBid} from '../bids/bidsApi';
import {queryClient} from '../cache/queryClient';

/** Keeps the Bids list in step with an open bid. */
export function useListUpkeep({jobId, noticeId, postedAt, valueUsd}: Bid): void {
  useEffect(() => {
    // An effect that follows a tap runs before the first frame, and this can wait.
    setTimeout(() => remember(listSlice.actions.opened({jobId, postedAt})));
  }, [jobId, postedAt]);

  // On leaving, a value that was only just read from the documents goes on the card.
  useEffect(
    () => () => {
      const listed = findCachedBid(noticeId);
      if (listed && listed.valueUsd !== valueUsd) {
        void queryClient.invalidateQueries({queryKey: ['bids']});
      }
    },
    [noticeId, valueUsd],
  );
}
