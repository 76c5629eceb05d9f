/** pdf.js loops over a stream to get a page's text, which Safari's streams do not allow. */
export function letStreamsBeIterated(): void {
  const streams = ReadableStream.prototype as ReadableStream & Partial<AsyncIterable<unknown>>;
  streams[Symbol.asyncIterator] ??= async function* (this: ReadableStream) {
    const reader = this.getReader();
    try {
      for (let next = await reader.read(); !next.done; next = await reader.read()) {
        yield next.value;
      }
    } finally {
      reader.releaseLock();
    }
  };
}
