import type {Clock} from '../clock';
import type {Settings} from '../settings';
import type {FeedState} from './feed-state';
import {loadNotices, type LoadServices} from './load';

/** Where the bids come from. */
export type Feed = {
  sample: boolean;
  /** Brings the list up to date, or throws and leaves it as it was. */
  refresh(services: LoadServices, state: FeedState | undefined, signal: AbortSignal): Promise<void>;
};

export function createFeed(settings: Settings, clock: Clock): Feed {
  const files = settings.noticeFiles.map(path => ({path, name: path}));
  return {
    sample: settings.source === 'samples',
    refresh: (services, _state, signal) =>
      loadNotices(
        services,
        {
          input: {
            files,
            notices: [],
            ...(settings.source === 'samples' && {sampleAttachments: {}}),
          },
          keeps: 'none',
          accept: () => ({
            updatedAt: clock.now(),
            checkedAt: clock.now(),
            problem: null,
            download: null,
          }),
        },
        signal,
      ),
  };
}
