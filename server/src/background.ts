import {setTimeout as sleep} from 'node:timers/promises';
import type {Api} from './http/api';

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
    while (!signal.aborted) {
      await work(signal).catch(
        err => signal.aborted || api.log.error({err, task: name}, 'A background task failed'),
      );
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
