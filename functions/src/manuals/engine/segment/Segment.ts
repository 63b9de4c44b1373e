import type { Passage } from '@models/manuals/Passage';
import type { Language } from '@server/manuals/engine/text/languages';
import { type Columns, columnsOf } from './columns';
import {
  PASSAGES_PER_BUNDLE,
  type PassageSpan,
  type SegmentIndex,
  unpackBundle,
  unpackSegment,
} from './format';
import { Lexicon } from './Lexicon';
import { Postings } from './Postings';

const NOWHERE = new Uint32Array();
const PAGE_REACH = 24;

function noSuchPassage(number: number): never {
  throw new RangeError(`The source has no passage ${number}.`);
}

/** The opened index of one source. Its passages stay compressed until they are quoted. */
export class Segment {
  readonly columns: Columns;
  readonly spans: PassageSpan[];
  readonly languages: Language[];
  readonly pageCount: number;
  readonly lexicon: Lexicon;
  private readonly ids: Map<string, number>;
  private readonly postings: Postings;
  private readonly terms: string[];
  private readonly stream: Uint32Array;
  /** Held weakly: they last while a question is answered, and are not kept beyond need. */
  private readonly unpacked: WeakRef<Passage[]>[] = [];

  constructor(index: SegmentIndex, private readonly bundles: Uint8Array[]) {
    this.terms = index.terms;
    this.stream = new Uint32Array(index.stream);
    this.spans = index.spans;
    this.languages = [...new Set(this.spans.map(span => span.language))];
    this.pageCount = new Set(this.spans.map(span => span.page)).size;
    this.lexicon = new Lexicon(index.terms, index.spellings);
    this.ids = new Map(this.terms.map((term, id) => [term, id]));
    this.postings = new Postings(this.stream, this.terms.length);
    this.columns = columnsOf(this.spans);
  }

  get termCount(): number {
    return this.stream.length;
  }

  get passageCount(): number {
    return this.spans.length;
  }

  /** Throws a RangeError where the source has no such passage. */
  passage(number: number): Passage {
    const at = Math.floor(number / PASSAGES_PER_BUNDLE);
    const passages =
      this.unpacked[at]?.deref() ??
      unpackBundle(this.bundles[at] ?? noSuchPassage(number));
    this.unpacked[at] = new WeakRef(passages);
    return passages[number % PASSAGES_PER_BUNDLE] ?? noSuchPassage(number);
  }

  span(number: number): PassageSpan {
    return this.spans[number] ?? noSuchPassage(number);
  }

  /** The passages that share a page with this one. A long article is all one page, so the reach is bounded. */
  pageAround(number: number): { first: number; last: number } {
    const { page } = this.span(number);
    const edge = (step: number): number => {
      let reach = 0;
      while (
        reach < PAGE_REACH &&
        this.spans[number + (reach + 1) * step]?.page === page
      ) {
        reach++;
      }
      return number + reach * step;
    };
    return { first: edge(-1), last: edge(1) };
  }

  /** True where the previous passage has other headings, or there is none. */
  isSectionStart(number: number): boolean {
    const getHeadingKey = (span: PassageSpan | undefined): string | undefined =>
      span && this.stream.subarray(span.start, span.headersStart).join();
    return (
      getHeadingKey(this.spans[number - 1]) !== getHeadingKey(this.span(number))
    );
  }

  termsBetween(start: number, end: number): string[] {
    const terms: string[] = [];
    for (let position = start; position < end; position++) {
      terms.push(this.terms[this.stream[position] ?? 0] ?? '');
    }
    return terms;
  }

  count(term: string): number {
    const id = this.ids.get(term);
    return id === undefined ? 0 : this.postings.of(id).length;
  }

  /** The stream positions at which these terms follow one another, in rising order. */
  find(terms: string[]): Uint32Array {
    const firstId = this.ids.get(terms[0] ?? '');
    if (firstId === undefined) {
      return NOWHERE;
    }
    return terms.length === 1
      ? this.postings.of(firstId)
      : this.findPhrase(terms);
  }

  private findPhrase(terms: string[]): Uint32Array {
    const ids = terms
      .map(term => this.ids.get(term))
      .filter(id => id !== undefined);
    if (ids.length < terms.length) {
      return NOWHERE;
    }
    const lists = ids.map(id => this.postings.of(id));
    const rarest = lists.reduce((a, b) => (b.length < a.length ? b : a));
    const offset = lists.indexOf(rarest);
    const starts: number[] = [];
    for (const position of rarest) {
      if (this.holdsAt(ids, position - offset)) {
        starts.push(position - offset);
      }
    }
    return starts.length > 0 ? new Uint32Array(starts) : NOWHERE;
  }

  private holdsAt(ids: number[], start: number): boolean {
    return ids.every((id, offset) => this.stream[start + offset] === id);
  }
}

/** Throws a SegmentVersionError for bytes that another release built. */
export function openSegment(bytes: Uint8Array): Segment {
  const { index, bundles } = unpackSegment(bytes);
  return new Segment(index, bundles);
}
