import {isAmong} from '../database/among';
import type {Db} from '../database/database';
import type {LastLoad} from '../jobs/events';
import {saveJobs} from '../jobs/save-jobs';
import {jobs} from '../jobs/tables';
import {inBatches, type Reading} from './in-batches';
import type {BuiltRows, StoredCopy} from './job-rows';
import type {LoadServices} from './load-services';
import {progressLog} from './progress';
import type {ReaderThread} from './reader-thread';
import type {ChangedJob} from './scan';

/** Small, because the embedded database holds up requests while it writes. */
const JOBS_PER_BATCH = 50;

export type Changes = Reading & {
  changed: ChangedJob[];
  stored: Map<string, unknown>;
  lastLoad: LastLoad | null;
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
  {changed, stored, lastLoad, ...reading}: Changes,
): Promise<Set<string>> {
  const now = clock.now();
  const failed = new Set<string>();
  const progress = progressLog(log);

  async function build(thread: ReaderThread, batch: ChangedJob[]): Promise<BuiltRows> {
    const storedIds = batch.map(({id}) => id).filter(id => stored.has(id));
    const copies = await storedCopiesOf(db, storedIds);
    return thread.build({
      changed: batch.map(job => ({...job, stored: copies.get(job.id)})),
      lastLoad,
      now,
    });
  }

  async function save(built: BuiltRows, left: number): Promise<void> {
    await saveJobs(db, built);
    for (const {jobId, err} of built.failures) {
      failed.add(jobId);
      log.error({jobId, err}, 'A job could not be read');
    }
    progress('Storing jobs', {left});
  }

  await inBatches(reading, {items: changed, batchSize: JOBS_PER_BATCH, build, save});
  return failed;
}
