import {NoticeId} from '@bidfinder/core/api/schema';
import {Type} from '@sinclair/typebox';
import type {Library} from '../documents/library';
import {PUBLIC, type Api} from '../http/api';
import {requireJob} from '../jobs/job-store';
import type {Needs} from '../needs';
import {bidEntries, toCalendar} from './entries';

export async function calendarRoutes(
  api: Api,
  {db, clock, library}: Needs<'db' | 'clock'> & {library: Library},
): Promise<void> {
  api.get(
    '/bids/:noticeId/calendar.ics',
    {
      config: PUBLIC,
      schema: {
        summary: "A bid's dates as an iCalendar file",
        params: Type.Object({noticeId: NoticeId}),
      },
    },
    async (request, reply) => {
      const bid = await library.detailOf(await requireJob(db, request.params.noticeId), null);
      const calendar = await toCalendar(bidEntries(bid), clock.now());
      return reply
        .type('text/calendar; charset=utf-8')
        .header('content-disposition', 'attachment; filename="bid-dates.ics"')
        .send(calendar);
    },
  );
}
