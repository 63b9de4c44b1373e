import type { Wording } from '@server/manuals/engine/question/Need';
import type { Segment } from '@server/manuals/engine/segment/Segment';
import type { WeighedMatch } from './retrieve';

/** One place where a need is met. */
export interface Hit {
  /** The need's place in the question. */
  order: number;
  match: WeighedMatch;
  wording: Wording;
  position: number;
}

/** How many items of a sorted list pass a test that only its first ones can pass. */
function countBefore<Item>(
  items: ArrayLike<Item>,
  isBefore: (item: Item) => boolean,
): number {
  let low = 0;
  for (let high = items.length; low < high; ) {
    const middle = Math.floor((low + high) / 2);
    if (isBefore(items[middle] as Item)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** In reading order;  `end` is excluded. */
export function hitsBetween(
  matches: WeighedMatch[],
  segment: Segment,
  start: number,
  end: number,
): Hit[] {
  const hits: Hit[] = [];
  matches.forEach((match, order) => {
    for (const { wording, positions } of match.occurrences.get(segment) ?? []) {
      const first = countBefore(positions, position => position < start);
      for (let at = first; (positions[at] ?? end) < end; at++) {
        hits.push({ order, match, wording, position: positions[at] ?? start });
      }
    }
  });
  return hits.sort((a, b) => a.position - b.position);
}

/** The hits must be in reading order. */
export const within = (hits: Hit[], start: number, end: number): Hit[] =>
  hits.slice(
    countBefore(hits, hit => hit.position < start),
    countBefore(hits, hit => hit.position < end),
  );

/** The importance of the needs that the hits meet, each counted once at its best strength. */
export function importanceMet(hits: Hit[]): number {
  const best: number[] = [];
  for (const { order, match, wording } of hits) {
    best[order] = Math.max(
      best[order] ?? 0,
      match.importance * wording.strength,
    );
  }
  return best.reduce((sum, value) => sum + value, 0);
}

/** The importance of the most telling need that none of the hits meets. */
export function greatestUnmet(matches: WeighedMatch[], hits: Hit[]): number {
  const unmet = matches.filter(match => !hits.some(hit => hit.match === match));
  return Math.max(0, ...unmet.map(match => match.importance));
}
