import {createHash, hash} from 'node:crypto';
import {isStage, type Notice} from '../jobs/notice';
import {isOnAnyList} from '../matching/match-trades';
import type {FoundAward} from './award-rows';
import {readBytes} from './csv-file';
import type {Extract} from './extract';
import {countFlaw, refuseIfMostlyFlawed, type Flaws} from './row-checks';
import {keyOfJob, RowIndex, type RowPlace} from './row-index';
import type {Sources} from './sources';

const PROGRESS_EVERY_ROWS = 10_000;
/** Hundreds of awards can share one solicitation number. */
const MOST_ROWS_BESIDE_AN_AWARD = 20;

export type ScanOrder = {
  /** The fingerprint of each stored job, by id. */
  stored: Map<string, string>;
  /** Part of every fingerprint, so that new rules reach unchanged notices. */
  rules: string;
  /** For an archive, whose jobs are long closed. */
  awardsOnly?: boolean;
};

/** Where to find the notices of a job that is new or has changed. */
export type ChangedJob = {id: string; fingerprint: string; rows: RowPlace[]; notices: Notice[]};

export type Scan = {
  rowCount: number;
  flaws: Flaws;
  unchanged: string[];
  changed: ChangedJob[];
  /** Those that some trade wants, or whose job is stored. */
  awards: FoundAward[];
  /** Of every row that a trade wants. */
  digest: string;
};

/** A part of a row's text would otherwise keep the whole row alive. */
const detached = (text: string): string => Buffer.from(text).toString();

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
  {stored, rules, awardsOnly = false}: ScanOrder,
  onProgress: (rowCount: number) => void,
): Scan {
  const result: Scan = {rowCount: 0, flaws: {}, unchanged: [], changed: [], awards: [], digest: ''};
  const index = new RowIndex();
  const wanted = new Set<string>();
  const awards = new Map<string, Omit<FoundAward, 'ofJob'> & {jobId: string}>();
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
      const place = {file, offset, length: bytes.length};
      index.add(keyOfJob(id), place);
      if (notices.length > 0 && jobsOfApiNotices.has(extract.idOf(cells))) {
        jobsOfApiNotices.set(extract.idOf(cells), id);
      }
      const kind = extract.kindOf(cells);
      if (kind === 'award' && (stored.has(id) || isOnAnyList(extract.workOf(cells)))) {
        const noticeId = detached(extract.idOf(cells));
        const fingerprint = hash('sha1', rules + hash('sha1', bytes), 'base64url');
        awards.set(noticeId, {id: noticeId, jobId: detached(id), fingerprint, at: place});
      }
      const lesserFlaw = (kind === 'award' || !awardsOnly) && extract.lesserFlawOf(cells, kind);
      if (lesserFlaw) {
        countFlaw(flaws, lesserFlaw);
      }
      if (
        !awardsOnly &&
        (stored.has(id) || (isStage(kind) && isOnAnyList(extract.workOf(cells))))
      ) {
        wanted.add(detached(id));
      }
    }

    if (awardsOnly) {
      extract.requireAwardColumns();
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
    const isWanted = (notice: Notice): boolean => stored.has(id) || isOnAnyList(notice);
    if (
      !awardsOnly &&
      (stored.has(id) || versions.some(one => isStage(one.kind) && isWanted(one)))
    ) {
      wanted.add(id);
    }
    for (const at of versions.filter(one => one.award && !awards.has(one.id) && isWanted(one))) {
      const fingerprint = hash('sha1', rules + JSON.stringify(at), 'base64url');
      awards.set(at.id, {id: at.id, jobId: id, fingerprint, at});
    }
  }

  const whole = createHash('sha1').update(String(result.rowCount));
  const awarded = [...awards.values()];
  const rowsByKey = index.rowsOf([...wanted, ...awarded.map(({jobId}) => jobId)].map(keyOfJob));
  result.awards = awarded.map(({jobId, ...award}) => {
    const rows = rowsByKey.get(keyOfJob(jobId)) ?? [];
    const ofJob = [...rows.slice(0, MOST_ROWS_BESIDE_AN_AWARD), ...(noticesByJob.get(jobId) ?? [])];
    return {...award, ofJob};
  });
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
