import type {Settings} from '../settings';

export type Model = object;

export function createModel(_settings: Settings): Model | null {
  return null;
}
