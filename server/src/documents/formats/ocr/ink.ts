import {between, heightOf, widthOf, type Drawing, type Rect} from '../layout/shapes';
import {tickIn} from '../pdf/tick-pictures';
import type {Grey} from './grey';

/** A picture of a page, with 1 for each dark pixel. */
export type Ink = {dark: Uint8Array; width: number; height: number; scale: number};

const DARKEST_PAPER = 150;
const STEEPEST_SKEW = 0.06;
const SKEW_STEP = 0.001;
// In points. No letter of ordinary text has a stroke this long.
const SHORTEST_RULE = {level: 30, upright: 17};
const THICKEST_RULE = 3;
const BOX_SIDE = {least: 7, most: 17};

export function inkOf({pixels, width, height, scale}: Grey): Ink {
  const dark = new Uint8Array(pixels.length);
  for (let at = 0; at < dark.length; at++) {
    dark[at] = Number(pixels[at]! < DARKEST_PAPER);
  }
  return {dark, width, height, scale};
}

/** The angle, in radians, at which the ink falls into the sharpest rows. */
export function skewOf({dark, width, height}: Ink): number {
  const points: number[] = [];
  for (let at = 0; at < dark.length; at += 7) {
    if (dark[at]) {
      points.push(at);
    }
  }
  let best = {angle: 0, sharpness: 0};
  for (let angle = -STEEPEST_SKEW; angle <= STEEPEST_SKEW; angle += SKEW_STEP) {
    const rows = new Float64Array(height + 2 * width);
    for (const at of points) {
      rows[Math.round(Math.floor(at / width) - (at % width) * angle) + width]!++;
    }
    const sharpness = rows.reduce((sum, count) => sum + count * count, 0);
    best = sharpness > best.sharpness ? {angle, sharpness} : best;
  }
  return best.angle;
}

/** Each long, thin run of dark pixels along one axis. */
function runsIn({dark, width, height, scale}: Ink, axis: 'level' | 'upright'): Rect[] {
  const [lines, length, across, along] =
    axis === 'level' ? [height, width, width, 1] : [width, height, 1, width];
  const reach = Math.ceil(THICKEST_RULE * scale) * across;
  const runs: Rect[] = [];
  for (let line = 0; line < lines; line++) {
    let [start, solid] = [0, 0];
    for (let place = 0; place <= length; place++) {
      const at = line * across + place * along;
      if (place < length && dark[at]) {
        solid += Number(dark[at - reach] === 1 || dark[at + reach] === 1);
        continue;
      }
      if (place - start >= SHORTEST_RULE[axis] * scale && solid < (place - start) * 0.7) {
        runs.push(
          axis === 'level'
            ? between(start, line, place, line + 1)
            : between(line, start, line + 1, place),
        );
      }
      [start, solid] = [place + 1, 0];
    }
  }
  return runs;
}

/** The bounds of each blot of touching pixels. */
function blotsIn({dark, width}: Ink): Rect[] {
  const unseen = dark.slice();
  const blots: Rect[] = [];
  for (let first = unseen.indexOf(1); first >= 0; first = unseen.indexOf(1, first)) {
    const blot = {left: Infinity, top: Infinity, right: 0, bottom: 0};
    unseen[first] = 0;
    for (const waiting = [first]; waiting.length > 0;) {
      const at = waiting.pop()!;
      const [x, y] = [at % width, Math.floor(at / width)];
      [blot.left, blot.right] = [Math.min(blot.left, x), Math.max(blot.right, x + 1)];
      [blot.top, blot.bottom] = [Math.min(blot.top, y), Math.max(blot.bottom, y + 1)];
      for (const next of [at - 1, at + 1, at - width, at + width]) {
        if (unseen[next]) {
          unseen[next] = 0;
          waiting.push(next);
        }
      }
    }
    blots.push(blot);
  }
  return blots;
}

/** Null unless the blot is a box. Its four square corners tell it from a large D or O. */
function tickOf({dark, width, scale}: Ink, blot: Rect): boolean | null {
  const [across, down] = [widthOf(blot), heightOf(blot)];
  const [short, long] = [Math.min(across, down), Math.max(across, down)];
  if (short < BOX_SIDE.least * scale || long > BOX_SIDE.most * scale || long > short * 1.3) {
    return null;
  }
  const isDark = (x: number, y: number): boolean => dark[y * width + x] === 1;
  const hasCorners = [blot.left + 1, blot.right - 2].every(x =>
    [blot.top + 1, blot.bottom - 2].every(y =>
      [-1, 0, 1].some(dx => [-1, 0, 1].some(dy => isDark(x + dx, y + dy))),
    ),
  );
  const data = Uint8Array.from({length: across * down * 3}, (_, at) => {
    const pixel = Math.floor(at / 3);
    return isDark(blot.left + (pixel % across), blot.top + Math.floor(pixel / across)) ? 0 : 255;
  });
  return hasCorners ? tickIn({width: across, height: down, kind: 2, data}) : null;
}

/** The ruled lines and tick boxes in a picture, in pixels. OCR would take them for letters. */
export function shapesIn(ink: Ink): Pick<Drawing, 'rules' | 'ticks'> {
  const rules = [...runsIn(ink, 'level'), ...runsIn(ink, 'upright')];
  const ticks = blotsIn(ink).flatMap(blot => {
    const ticked = tickOf(ink, blot);
    return ticked === null ? [] : [{...blot, ticked}];
  });
  return {rules, ticks};
}
