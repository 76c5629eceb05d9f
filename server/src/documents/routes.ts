import {BidDetail} from '@bidfinder/core/api/documents';
import {NoticeId} from '@bidfinder/core/api/schema';
import {Type} from '@sinclair/typebox';
import {PUBLIC, type Api} from '../http/api';
import {requireJob} from '../notices/job-store';
import type {Services} from '../services';
import {bidDetail} from './job-reading';

export async function documentRoutes(api: Api, {db}: Services): Promise<void> {
  api.get(
    '/bids/:noticeId',
    {
      config: PUBLIC,
      schema: {
        summary: 'A bid with its text, facts and documents',
        params: Type.Object({noticeId: NoticeId}),
        response: {200: BidDetail},
      },
    },
    async request => bidDetail(db, await requireJob(db, request.params.noticeId)),
  );
}
