import {setImmediate as letRequestsIn} from 'node:timers/promises';
import type {Bid} from '@bidfinder/core/api/bids';
import {isStillOpen} from '@bidfinder/core/bids/deadline';
import type {Trade} from '@bidfinder/core/profile/trades';
import {isWithinReach, type Firm} from '@bidfinder/core/updates/interest';
import {and, eq, gt, inArray, isNotNull, sql} from 'drizzle-orm';
import type {Db} from '../database/database';
import {withDocumentValue} from '../jobs/card-value';
import {jobEvents, listings} from '../jobs/tables';
import type {TradeMatch} from '../matching/match-trades';
import type {Needs} from '../needs';
import {tradesOfRow, type ProfileRow} from '../profiles/profiles';
import {profiles} from '../profiles/tables';
import {collectStories, IS_READY_TO_TELL} from './collect';
import {giveUpdates, untoldKeepers, type Recipient} from './recipients';
import {IS_NEW_JOB, stories, updates} from './tables';

/** Small, so that matching them holds up requests for a few milliseconds only. */
const PROFILES_PER_TURN = 1000;
const STORIES_PER_TURN = 20;

const WATCHER_COLUMNS = {
  id: profiles.id,
  trade: profiles.trade,
  otherTrades: profiles.otherTrades,
  lat: profiles.lat,
  lon: profiles.lon,
  radiusMiles: profiles.radiusMiles,
  certifications: profiles.certifications,
  watchingSince: profiles.watchingSince,
  timeZone: profiles.timeZone,
  emailUpdates: profiles.emailUpdates,
};

type Watcher = Firm & Pick<ProfileRow, keyof typeof WATCHER_COLUMNS>;

type Arrival = {
  storyId: number;
  published: number;
  card: Bid;
  /** Those who heard of its opening as a change, because they keep it. */
  keepers: Set<string>;
};

type ArrivalsByTrade = Map<Trade, Arrival[]>;

/** The pending new jobs that are still on the list, under each trade that would show them. */
async function readArrivals(db: Db, storyIds: number[], now: Date): Promise<ArrivalsByTrade> {
  const {card, matches, documentValue} = listings;
  const keepers = sql<string[] | null>`(
    select json_agg(${updates.profileId}) from stories change join ${updates} on story_id = change.id
    where change.job_id = stories.job_id and change.published = stories.published and change.id <> stories.id)`;
  const rows = await db
    .select({id: stories.id, published: stories.published, card, matches, documentValue, keepers})
    .from(stories)
    .innerJoin(listings, eq(listings.jobId, stories.jobId))
    .where(and(inArray(stories.id, storyIds), IS_NEW_JOB));
  const byTrade: ArrivalsByTrade = new Map();
  for (const row of rows) {
    const arrival = {
      storyId: row.id,
      published: row.published!,
      card: withDocumentValue(JSON.parse(row.card), row.documentValue),
      keepers: new Set(row.keepers),
    };
    for (const {trade, fit} of JSON.parse(row.matches) as TradeMatch[]) {
      if (fit !== 'other_work' && isStillOpen(arrival.card, now)) {
        byTrade.set(trade, [...(byTrade.get(trade) ?? []), arrival]);
      }
    }
  }
  return byTrade;
}

function recipientsAmong(watchers: Watcher[], byTrade: ArrivalsByTrade): Recipient[] {
  const recipients: Recipient[] = [];
  for (const watcher of watchers) {
    const {id: profileId, watchingSince, timeZone, emailUpdates} = watcher;
    for (const trade of tradesOfRow(watcher)) {
      for (const {storyId, published, card, keepers} of byTrade.get(trade) ?? []) {
        if (watchingSince < published && isWithinReach(card, watcher) && !keepers.has(profileId)) {
          recipients.push({profileId, storyId, timeZone, emailUpdates});
        }
      }
    }
  }
  return recipients;
}

/** One pass over the profiles, however many jobs are new. Each batch is read while the last is written. */
async function tellWatchers(
  {db, clock}: Needs<'db' | 'clock'>,
  byTrade: ArrivalsByTrade,
  signal: AbortSignal,
): Promise<void> {
  const readAfter = (last?: Watcher): Promise<Watcher[]> =>
    db
      .select(WATCHER_COLUMNS)
      .from(profiles)
      .where(and(isNotNull(profiles.trade), last && gt(profiles.id, last.id)))
      .orderBy(profiles.id)
      .limit(PROFILES_PER_TURN);
  let watchers = byTrade.size > 0 ? await readAfter() : [];
  while (watchers.length > 0) {
    await letRequestsIn();
    signal.throwIfAborted();
    const giving = giveUpdates(db, recipientsAmong(watchers, byTrade), clock.now());
    [watchers] = await Promise.all([readAfter(watchers.at(-1)), giving]);
  }
}

async function pendingStories(db: Db): Promise<{forKeepers: number[]; newJobs: number[]}> {
  const rows = await db
    .select({id: stories.id, isNewJob: IS_NEW_JOB})
    .from(stories)
    .where(sql`${stories.isPending}`);
  const idsOf = (wanted: boolean) =>
    rows.flatMap(({id, isNewJob}) => (isNewJob === wanted ? [id] : []));
  return {forKeepers: idsOf(false), newJobs: idsOf(true)};
}

async function hasNews(db: Db): Promise<boolean> {
  const {rows} = await db.execute<{waits: boolean}>(sql`
    select exists (select from ${jobEvents} where ${IS_READY_TO_TELL})
      or exists (select from ${stories} where ${stories.isPending}) as waits`);
  return rows[0]!.waits;
}

/** Gives all that loads have brought to those it concerns. If it is cut short, the next call does it again. */
export async function deliverNews(
  services: Needs<'db' | 'exclusively' | 'clock' | 'log'>,
  stopping: AbortSignal,
): Promise<void> {
  const {db, clock, log} = services;
  const finish = (ids: number[]) =>
    db.update(stories).set({isPending: false}).where(inArray(stories.id, ids));
  if (!(await hasNews(db))) {
    return;
  }
  await services.exclusively('deliver news', async lost => {
    const signal = AbortSignal.any([stopping, lost]);
    const startedAt = performance.now();
    await collectStories(services);
    const {forKeepers, newJobs} = await pendingStories(db);
    for (let start = 0; start < forKeepers.length; start += STORIES_PER_TURN) {
      signal.throwIfAborted();
      const some = forKeepers.slice(start, start + STORIES_PER_TURN);
      await giveUpdates(db, await untoldKeepers(db, some), clock.now());
      await finish(some);
    }
    await tellWatchers(services, await readArrivals(db, newJobs, clock.now()), signal);
    await finish(newJobs);
    const counts = {newJobs: newJobs.length, changes: forKeepers.length};
    log.info({...counts, ms: Math.round(performance.now() - startedAt)}, 'Delivered updates');
  });
}

/** For one whose trades or radius are about to count anew: the new jobs that were on their way under the old ones. */
export async function catchUp(services: Needs<'db' | 'clock'>, watcher: Watcher): Promise<void> {
  const {db, clock} = services;
  if (await hasNews(db)) {
    await collectStories(services);
    const byTrade = await readArrivals(db, (await pendingStories(db)).newJobs, clock.now());
    await giveUpdates(db, recipientsAmong([watcher], byTrade), clock.now());
  }
}
