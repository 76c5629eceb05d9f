import {DAY_MS, nextUtcMidnight} from '@bidfinder/core/units/time';
import {type Notice} from '../jobs/notice';
import {readSearchPage, type SearchPage} from './api-reply';
import {FeedError} from './feed-error';
import type {ApiSettings} from './sam-settings';

const PAGE_SIZE = 1000;
/** Notices come and go between pages, so a few may be missed. */
const COMPLETE_SHARE = 0.9;

/** SAM.gov has cut us off until then. */
export class QuotaError extends FeedError {
  constructor(readonly until: Date) {
    super(`its quota is used up until ${until.toISOString()}`);
  }
}

/** Trying again soon would not help. */
export class KeyError extends FeedError {}

/** One round of calls. `search` adds to `found` as it goes, so a failure loses no page that was paid for. */
export type ApiRound = {
  api: ApiSettings;
  now: Date;
  signal: AbortSignal;
  found: Map<string, Notice>;
  /** `offset` has meant both pages and records. This is the meaning that last worked. */
  offsetCountsRecords: boolean;
};

/** From a body's "2026-Apr-17 00:00:00+0000 UTC", else Retry-After, else the daily reset. */
function quotaReturnsAt(body: string, headers: Headers, now: Date): Date {
  const [, year, month, day, time] =
    /(\d{4})-([A-Z][a-z]{2})-(\d\d) (\d\d:\d\d:\d\d)\+0000/.exec(body) ?? [];
  const retryAfter = headers.get('retry-after') ?? '';
  const stated = [
    year ? Date.parse(`${day} ${month} ${year} ${time} GMT`) : NaN,
    /^\d+$/.test(retryAfter) ? now.getTime() + Number(retryAfter) * 1000 : Date.parse(retryAfter),
  ].find(ms => ms > now.getTime() && ms <= now.getTime() + DAY_MS);
  return stated ? new Date(stated) : nextUtcMidnight(now);
}

/** Messages are our own words, because a URL or a body can hold the key. */
async function fetchPage(
  {api, now, signal}: ApiRound,
  query: Record<string, string>,
): Promise<SearchPage> {
  const url = new URL(api.url);
  url.search = String(new URLSearchParams({...query, api_key: api.key, limit: String(PAGE_SIZE)}));
  const timeout = AbortSignal.timeout(api.timeoutMs);
  const [reply, body] = await fetch(url, {
    signal: AbortSignal.any([signal, timeout]),
    redirect: 'manual',
  })
    .then(async answer => [answer, await answer.text()] as const)
    .catch(() => {
      signal.throwIfAborted();
      throw new FeedError(timeout.aborted ? 'it took too long' : 'the connection failed');
    });
  if (reply.ok) {
    return readSearchPage(body);
  }
  if (reply.status === 429 || body.includes('OVER_RATE_LIMIT')) {
    throw new QuotaError(quotaReturnsAt(body, reply.headers, now));
  }
  if (reply.status === 401 || reply.status === 403) {
    throw new KeyError('it refused SAM_API_KEY, which expires every 90 days');
  }
  // The reference gives 404 for no matches. A search under one code may have none; a whole day's never does.
  if (reply.status === 404 && query.ncode) {
    return {total: 0, notices: [], skipped: 0};
  }
  throw new FeedError(`it answered HTTP ${reply.status}`);
}

/** Reads the pages of one search for as long as `mayCall` grants calls. Says whether it got the first. */
export async function search(
  round: ApiRound,
  query: Record<string, string>,
  mayCall: () => Promise<boolean>,
): Promise<boolean> {
  const seen = new Set<string>();
  let skipped = 0;

  /** null when the budget is spent. */
  async function read(offset: number): Promise<{total: number; added: number} | null> {
    if (!(await mayCall())) {
      return null;
    }
    const page = await fetchPage(round, {...query, offset: String(offset)});
    const before = seen.size;
    for (const notice of page.notices) {
      seen.add(notice.id);
      round.found.set(notice.id, notice);
    }
    skipped += page.skipped;
    return {total: page.total, added: seen.size - before};
  }

  const first = await read(0);
  if (!first) {
    return false;
  }
  const {total} = first;
  const size = first.added + skipped;
  let switched = false;
  for (let page = 1; size > 0 && page * size < total;) {
    const next = await read(round.offsetCountsRecords ? page * size : page);
    if (!next) {
      return true;
    }
    // Under the wrong meaning the second page is empty, a stray record, or the first moved along by one.
    const isWrong = page === 1 && next.added <= 1 && total - size > 2;
    if (isWrong && switched) {
      break;
    }
    if (isWrong) {
      round.offsetCountsRecords = !round.offsetCountsRecords;
      switched = true;
    } else {
      page++;
    }
  }
  if (seen.size + skipped < Math.floor(total * COMPLETE_SHARE)) {
    throw new FeedError(`its pages held only ${seen.size} of ${total} notices`);
  }
  return true;
}
