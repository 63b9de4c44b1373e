import {
  around,
  heightOf,
  overlapX,
  overlapY,
  widthOf,
  type Rect,
} from '../geometry';
import type { DrawnPage } from '../pageContent';
import { scratchFloat, scratchInteger, type Engine } from './engine';
import {
  chain,
  mapX,
  mapY,
  scratchMatrix,
  scratchRect,
  type Frame,
  type Matrix,
} from './matrix';

const PATH = 2;
const IMAGE = 3;
const FORM = 5;
const LINE_TO = 0;
const CURVE_TO = 1;

const MAX_RULE_THICKNESS = 3;
const MIN_RULE_LENGTH = 4;
const LARGEST_ICON = 60;
const MAX_ICONS = 1000;
const MAX_SEGMENTS = 2000;
const MAX_FORM_DEPTH = 8;
const RECENT_SHADES = 12;
const WHITE = 0xffffff;

interface Shade {
  area: Rect;
  colour: number;
}

type PageDrawing = Pick<
  DrawnPage,
  'rules' | 'icons' | 'pictureShare' | 'shapeCount'
>;

function boundsOf(engine: Engine, object: number, matrix: Matrix): Rect {
  const { calls, scratch: at } = engine;
  calls.FPDFPageObj_GetBounds(object, at, at + 4, at + 8, at + 12);
  return scratchRect(engine, matrix);
}

/** The colour of a path that is only filled; null if it is stroked. */
function shadeColour(engine: Engine, path: number): number | null {
  const { calls, scratch: at } = engine;
  calls.FPDFPath_GetDrawMode(path, at, at + 4);
  if (scratchInteger(engine, 1)) {
    return null;
  }
  calls.FPDFPageObj_GetFillColor(path, at, at + 4, at + 8, at + 12);
  return [0, 1, 2].reduce(
    (colour, part) => colour * 256 + scratchInteger(engine, part),
    0,
  );
}

/** Word processors shade a cell line by line, so touching patches of one colour are one area. */
function addShade(shades: Shade[], patch: Rect, colour: number): void {
  let area = patch;
  const oldest = Math.max(0, shades.length - RECENT_SHADES);
  for (let index = shades.length - 1; index >= oldest; index--) {
    const shade = shades[index];
    if (
      shade?.colour === colour &&
      overlapX(shade.area, area) > -0.3 &&
      overlapY(shade.area, area) > -0.3
    ) {
      area = around([area, shade.area]);
      shades.splice(index, 1);
    }
  }
  shades.push({ area, colour });
}

/** The level and plumb edges of a path, or null if it is mostly curves and slants. */
function straightEdges(
  engine: Engine,
  path: number,
  outer: Matrix,
): Rect[] | null {
  const { calls, scratch } = engine;
  const count = calls.FPDFPath_CountSegments(path);
  if (count > MAX_SEGMENTS) {
    return null;
  }
  calls.FPDFPageObj_GetMatrix(path, scratch);
  const matrix = chain(scratchMatrix(engine), outer);
  const edges: Rect[] = [];
  let others = 0;
  let fromX = 0;
  let fromY = 0;
  // A box with rounded corners has twelve curve points.
  for (let index = 0; index < count && others <= 12; index++) {
    const segment = calls.FPDFPath_GetPathSegment(path, index);
    const type = calls.FPDFPathSegment_GetType(segment);
    calls.FPDFPathSegment_GetPoint(segment, scratch, scratch + 4);
    const x = mapX(matrix, scratchFloat(engine, 0), scratchFloat(engine, 1));
    const y = mapY(matrix, scratchFloat(engine, 0), scratchFloat(engine, 1));
    const across = Math.abs(x - fromX);
    const down = Math.abs(y - fromY);
    if (type === CURVE_TO || (type === LINE_TO && across > 1 && down > 1)) {
      others += 1;
    } else if (type === LINE_TO && across + down >= MIN_RULE_LENGTH) {
      edges.push({
        left: Math.min(x, fromX),
        top: Math.min(y, fromY),
        right: Math.max(x, fromX),
        bottom: Math.max(y, fromY),
      });
    }
    fromX = x;
    fromY = y;
  }
  return others > 12 ? null : edges;
}

export function readDrawing(
  engine: Engine,
  page: number,
  frame: Frame,
): PageDrawing {
  const { calls } = engine;
  const drawing: PageDrawing = {
    rules: [],
    icons: [],
    pictureShare: 0,
    shapeCount: 0,
  };
  const shades: Shade[] = [];

  function addMark(object: number, type: number, matrix: Matrix): void {
    const bounds = boundsOf(engine, object, matrix);
    const width = widthOf(bounds);
    const height = heightOf(bounds);
    if (Math.max(width, height) < MIN_RULE_LENGTH) {
      return;
    }
    if (Math.min(width, height) <= MAX_RULE_THICKNESS) {
      drawing.rules.push(bounds);
      return;
    }
    if (
      Math.max(width, height) < LARGEST_ICON &&
      drawing.icons.length < MAX_ICONS
    ) {
      drawing.icons.push(bounds);
    }
    if (type === IMAGE) {
      const share = (width * height) / (frame.width * frame.height);
      drawing.pictureShare = Math.min(1, drawing.pictureShare + share);
    } else {
      addShape(object, bounds, matrix);
    }
  }

  function addShape(path: number, bounds: Rect, matrix: Matrix): void {
    const edges = straightEdges(engine, path, matrix);
    if (!edges?.length) {
      drawing.shapeCount += 1;
      return;
    }
    const colour = shadeColour(engine, path);
    if (colour === null || edges.length > 4) {
      drawing.rules.push(...edges);
    } else if (colour !== WHITE && edges.length > 2) {
      addShade(shades, bounds, colour);
    }
  }

  function visit(object: number, matrix: Matrix, depth: number): void {
    const type = calls.FPDFPageObj_GetType(object);
    if (type === PATH || type === IMAGE) {
      addMark(object, type, matrix);
    } else if (type === FORM && depth < MAX_FORM_DEPTH) {
      calls.FPDFPageObj_GetMatrix(object, engine.scratch);
      const inner = chain(scratchMatrix(engine), matrix);
      const count = calls.FPDFFormObj_CountObjects(object);
      for (let index = 0; index < count; index++) {
        visit(calls.FPDFFormObj_GetObject(object, index), inner, depth + 1);
      }
    }
  }

  const count = calls.FPDFPage_CountObjects(page);
  for (let index = 0; index < count; index++) {
    visit(calls.FPDFPage_GetObject(page, index), frame.matrix, 0);
  }
  for (const { area } of shades) {
    drawing.rules.push(
      { ...area, bottom: area.top },
      { ...area, top: area.bottom },
    );
  }
  return drawing;
}
