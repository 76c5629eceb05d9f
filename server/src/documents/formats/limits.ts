const MEGABYTE = 1024 * 1024;

/** All the memory of one reading process, and the part of it that JavaScript's heap may take. */
export const READER_MEMORY_BYTES = 800 * MEGABYTE;
export const READER_HEAP_MB = 600;

export const MAX_TEXT_LENGTH = 10_000_000;

/** The XML of a Word file or a workbook, which takes many times its size to parse. */
export const MAX_OFFICE_XML_BYTES = 40 * MEGABYTE;

/** For a ZIP and all the ZIPs inside it together. */
export const ARCHIVE = {files: 200, bytes: 200 * MEGABYTE, fileBytes: 64 * MEGABYTE, depth: 3};

export const OCR = {pagesOfFile: 60, pagesAtOnce: 3};
