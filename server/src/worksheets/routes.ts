import {NoticeId} from '@bidfinder/core/api/schema';
import {SavedWorksheet, WorksheetEdit, Worksheets} from '@bidfinder/core/api/worksheets';
import {BLANK_WORKSHEET} from '@bidfinder/core/pricing/worksheet';
import {Type} from '@sinclair/typebox';
import {eq} from 'drizzle-orm';
import type {Api} from '../http/api';
import {requireJob} from '../jobs/job-store';
import type {Needs} from '../needs';
import {editWorksheet} from './store';
import {worksheets} from './tables';

/** Two copies of the longest worksheet, in any script. */
const BODY_LIMIT_BYTES = 256 * 1024;

export async function worksheetRoutes(api: Api, {db}: Needs<'db'>): Promise<void> {
  api.get(
    '/worksheets',
    {schema: {summary: "The caller's price worksheets", response: {200: Worksheets}}},
    async ({account}) => ({
      worksheets: await db.select().from(worksheets).where(eq(worksheets.profileId, account.id)),
    }),
  );

  api.put(
    '/worksheets/:noticeId',
    {
      bodyLimit: BODY_LIMIT_BYTES,
      schema: {
        summary: "Save a bid's price worksheet",
        description:
          "With `base`, the version that the edit began from (null for none), another device's changes are kept. A blank worksheet is deleted.",
        params: Type.Object({noticeId: NoticeId}),
        body: WorksheetEdit,
        response: {200: SavedWorksheet},
      },
    },
    async ({account, params, body}) => {
      const {jobId} = await requireJob(db, params.noticeId);
      const base = body.base === null ? BLANK_WORKSHEET : body.base;
      return editWorksheet(db, {profileId: account.id, jobId}, {base, mine: body.worksheet});
    },
  );
}
