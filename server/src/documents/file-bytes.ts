import {buffer} from 'node:stream/consumers';
import {eq} from 'drizzle-orm';
import pLimit from 'p-limit';
import type {Db} from '../database/database';
import {readParts} from './added/parts';
import {documentIdOf} from './attachments';
import type {DownloadedFile} from './fetching/download';
import type {FileCache} from './fetching/file-cache';
import type {FileSource} from './fetching/file-source';
import type {Entry} from './formats/reading';
import type {DocumentSettings} from './limits';
import type {ReaderPool} from './queue/reader-pool';
import {documents} from './tables';
import {Unreadable} from './unreadable';

type Located = Pick<typeof documents.$inferSelect, 'id' | 'url' | 'parentId' | 'ownerId' | 'size'>;

export type FetchingTools = {
  limits: DocumentSettings;
  source: FileSource;
  cache: FileCache;
  pool: ReaderPool;
};

export type FileBytes = {
  /** From the database, the cache, SAM.gov or the file's ZIP. With `fresh`, a linked file skips the cache. */
  of(file: Located, signal: AbortSignal, options?: {fresh: boolean}): Promise<DownloadedFile>;
};

export function createFileBytes(db: Db, {limits, source, cache, pool}: FetchingTools): FileBytes {
  const unpacking = new Map<string, Promise<Entry[]>>();
  const inTurn = pLimit(1);

  /** For a ZIP that another server read, or whose files the cache has dropped. */
  async function unpackAgain(id: string, signal: AbortSignal): Promise<Entry[]> {
    const [archive] = await db.select().from(documents).where(eq(documents.id, id));
    if (!archive) {
      return [];
    }
    const {bytes} = await of(archive, signal);
    const file = {id, name: archive.name ?? '', bytes, postedAt: '', maxPages: limits.maxPages};
    const {entries = []} = await inTurn(() => pool.read(file, signal));
    for (const entry of entries) {
      if (entry.bytes) {
        await cache.keep(documentIdOf(id, entry.name), entry.bytes);
      }
    }
    return entries;
  }

  async function fromArchive(
    id: string,
    parentId: string,
    signal: AbortSignal,
  ): Promise<Uint8Array> {
    const entries =
      unpacking.get(parentId) ??
      unpackAgain(parentId, signal).finally(() => unpacking.delete(parentId));
    unpacking.set(parentId, entries);
    const bytes = (await entries).find(({name}) => documentIdOf(parentId, name) === id)?.bytes;
    if (!bytes) {
      throw new Unreadable('missing');
    }
    return bytes;
  }

  const of: FileBytes['of'] = async ({id, url, parentId, ownerId, size}, signal, options) => {
    if (ownerId !== null) {
      return {name: null, bytes: await buffer(readParts(db, id, {start: 0, end: size ?? 0}))};
    }
    const cached = url !== null && options?.fresh ? null : await cache.read(id);
    if (cached) {
      return {name: null, bytes: cached};
    }
    return url === null
      ? {name: null, bytes: await fromArchive(id, parentId!, signal)}
      : source.file(url, signal);
  };

  return {of};
}
