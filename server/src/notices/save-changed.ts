import {availableParallelism} from 'node:os';
import {setImmediate as letRequestsIn} from 'node:timers/promises';
import type {Db} from '../database/database';
import type {BuiltRows} from './job-rows';
import type {LoadServices} from './load-services';
import {progressLog} from './progress';
import {startReader, type ReaderThread} from './reader-thread';
import {isAmong, saveJobs} from './save-jobs';
import type {ChangedJob} from './scan';
import type {LoadInput} from './sources';
import {jobs} from './tables';

/** Small, because the embedded database holds up requests while it writes. */
const JOBS_PER_BATCH = 50;
/** A further thread costs memory and a second to start, so it must have enough to do. */
const JOBS_PER_THREAD = 1500;
const MOST_THREADS = 2;

export type Changes = {
  reader: ReaderThread;
  input: LoadInput;
  changed: ChangedJob[];
  stored: Map<string, unknown>;
  signal: AbortSignal;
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

/** Has threads read the changed jobs, and stores them in batches. Gives the ids of those that could not be read. */
export async function saveChanged(
  {db, clock, log}: LoadServices,
  {reader, input, changed, stored, signal}: Changes,
): Promise<Set<string>> {
  const now = clock.now();
  const queue = [...changed];
  const failed = new Set<string>();
  const progress = progressLog(log);

  async function build(thread: ReaderThread): Promise<BuiltRows> {
    const batch = queue.splice(-JOBS_PER_BATCH);
    const storedIds = batch.map(({id}) => id).filter(id => stored.has(id));
    const versions = await storedVersionsOf(db, storedIds);
    return thread.build({
      changed: batch.map(job => ({...job, storedVersions: versions.get(job.id)})),
      now,
    });
  }

  async function save(built: BuiltRows): Promise<void> {
    await letRequestsIn();
    signal.throwIfAborted();
    await saveJobs(db, built);
    for (const {jobId, err} of built.failures) {
      failed.add(jobId);
      log.error({jobId, err}, 'A job could not be read');
    }
    progress('Storing jobs', {left: queue.length});
  }

  /** The thread reads its next batch while the database writes its last. */
  async function drain(thread: ReaderThread): Promise<void> {
    let saving: Promise<void> = Promise.resolve();
    while (queue.length > 0) {
      const [built] = await Promise.all([build(thread), saving]);
      saving = save(built);
    }
    await saving;
  }

  const threads = Math.min(MOST_THREADS, availableParallelism(), changed.length / JOBS_PER_THREAD);
  const others = Array.from({length: threads - 1}, () => startReader(input, signal));
  try {
    await Promise.all([reader, ...others].map(drain));
  } finally {
    queue.length = 0;
    await Promise.all(others.map(thread => thread.close()));
  }
  return failed;
}
