import { overlapX } from '../geometry';
import type { Block } from '../layout/blocks';
import type { TypeUse } from '../layout/bodyType';
import type { Paragraph } from '../layout/paragraphs';
import { lastOf, pairsOf } from '../lists';
import { isTable } from '../tables/table';
import {
  afterSignalWord,
  BULLET,
  CJK,
  CODE_TITLE,
  FIELD_LABEL,
  FIGURE_CAPTION,
  LABELLED_VALUE,
  NOTE_LABEL,
  SUBSECTION_TITLE,
  TABLE_CAPTION,
} from '../vocabulary';

export interface Heading {
  text: string;
  /** Its type size, with a little added or taken for weight, capitals and wording. */
  rank: number;
  /** "3.1" for section 3.1. */
  number: string | null;
  /** Clearly larger than the running text. */
  large: boolean;
}

const MAX_LENGTH = 120;
const MAX_DEPTH = 6;
const SECTION_NUMBER = /^(\d{1,2}(?:\.\d{1,2})*)\.?(?:\s+|(?=\p{L}{2}))/u;

const isCapitals = (text: string): boolean =>
  /\p{Lu}{4}/u.test(text) && !/\p{Ll}/u.test(text);

function couldBeHeading({ text, lines }: Paragraph): boolean {
  return (
    text.length <= (CJK.test(text) ? MAX_LENGTH / 2 : MAX_LENGTH) &&
    lines.length <= 3 &&
    !pairsOf(lines[0].words).some(
      ([before, word]) =>
        word.left - before.right > 4 * word.size && !/\d/.test(before.text),
    ) &&
    (/\p{L}{3}/u.test(text) || CJK.test(text)) &&
    !/[,;，。]$|\|.*\|/.test(text) &&
    !(
      LABELLED_VALUE.test(text) &&
      lines[0].words[0].bold &&
      !lastOf(lines[0].words).bold
    ) &&
    afterSignalWord(text) === null &&
    ![TABLE_CAPTION, FIGURE_CAPTION, NOTE_LABEL].some(pattern =>
      pattern.test(text),
    )
  );
}

/** Labels in drawings are bold too, but no text follows under them. */
function leadsInto(
  paragraph: Paragraph,
  next: Block | undefined,
  nextIsHeading: boolean,
): boolean {
  if (!next || next.top - paragraph.bottom > 3.5 * paragraph.size) {
    return false;
  }
  const beneath =
    overlapX(paragraph, next) > 0 ||
    next.left - paragraph.left < 12 * paragraph.size;
  return (
    beneath &&
    (isTable(next) ||
      nextIsHeading ||
      next.text.length > 25 ||
      FIELD_LABEL.test(next.text) ||
      (paragraph.bold && !next.bold))
  );
}

function isHeading(
  paragraph: Paragraph,
  next: Block | undefined,
  nextIsHeading: boolean,
  body: TypeUse,
): boolean {
  const { text, size, bold, lines, gapAbove } = paragraph;
  if (size < 0.85 * body.size || !couldBeHeading(paragraph)) {
    return false;
  }
  const following = next && !isTable(next) && !nextIsHeading ? next : null;
  const isCodeTitle = CODE_TITLE.test(text) && text.length < 50;
  // The name of a parameter often ends in an abbreviation.
  const sentence =
    !isCodeTitle &&
    /[.!]$/.test(text) &&
    (text.split(' ').length > 3 || gapAbove < 0.4);
  const larger =
    size > 1.12 * body.size &&
    !(following && following.size > 0.95 * size && following.bold === bold);
  if (larger) {
    const heads =
      /^\p{N}/u.test(text) ||
      isCodeTitle ||
      gapAbove > 3 ||
      paragraph.ruledOff ||
      leadsInto(paragraph, next, nextIsHeading);
    return heads && (!sentence || (size > 1.3 * body.size && text.length < 50));
  }
  if (
    sentence ||
    FIELD_LABEL.test(text) ||
    /^\p{Ll}+(?: |$)/u.test(text) ||
    (BULLET.test(text) && !(bold && /^[■-◿]/.test(text)))
  ) {
    return false;
  }
  if (
    SUBSECTION_TITLE.test(text) &&
    (bold || (lines.length === 1 && text.length < 60 && gapAbove > 0.5))
  ) {
    return true;
  }
  if (!leadsInto(paragraph, next, nextIsHeading)) {
    return false;
  }
  if (paragraph.step !== null) {
    return bold && following !== null && !following.bold && text.length < 50;
  }
  const ownFont = lines[0].words.every(
    word => word.font !== body.font && word.font !== following?.lines[0].font,
  );
  const setApart =
    lines.length === 1 &&
    text.length < 60 &&
    gapAbove > 0.5 &&
    !text.endsWith('.');
  return (
    bold ||
    (setApart &&
      (isCapitals(text) ||
        (ownFont &&
          following?.lines[0].font === body.font &&
          gapAbove > following.gapAbove)))
  );
}

