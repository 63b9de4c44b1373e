import { uniq } from 'es-toolkit';
import type { ArticleFields } from '@models/knowledge/Article';
import {
  formatBlock,
  parseSections,
  type TextBlock,
  type TextSection,
} from '@models/knowledge/ArticleText';
import type { Passage } from '@models/manuals/Passage';
import { type Run, runsOf } from '@server/manuals/reading/lists';
import {
  cutText,
  MAX_PASSAGE,
  packed,
} from '@server/manuals/reading/passages/sizing';

type Chunk = Pick<Passage, 'kind' | 'text'>;

const isWarning = ({ kind }: TextBlock): boolean => kind === 'warning';

const listWarnings = ({ blocks }: TextSection): string[] =>
  blocks.filter(isWarning).map(formatBlock);

/** A warning is local only under the heading of a procedure; any other applies to the whole article. */
const hasGlobalScope = ({ heading, blocks }: TextSection): boolean =>
  heading === null || blocks.every(({ kind }) => kind !== 'step');

/** A bullet continues any run. A step continues a run of steps unless it is numbered 1. */
function startsNewRun(block: TextBlock, [first]: Run<TextBlock>): boolean {
  if (block.kind === 'step') {
    return first.kind !== 'step' || block.marker === '1';
  }
  return block.kind !== 'bullet';
}

function splitRun(run: Run<TextBlock>): Chunk[] {
  const kind = run[0].kind === 'step' ? 'steps' : 'text';
  const lines = run.flatMap(block => cutText(formatBlock(block), MAX_PASSAGE));
  return packed(lines, line => line.length + 1, MAX_PASSAGE).map(group => ({
    kind,
    text: group.join('\n'),
  }));
}

function splitSection(section: TextSection): Chunk[] {
  const content = section.blocks.filter(block => !isWarning(block));
  // Warnings come last, so that one between two steps does not split the procedure.
  const chunks = [
    ...runsOf(content, startsNewRun).flatMap(splitRun),
    ...listWarnings(section).map((text): Chunk => ({ kind: 'warning', text })),
  ];
  return chunks.length > 0
    ? chunks
    : [{ kind: 'text', text: section.heading ?? '' }];
}

/** Converts an article to the answer engine's input: passages on page 1, each with its warnings. */
export function buildPassages({
  title,
  body,
}: Pick<ArticleFields, 'title' | 'body'>): Passage[] {
  const sections = parseSections(body);
  const globalWarnings = sections.filter(hasGlobalScope).flatMap(listWarnings);
  return sections.flatMap(section => {
    const warnings = uniq([...globalWarnings, ...listWarnings(section)]);
    return splitSection(section).map(chunk => ({
      ...chunk,
      page: 1,
      printedPage: null,
      headings: section.heading ? [title, section.heading] : [title],
      cells: [],
      warnings: chunk.kind === 'warning' ? [] : warnings,
      boxes: [],
      ocr: false,
    }));
  });
}
