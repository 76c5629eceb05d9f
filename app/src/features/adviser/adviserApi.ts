import type {ReportedAnswers} from '@bidfinder/core/api/coach';
import type {AdviserBookings, AdviserSlots, NewSlot} from '@bidfinder/core/api/scheduling';
import {readMeetingUrl} from '@bidfinder/core/scheduling/scheduling';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {AxiosRequestConfig} from 'axios';
import {queryClient} from '../cache/queryClient';
import {request} from '../http/request';
import {codeOf, statusOf} from '../http/RequestError';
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
    refetchOnMount: 'always',
  });
}

/** A refusal also refreshes the lists: it usually means that they were out of date. */
function change(config: AxiosRequestConfig): Promise<unknown> {
  return adviserRequest(config).finally(() => {
    void queryClient.invalidateQueries({queryKey: ['adviser']});
  });
}

/** After a lost reply, the slot that a second try overlaps is the first try's own. */
export const publishSlot = (data: NewSlot): Promise<unknown> =>
  change({method: 'post', url: '/adviser/slots', data}).catch(async error => {
    const {slots} =
      codeOf(error) === 'overlap'
        ? await adviserRequest<AdviserSlots>({url: '/adviser/slots'})
        : {slots: []};
    const meetingUrl = readMeetingUrl(data.meetingUrl);
    return (
      slots.find(slot => slot.startAt === data.startAt && slot.meetingUrl === meetingUrl) ??
      Promise.reject(error)
    );
  });

export const withdrawSlot = (id: string): Promise<unknown> =>
  change({method: 'delete', url: `/adviser/slots/${id}`});

export const cancelAsAdviser = (id: string): Promise<unknown> =>
  change({method: 'delete', url: `/adviser/bookings/${id}`});
