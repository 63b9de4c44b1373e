import type { Segment } from '@server/manuals/engine/segment/Segment';
import type { Occurrences } from './Match';

// BM25's constants.
const SATURATION = 1.2;
const LENGTH_EFFECT = 0.5;
const OUTER_HEADING_WEIGHT = 0.5;

/** How well the passages of one segment meet one need. */
export interface Fits {
  passages: number[];
  /** From 0 to 1, in the order of `passages`. */
  fits: number[];
  /** How many pages meet it, a weak wording counting for less. */
  pages: number;
}

/** Counts occurrences by passage. Its arrays are reused, as making them anew would be most of a search's time. */
export class Tally {
  private readonly counts: Float32Array;
  private readonly strengths: Float32Array;
  private readonly pageStrengths: Float32Array;

  constructor(mostPassages: number, private readonly usualLength: number) {
    this.counts = new Float32Array(mostPassages);
    this.strengths = new Float32Array(mostPassages);
    this.pageStrengths = new Float32Array(mostPassages);
  }

  fits(segment: Segment, occurrences: Occurrences[]): Fits {
    const { counts, strengths, pageStrengths } = this;
    const { lengths, pageOrdinals } = segment.columns;
    const passages = this.count(segment, occurrences);
    let pages = 0;
    pageStrengths.fill(0, 0, segment.pageCount);

    const fits = passages.map(number => {
      const count = counts[number] ?? 0;
      const strength = strengths[number] ?? 0;
      const page = pageOrdinals[number] ?? 0;
      const soFar = pageStrengths[page] ?? 0;
      if (strength > soFar) {
        pages += strength * strength - soFar * soFar;
        pageStrengths[page] = strength;
      }
      counts[number] = 0;
      const relativeLength = (lengths[number] ?? 0) / this.usualLength;
      return (
        (strength * count) /
        (count +
          SATURATION * (1 - LENGTH_EFFECT + LENGTH_EFFECT * relativeLength))
      );
    });
    return { passages, fits, pages };
  }

  /** Occurrences come strongest first, so a passage's first one gives its strength. */
  private count({ columns }: Segment, occurrences: Occurrences[]): number[] {
    const { counts, strengths } = this;
    const { passageNumbers, headingStarts } = columns;
    const passages: number[] = [];
    for (const { wording, positions } of occurrences) {
      for (let at = 0; at < positions.length; at++) {
        const position = positions[at] ?? 0;
        const number = passageNumbers[position] ?? 0;
        const count = counts[number] ?? 0;
        if (count === 0) {
          passages.push(number);
          strengths[number] = wording.strength;
        }
        counts[number] =
          count +
          (position < (headingStarts[number] ?? 0) ? OUTER_HEADING_WEIGHT : 1);
      }
    }
    return passages;
  }
}
