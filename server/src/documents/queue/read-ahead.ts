import {setImmediate as letRequestsIn} from 'node:timers/promises';
import {nextUtcMidnight} from '@bidfinder/core/units/time';
import {eq} from 'drizzle-orm';
import {jobsByDemand, type WantedJob} from '../../jobs/demand';
import {requireJob} from '../../jobs/job-store';
import {listings} from '../../jobs/tables';
import {takeOne} from '../../limits/counters';
import type {Needs} from '../../needs';
import {listAttachments} from '../attachments';
import {enqueueNew} from './progress';
import type {Reader} from './reader';

/** Of the day's jobs, the part that may be ones that nobody has saved. */
const UNSAVED_SHARE = 0.75;
/** A round ends after this many, so that a job saved meanwhile is next. */
const JOBS_PER_ROUND = 10;

/** Gives a step to run often. It reads the main files of the jobs that contractors are likeliest to open, one job at a time. */
export function createReadAhead(
  services: Needs<'db' | 'clock' | 'settings' | 'exclusively'>,
  reader: Reader,
  jobsPerDay: number,
): (stopping: AbortSignal) => Promise<unknown> {
  const {db, clock, settings} = services;
  /** The fingerprint that each job had when it was found to have no new links. */
  let settled = new Map<string, string>();

  async function mayRead({isKept}: WantedJob): Promise<boolean> {
    const now = clock.now();
    const take = (key: string, limit: number): Promise<boolean> =>
      takeOne(db, {key, limit, now, resetsAt: nextUtcMidnight(now)});
    const unsaved = Math.ceil(jobsPerDay * UNSAVED_SHARE);
    return (
      (isKept || (await take('read-ahead:unsaved', unsaved))) && take('read-ahead', jobsPerDay)
    );
  }

  async function round(signal: AbortSignal): Promise<void> {
    const isServed = eq(listings.sample, settings.source === 'samples');
    const wanted = (await jobsByDemand(db, clock.now(), isServed)).filter(({demand}) => demand > 0);
    settled = new Map(wanted.map(({jobId}) => [jobId, settled.get(jobId) ?? '']));
    let started = 0;
    for (const each of wanted.filter(
      ({jobId, fingerprint}) => settled.get(jobId) !== fingerprint,
    )) {
      signal.throwIfAborted();
      const job = await requireJob(db, each.noticeId);
      const files = await listAttachments(db, job, null);
      if (files.some(({changedAt}) => changedAt === null)) {
        if (started++ === JOBS_PER_ROUND || !(await mayRead(each))) {
          return;
        }
        await enqueueNew(services, job, files, {ahead: true});
        await reader.start(job);
      }
      settled.set(each.jobId, each.fingerprint);
      await letRequestsIn();
    }
  }

  return stopping =>
    services.exclusively('read ahead', lost => round(AbortSignal.any([stopping, lost])));
}
