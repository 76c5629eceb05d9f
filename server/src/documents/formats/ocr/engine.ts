import {fileURLToPath} from 'node:url';
import {createCanvas, type Canvas} from '@napi-rs/canvas';
import {createWorker, OEM, PSM, type Line, type Worker} from 'tesseract.js';
import {UNREADABLE} from '../../../text/pages';
import {heightOf, widthOf, type Drawing, type Rect, type Word} from '../layout/shapes';
import {inkOf, shapesIn, skewOf, type Ink} from './ink';

/** Tesseract's confidence, out of 100. A doubtful figure is worse than none, so figures need more. */
const SURE = {page: 60, word: 25, figure: 65};
const LEAST_INK = 0.0005;

export type Recognise = (picture: Canvas, scale: number) => Promise<Drawing | null>;

const inkOn = (picture: Canvas, scale: number): Ink =>
  inkOf(
    picture.getContext('2d').getImageData(0, 0, picture.width, picture.height).data,
    picture.width,
    scale,
  );

function turned(picture: Canvas, quarters: number, skew: number): Canvas {
  const {width, height} = picture;
  const copy = quarters % 2 === 0 ? createCanvas(width, height) : createCanvas(height, width);
  const context = copy.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, copy.width, copy.height);
  context.translate(copy.width / 2, copy.height / 2);
  context.rotate((-quarters * Math.PI) / 2 - skew);
  context.drawImage(picture, -width / 2, -height / 2);
  return copy;
}

function wordsOf({words, baseline, rowAttributes}: Line): Word[] {
  const size = rowAttributes.rowHeight;
  const slope = (baseline.y1 - baseline.y0) / (baseline.x1 - baseline.x0 || 1);
  return words.flatMap(({text, confidence, bbox: {x0, x1}}) => {
    const y = baseline.y0 + slope * (x0 - baseline.x0);
    const isDoubtful = confidence < (/\d/.test(text) ? SURE.figure : SURE.word);
    const place = {left: x0, right: x1, top: y - size * 0.8, bottom: y + size * 0.2};
    const isSpeck = isDoubtful && !/\w{2}|\d/.test(text);
    return isSpeck ? [] : [{...place, text: isDoubtful ? UNREADABLE : text, spaced: true}];
  });
}

/** Reads the picture after turning it back by `quarters`, and gives its shapes in points on the page as it was. */
async function readTurned(
  worker: Worker,
  picture: Canvas,
  scale: number,
  quarters: number,
): Promise<Drawing | null> {
  const level = turned(picture, quarters, skewOf(inkOn(turned(picture, quarters, 0), scale)));
  const {rules, ticks} = shapesIn(inkOn(level, scale));
  const context = level.getContext('2d');
  context.resetTransform();
  for (const shape of [...rules, ...ticks]) {
    context.fillRect(shape.left - 1, shape.top - 1, widthOf(shape) + 2, heightOf(shape) + 2);
  }
  const {data} = await worker.recognize(
    level.toBuffer('image/png'),
    {},
    {blocks: true, text: false},
  );
  const lines = (data.blocks ?? []).flatMap(block => block.paragraphs).flatMap(each => each.lines);
  const scores = lines.flatMap(line => line.words).map(word => word.confidence);
  const isLevel =
    lines.filter(({bbox}) => bbox.x1 - bbox.x0 > bbox.y1 - bbox.y0).length > lines.length / 2;
  if (!isLevel || scores.reduce((sum, score) => sum + score, 0) < SURE.page * scores.length) {
    return null;
  }
  const onPage = <T extends Rect>(shape: T): T => {
    let {left, top, right, bottom} = shape;
    for (let turn = 0; turn < quarters; turn++) {
      const height = turn % 2 === 0 ? level.height : level.width;
      [left, top, right, bottom] = [height - bottom, left, height - top, right];
    }
    return {
      ...shape,
      left: left / scale,
      top: top / scale,
      right: right / scale,
      bottom: bottom / scale,
    };
  };
  return {
    words: lines.flatMap(wordsOf).map(word => ({...onPage(word), turns: quarters})),
    rules: rules.map(onPage),
    ticks: ticks.map(onPage),
    marks: [],
  };
}

/** Starts Tesseract, with the English model that is installed with it, for the time that `use` takes. */
export async function withOcr<T>(use: (recognise: Recognise) => Promise<T>): Promise<T> {
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath: fileURLToPath(
      new URL('4.0.0_best_int', import.meta.resolve('@tesseract.js-data/eng/package.json')),
    ),
    cacheMethod: 'none',
    // Without a handler, it throws outside of any promise.
    errorHandler() {},
  });
  try {
    await worker.setParameters({tessedit_pageseg_mode: PSM.AUTO});
    return await use(async (picture, scale) => {
      const {dark} = inkOn(picture, scale);
      if (dark.reduce((sum, pixel) => sum + pixel, 0) < dark.length * LEAST_INK) {
        return null;
      }
      // A page may have gone through the scanner sideways or upside down.
      for (const quarters of [0, 3, 1, 2]) {
        const drawing = await readTurned(worker, picture, scale, quarters);
        if (drawing) {
          return drawing;
        }
      }
      return null;
    });
  } finally {
    await worker.terminate();
  }
}
