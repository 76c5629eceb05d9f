import type {DocumentState} from '@bidfinder/core/api/documents';
import type {Facts} from '@bidfinder/core/api/facts';
import type {PageContent} from '../../text/pages';

type FileIdentity = {id: string; name: string; postedAt: string};

export type FileToRead = FileIdentity & {bytes: Uint8Array; maxPages: number};

/** `pages` are JSON, as they are stored. */
export type StoredPages = FileIdentity & {pageCount: number | null; pages: string[]};

export type FileToRecognise = FileToRead & {pages: string[]; ocrPages: number[]};

/** A file inside an archive, with its bytes or the reason why they cannot be had. */
export type Entry = {name: string; bytes?: Uint8Array; state?: 'locked' | 'oversized' | 'garbled'};

export type Reading = {
  state: DocumentState;
  shownAs?: 'pdf' | 'text';
  pageCount?: number | null;
  skippedPages?: number;
  /** Each page's PageContent as JSON, so that the thread that answers requests only has to store it. */
  pages?: string[];
  /** How the text begins, which shows what kind of document it is. */
  opening?: string;
  facts?: Facts;
  entries?: Entry[];
  /** The pages, from 1, that OCR has yet to read. */
  ocrPages?: number[];
};

/** What a format's reader gives. `pageCount` is null for text that has no pages of its own. */
export type Extracted = {
  shownAs: 'pdf' | 'text';
  pageCount: number | null;
  /** Null when there are too many. */
  pages: PageContent[] | null;
  ocrPages?: number[];
};
