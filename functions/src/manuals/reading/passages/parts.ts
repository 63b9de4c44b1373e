import type { Block } from '../layout/blocks';
import type { Paragraph, Typesetting } from '../layout/paragraphs';
import { lastOf, runsOf, type Run } from '../lists';
import { isTable, type Table } from '../tables/table';
import {
  afterSignalWord,
  SENTENCE_END,
  startsListItem,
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

/** "Table 3: Fuses" above or below a table, or else a short label directly on top of it. */
function captionOf(
  table: Table,
  neighbours: (Block | undefined)[],
): string | null {
  const distance = (block: Paragraph) =>
    Math.max(block.top - table.bottom, table.top - block.bottom) / block.size;
  const near = neighbours
    .filter(
      (block): block is Paragraph =>
        block !== undefined && !isTable(block) && distance(block) < 4,
    )
    .sort((a, b) => distance(a) - distance(b));
  const isLabel = (block: Paragraph) =>
    block.top < table.top &&
    distance(block) < 3 &&
    /^\p{L}.{2,80}[:：]$/u.test(block.text) &&
    !startsNotice(block);
  return (
    (
      near.find(({ text }) => TABLE_CAPTION.test(text) && text.length < 140) ??
      near.find(isLabel)
    )?.text ?? null
  );
}

/** The second line of a title that was broken by hand. */
const continuesTitle = (
  line: Paragraph,
  [title]: Run<Paragraph>,
  bodySize: number,
): boolean =>
  line.gapAbove < 0.5 &&
  (line.text.startsWith('(') ||
    (Math.abs(line.size - title.size) < 0.1 &&
      line.size > 1.2 * bodySize &&
      !/^\d/.test(line.text)));

function plainParts(
  blocks: Block[],
  headings: Set<Block>,
  { rules, bodySize }: Typesetting,
): Part[] {
  const parts: Part[] = [];
  blocks.forEach((block, index) => {
    const open = parts.at(-1);
    if (isTable(block)) {
      parts.push({
        role: 'table',
        table: block,
        caption: captionOf(
          block,
          [blocks[index - 1], blocks[index + 1]].filter(
            other => other && !headings.has(other),
          ),
        ),
      });
    } else if (
      open?.role === 'notice' &&
      continuesNotice(block, open.paragraphs, headings.has(block), rules)
    ) {
      open.paragraphs.push(block);
    } else if (
      open?.role === 'heading' &&
      headings.has(block) &&
      continuesTitle(block, open.paragraphs, bodySize)
    ) {
      open.paragraphs = [
        {
          ...open.paragraphs[0],
          text: `${open.paragraphs[0].text} ${block.text}`,
        },
      ];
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
  let latest = first;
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
    const number = paragraph.step;
    const indented = paragraph.left > latest.left + 0.5 * latest.size;
    if (number === (latest.step ?? 0) + 1) {
      latest = paragraph;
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

/** A single numbered line is a step only if it is a sentence; footnotes and labels are numbered too. */
function isProcedure(parts: Part[]): boolean {
  const steps = parts
    .flatMap(part => textOf(part) ?? [])
    .filter(({ step }) => step !== null);
  return (
    steps.length > 1 ||
    steps.some(({ text }) => SENTENCE_END.test(text) && text.length > 15)
  );
}

/** Gathers each procedure into one part, after the notices that stood among its steps. */
function withProcedures(parts: Part[]): Part[] {
  const gathered: Part[] = [];
  for (let index = 0; index < parts.length; ) {
    const first = textOf(parts[index]);
    const end =
      first && first.step !== null
        ? endOfProcedure(parts, index, first)
        : index;
    if (!first || !isProcedure(parts.slice(index, end))) {
      gathered.push(parts[index++] as Part);
      continue;
    }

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

export function partsOf(
  blocks: Block[],
  headings: Set<Block>,
  typesetting: Typesetting,
): Part[] {
  const parts = withProcedures(plainParts(blocks, headings, typesetting));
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
