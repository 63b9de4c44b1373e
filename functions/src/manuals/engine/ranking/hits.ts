import { sortedIndex } from 'es-toolkit/compat';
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

/** In reading order; `end` is excluded. */
export function hitsBetween(
  matches: WeighedMatch[],
  segment: Segment,
  start: number,
  end: number,
): Hit[] {
  const hits: Hit[] = [];
  matches.forEach((match, order) => {
    for (const { wording, positions } of match.occurrences.get(segment) ?? []) {
      for (const position of positions.slice(
        sortedIndex(positions, start),
        sortedIndex(positions, end),
      )) {
        hits.push({ order, match, wording, position });
      }
    }
  });
  return hits.sort((a, b) => a.position - b.position);
}

export const within = (hits: Hit[], start: number, end: number): Hit[] =>
  hits.filter(({ position }) => start <= position && position < end);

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
