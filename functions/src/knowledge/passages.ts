import { compact, difference, uniq } from 'es-toolkit';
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

const PROBLEM_HEADING =
  /^(?:problema?|problème|symptoms?|symptome|symptômes?|síntomas?|sintom[oi]|fehlerbild)\s?:?$/i;
const SOLUTION_HEADING =
  /^(?:solution|solución|soluzione|remedy|remède|remedio|rimedio|lösung|abhilfe)\s?:?$/i;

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

function splitSection({ heading, blocks }: TextSection): Chunk[] {
  if (blocks.length === 0) {
    return [{ kind: 'text', text: heading ?? '' }];
  }
  const content = blocks.filter(block => !isWarning(block));
  return runsOf(content, startsNewRun).flatMap(splitRun);
}

/** Maps each non-empty "Solution" section to the nearest "Problem" section before it. */
function pairSolutions(sections: TextSection[]): Map<TextSection, TextSection> {
  const problemBySolution = new Map<TextSection, TextSection>();
  let problem: TextSection | undefined;
  for (const section of sections) {
    const heading = section.heading ?? '';
    if (PROBLEM_HEADING.test(heading)) {
      problem = section;
    } else if (
      problem &&
      SOLUTION_HEADING.test(heading) &&
      section.blocks.length > 0
    ) {
      problemBySolution.set(section, problem);
    }
  }
  return problemBySolution;
}

const toPassage = (
  chunk: Chunk,
  headings: string[],
  warnings: string[],
): Passage => ({
  ...chunk,
  headings,
  warnings,
  page: 1,
  printedPage: null,
  cells: [],
  boxes: [],
  ocr: false,
});

/**
 * Converts an article to the answer engine's input. A problem's text is indexed as a heading of its
 * solution, so that a question about the symptom is answered with the solution.
 */
export function buildPassages({
  title,
  body,
}: Pick<ArticleFields, 'title' | 'body'>): Passage[] {
  const sections = parseSections(body);
  const globalWarnings = sections.filter(hasGlobalScope).flatMap(listWarnings);
  const problemBySolution = pairSolutions(sections);

  function listHeadings(section: TextSection): string[] {
    const problemBlocks = problemBySolution.get(section)?.blocks ?? [];
    const symptoms = problemBlocks
      .filter(block => !isWarning(block))
      .map(({ text }) => text);
    return compact([title, ...symptoms, section.heading]);
  }

  const contentPassages = difference(sections, [
    ...problemBySolution.values(),
  ]).flatMap(section => {
    const warnings = uniq([...globalWarnings, ...listWarnings(section)]);
    return splitSection(section).map(chunk =>
      toPassage(chunk, listHeadings(section), warnings),
    );
  });
  const warningPassages = sections.flatMap(section =>
    listWarnings(section).map(text =>
      toPassage({ kind: 'warning', text }, listHeadings(section), []),
    ),
  );
  // Warnings come last, because a pinned article that matches no term answers with passage 0.
  return [...contentPassages, ...warningPassages];
}
