import {NoContent, NoticeId} from '@bidfinder/core/api/schema';
import {ChecklistTicks, ChecklistItemId} from '@bidfinder/core/api/scorecards';
import {Type} from '@sinclair/typebox';
import {and, eq} from 'drizzle-orm';
import type {Api} from '../http/api';
import {requireJob} from '../jobs/job-store';
import type {Needs} from '../needs';
import {addOnce, type RowLimit} from '../profiles/owned-rows';
import {checklistTicks as ticks} from './tables';

const LIMIT: RowLimit = {most: 5000, of: 'checklist ticks'};
const ONE_ITEM = {
  params: Type.Object({noticeId: NoticeId, itemId: ChecklistItemId}),
  response: {204: NoContent},
};

export async function checklistRoutes(api: Api, {db}: Needs<'db'>): Promise<void> {
  api.get(
    '/checklist',
    {
      schema: {
        summary: "The caller's ticks on every how-to-submit checklist",
        response: {200: ChecklistTicks},
      },
    },
    async ({account}) => ({
      ticks: await db.select().from(ticks).where(eq(ticks.profileId, account.id)),
    }),
  );

  api.put(
    '/checklist/:noticeId/:itemId',
    {schema: {summary: 'Tick a checklist item', ...ONE_ITEM}},
    async ({account, params: {noticeId, itemId}}, reply) => {
      const {jobId} = await requireJob(db, noticeId);
      await addOnce(db, ticks, {profileId: account.id, jobId, itemId}, LIMIT);
      return reply.code(204).send(null);
    },
  );

  api.delete(
    '/checklist/:noticeId/:itemId',
    {schema: {summary: 'Untick a checklist item', ...ONE_ITEM}},
    async ({account, params: {noticeId, itemId}}, reply) => {
      const {jobId} = await requireJob(db, noticeId);
      await db
        .delete(ticks)
        .where(
          and(eq(ticks.profileId, account.id), eq(ticks.jobId, jobId), eq(ticks.itemId, itemId)),
        );
      return reply.code(204).send(null);
    },
  );
}
