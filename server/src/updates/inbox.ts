import type {Award} from '@bidfinder/core/api/awards';
import type {Update} from '@bidfinder/core/api/updates';
import {DAY_MS} from '@bidfinder/core/units/time';
import {homeOf} from '@bidfinder/core/updates/interest';
import {MOST_UPDATES_LISTED, UPDATES_KEPT_DAYS} from '@bidfinder/core/updates/updates';
import {describeUpdate} from '@bidfinder/core/updates/words';
import {and, desc, eq, inArray, lt, sql} from 'drizzle-orm';
import {awardsOfJob} from '../awards/award-store';
import {builtOnce} from '../database/built-once';
import type {Db} from '../database/database';
import type {Feed} from '../feed/feed';
import {findBids} from '../jobs/job-store';
import type {Needs} from '../needs';
import type {ProfileRow} from '../profiles/profiles';
import {IS_NEW_JOB, stories, updates, type StoryRow} from './tables';

export type InboxNeeds = Needs<'db' | 'clock'> & {feed: Feed};

export type OwnUpdate = Update & {solicitationUrl: string | null};

type Row = Pick<StoryRow, 'id' | 'jobId' | 'noticeId' | 'story' | 'isOvertaken'> &
  Pick<typeof updates.$inferSelect, 'createdAt' | 'seen'>;

const STORIES_PER_PRUNING = 20;

export function selectUpdates(db: Db) {
  const {id, jobId, noticeId, story, isOvertaken} = stories;
  const {createdAt, seen} = updates;
  return db
    .select({id, jobId, noticeId, story, isOvertaken, createdAt, seen})
    .from(updates)
    .innerJoin(stories, eq(id, updates.storyId))
    .orderBy(desc(createdAt), desc(id));
}

/** New jobs are counted apart, so that a flood of them never pushes a moved deadline off the list. */
const newestOf = builtOnce(db => {
  const isOwn = eq(updates.profileId, sql.placeholder('profileId'));
  const newest = sql`(
    select story_id from (
      select story_id, row_number() over (partition by ${IS_NEW_JOB} order by updates.created_at desc, story_id desc) as place
      from updates join stories on id = story_id where ${isOwn}) ranked
    where place <= ${sql.raw(String(MOST_UPDATES_LISTED))})`;
  return selectUpdates(db).where(and(isOwn, inArray(updates.storyId, newest)));
});

/** Words are made at each reading, in the reader's zone. Samples and real notices are never shown together. */
export async function inWords(
  {db, clock, feed}: InboxNeeds,
  profile: ProfileRow,
  rows: Row[],
): Promise<OwnUpdate[]> {
  const cards = await findBids(
    db,
    rows.flatMap(({jobId}) => jobId ?? []),
  );
  const awards = new Map<string | null, Award[]>();
  for (const {jobId} of rows.filter(({story}) => story.kind === 'awarded')) {
    awards.set(jobId, await awardsOfJob(db, jobId!));
  }
  const reader = {zone: profile.timeZone, home: homeOf(profile), now: clock.now()};
  return rows.flatMap(({id, jobId, noticeId, story, isOvertaken, createdAt, seen}) => {
    const job = (jobId && cards.get(jobId)) || null;
    if (jobId && job?.sample !== feed.sample) {
      return [];
    }
    return {
      ...{id: String(id), kind: story.kind, noticeId, createdAt: createdAt.toISOString(), seen},
      ...describeUpdate({story, job, isOvertaken, awards: awards.get(jobId) ?? []}, reader),
      solicitationUrl: job && job.solicitationUrl,
    };
  });
}

export async function listUpdates(services: InboxNeeds, profile: ProfileRow): Promise<Update[]> {
  return inWords(services, profile, await newestOf(services.db).execute({profileId: profile.id}));
}

export const isUpdateOf = (profileId: string, storyIds: number[]) =>
  and(eq(updates.profileId, profileId), inArray(updates.storyId, storyIds));

export async function markSeen(db: Db, profileId: string, ids: string[]): Promise<void> {
  await db
    .update(updates)
    .set({seen: true})
    .where(isUpdateOf(profileId, ids.map(Number)));
}

/** A few stories at a time, since each takes its updates with it. */
export async function pruneUpdates(
  {db, clock}: Needs<'db' | 'clock'>,
  stopping: AbortSignal,
): Promise<void> {
  const old = db
    .select({id: stories.id})
    .from(stories)
    .where(lt(stories.createdAt, new Date(clock.now().getTime() - UPDATES_KEPT_DAYS * DAY_MS)))
    .limit(STORIES_PER_PRUNING);
  const pruneSome = () =>
    db.delete(stories).where(inArray(stories.id, old)).returning({id: stories.id});
  while (!stopping.aborted && (await pruneSome()).length === STORIES_PER_PRUNING) {}
}
