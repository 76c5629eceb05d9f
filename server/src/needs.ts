import type {Database} from './database/database';
import type {Clock} from './runtime/clock';
import type {Log} from './runtime/log';
import type {Settings} from './runtime/settings';

export type Plumbing = Pick<Database, 'db' | 'exclusively'> & {
  settings: Settings;
  clock: Clock;
  log: Log;
};

/** The parts of the plumbing that a function asks for. An area adds its own outside services to them. */
export type Needs<Name extends keyof Plumbing> = Pick<Plumbing, Name>;
