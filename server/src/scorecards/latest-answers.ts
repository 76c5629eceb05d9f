import type {Answers} from '@bidfinder/core/scorecard/scorecard';
import {and, desc, eq} from 'drizzle-orm';
import type {Db} from '../database/database';
import {scorecards} from './tables';

export async function latestAnswers(
  db: Db,
  profileId: string,
  jobId: string,
): Promise<Answers | null> {
  const {geography, crew, bonding, timeline} = scorecards;
  const [latest] = await db
    .select({geography, crew, bonding, timeline})
    .from(scorecards)
    .where(and(eq(scorecards.profileId, profileId), eq(scorecards.jobId, jobId)))
    .orderBy(desc(scorecards.createdAt))
    .limit(1);
  return latest ?? null;
}
