/** In points, from the top left of the page as it is shown. */
export type Rect = {left: number; top: number; right: number; bottom: number};

export type Word = Rect & {
  text: string;
  /** Quarter turns clockwise from upright. */
  turns?: number;
  /** The file has a space before it, so even a slight gap parts it from the last word. */
  spaced?: boolean;
  /** It was filled in, and so belongs in the printed line around it. */
  typed?: boolean;
};

export type Tick = Rect & {ticked: boolean};

/** All that a page shows, in no order. */
export type Drawing = {
  words: Word[];
  /** Level and upright lines. */
  rules: Rect[];
  /** Slanting strokes and small blots, of which ticks are made. */
  marks: Rect[];
  ticks: Tick[];
};

export const widthOf = ({left, right}: Rect): number => right - left;
export const heightOf = ({top, bottom}: Rect): number => bottom - top;
export const middleX = ({left, right}: Rect): number => (left + right) / 2;
export const middleY = ({top, bottom}: Rect): number => (top + bottom) / 2;
export const isLevel = (rule: Rect): boolean => widthOf(rule) > heightOf(rule);

/** Negative for a gap. */
export const overlapX = (a: Rect, b: Rect): number =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left);
export const overlapY = (a: Rect, b: Rect): number =>
  Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);

export const holdsMiddleOf = (outer: Rect, inner: Rect, slack = 0): boolean =>
  Math.abs(middleX(inner) - middleX(outer)) <= widthOf(outer) / 2 + slack &&
  Math.abs(middleY(inner) - middleY(outer)) <= heightOf(outer) / 2 + slack;

export function around(rects: Rect[]): Rect {
  const all = {left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity};
  for (const {left, top, right, bottom} of rects) {
    all.left = Math.min(all.left, left);
    all.top = Math.min(all.top, top);
    all.right = Math.max(all.right, right);
    all.bottom = Math.max(all.bottom, bottom);
  }
  return all;
}

export const between = (x1: number, y1: number, x2: number, y2: number): Rect => ({
  left: Math.min(x1, x2),
  top: Math.min(y1, y2),
  right: Math.max(x1, x2),
  bottom: Math.max(y1, y2),
});

/** Its sides are crossed where the two do not meet. */
export const commonPart = (a: Rect, b: Rect): Rect => ({
  left: Math.max(a.left, b.left),
  top: Math.max(a.top, b.top),
  right: Math.min(a.right, b.right),
  bottom: Math.min(a.bottom, b.bottom),
});

export const edgesOf = (rect: Rect): Rect[] => [
  {...rect, bottom: rect.top},
  {...rect, top: rect.bottom},
  {...rect, right: rect.left},
  {...rect, left: rect.right},
];

/** Turns a shape anticlockwise about the page's corner. */
export function turnBack<T extends Rect>(shape: T, turns: number): T {
  const {left, top, right, bottom} = shape;
  return turns % 4 === 0
    ? shape
    : turnBack({...shape, left: top, right: bottom, top: -right, bottom: -left}, turns - 1);
}

const SMALLEST_TICK = 4.5;
const LARGEST_TICK = 20;

export function isTickSized(rect: Rect): boolean {
  const [short, long] = [Math.min, Math.max].map(pick => pick(widthOf(rect), heightOf(rect)));
  return short! >= SMALLEST_TICK && long! <= LARGEST_TICK && long! <= short! * 1.9;
}

/** Splits a list before each item for which `startsNew` holds. */
export function runsOf<T>(items: T[], startsNew: (item: T, run: T[]) => boolean): T[][] {
  const runs: T[][] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && !startsNew(item, run)) {
      run.push(item);
    } else {
      runs.push([item]);
    }
  }
  return runs;
}
