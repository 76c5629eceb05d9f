import {writeFile} from 'node:fs/promises';
import {basename} from 'node:path';
import {MINUTE_MS} from '@bidfinder/core/units/time';
import type {FeedState} from '../jobs/feed-state';
import type {Clock} from '../runtime/clock';
import type {Settings} from '../runtime/settings';
import {syncWithApi} from './api-sync';
import {withIncomingFile} from './incoming-file';
import {isOutdated, refreshFromExtract} from './live-extract';
import {loadNotices} from './load';
import type {LoadServices} from './load-services';
import {readSamSettings} from './sam-settings';
import type {LoadInput} from './sources';

const RETRY_MS = 10 * MINUTE_MS;

/** Where the bids come from. Call `refresh` and `topUp` only while holding the refresh lock. */
export type Feed = {
  sample: boolean;
  /** Whether a list that another server loaded is this feed's too. */
  shared: boolean;
  isDue(state: FeedState | undefined): boolean;
  isStale(state: FeedState | undefined): boolean;
  /** Brings the list up to date, or throws and leaves it as it was. */
  refresh(services: LoadServices, state: FeedState | undefined, signal: AbortSignal): Promise<void>;
  /** Adds what the search API knows, as far as its budget allows. null without a key. */
  topUp: ((services: LoadServices, signal: AbortSignal) => Promise<void>) | null;
};

export function createFeed(settings: Settings, clock: Clock): Feed {
  const sam = readSamSettings(settings);
  const live = settings.source === 'live';
  const intervalMs = live ? sam.refreshMs : Infinity;

  function replaceList(
    services: LoadServices,
    input: LoadInput,
    signal: AbortSignal,
  ): Promise<void> {
    const accept = () => ({updatedAt: clock.now(), download: null});
    return loadNotices(services, {input, keeps: 'none', accept}, signal);
  }

  const refreshers: Record<Settings['source'], Feed['refresh']> = {
    live: (services, state, signal) => refreshFromExtract(services, sam, state, signal),
    files(services, _state, signal) {
      const files = settings.noticeFiles.map(path => ({path, name: basename(path)}));
      return replaceList(services, {files, notices: []}, signal);
    },
    async samples(services, _state, signal) {
      const {sampleNotices} = await import('../samples/sample-notices');
      const {extract, attachments: sampleAttachments} = sampleNotices(clock.now());
      await withIncomingFile(settings.dataDir, async path => {
        await writeFile(path, extract);
        const files = [{path, name: 'The sample extract'}];
        await replaceList(services, {files, notices: [], sampleAttachments}, signal);
      });
    },
  };

  const {api} = sam;
  return {
    sample: settings.source === 'samples',
    shared: live,
    isDue: state =>
      !state?.checkedAt ||
      clock.now().getTime() - state.checkedAt.getTime() >=
        (state.problem ? Math.min(intervalMs, RETRY_MS) : intervalMs),
    isStale: state => Boolean(state?.problem) || (live && isOutdated(state, clock.now())),
    refresh: refreshers[settings.source],
    topUp: live && api ? (services, signal) => syncWithApi(services, api, signal) : null,
  };
}
