import {hash} from 'node:crypto';
import {DAY_MS, HOUR_MS, inZone, MINUTE_MS, nextUtcMidnight} from '@bidfinder/core/units/time';
import {isNotNull} from 'drizzle-orm';
import {isAmong} from '../database/among';
import type {Db} from '../database/database';
import {SAM_ZONE} from '../jobs/dates';
import {jobsByDemand} from '../jobs/demand';
import {readFeedState, saveFeedState} from '../jobs/feed-state';
import {type Notice} from '../jobs/notice';
import {jobs, noticeIds} from '../jobs/tables';
import {giveOneBack, takeOne} from '../limits/counters';
import {FeedError} from './feed-error';
import {loadNotices} from './load';
import type {LoadServices} from './load-services';
import type {ApiSettings} from './sam-settings';
import {KeyError, QuotaError, search, type ApiRound} from './search-api';

/** Solicitations, combined ones, presolicitations and sources sought. */
const LISTED_TYPES = 'o,k,p,r';
/** Of the day's calls, the part that may go to older jobs' links. The rest is kept for new notices. */
const CATCH_UP_SHARE = 0.4;
/** Until the day's last hours, half of those are held for contractors who have yet to come. */
const LAST_HOURS_MS = 2 * HOUR_MS;
const FIRST_PAUSE_MS = 5 * MINUTE_MS;
const CALLS_PER_LOOK_AT_NEW_NOTICES = 2;
const CODES_PER_ROUND = 10;
/** The API refuses a window of more than 364 days. */
const WINDOW_MS = 360 * DAY_MS;

const apiDay = (ms: number): string => inZone(ms, SAM_ZONE).format('MM/DD/YYYY');

/** Eight hours at 10 calls a day, and one hour at 80 or more. */
function intervalOf({dailyCalls}: ApiSettings): number {
  const looks = (dailyCalls * (1 - CATCH_UP_SHARE)) / CALLS_PER_LOOK_AT_NEW_NOTICES;
  return Math.min(DAY_MS, Math.max(HOUR_MS, Math.round(DAY_MS / looks)));
}

/** Five minutes after one failure, and three times as long after each further one, since every try costs a call. */
function pauseAfter(error: FeedError, failures: number, {api, now}: ApiRound): Date {
  const growing = error instanceof KeyError ? Infinity : FIRST_PAUSE_MS * 3 ** (failures - 1);
  return error instanceof QuotaError
    ? error.until
    : new Date(now.getTime() + Math.min(growing, intervalOf(api)));
}

type Code = {ncode: string; demand: number; jobCount: number};

/** The NAICS codes of listed jobs whose links are unknown: those that contractors want most, then those with most jobs. */
async function codesWantingLinks(db: Db, now: Date): Promise<Code[]> {
  const codes = new Map<string, Code>();
  for (const job of await jobsByDemand(db, now, isNotNull(jobs.linksWantedFor))) {
    const ncode = job.linksWantedFor!;
    const {demand, jobCount} = codes.get(ncode) ?? {demand: 0, jobCount: 0};
    codes.set(ncode, {ncode, demand: demand + job.demand, jobCount: jobCount + 1});
  }
  return [...codes.values()].sort(
    (a, b) => b.demand - a.demand || b.jobCount - a.jobCount || a.ncode.localeCompare(b.ncode),
  );
}

