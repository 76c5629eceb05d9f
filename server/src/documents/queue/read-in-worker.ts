import {once} from 'node:events';
import {startThread} from '../../runtime/threads';
import type {FileToRead, Reading, StoredPages} from '../formats/read-file';
import {READER_HEAP_MB} from '../limits';
import {Unreadable} from '../unreadable';

/** Each file has a thread of its own, so that it can be stopped and its memory is given back. */
export async function readInWorker(
  file: FileToRead | StoredPages,
  signal: AbortSignal,
): Promise<Reading> {
  signal.throwIfAborted();
  const bytes = 'bytes' in file && new Uint8Array(file.bytes);
  const worker = startThread('read-file', {
    workerData: bytes ? {...file, bytes} : file,
    transferList: bytes ? [bytes.buffer] : [],
    resourceLimits: {maxOldGenerationSizeMb: READER_HEAP_MB},
  });
  try {
    const [reading] = await once(worker, 'message', {signal});
    return reading as Reading;
  } catch (error) {
    const outOfMemory = (error as {code?: string}).code === 'ERR_WORKER_OUT_OF_MEMORY';
    throw outOfMemory ? new Unreadable('oversized') : error;
  } finally {
    // A late error, with no listener, would end the process.
    await worker.on('error', () => {}).terminate();
  }
}
