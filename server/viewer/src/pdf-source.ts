import {PDFDataRangeTransport} from 'pdfjs-dist/legacy/build/pdf.mjs';
import type {DocumentInitParameters} from 'pdfjs-dist/types/src/display/api';
import type {Stage} from './view';

const CHUNK_BYTES = 256 * 1024;
/** A file up to this size is downloaded whole in the background. Of a larger one, only what is looked at or searched. */
const SMALL_FILE_BYTES = 8 * 1024 * 1024;
const RETRY_MS = 2000;
const PATIENCE_MS = 60_000;

type Part = {bytes: Uint8Array; fileSize: number};

async function fetchPart(url: string, begin: number, end: number): Promise<Part> {
  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(), PATIENCE_MS);
  try {
    const range = `bytes=${begin}-${end - 1}`;
    const reply = await fetch(url, {headers: {range}, signal: patience.signal});
    // A guest network's sign-in page also comes with 200.
    if (!reply.ok || reply.headers.get('content-type') !== 'application/pdf') {
      throw new Error(`The server answered ${reply.status}`);
    }
    const bytes = new Uint8Array(await reply.arrayBuffer());
    return reply.status === 206
      ? {bytes, fileSize: Number(reply.headers.get('content-range')?.split('/')[1])}
      : {bytes: bytes.slice(begin, begin === 0 ? undefined : end), fileSize: bytes.length};
  } finally {
    clearTimeout(timer);
  }
}

/** The file in ranges, each asked for until it comes. pdf.js's own loader gives a page up for good after one failure. */
export async function pdfSource(url: string, {onWaiting}: Stage): Promise<DocumentInitParameters> {
  const {bytes, fileSize} = await fetchPart(url, 0, CHUNK_BYTES);
  if (bytes.length === fileSize) {
    return {data: bytes};
  }
  const range = new PDFDataRangeTransport(fileSize, bytes);
  const failing = new Set<number>();
  range.requestDataRange = function ask(begin, end) {
    fetchPart(url, begin, end)
      .then(
        part => {
          failing.delete(begin);
          range.onDataRange(begin, begin === 0 ? part.bytes.slice(0, end) : part.bytes);
        },
        () => {
          failing.add(begin);
          setTimeout(ask, RETRY_MS, begin, end);
        },
      )
      .finally(() => onWaiting(failing.size > 0));
  };
  return {
    range,
    rangeChunkSize: CHUNK_BYTES,
    disableStream: true,
    disableAutoFetch: fileSize > SMALL_FILE_BYTES,
  };
}
