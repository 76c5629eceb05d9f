import type {BidDetail} from '@bidfinder/core/api/documents';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {keptOnDevice} from '../cache/storedQueries';
import {request} from '../http/request';

const POLL_MS = 1500;

/** Asks again for as long as the server is reading the bid's documents. */
export function useBidDetail(noticeId: string): UseQueryResult<BidDetail> {
  return useQuery({
    queryKey: ['bid', noticeId],
    queryFn: () => request<BidDetail>({url: `/bids/${encodeURIComponent(noticeId)}`}),
    persister: keptOnDevice,
    refetchInterval: ({state}) =>
      state.data?.documents.some(({state: reading}) => reading === 'reading') && POLL_MS,
  });
}