/** Every count is in the database, so the budget holds across restarts and servers. */
async function spendBudget(db: Db, round: ApiRound, keyId: string): Promise<void> {
  const {api, now} = round;
  const nowMs = now.getTime();
  const counter = (name: string): string => `sam-api:${keyId}:${name}`;
  const take = (name: string, limit: number, resetsAt = nextUtcMidnight(now)) =>
    takeOne(db, {key: counter(name), limit, now, resetsAt});
  const mayCall = () => take('calls', api.dailyCalls);
  const catchUpCalls = Math.floor(api.dailyCalls * CATCH_UP_SHARE);
  const isLate = nextUtcMidnight(now).getTime() - nowMs <= LAST_HOURS_MS;
  let catchingUp = true;
  const mayCatchUp = async ({demand}: Code) =>
    (catchingUp =
      (demand > 0 || isLate || (await take('unwanted', Math.ceil(catchUpCalls / 2)))) &&
      (await take('catch-up', catchUpCalls)) &&
      (await mayCall()));

  /** Runs a search unless it has had its turn. One that fails gets its turn back. */
  async function inTurn(name: string, until: Date, run: () => Promise<unknown>): Promise<boolean> {
    if (!(await take(name, 1, until))) {
      return false;
    }
    await run().catch(async (error: unknown) => {
      await giveOneBack(db, counter(name));
      throw error;
    });
    return true;
  }

  const intervalMs = intervalOf(api);
  const upToToday = {ptype: LISTED_TYPES, postedTo: apiDay(nowMs)};
  await inTurn('new', new Date(nowMs + intervalMs), () =>
    search(round, {...upToToday, postedFrom: apiDay(nowMs - intervalMs - HOUR_MS)}, mayCall),
  );
  const stillOpen = {
    ...upToToday,
    postedFrom: apiDay(nowMs - WINDOW_MS),
    rdlfrom: apiDay(nowMs),
    rdlto: apiDay(nowMs + WINDOW_MS),
  };
  let asked = 0;
  for (const code of await codesWantingLinks(db, now)) {
    if (!catchingUp || asked === CODES_PER_ROUND) {
      break;
    }
    const name = `code-${code.ncode}`;
    const run = async (): Promise<void> => {
      const query = {...stillOpen, ncode: code.ncode};
      // A code that got no call keeps its turn, for when somebody wants it.
      if (!(await search(round, query, () => mayCatchUp(code)))) {
        await giveOneBack(db, counter(name));
      }
    };
    asked += Number(await inTurn(name, nextUtcMidnight(now), run));
  }
}

/** The feeds may spell an office differently, so a notice that is stored stays with its job. */
async function underKnownJobs(db: Db, found: Map<string, Notice>): Promise<Notice[]> {
  const known = await db
    .select()
    .from(noticeIds)
    .where(isAmong(noticeIds.id, [...found.keys()]));
  const jobIds = new Map(known.map(({id, jobId}) => [id, jobId]));
  return [...found.values()].map(notice => ({
    ...notice,
    jobId: jobIds.get(notice.id) ?? notice.jobId,
  }));
}

/** Adds same-day notices and attachment links. It never takes a job off the list, so a failure costs none. */
export async function syncWithApi(
  services: LoadServices,
  api: ApiSettings,
  signal: AbortSignal,
): Promise<void> {
  const {db, clock, log} = services;
  const now = clock.now();
  // A new key has a quota of its own, and need not wait out the old one's trouble.
  const keyId = hash('sha256', api.key).slice(0, 8);
  const state = await readFeedState(db, false);
  if (state?.apiTrouble?.keyId === keyId && Date.parse(state.apiTrouble.until) > now.getTime()) {
    return;
  }
  const offsetCountsRecords = state?.apiOffsetCountsRecords ?? false;
  const round: ApiRound = {api, now, signal, found: new Map(), offsetCountsRecords};
  const apiTrouble = await spendBudget(db, round, keyId).then(
    () => null,
    (error: unknown) => {
      if (!(error instanceof FeedError)) {
        throw error;
      }
      const failures =
        (state?.apiTrouble?.keyId === keyId ? (state.apiTrouble.failures ?? 1) : 0) + 1;
      const problem = `SAM.gov's API cannot be used: ${error.message}.`;
      log.warn(problem);
      return {keyId, problem, failures, until: pauseAfter(error, failures, round).toISOString()};
    },
  );
  if (round.found.size > 0) {
    const input = {files: [], notices: await underKnownJobs(db, round.found)};
    await loadNotices(services, {input, keeps: 'all'}, signal);
  }
  await saveFeedState(db, false, {apiTrouble, apiOffsetCountsRecords: round.offsetCountsRecords});
}
