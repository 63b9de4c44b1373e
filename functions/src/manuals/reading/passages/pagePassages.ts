import type { Passage } from '@models/manuals/Passage';
import { around, overlapX, type Rect } from '../geometry';
import type { Typesetting } from '../layout/paragraphs';
import { lastOf, runsOf } from '../lists';
import { recordsOf, type OpenTable } from '../tables/records';
import {
  noticeDrafts,
  rowDrafts,
  stepDrafts,
  textDrafts,
  type Draft,
} from './drafts';
import { headingOf, withHeading, type Heading } from './headings';
import type { Part, Prose } from './parts';

/** The section that is being read; it goes on from page to page. */
export interface OpenSection {
  headings: Heading[];
  /** Its latest safety notices. */
  warnings: string[];
  table: OpenTable | null;
  caption: string | null;
}

export interface SectionPassage
  extends Pick<Passage, 'kind' | 'headings' | 'text' | 'cells' | 'warnings'> {
  areas: Rect[];
}

const MAX_WARNINGS = 3;
const PROSE_DRAFTS = {
  notice: noticeDrafts,
  steps: stepDrafts,
  text: textDrafts,
};

export const sectionUnder = (headings: Heading[]): OpenSection => ({
  headings,
  warnings: [],
  table: null,
  caption: null,
});

/** The numbers and letters that point at the parts of a drawing do not. */
const saysSomething = ({ text, cells }: Draft): boolean =>
  /\p{L}[\p{L}\d]|\p{Lo}|\d[\d.,]\d|\d ?\p{L}/u.test(text) ||
  cells.some(cell => cell.header);

const warningsIn = (part: Part | undefined): string[] =>
  part?.role === 'notice'
    ? noticeDrafts(part.paragraphs).map(draft => draft.text)
    : [];

/** Steps take every notice of their section so far; other passages only those next to them. */
function warningsFor(
  parts: Part[],
  index: number,
  section: OpenSection,
): { opening: string[]; closing: string[] } {
  const closing = warningsIn(parts[index + 1]);
  const opening =
    parts[index]?.role === 'steps'
      ? section.warnings
      : warningsIn(parts[index - 1]);
  return parts[index]?.role === 'notice'
    ? { opening: [], closing: [] }
    : { opening, closing };
}

/** One highlight for paragraphs that stand directly under each other. */
const joinedAreas = (areas: Rect[]): Rect[] =>
  runsOf(areas, (area, open) => {
    const above = lastOf(open);
    return overlapX(area, above) <= 0 || Math.abs(area.top - above.bottom) > 10;
  }).map(around);

/** A heading with nothing under it on its page, such as the title of a drawing, would otherwise not be found. */
function isEmptyHeading(
  path: Heading[],
  following: Part[],
  bodySize: number,
): boolean {
  const end = following.findIndex(part => part.role !== 'heading');
  const headings = following.slice(0, end < 0 ? undefined : end) as Prose[];
  const later = headings.reduce(
    (open, { paragraphs }) =>
      withHeading(open, headingOf(paragraphs[0], bodySize)),
    path,
  );
  return (
    following.length === 0 || !later.some(heading => heading === path.at(-1))
  );
}

export function passagesOf(
  parts: Part[],
  before: OpenSection,
  typesetting: Typesetting,
): { passages: SectionPassage[]; section: OpenSection } {
  let section = before;

  function draftsOf(part: Part, index: number): Draft[] {
    if (part.role === 'table') {
      const { records, open } = recordsOf(
        part.table,
        section.table,
        typesetting,
      );
      const sameHeader = open.titles.join() === section.table?.titles.join();
      const caption = part.caption ?? (sameHeader ? section.caption : null);
      section = { ...section, table: open, caption };
      return records.flatMap(record => rowDrafts(record, caption));
    }
    if (part.role === 'heading') {
      const headings = withHeading(
        section.headings,
        headingOf(part.paragraphs[0], typesetting.bodySize),
      );
      const repeated =
        index === 0 && headings.at(-1)?.text === section.headings.at(-1)?.text;
      section = repeated ? section : sectionUnder(headings);
      return isEmptyHeading(
        headings,
        parts.slice(index + 1),
        typesetting.bodySize,
      )
        ? textDrafts(part.paragraphs)
        : [];
    }
    const drafts = PROSE_DRAFTS[part.role](part.paragraphs);
    // A footnote may stand between a table's parts, but not at the top of the page.
    const endsTable =
      index < parts.length - 1 && drafts.some(draft => draft.text.length > 80);
    section = {
      ...section,
      warnings: [...section.warnings, ...warningsIn(part)].slice(-MAX_WARNINGS),
      table: endsTable ? null : section.table,
    };
    return drafts;
  }

  const passages = parts.flatMap((part, index) => {
    const drafts = draftsOf(part, index).filter(saysSomething);
    const { opening, closing } = warningsFor(parts, index, section);
    const path = section.headings.map(heading => heading.text);
    const throughout = part.role !== 'text';
    return drafts.map(({ kind, text, cells, labels, areas }, position) => ({
      kind,
      headings: [...path, ...labels],
      text,
      cells,
      warnings: [
        ...new Set([
          ...(throughout || position === 0 ? opening : []),
          ...(part.role === 'steps' || position === drafts.length - 1
            ? closing
            : []),
        ]),
      ],
      areas: kind === 'row' ? areas : joinedAreas(areas),
    }));
  });
  return { passages, section };
}
