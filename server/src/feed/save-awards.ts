import {pruneAwards, saveAwards, storedFingerprints} from '../awards/award-store';
import type {FoundAward} from './award-rows';
import type {LoadServices} from './load-services';
import {progressLog} from './progress';
import type {Readers} from './readers';

/** Small, because a request that needs the embedded database waits for the batch. */
const AWARDS_PER_BATCH = 250;

/** Has the threads read the awards that are new or have changed, and stores them. Empties `found`, and gives the number stored. */
export async function saveChangedAwards(
  {db, clock, log}: LoadServices,
  {readers, found, sample}: {readers: Readers; found: FoundAward[]; sample: boolean},
): Promise<number> {
  const now = clock.now();
  const progress = progressLog(log);
  let stored = 0;
  await readers.drain(found, {
    size: AWARDS_PER_BATCH,
    async prepare(batch) {
      const known = await storedFingerprints(
        db,
        batch.map(({id}) => id),
      );
      return {found: batch.filter(({id, fingerprint}) => known.get(id) !== fingerprint), now};
    },
    build: (thread, order) => thread.buildAwards(order),
    async save({rows, failures}) {
      await saveAwards(db, sample, rows);
      stored += rows.length;
      failures.forEach(failure => log.error(failure, 'An award could not be read'));
      progress('Storing awards', {stored});
    },
  });
  await pruneAwards(db, sample, now);
  return stored;
}
