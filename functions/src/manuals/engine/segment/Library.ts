import type { Language } from '@server/manuals/engine/text/languages';
import type { Segment } from './Segment';

/** A document or article that the asker may see. */
export interface Source {
  id: string;
  title: string;
  segment: Segment;
}

/** The sources of one question taken together. Every statistic comes from here, so none leaks from others. */
export class Library {
  readonly segments: Segment[];
  readonly languages: Language[];

  constructor(readonly sources: Source[]) {
    this.segments = sources.map(source => source.segment);
    this.languages = [
      ...new Set(this.segments.flatMap(segment => segment.languages)),
    ];
  }

  total(measure: (segment: Segment) => number): number {
    return this.segments.reduce((sum, segment) => sum + measure(segment), 0);
  }

  has(terms: string[]): boolean {
    return this.segments.some(segment => segment.find(terms).length > 0);
  }

  count(term: string): number {
    return this.total(segment => segment.count(term));
  }
}
