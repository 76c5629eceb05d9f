import type {BidDetail} from '@bidfinder/core/api/documents';
import type {BidWages} from '@bidfinder/core/api/wages';
import type {KnownBid} from '@bidfinder/core/bids/known-bid';
import {useQuery, type UseQueryOptions, type UseQueryResult} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {keptOnDevice} from '../cache/storedQueries';
import {request} from '../http/request';

/** Begins the key of each reply that is kept for a bid's price. The job's id comes next. */
export const PRICE_KEY = 'price';

const FRESH_MS = 5 * 60_000;
const POLL_MS = 2000;

export function wagesQuery({
  jobId,
  noticeId,
}: Pick<BidDetail, 'jobId' | 'noticeId'>): UseQueryOptions<BidWages> {
  return {
    queryKey: [PRICE_KEY, jobId, 'wages'],
    queryFn: () => request<BidWages>({url: `/bids/${encodeURIComponent(noticeId)}/wages`}),
    persister: keptOnDevice,
    staleTime: ({state}) => (state.data?.isReading ? 0 : FRESH_MS),
    refetchInterval: ({state}) => (state.data?.isReading && !state.error ? POLL_MS : FRESH_MS),
  };
}

/** Asked for again when the bid's documents change, as with an amendment or a file that the contractor adds. */
export function useWages(bid: KnownBid): UseQueryResult<BidWages> {
  const query = useQuery(wagesQuery(bid));
  const {refetch} = query;
  const readable = bid.documents?.flatMap(({id, state}) => (state === 'ready' ? id : [])).join();
  const lastReadable = useRef(readable);
  useEffect(() => {
    if (lastReadable.current !== undefined && lastReadable.current !== readable) {
      void refetch();
    }
    lastReadable.current = readable;
  }, [readable, refetch]);
  return query;
}
