import {between, type Rect} from '../layout/shapes';

export type Matrix = [number, number, number, number, number, number];

export type Corners = [number, number, number, number];

export const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];

/** `inner` applies first. */
export const times = (m: Matrix, inner: ArrayLike<number>): Matrix => [
  m[0] * inner[0]! + m[2] * inner[1]!,
  m[1] * inner[0]! + m[3] * inner[1]!,
  m[0] * inner[2]! + m[2] * inner[3]!,
  m[1] * inner[2]! + m[3] * inner[3]!,
  m[0] * inner[4]! + m[2] * inner[5]! + m[4],
  m[1] * inner[4]! + m[3] * inner[5]! + m[5],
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
