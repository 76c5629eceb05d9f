import type {Clock} from '../clock';
import type {Settings} from '../settings';

export type Stores = object;

export function createStores(_settings: Settings, _clock: Clock): Stores {
  return {};
}
