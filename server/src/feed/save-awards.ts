import {setImmediate as letRequestsIn} from 'node:timers/promises';
import {pruneAwards, saveAwards, storedFingerprints} from '../awards/award-store';
import type {BuiltAwards, FoundAward} from './award-rows';
import type {LoadServices} from './load-services';
import {progressLog} from './progress';
import type {ReaderThread} from './reader-thread';

/** Small, because the embedded database holds up requests while it writes. */
const AWARDS_PER_BATCH = 250;

type Awards = {reader: ReaderThread; found: FoundAward[]; sample: boolean; signal: AbortSignal};

/** Has the thread read the awards that are new or have changed, and stores them. Gives their number. */
export async function saveChangedAwards(
  {db, clock, log}: LoadServices,
  {reader, found, sample, signal}: Awards,
): Promise<number> {
  const now = clock.now();
  const progress = progressLog(log);
  let stored = 0;

  async function build(from: number): Promise<BuiltAwards> {
    const batch = found.slice(from, from + AWARDS_PER_BATCH);
    const known = await storedFingerprints(
      db,
      batch.map(({id}) => id),
    );
    const changed = batch.filter(({id, fingerprint}) => known.get(id) !== fingerprint);
    return reader.buildAwards({found: changed, now});
  }

  async function save({rows, failures}: BuiltAwards): Promise<void> {
    await letRequestsIn();
    signal.throwIfAborted();
    await saveAwards(db, sample, rows);
    stored += rows.length;
    failures.forEach(failure => log.error(failure, 'An award could not be read'));
    progress('Storing awards', {stored});
  }

  // The thread reads its next batch while the database writes its last.
  let saving = Promise.resolve();
  for (let from = 0; from < found.length; from += AWARDS_PER_BATCH) {
    const [built] = await Promise.all([build(from), saving]);
    saving = save(built);
  }
  await saving;
  await pruneAwards(db, sample, now);
  return stored;
}
