import type { Passage } from '@models/manuals/Passage';
import { blocksOf } from './layout/blocks';
import { bodyTypeOf, withPageCounted, type TypeUse } from './layout/bodyType';
import { listingPhrases } from './layout/contents';
import { lineJoiner } from './layout/lineJoining';
import {
  bodyPhrases,
  marginsOf,
  sidewaysPhrases,
  type PageMargins,
} from './layout/margins';
import { printedPageOf } from './layout/printedPage';
import type { Sheet } from './layout/sheet';
import { pageBox } from './pageBox';
import { headingsAmong } from './passages/headings';
import {
  passagesOf,
  sectionUnder,
  type OpenSection,
} from './passages/pagePassages';
import { partsOf, type Part } from './passages/parts';

/** How many pages on either side are compared to find running heads and page numbers. */
export const NEARBY_PAGES = 2;

/** What the pages read so far tell about the next one. */
export interface LayoutMemory {
  section: OpenSection;
  margins: PageMargins[];
  types: TypeUse[];
  /** The last page held a table of contents or an index. */
  inListing: boolean;
}

export const FRESH_MEMORY: LayoutMemory = {
  section: sectionUnder([]),
  margins: [],
  types: [],
  inListing: false,
};

/** In points. */
const COVER_TITLE_SIZE = 19;

/** The section that the page goes on with. The cover's titles, and whatever precedes the contents, open none. */
function sectionBefore(
  page: number,
  parts: Part[],
  hasListing: boolean,
  open: OpenSection,
): OpenSection {
  const afterCover =
    page === 2 &&
    (!parts[0] ||
      parts[0].role === 'heading' ||
      open.headings.some(({ rank }) => rank > COVER_TITLE_SIZE));
  if (hasListing) {
    return sectionUnder([]);
  }
  return afterCover
    ? { ...open, headings: open.headings.filter(heading => heading.number) }
    : open;
}

export function readSheet(
  sheet: Sheet,
  label: string | null,
  ahead: Sheet[],
  memory: LayoutMemory,
): { passages: Passage[]; memory: LayoutMemory } {
  const { page, content, rules } = sheet;
  const types = withPageCounted(memory.types, sheet.phrases);
  const bodyType = bodyTypeOf(types);
  const margins = marginsOf(sheet);
  const nearby = [...memory.margins, ...ahead.map(marginsOf)].filter(
    other => other.marks.length > 0,
  );
  const printedPage = printedPageOf(margins, nearby, label);

  const body = bodyPhrases(sheet, nearby, bodyType.size);
  const listing = new Set(
    listingPhrases(body, sheet.phrases, memory.inListing),
  );
  const sideways = sidewaysPhrases(sheet, bodyType.size);
  const typesetting = {
    rules,
    bodySize: bodyType.size,
    joinLines: lineJoiner(content.words),
  };
  const blocks = blocksOf(
    body.filter(phrase => !listing.has(phrase)),
    sideways,
    typesetting,
  );
  const parts = partsOf(blocks, headingsAmong(blocks, bodyType), typesetting);
  const before = sectionBefore(page, parts, listing.size > 0, memory.section);
  const { passages, section } = passagesOf(parts, before, typesetting);

  return {
    passages: passages.map(
      ({ kind, headings, text, cells, warnings, areas }) => ({
        kind,
        page,
        printedPage,
        headings,
        text,
        cells,
        warnings,
        boxes: areas.map(area => pageBox(area, content)),
        ocr: content.ocr,
      }),
    ),
    memory: {
      section,
      margins: [...memory.margins, margins].slice(-NEARBY_PAGES),
      types,
      inListing: listing.size > 0,
    },
  };
}
