import pLimit from 'p-limit';
import {pageOfText, type PageContent} from '../../../text/pages';
import {Unreadable} from '../../unreadable';
import {layOut} from '../layout/lay-out';
import {tidyPage} from '../legibility';
import {ARCHIVE, OCR} from '../limits';
import type {Entry, Extracted} from '../reading';
import {drawingOf} from './drawing';
import {withUnpaintedPdf} from './open-pdf';
import type {PDFDocumentProxy, PDFPageProxy} from './pdfjs';

type PdfInfo = {IsXFAPresent?: boolean; IsAcroFormPresent?: boolean; IsCollectionPresent?: boolean};

const FIRST_PAGES = 10;
/** One page is laid out while the next are unpacked, which happens on other threads. */
const PAGES_AT_ONCE = 3;
/** A scan may carry a stamped header, or the values of its form. */
const MOST_WORDS_ON_A_SCAN = 60;
const LEAST_SHARE_OF_A_SCAN = 0.3;
const FEWEST_SHAPES_OF_OUTLINED_TEXT = 100;
/** In points. A larger sheet is a drawing. */
const LARGEST_SCAN = 1300;

type ReadPage = {content: PageContent; wantsOcr: boolean};

const SKIPPED: ReadPage = {content: pageOfText(''), wantsOcr: false};

async function readPage(page: PDFPageProxy): Promise<ReadPage> {
  const drawing = await drawingOf(page);
  page.cleanup();
  const content = tidyPage({lines: layOut(drawing), fields: []});
  const {words, pictured, marks} = drawing;
  const printed = words.filter(({typed}) => !typed).length;
  const isScan =
    printed <= MOST_WORDS_ON_A_SCAN &&
    (pictured > LEAST_SHARE_OF_A_SCAN || marks.length > FEWEST_SHAPES_OF_OUTLINED_TEXT);
  const {width, height} = page.getViewport({scale: 1});
  const fits = Math.max(width, height) <= LARGEST_SCAN || pictured > 0.9;
  return {content, wantsOcr: fits && (isScan || content.garbled === true)};
}

async function filesOfPortfolio(pdf: PDFDocumentProxy): Promise<{entries: Entry[]}> {
  const files = Object.values<{filename: string; content: Uint8Array}>(
    (await pdf.getAttachments()) ?? {},
  );
  const size = files.reduce((sum, {content}) => sum + content.length, 0);
  if (files.length === 0) {
    throw new Unreadable('unsupported');
  }
  if (files.length > ARCHIVE.files || size > ARCHIVE.bytes) {
    throw new Unreadable('oversized');
  }
  return {entries: files.map(({filename, content}) => ({name: filename, bytes: content}))};
}

/** What each page holds, or the files of a portfolio. A long file's first pages are also given as soon as they are read. */
export function readPdf(
  bytes: Uint8Array,
  maxPages: number,
  onFirstPages: (first: Extracted) => void,
): Promise<Extracted | {entries: Entry[]}> {
  return withUnpaintedPdf(bytes, async pdf => {
    const info = (await pdf.getMetadata()).info as PdfInfo;
    if (info.IsCollectionPresent) {
      return filesOfPortfolio(pdf);
    }
    // An XFA form holds one page, which only asks for Adobe's reader.
    if (info.IsXFAPresent && !info.IsAcroFormPresent) {
      throw new Unreadable('unsupported');
    }
    const file = {shownAs: 'pdf', pageCount: pdf.numPages} as const;
    if (file.pageCount > maxPages) {
      return {...file, pages: null};
    }
    const pages: PageContent[] = [];
    const ocrPages: number[] = [];
    const inTurn = pLimit(PAGES_AT_ONCE);
    // One damaged page is skipped, and counted with the blank ones.
    const readings = Array.from({length: file.pageCount}, (_, index) =>
      inTurn(() => pdf.getPage(index + 1).then(readPage)).catch(() => SKIPPED),
    );
    for (const reading of readings) {
      const {content, wantsOcr} = await reading;
      const number = pages.length + 1;
      pages.push(content);
      ocrPages.push(...(wantsOcr ? [number] : []));
      if (number === FIRST_PAGES && file.pageCount >= 3 * FIRST_PAGES) {
        onFirstPages({...file, pages});
      }
    }
    return {...file, pages, ocrPages: ocrPages.slice(0, OCR.pagesOfFile)};
  });
}
