import {mkdir, readdir, readFile, rename, rm, stat, utimes, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import pLimit from 'p-limit';
import type {Needs} from '../../needs';
import {CACHE_KEEP_MS} from '../limits';

/** This server's own copies of public PDFs and of what ZIPs hold. Any of them may vanish, and is then fetched again. */
export type FileCache = {
  folder: string;
  /** Whether the file is there. Asking counts as a use. */
  has(id: string): Promise<boolean>;
  read(id: string): Promise<Uint8Array | null>;
  /** Never fails: without room on the disk, the file is simply not kept. */
  keep(id: string, bytes: Uint8Array): Promise<void>;
  prune(): Promise<void>;
};

/** A full cache is cut to this, so that its folder is not gone through for every file. */
const SHARE_AFTER_SHRINKING = 0.9;

export function createFileCache(
  {settings, clock, log}: Needs<'settings' | 'clock' | 'log'>,
  maxBytes: number,
): FileCache {
  const folder = join(settings.dataDir, 'documents');
  const inTurn = pLimit(1);
  let keptBytes = 0;
  const touch = (path: string): Promise<void> => utimes(path, clock.now(), clock.now());

  /** Drops what has gone unused for long, and then the least recently used beyond `budget`. */
  async function shrinkTo(budget: (used: number) => number): Promise<void> {
    const names = await readdir(folder).catch(() => []);
    const files = await Promise.all(
      names.map(async name => ({name, ...(await stat(join(folder, name)))})),
    );
    let room = budget(files.reduce((used, {size}) => used + size, 0));
    keptBytes = 0;
    for (const {name, size, mtimeMs} of files.sort((a, b) => b.mtimeMs - a.mtimeMs)) {
      room -= size;
      if (room < 0 || mtimeMs < clock.now().getTime() - CACHE_KEEP_MS) {
        await rm(join(folder, name), {force: true});
      } else {
        keptBytes += size;
      }
    }
  }

  async function write(id: string, bytes: Uint8Array): Promise<void> {
    const part = join(folder, `${id}.${process.pid}.part`);
    try {
      await mkdir(folder, {recursive: true});
      await writeFile(part, bytes, {flush: true});
      await touch(part);
      await rename(part, join(folder, id));
      keptBytes += bytes.length;
      if (keptBytes > maxBytes) {
        await shrinkTo(() => maxBytes * SHARE_AFTER_SHRINKING);
      }
    } catch (err) {
      log.warn({err, documentId: id}, 'A document could not be cached');
      await rm(part, {force: true});
      // The disk may be full, and the database may share it.
      await shrinkTo(used => used / 2);
    }
  }

  return {
    folder,
    has: id =>
      touch(join(folder, id)).then(
        () => true,
        () => false,
      ),
    read: id => readFile(join(folder, id)).catch(() => null),
    keep: (id, bytes) => inTurn(write, id, bytes).catch(() => {}),
    prune: () => inTurn(shrinkTo, () => maxBytes),
  };
}
