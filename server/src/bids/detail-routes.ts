import {BidDetail} from '@bidfinder/core/api/documents';
import {NoticeId} from '@bidfinder/core/api/schema';
import {HOUR_MS} from '@bidfinder/core/units/time';
import {Type} from '@sinclair/typebox';
import {limitUse} from '../billing/payer-limits';
import type {Library} from '../documents/library';
import {DocumentId} from '../documents/viewer/routes';
import {PUBLIC, type Api} from '../http/api';
import {requireJob, type StoredJob} from '../jobs/job-store';
import type {Needs} from '../needs';
import {findCaller} from '../profiles/sessions';

const BidParams = Type.Object({noticeId: NoticeId});

const READ_REQUESTS = {
  name: 'document reads',
  limit: 300,
  windowMs: HOUR_MS,
  message: 'Many files have been asked for. Try again in an hour.',
};

type DetailNeeds = Needs<'db' | 'clock' | 'settings'> & {
  library: Library;
  /** Told when a contractor has a job in front of them with all of it read. */
  onRead(job: StoredJob, profileId: string): Promise<unknown>;
};

export async function bidDetailRoutes(api: Api, services: DetailNeeds): Promise<void> {
  const {db, library, onRead} = services;

  api.get(
    '/bids/:noticeId',
    {
      config: PUBLIC,
      schema: {
        summary: 'A bid with its text, facts and documents',
        description:
          'With a token, it starts reading the attachments. Poll while any is `reading`.',
        params: BidParams,
        response: {200: BidDetail},
      },
    },
    async request => {
      const job = await requireJob(db, request.params.noticeId);
      const caller = await findCaller(services, request);
      if (!caller) {
        return library.detailOf(job, null);
      }
      const detail = await library.open(job, caller.id);
      if (detail.documents.length > 1 && detail.documents.every(({state}) => state !== 'reading')) {
        await onRead(job, caller.id);
      }
      return detail;
    },
  );

  api.post(
    '/bids/:noticeId/documents/:documentId/read',
    {
      schema: {
        summary: 'Read an attachment that was left unread, or try one again',
        params: Type.Object({noticeId: NoticeId, documentId: DocumentId}),
        response: {200: BidDetail},
      },
    },
    async request => {
      const {noticeId, documentId} = request.params;
      const job = await requireJob(db, noticeId);
      await limitUse(services, request, READ_REQUESTS);
      await library.read(job, request.account.id, documentId);
      return library.detailOf(job, request.account.id);
    },
  );
}
