import {fileURLToPath} from 'node:url';
import {createWorker, OEM, PSM, type Line, type Worker} from 'tesseract.js';
import {UNREADABLE} from '../../../text/pages';
import type {Drawing, Rect, Word} from '../layout/shapes';
import {fileOf, turned, WHITE, type Grey} from './grey';
import {inkOf, shapesIn, skewOf} from './ink';

/** Tesseract's confidence, out of 100. A doubtful figure is worse than none, so figures need more. */
const SURE = {page: 60, word: 25, figure: 65};
/** As shares of the page. One with more is mostly a picture, and is not worth turning. */
const INK = {least: 0.0002, most: 0.25};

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
  picture: Grey,
  quarters: number,
): Promise<Drawing | null> {
  const {scale} = picture;
  const level = turned(
    picture,
    quarters,
    skewOf(inkOf(quarters ? turned(picture, quarters, 0) : picture)),
  );
  const {rules, ticks} = shapesIn(inkOf(level));
  for (const {left, top, right, bottom} of [...rules, ...ticks]) {
    for (let row = Math.max(1, top - 1); row <= bottom; row++) {
      level.pixels.fill(WHITE, row * level.width + left - 1, row * level.width + right + 1);
    }
  }
  const {data} = await worker.recognize(fileOf(level), {}, {blocks: true, text: false});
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

async function readPicture(worker: Worker, picture: Grey): Promise<Drawing | null> {
  const {dark} = inkOf(picture);
  const inked = dark.reduce((sum, pixel) => sum + pixel, 0) / dark.length;
  if (inked < INK.least) {
    return null;
  }
  // A page may have gone through the scanner sideways or upside down.
  for (const quarters of inked > INK.most ? [0] : [0, 3, 1, 2]) {
    const drawing = await readTurned(worker, picture, quarters);
    if (drawing) {
      return drawing;
    }
  }
  return null;
}

/** What each picture shows, or null where it shows no words. The English model is installed with the server. */
export async function recogniseAll(pictures: Grey[]): Promise<(Drawing | null)[]> {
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
    const drawings: (Drawing | null)[] = [];
    for (const picture of pictures) {
      drawings.push(await readPicture(worker, picture));
    }
    return drawings;
  } finally {
    await worker.terminate();
  }
}
