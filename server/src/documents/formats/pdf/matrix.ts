import {between, type Rect} from '../layout/shapes';

export type Matrix = [number, number, number, number, number, number];

export type Corners = [number, number, number, number];

export const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];

/** `inner` applies first. */
export const times = ([a, b, c, d, e, f]: Matrix, inner: ArrayLike<number>): Matrix => [
  a * inner[0]! + c * inner[1]!,
  b * inner[0]! + d * inner[1]!,
  a * inner[2]! + c * inner[3]!,
  b * inner[2]! + d * inner[3]!,
  a * inner[4]! + c * inner[5]! + e,
  b * inner[4]! + d * inner[5]! + f,
];

export const moved = (matrix: Matrix, x: number, y: number): Matrix =>
  times(matrix, [1, 0, 0, 1, x, y]);

/** Where the rectangle with these two corners lands. */
export const placed = (m: Matrix, x1: number, y1: number, x2: number, y2: number): Rect =>
  between(
    m[0] * x1 + m[2] * y1 + m[4],
    m[1] * x1 + m[3] * y1 + m[5],
    m[0] * x2 + m[2] * y2 + m[4],
    m[1] * x2 + m[3] * y2 + m[5],
  );
