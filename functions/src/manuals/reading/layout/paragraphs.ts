import { around, overlapX, widthOf, type Rect } from '../geometry';
import { lastOf, pairsOf, quantile, runsOf, type Run } from '../lists';
import {
  afterSignalWord,
  BULLET,
  CJK,
  LABELLED_VALUE,
  SENTENCE_END,
  startsListItem,
  stepNumber,
} from '../vocabulary';
import type { JoinLines } from './lineJoining';
import { haveLikeCodes, joinPhrases, type Line, type Phrase } from './phrases';
import { isRuledOff, type Rules } from './rules';

export interface Paragraph extends Rect {
  text: string;
  lines: Run<Phrase>;
  size: number;
  bold: boolean;
  /** The white space above it, in multiples of its type size; infinite at the top of a column. */
  gapAbove: number;
  /** A rule or the edge of a box lies between it and the paragraph before. */
  ruledOff: boolean;
  /** Its number, if it is a step. */
  step: number | null;
}

export interface Typesetting {
  rules: Rules;
  bodySize: number;
  joinLines: JoinLines;
}

const gapBetween = (upper: Phrase, lower: Phrase): number =>
  (lower.top - upper.bottom) / lower.size;

/** Whether the line ended only because the next word did not fit before `edge`. */
function ranOutOfRoom(line: Phrase, next: Phrase, edge: number): boolean {
  const [word] = next.words;
  const needed = CJK.test(word.text) ? 2 * word.size : widthOf(word);
  return line.right + needed + line.size > edge;
}

/** The usual white space between the lines of one paragraph. */
function leadingOf(lines: Phrase[]): number {
  const wraps = pairsOf(lines).filter(
    ([upper, { text }]) =>
      upper.text.length > 20 &&
      !SENTENCE_END.test(upper.text) &&
      (/^\p{Ll}/u.test(text) || CJK.test(text)),
  );
  const gaps = wraps.map(([upper, lower]) => gapBetween(upper, lower));
  return gaps.length ? Math.min(quantile(gaps, 0.4), 1.3) : 0.4;
}

/** A step may also be numbered by a bare figure with a tab after it. */
function stepOf({ text, words: [first, second] }: Phrase): number | null {
  const tabbed = second && second.left - first.right > 0.6 * first.size;
  return tabbed && /^\d{1,2} [\p{Lu}\p{Lo}]/u.test(text)
    ? Number(first.text)
    : stepNumber(text);
}

/** Entries of a list without bullets: each begins with a label, or with a code of the same shape. */
function areEntries(first: Phrase, next: Phrase): boolean {
  const labelled =
    LABELLED_VALUE.test(first.text) && LABELLED_VALUE.test(next.text);
  return labelled || haveLikeCodes(first, next);
}

function startsParagraph(
  line: Phrase,
  open: Run<Phrase>,
  leading: number,
  edge: number,
): boolean {
  const before = lastOf(open);
  const brokenWord =
    /\p{Ll}-$/u.test(before.text) && /^\p{Ll}/u.test(line.text);
  if (
    gapBetween(before, line) > (brokenWord ? 1.3 : leading + 0.28) ||
    Math.abs(line.size - before.size) > 0.12 * line.size ||
    overlapX(before, line) < 0 ||
    BULLET.test(line.text) ||
    areEntries(open[0], line) ||
    afterSignalWord(before.text) === ''
  ) {
    return true;
  }
  const wrapped = ranOutOfRoom(before, line, edge);
  const finished =
    SENTENCE_END.test(before.text) || /[:;：；]$/.test(before.text);
  if (startsListItem(line.text) || stepOf(line) !== null) {
    const outdented = line.left < open[0].left + line.size;
    return (
      !wrapped ||
      finished ||
      before.bold !== line.bold ||
      (startsListItem(open[0].text) && outdented)
    );
  }
  if (/^\p{Ll}/u.test(line.text) && !finished) {
    return !wrapped && before.bold && !line.words[0].bold;
  }
  const changesWeight =
    before.bold !== line.bold &&
    (finished || lastOf(before.words).bold !== line.words[0].bold);
  return (
    !wrapped ||
    changesWeight ||
    afterSignalWord(line.text) !== null ||
    (finished && /^\d+\.\d/.test(line.text))
  );
}

export function paragraphsOf(
  block: Line[],
  { rules, joinLines }: Typesetting,
): Paragraph[] {
  const lines = block.map(line => joinPhrases(line.phrases));
  const leading = leadingOf(lines);
  // Text narrows beside a picture, so the right edge is that of the lines close by.
  const edgeAt = (index: number) =>
    around(lines.slice(Math.max(0, index - 3), index + 3)).right;
  const runs = runsOf(
    lines,
    (line, open, index) =>
      startsParagraph(line, open, leading, edgeAt(index)) ||
      isRuledOff(lastOf(open), line, rules),
  );
  return runs.map((run, index) => {
    const [first] = run;
    const before = runs[index - 1]?.at(-1);
    const { left, top, right, bottom } = around(run);
    return {
      left,
      top,
      right,
      bottom,
      text: run
        .map(line => line.text)
        .reduce((text, next) => joinLines(text, next)),
      lines: run,
      size: first.size,
      bold: run.every(line => line.bold),
      gapAbove: before ? gapBetween(before, first) : Infinity,
      ruledOff: before ? isRuledOff(before, first, rules) : false,
      step: stepOf(first),
    };
  });
}
