import type {Library} from '../documents/library';
import type {Needs} from '../needs';
import type {Model} from './model/client';

export type CoachNeeds = Needs<'db' | 'clock' | 'log' | 'settings'> & {
  model: Model | null;
  library: Library;
};
