import type {DocumentState} from '@bidfinder/core/api/documents';
import type {Facts} from '@bidfinder/core/api/facts';
import {fileTypeFromBuffer} from 'file-type';
import {readFacts} from '../../facts/read-facts';
import {pageOfText, textOfPage, type PageContent} from '../../text/pages';
import {MAX_TEXT_LENGTH} from '../limits';
import {toTextPages, type PagedText} from '../text-pages';
import {Unreadable} from '../unreadable';
import {judgePage, tidyPage} from './legibility';
import {withoutRunningHeads} from './running-heads';

export type FileToRead = {
  id: string;
  name: string;
  bytes: Uint8Array;
  postedAt: string;
  maxPages: number;
};

export type Reading = {
  state: DocumentState;
  shownAs?: 'pdf' | 'text';
  pageCount?: number | null;
  skippedPages?: number;
  pages?: PageContent[];
  facts?: Facts;
};

type Extracted = {shownAs: 'pdf' | 'text'; pageCount: number | null; pages: PageContent[] | null};

/** Office wraps a file that has a password in its old container, under this stream name. */
const OFFICE_ENCRYPTION = Buffer.from('EncryptedPackage', 'utf16le');
const WEB_PAGE = /^\s*<(?:!doctype html|html)/i;

async function extract({bytes, maxPages}: FileToRead): Promise<Extracted> {
  if (bytes.length === 0) {
    throw new Unreadable('missing');
  }
  const type = (await fileTypeFromBuffer(bytes))?.ext;
  if (type === 'pdf') {
    const {readPdf} = await import('./pdf/read-pdf');
    return {shownAs: 'pdf', ...(await readPdf(bytes, maxPages))};
  }
  if (type === 'docx') {
    const {readDocx} = await import('./docx-text');
    return {
      shownAs: 'text',
      pageCount: null,
      pages: [pageOfText(await readDocx(bytes).catch(asDamage))],
    };
  }
  if (type === 'cfb' && Buffer.from(bytes).includes(OFFICE_ENCRYPTION)) {
    throw new Unreadable('locked');
  }
  const text = type ? null : new TextDecoder().decode(bytes);
  if (text === null || WEB_PAGE.test(text)) {
    throw new Unreadable('unsupported');
  }
  const pages = text
    .trimEnd()
    .replace(/\r\n?/g, '\n')
    .split('\f', maxPages + 1)
    .map(pageOfText);
  const pageCount = pages.length > 1 ? pages.length : null;
  return {shownAs: 'text', pageCount, pages: pages.length > maxPages ? null : pages};
}

function asDamage(error: unknown): never {
  throw error instanceof Unreadable ? error : new Unreadable('garbled');
}

function interpret(file: FileToRead, {shownAs, pageCount, pages: raw}: Extracted): Reading {
  // A PDF can be looked at even when its words cannot be read.
  const withoutText = (state: DocumentState): Reading =>
    shownAs === 'pdf' ? {state, shownAs, pageCount} : {state};
  const texts = raw?.map(textOfPage) ?? [];
  if (!raw || texts.reduce((length, page) => length + page.length, 0) > MAX_TEXT_LENGTH) {
    return withoutText('oversized');
  }
  const verdicts = texts.map(judgePage);
  if (!verdicts.includes('legible')) {
    return withoutText(verdicts.includes('garbled') ? 'garbled' : 'scanned');
  }
  const pages = withoutRunningHeads(
    raw.map((page, index) => (verdicts[index] === 'garbled' ? pageOfText('') : tidyPage(page))),
  );
  return {
    state: 'ready',
    shownAs,
    pageCount,
    skippedPages: verdicts.filter(verdict => verdict !== 'legible').length,
    pages,
    facts: factsOfPages({...file, pageCount, pages}),
  };
}

export type StoredPages = PagedText & Pick<FileToRead, 'postedAt'>;

export const factsOfPages = (file: StoredPages): Facts =>
  readFacts(toTextPages(file), new Date(file.postedAt));

/** A file's text and facts, or why it has none. Its type is told by its bytes. This is slow: call it in a worker. */
export async function readFile(file: FileToRead): Promise<Reading> {
  try {
    return interpret(file, await extract(file));
  } catch (error) {
    if (error instanceof Unreadable) {
      return {state: error.state};
    }
    throw error;
  }
}
