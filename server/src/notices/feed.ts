import type {Clock} from '../clock';
import type {Settings} from '../settings';

export type Feed = object;

export function createFeed(_settings: Settings, _clock: Clock): Feed {
  return {};
}
