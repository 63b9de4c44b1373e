import type { Citation } from '@models/manuals/Answer';
import type { Source } from '@server/manuals/engine/segment/Library';

const LONGEST_QUOTE = 400;

export function citationOf(source: Source, passageNumber: number): Citation {
  const { page, printedPage, headings, text, boxes, ocr } =
    source.segment.passage(passageNumber);
  return {
    sourceId: source.id,
    sourceTitle: source.title,
    passageNumber,
    page,
    printedPage,
    heading: headings.at(-1) ?? null,
    quote:
      text.length > LONGEST_QUOTE
        ? text.slice(0, LONGEST_QUOTE).replace(/\s\S*$/, '')
        : text,
    boxes,
    ocr,
  };
}
