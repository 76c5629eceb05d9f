import {pruneAwards, saveAwards, storedFingerprints} from '../awards/award-store';
import type {FoundAward} from './award-rows';
import {inBatches, type Reading} from './in-batches';
import type {LoadServices} from './load-services';
import {progressLog} from './progress';

/** Small, because the embedded database holds up requests while it writes. */
const AWARDS_PER_BATCH = 250;
const IDS_PER_LOOK = 2000;

/** Has threads read the awards that are new or have changed, and stores them. Gives their number. */
export async function saveChangedAwards(
  {db, clock, log}: LoadServices,
  {found, sample, ...reading}: Reading & {found: FoundAward[]; sample: boolean},
): Promise<number> {
  const now = clock.now();
  const progress = progressLog(log);
  const changed: FoundAward[] = [];
  for (let from = 0; from < found.length; from += IDS_PER_LOOK) {
    const some = found.slice(from, from + IDS_PER_LOOK);
    const known = await storedFingerprints(
      db,
      some.map(({id}) => id),
    );
    changed.push(...some.filter(({id, fingerprint}) => known.get(id) !== fingerprint));
  }
  await inBatches(reading, {
    items: changed,
    batchSize: AWARDS_PER_BATCH,
    build: (thread, batch) => thread.buildAwards({found: batch, now}),
    async save({rows, failures}, left) {
      await saveAwards(db, sample, rows);
      failures.forEach(failure => log.error(failure, 'An award could not be read'));
      progress('Storing awards', {left});
    },
  });
  await pruneAwards(db, sample, now);
  return changed.length;
}
