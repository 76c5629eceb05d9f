import {buildJob} from './build-job';
import type {Notice} from './notice';
import type {ChangedJob} from './scan';
import type {Sources} from './sources';
import type {jobs} from './tables';
import {awaitedUntil, mergeVersions, survivingVersions} from './versions';

export type JobRow = Omit<typeof jobs.$inferSelect, 'documentValue' | 'leftFeedAt'>;

export type BuildOrder = {
  /** Each with the JSON of the versions that are stored for it. */
  changed: (ChangedJob & {storedVersions: string | undefined})[];
  now: Date;
};

export type BuiltRows = {
  rows: JobRow[];
  notices: {id: string; jobId: string}[];
  /** Jobs on which one of our readers threw. */
  failures: {jobId: string; err: unknown}[];
};

function rowOf(
  {id, fingerprint}: ChangedJob,
  versions: Notice[],
  context: {sample: boolean; now: Date},
): JobRow | null {
  const job = buildJob(versions, context);
  return (
    job && {
      id,
      sample: context.sample,
      fingerprint,
      status: job.status,
      deadlineAt: new Date(job.card.deadlineAt),
      card: JSON.stringify(job.card),
      matches: JSON.stringify(job.matches),
      detail: JSON.stringify(job.detail),
      versions: JSON.stringify(versions),
      linksWantedFor: job.detail.attachmentsKnown ? null : job.card.naicsCode || null,
      awaitedUntil: awaitedUntil(versions.at(-1)!),
    }
  );
}

/** Reads a batch of changed jobs into rows for the database. One job that trips a reader does not hold up the rest. */
export function buildRows(sources: Sources, {changed, now}: BuildOrder): BuiltRows {
  const {sample} = sources;
  const built: BuiltRows = {rows: [], notices: [], failures: []};
  for (const job of changed) {
    const rows = job.rows.map(row => sources.noticeAt(row)).filter(({jobId}) => jobId === job.id);
    const fresh = [...rows, ...job.notices];
    // The samples are dated afresh at each start, so they have no past.
    const stored = sample ? [] : (JSON.parse(job.storedVersions ?? '[]') as Notice[]);
    try {
      const kept = sources.isWhole ? survivingVersions(stored, fresh, now) : stored;
      const versions = mergeVersions(kept, fresh);
      const row = rowOf(job, versions, {sample, now});
      if (row) {
        built.rows.push(row);
        built.notices.push(...versions.map(({id}) => ({id, jobId: job.id})));
      }
    } catch (err) {
      built.failures.push({jobId: job.id, err});
    }
  }
  return built;
}
