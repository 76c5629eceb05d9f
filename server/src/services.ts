import type {Stores} from './billing/stores';
import type {Model} from './coach/model/client';
import type {Feed} from './feed/feed';
import type {Mailer} from './mail/mailer';
import type {Plumbing} from './needs';

/** Everything outside the server's own logic. Only the files that assemble the server know all of it. */
export type Services = Plumbing & {feed: Feed; model: Model | null; stores: Stores; mailer: Mailer};
