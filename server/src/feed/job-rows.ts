import {buildJob, type BuiltJob} from '../jobs/build-job';
import {eventsBetween, newsTimes, type LastLoad} from '../jobs/events';
import type {Notice} from '../jobs/notice';
import type {JobBatch, JobRow} from '../jobs/save-jobs';
import {awaitedUntil, mergeVersions, survivingVersions} from '../jobs/versions';
import type {ChangedJob} from './scan';
import type {Sources} from './sources';

/** What is stored for a job. */
export type StoredCopy = {versions: string; card: string; scope: string | null};

export type BuildOrder = {
  changed: (ChangedJob & {stored: StoredCopy | undefined})[];
  lastLoad: LastLoad | null;
  now: Date;
};

/** `failures` are the jobs on which one of our readers threw. */
export type BuiltRows = JobBatch & {failures: {jobId: string; err: unknown}[]};

function rowOf(
  {id, fingerprint}: ChangedJob,
  job: BuiltJob,
  versions: Notice[],
  sample: boolean,
): JobRow {
  return {
    id,
    sample,
    fingerprint,
    status: job.status,
    deadlineAt: new Date(job.card.deadlineAt),
    card: JSON.stringify(job.card),
    matches: JSON.stringify(job.matches),
    detail: JSON.stringify(job.detail),
    versions: JSON.stringify(versions),
    linksWantedFor: job.detail.attachmentsKnown ? null : job.card.naicsCode || null,
    awaitedUntil: awaitedUntil(versions.at(-1)!),
  };
}

/** Reads a batch of changed jobs into rows for the database. One job that trips a reader does not hold up the rest. */
export function buildRows(sources: Sources, {changed, lastLoad, now}: BuildOrder): BuiltRows {
  const {sample} = sources;
  const built: BuiltRows = {rows: [], notices: [], events: [], failures: []};
  for (const job of changed) {
    const rows = job.rows.map(row => sources.noticeAt(row)).filter(({jobId}) => jobId === job.id);
    const fresh = [...rows, ...job.notices];
    // The samples are dated afresh at each start, so they have no past.
    const past = sample ? undefined : job.stored;
    const stored = JSON.parse(past?.versions ?? '[]') as Notice[];
    try {
      const kept = sources.isWhole ? survivingVersions(stored, fresh, now) : stored;
      const versions = mergeVersions(kept, fresh);
      const read = buildJob(versions, {sample, now, scope: past?.scope});
      if (read) {
        const events = eventsBetween(stored, versions, {lastLoad, now});
        const card = {...read.card, ...newsTimes(past && JSON.parse(past.card), events)};
        built.rows.push(rowOf(job, {...read, card}, versions, sample));
        built.events.push(...events);
        built.notices.push(...versions.map(({id}) => ({id, jobId: job.id})));
      }
    } catch (err) {
      built.failures.push({jobId: job.id, err});
    }
  }
  return built;
}
