import type {BidDetail} from '@bidfinder/core/api/documents';
import {HOUR_MS, MINUTE_MS} from '@bidfinder/core/units/time';
import type {Api} from '../http/api';
import {repeatWhileServing} from '../http/background';
import {notFound} from '../http/errors';
import type {StoredJob} from '../jobs/job-store';
import type {Plumbing} from '../needs';
import {rulesVersion} from '../runtime/rules-version';
import {listAttachments, type ViewerId} from './attachments';
import {createFileCache} from './fetching/file-cache';
import {createFileSource} from './fetching/file-source';
import {bidDetail, updateCard} from './job-reading';
import {readDocumentSettings} from './limits';
import {isOutdated, outdatedJobs} from './queue/outdated';
import {askToRead, enqueue, unfinishedJobs} from './queue/progress';
import {createReader} from './queue/reader';
import {createViewerLinks} from './viewer/links';
import {viewerRoutes} from './viewer/routes';

/** What the areas above may do with a job's documents. */
export type Library = {
  /** The job with what has been read so far. A file that a contractor added counts for that viewer alone. */
  detailOf(job: StoredJob, viewerId: ViewerId): Promise<BidDetail>;
  /** The same, once all that is read unasked has been put in line. */
  open(job: StoredJob, profileId: string): Promise<BidDetail>;
  /** Puts one file in line. Throws the 404 when the job has no such file. */
  read(job: StoredJob, profileId: string, documentId: string): Promise<void>;
};

/** Starts the reading queue and serves the viewer. */
export async function openLibrary(api: Api, plumbing: Plumbing): Promise<Library> {
  const {db, clock} = plumbing;
  const limits = readDocumentSettings(plumbing.settings);
  const tools = {
    limits,
    source: createFileSource(limits, clock),
    cache: createFileCache(plumbing, limits.cacheBytes),
  };
  const links = await createViewerLinks(plumbing);
  const reader = createReader(plumbing, tools);

  api.addHook('preClose', reader.close);
  repeatWhileServing(api, 'resume reading', MINUTE_MS, async () =>
    (await unfinishedJobs(db)).forEach(reader.start),
  );
  repeatWhileServing(api, 'renew readings', HOUR_MS, async stopping => {
    for (const job of await outdatedJobs(plumbing)) {
      stopping.throwIfAborted();
      await reader.start(job);
    }
  });
  repeatWhileServing(api, 'prune documents', HOUR_MS, tools.cache.prune);
  await api.register(scope => viewerRoutes(scope as Api, plumbing, {...tools, links}));

  return {
    detailOf: async (job, viewerId) =>
      bidDetail(job, await listAttachments(db, job, viewerId), links),
    async open(job, profileId) {
      const files = await listAttachments(db, job, profileId);
      const workWaits = await enqueue(plumbing, job, files);
      const rules = await rulesVersion();
      if (workWaits || files.some(file => isOutdated(file, rules))) {
        void reader.start(job);
      }
      const current = workWaits ? await listAttachments(db, job, profileId) : files;
      await updateCard(db, job, current);
      return bidDetail(job, current, links);
    },
    async read(job, profileId, documentId) {
      const files = await listAttachments(db, job, profileId);
      if (!files.some(({id}) => id === documentId)) {
        throw notFound('document');
      }
      await enqueue(plumbing, job, files);
      await askToRead(plumbing, documentId);
      void reader.start(job);
    },
  };
}
