import type {Bid} from '@bidfinder/core/api/bids';
import {isSameVisit} from '@bidfinder/core/bids/visit-change';
import {sumOfChanges, type Change, type Story} from '@bidfinder/core/updates/updates';
import {and, eq, inArray, isNotNull, isNull, not, sql} from 'drizzle-orm';
import {isAmong} from '../database/among';
import type {Db} from '../database/database';
import {IS_UNTOLD} from '../jobs/event-store';
import {jobEvents, jobs} from '../jobs/tables';
import type {Needs} from '../needs';
import {stories} from './tables';

type EventRow = typeof jobEvents.$inferSelect;
type NewStory = typeof stories.$inferInsert;
type JobState = Pick<typeof jobs.$inferSelect, 'id' | 'status' | 'card' | 'awaitedUntil'> & {
  /** The visit that its keepers last heard of. */
  toldVisit: string | null;
};

const JOBS_PER_TURN = 200;

export const IS_READY_TO_TELL = and(IS_UNTOLD, isNotNull(jobEvents.published))!;

/** A file may have moved the visit before the notice's text said so. */
function sinceLastTold(changes: Change[], {toldVisit}: JobState): Change[] {
  return changes.flatMap(change => {
    if (change.what !== 'siteVisit' || toldVisit === null) {
      return [change];
    }
    return isSameVisit(toldVisit, change.to!) ? [] : [{...change, from: toldVisit}];
  });
}

/** All that a load did to a job, as at most one story for its keepers and one for those who may want it. */
function storiesOf(job: JobState, events: EventRow[], now: Date): NewStory[] {
  const last = events.at(-1)!;
  const {stage, noticeId} = JSON.parse(job.card) as Bid;
  const common = {jobId: job.id, published: last.published, isPending: true, createdAt: now};
  const forKeepers = (story: Story, cause: EventRow): NewStory => ({
    ...common,
    key: `event ${cause.id}`,
    noticeId: cause.noticeId,
    story,
  });
  if (job.status === 'cancelled' || job.status === 'awarded') {
    const ending = events.findLast(({kind}) => kind === job.status);
    return ending ? [forKeepers({kind: job.status}, ending)] : [];
  }

  const steps = events.flatMap(({what, from, to}) => (what ? [{what, from, to}] : []));
  const changes = sinceLastTold(sumOfChanges(steps), job);
  const addedUrls = events.flatMap(event => event.addedUrls ?? []);
  const change: NewStory = {
    ...forKeepers({kind: 'changed', changes}, last),
    noticeId,
    ...(addedUrls.length > 0 && {awaits: 'files', addedUrls}),
  };
  const hasAppeared = events.some(({kind}) => kind === 'appeared');
  const hasAdvanced = changes.some(({what, from}) => what === 'stage' && from !== 'open');
  const arrival: NewStory = {
    ...common,
    key: `${stage} ${job.id}`,
    noticeId,
    story: {kind: 'new_job', stage, wasListed: !hasAppeared},
    awaits: job.awaitedUntil ? 'extract' : null,
  };
  return [
    ...(changes.length > 0 ? [change] : []),
    ...((hasAppeared || hasAdvanced) && stage !== 'research' ? [arrival] : []),
  ];
}

function statesOf(tx: Db, jobIds: string[]): Promise<JobState[]> {
  const {id, status, card, awaitedUntil} = jobs;
  const toldVisit = sql<string | null>`(
    select "to" from job_events where job_id = jobs.id and what = 'siteVisit' and is_told
    order by id desc limit 1)`;
  return tx
    .select({id, status, card, awaitedUntil, toldVisit})
    .from(jobs)
    .where(isAmong(id, jobIds));
}

/** The extract may file a notice from the API under another job. Its story moves there, and is not told anew. */
async function withoutRefiled(tx: Db, told: NewStory[]): Promise<NewStory[]> {
  const arrivals = told.filter(({story}) => story.kind === 'new_job');
  const {rows: moved} = await tx.execute<{jobId: string}>(sql`
    update stories set job_id = notice_ids.job_id
    from notice_ids
    where awaits = 'extract' and notice_ids.id = stories.notice_id and notice_ids.job_id <> stories.job_id
    returning stories.job_id as "jobId"`);
  const refiled = arrivals.filter(({jobId}) => moved.some(row => row.jobId === jobId));
  return told.filter(story => !refiled.includes(story));
}

/** Turns some jobs' published events into stories, and says whether there were any. */
function collectSome({db, clock}: Needs<'db' | 'clock'>): Promise<boolean> {
  return db.transaction(async tx => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('collect stories'))`);
    const someJobs = tx
      .selectDistinct({id: jobEvents.jobId})
      .from(jobEvents)
      .where(IS_READY_TO_TELL)
      .limit(JOBS_PER_TURN);
    const events = await tx
      .select()
      .from(jobEvents)
      .where(and(IS_READY_TO_TELL, inArray(jobEvents.jobId, someJobs)))
      .orderBy(jobEvents.id);
    if (events.length === 0) {
      return false;
    }
    const states = await statesOf(
      tx,
      events.map(({jobId}) => jobId),
    );
    const eventsOf = ({id}: JobState) => events.filter(({jobId}) => jobId === id);
    const told = await withoutRefiled(
      tx,
      states.flatMap(job => storiesOf(job, eventsOf(job), clock.now())),
    );
    if (told.length > 0) {
      await tx.insert(stories).values(told).onConflictDoNothing();
    }
    const ids = events.map(({id}) => id);
    await tx.update(jobEvents).set({isTold: true}).where(inArray(jobEvents.id, ids));
    return true;
  });
}

export async function collectStories(services: Needs<'db' | 'clock'>): Promise<void> {
  while (await collectSome(services)) {}
}

/** The extract's text can give a job from the API its place or another trade, and so more readers. */
export async function reopenFilledStories(db: Db): Promise<void> {
  await db
    .update(stories)
    .set({awaits: null, isPending: true})
    .from(jobs)
    .where(
      and(
        eq(stories.awaits, 'extract'),
        not(stories.isPending),
        eq(jobs.id, stories.jobId),
        isNull(jobs.awaitedUntil),
        sql`exists (select from listings where job_id = jobs.id and fingerprint = jobs.fingerprint)`,
      ),
    );
}
