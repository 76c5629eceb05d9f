import {DAY_MS} from '@bidfinder/core/time';
import {buildJob} from './build-job';
import type {Notice} from './notice';
import type {ChangedJob} from './scan';
import type {Sources} from './sources';
import type {jobs} from './tables';
import {mergeVersions, postedAt} from './versions';

/** How long after a notice's day the extract may still lack it. */
const EXTRACT_LAG_MS = 3 * DAY_MS;

export type JobRow = Omit<typeof jobs.$inferSelect, 'documentValue' | 'leftFeedAt' | 'unpublished'>;

export type BuildOrder = {
  /** Each with the JSON of the versions that are stored for it. */
  changed: (ChangedJob & {storedVersions: string | undefined})[];
  now: Date;
};

export type BuiltRows = {rows: JobRow[]; notices: {id: string; jobId: string}[]};

/** Reads a batch of changed jobs into rows for the database. */
export function buildRows(sources: Sources, {changed, now}: BuildOrder): BuiltRows {
  const {sample} = sources;
  const built: BuiltRows = {rows: [], notices: []};
  for (const {id, fingerprint, rows, notices, storedVersions = '[]'} of changed) {
    const fresh = rows.map(row => sources.noticeAt(row)).filter(({jobId}) => jobId === id);
    // The samples are dated afresh each day, so they have no past.
    const stored = sample ? [] : (JSON.parse(storedVersions) as Notice[]);
    const versions = mergeVersions(stored, [...fresh, ...notices]);
    const job = buildJob(versions, {sample, now});
    if (!job) {
      continue;
    }
    const last = versions.at(-1)!;
    built.notices.push(...versions.map(version => ({id: version.id, jobId: id})));
    built.rows.push({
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
      awaitedUntil:
        last.feed === 'api' ? new Date(postedAt(last).getTime() + EXTRACT_LAG_MS) : null,
    });
  }
  return built;
}
