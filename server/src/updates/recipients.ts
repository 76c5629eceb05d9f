import {FACTORS} from '@bidfinder/core/scorecard/scorecard';
import {nextDigestTime} from '@bidfinder/core/updates/timing';
import {sql} from 'drizzle-orm';
import type {Db} from '../database/database';
import type {ProfileRow} from '../profiles/profiles';

const ROWS_PER_INSERT = 4000;

export type Recipient = Pick<ProfileRow, 'timeZone' | 'emailUpdates'> & {
  profileId: string;
  storyId: number;
};

const IS_GO = sql.raw(FACTORS.join(' and '));

/** A subquery of who has saved each job, or last scored it Go. One who did both is in it twice. */
export const KEPT_JOBS = sql`(
  select profile_id, job_id, kept_since from saved_bids
  union all
  select profile_id, job_id, kept_since from scorecards scored
  where ${IS_GO} and not exists (
    select from scorecards later
    where later.profile_id = scored.profile_id and later.job_id = scored.job_id
      and later.created_at > scored.created_at))`;

/** Those who kept these stories' jobs before the list showed them, and have yet to hear. */
export async function untoldKeepers(db: Db, storyIds: number[]): Promise<Recipient[]> {
  const {rows} = await db.execute<Recipient>(sql`
    select profiles.id as "profileId", stories.id::float8 as "storyId",
      time_zone as "timeZone", email_updates as "emailUpdates"
    from stories
      join ${KEPT_JOBS} kept on kept.job_id = stories.job_id
      join profiles on profiles.id = kept.profile_id
    where stories.id = any(${`{${storyIds}}`}::text::bigint[])
      and (published is null or kept_since < published)
      and not exists (select from updates where profile_id = profiles.id and story_id = stories.id)`);
  return rows;
}

/** Keeps what `work` gives for each zone, since there are few zones and their arithmetic is slow. */
export function byZone<T>(work: (zone: string) => T): (zone: string) => T {
  const known = new Map<string, T>();
  return zone => (known.has(zone) ? known : known.set(zone, work(zone))).get(zone)!;
}

/** Gives each their update unless they have it. A profile that has just been deleted is passed over. */
export async function giveUpdates(db: Db, recipients: Recipient[], now: Date): Promise<void> {
  const mailTime = byZone(zone => nextDigestTime(now, zone).toISOString());
  for (let start = 0; start < recipients.length; start += ROWS_PER_INSERT) {
    const some = recipients.slice(start, start + ROWS_PER_INSERT);
    const list = (valueOf: (recipient: Recipient) => unknown): string => `{${some.map(valueOf)}}`;
    await db.execute(sql`
      insert into updates (profile_id, story_id, mail_at, created_at)
      select given.*, ${now.toISOString()}::text::timestamptz
      from unnest(
        ${list(({profileId}) => profileId)}::text::uuid[],
        ${list(({storyId}) => storyId)}::text::bigint[],
        ${list(({emailUpdates, timeZone}) => (emailUpdates ? mailTime(timeZone) : 'null'))}::text::timestamptz[]
      ) given (profile_id, story_id, mail_at)
      where exists (select from profiles where id = given.profile_id for key share)
      on conflict do nothing`);
  }
}
