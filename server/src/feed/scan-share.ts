import {hash} from 'node:crypto';
import {isStage} from '../jobs/notice';
import {isOnAnyList} from '../matching/match-trades';
import type {Share, Stretch} from './csv-file';
import type {Extract} from './extract';
import {FeedError} from './feed-error';
import {countFlaw, type Flaws} from './row-checks';
import {keyOfJob, RowIndex, type RowPlace} from './row-index';
import type {Sources} from './sources';

const PROGRESS_EVERY_ROWS = 10_000;

export type ScanOrder = {
  /** The fingerprint of each stored job, by id. */
  stored: Map<string, string>;
  /** Part of every fingerprint, so that new rules reach unchanged notices. */
  rules: string;
  /** For an archive, whose jobs are long closed. */
  awardsOnly?: boolean;
};

export type AwardSighting = {id: string; jobId: string; fingerprint: string; at: RowPlace};

/** What one stretch of one extract holds. */
export type ScannedPart = Stretch & {
  file: number;
  rowCount: number;
  flaws: Flaws;
  /** The pages of a RowIndex. */
  index: Uint32Array[];
  /** The jobs that some trade wants, or that are stored already. */
  wanted: Set<string>;
  awards: AwardSighting[];
  /** By notice id. */
  jobsOfApiNotices: Map<string, string>;
};

/** A part of a row's text would otherwise keep the whole row alive. */
const detached = (text: string): string => Buffer.from(text).toString();

/**
 * Reads one share of each extract, or gives nothing if it meets a fault. Only the rows' places are kept,
 * since a job's rows may lie anywhere.
 */
export function scanShare(
  sources: Sources,
  {stored, rules, awardsOnly = false}: ScanOrder,
  share: Share,
  onProgress: (moreRows: number) => void = () => {},
): ScannedPart[] {
  const apiNoticeIds = new Set(sources.searchReplies().notices.map(({id}) => id));

  function scanExtract(extract: Extract, file: number): ScannedPart {
    const index = new RowIndex();
    const flaws: Flaws = {};
    const wanted = new Set<string>();
    const awards: AwardSighting[] = [];
    const jobsOfApiNotices = new Map<string, string>();
    let rowCount = 0;

    function readRow(cells: string[] | null, bytes: Buffer, offset: number): void {
      if (++rowCount % PROGRESS_EVERY_ROWS === 0) {
        onProgress(PROGRESS_EVERY_ROWS);
      }
      const flaw = cells && extract.fatalFlawOf(cells);
      if (!cells || flaw) {
        countFlaw(flaws, flaw ?? 'cells that do not fit the header');
        return;
      }
      const id = sources.idPrefix + extract.jobIdOf(cells);
      const at = {file, offset, length: bytes.length};
      index.add(keyOfJob(id), at);
      if (apiNoticeIds.size > 0 && apiNoticeIds.has(extract.idOf(cells))) {
        jobsOfApiNotices.set(detached(extract.idOf(cells)), detached(id));
      }
      const kind = extract.kindOf(cells);
      if (kind === 'award' && (stored.has(id) || isOnAnyList(extract.workOf(cells)))) {
        const fingerprint = hash('sha1', rules + hash('sha1', bytes), 'base64url');
        awards.push({id: detached(extract.idOf(cells)), jobId: detached(id), fingerprint, at});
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
    const read = extract.eachRow(share, readRow);
    return {...read, file, rowCount, flaws, index: index.pages, wanted, awards, jobsOfApiNotices};
  }

  try {
    return sources.eachExtract(scanExtract);
  } catch (error) {
    // A share that began inside a quoted cell may see a fault in a sound file, so only a whole reading refuses one.
    if (error instanceof FeedError && share.count > 1) {
      return [];
    }
    throw error;
  }
}
