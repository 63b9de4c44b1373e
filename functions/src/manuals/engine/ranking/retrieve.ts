import type { Need } from '@server/manuals/engine/question/Need';

import type { Library, Source } from '@server/manuals/engine/segment/Library';
import type { Segment } from '@server/manuals/engine/segment/Segment';
import { type Match, matchNeed, type Occurrences } from './Match';
import { type Place, placeIn } from './Place';

const CANDIDATES = 40;
// BM25's usual constants.
const SATURATION = 1.2;
const LENGTH_EFFECT = 0.5;
const OUTER_HEADING_WEIGHT = 0.5;
/** Counted in addition to the real pages, so that one short article has rare words too. */
const IMAGINED_PAGES = 10;

export interface WeighedMatch extends Match {
  /** How much the need tells passages apart, up to 1. */
  importance: number;
}

export interface Candidate extends Place {
  /** BM25 over the needs, each counted through any of its wordings. */
  keywordScore: number;
}

/** How often and how surely each passage of a segment meets one need. */
interface Tally {
  passages: number[];
  counts: Float32Array;
  strengths: Float32Array;
}

function tally(segment: Segment, occurrences: Occurrences[]): Tally {
  const passages: number[] = [];
  const counts = new Float32Array(segment.passageCount);
  const strengths = new Float32Array(segment.passageCount);
  for (const { wording, positions } of occurrences) {
    for (const position of positions) {
      const number = segment.passageNumberAt(position);
      const count = counts[number] ?? 0;
      if (count === 0) {
        passages.push(number);
      }
      counts[number] =
        count +
        (position < segment.span(number).headingStart
          ? OUTER_HEADING_WEIGHT
          : 1);
      strengths[number] = Math.max(strengths[number] ?? 0, wording.strength);
    }
  }
  return { passages, counts, strengths };
}

function pagesMeeting(
  segment: Segment,
  { passages, strengths }: Tally,
): number {
  const byPage = new Map<number, number>();
  for (const number of passages) {
    const { page } = segment.span(number);
    byPage.set(page, Math.max(byPage.get(page) ?? 0, strengths[number] ?? 0));
  }
  return [...byPage.values()].reduce((sum, strength) => sum + strength ** 2, 0);
}

function rarity(pagesWithNeed: number, pageCount: number): number {
  const pages = pageCount + IMAGINED_PAGES;
  return Math.log(pages / Math.max(pagesWithNeed, 1)) / Math.log(pages);
}

function bestCandidates(
  scored: { source: Source; scores: Float32Array }[],
): Candidate[] {
  const best: Candidate[] = [];
  let floor = 0;
  for (const { source, scores } of scored) {
    scores.forEach((keywordScore, passageNumber) => {
      if (keywordScore > floor) {
        const place =
          best.findLastIndex(other => other.keywordScore >= keywordScore) + 1;
        best.splice(place, 0, {
          ...placeIn(source, passageNumber),
          keywordScore,
        });
        best.length = Math.min(best.length, CANDIDATES);
        floor = best[CANDIDATES - 1]?.keywordScore ?? 0;
      }
    });
  }
  return best;
}

/** The passages worth a closer look, and what the search learned about each need. */
export function retrieve(
  needs: Need[],
  library: Library,
): { matches: WeighedMatch[]; candidates: Candidate[] } {
  const pageCount = library.total(segment => segment.pageCount);
  const usualLength =
    library.total(segment => segment.stream.length) /
    library.total(segment => segment.passageCount);
  const scored = library.sources.map(source => ({
    source,
    scores: new Float32Array(source.segment.passageCount),
  }));

  const matches = needs.map(need => {
    const match = matchNeed(need, library);
    const tallies = scored.map(({ source: { segment }, scores }) => ({
      segment,
      scores,
      ...tally(segment, match.occurrences.get(segment) ?? []),
    }));
    const pages = tallies.reduce(
      (sum, each) => sum + pagesMeeting(each.segment, each),
      0,
    );
    const importance = need.weight * rarity(pages, pageCount);

    for (const { segment, scores, passages, counts, strengths } of tallies) {
      for (const number of passages) {
        const { start, end } = segment.span(number);
        const count = counts[number] ?? 0;
        const damping =
          SATURATION *
          (1 - LENGTH_EFFECT + (LENGTH_EFFECT * (end - start)) / usualLength);
        scores[number] =
          (scores[number] ?? 0) +
          (importance * (strengths[number] ?? 0) * count) / (count + damping);
      }
      if (need.required && match.presence > 0) {
        counts.forEach(
          (count, number) => count === 0 && (scores[number] = -Infinity),
        );
      }
    }
    return { ...match, importance };
  });
  return { matches, candidates: bestCandidates(scored) };
}
