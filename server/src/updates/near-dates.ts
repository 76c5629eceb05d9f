import {setImmediate as letRequestsIn} from 'node:timers/promises';
import {firmDatesOf, type FirmDate} from '@bidfinder/core/bids/firm-dates';
import {DAY_MS} from '@bidfinder/core/units/time';
import {dayOfFirmDate, isAhead, isNear} from '@bidfinder/core/updates/timing';
import {sql} from 'drizzle-orm';
import {isAmong} from '../database/among';
import type {Db} from '../database/database';
import type {Library} from '../documents/library';
import type {Feed} from '../feed/feed';
import {SAM_ZONE} from '../jobs/dates';
import {requireJob} from '../jobs/job-store';
import type {Needs} from '../needs';
import {byZone, giveUpdates, KEPT_JOBS, untoldKeepers} from './recipients';
import {stories} from './tables';

type NearNeeds = Needs<'db' | 'clock'> & {library: Library; feed: Feed};

/** `stamp` changes whenever the job's dates may have. */
type KeptJob = {jobId: string; noticeId: string; stamp: string};
type DatedJob = KeptJob & {dates: FirmDate[]};

/** An hour that moves within its day is a change, and no second reminder. */
const keyOf = ({jobId}: KeptJob, date: FirmDate): string =>
  `${date.kind} ${dayOfFirmDate(date, SAM_ZONE)} ${jobId}`;

async function keptJobs({db, feed}: NearNeeds, now: Date): Promise<KeptJob[]> {
  const {rows} = await db.execute<KeptJob>(sql`
    select id as "jobId", card::json->>'noticeId' as "noticeId",
      fingerprint || (
        select concat(max(changed_at), count(facts)) from documents
        where job_id = jobs.id and owner_id is null) as stamp
    from jobs
    where sample = ${feed.sample} and status = 'active' and left_feed_at is null
      and deadline_at > ${now.toISOString()}::text::timestamptz
      and exists (select from ${KEPT_JOBS} kept where job_id = jobs.id)`);
  return rows;
}

/** Keeps a reminder from being mailed, or believed, once its date has moved or its job has ended. */
async function markOvertaken(db: Db, dated: DatedJob[]): Promise<void> {
  const standing = dated.flatMap(job => job.dates.map(date => keyOf(job, date)));
  const jobIds = dated.map(({jobId}) => jobId);
  const isOvertaken = sql`not (${isAmong(stories.key, standing)})`;
  await db.execute(sql`
    update stories set is_overtaken = ${isOvertaken}
    from jobs
    where jobs.id = stories.job_id and story->>'kind' = 'date_near'
      and (${isAmong(stories.jobId, jobIds)} or status in ('cancelled', 'awarded'))
      and is_overtaken <> (${isOvertaken})`);
}

/** The stories of dates that are near in some zone, which may be a day ahead of SAM.gov's or behind it. */
async function storiesOfNearDates(
  db: Db,
  dated: DatedJob[],
  now: Date,
): Promise<Map<number, FirmDate>> {
  const [yesterday, tomorrow] = [now.getTime() - DAY_MS, now.getTime() + DAY_MS];
  const isNearSomewhere = (date: FirmDate): boolean =>
    isAhead(date, yesterday, SAM_ZONE) &&
    [yesterday, tomorrow].some(at => isNear(date, at, SAM_ZONE));
  const near = dated.flatMap(job =>
    job.dates.filter(isNearSomewhere).map(date => ({
      key: keyOf(job, date),
      jobId: job.jobId,
      noticeId: job.noticeId,
      story: {kind: 'date_near' as const, date},
    })),
  );
  await db.execute(sql`
    insert into stories (key, job_id, notice_id, story, created_at)
    select near.*, ${now.toISOString()}::text::timestamptz
    from json_to_recordset(${JSON.stringify(near)}::text::json)
      as near (key text, "jobId" text, "noticeId" text, story jsonb)
    where not exists (select from stories where key = near.key and story = near.story)
    on conflict (key) do update set story = excluded.story`);
  const dates = new Map(near.map(({key, story}) => [key, story.date]));
  const rows = await db
    .select({id: stories.id, key: stories.key})
    .from(stories)
    .where(isAmong(stories.key, [...dates.keys()]));
  return new Map(rows.map(({id, key}) => [id, dates.get(key)!]));
}

/** Gives a step that reminds each keeper once of each near date. It reads a job's facts only when they may have changed. */
export function createDateReminder(services: NearNeeds): (signal: AbortSignal) => Promise<void> {
  const {db, clock, library} = services;
  let known = new Map<string, DatedJob>();

  async function withDates(job: KeptJob): Promise<DatedJob> {
    const last = known.get(job.jobId);
    if (last?.stamp === job.stamp) {
      return last;
    }
    await letRequestsIn();
    const detail = await library.detailOf(await requireJob(db, job.noticeId), null);
    return {...job, dates: firmDatesOf(detail)};
  }

  return async signal => {
    const now = clock.now();
    const dated: DatedJob[] = [];
    for (const job of await keptJobs(services, now)) {
      signal.throwIfAborted();
      dated.push(await withDates(job));
    }
    known = new Map(dated.map(job => [job.jobId, job]));
    await markOvertaken(db, dated);
    const dates = await storiesOfNearDates(db, dated, now);
    const nearIn = byZone(
      zone => new Set([...dates].flatMap(([id, date]) => (isNear(date, now, zone) ? [id] : []))),
    );
    const keepers = await untoldKeepers(db, [...dates.keys()]);
    const due = keepers.filter(({storyId, timeZone}) => nearIn(timeZone).has(storyId));
    await giveUpdates(db, due, now);
  };
}
