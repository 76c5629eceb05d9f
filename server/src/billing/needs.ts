import type {Needs} from '../needs';
import type {Stores} from './stores';

export type BillingNeeds = Needs<'db' | 'exclusively' | 'clock' | 'log' | 'settings'> & {
  stores: Stores;
};
