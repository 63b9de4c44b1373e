import { clamp } from 'es-toolkit';
import { z } from 'zod';
import { idSchema } from '@models/common/Fields';

export interface Size {
  width: number;
  height: number;
}

/** Fractions of the picture's width and height, so that they mean the same point on any screen. */
const pointSchema = z.object({
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
});
export type Point = z.output<typeof pointSchema>;

export const SHAPE_KINDS = ['circle', 'arrow'] as const;
export type ShapeKind = (typeof SHAPE_KINDS)[number];

/** A circle has its centre at `from` and passes through `to`. An arrow points at `to`. */
export const shapeSchema = z.object({
  id: idSchema,
  side: z.enum(['staff', 'customer']),
  kind: z.enum(SHAPE_KINDS),
  from: pointSchema,
  to: pointSchema,
});
export type Shape = z.output<typeof shapeSchema>;
export type ShapeGeometry = Pick<Shape, 'kind' | 'from' | 'to'>;

/** An SVG path with its paint, in the pixels of one rendering of the picture. */
export interface Stroke {
  path: string;
  color: string;
  width: number;
}

// Fractions of the picture's longer edge.
const TAP_DISTANCE = 0.02;
const DEFAULT_RADIUS = 0.06;
const DEFAULT_ARROW_LENGTH = 0.15;
const ARROW_HEAD_LENGTH = 0.045;

const ARROW_HEAD_ANGLE = Math.PI / 6;

/** The largest size with `aspectRatio` that fits into `container`. */
export function fitPicture(container: Size, aspectRatio: number): Size {
  const width = Math.min(container.width, container.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

export const toPicturePoint = ({ x, y }: Point, size: Size): Point => ({
  x: clamp(x / size.width, 0, 1),
  y: clamp(y / size.height, 0, 1),
});

const toPixels = ({ x, y }: Point, size: Size): Point => ({
  x: x * size.width,
  y: y * size.height,
});

const getAngle = (from: Point, to: Point): number =>
  Math.atan2(to.y - from.y, to.x - from.x);

const formatOffsetPoint = (origin: Point, angle = 0, distance = 0): string =>
  [origin.x + distance * Math.cos(angle), origin.y + distance * Math.sin(angle)]
    .map(value => value.toFixed(1))
    .join(' ');

function buildCirclePath(center: Point, radius: number): string {
  const left = formatOffsetPoint(center, Math.PI, radius);
  const right = formatOffsetPoint(center, 0, radius);
  // SVG scales a radius that is too small up to half the distance between the end points.
  return `M${left} A1 1 0 0 0 ${right} A1 1 0 0 0 ${left}`;
}

function buildArrowPath(
  tip: Point,
  tailAngle: number,
  lengths: { shaft: number; head: number },
): string {
  const ends = [
    formatOffsetPoint(tip, tailAngle, lengths.shaft),
    formatOffsetPoint(tip, tailAngle - ARROW_HEAD_ANGLE, lengths.head),
    formatOffsetPoint(tip, tailAngle + ARROW_HEAD_ANGLE, lengths.head),
  ];
  return ends.map(end => `M${end} L${formatOffsetPoint(tip)}`).join(' ');
}

/** The SVG path of a shape on a picture of `size` pixels. A tap gives the shape a default size. */
export function buildShapePath(shape: ShapeGeometry, size: Size): string {
  const edge = Math.max(size.width, size.height);
  const from = toPixels(shape.from, size);
  const to = toPixels(shape.to, size);
  const distance = Math.hypot(to.x - from.x, to.y - from.y);
  const isTap = distance < TAP_DISTANCE * edge;
  if (shape.kind === 'circle') {
    return buildCirclePath(from, isTap ? DEFAULT_RADIUS * edge : distance);
  }
  // A tapped arrow comes from the centre's direction, so that its tail stays inside the picture.
  const tail = isTap ? toPixels({ x: 0.5, y: 0.5 }, size) : from;
  return buildArrowPath(to, getAngle(to, tail), {
    shaft: isTap ? DEFAULT_ARROW_LENGTH * edge : distance,
    head: ARROW_HEAD_LENGTH * edge,
  });
}
