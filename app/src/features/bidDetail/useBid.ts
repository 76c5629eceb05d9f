import type {BidDetail} from '@bidfinder/core/api/documents';
import type {KnownBid} from '@bidfinder/core/bids/known-bid';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useMemo, useState} from 'react';
import {findCachedBid} from '../bids/bidsApi';
import {findLoadedThread} from '../coach/coachApi';
import {useSavedBids, type SavedCard} from '../saved/savedApi';
import {detailQuery, findLoadedVersion, isBehind} from './bidDetailApi';

export type BidState = {
  /** undefined until a card or the detail is at hand. */
  bid: KnownBid | undefined;
  detail: BidDetail | undefined;
  /** The kept detail is from before an amendment that the card already shows. */
  behind: boolean;
  query: UseQueryResult<BidDetail>;
};

function findListedCard(noticeId: string): SavedCard | undefined {
  const listed = findCachedBid(noticeId);
  return listed && {...listed, status: 'active'};
}

/** The best that the phone has on a bid: its card at once, then its kept or fetched detail. */
export function useBid(noticeId: string): BidState {
  const saved = useSavedBids();
  // Settled once, because a list that refreshes under the page may drop this version's id.
  const [{card, version}] = useState(() => {
    const known = findListedCard(noticeId) ?? saved.find(bid => bid.noticeId === noticeId);
    const jobId = findLoadedThread(noticeId)?.jobId ?? noticeId;
    return {card: known, version: known ?? findLoadedVersion(noticeId) ?? {jobId, noticeId}};
  });
  const query = useQuery(detailQuery(version));
  const detail = query.data;
  const behind = detail !== undefined && isBehind(detail, version);
  const bid = useMemo(() => {
    if (!detail) {
      return card && {...card, facts: null, amendments: []};
    }
    return behind ? {...detail, ...card} : detail;
  }, [card, detail, behind]);
  return {bid, detail, behind, query};
}
