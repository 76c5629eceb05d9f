import {
  AdviserBookings,
  AdviserSlots,
  Bookings,
  OpenSlots,
  AdviserSlot,
  Booking,
  NewBooking,
  NewSlot,
} from '@bidfinder/core/api/scheduling';
import {NoContent, Uuid} from '@bidfinder/core/api/schema';
import {MINUTE_MS} from '@bidfinder/core/units/time';
import {Type} from '@sinclair/typebox';
import {eq} from 'drizzle-orm';
import {ADVISERS, type Api} from '../http/api';
import {repeatWhileServing} from '../http/background';
import {addressKey} from '../limits/per-address';
import type {Needs} from '../needs';
import {forgetPastNetworks} from './allowance';
import {findBookings, isInCareOf} from './booking-lists';
import {bookSlot, cancelBooking} from './bookings';
import {mailCancellations, type MailNeeds} from './cancellation-mail';
import {findAdviserSlots, findOpenSlots, publishSlot, withdrawSlot} from './slots';
import {bookings} from './tables';

const ById = Type.Object({id: Uuid});

function contractorRoutes(api: Api, services: Needs<'db' | 'clock' | 'settings'>): void {
  const {db, clock} = services;

  api.get(
    '/slots',
    {
      schema: {
        summary: 'Open call times, soonest first',
        response: {200: OpenSlots},
      },
    },
    async () => ({slots: await findOpenSlots(services)}),
  );

  api.post(
    '/bookings',
    {
      schema: {
        summary: 'Book a slot. Asking again for one that the caller holds gives 200',
        body: NewBooking,
        response: {200: Booking, 201: Booking},
      },
    },
    async (request, reply) => {
      const caller = {profileId: request.account.id, network: addressKey(request, 'bookings')};
      const {booking, isNew} = await bookSlot(services, caller, request.body);
      return reply.code(isNew ? 201 : 200).send(booking);
    },
  );

  api.get(
    '/bookings',
    {
      schema: {
        summary: "The caller's calls to come, and those of the last day",
        response: {200: Bookings},
      },
    },
    async ({account}) => ({
      bookings: await findBookings(db, eq(bookings.profileId, account.id), clock.now()),
    }),
  );

  api.delete(
    '/bookings/:id',
    {
      schema: {
        summary: 'Cancel a booking and reopen its slot',
        params: ById,
        response: {200: Booking},
      },
    },
    ({account, params}) =>
      cancelBooking(services, params.id, {
        by: 'contractor',
        allowed: eq(bookings.profileId, account.id),
      }),
  );
}

function adviserRoutes(api: Api, services: MailNeeds & Needs<'settings'>): void {
  const {db, clock, settings} = services;

  api.get(
    '/adviser/slots',
    {
      config: ADVISERS,
      schema: {
        summary: "The adviser's open and booked slots to come",
        response: {200: AdviserSlots},
      },
    },
    async ({account}) => ({slots: await findAdviserSlots(db, account.id, clock.now())}),
  );

  api.post(
    '/adviser/slots',
    {
      config: ADVISERS,
      schema: {summary: 'Publish a slot', body: NewSlot, response: {201: AdviserSlot}},
    },
    async ({account, body}, reply) =>
      reply.code(201).send(await publishSlot(db, account.id, body, clock.now())),
  );

  api.delete(
    '/adviser/slots/:id',
    {
      config: ADVISERS,
      schema: {
        summary: 'Withdraw a slot that nobody has booked',
        params: ById,
        response: {204: NoContent},
      },
    },
    async ({account, params}, reply) => {
      await withdrawSlot(db, account.id, params.id);
      return reply.code(204).send(null);
    },
  );

  api.get(
    '/adviser/bookings',
    {
      config: ADVISERS,
      schema: {
        summary: "Bookings, each with the contractor's trade, ZIP and registration progress",
        response: {200: AdviserBookings},
      },
    },
    async ({account}) => ({
      bookings: await findBookings(db, isInCareOf(account.id, settings), clock.now()),
    }),
  );

  api.delete(
    '/adviser/bookings/:id',
    {
      config: ADVISERS,
      schema: {
        summary: 'Cancel a booking and close its slot',
        params: ById,
        response: {200: Booking},
      },
    },
    async ({account, params}) => {
      const allowed = isInCareOf(account.id, settings);
      const booking = await cancelBooking(services, params.id, {by: 'adviser', allowed});
      // The adviser does not wait on the mail server.
      mailCancellations(services).catch(err =>
        services.log.warn({err}, 'Cancellations are not mailed yet'),
      );
      return booking;
    },
  );
}

export async function schedulingRoutes(
  api: Api,
  services: MailNeeds & Needs<'settings'>,
): Promise<void> {
  contractorRoutes(api, services);
  adviserRoutes(api, services);
  repeatWhileServing(api, 'mail cancellations', MINUTE_MS, () => mailCancellations(services));
  repeatWhileServing(api, 'forget networks', 10 * MINUTE_MS, () =>
    forgetPastNetworks(services.db, services.clock.now()),
  );
}
