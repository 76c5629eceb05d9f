import type {Job} from '@bidfinder/core/api/bids';
import {and, eq, sql} from 'drizzle-orm';
import type {Db} from '../database/database';
import {matchJob} from './build-job';
import {nextRevision} from './feed-state';
import {jobs, listings} from './tables';

/** Matches a job to trades again, now that its documents say what the work is. */
export async function recordScope(db: Db, {jobId, description}: Job, scope: string): Promise<void> {
  const [job] = await db
    .select({sample: jobs.sample, versions: jobs.versions, matches: jobs.matches})
    .from(jobs)
    .where(and(eq(jobs.id, jobId), sql`${jobs.scope} is distinct from ${scope}`));
  if (!job) {
    return;
  }
  const matches = JSON.stringify(matchJob(JSON.parse(job.versions), description, scope));
  await db.transaction(async tx => {
    if (matches !== job.matches) {
      const revision = await nextRevision(tx, job.sample);
      await tx.update(listings).set({matches, revision}).where(eq(listings.jobId, jobId));
    }
    await tx.update(jobs).set({scope, matches}).where(eq(jobs.id, jobId));
  });
}
