import {setTimeout as sleep} from 'node:timers/promises';
import pLimit from 'p-limit';
import {requireJob, type StoredJob} from '../../jobs/job-store';
import type {Needs} from '../../needs';
import {rulesVersion} from '../../runtime/rules-version';
import {withinTime} from '../../runtime/time-limit';
import {textOfPage, type PageContent} from '../../text/pages';
import {everyonesAttachments, listAttachments, type Attachment} from '../attachments';
import type {FileCache} from '../fetching/file-cache';
import type {FileSource} from '../fetching/file-source';
import type {FileToRead, Reading, StoredPages} from '../formats/read-file';
import {attachedAt} from '../job-facts';
import {updateCard} from '../job-reading';
import {MAX_ATTEMPTS, READER_VERSION, type DocumentSettings} from '../limits';
import {replacePages, storedPages} from '../page-store';
import {chooseToRead, inReadingOrder, roleOf} from '../roles';
import {Unreadable} from '../unreadable';
import {hasOldPages, isOutdated} from './outdated';
import {advance, dropWithdrawn} from './progress';
import {readInWorker} from './read-in-worker';

export type DocumentTools = {limits: DocumentSettings; source: FileSource; cache: FileCache};

export type Reader = {
  /** Works through a job's waiting documents in the background, unless some server is already at it. */
  start(job: {jobId: string; noticeId: string}): Promise<unknown>;
  close(): Promise<void>;
};

const JOBS_AT_ONCE = 4;
const FILES_OF_A_JOB_AT_ONCE = 3;
const FILES_IN_MEMORY = 6;
const THREADS = 2;
const RETRY_PAUSE_MS = 1000;

