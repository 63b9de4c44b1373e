import type { PassageSpan } from './format';

/** What a search looks up for every occurrence of a word, laid out flat for speed. */
export interface Columns {
  /** By stream position. The others are by passage number. */
  passageNumbers: Uint32Array;
  headingStarts: Uint32Array;
  lengths: Uint32Array;
  /** Counts the pages that have passages, from 0. */
  pageOrdinals: Uint32Array;
}

export function columnsOf(spans: PassageSpan[]): Columns {
  const passageNumbers = new Uint32Array(spans.at(-1)?.end ?? 0);
  spans.forEach(({ start, end }, number) =>
    passageNumbers.fill(number, start, end),
  );
  const pages = [...new Set(spans.map(span => span.page))];
  const ordinals = new Map(pages.map((page, ordinal) => [page, ordinal]));
  return {
    passageNumbers,
    headingStarts: new Uint32Array(spans.map(span => span.headingStart)),
    lengths: new Uint32Array(spans.map(span => span.end - span.start)),
    pageOrdinals: new Uint32Array(
      spans.map(span => ordinals.get(span.page) ?? 0),
    ),
  };
}
