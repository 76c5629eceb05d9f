import {sql} from 'drizzle-orm';
import type {Db} from '../database/database';

/** An update that both profiles have is kept once, as seen or mailed if either's was. */
export async function moveUpdates(
  tx: Db,
  fromProfileId: string,
  toProfileId: string,
): Promise<void> {
  await tx.execute(sql`
    insert into updates (profile_id, story_id, created_at, seen, mail_at, mailed)
    select ${toProfileId}, story_id, created_at, seen, mail_at, mailed
    from updates where profile_id = ${fromProfileId}
    on conflict (profile_id, story_id) do update set
      seen = updates.seen or excluded.seen,
      mail_at = case when not updates.mailed then coalesce(updates.mail_at, excluded.mail_at) end`);
}
