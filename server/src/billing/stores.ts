import type {Clock} from '../runtime/clock';
import type {Settings} from '../runtime/settings';
import {createLocalStore} from './local-store';
import type {AppStore, PlayStore, Store} from './store';
import {answeringInTime, REAL_NETWORK} from './store-network';
import {readAppStoreSettings, readPlaySettings} from './store-settings';

/** A store that is not set up is absent, and grants nothing. The real ones load their libraries when first asked for. */
export type Stores = {
  app_store?: () => Promise<AppStore>;
  play_store?: () => Promise<PlayStore>;
  local?: () => Promise<Store>;
};

function once<T>(make: () => Promise<T>): () => Promise<T> {
  let made: Promise<T> | undefined;
  return () => (made ??= make());
}

export function createStores(
  {env, production}: Settings,
  clock: Clock,
  network = REAL_NETWORK,
): Stores {
  const apple = readAppStoreSettings(env);
  const play = readPlaySettings(env);
  return {
    app_store:
      apple &&
      once(async () =>
        answeringInTime((await import('./app-store')).createAppStore(apple, network), network),
      ),
    play_store:
      play &&
      once(async () =>
        answeringInTime((await import('./play-store')).createPlayStore(play, network), network),
      ),
    local: production ? undefined : async () => createLocalStore(clock),
  };
}
