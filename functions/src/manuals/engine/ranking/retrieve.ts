import { sumBy } from 'es-toolkit';
import type { Need } from '@server/manuals/engine/question/Need';
import type { Library, Source } from '@server/manuals/engine/segment/Library';
import { type Match, matchNeed } from './Match';
import { type Place, placeIn } from './Place';
import { type Fits, Tally } from './Tally';

const CANDIDATES = 32;
/** Counted in addition to the real pages, so that one short article has rare words too. */
const IMAGINED_PAGES = 10;

export interface WeighedMatch extends Match {
  /** How much the need tells passages apart, up to 1. */
  importance: number;
  fitsBySource: Map<Source, Fits>;
}

export interface Candidate extends Place {
  /** BM25 over the needs, each counted through any of its wordings. */
  keywordScore: number;
}

export interface Retrieval {
  matches: WeighedMatch[];
  /** In descending order of `keywordScore`. */
  candidates: Candidate[];
}

function weighMatch(
  match: Match,
  library: Library,
  tally: Tally,
): WeighedMatch {
  const fitsBySource = new Map<Source, Fits>();
  for (const source of library.sources) {
    const occurrences = match.occurrences.get(source.segment);
    if (occurrences) {
      fitsBySource.set(source, tally.fits(source.segment, occurrences));
    }
  }
  const pages = library.pageCount + IMAGINED_PAGES;
  const pagesWithNeed = Math.max(
    1,
    sumBy([...fitsBySource.values()], fits => fits.pages),
  );
  const rarity = Math.log(pages / pagesWithNeed) / Math.log(pages);
  return { ...match, fitsBySource, importance: match.need.weight * rarity };
}

/** Fills `scores` for one source. Passages that lack a required need get none. */
function scoreSource(
  source: Source,
  matches: WeighedMatch[],
  scores: Float32Array,
): void {
  scores.fill(0);
  for (const { fitsBySource, importance } of matches) {
    const { passages = [], fits = [] } = fitsBySource.get(source) ?? {};
    passages.forEach(
      (number, at) =>
        (scores[number] = (scores[number] ?? 0) + importance * (fits[at] ?? 0)),
    );
  }
  for (const { fitsBySource } of matches.filter(
    match => match.need.required && match.presence > 0,
  )) {
    const { passages = [] } = fitsBySource.get(source) ?? {};
    const kept = passages.map(number => scores[number]);
    scores.fill(0);
    passages.forEach((number, at) => (scores[number] = kept[at] ?? 0));
  }
}

function admitBest(
  best: Candidate[],
  source: Source,
  scores: Float32Array,
): void {
  let floor = best[CANDIDATES - 1]?.keywordScore ?? 0;
  for (let number = 0; number < scores.length; number++) {
    const keywordScore = scores[number] ?? 0;
    if (keywordScore > floor) {
      const rank =
        best.findLastIndex(other => other.keywordScore >= keywordScore) + 1;
      best.splice(
        rank,
        0,
        Object.assign(placeIn(source, number), { keywordScore }),
      );
      best.splice(CANDIDATES);
      floor = best[CANDIDATES - 1]?.keywordScore ?? 0;
    }
  }
}

/** The passages worth a closer look, and what the search learned about each need. */
export function retrieve(needs: Need[], library: Library): Retrieval {
  const mostPassages = Math.max(
    0,
    ...library.segments.map(segment => segment.passageCount),
  );
  const usualLength =
    library.total(segment => segment.termCount) /
    library.total(segment => segment.passageCount);
  const tally = new Tally(mostPassages, usualLength);
  const matches = needs.map(need =>
    weighMatch(matchNeed(need, library), library, tally),
  );

  const candidates: Candidate[] = [];
  const room = new Float32Array(mostPassages);
  for (const source of library.sources) {
    const scores = room.subarray(0, source.segment.passageCount);
    scoreSource(source, matches, scores);
    admitBest(candidates, source, scores);
  }
  return { matches, candidates };
}
