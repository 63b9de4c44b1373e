import type { Rect } from '../geometry';
import type { PagePicture } from '../pdf/pagePicture';

/** In points: longer than any stroke of a letter, and thinner than a filled bar. */
const SHORTEST_RULE = 28;
const THICKEST_RULE = 2.5;
const INK = 170;

interface Stroke {
  lane: number;
  from: number;
  to: number;
}

/** A direction to scan in: `lanes` lines of `length` pixels, and how far apart they lie in memory. */
interface Scan {
  lanes: number;
  length: number;
  laneStep: number;
  step: number;
}

function thinStrokes(
  { pixels, pixelsPerPoint }: PagePicture,
  { lanes, length, laneStep, step }: Scan,
): Stroke[] {
  const isInk = (lane: number, at: number) =>
    (pixels[lane * laneStep + at * step] ?? 255) < INK;
  const reach = Math.ceil(THICKEST_RULE * pixelsPerPoint);
  const isThin = ({ lane, from, to }: Stroke) =>
    [0.2, 0.35, 0.5, 0.65, 0.8]
      .map(share => Math.round(from + share * (to - from)))
      .filter(at => !isInk(lane - reach, at) && !isInk(lane + reach, at))
      .length > 2;
  const strokes: Stroke[] = [];
  for (let lane = 0; lane < lanes; lane++) {
    let from = 0;
    for (let to = 0; to <= length; to++) {
      if (to === length || !isInk(lane, to)) {
        if (to - from > SHORTEST_RULE * pixelsPerPoint) {
          strokes.push({ lane, from, to });
        }
        from = to + 1;
      }
    }
  }
  return strokes.filter(isThin);
}

/** Finds the rules of scanned tables and wipes them from the picture, where they would be read as letters. */
export function takeRules(picture: PagePicture): Rect[] {
  const { width, height, pixels, pixelsPerPoint } = picture;
  const across = { lanes: height, length: width, laneStep: width, step: 1 };
  const down = { lanes: width, length: height, laneStep: 1, step: width };
  const found = [across, down].map(scan => ({
    scan,
    strokes: thinStrokes(picture, scan),
  }));
  return found.flatMap(({ scan, strokes }) =>
    strokes.map(stroke => {
      for (let at = stroke.from; at < stroke.to; at++) {
        pixels[stroke.lane * scan.laneStep + at * scan.step] = 255;
      }
      const lane = stroke.lane / pixelsPerPoint;
      const from = stroke.from / pixelsPerPoint;
      const to = stroke.to / pixelsPerPoint;
      return scan === across
        ? { left: from, right: to, top: lane, bottom: lane }
        : { left: lane, right: lane, top: from, bottom: to };
    }),
  );
}
