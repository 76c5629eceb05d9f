import {on} from 'node:events';
import {startThread} from '../threads';
import type {BuildOrder, BuiltRows} from './job-rows';
import {FeedError} from './notice';
import type {Answer, Order} from './notices.worker';
import type {Scan, ScanOrder} from './scan';
import type {LoadInput} from './sources';

/** V8 collects garbage sooner in a smaller heap, and nearly all that a thread allocates dies with its row. */
const HEAP = {maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 1024};

export type ReaderThread = {
  scan(order: ScanOrder, onProgress: (rowsRead: number) => void): Promise<Scan>;
  build(order: BuildOrder): Promise<BuiltRows>;
  close(): Promise<unknown>;
};

/** A worker thread that reads notices, one order at a time. */
export function startReader(input: LoadInput, signal: AbortSignal): ReaderThread {
  signal.throwIfAborted();
  const worker = startThread('notices', {
    workerData: input,
    resourceLimits: HEAP,
  });
  const answers = on(worker, 'message', {signal}) as AsyncIterableIterator<[Answer]>;

  async function ask<T>(order: Order, onProgress?: (rowsRead: number) => void): Promise<T> {
    worker.postMessage(order);
    for (;;) {
      const [answer]: [Answer] = (await answers.next()).value;
      if ('done' in answer) {
        return answer.done as T;
      }
      if ('refused' in answer) {
        throw new FeedError(answer.refused);
      }
      onProgress?.(answer.rowsRead);
    }
  }

  return {
    scan: (scan, onProgress) => ask({scan}, onProgress),
    build: build => ask({build}),
    close: () => worker.terminate().finally(() => answers.return?.()),
  };
}
