import {BidDetail} from '@bidfinder/core/api/documents';
import {NoticeId} from '@bidfinder/core/api/schema';
import {HOUR_MS, MINUTE_MS} from '@bidfinder/core/time';
import {Type} from '@sinclair/typebox';
import {findCaller} from '../accounts/sessions';
import {repeatWhileServing} from '../background';
import {packageOf} from '../coach/evidence';
import {PUBLIC, type Api} from '../http/api';
import {notFound} from '../http/errors';
import {limitByAddress} from '../limits/per-address';
import {requireJob} from '../notices/job-store';
import type {Services} from '../services';
import {listAttachments} from './attachments';
import {bidCalendar} from './calendar';
import {createFileCache} from './file-cache';
import {createFileSource} from './file-source';
import {bidDetail, updateCard} from './job-reading';
import {readDocumentSettings} from './limits';
import {askToRead, enqueue, unfinishedJobs} from './progress';
import {createReader} from './reader';
import {DocumentId, viewerRoutes} from './viewer-routes';

const BidParams = Type.Object({noticeId: NoticeId});

const READ_REQUESTS = {
  name: 'document reads',
  limit: 300,
  windowMs: HOUR_MS,
  message: 'Many files have been asked for from your network. Try again in an hour.',
};

export async function documentRoutes(api: Api, services: Services): Promise<void> {
  const {db, clock} = services;
  const limits = readDocumentSettings(services.settings);
  const source = createFileSource(limits, clock);
  const cache = createFileCache(services, limits.cacheBytes);
  const reader = createReader(services, {limits, source, cache});

  api.addHook('onClose', reader.close);
  repeatWhileServing(api, 'resume reading', MINUTE_MS, async () =>
    (await unfinishedJobs(db)).forEach(reader.start),
  );
  repeatWhileServing(api, 'prune documents', HOUR_MS, cache.prune);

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
      const files = await listAttachments(db, job);
      const mayRead = files.length > 0 && (await findCaller(services, request));
      const workWaits = mayRead && (await enqueue(services, job, files));
      if (workWaits) {
        reader.start(job);
      }
      const detail = await bidDetail(db, job, workWaits ? undefined : files);
      await updateCard(db, job, detail);
      // The Coach is beside this page, and its first question should not wait for the split.
      if (mayRead && detail.documents.every(({state}) => state !== 'reading')) {
        await packageOf(db, job, detail);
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
      const files = await listAttachments(db, job);
      if (!files.some(({id}) => id === documentId)) {
        throw notFound('document');
      }
      await limitByAddress(services, request, READ_REQUESTS);
      await enqueue(services, job, files);
      await askToRead(services, documentId);
      reader.start(job);
      return bidDetail(db, job);
    },
  );

  api.get(
    '/bids/:noticeId/calendar.ics',
    {
      config: PUBLIC,
      schema: {summary: "A bid's dates as an iCalendar file", params: BidParams},
    },
    async (request, reply) => {
      const bid = await bidDetail(db, await requireJob(db, request.params.noticeId));
      const calendar = await bidCalendar(bid, clock.now());
      return reply
        .type('text/calendar; charset=utf-8')
        .header('content-disposition', 'attachment; filename="bid-dates.ics"')
        .send(calendar);
    },
  );

  await viewerRoutes(api, services, {limits, source, cache});
}
