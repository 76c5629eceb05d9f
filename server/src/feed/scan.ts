import {createHash} from 'node:crypto';
import {isStage, type Notice} from '../jobs/notice';
import {isOnAnyList} from '../matching/match-trades';
import {readBytes} from './csv-file';
import type {Extract} from './extract';
import {countFlaw, refuseIfMostlyFlawed, type Flaws} from './row-checks';
import {keyOfJob, RowIndex, type RowPlace} from './row-index';
import type {Sources} from './sources';

const PROGRESS_EVERY_ROWS = 10_000;

export type ScanOrder = {
  /** The fingerprint of each stored job, by id. */
  stored: Map<string, string>;
  /** Part of every fingerprint, so that new rules reach unchanged notices. */
  rules: string;
};

/** Where to find the notices of a job that is new or has changed. */
export type ChangedJob = {id: string; fingerprint: string; rows: RowPlace[]; notices: Notice[]};

export type Scan = {
  rowCount: number;
  flaws: Flaws;
  unchanged: string[];
  changed: ChangedJob[];
  /** Of every row that a trade wants. */
  digest: string;
};

function groupByJob(notices: Notice[], jobIds: Map<string, string>): Map<string, Notice[]> {
  const byJob = new Map<string, Notice[]>();
  for (const notice of notices) {
    const jobId = jobIds.get(notice.id) ?? notice.jobId;
    byJob.set(jobId, [...(byJob.get(jobId) ?? []), {...notice, jobId}]);
  }
  return byJob;
}

function fingerprintOf(
  sources: Sources,
  rules: string,
  rows: RowPlace[],
  notices: Notice[],
): string {
  const digest = createHash('sha1').update(rules + JSON.stringify(notices));
  for (const {file, offset, length} of rows) {
    digest.update(readBytes(sources.descriptor(file), offset, length));
  }
  return digest.digest('base64url');
}

/**
 * Finds the jobs that some trade wants, or that are stored already, with every row of theirs.
 * Only the rows' places are kept, since an award can come before its job as well as after.
 */
export function scan(
  sources: Sources,
  {stored, rules}: ScanOrder,
  onProgress: (rowCount: number) => void,
): Scan {
  const result: Scan = {rowCount: 0, flaws: {}, unchanged: [], changed: [], digest: ''};
  const index = new RowIndex();
  const wanted = new Set<string>();
  const {notices, skipped} = sources.searchReplies();
  // The feeds may spell an office differently. The extract has the last word on which job a notice is.
  const jobsOfApiNotices = new Map(notices.map(({id, jobId}) => [id, jobId]));

  function countRow(): void {
    if (++result.rowCount % PROGRESS_EVERY_ROWS === 0) {
      onProgress(result.rowCount);
    }
  }

  function scanExtract(extract: Extract, file: number): void {
    const flaws: Flaws = {};
    const rowsBefore = result.rowCount;

    function readRow(cells: string[] | null, bytes: Buffer, offset: number): void {
      countRow();
      const flaw = cells && extract.fatalFlawOf(cells);
      if (!cells || flaw) {
        countFlaw(flaws, flaw ?? 'cells that do not fit the header');
        return;
      }
      const id = sources.idPrefix + extract.jobIdOf(cells);
      index.add(keyOfJob(id), {file, offset, length: bytes.length});
      if (notices.length > 0 && jobsOfApiNotices.has(extract.idOf(cells))) {
        jobsOfApiNotices.set(extract.idOf(cells), id);
      }
      const isWanted =
        stored.has(id) || (isStage(extract.kindOf(cells)) && isOnAnyList(extract.workOf(cells)));
      if (isWanted) {
        // The id would otherwise keep its whole row alive.
        wanted.add(Buffer.from(id).toString());
      }
      const badDeadline = extract.deadlineFlawOf(cells);
      if (badDeadline) {
        countFlaw(flaws, badDeadline);
      }
    }

    extract.eachRow(readRow);
    refuseIfMostlyFlawed(flaws, result.rowCount - rowsBefore);
    Object.entries(flaws).forEach(([flaw, rows]) => countFlaw(result.flaws, flaw, rows));
  }

  sources.eachExtract(scanExtract);
  result.rowCount += notices.length + skipped;
  if (skipped > 0) {
    result.flaws["no id, no date or a link to SAM.gov's test system"] = skipped;
  }
  const noticesByJob = groupByJob(notices, jobsOfApiNotices);
  for (const [id, versions] of noticesByJob) {
    if (stored.has(id) || versions.some(notice => isStage(notice.kind) && isOnAnyList(notice))) {
      wanted.add(id);
    }
  }

  const whole = createHash('sha1').update(String(result.rowCount));
  const rowsByKey = index.rowsOf([...wanted].map(keyOfJob));
  for (const id of wanted) {
    const job = {id, rows: rowsByKey.get(keyOfJob(id)) ?? [], notices: noticesByJob.get(id) ?? []};
    const fingerprint = fingerprintOf(sources, rules, job.rows, job.notices);
    whole.update(fingerprint);
    if (stored.get(id) === fingerprint) {
      result.unchanged.push(id);
    } else {
      result.changed.push({...job, fingerprint});
    }
  }
  return {...result, digest: whole.digest('base64url')};
}
