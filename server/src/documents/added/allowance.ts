import {eq, isNotNull, sql} from 'drizzle-orm';
import type {Db} from '../../database/database';
import {MEGABYTE, type DocumentSettings} from '../limits';
import {documents} from '../tables';

export const MB_PER_PROFILE = 250;

/** The bytes that this profile, and all profiles together, may still add. What comes out of a ZIP counts too. */
export async function roomLeft(
  db: Db,
  {addedBytes}: DocumentSettings,
  profileId: string,
): Promise<{own: number; shared: number}> {
  const isOwn = eq(documents.ownerId, profileId);
  const [used] = await db
    .select({
      own: sql`coalesce(sum(${documents.size}) filter (where ${isOwn}), 0)`.mapWith(Number),
      shared: sql`coalesce(sum(${documents.size}), 0)`.mapWith(Number),
    })
    .from(documents)
    .where(isNotNull(documents.ownerId));
  return {own: MB_PER_PROFILE * MEGABYTE - used!.own, shared: addedBytes - used!.shared};
}
