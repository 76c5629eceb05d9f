import {createHash} from 'node:crypto';
import {crc32} from 'node:zlib';
import {matchTrades, type WorkClues} from '../matching/match-trades';
import {readBytes} from './csv-file';
import type {Extract} from './extract';
import {FeedError, isStage, type Notice} from './notice';
import {RowIndex, type RowPlace} from './row-index';
import type {Sources} from './sources';

const PROGRESS_EVERY_ROWS = 10_000;
const MOST_BAD_ROWS = {count: 5, share: 0.1};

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
  /** How many rows had each flaw. */
  flaws: Record<string, number>;
  unchanged: string[];
  changed: ChangedJob[];
};

/**
 * Finds the jobs that some trade wants, or that are stored already, with every row of theirs.
 * Only the rows' places are kept, since an award can come before its job as well as after.
 */
export function scan(
  sources: Sources,
  {stored, rules}: ScanOrder,
  onProgress: (rowCount: number) => void,
): Scan {
  const result: Scan = {rowCount: 0, flaws: {}, unchanged: [], changed: []};
  const index = new RowIndex();
  const wanted = new Set<string>();
  const {notices, skipped} = sources.searchReplies();
  // The feeds may spell an office differently. The extract has the last word on which job a notice is.
  const jobsOfApiNotices = new Map(notices.map(({id, jobId}) => [id, jobId]));
  const isForATrade = (work: WorkClues): boolean => matchTrades(work).length > 0;

  function scanExtract(extract: Extract, file: number): void {
    const flaws = new Map<string, number>();
    const note = (flaw: string): void => {
      flaws.set(flaw, (flaws.get(flaw) ?? 0) + 1);
    };
    const rowsBefore = result.rowCount;
    extract.eachRow((cells, offset, length) => {
      if (++result.rowCount % PROGRESS_EVERY_ROWS === 0) {
        onProgress(result.rowCount);
      }
      const flaw = cells && extract.flawOf(cells);
      if (!cells || flaw) {
        return note(flaw ?? 'cells that do not fit the header');
      }
      // The row still counts, so that its job is not listed with an older deadline.
      if (extract.hasUnreadableDeadline(cells)) {
        note('a ResponseDeadLine that is not YYYY-MM-DD, as when a spreadsheet rewrites dates');
      }
      const id = sources.idPrefix + extract.jobIdOf(cells);
      if (jobsOfApiNotices.size > 0 && jobsOfApiNotices.has(extract.idOf(cells))) {
        jobsOfApiNotices.set(extract.idOf(cells), id);
      }
      index.add(crc32(id), {file, offset, length});
      if (
        stored.has(id) ||
        (isStage(extract.kindOf(cells)) && !wanted.has(id) && isForATrade(extract.workOf(cells)))
      ) {
        // The id would otherwise keep its whole row alive.
        wanted.add(Buffer.from(id).toString());
      }
    });
    refuseIfMostlyBad(flaws, result.rowCount - rowsBefore);
    flaws.forEach((count, flaw) => (result.flaws[flaw] = (result.flaws[flaw] ?? 0) + count));
  }

  sources.eachExtract(scanExtract);
  result.rowCount += notices.length + skipped;
  if (skipped > 0) {
    result.flaws["no id, no date or a link to SAM.gov's test system"] = skipped;
  }
  const noticesByJob = new Map<string, Notice[]>();
  for (const notice of notices) {
    const id = jobsOfApiNotices.get(notice.id) ?? notice.jobId;
    noticesByJob.set(id, [...(noticesByJob.get(id) ?? []), {...notice, jobId: id}]);
    if (stored.has(id) || (isStage(notice.kind) && isForATrade(notice))) {
      wanted.add(id);
    }
  }

  const rowsByKey = index.rowsOf([...wanted].map(id => crc32(id)));
  for (const id of wanted) {
    const job = {id, rows: rowsByKey.get(crc32(id)) ?? [], notices: noticesByJob.get(id) ?? []};
    const digest = createHash('sha1').update(rules + JSON.stringify(job.notices));
    for (const {file, offset, length} of job.rows) {
      digest.update(readBytes(sources.descriptor(file), offset, length));
    }
    const fingerprint = digest.digest('base64url');
    if (stored.get(id) === fingerprint) {
      result.unchanged.push(id);
    } else {
      result.changed.push({...job, fingerprint});
    }
  }
  return result;
}

function refuseIfMostlyBad(flaws: Map<string, number>, rowCount: number): void {
  const badCount = [...flaws.values()].reduce((sum, count) => sum + count, 0);
  const [commonest] = [...flaws].sort((a, b) => b[1] - a[1]);
  const tooMany = badCount > Math.max(MOST_BAD_ROWS.count, rowCount * MOST_BAD_ROWS.share);
  if (commonest && (tooMany || badCount === rowCount)) {
    throw new FeedError(`${commonest[1]} of its ${rowCount} rows have ${commonest[0]}`);
  }
}
