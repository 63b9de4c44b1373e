import { languageOfTerm } from '@server/manuals/engine/text/terms';
import {
  type Language,
  perLanguage,
} from '@server/manuals/engine/text/languages';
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
  readonly pageCount: number;
  private readonly byLanguage = perLanguage(language =>
    this.segments.filter(segment => segment.languages.includes(language)),
  );

  constructor(readonly sources: Source[]) {
    this.segments = sources.map(source => source.segment);
    this.languages = [
      ...new Set(this.segments.flatMap(segment => segment.languages)),
    ];
    this.pageCount = this.total(segment => segment.pageCount);
  }

  /** The segments in which a term can be at all. */
  segmentsFor(term = ''): Segment[] {
    const language = languageOfTerm(term);
    return language ? this.byLanguage(language) : this.segments;
  }

  total(measure: (segment: Segment) => number): number {
    return this.segments.reduce((sum, segment) => sum + measure(segment), 0);
  }

  has(terms: string[]): boolean {
    return this.segmentsFor(terms[0]).some(
      segment => segment.find(terms).length > 0,
    );
  }

  hasTerm(term: string): boolean {
    return this.segmentsFor(term).some(segment => segment.count(term) > 0);
  }

  count(term: string): number {
    return this.total(segment => segment.count(term));
  }
}
