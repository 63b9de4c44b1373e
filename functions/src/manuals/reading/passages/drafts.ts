import type { Passage, TableCell } from '@models/manuals/Passage';
import type { Rect } from '../geometry';
import type { Paragraph } from '../layout/paragraphs';
import { bestOf, lastOf, runsOf } from '../lists';
import type { TableRecord } from '../tables/records';
import {
  FIELD_LABEL,
  FIGURE_CAPTION,
  LABELLED_VALUE,
  NOTE_LABEL,
  startsListItem,
} from '../vocabulary';
import {
  cutText,
  lengthOf,
  MAX_PASSAGE,
  packed,
  piecesOf,
  type Piece,
} from './sizing';

/** A passage before it is given its page and section. */
export interface Draft extends Pick<Passage, 'kind' | 'text' | 'cells'> {
  /** Headings below those of its section: a table's caption, the label of a group of rows. */
  labels: string[];
  areas: Rect[];
}

/** Paragraphs are gathered until they say enough to stand alone. */
const MIN_PASSAGE = 220;
/** A procedure may run a little over rather than be parted. */
const MAX_WHOLE_PROCEDURE = 1000;

const draftOf = (kind: Draft['kind'], pieces: Piece[]): Draft => ({
  kind,
  text: pieces.map(piece => piece.text).join('\n'),
  cells: [],
  labels: [],
  areas: pieces.map(piece => piece.area),
});

const quotable = (paragraphs: Paragraph[]): Piece[][] =>
  packed(
    paragraphs.flatMap(piecesOf),
    piece => piece.text.length + 1,
    MAX_PASSAGE,
  );

export const noticeDrafts = (paragraphs: Paragraph[]): Draft[] =>
  quotable(paragraphs).map(pieces => draftOf('warning', pieces));

const isBareFigureLabel = (text: string): boolean =>
  FIGURE_CAPTION.test(text) && !/\p{L}/u.test(text.replace(FIGURE_CAPTION, ''));

function proseDrafts(paragraphs: Paragraph[]): Draft[] {
  const thoughts = runsOf(
    paragraphs.filter(({ text }) => !isBareFigureLabel(text)),
    (paragraph, open) => {
      const before = lastOf(open).text;
      const announced = [/[:：]$/, NOTE_LABEL, FIELD_LABEL].some(pattern =>
        pattern.test(before),
      );
      return (
        !announced &&
        (paragraph.ruledOff ||
          !(startsListItem(paragraph.text) || paragraph.gapAbove < 0.35))
      );
    },
  );
  const groups = runsOf(thoughts, (thought, open) => {
    const gathered = lengthOf(open.flat());
    const ruledOff = thought[0].ruledOff && gathered > 20;
    return (
      ruledOff ||
      gathered + lengthOf(thought) > MAX_PASSAGE ||
      (gathered >= MIN_PASSAGE && lengthOf(thought) > 100)
    );
  });
  return groups
    .flatMap(group => quotable(group.flat()))
    .map(pieces => draftOf('text', pieces));
}

function valueDrafts(paragraph: Paragraph): Draft[] {
  const cells =
    LABELLED_VALUE.exec(paragraph.text)
      ?.slice(1)
      .map(text => ({ header: '', text })) ?? [];
  return rowDrafts({ cells, group: null, areas: [paragraph] }, null);
}

/** Running text, in which three or more lines like "Weight: 75 kg" are the rows of a list. */
export function textDrafts(paragraphs: Paragraph[]): Draft[] {
  const isValue = ({ text }: Paragraph) =>
    text.length < MAX_PASSAGE / 2 && LABELLED_VALUE.test(text);
  const listed = new Set(
    runsOf(
      paragraphs,
      (paragraph, [first]) => !isValue(paragraph) || !isValue(first),
    )
      .filter(run => run.length > 2)
      .flat(),
  );
  return runsOf(
    paragraphs,
    (paragraph, [first]) => listed.has(paragraph) !== listed.has(first),
  ).flatMap(run =>
    listed.has(run[0]) ? run.flatMap(valueDrafts) : proseDrafts(run),
  );
}

export function stepDrafts(paragraphs: Paragraph[]): Draft[] {
  const isStep = (paragraph: Paragraph) => paragraph.step !== null;
  const steps = runsOf(
    paragraphs,
    (paragraph, open) => isStep(paragraph) && open.some(isStep),
  ).flatMap(quotable);
  const limit =
    lengthOf(paragraphs) <= MAX_WHOLE_PROCEDURE
      ? MAX_WHOLE_PROCEDURE
      : MAX_PASSAGE;
  return packed(steps, lengthOf, limit).map(group =>
    draftOf('steps', group.flat()),
  );
}

function rowText(cells: TableCell[]): string {
  if (cells.some(cell => cell.header)) {
    return cells
      .map(({ header, text }) => (header ? `${header}: ${text}` : text))
      .join('\n');
  }
  const [key = '', ...values] = cells.map(cell => cell.text);
  return values.length
    ? `${key.replace(/\s*[:：]$/, '')}: ${values
        .join(' ')
        .replace(/^[:：]\s*/, '')}`
    : key;
}

/** A row too long to quote is cut in its longest cell, and each part repeats the others. */
export function rowDrafts(
  { cells, group, areas }: TableRecord,
  caption: string | null,
): Draft[] {
  const longest = bestOf(cells, cell => cell.text.length);
  if (!longest) {
    return [];
  }
  const room = Math.max(
    MAX_PASSAGE / 2,
    MAX_PASSAGE - rowText(cells).length + longest.text.length,
  );
  const labels = [caption, group].flatMap(
    label => label?.replace(/\s*[:：]$/, '') ?? [],
  );
  return cutText(longest.text, room).map(text => {
    const part = cells.map(cell =>
      cell === longest ? { header: cell.header, text } : cell,
    );
    const isRow = cells.length > 1 || longest.header !== '';
    return {
      kind: isRow ? 'row' : 'text',
      text: rowText(part),
      cells: isRow ? part : [],
      labels,
      areas,
    };
  });
}
