import {createBirpc} from 'birpc';
import {startThread} from '../runtime/threads';
import type {AwardOrder, BuiltAwards} from './award-rows';
import {FeedError} from './feed-error';
import type {BuildOrder, BuiltRows} from './job-rows';
import type {NoticeReading} from './notices.worker';
import type {Scan, ScanOrder} from './scan';
import type {LoadInput} from './sources';

/** V8 collects garbage sooner in a smaller heap, and nearly all that a thread allocates dies with its row. */
const HEAP = {maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 1024};

export type ReaderThread = {
  scan(order: ScanOrder): Promise<Scan>;
  build(order: BuildOrder): Promise<BuiltRows>;
  buildAwards(order: AwardOrder): Promise<BuiltAwards>;
  close(): Promise<unknown>;
};

/** A worker thread that reads notices, one order at a time. */
export function startReader(
  input: LoadInput,
  signal: AbortSignal,
  onProgress = (_rowsRead: number): void => {},
): ReaderThread {
  signal.throwIfAborted();
  const worker = startThread('notices', {
    workerData: input,
    resourceLimits: HEAP,
  });
  const thread = createBirpc<NoticeReading, object>(
    {onProgress},
    {
      post: message => worker.postMessage(message),
      on: listener => worker.on('message', listener),
      timeout: -1,
    },
  );
  const stop = (): void => thread.$close(signal.reason);
  signal.addEventListener('abort', stop);
  worker.on('error', error => thread.$close(error));

  const rethrow = (error: unknown): never => {
    throw typeof error === 'string' ? new FeedError(error) : error;
  };
  return {
    scan: order => thread.scan(order).catch(rethrow),
    build: order => thread.build(order).catch(rethrow),
    buildAwards: order => thread.buildAwards(order).catch(rethrow),
    close() {
      signal.removeEventListener('abort', stop);
      return worker.terminate();
    },
  };
}
