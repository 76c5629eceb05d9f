import {
  around,
  edgesOf,
  heightOf,
  isTickSized,
  widthOf,
  type Drawing,
  type Rect,
} from '../layout/shapes';
import {placed, type Matrix} from './matrix';

/** How many numbers follow each of pdf.js's path codes: move, line, curve, quadratic curve and close. */
const OPERANDS = [2, 2, 6, 4, 0];
const [MOVE, LINE, CLOSE] = [0, 1, 4];
const THICKEST_RULE = 3.2;
const LARGEST_MARK = 24;

type Figure = {points: Rect[]; strokes: Rect[]; isCurved: boolean};

function figuresOf(path: ArrayLike<number>, matrix: Matrix): Figure[] {
  const figures: Figure[] = [];
  for (let at = 0; at < path.length; at += 1 + (OPERANDS[path[at]!] ?? 0)) {
    const code = path[at]!;
    if (code === MOVE || figures.length === 0) {
      figures.push({points: [], strokes: [], isCurved: false});
    }
    const figure = figures.at(-1)!;
    const end = at + (OPERANDS[code] ?? 0);
    const [x, y] = [path[end - 1]!, path[end]!];
    const point = code === CLOSE ? figure.points[0] : placed(matrix, x, y, x, y);
    const last = figure.points.at(-1);
    if (point && last && (code === LINE || code === CLOSE)) {
      figure.strokes.push(around([last, point]));
    }
    figure.isCurved ||= code > LINE && code !== CLOSE;
    figure.points.push(...(point ? [point] : []));
  }
  return figures;
}

const thicknessOf = (rect: Rect): number => Math.min(widthOf(rect), heightOf(rect));
const lengthOf = (rect: Rect): number => Math.max(widthOf(rect), heightOf(rect));
const isStraight = (stroke: Rect): boolean => thicknessOf(stroke) < 1;

const isRule = (rect: Rect): boolean =>
  thicknessOf(rect) <= THICKEST_RULE && lengthOf(rect) > Math.max(2, thicknessOf(rect) * 2);

/** The ruled lines and the marks that a painted path makes. */
export function shapesOfPath(
  path: ArrayLike<number>,
  matrix: Matrix,
  paint: 'stroke' | 'fill',
): Pick<Drawing, 'rules' | 'marks'> {
  const [rules, marks]: [Rect[], Rect[]] = [[], []];
  const figures = figuresOf(path, matrix);
  for (const {points, strokes, isCurved} of figures) {
    const bounds = around(points);
    if (paint === 'stroke') {
      for (const stroke of strokes) {
        if (isStraight(stroke)) {
          rules.push(stroke);
        } else if (lengthOf(stroke) < LARGEST_MARK) {
          marks.push(stroke);
        }
      }
    } else if (isRule(bounds)) {
      rules.push(bounds);
    } else if (!isCurved && strokes.every(isStraight)) {
      // A frame is filled between two squares. One square alone is shading or a bullet.
      rules.push(...(figures.length === 2 && isTickSized(bounds) ? edgesOf(bounds) : []));
    } else if (lengthOf(bounds) < LARGEST_MARK && thicknessOf(bounds) > 2 && figures.length === 1) {
      marks.push(bounds);
    }
  }
  return {rules, marks};
}
