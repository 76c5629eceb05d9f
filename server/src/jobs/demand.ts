import {setImmediate as letRequestsIn} from 'node:timers/promises';
import type {Bid} from '@bidfinder/core/api/bids';
import {isWithinRadius, milesToBid, type Point, type Radius} from '@bidfinder/core/places/distance';
import type {Trade} from '@bidfinder/core/profile/trades';
import {and, count, eq, gt, isNotNull, not, type SQL} from 'drizzle-orm';
import type {Db} from '../database/database';
import type {TradeMatch} from '../matching/match-trades';
import {tradesOfRow} from '../profiles/profiles';
import {profiles} from '../profiles/tables';
import {testsForDisuse} from './prune';
import {jobs, listings} from './tables';

export type WantedJob = Pick<typeof jobs.$inferSelect, 'fingerprint' | 'linksWantedFor'> & {
  jobId: string;
  noticeId: string;
  /** Somebody has saved it, scored it or asked about it. */
  isKept: boolean;
  /** 0 when it is on nobody's list. */
  demand: number;
};

type OpenJob = WantedJob & Pick<Bid, 'popLat' | 'popLon'> & {trades: Trade[]};
type Watch = {trades: Trade[]; from: Point | null; radius: Radius; contractors: number};

const JOBS_PER_TURN = 200;
const DISTANCES_PER_TURN = 20_000;

/** Contractors with the same trades, ZIP and radius count as one watch. */
async function watches(db: Db): Promise<Watch[]> {
  const {trade, otherTrades, lat, lon, radiusMiles} = profiles;
  const rows = await db
    .select({trade, otherTrades, lat, lon, radiusMiles, contractors: count()})
    .from(profiles)
    .where(isNotNull(trade))
    .groupBy(trade, otherTrades, lat, lon, radiusMiles);
  return rows.map(row => ({
    trades: tradesOfRow(row),
    from: row.lat === null || row.lon === null ? null : {lat: row.lat, lon: row.lon},
    radius: row.radiusMiles,
    contractors: row.contractors,
  }));
}

async function openJobs(db: Db, condition: SQL | undefined): Promise<OpenJob[]> {
  const isKept = not(and(...(await testsForDisuse(db)))!).mapWith(Boolean);
  const {id, fingerprint, linksWantedFor, card, matches} = jobs;
  const found: OpenJob[] = [];
  for (;;) {
    const rows = await db
      .select({jobId: id, fingerprint, linksWantedFor, card, matches, isKept})
      .from(listings)
      .innerJoin(jobs, eq(id, listings.jobId))
      .where(and(condition, gt(listings.jobId, found.at(-1)?.jobId ?? '')))
      .orderBy(listings.jobId)
      .limit(JOBS_PER_TURN);
    for (const {card: json, matches: fits, ...row} of rows) {
      const {noticeId, popLat, popLon} = JSON.parse(json) as Bid;
      const trades = (JSON.parse(fits) as TradeMatch[])
        .filter(({list, fit}) => list === 'bids' && fit !== 'other_work')
        .map(({trade}) => trade);
      found.push({...row, noticeId, popLat, popLon, trades, demand: Number(row.isKept)});
    }
    await letRequestsIn();
    if (rows.length < JOBS_PER_TURN) {
      return found;
    }
  }
}

/**
 * The listed jobs that meet `condition` and are still open: kept ones first, then the most wanted. Each contractor has one
 * vote, shared among the jobs of their trades and radius, so that a small trade's few jobs weigh as much as a large one's many.
 */
export async function jobsByDemand(db: Db, now: Date, condition: SQL): Promise<WantedJob[]> {
  const open = await openJobs(db, and(condition, gt(jobs.deadlineAt, now)));
  let measured = 0;
  for (const {trades, from, radius, contractors} of await watches(db)) {
    const theirs = open.filter(
      job =>
        job.trades.some(trade => trades.includes(trade)) &&
        isWithinRadius(milesToBid(from, job), radius),
    );
    theirs.forEach(job => (job.demand += contractors / theirs.length));
    measured += open.length;
    if (measured >= DISTANCES_PER_TURN) {
      measured = 0;
      await letRequestsIn();
    }
  }
  return open.sort((a, b) => Number(b.isKept) - Number(a.isKept) || b.demand - a.demand);
}
