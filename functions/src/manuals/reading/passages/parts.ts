import type { Block } from '../layout/blocks';
import type { Paragraph } from '../layout/paragraphs';
import { lastOf, runsOf, type Run } from '../lists';
import { isTable, type Table } from '../tables/table';
import {
  afterSignalWord,
  startsListItem,
  stepNumber,
  TABLE_CAPTION,
} from '../vocabulary';
import { continuesNotice, startsNotice } from './notices';
import { lengthOf, MAX_PASSAGE } from './sizing';

export interface Prose {
  role: 'heading' | 'notice' | 'steps' | 'text';
  paragraphs: Run<Paragraph>;
}

/** What a stretch of the page is for. */
export type Part =
  | Prose
  | { role: 'table'; table: Table; caption: string | null };

function captionOf(
  table: Table,
  neighbours: (Block | undefined)[],
): string | null {
  const distance = (block: Block) =>
    Math.max(block.top - table.bottom, table.top - block.bottom);
  const captions = neighbours.filter(
    (block): block is Paragraph =>
      block !== undefined &&
      !isTable(block) &&
      TABLE_CAPTION.test(block.text) &&
      block.text.length < 140 &&
      distance(block) < 4 * block.size,
  );
  return captions.sort((a, b) => distance(a) - distance(b))[0]?.text ?? null;
}

function plainParts(blocks: Block[], headings: Set<Block>): Part[] {
  const parts: Part[] = [];
  blocks.forEach((block, index) => {
    const open = parts.at(-1);
    if (isTable(block)) {
      parts.push({
        role: 'table',
        table: block,
        caption: captionOf(block, [blocks[index - 1], blocks[index + 1]]),
      });
    } else if (
      open?.role === 'notice' &&
      continuesNotice(block, open.paragraphs, headings.has(block))
    ) {
      open.paragraphs.push(block);
    } else if (headings.has(block)) {
      parts.push({ role: 'heading', paragraphs: [block] });
    } else {
      parts.push({
        role: startsNotice(block) ? 'notice' : 'text',
        paragraphs: [block],
      });
    }
  });
  const captions = parts.map(part => part.role === 'table' && part.caption);
  const saysNothing = ({ paragraphs: [{ text }, second] }: Prose) =>
    !second && (captions.includes(text) || afterSignalWord(text) === '');
  return parts.filter(part => part.role === 'table' || !saysNothing(part));
}

const textOf = (part: Part | undefined): Paragraph | null =>
  part?.role === 'text' ? part.paragraphs[0] : null;

/** The index after the procedure that begins at `start`: its steps, and whatever stands between or hangs under them. */
function endOfProcedure(
  parts: Part[],
  start: number,
  first: Paragraph,
): number {
  let step = first;
  let end = start + 1;
  let between: Paragraph[] = [];
  for (
    let index = end;
    index < parts.length && lengthOf(between) < MAX_PASSAGE;
    index++
  ) {
    const paragraph = textOf(parts[index]);
    if (!paragraph) {
      if (parts[index]?.role === 'notice') {
        continue;
      }
      break;
    }
    const number = stepNumber(paragraph.text);
    const indented = paragraph.left > step.left + 0.5 * step.size;
    if (number === (stepNumber(step.text) ?? 0) + 1) {
      step = paragraph;
      between = [];
      end = index + 1;
    } else if (number !== null && !indented) {
      break;
    } else if (
      end === index &&
      paragraph.gapAbove < 1.5 &&
      (indented || startsListItem(paragraph.text))
    ) {
      end = index + 1;
    } else {
      between.push(paragraph);
    }
  }
  return end;
}

/** Gathers each procedure into one part, after the notices that stood among its steps. */
function withProcedures(parts: Part[]): Part[] {
  const gathered: Part[] = [];
  for (let index = 0; index < parts.length; ) {
    const first = textOf(parts[index]);
    if (!first || stepNumber(first.text) === null) {
      gathered.push(parts[index++] as Part);
      continue;
    }
    const end = endOfProcedure(parts, index, first);
    const inside = parts.slice(index + 1, end);
    const paragraphs: Run<Paragraph> = [
      first,
      ...inside.flatMap(part => textOf(part) ?? []),
    ];
    const leadIn = textOf(gathered.at(-1));
    if (leadIn && leadIn.text.length < 200 && /[:：]$/.test(leadIn.text)) {
      gathered.pop();
      paragraphs.unshift(leadIn);
    }
    gathered.push(...inside.filter(part => part.role === 'notice'), {
      role: 'steps',
      paragraphs,
    });
    index = end;
  }
  return gathered;
}

export function partsOf(blocks: Block[], headings: Set<Block>): Part[] {
  const parts = withProcedures(plainParts(blocks, headings));
  return runsOf(
    parts,
    (part, open) => part.role !== 'text' || lastOf(open).role !== 'text',
  ).map(([first, ...rest]) =>
    first.role === 'text'
      ? {
          role: 'text',
          paragraphs: [
            ...first.paragraphs,
            ...rest.flatMap(part => textOf(part) ?? []),
          ],
        }
      : first,
  );
}
