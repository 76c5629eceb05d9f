import {crc32} from 'node:zlib';

export type RowPlace = {file: number; offset: number; length: number};

const ROWS_PER_PAGE = 2 ** 14;
const FIELDS = 4;

/** Where every row of a load lies, at 16 bytes a row. Two jobs may share a key, so check a row once it is read. */
export class RowIndex {
  /** In shared memory, so that handing them to another thread copies nothing. */
  readonly pages: Uint32Array[] = [];
  #count = 0;

  add(key: number, {file, offset, length}: RowPlace): void {
    const at = (this.#count % ROWS_PER_PAGE) * FIELDS;
    if (at === 0) {
      const bytes = ROWS_PER_PAGE * FIELDS * Uint32Array.BYTES_PER_ELEMENT;
      this.pages.push(new Uint32Array(new SharedArrayBuffer(bytes)));
    }
    const page = this.pages.at(-1)!;
    page[at] = key;
    page[at + 1] = file;
    page[at + 2] = offset;
    page[at + 3] = length;
    this.#count++;
  }
}

/** The rows under each of `keys`, in the pages of any number of indexes. */
export function rowsOf(pages: Uint32Array[], keys: number[]): Map<number, RowPlace[]> {
  const rows = new Map(keys.map(key => [key, [] as RowPlace[]]));
  for (const page of pages) {
    // No row is empty, so a length of 0 is where a last page ends.
    for (let at = 0; page[at + 3]; at += FIELDS) {
      rows
        .get(page[at]!)
        ?.push({file: page[at + 1]!, offset: page[at + 2]!, length: page[at + 3]!});
    }
  }
  return rows;
}

/** Thirty bits, which JavaScript holds as a small integer and so looks up quickly. */
export const keyOfJob = (jobId: string): number => crc32(jobId) % 2 ** 30;
