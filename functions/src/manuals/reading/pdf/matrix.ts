import type { Rect } from '../geometry';
import type { Turns } from '../pageContent';
import { scratchFloat, type Engine } from './engine';

/** A PDF transformation: x' = ax + cy + e and y' = bx + dy + f. */
export interface Matrix {
  a: number;
  b: number;
  c: number;
  d: number;
  e: number;
  f: number;
}

/** The visible part of a page, with the matrix from PDF space to its top left. */
export interface Frame {
  matrix: Matrix;
  width: number;
  height: number;
}

export const scratchMatrix = (engine: Engine): Matrix => ({
  a: scratchFloat(engine, 0),
  b: scratchFloat(engine, 1),
  c: scratchFloat(engine, 2),
  d: scratchFloat(engine, 3),
  e: scratchFloat(engine, 4),
  f: scratchFloat(engine, 5),
});

export const mapX = (m: Matrix, x: number, y: number): number =>
  m.a * x + m.c * y + m.e;

export const mapY = (m: Matrix, x: number, y: number): number =>
  m.b * x + m.d * y + m.f;

export const chain = (first: Matrix, then: Matrix): Matrix => ({
  a: first.a * then.a + first.b * then.c,
  b: first.a * then.b + first.b * then.d,
  c: first.c * then.a + first.d * then.c,
  d: first.c * then.b + first.d * then.d,
  e: mapX(then, first.e, first.f),
  f: mapY(then, first.e, first.f),
});

/** Maps the two opposite corners that a call left in the scratch bytes. */
export function scratchRect(engine: Engine, m: Matrix): Rect {
  const x1 = scratchFloat(engine, 0);
  const y1 = scratchFloat(engine, 1);
  const x2 = scratchFloat(engine, 2);
  const y2 = scratchFloat(engine, 3);
  const fromX = mapX(m, x1, y1);
  const fromY = mapY(m, x1, y1);
  const toX = mapX(m, x2, y2);
  const toY = mapY(m, x2, y2);
  return {
    left: Math.min(fromX, toX),
    top: Math.min(fromY, toY),
    right: Math.max(fromX, toX),
    bottom: Math.max(fromY, toY),
  };
}

export const asTurns = (quarters: number): Turns =>
  (((quarters % 4) + 4) % 4) as Turns;

export function frameOf(engine: Engine, page: number, turns: Turns): Frame {
  engine.calls.FPDF_GetPageBoundingBox(page, engine.scratch);
  const left = scratchFloat(engine, 0);
  const top = scratchFloat(engine, 1);
  const right = scratchFloat(engine, 2);
  const bottom = scratchFloat(engine, 3);
  const matrices = [
    { a: 1, b: 0, c: 0, d: -1, e: -left, f: top },
    { a: 0, b: 1, c: 1, d: 0, e: -bottom, f: -left },
    { a: -1, b: 0, c: 0, d: 1, e: right, f: -bottom },
    { a: 0, b: -1, c: -1, d: 0, e: top, f: right },
  ] as const;
  const onSide = turns % 2 === 1;
  return {
    matrix: matrices[turns],
    width: onSide ? top - bottom : right - left,
    height: onSide ? right - left : top - bottom,
  };
}
