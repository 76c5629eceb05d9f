import type {Needs} from '../needs';

export type LoadServices = Needs<'db' | 'clock' | 'log'>;
