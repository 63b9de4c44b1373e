import type { Passage } from '@models/manuals/Passage';
import type { PassageSpan } from '@server/manuals/engine/segment/format';
import type { Source } from '@server/manuals/engine/segment/Library';

/** One passage of one source. */
export interface Place {
  source: Source;
  passageNumber: number;
  span: PassageSpan;
}

export const placeIn = (source: Source, passageNumber: number): Place => ({
  source,
  passageNumber,
  span: source.segment.span(passageNumber),
});

export const passageAt = ({ source, passageNumber }: Place): Passage =>
  source.segment.passage(passageNumber);

export const onSamePage = (a: Place, b: Place): boolean =>
  a.source === b.source && a.span.page === b.span.page;
