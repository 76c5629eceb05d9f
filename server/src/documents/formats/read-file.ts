import type {Facts} from '@bidfinder/core/api/facts';
import {readFacts} from '../../facts/read-facts';
import {textOfPage, type PageContent} from '../../text/pages';
import {toTextPages} from '../text-pages';
import {Unreadable} from '../unreadable';
import {extract, isPdf} from './extract';
import {judgePage} from './legibility';
import {MAX_TEXT_LENGTH, OCR} from './limits';
import type {Extracted, FileToRead, FileToRecognise, Reading, StoredPages} from './reading';
import {withoutRunningHeads} from './running-heads';

const OPENING_LENGTH = 4000;

const factsOf = (
  {id, name, postedAt}: FileToRead | StoredPages,
  pageCount: number | null,
  pages: PageContent[],
): Facts => readFacts(toTextPages({id, name, pageCount, pages}), new Date(postedAt));

function interpret(
  file: FileToRead,
  {shownAs, pageCount, pages: raw, ocrPages}: Extracted,
): Reading {
  // A PDF can be looked at even when its words cannot be read.
  const shown = shownAs === 'pdf' ? {shownAs, pageCount} : {};
  const texts = raw?.map(textOfPage) ?? [];
  if (!raw || texts.reduce((length, page) => length + page.length, 0) > MAX_TEXT_LENGTH) {
    return {state: 'oversized', ...shown};
  }
  const pages = withoutRunningHeads(raw);
  const stored = pages.map(page => JSON.stringify(page));
  const toRecognise = ocrPages?.length ? {ocrPages, pages: stored} : {};
  // The few words on a PDF's page are a stamp or a number. In another file they are all that it says.
  const hasWords = texts.map(text =>
    shownAs === 'pdf' ? judgePage(text) !== 'blank' : text !== '',
  );
  if (!hasWords.includes(true)) {
    const state = raw.some(({garbled}) => garbled) ? 'garbled' : 'scanned';
    return {state, ...shown, ...toRecognise};
  }
  const isSkipped = (page: PageContent, index: number): boolean =>
    !hasWords[index] || page.garbled === true || Boolean(ocrPages?.includes(index + 1));
  return {
    state: 'ready',
    shownAs,
    pageCount,
    skippedPages: pages.filter(isSkipped).length,
    pages: stored,
    opening: texts.find(Boolean)!.slice(0, OPENING_LENGTH),
    facts: factsOf(file, pageCount, pages),
    ...toRecognise,
  };
}

function asReading(error: unknown): Reading {
  if (error instanceof Unreadable) {
    return {state: error.state};
  }
  throw error;
}

const parsed = (pages: string[]): PageContent[] => pages.map(page => JSON.parse(page));

// These are slow, and a hostile file can use up the memory: the server calls them through a ReaderPool.

/** A file's text and facts, or why it has none. */
export function readFile(
  file: FileToRead,
  onEarlyFacts?: (facts: Facts) => void,
): Promise<Reading> {
  return extract(file, first => {
    const facts = onEarlyFacts && interpret(file, first).facts;
    if (facts) {
      onEarlyFacts(facts);
    }
  })
    .then((contents): Reading =>
      'entries' in contents ? {state: 'ready', ...contents} : interpret(file, contents),
    )
    .catch(asReading);
}

/** The file's whole reading once OCR has read the next few of its `ocrPages`. */
export async function recogniseFile(file: FileToRecognise): Promise<Reading> {
  const {recognisePdf, recognisePhoto} = await import('./ocr/recognise');
  const numbers = file.ocrPages.slice(0, OCR.pagesAtOnce);
  const ocrPages = file.ocrPages.slice(numbers.length);
  try {
    if (!isPdf(file.bytes)) {
      const pages = [await recognisePhoto(file.bytes)];
      return interpret(file, {shownAs: 'text', pageCount: null, pages});
    }
    const recognised = await recognisePdf(file.bytes, numbers);
    const pages = parsed(file.pages).map((page, index) => recognised.get(index + 1) ?? page);
    return interpret(file, {shownAs: 'pdf', pageCount: pages.length, pages, ocrPages});
  } catch (error) {
    return asReading(error);
  }
}

/** Today's facts from pages that were read before. */
export const rereadFacts = (file: StoredPages): Reading => ({
  state: 'ready',
  facts: factsOf(file, file.pageCount, parsed(file.pages)),
});
