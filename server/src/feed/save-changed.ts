import {availableParallelism} from 'node:os';
import {setImmediate as letRequestsIn} from 'node:timers/promises';
import {isAmong} from '../database/among';
import type {Db} from '../database/database';
import type {LastLoad} from '../jobs/events';
import {saveJobs} from '../jobs/save-jobs';
import {jobs} from '../jobs/tables';
import type {BuiltRows, StoredCopy} from './job-rows';
import type {LoadServices} from './load-services';
import {progressLog} from './progress';
import {startReader, type ReaderThread} from './reader-thread';
import type {ChangedJob} from './scan';
import type {LoadInput} from './sources';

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
  lastLoad: LastLoad | null;
  signal: AbortSignal;
};

async function storedCopiesOf(db: Db, ids: string[]): Promise<Map<string, StoredCopy>> {
  const rows =
    ids.length > 0
      ? await db
          .select({id: jobs.id, versions: jobs.versions, card: jobs.card, scope: jobs.scope})
          .from(jobs)
          .where(isAmong(jobs.id, ids))
      : [];
  return new Map(rows.map(row => [row.id, row]));
}

/** Has threads read the changed jobs, and stores them in batches. Gives the ids of those that could not be read. */
export async function saveChanged(
  {db, clock, log}: LoadServices,
  {reader, input, changed, stored, lastLoad, signal}: Changes,
): Promise<Set<string>> {
  const now = clock.now();
  const queue = [...changed];
  const failed = new Set<string>();
  const progress = progressLog(log);

  async function build(thread: ReaderThread): Promise<BuiltRows> {
    const batch = queue.splice(-JOBS_PER_BATCH);
    const storedIds = batch.map(({id}) => id).filter(id => stored.has(id));
    const copies = await storedCopiesOf(db, storedIds);
    return thread.build({
      changed: batch.map(job => ({...job, stored: copies.get(job.id)})),
      lastLoad,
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
