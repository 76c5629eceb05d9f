import type {
  Bookings,
  OpenSlots,
  Booking,
  NewBooking,
  OpenSlot,
} from '@bidfinder/core/api/scheduling';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {queryClient} from '../cache/queryClient';
import {changeStored, keptOnDevice} from '../cache/storedQueries';
import {request} from '../http/request';

const BOOKINGS_KEY = ['bookings'];
const REFRESH_MS = 30_000;

/** `slots` is undefined unless the server has just given them, since an old list offers times that are gone. */
export function useOpenSlots(): {slots: OpenSlot[] | undefined; query: UseQueryResult<OpenSlot[]>} {
  const query = useQuery({
    queryKey: ['slots'],
    queryFn: async () => (await request<OpenSlots>({url: '/slots'})).slots,
    refetchOnMount: 'always',
    refetchInterval: REFRESH_MS,
  });
  const outOfDate = query.isFetching && Date.now() - query.dataUpdatedAt > 2 * REFRESH_MS;
  const fresh = query.isSuccess && query.isFetchedAfterMount && !outOfDate;
  return {slots: fresh ? query.data : undefined, query};
}

/** Kept on the device, so that a meeting link can be found offline. */
export function useBookings(): UseQueryResult<Booking[]> {
  return useQuery({
    queryKey: BOOKINGS_KEY,
    queryFn: async () => (await request<Bookings>({url: '/bookings'})).bookings,
    persister: keptOnDevice,
    refetchInterval: REFRESH_MS,
  });
}

async function keep(booking: Booking): Promise<Booking> {
  await changeStored<Booking[]>(BOOKINGS_KEY, (bookings = []) =>
    [...bookings.filter(({id}) => id !== booking.id), booking].sort((a, b) =>
      a.startAt.localeCompare(b.startAt),
    ),
  );
  void queryClient.invalidateQueries({queryKey: BOOKINGS_KEY});
  return booking;
}

/** Safe to retry: the server answers a repeat with the booking that it already made. */
export function bookSlot(data: NewBooking): Promise<Booking> {
  return request<Booking>({method: 'post', url: '/bookings', data}).then(keep);
}

export function cancelBooking(id: string): Promise<Booking> {
  return request<Booking>({method: 'delete', url: `/bookings/${id}`}).then(keep);
}
