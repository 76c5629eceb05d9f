import type {Clock} from '../clock';
import type {Settings} from '../settings';
import {createLocalStore} from './local-store';
import type {RealStore, Store} from './store';

/** A store that is not set up is absent, and grants nothing. */
export type Stores = {app_store?: RealStore; play_store?: RealStore; local?: Store};

export function createStores(settings: Settings, clock: Clock): Stores {
  return {local: settings.production ? undefined : createLocalStore(clock)};
}
