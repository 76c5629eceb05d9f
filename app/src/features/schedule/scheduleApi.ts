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
import {codeOf} from '../http/RequestError';

const BOOKINGS_KEY = ['bookings'];
const REFRESH_MS = 30_000;

const fetchSlots = async (): Promise<OpenSlot[]> =>
  (await request<OpenSlots>({url: '/slots'})).slots;
const fetchBookings = async (): Promise<Booking[]> =>
  (await request<Bookings>({url: '/bookings'})).bookings;

/** `slots` is undefined unless the server has just given them, since an old list offers times that are gone. */
export function useOpenSlots(): {slots: OpenSlot[] | undefined; query: UseQueryResult<OpenSlot[]>} {
  const query = useQuery({
    queryKey: ['slots'],
    queryFn: fetchSlots,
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
    queryFn: fetchBookings,
    persister: keptOnDevice,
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

/** Another adviser's slot at this time: the one that an earlier try has booked, or else an open one. */
async function otherSlotAt(startAt: string): Promise<string | undefined> {
  const held = (await fetchBookings()).find(
    call => call.startAt === startAt && call.status === 'booked',
  );
  return held?.slotId ?? (await fetchSlots()).find(slot => slot.startAt === startAt)?.id;
}

/** A contractor picks a time, not an adviser. Safe to retry: the server answers a repeat with the booking that it already made. */
export async function bookTime({
  startAt,
  ...wanted
}: NewBooking & {startAt: string}): Promise<Booking> {
  const book = (slotId: string) =>
    request<Booking>({method: 'post', url: '/bookings', data: {...wanted, slotId}}).then(keep);
  return book(wanted.slotId).catch(async error => {
    const other = codeOf(error) === 'slot_taken' && (await otherSlotAt(startAt));
    return other ? book(other) : Promise.reject(error);
  });
}

export function cancelBooking(id: string): Promise<Booking> {
  return request<Booking>({method: 'delete', url: `/bookings/${id}`}).then(keep);
}
