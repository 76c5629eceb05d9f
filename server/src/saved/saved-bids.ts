import type {SavedBids} from '@bidfinder/core/api/scorecards';
import {desc, eq} from 'drizzle-orm';
import type {Db} from '../database/database';
import {findBids} from '../jobs/job-store';
import {savedBids} from './tables';

/** Last saved first. Samples and real notices are never shown together. */
export async function savedBidsOf(
  db: Db,
  profileId: string,
  sample: boolean,
): Promise<SavedBids['bids']> {
  const saves = await db
    .select()
    .from(savedBids)
    .where(eq(savedBids.profileId, profileId))
    .orderBy(desc(savedBids.savedAt));
  const cards = await findBids(
    db,
    saves.map(({jobId}) => jobId),
  );
  return saves.flatMap(({jobId, savedAt}) => {
    const card = cards.get(jobId);
    return card?.sample === sample ? [{...card, savedAt: savedAt.toISOString()}] : [];
  });
}
