import {NoContent, NoticeId} from '@bidfinder/core/api/schema';
import {SavedBids} from '@bidfinder/core/api/scorecards';
import {Type} from '@sinclair/typebox';
import {and, eq} from 'drizzle-orm';
import type {Feed} from '../feed/feed';
import type {Api} from '../http/api';
import {requireJob} from '../jobs/job-store';
import type {Needs} from '../needs';
import {addOnce, type RowLimit} from '../profiles/owned-rows';
import {savedBidsOf} from './saved-bids';
import {savedBids} from './tables';

const LIMIT: RowLimit = {most: 500, of: 'saved bids'};
const ONE_BID = {params: Type.Object({noticeId: NoticeId}), response: {204: NoContent}};

export async function savedRoutes(
  api: Api,
  {db, clock, feed}: Needs<'db' | 'clock'> & {feed: Feed},
): Promise<void> {
  api.get(
    '/saved',
    {
      schema: {
        summary: "The caller's saved bids, closed ones included, last saved first",
        response: {200: SavedBids},
      },
    },
    async ({account}) => ({bids: await savedBidsOf(db, account.id, feed.sample)}),
  );

  api.put(
    '/saved/:noticeId',
    {schema: {summary: 'Save a bid', ...ONE_BID}},
    async ({account, params}, reply) => {
      const {jobId} = await requireJob(db, params.noticeId);
      await addOnce(db, savedBids, {profileId: account.id, jobId, savedAt: clock.now()}, LIMIT);
      return reply.code(204).send(null);
    },
  );

  api.delete(
    '/saved/:noticeId',
    {schema: {summary: 'Stop saving a bid', ...ONE_BID}},
    async ({account, params}, reply) => {
      const {jobId} = await requireJob(db, params.noticeId);
      await db
        .delete(savedBids)
        .where(and(eq(savedBids.profileId, account.id), eq(savedBids.jobId, jobId)));
      return reply.code(204).send(null);
    },
  );
}
