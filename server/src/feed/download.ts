import {createWriteStream} from 'node:fs';
import {pipeline} from 'node:stream/promises';
import {HOUR_MS} from '@bidfinder/core/units/time';
import {FeedError, LARGEST_FILE_BYTES} from './feed-error';
import type {SamSettings} from './sam-settings';

const LONGEST_DOWNLOAD_MS = HOUR_MS;
const WRITE_BUFFER_BYTES = 4 * 2 ** 20;

export type Validators = {etag: string | null; lastModified: string | null};

export type Download = {
  path: string;
  /** How messages speak of it. */
  name: string;
  /** Of the copy that is loaded. */
  known: Validators | null;
  onProgress(bytes: number): void;
  signal: AbortSignal;
};

function conditionOf(known: Validators | null): Record<string, string> {
  if (known?.etag) {
    return {'if-none-match': known.etag};
  }
  return known?.lastModified ? {'if-modified-since': known.lastModified} : {};
}

/** Saves the extract at `path`, or gives null when it is the one that is known. */
export async function downloadExtract(
  {extractUrl, timeoutMs}: SamSettings,
  {path, name, known, onProgress, signal}: Download,
): Promise<Validators | null> {
  const failed = (cause: string) => new FeedError(`${name} was not fetched: ${cause}.`);
  const stopper = new AbortController();
  const giveUpAfter = (ms: number, cause: string) =>
    setTimeout(() => stopper.abort(failed(cause)), ms);
  const silence = giveUpAfter(timeoutMs, `nothing came for ${timeoutMs / 1000} seconds`);
  const trickle = giveUpAfter(LONGEST_DOWNLOAD_MS, 'it took more than an hour');
  const stop = () => stopper.abort(signal.reason);
  signal.addEventListener('abort', stop);

  async function* watch(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
    let bytes = 0;
    for await (const chunk of chunks) {
      bytes += chunk.length;
      if (bytes > LARGEST_FILE_BYTES) {
        throw failed('it is larger than 4 GB');
      }
      silence.refresh();
      onProgress(bytes);
      yield chunk;
    }
  }

  let reply: Response | undefined;
  try {
    signal.throwIfAborted();
    reply = await fetch(extractUrl, {headers: conditionOf(known), signal: stopper.signal});
    if (reply.status === 304 && known) {
      return null;
    }
    if (reply.status !== 200 || !reply.body) {
      throw failed(`the answer was HTTP ${reply.status}`);
    }
    await pipeline(watch(reply.body), createWriteStream(path, {highWaterMark: WRITE_BUFFER_BYTES}));
    return {etag: reply.headers.get('etag'), lastModified: reply.headers.get('last-modified')};
  } catch (error) {
    stopper.signal.throwIfAborted();
    if (error instanceof FeedError) {
      throw error;
    }
    const {code, syscall, cause} = error as NodeJS.ErrnoException & {cause?: {code?: string}};
    if (syscall) {
      throw failed(`it could not be written under DATA_DIR (${code})`);
    }
    throw failed(
      reply ? 'the download was cut off' : `no connection (${cause?.code ?? 'refused'})`,
    );
  } finally {
    clearTimeout(silence);
    clearTimeout(trickle);
    signal.removeEventListener('abort', stop);
    stopper.abort();
  }
}
