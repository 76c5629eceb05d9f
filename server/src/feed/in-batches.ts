import {availableParallelism} from 'node:os';
import {setImmediate as letRequestsIn} from 'node:timers/promises';
import {startReader, type ReaderThread} from './reader-thread';
import type {LoadInput} from './sources';

/** A further thread costs memory and a second to start, so it must have enough to do. */
const ITEMS_PER_THREAD = 1500;
const MOST_THREADS = 2;

/** The thread that scanned a load, and what another needs to join it. */
export type Reading = {reader: ReaderThread; input: LoadInput; signal: AbortSignal};

type Work<Item, Built> = {
  items: Item[];
  batchSize: number;
  build(thread: ReaderThread, batch: Item[]): Promise<Built>;
  save(built: Built, itemsLeft: number): Promise<void>;
};

/** Has threads read the items, each its next batch while the database writes its last. */
export async function inBatches<Item, Built>(
  {reader, input, signal}: Reading,
  {items, batchSize, build, save}: Work<Item, Built>,
): Promise<void> {
  const queue = [...items];

  async function saveInTurn(built: Built): Promise<void> {
    await letRequestsIn();
    signal.throwIfAborted();
    await save(built, queue.length);
  }

  async function drain(thread: ReaderThread): Promise<void> {
    let saving: Promise<void> = Promise.resolve();
    while (queue.length > 0) {
      const [built] = await Promise.all([build(thread, queue.splice(-batchSize)), saving]);
      saving = saveInTurn(built);
    }
    await saving;
  }

  const threads = Math.min(MOST_THREADS, availableParallelism(), items.length / ITEMS_PER_THREAD);
  const others = Array.from({length: threads - 1}, () => startReader(input, signal));
  try {
    await Promise.all([reader, ...others].map(drain));
  } finally {
    queue.length = 0;
    await Promise.all(others.map(thread => thread.close()));
  }
}
