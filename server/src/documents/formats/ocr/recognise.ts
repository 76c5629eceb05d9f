import {createCanvas, loadImage} from '@napi-rs/canvas';
import {pageOfText, UNREADABLE, type PageContent} from '../../../text/pages';
import {Unreadable} from '../../unreadable';
import {layOut} from '../layout/lay-out';
import {holdsMiddleOf, type Drawing} from '../layout/shapes';
import {tidyPage} from '../legibility';
import {drawingOf} from '../pdf/drawing';
import {withPdf} from '../pdf/open-pdf';
import {AnnotationMode, type PDFPageProxy} from '../pdf/pdfjs';
import {withOcr, type Recognise} from './engine';

/** In pixels. A letter-size page comes to 240 to the inch. */
const LONG_SIDE = 2640;
const LETTER_HEIGHT = 792;

const contentOf = (drawing: Drawing): PageContent =>
  tidyPage({lines: layOut(drawing), fields: [], ocr: true});

/** Words that the file itself gives are exact, so OCR only adds those that it lacks. */
async function recognisePage(
  page: PDFPageProxy,
  recognise: Recognise,
): Promise<PageContent | null> {
  const {width, height} = page.getViewport({scale: 1});
  const scale = LONG_SIDE / Math.max(width, height);
  const canvas = createCanvas(Math.ceil(width * scale), Math.ceil(height * scale));
  await page.render({
    canvas: canvas as never,
    viewport: page.getViewport({scale}),
    annotationMode: AnnotationMode.DISABLE,
  }).promise;
  const own = await drawingOf(page);
  page.cleanup();
  const seen = await recognise(canvas, scale);
  if (!seen) {
    return null;
  }
  const isWords = tidyPage({lines: layOut(own), fields: []}).lines.some(({text}) => text !== '');
  const exact = own.words.filter(({text, typed}) => typed || (isWords && text !== UNREADABLE));
  const added = seen.words.filter(
    word =>
      !exact.some(each => !each.typed && (holdsMiddleOf(each, word) || holdsMiddleOf(word, each))),
  );
  return contentOf({
    words: [...exact, ...added],
    rules: own.pictured > 0.5 ? seen.rules : own.rules,
    marks: own.marks,
    ticks: [...own.ticks, ...seen.ticks],
  });
}

/** Those of the pages, by number, in which OCR finds words. */
export function recognisePdf(
  bytes: Uint8Array,
  numbers: number[],
): Promise<Map<number, PageContent>> {
  return withOcr(recognise =>
    withPdf(bytes, {}, async pdf => {
      const pages = new Map<number, PageContent>();
      for (const number of numbers) {
        const content = await pdf
          .getPage(number)
          .then(page => recognisePage(page, recognise))
          .catch(() => null);
        if (content) {
          pages.set(number, content);
        }
      }
      return pages;
    }),
  );
}

/** A photograph or a scan of one page, as a JPEG or PNG. */
export async function recognisePhoto(bytes: Uint8Array): Promise<PageContent> {
  const photo = await loadImage(bytes).catch(() => {
    throw new Unreadable('garbled');
  });
  const zoom = LONG_SIDE / Math.max(photo.width, photo.height);
  const canvas = createCanvas(Math.ceil(photo.width * zoom), Math.ceil(photo.height * zoom));
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(photo, 0, 0, canvas.width, canvas.height);
  const seen = await withOcr(recognise => recognise(canvas, LONG_SIDE / LETTER_HEIGHT));
  return seen ? contentOf(seen) : pageOfText('');
}
