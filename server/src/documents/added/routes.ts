import type {Readable} from 'node:stream';
import {BidDocument} from '@bidfinder/core/api/documents';
import {NoticeId} from '@bidfinder/core/api/schema';
import {ADDED_FILE_MB} from '@bidfinder/core/documents/added-files';
import {HOUR_MS} from '@bidfinder/core/units/time';
import {Type} from '@sinclair/typebox';
import type {Api} from '../../http/api';
import {HttpError, profileGone} from '../../http/errors';
import {requireJob} from '../../jobs/job-store';
import {limitByProfile} from '../../limits/per-profile';
import type {Needs} from '../../needs';
import {listAttachments} from '../attachments';
import {tidyName} from '../file-name';
import {toDocument} from '../job-reading';
import type {DocumentSettings} from '../limits';
import type {Reader} from '../queue/reader';
import type {ViewerLinks} from '../viewer/links';
import {DocumentId} from '../viewer/routes';
import {addFile, removeFile} from './added-files';

export type KnowsPayers = {isPremium(profileId: string): Promise<boolean>};

const BYTES = 'application/octet-stream';

const UPLOADS = {
  name: 'added files',
  limit: 60,
  windowMs: HOUR_MS,
  message: 'You have added many files. Try again in an hour.',
};

export async function addedFileRoutes(
  api: Api,
  services: Needs<'db' | 'clock' | 'settings'> & KnowsPayers,
  {limits, links, reader}: {limits: DocumentSettings; links: ViewerLinks; reader: Reader},
): Promise<void> {
  const {db} = services;

  // The body is the file, whatever type a phone names for it, and is stored as it arrives.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', (_request, _body, done) => done(null));

  api.post(
    '/bids/:noticeId/documents',
    {
      config: {hasSlowBody: true},
      schema: {
        summary: 'Add a file to a bid, for this profile alone',
        description: `The body is the file's bytes, as ${BYTES}, up to ${ADDED_FILE_MB} MB. The same bytes sent again give the same document.`,
        params: Type.Object({noticeId: NoticeId}),
        querystring: Type.Object({name: Type.String({minLength: 1, maxLength: 1000})}),
        response: {201: BidDocument},
      },
    },
    async ({account, params, query, headers, raw}, reply) => {
      if (headers['content-type']?.startsWith('multipart/')) {
        throw new HttpError(415, 'invalid', `Send the file's bytes as ${BYTES}, not as a form.`);
      }
      const job = await requireJob(db, params.noticeId);
      await limitByProfile(services, account.id, UPLOADS);
      const id = await addFile(services, limits, {
        job,
        profileId: account.id,
        isPremium: await services.isPremium(account.id),
        name: tidyName(query.name.split(/[/\\]/).at(-1)!) ?? 'Added file',
        statedSize: headers['transfer-encoding'] ? null : Number(headers['content-length'] ?? 0),
        chunks: chunksOf(raw),
      });
      const file = (await listAttachments(db, job, account.id)).find(each => each.id === id);
      if (!file) {
        throw profileGone();
      }
      void reader.start(job, {isWaitedFor: true});
      return reply.code(201).send(toDocument(file, links));
    },
  );

  api.delete(
    '/bids/:noticeId/documents/:documentId',
    {
      schema: {
        summary: 'Remove a file that this profile added',
        params: Type.Object({noticeId: NoticeId, documentId: DocumentId}),
        response: {204: Type.Null()},
      },
    },
    async ({account, params}, reply) => {
      await removeFile(db, await requireJob(db, params.noticeId), account.id, params.documentId);
      return reply.code(204).send(null);
    },
  );
}

/** Leaves the connection open when reading stops early, so that a refusal can still be sent. */
async function* chunksOf(body: Readable): AsyncGenerator<Uint8Array> {
  try {
    yield* body.iterator({destroyOnReturn: false});
  } catch {
    throw new HttpError(400, 'invalid', 'The file did not arrive whole. Try again.');
  } finally {
    body.resume();
  }
}
