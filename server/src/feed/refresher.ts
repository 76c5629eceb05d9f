import {MINUTE_MS} from '@bidfinder/core/units/time';
import {markChecked, readFeedState, type FeedState} from '../jobs/feed-state';
import {pruneJobs} from '../jobs/prune';
import type {Needs} from '../needs';
import type {Feed} from './feed';
import {FeedError} from './feed-error';

const TOP_UP_EVERY_MS = 10 * MINUTE_MS;
const OUR_OWN_FAULT = 'The notices could not be stored. See the log.';

/**
 * Gives a step to run often. It does whatever is due unless another server is at it,
 * and says whether this server's first load has ended.
 */
export function createRefresher(
  services: Needs<'db' | 'exclusively' | 'clock' | 'log'> & {feed: Feed},
): (known: FeedState | undefined, stopping: AbortSignal) => Promise<boolean> {
  const {db, feed, clock, log, exclusively} = services;
  let hasLoaded = false;
  let topUpAt = -Infinity;

  async function refresh(signal: AbortSignal): Promise<void> {
    // Another server may have refreshed since this one last looked.
    const state = await readFeedState(db, feed.sample);
    if (hasLoaded && !feed.isDue(state)) {
      return;
    }
    try {
      await feed.refresh(services, state, signal);
    } catch (error) {
      signal.throwIfAborted();
      const isFeeds = error instanceof FeedError;
      if (isFeeds) {
        log.warn(`${error.message} The last good list stays.`);
      } else {
        log.error({err: error}, 'A load of notices failed');
      }
      await markChecked(db, feed.sample, clock.now(), isFeeds ? error.message : OUR_OWN_FAULT);
      return;
    }
    const pruned = await pruneJobs(db, clock.now());
    if (pruned > 0) {
      log.info({jobs: pruned}, 'Pruned old jobs');
    }
  }

  return async (known, stopping) => {
    const isTopUpDue = feed.topUp !== null && clock.now().getTime() >= topUpAt;
    if (hasLoaded && !isTopUpDue && !feed.isDue(known)) {
      return true;
    }
    const ran = await exclusively('refresh notices', async lost => {
      const signal = AbortSignal.any([stopping, lost]);
      await refresh(signal);
      hasLoaded = true;
      if (isTopUpDue) {
        topUpAt = clock.now().getTime() + TOP_UP_EVERY_MS;
        await feed.topUp?.(services, signal);
      }
    });
    hasLoaded ||= !ran && feed.shared && Boolean(known?.checkedAt);
    return hasLoaded;
  };
}
