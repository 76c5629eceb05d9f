import {setImmediate as letRequestsIn} from 'node:timers/promises';
import {and, eq} from 'drizzle-orm';
import type {Db} from '../../database/database';
import {documentParts} from '../tables';

/** Every part but a file's last has this size, so a range is found by division. */
const PART_BYTES = 128 * 1024;

/** Stores a private file's bytes as they come. They are never put on a server's disk, which deleting could not reach. */
export async function writeParts(
  db: Db,
  documentId: string,
  chunks: AsyncIterable<Uint8Array> | Uint8Array[],
): Promise<void> {
  let number = 0;
  let rest: Uint8Array = new Uint8Array();
  async function write(): Promise<void> {
    const bytes = rest.subarray(0, PART_BYTES);
    rest = rest.subarray(PART_BYTES);
    await db
      .insert(documentParts)
      .values({documentId, number: number++, bytes})
      .onConflictDoNothing();
    await letRequestsIn();
  }
  for await (const chunk of chunks) {
    rest = rest.length > 0 ? Buffer.concat([rest, chunk]) : chunk;
    while (rest.length >= PART_BYTES) {
      await write();
    }
  }
  if (rest.length > 0) {
    await write();
  }
}

/** The bytes from `start` up to `end`. Throws if the file is removed meanwhile. */
export async function* readParts(
  db: Db,
  documentId: string,
  {start, end}: {start: number; end: number},
): AsyncGenerator<Uint8Array> {
  for (let number = Math.floor(start / PART_BYTES); number * PART_BYTES < end; number++) {
    const [part] = await db
      .select({bytes: documentParts.bytes})
      .from(documentParts)
      .where(and(eq(documentParts.documentId, documentId), eq(documentParts.number, number)));
    if (!part) {
      throw new Error('The file has been removed');
    }
    const offset = number * PART_BYTES;
    yield part.bytes.subarray(Math.max(start - offset, 0), end - offset);
    await letRequestsIn();
  }
}
