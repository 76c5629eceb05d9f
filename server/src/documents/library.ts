import type {BidDetail} from '@bidfinder/core/api/documents';
import {HOUR_MS, MINUTE_MS} from '@bidfinder/core/units/time';
import type {Api} from '../http/api';
import {repeatWhileServing} from '../http/background';
import {notFound} from '../http/errors';
import type {StoredJob} from '../jobs/job-store';
import type {Plumbing} from '../needs';
import {rulesVersion} from '../runtime/rules-version';
import {dropCutUploads} from './added/added-files';
import {addedFileRoutes, type KnowsPayers} from './added/routes';
import {listAttachments, type Attachment, type ViewerId} from './attachments';
import {createFileCache} from './fetching/file-cache';
import {createFileSource} from './fetching/file-source';
import {createFileBytes} from './file-bytes';
import {bidDetail, updateCard} from './job-reading';
import {readDocumentSettings} from './limits';
import {isOutdated, outdatedJobs} from './queue/outdated';
import {askToRead, enqueue, enqueueNew, unfinishedJobs} from './queue/progress';
import {createReadAhead} from './queue/read-ahead';
import {createReader} from './queue/reader';
import {createReaderPool} from './queue/reader-pool';
import {createViewerLinks} from './viewer/links';
import {viewerRoutes} from './viewer/routes';

/** What the areas above may do with a job's documents. */
export type Library = {
  /** The job with what has been read so far. A file that a contractor added counts for that viewer alone. */
  detailOf(job: StoredJob, viewerId: ViewerId): Promise<BidDetail>;
  /** The same, once all that is read unasked has been put in line. With no viewer, its main files are read behind everyone's. */
  open(job: StoredJob, viewerId: ViewerId): Promise<BidDetail>;
  /** Puts one file in line. Throws the 404 when the job has no such file. */
  read(job: StoredJob, profileId: string, documentId: string): Promise<void>;
};

/** Starts the reading queue and serves the viewer and contractors' own files. */
export async function openLibrary(api: Api, plumbing: Plumbing & KnowsPayers): Promise<Library> {
  const {db, clock} = plumbing;
  const limits = readDocumentSettings(plumbing.settings);
  const fetching = {
    limits,
    pool: createReaderPool(limits),
    source: createFileSource(limits, clock),
    cache: createFileCache(plumbing, limits.cacheBytes),
  };
  const tools = {...fetching, bytes: createFileBytes(db, fetching)};
  const links = await createViewerLinks(plumbing);
  const reader = createReader(plumbing, tools);

  api.addHook('preClose', () => reader.close().then(tools.pool.close));
  repeatWhileServing(api, 'resume reading', MINUTE_MS, async () =>
    (await unfinishedJobs(db)).forEach(job => reader.start(job)),
  );
  repeatWhileServing(api, 'renew readings', HOUR_MS, async stopping => {
    for (const job of await outdatedJobs(plumbing)) {
      stopping.throwIfAborted();
      await reader.start(job);
    }
  });
  repeatWhileServing(api, 'prune documents', HOUR_MS, tools.cache.prune);
  repeatWhileServing(api, 'drop cut uploads', HOUR_MS, () => dropCutUploads(plumbing));
  if (limits.jobsAheadPerDay > 0) {
    const round = createReadAhead(plumbing, reader, limits.jobsAheadPerDay);
    repeatWhileServing(api, 'read ahead', MINUTE_MS, round);
  }
  await api.register(scope => addedFileRoutes(scope as Api, plumbing, {limits, links, reader}));
  await api.register(scope => viewerRoutes(scope as Api, plumbing, {...tools, links}));

  /** Says whether any file waits, OCR apart. */
  async function startFor(
    viewerId: ViewerId,
    job: StoredJob,
    files: Attachment[],
  ): Promise<boolean> {
    const isWaitedFor = viewerId !== null;
    const workWaits = isWaitedFor
      ? await enqueue(plumbing, job, files)
      : await enqueueNew(plumbing, job, files, {ahead: true});
    const rules = await rulesVersion();
    const hasOnlyOcrLeft = !workWaits && !files.some(file => isOutdated(file, rules));
    if (!hasOnlyOcrLeft || files.some(({ocrPages}) => ocrPages)) {
      void reader.start(job, {isWaitedFor, hasOnlyOcrLeft});
    }
    return workWaits;
  }

  return {
    detailOf: async (job, viewerId) =>
      bidDetail(job, await listAttachments(db, job, viewerId), links),
    async open(job, viewerId) {
      const files = await listAttachments(db, job, viewerId);
      const workWaits = await startFor(viewerId, job, files);
      const current = workWaits ? await listAttachments(db, job, viewerId) : files;
      await updateCard(db, job, current);
      return bidDetail(job, current, links);
    },
    async read(job, profileId, documentId) {
      const files = await listAttachments(db, job, profileId);
      const asked = files.filter(({id}) => id === documentId);
      if (asked.length === 0) {
        throw notFound('document');
      }
      await enqueue(plumbing, job, files);
      await askToRead(plumbing, asked);
      void reader.start(job, {isWaitedFor: true});
    },
  };
}
