import type {ReportedAnswers} from '@bidfinder/core/api/coach';
import type {AdviserBookings, AdviserSlots, NewSlot} from '@bidfinder/core/api/scheduling';
import {MINUTE_MS} from '@bidfinder/core/units/time';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {AxiosRequestConfig} from 'axios';
import {queryClient} from '../cache/queryClient';
import {request} from '../http/request';
import {statusOf} from '../http/RequestError';
import {PROFILE_KEY} from '../profile/profileApi';

type Lists = AdviserBookings & AdviserSlots & ReportedAnswers;

/** A 403 means that the role was taken away, and a fresh profile then closes the console. */
function adviserRequest<Reply>(config: AxiosRequestConfig): Promise<Reply> {
  return request<Reply>(config).catch(error => {
    if (statusOf(error) === 403) {
      void queryClient.invalidateQueries({queryKey: PROFILE_KEY});
    }
    throw error;
  });
}

/** Never kept on the device, since the lists hold contractors' details. */
export function useAdviserList<Name extends keyof Lists>(name: Name): UseQueryResult<Lists[Name]> {
  return useQuery({
    queryKey: ['adviser', name],
    queryFn: async () => (await adviserRequest<Lists>({url: `/adviser/${name}`}))[name],
    refetchInterval: MINUTE_MS,
  });
}

/** A refusal also refreshes the lists: it usually means that they were out of date. */
function change(config: AxiosRequestConfig): Promise<unknown> {
  return adviserRequest(config).finally(() => {
    void queryClient.invalidateQueries({queryKey: ['adviser']});
  });
}

export const publishSlot = (data: NewSlot): Promise<unknown> =>
  change({method: 'post', url: '/adviser/slots', data});

export const withdrawSlot = (id: string): Promise<unknown> =>
  change({method: 'delete', url: `/adviser/slots/${id}`});

export const cancelAsAdviser = (id: string): Promise<unknown> =>
  change({method: 'delete', url: `/adviser/bookings/${id}`});