export function createReader(
  services: Needs<'db' | 'exclusively' | 'clock' | 'log'>,
  {limits, source, cache}: DocumentTools,
): Reader {
  const {db, log} = services;
  const stopping = new AbortController();
  const running = new Map<string, Promise<unknown>>();
  const asJob = pLimit(JOBS_AT_ONCE);
  const inMemory = pLimit(FILES_IN_MEMORY);
  const onThread = pLimit(THREADS);

  const offThread = (file: FileToRead | StoredPages, signal: AbortSignal): Promise<Reading> =>
    onThread(() => withinTime(limits.timeLimitMs, signal, inTime => readInWorker(file, inTime)));

  /** One transaction, so that the old reading is served until the new one is whole. */
  async function store(
    job: StoredJob,
    file: Attachment,
    changes: Parameters<typeof advance>[3],
    pages?: PageContent[],
  ): Promise<void> {
    const factsVersion = await rulesVersion();
    await db.transaction(async tx => {
      await advance({...services, db: tx}, file.id, [file.state], {...changes, factsVersion});
      if (pages) {
        await replacePages(tx, file.id, pages);
      }
      const current = await requireJob(tx, job.noticeId);
      await updateCard(tx, current, await listAttachments(tx, current, null));
    });
  }

  /** Learns the names of new links, and by them chooses which to read unasked. */
  async function sortOut(job: StoredJob, files: Attachment[], signal: AbortSignal): Promise<void> {
    const urls = files.map(({url}) => url!);
    const names = await source.names(urls, signal);
    signal.throwIfAborted();
    const named = files.map(({id}, index) => {
      const name = names[index] ?? null;
      return {id, name, role: name === null ? null : roleOf(name, job.solicitationNumber)};
    });
    const chosen = chooseToRead(named);
    await db.transaction(async tx => {
      for (const file of named) {
        const state = chosen.includes(file) ? 'reading' : 'unread';
        await advance({...services, db: tx}, file.id, ['naming'], {...file, state});
      }
    });
  }

  async function read(job: StoredJob, file: Attachment, signal: AbortSignal): Promise<void> {
    const {id} = file;
    const {name: given, bytes} = await source.file(file.url!, signal);
    const name = given ?? file.name;
    const toRead = {id, name, bytes, postedAt: attachedAt(job, file), maxPages: limits.maxPages};
    const {pages = [], ...reading} = await offThread(toRead, signal);
    if (file.state === 'ready' && reading.state !== 'ready') {
      throw new Error('A new reading would lose the old one');
    }
    if (reading.shownAs === 'pdf') {
      await cache.keep(id, bytes);
    }
    const role = roleOf(name, job.solicitationNumber, pages[0] && textOfPage(pages[0]));
    await store(
      job,
      file,
      {...reading, name, role, attempts: 0, readerVersion: READER_VERSION},
      pages,
    );
  }

  /** The attempt is counted first, so that a file that kills the process is not tried for ever. */
  async function attempt(job: StoredJob, file: Attachment, signal: AbortSignal): Promise<void> {
    signal.throwIfAborted();
    const {id, attempts} = file;
    if (attempts >= MAX_ATTEMPTS) {
      return advance(services, id, ['reading'], {state: 'failed'});
    }
    await advance(services, id, ['reading'], {attempts: attempts + 1});
    await read(job, file, signal).catch(async (err: unknown) => {
      if (err instanceof Unreadable) {
        await advance(services, id, ['reading'], {state: err.state});
      } else if (!signal.aborted) {
        log.warn({err, documentId: id}, 'A document could not be read');
      }
    });
  }

  /** Reads again what older code read. If the file cannot be had, its stored pages still get today's rules. */
  async function renew(job: StoredJob, file: Attachment, signal: AbortSignal): Promise<void> {
    if (hasOldPages(file)) {
      await advance(services, file.id, [file.state], {attempts: file.attempts + 1});
      try {
        return await read(job, file, signal);
      } catch (err) {
        signal.throwIfAborted();
        log.warn({err, documentId: file.id}, 'A document could not be read again');
      }
    }
    if (file.state === 'ready') {
      const stored = {
        ...file,
        pages: await storedPages(db, file.id),
        postedAt: attachedAt(job, file),
      };
      await store(job, file, await offThread(stored, signal));
    }
  }

  async function finish(noticeId: string, signal: AbortSignal): Promise<void> {
    const inJob = pLimit(FILES_OF_A_JOB_AT_ONCE);
    while (!signal.aborted) {
      const job = await requireJob(db, noticeId);
      const files = await everyonesAttachments(db, job);
      const unnamed = files.filter(({state}) => state === 'naming');
      const waiting = inReadingOrder(files.filter(({state}) => state === 'reading'));
      if (unnamed.length > 0) {
        await sortOut(job, unnamed, signal);
      } else if (waiting.length > 0) {
        const tries = Math.min(...waiting.map(({attempts}) => attempts % MAX_ATTEMPTS));
        await sleep(tries * RETRY_PAUSE_MS, undefined, {signal});
        const attempts = waiting.map(file => inJob(() => inMemory(attempt, job, file, signal)));
        // The lock is held until every file has stopped, also when one of them fails.
        await Promise.allSettled(attempts).then(() => Promise.all(attempts));
      } else {
        const rules = await rulesVersion();
        for (const file of inReadingOrder(files).filter(each => isOutdated(each, rules))) {
          await inMemory(renew, job, file, signal);
        }
        return dropWithdrawn(db, job.jobId, files);
      }
    }
  }

  return {
    start({jobId, noticeId}) {
      if (running.has(jobId)) {
        return running.get(jobId)!;
      }
      const work = asJob(async () => {
        stopping.signal.throwIfAborted();
        await services.exclusively(`documents:${jobId}`, lost =>
          finish(noticeId, AbortSignal.any([lost, stopping.signal])),
        );
      })
        .catch(err => stopping.signal.aborted || log.error({err, noticeId}, 'Reading stopped'))
        .finally(() => running.delete(jobId));
      running.set(jobId, work);
      return work;
    },
    async close() {
      stopping.abort();
      await Promise.all(running.values());
    },
  };
}