export function headingsAmong(blocks: Block[], body: TypeUse): Set<Block> {
  const headings = new Set<Block>();
  for (let index = blocks.length - 1; index >= 0; index--) {
    const block = blocks[index] as Block;
    const next = blocks[index + 1];
    const before = blocks[index - 1];
    const inNote = before && !isTable(before) && NOTE_LABEL.test(before.text);
    if (
      !isTable(block) &&
      !(inNote && block.gapAbove < 1) &&
      isHeading(block, next, next !== undefined && headings.has(next), body)
    ) {
      headings.add(block);
    }
  }
  return headings;
}

export function headingOf(
  { text, size, bold }: Paragraph,
  bodySize: number,
): Heading {
  const rank =
    size +
    (bold ? 0.6 : 0) +
    (isCapitals(text) ? 0.3 : 0) +
    (/^(\S+ ){0,3}\p{Lu}{0,3}-?\d/u.test(text) ? 0.1 : 0) -
    (/[:：]$/.test(text) ? 0.5 : 0);
  return {
    text: text.replace(/^[•■-◿]\s*|\s*[:：]$/g, ''),
    rank: Math.round(rank * 100) / 100,
    number: SECTION_NUMBER.exec(text)?.[1] ?? null,
    large: size > 1.2 * bodySize,
  };
}

function contains(outer: Heading, inner: Heading): boolean {
  if (outer.number && inner.number?.includes('.')) {
    return inner.number.startsWith(`${outer.number.replace(/\.0$/, '')}.`);
  }
  const margin = outer.number?.includes('.') && !inner.number ? -0.25 : 0.25;
  return outer.rank > inner.rank + margin && outer.text !== inner.text;
}

/** Whether section 4.2 can stand under an unnumbered title: only if 4.1 did. Otherwise that was a stray label. */
function followsOn(path: Heading[], number: string): boolean {
  const [chapter, ...levels] = number.split('.');
  const earlier = path.find(
    heading =>
      heading.number && (levels.length === 0 || heading.number.includes('.')),
  )?.number;
  if (levels.length === 0) {
    return Boolean(earlier) || Number(chapter) < 2;
  }
  return earlier
    ? earlier.split('.')[0] === chapter
    : levels.every(level => Number(level) < 2);
}

/** The path of open headings, outermost first, once `heading` has been met. */
export function withHeading(path: Heading[], heading: Heading): Heading[] {
  const parent = path.findLastIndex(outer => contains(outer, heading));
  const outer = path.slice(0, Math.min(parent + 1, MAX_DEPTH - 1));
  const strays =
    heading.number &&
    (heading.number.includes('.') || heading.large) &&
    !followsOn(path, heading.number);
  return [
    ...outer.filter(({ text }) => !strays || /(?:^| )\p{N}/u.test(text)),
    heading,
  ];
}
