import {findQuote} from '@bidfinder/core/documents/passages';
import type {PDFPageView} from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import {boxesOfQuote, type PageContent} from '../../src/text/pages';
import {textUnder} from './view';

export type LayoutOf = (page: number) => Promise<PageContent>;

type Box = Pick<DOMRect, 'left' | 'top' | 'width' | 'height'>;

function printedBoxes(textLayer: Element, quote: string): Box[] {
  const {text, rangesOf} = textUnder(textLayer);
  const span = findQuote(text, quote);
  const origin = textLayer.getBoundingClientRect();
  return (span ? rangesOf(span) : []).map(range => {
    const {left, top, width, height} = range.getBoundingClientRect();
    return {left: left - origin.left, top: top - origin.top, width, height};
  });
}

/** The text layer lacks typed values and scanned words, and may run in another order. The server knows where it read them. */
async function readBoxes(
  {pdfPage, viewport}: PDFPageView,
  quote: string,
  layoutOf: LayoutOf,
): Promise<Box[]> {
  const {scale} = viewport;
  const layout = await layoutOf(pdfPage.pageNumber).catch(() => null);
  return (layout ? boxesOfQuote(layout, quote) : []).map(({x, y, width, height}) => ({
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  }));
}

/** A layer that marks a quote on a page whose text has been laid out. It is in percent, so it follows a zoom. */
export async function highlightLayer(
  page: PDFPageView,
  quote: string,
  layoutOf: LayoutOf,
): Promise<HTMLElement> {
  const printed = page.textLayer ? printedBoxes(page.textLayer.div, quote) : [];
  const {width, height} = page.viewport;
  const layer = Object.assign(document.createElement('div'), {className: 'passage-layer'});
  for (const box of printed.length > 0 ? printed : await readBoxes(page, quote, layoutOf)) {
    const mark = Object.assign(document.createElement('mark'), {className: 'passage'});
    Object.assign(mark.style, {
      left: `${(100 * box.left) / width}%`,
      top: `${(100 * box.top) / height}%`,
      width: `${(100 * box.width) / width}%`,
      height: `${(100 * box.height) / height}%`,
    });
    layer.append(mark);
  }
  return layer;
}
