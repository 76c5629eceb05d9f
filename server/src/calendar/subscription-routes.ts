import {randomBytes} from 'node:crypto';
import {NoContent} from '@bidfinder/core/api/schema';
import {CalendarAddress} from '@bidfinder/core/api/updates';
import {DAY_MS} from '@bidfinder/core/units/time';
import {Type} from '@sinclair/typebox';
import {and, desc, eq, gt, sql} from 'drizzle-orm';
import type {Db} from '../database/database';
import type {Library} from '../documents/library';
import type {Feed} from '../feed/feed';
import {PUBLIC, type Api} from '../http/api';
import {notFound} from '../http/errors';
import {publicUrlOf, requirePublicUrl} from '../http/public-url';
import {requireJob} from '../jobs/job-store';
import {jobs} from '../jobs/tables';
import type {Needs} from '../needs';
import {lockProfile} from '../profiles/profiles';
import {hasPublicUrl} from '../runtime/settings';
import {savedBids} from '../saved/tables';
import {findBookings} from '../scheduling/booking-lists';
import {bookings} from '../scheduling/tables';
import {bidEntries, callEntry, toCalendar, type Entry} from './entries';
import {calendarAddresses} from './tables';

type SubscriptionNeeds = Needs<'db' | 'clock' | 'settings'> & {library: Library; feed: Feed};

const SHOWN_AFTER_CLOSING_MS = 30 * DAY_MS;

/** A calendar service fetches this, so it has no word from a file that the contractor added. */
async function entriesOf(
  {db, clock, library, feed}: SubscriptionNeeds,
  profileId: string,
): Promise<Entry[]> {
  const now = clock.now();
  const saved = await db
    .select({noticeId: sql<string>`${jobs.card}::json->>'noticeId'`})
    .from(savedBids)
    .innerJoin(jobs, eq(jobs.id, savedBids.jobId))
    .where(
      and(
        eq(savedBids.profileId, profileId),
        eq(jobs.sample, feed.sample),
        gt(jobs.deadlineAt, new Date(now.getTime() - SHOWN_AFTER_CLOSING_MS)),
      ),
    )
    .orderBy(jobs.deadlineAt, jobs.id);
  const entries = (await findBookings(db, eq(bookings.profileId, profileId), now)).map(callEntry);
  for (const {noticeId} of saved) {
    entries.push(...bidEntries(await library.detailOf(await requireJob(db, noticeId), null)));
  }
  return entries;
}

const withdrawAddresses = (db: Db, profileId: string) =>
  db.delete(calendarAddresses).where(eq(calendarAddresses.profileId, profileId));

export async function subscriptionRoutes(api: Api, services: SubscriptionNeeds): Promise<void> {
  const {db, clock, settings} = services;
  const urlOf = (secret: string): string =>
    `${publicUrlOf(api, settings)}/calendar/${secret}/dates.ics`;

  api.get(
    '/calendar',
    {schema: {summary: "The address of the caller's calendar", response: {200: CalendarAddress}}},
    async ({account}) => {
      const [newest] = await db
        .select()
        .from(calendarAddresses)
        .where(eq(calendarAddresses.profileId, account.id))
        .orderBy(desc(calendarAddresses.made));
      return {url: newest && hasPublicUrl(settings) ? urlOf(newest.secret) : null};
    },
  );

  api.post(
    '/calendar',
    {
      schema: {
        summary: 'Make a calendar address. Any earlier one stops working.',
        response: {200: CalendarAddress},
      },
    },
    async ({account}) => {
      requirePublicUrl(settings);
      const secret = randomBytes(24).toString('base64url');
      await db.transaction(async tx => {
        await lockProfile(tx, account.id);
        await withdrawAddresses(tx, account.id);
        await tx.insert(calendarAddresses).values({secret, profileId: account.id});
      });
      return {url: urlOf(secret)};
    },
  );

  api.delete(
    '/calendar',
    {schema: {summary: 'End the calendar address', response: {204: NoContent}}},
    async ({account}, reply) => {
      await withdrawAddresses(db, account.id);
      return reply.code(204).send(null);
    },
  );

  api.get(
    '/calendar/:secret/dates.ics',
    {
      config: PUBLIC,
      schema: {
        summary: 'The dates of saved jobs and booked calls, as an iCalendar feed',
        params: Type.Object({secret: Type.String({pattern: '^[\\w-]{1,64}$'})}),
      },
    },
    async (request, reply) => {
      const [address] = await db
        .select()
        .from(calendarAddresses)
        .where(eq(calendarAddresses.secret, request.params.secret));
      if (!address) {
        throw notFound('calendar');
      }
      const entries = await entriesOf(services, address.profileId);
      const calendar = await toCalendar(entries, clock.now(), 'Federal Bid Finder');
      return reply.type('text/calendar; charset=utf-8').send(calendar);
    },
  );
}
