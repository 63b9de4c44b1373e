import type { Need, Wording } from '@server/manuals/engine/question/Need';
import type { Library } from '@server/manuals/engine/segment/Library';
import type { Segment } from '@server/manuals/engine/segment/Segment';

export interface Occurrences {
  wording: Wording;
  /** In rising order. */
  positions: Uint32Array | number[];
}

/** A need with every place where the manuals meet it. */
export interface Match {
  need: Need;
  occurrences: Map<Segment, Occurrences[]>;
  /** The strength of its best wording that the manuals have; 0 if they have none. */
  presence: number;
}

function strongestWordings(need: Need): Wording[] {
  const weakestFirst = need.wordings.toSorted(
    (a, b) => a.strength - b.strength,
  );
  return [
    ...new Map(
      weakestFirst.map(wording => [wording.terms.join(' '), wording]),
    ).values(),
  ];
}

export function matchNeed(need: Need, library: Library): Match {
  const wordings = strongestWordings(need);
  const occurrences = new Map(
    library.segments.map(segment => [
      segment,
      wordings
        .map(wording => ({ wording, positions: segment.find(wording.terms) }))
        .filter(({ positions }) => positions.length > 0),
    ]),
  );
  const strengths = [...occurrences.values()]
    .flat()
    .map(({ wording }) => wording.strength);
  return { need, occurrences, presence: Math.max(0, ...strengths) };
}
