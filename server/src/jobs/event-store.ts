import type {Amendment} from '@bidfinder/core/api/bids';
import {eq, max, sql} from 'drizzle-orm';
import type {Db} from '../database/database';
import type {JobEvent, LastLoad} from './events';
import {readFeedState} from './feed-state';
import {jobEvents, jobs} from './tables';

/** Call it in the transaction that stores the jobs. An event that is there already is left alone. */
export async function recordEvents(tx: Db, events: JobEvent[]): Promise<void> {
  await tx.execute(sql`
    insert into job_events (job_id, key, notice_id, kind, what, "from", "to", posted_at, recorded_at, is_news)
    select * from json_to_recordset(${JSON.stringify(events)}::text::json) as event(
      "jobId" text, key text, "noticeId" text, kind text, what text, "from" text, "to" text,
      "postedAt" timestamptz, "recordedAt" timestamptz, "isNews" boolean)
    on conflict do nothing`);
}

/** null before the first whole load, and for the samples, which are never news. */
export async function readLastLoad(
  db: Db,
  sample: boolean,
  rules: string,
): Promise<LastLoad | null> {
  const state = await readFeedState(db, sample);
  if (sample || !state?.updatedAt) {
    return null;
  }
  if (state.rules === rules) {
    return {knownUpTo: null};
  }
  const [newest] = await db
    .select({postedAt: max(jobEvents.postedAt)})
    .from(jobEvents)
    .innerJoin(jobs, eq(jobs.id, jobEvents.jobId))
    .where(eq(jobs.sample, false));
  return {knownUpTo: newest?.postedAt ?? state.updatedAt};
}

type Told = Pick<JobEvent, 'noticeId' | 'kind' | 'what' | 'from' | 'to'> & {postedAt: string};

/** A column for a query on `jobs`: its events, newest first. */
export const EVENTS_OF_JOB = sql<Told[] | null>`(
  select json_agg(json_build_object(
    'noticeId', notice_id, 'kind', kind, 'what', what, 'from', "from", 'to', "to", 'postedAt', posted_at
  ) order by posted_at desc, id desc) from job_events where job_id = jobs.id)`;

/** The changes, grouped by the posting that brought them. */
export function amendmentsOf(events: Told[]): Amendment[] {
  const first = events.find(({kind}) => kind === 'appeared')?.noticeId;
  const amendments = new Map<string, Amendment>();
  for (const {noticeId, kind, what, from, to, postedAt} of events) {
    if (kind === 'changed' || (kind === 'cancelled' && noticeId !== first)) {
      const amendment = amendments.get(noticeId) ?? {
        noticeId,
        postedAt: new Date(postedAt).toISOString(),
        changes: [],
      };
      const changed = kind === 'cancelled' ? kind : what;
      amendment.changes.unshift(...(changed ? [{what: changed, from, to}] : []));
      amendments.set(noticeId, amendment);
    }
  }
  return [...amendments.values()];
}
