import {setImmediate as nextTurn} from 'node:timers/promises';
import {loadImage} from '@napi-rs/canvas';
import {pageOfText, UNREADABLE, type PageContent} from '../../../text/pages';
import {Unreadable} from '../../unreadable';
import {layOut} from '../layout/lay-out';
import {holdsMiddleOf, type Drawing} from '../layout/shapes';
import {tidyPage} from '../legibility';
import {drawingOf} from '../pdf/drawing';
import {withPdf, withUnpaintedPdf} from '../pdf/open-pdf';
import {AnnotationMode} from '../pdf/pdfjs';
import {recogniseAll} from './engine';
import {painted, type Grey} from './grey';

/** In pixels. A letter-size page comes to 240 to the inch. */
const LONG_SIDE = 2640;
const LETTER_HEIGHT = 792;

const contentOf = (drawing: Drawing): PageContent =>
  tidyPage({lines: layOut(drawing), fields: [], ocr: true});

/** A decoded scan is hundreds of megabytes, of which the collector does not know. A reading process can call it. */
async function freeMemory(): Promise<void> {
  await nextTurn();
  globalThis.gc?.();
  await nextTurn();
}

const pictureOfPage = (bytes: Uint8Array, number: number): Promise<Grey> =>
  withPdf(bytes, {}, async pdf => {
    const page = await pdf.getPage(number);
    const {width, height} = page.getViewport({scale: 1});
    const viewport = page.getViewport({scale: LONG_SIDE / Math.max(width, height)});
    const annotationMode = AnnotationMode.DISABLE;
    return painted(
      viewport,
      canvas => page.render({canvas: canvas as never, viewport, annotationMode}).promise,
    );
  });

/** Words that the file itself gives are exact, so OCR only adds those that it lacks. */
function combined(own: Drawing, seen: Drawing): PageContent {
  const isWords = tidyPage({lines: layOut(own), fields: []}).lines.some(({text}) => text !== '');
  const exact = own.words.filter(({text, typed}) => typed || (isWords && text !== UNREADABLE));
  const added = seen.words.filter(
    word =>
      !exact.some(each => !each.typed && (holdsMiddleOf(each, word) || holdsMiddleOf(word, each))),
  );
  // The page's own lines and marks may be the outlines of its letters.
  return contentOf({...seen, words: [...exact, ...added], ticks: [...own.ticks, ...seen.ticks]});
}

/** Those of the pages, by number, in which OCR finds words. */
export async function recognisePdf(
  bytes: Uint8Array,
  numbers: number[],
): Promise<Map<number, PageContent>> {
  const pictures = new Map<number, Grey>();
  for (const number of numbers) {
    // A page that cannot be painted stays as it was.
    await pictureOfPage(bytes, number).then(
      picture => pictures.set(number, picture),
      () => {},
    );
    await freeMemory();
  }
  const drawings = await recogniseAll([...pictures.values()]);
  return withUnpaintedPdf(bytes, async pdf => {
    const pages = new Map<number, PageContent>();
    for (const [index, number] of [...pictures.keys()].entries()) {
      const seen = drawings[index];
      if (seen) {
        pages.set(number, combined(await drawingOf(await pdf.getPage(number)), seen));
      }
    }
    return pages;
  });
}

async function pictureOfPhoto(bytes: Uint8Array): Promise<Grey> {
  const photo = await loadImage(bytes).catch(() => {
    throw new Unreadable('garbled');
  });
  const zoom = LONG_SIDE / Math.max(photo.width, photo.height);
  const size = {
    width: photo.width * zoom,
    height: photo.height * zoom,
    scale: LONG_SIDE / LETTER_HEIGHT,
  };
  return painted(size, canvas => {
    const context = canvas.getContext('2d');
    context.imageSmoothingQuality = 'high';
    context.drawImage(photo, 0, 0, canvas.width, canvas.height);
  });
}

/** A photograph or a scan of one page, as a JPEG or PNG. */
export async function recognisePhoto(bytes: Uint8Array): Promise<PageContent> {
  const picture = await pictureOfPhoto(bytes);
  await freeMemory();
  const [seen] = await recogniseAll([picture]);
  return seen ? contentOf(seen) : pageOfText('');
}
