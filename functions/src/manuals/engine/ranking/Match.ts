import { uniqBy } from 'es-toolkit';
import type { Need, Wording } from '@server/manuals/engine/question/Need';
import type { Library } from '@server/manuals/engine/segment/Library';
import type { Segment } from '@server/manuals/engine/segment/Segment';

export interface Occurrences {
  wording: Wording;
  /** In rising order. */
  positions: Uint32Array;
}

/** A need with every place where the manuals meet it. */
export interface Match {
  need: Need;
  /** Strongest wording first; a segment without any is left out. */
  occurrences: Map<Segment, Occurrences[]>;
  /** The strength of its best wording that the manuals have; 0 if they have none. */
  presence: number;
}

export function matchNeed(need: Need, library: Library): Match {
  const strongestFirst = need.wordings.toSorted(
    (a, b) => b.strength - a.strength,
  );
  const occurrences = new Map<Segment, Occurrences[]>();
  let presence = 0;
  for (const wording of uniqBy(strongestFirst, ({ terms }) =>
    terms.join(' '),
  )) {
    for (const segment of library.segmentsFor(wording.terms[0])) {
      const positions = segment.find(wording.terms);
      if (positions.length > 0) {
        const found = occurrences.get(segment) ?? [];
        found.push({ wording, positions });
        occurrences.set(segment, found);
        presence ||= wording.strength;
      }
    }
  }
  return { need, occurrences, presence };
}
