import {setImmediate as letRequestsIn} from 'node:timers/promises';
import {eq} from 'drizzle-orm';
import type {Db} from '../database/database';
import type {Services} from '../services';
import type {FeedStateChange} from './feed-state';
import {progressLog} from './progress';
import {startReader, type ReaderThread} from './reader-thread';
import {rulesVersion} from './rules-version';
import {isAmong, publish, saveJobs} from './save-jobs';
import type {ChangedJob, Scan} from './scan';
import type {LoadInput} from './sources';
import {jobs} from './tables';

/** Small, because the embedded database holds up requests while it writes. */
const JOBS_PER_BATCH = 50;

export type LoadServices = Pick<Services, 'db' | 'clock' | 'log'>;

export type Load = {
  input: LoadInput;
  /** Which stored jobs stay listed although the input lacks them. */
  keeps: 'none' | 'awaited' | 'all';
  /** Sees the scan before anything is written. Throws to refuse it, or gives the state to publish with it. */
  accept(scan: Scan): FeedStateChange;
};

async function storedVersionsOf(db: Db, ids: string[]): Promise<Map<string, string>> {
  const rows =
    ids.length > 0
      ? await db
          .select({id: jobs.id, versions: jobs.versions})
          .from(jobs)
          .where(isAmong(jobs.id, ids))
      : [];
  return new Map(rows.map(({id, versions}) => [id, versions]));
}

/** The reader works on the next batch while the database writes the last. */
async function saveChanged(
  {db, clock}: LoadServices,
  reader: ReaderThread,
  queue: ChangedJob[],
  isStored: (id: string) => boolean,
): Promise<void> {
  const now = clock.now();
  let saving: Promise<void> = Promise.resolve();
  while (queue.length > 0) {
    const batch = queue.splice(-JOBS_PER_BATCH);
    const build = async () => {
      const stored = await storedVersionsOf(db, batch.map(({id}) => id).filter(isStored));
      const changed = batch.map(job => ({...job, storedVersions: stored.get(job.id)}));
      return reader.build({changed, now});
    };
    const [built] = await Promise.all([build(), saving]);
    saving = letRequestsIn().then(() => saveJobs(db, built));
  }
  await saving;
}

/** Reads the input, stores the jobs that changed and publishes the list. Hold the refresh lock. */
export async function loadNotices(
  services: LoadServices,
  {input, keeps, accept}: Load,
  signal: AbortSignal,
): Promise<void> {
  const {db, clock, log} = services;
  const sample = input.sampleAttachments !== undefined;
  const startedAt = performance.now();
  const reader = startReader(input, signal);
  try {
    const storedJobs = await db
      .select({
        id: jobs.id,
        fingerprint: jobs.fingerprint,
        awaitedUntil: jobs.awaitedUntil,
        leftFeedAt: jobs.leftFeedAt,
      })
      .from(jobs)
      .where(eq(jobs.sample, sample));
    const stored = new Map(storedJobs.map(({id, fingerprint}) => [id, fingerprint]));
    const progress = progressLog(log);
    const scan = await reader.scan({stored, rules: await rulesVersion()}, rows =>
      progress('Reading notices', {rows}),
    );
    const state = accept(scan);
    await saveChanged(services, reader, [...scan.changed], id => stored.has(id));

    const now = clock.now();
    const present = new Set([...scan.unchanged, ...scan.changed.map(({id}) => id)]);
    const isKept = (awaitedUntil: Date | null): boolean =>
      keeps === 'all' || (keeps === 'awaited' && awaitedUntil !== null && awaitedUntil > now);
    const returned = storedJobs.filter(job => job.leftFeedAt && present.has(job.id));
    const departed = storedJobs.filter(
      job => !job.leftFeedAt && !present.has(job.id) && !isKept(job.awaitedUntil),
    );
    signal.throwIfAborted();
    await publish(db, {
      sample,
      now,
      returned: returned.map(({id}) => id),
      departed: departed.map(({id}) => id),
      state,
    });
    for (const [flaw, rows] of Object.entries(scan.flaws)) {
      log.warn({rows}, `Skipped rows with ${flaw}`);
    }
    const counts = {rows: scan.rowCount, jobs: present.size, changed: scan.changed.length};
    log.info({...counts, ms: Math.round(performance.now() - startedAt)}, 'Loaded notices');
  } finally {
    await reader.close();
  }
}
