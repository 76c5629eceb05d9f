import {findQuote} from '@bidfinder/core/documents/passages';
import type {PDFPageView} from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import {typedText, type Annotation} from '../../src/documents/formats/form-fields';
import {textUnder} from './view';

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

/** A form's values are not in the text layer, so a quote from one marks its field. */
async function fieldBoxes({pdfPage, viewport}: PDFPageView, quote: string): Promise<Box[]> {
  const fields: Annotation[] = await pdfPage.getAnnotations();
  return fields
    .filter(field => {
      const value = typedText(field);
      return value.length > 3 && (findQuote(quote, value) ?? findQuote(value, quote));
    })
    .map(({rect}) => {
      const [x1, y1, x2, y2] = viewport.convertToViewportRectangle(rect);
      return new DOMRect(x1, y1, x2 - x1, y2 - y1);
    })
    .map(({left, right, top, bottom}) => ({left, top, width: right - left, height: bottom - top}));
}

/** A layer that marks a quote on a page whose text has been laid out. It is in percent, so it follows a zoom. */
export async function highlightLayer(page: PDFPageView, quote: string): Promise<HTMLElement> {
  const printed = page.textLayer ? printedBoxes(page.textLayer.div, quote) : [];
  const {width, height} = page.viewport;
  const layer = Object.assign(document.createElement('div'), {className: 'passage-layer'});
  for (const box of printed.length > 0 ? printed : await fieldBoxes(page, quote)) {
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
