import {HOUR_MS} from '@bidfinder/core/units/time';
import type {ServedList} from '../bids/served-list';
import type {Library} from '../documents/library';
import type {Api} from '../http/api';
import {repeatWhileServing} from '../http/background';
import type {Needs} from '../needs';
import type {Clock} from '../runtime/clock';
import {reopenFilledStories} from './collect';
import {deliverNews} from './deliver';
import {retryFailedDigests, sendDigests, type DigestNeeds} from './digests';
import {pruneUpdates, type InboxNeeds} from './inbox';
import {followNewFiles} from './moved-visits';
import {createDateReminder} from './near-dates';
import {warnOfRenewals} from './renewals';

export type MakerNeeds = InboxNeeds &
  Needs<'exclusively' | 'log'> & {library: Library; served: Readonly<ServedList>};

type Work = (stopping: AbortSignal) => Promise<unknown>;

const LOOK_EVERY_MS = 500;
const FILES_EVERY_MS = 2000;
const MAIL_EVERY_MS = 2000;
const DATES_EVERY_MS = 20_000;

/** Runs `work` once in each `periodMs` of the server's clock, which may jump. A run that fails is tried again. */
function oncePer(clock: Clock, periodMs: number, work: Work): Work {
  let lastPeriod: number | undefined;
  return async stopping => {
    const period = Math.floor(clock.now().getTime() / periodMs);
    if (period !== lastPeriod) {
      await work(stopping);
      lastPeriod = period;
    }
  };
}

/** Any server may do any of it, and each step is safe to do twice. */
export function keepMakingUpdates(api: Api, services: MakerNeeds): void {
  const {db, clock, served, exclusively} = services;
  const repeat = (name: string, work: Work) => repeatWhileServing(api, name, LOOK_EVERY_MS, work);
  const remindOfDates = createDateReminder(services);
  const followUp = oncePer(clock, FILES_EVERY_MS, async stopping => {
    await reopenFilledStories(db);
    await followNewFiles(services, stopping);
  });
  const remind = oncePer(clock, DATES_EVERY_MS, stopping =>
    exclusively('remind of dates', () => remindOfDates(stopping)),
  );

  repeat('deliver news', stopping => deliverNews(services, stopping));
  repeat('follow up news', followUp);
  // After a stop, the first load may move the dates that are stored.
  repeat('remind of dates', async stopping => served.ready && remind(stopping));
  repeat(
    'warn of renewals',
    oncePer(clock, HOUR_MS, () => warnOfRenewals(services)),
  );
  repeat(
    'prune updates',
    oncePer(clock, HOUR_MS, stopping => pruneUpdates(services, stopping)),
  );
}

export function keepSendingDigests(api: Api, services: DigestNeeds): void {
  const retryAtStart = oncePer(services.clock, Infinity, () => retryFailedDigests(services));
  const send = oncePer(services.clock, MAIL_EVERY_MS, stopping => sendDigests(services, stopping));
  repeatWhileServing(api, 'send digests', LOOK_EVERY_MS, async stopping => {
    await retryAtStart(stopping);
    await send(stopping);
  });
}
