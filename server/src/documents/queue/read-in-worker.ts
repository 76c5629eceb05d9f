import type {FileToRead, Reading, StoredPages} from '../formats/read-file';
import {createReaderPool} from './reader-pool';

const pool = createReaderPool({timeLimitMs: 900_000});

export async function readInWorker(
  file: FileToRead | StoredPages,
  signal: AbortSignal,
): Promise<Reading> {
  const {pages, ...reading} = await ('bytes' in file
    ? pool.read(file, signal)
    : pool.factsOf({...file, pages: (file.pages ?? []).map(page => JSON.stringify(page))}, signal));
  return {...reading, ...(pages && {pages: pages.map(page => JSON.parse(page))})};
}
