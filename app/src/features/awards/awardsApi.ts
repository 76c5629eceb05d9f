import type {AwardList, JobAwards} from '@bidfinder/core/api/awards';
import type {Bid} from '@bidfinder/core/api/bids';
import type {Trade} from '@bidfinder/core/profile/trades';
import {HOUR_MS} from '@bidfinder/core/units/time';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {keptForADay, keptOnDevice} from '../cache/storedQueries';
import {request} from '../http/request';
import {PRICE_KEY} from '../price/wagesApi';
import {useContractor} from '../profile/contractor';

const MOST_NEARBY = 50;

/** A job's winner, and the awards of a trade around it. */
export function useJobAwards(
  {jobId, noticeId}: Pick<Bid, 'jobId' | 'noticeId'>,
  trade: Trade,
): UseQueryResult<JobAwards> {
  return useQuery({
    queryKey: [PRICE_KEY, jobId, 'awards', trade],
    queryFn: () =>
      request<JobAwards>({url: `/bids/${encodeURIComponent(noticeId)}/awards`, params: {trade}}),
    persister: keptOnDevice,
    // A job that has just been awarded must not wait an hour for its winner.
    staleTime: ({state}) => (state.data?.won.length ? HOUR_MS : 0),
    refetchInterval: HOUR_MS,
  });
}

/** The newest awards of a trade within the contractor's radius. */
export function useNearbyAwards(trade: Trade): UseQueryResult<AwardList> {
  const {lat, lon, radiusMiles} = useContractor();
  const params = {trade, lat, lon, radius: radiusMiles ?? 'any', limit: MOST_NEARBY};
  return useQuery({
    queryKey: ['awards', params],
    queryFn: () => request<AwardList>({url: '/awards', params}),
    persister: keptForADay,
    staleTime: HOUR_MS,
    refetchInterval: HOUR_MS,
  });
}
