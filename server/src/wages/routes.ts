import {NoticeId} from '@bidfinder/core/api/schema';
import {BidWages} from '@bidfinder/core/api/wages';
import {Type} from '@sinclair/typebox';
import type {Library} from '../documents/library';
import type {Api} from '../http/api';
import {requireJob} from '../jobs/job-store';
import type {Needs} from '../needs';
import {wagesOfJob} from './bid-wages';

export async function wageRoutes(
  api: Api,
  {db, library}: Needs<'db'> & {library: Library},
): Promise<void> {
  api.get(
    '/bids/:noticeId/wages',
    {
      schema: {
        summary: "The wage rates in a bid's package. It starts the reading.",
        params: Type.Object({noticeId: NoticeId}),
        response: {200: BidWages},
      },
    },
    async request => {
      const job = await requireJob(db, request.params.noticeId);
      const {id} = request.account;
      await library.open(job, id);
      return wagesOfJob(db, job, id);
    },
  );
}
