import {hash} from 'node:crypto';
import {DAY_MS} from '@bidfinder/core/units/time';
import {markChecked, type FeedState} from '../jobs/feed-state';
import {rulesVersion} from '../runtime/rules-version';
import {downloadExtract, type Validators} from './download';
import {FeedError} from './feed-error';
import {withIncomingFile} from './incoming-file';
import {loadNotices} from './load';
import type {LoadServices} from './load-services';
import {progressLog} from './progress';
import type {SamSettings} from './sam-settings';
import type {Scan} from './scan';

/** The extract is rebuilt daily, so at this age a rebuild has been missed. */
const OUTDATED_AFTER_MS = 2 * DAY_MS;
/** By then a smaller extract is likelier to be right than our copy is. */
const SHRINKING_BELIEVED_AFTER_MS = 4 * DAY_MS;
const ROWS_NEVER_MISSED = 10;

const ageOf = (state: FeedState | undefined, now: Date): number =>
  now.getTime() - (state?.updatedAt ?? now).getTime();

export const isOutdated = (state: FeedState | undefined, now: Date): boolean =>
  ageOf(state, now) > OUTDATED_AFTER_MS;

function refuseIfSmall({rowCount}: Scan, state: FeedState | undefined, now: Date): void {
  const before = state?.download?.rowCount ?? 0;
  const shrank = rowCount < before / 2 && before - rowCount > ROWS_NEVER_MISSED;
  if (rowCount === 0 || (shrank && ageOf(state, now) < SHRINKING_BELIEVED_AFTER_MS)) {
    throw new FeedError(
      `SAM.gov's extract cannot be used: it is suspiciously small, with ${rowCount} rows after ${before}.`,
    );
  }
}

/** When SAM.gov made the extract, or failing that, when we first saw what it holds. */
function madeAt(
  {lastModified}: Validators,
  scan: Scan,
  state: FeedState | undefined,
  now: Date,
): Date {
  const stated = Date.parse(lastModified ?? '');
  if (!Number.isNaN(stated)) {
    return new Date(Math.min(stated, now.getTime()));
  }
  return (scan.digest === state?.download?.digest && state.updatedAt) || now;
}

/** Fetches and loads the daily extract, unless it and our rules are both unchanged. */
export async function refreshFromExtract(
  services: LoadServices,
  sam: SamSettings,
  state: FeedState | undefined,
  signal: AbortSignal,
): Promise<void> {
  const {db, clock, log} = services;
  const readWith = hash('sha1', (await rulesVersion()) + sam.extractUrl);
  const progress = progressLog(log);
  await withIncomingFile(sam.dataDir, async path => {
    const validators = await downloadExtract(sam, {
      path,
      name: "SAM.gov's extract",
      known: state?.download?.readWith === readWith ? state.download : null,
      onProgress: bytes => progress("Fetching SAM.gov's extract", {mb: Math.round(bytes / 1e6)}),
      signal,
    });
    if (!validators) {
      return markChecked(db, false, clock.now(), null);
    }
    const accept = (scan: Scan) => {
      refuseIfSmall(scan, state, clock.now());
      return {
        updatedAt: madeAt(validators, scan, state, clock.now()),
        download: {...validators, readWith, rowCount: scan.rowCount, digest: scan.digest},
      };
    };
    const input = {files: [{path, name: "SAM.gov's extract"}], notices: []};
    await loadNotices(services, {input, keeps: 'awaited', accept}, signal);
  });
}
