import {crc32} from 'node:zlib';

/**
 * The rows of an extract that no trade wanted, as a hash table from a row's digest to its job's key.
 * Nineteen rows in twenty are such, and the next day they need no parsing. Threads share its memory.
 */
export type UnwantedRows = {digests: Float64Array; keys: Uint32Array; count: number};

/** Real rows average 1,100 bytes or more, so the table stays about half empty. */
const FILE_BYTES_PER_SLOT = 600;
const FULL_AT = 0.8;
const NOTICE_ID_WITHIN_BYTES = 40;

export function emptyUnwantedRows(fileBytes: number): UnwantedRows {
  const slots = Math.ceil(fileBytes / FILE_BYTES_PER_SLOT) + 1;
  return {
    digests: new Float64Array(new SharedArrayBuffer(slots * Float64Array.BYTES_PER_ELEMENT)),
    keys: new Uint32Array(new SharedArrayBuffer(slots * Uint32Array.BYTES_PER_ELEMENT)),
    count: 0,
  };
}

/** 52 bits and never zero. `seed` stands for the header, which says what the bytes mean. */
export function digestOf(row: Buffer, seed: number): number {
  const start = crc32(row.subarray(0, NOTICE_ID_WITHIN_BYTES), row.length);
  return (start % 2 ** 20) * 2 ** 32 + crc32(row, seed) + 1;
}

function slotOf({digests}: UnwantedRows, digest: number): number {
  let slot = (digest - Math.floor(digest / 2 ** 30) * 2 ** 30) % digests.length;
  while (digests[slot] !== 0 && digests[slot] !== digest) {
    slot = (slot + 1) % digests.length;
  }
  return slot;
}

export function keyOfUnwanted(rows: UnwantedRows, digest: number): number | undefined {
  const slot = slotOf(rows, digest);
  return rows.digests[slot] === digest ? rows.keys[slot] : undefined;
}

/** A row that finds no room is simply parsed again next time. */
export function addUnwanted(rows: UnwantedRows, digest: number, key: number): void {
  if (rows.count + 1 < rows.digests.length * FULL_AT) {
    const slot = slotOf(rows, digest);
    rows.digests[slot] = digest;
    rows.keys[slot] = key;
    rows.count++;
  }
}
