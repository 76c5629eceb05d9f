import type {PDFPageProxy} from 'pdfjs-dist/legacy/build/pdf.mjs';
import {pageOfText, type PageContent} from '../../../text/pages';
import {Unreadable} from '../../unreadable';
import {layOut} from '../layout/lay-out';
import {drawingOf} from './drawing';
import {filledIn} from './filled-in';
import {withPdf} from './open-pdf';

type PdfInfo = {IsXFAPresent?: boolean; IsAcroFormPresent?: boolean; IsCollectionPresent?: boolean};

/** Takes the fonts that pdf.js would give a browser. Without one, it traces the outline of every letter. */
const NO_BROWSER = {
  createElement: () => ({sheet: {cssRules: [], insertRule() {}}, remove() {}}),
  documentElement: {getElementsByTagName: () => [{append() {}}]},
};

const WITHOUT_PAINTING = {
  // Enough for the picture of a tick box.
  maxImageSize: 256 * 256,
  disableFontFace: false,
  ownerDocument: NO_BROWSER as never,
};

async function contentOf(page: PDFPageProxy): Promise<PageContent> {
  const printed = await drawingOf(page);
  const {words, ticks} = await filledIn(page, printed.words.length === 0);
  page.cleanup();
  const drawing = {
    ...printed,
    words: printed.words.concat(words),
    ticks: printed.ticks.concat(ticks),
  };
  return {lines: layOut(drawing), fields: []};
}

/** What each page holds. `pages` is null when there are more than `maxPages`. */
export function readPdf(
  bytes: Uint8Array,
  maxPages: number,
): Promise<{pageCount: number; pages: PageContent[] | null}> {
  return withPdf(bytes, WITHOUT_PAINTING, async pdf => {
    const info = (await pdf.getMetadata()).info as PdfInfo;
    // Portfolios and XFA forms hold one page, which only asks for Adobe's reader.
    if (info.IsCollectionPresent || (info.IsXFAPresent && !info.IsAcroFormPresent)) {
      throw new Unreadable('unsupported');
    }
    const pageCount = pdf.numPages;
    if (pageCount > maxPages) {
      return {pageCount, pages: null};
    }
    const pages: PageContent[] = [];
    for (let number = 1; number <= pageCount; number++) {
      // One damaged page is skipped, and counted with the blank ones.
      pages.push(
        await pdf
          .getPage(number)
          .then(contentOf)
          .catch(() => pageOfText('')),
      );
    }
    return {pageCount, pages};
  });
}
