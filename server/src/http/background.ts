import {setTimeout as sleep} from 'node:timers/promises';
import {MINUTE_MS} from '@bidfinder/core/units/time';
import type {Api} from './api';

/** Some tasks run twice a second, and would flood the log while the database is down. */
const LOG_FAILURE_EVERY_MS = MINUTE_MS;

/** Runs `work` when the server starts and again after each pause. Closing waits for it to notice `stopping`. */
export function repeatWhileServing(
  api: Api,
  name: string,
  pauseMs: number,
  work: (stopping: AbortSignal) => Promise<unknown>,
): void {
  const stopper = new AbortController();
  const {signal} = stopper;
  let loop: Promise<void> | undefined;

  async function repeat(): Promise<void> {
    let loggedAt = -Infinity;
    while (!signal.aborted) {
      await work(signal).catch(err => {
        if (!signal.aborted && performance.now() - loggedAt >= LOG_FAILURE_EVERY_MS) {
          loggedAt = performance.now();
          api.log.error({err, task: name}, 'A background task failed');
        }
      });
      await sleep(pauseMs, undefined, {signal}).catch(() => {});
    }
  }

  api.addHook('onListen', async () => {
    loop = repeat();
  });
  api.addHook('onClose', async () => {
    stopper.abort();
    await loop;
  });
}
