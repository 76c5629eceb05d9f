import type {Bid} from '@bidfinder/core/api/bids';
import type {BidDetail} from '@bidfinder/core/api/documents';
import type {UseQueryOptions} from '@tanstack/react-query';
import {queryClient} from '../cache/queryClient';
import {keptOnDevice} from '../cache/storedQueries';
import {request} from '../http/request';

export const DETAIL_KEY = 'bid';

const FRESH_MS = 30_000;
const POLL_MS = 1500;
const POLL_AFTER_FAILURE_MS = 15_000;

/** A job and the version of it that the phone has heard of. */
export type Version = Pick<Bid, 'jobId' | 'noticeId'> & Partial<Pick<Bid, 'postedAt'>>;

export function isBeingRead(detail: BidDetail | undefined): boolean {
  return detail?.documents.some(({state}) => state === 'reading') ?? false;
}

export function isBehind(detail: BidDetail, {noticeId, postedAt = ''}: Version): boolean {
  const knowsOf = [detail, ...detail.amendments].some(version => version.noticeId === noticeId);
  return !knowsOf && postedAt >= detail.postedAt;
}

/** Kept by job, so the copy outlives an amendment. It is asked for again while the server reads the documents. */
export function detailQuery(version: Version): UseQueryOptions<BidDetail> {
  return {
    queryKey: [DETAIL_KEY, version.jobId],
    queryFn: () => request<BidDetail>({url: `/bids/${encodeURIComponent(version.noticeId)}`}),
    persister: keptOnDevice,
    staleTime: ({state}) => (state.data && isBehind(state.data, version) ? 0 : FRESH_MS),
    refetchInterval: ({state}) =>
      isBeingRead(state.data) && (state.error ? POLL_AFTER_FAILURE_MS : POLL_MS),
  };
}

/** The key's job id and the newest version, for a notice whose detail is in memory. */
export function findLoadedVersion(noticeId: string): Version | undefined {
  const [key] =
    queryClient
      .getQueriesData<BidDetail>({queryKey: [DETAIL_KEY]})
      .find(([, detail]) => detail?.noticeId === noticeId) ?? [];
  return key && {jobId: String(key[1]), noticeId};
}
