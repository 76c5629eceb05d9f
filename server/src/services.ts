import type {Mailer} from './accounts/mailer';
import type {Stores} from './billing/stores';
import type {Clock} from './clock';
import type {Model} from './coach/model/client';
import type {Database} from './database/database';
import type {Log} from './log';
import type {Feed} from './notices/feed';
import type {Settings} from './settings';

/** Everything outside the server's own logic, passed in where the app is built. */
export type Services = Pick<Database, 'db' | 'exclusively'> & {
  settings: Settings;
  clock: Clock;
  log: Log;
  feed: Feed;
  model: Model | null;
  stores: Stores;
  mailer: Mailer;
};
