import { around, middleX, overlapX, widthOf } from '../geometry';
import type { Typesetting } from '../layout/paragraphs';
import type { Line } from '../layout/phrases';
import { isRuledOff, type Rules } from '../layout/rules';
import { bestOf, countOf, lastOf, pairsOf, shareOf, type Run } from '../lists';
import {
  afterSignalWord,
  FIGURE_CAPTION,
  SENTENCE_END,
  SUBSECTION_TITLE,
  TABLE_CAPTION,
} from '../vocabulary';
import { rowsOf } from './rowBreaks';
import { phrasesIn, type Row, type Table } from './table';

/** Labels of groups and the like that may stand between two rows. */
const MAX_LOOSE_LINES = 4;
const RECENT_ROWS = 4;
const MAX_COLUMNS = 24;
const MAX_EDGES = 200;

const hasGaps = (line: Line): boolean => line.phrases.length > 1;

const gapsIn = (line: Line) =>
  pairsOf(line.phrases).map(([before, after]) => ({
    from: before.right,
    to: after.left,
  }));

const crosses = (line: Line, x: number): boolean =>
  line.phrases.some(phrase => phrase.left < x && phrase.right > x);

/** The left edges of columns: the fewest positions that explain the lines' gaps and cut through little text. */
function columnsOf(lines: Line[]): number[] {
  const gapped = lines.filter(hasGaps);
  let gaps = gapped.flatMap(gapsIn);
  const explainedBy = (x: number) =>
    countOf(gaps, gap => gap.from <= x && x <= gap.to);
  const candidates = [...new Set(gaps.map(gap => Math.floor(gap.to - 0.5)))]
    .slice(0, MAX_EDGES)
    .map(x => ({
      x,
      cuts:
        countOf(gapped, line => crosses(line, x)) +
        0.1 * countOf(lines, line => crosses(line, x)),
    }));
  const columns = [around(lines).left];
  while (columns.length < MAX_COLUMNS) {
    const best = bestOf(
      candidates,
      ({ x, cuts }) => explainedBy(x) - 1.5 * cuts,
    );
    if (!best || explainedBy(best.x) <= 1.5 * best.cuts) {
      break;
    }
    columns.push(best.x);
    gaps = gaps.filter(gap => gap.from > best.x || gap.to < best.x);
  }
  return columns.sort((a, b) => a - b);
}

/** Whether a later phrase of each line starts, ends or is centred at the same place. */
const areAligned = (a: Line, b: Line): boolean =>
  a.phrases.some(
    (one, index) =>
      index > 0 &&
      b.phrases.some(
        other =>
          Math.abs(one.left - other.left) < 0.3 * a.size ||
          Math.abs(one.right - other.right) < 0.2 * a.size ||
          Math.abs(one.left + one.right - other.left - other.right) <
            0.4 * a.size,
      ),
  );

const shareGap = (a: Line, b: Line): boolean =>
  gapsIn(a).some(gap =>
    gapsIn(b).some(
      other => Math.min(gap.to, other.to) > Math.max(gap.from, other.from),
    ),
  );

const interrupts = ({ phrases: [{ text }] }: Line): boolean =>
  TABLE_CAPTION.test(text) ||
  FIGURE_CAPTION.test(text) ||
  afterSignalWord(text) !== null;

const isSubsectionTitle = ({ phrases: [first, second] }: Line): boolean =>
  !second && first.bold && SUBSECTION_TITLE.test(first.text);

/** Where a line without gaps stands, given the rows above it: among the values, among the keys, or across both. */
function placeOf(line: Line, rows: Run<Line>): 'value' | 'key' | 'across' {
  const keysEnd = Math.min(
    lastOf(rows).phrases[0].right,
    around(rows).left + 6 * line.size,
  );
  if (line.left > keysEnd) {
    return 'value';
  }
  return rows.some(row => line.right < (row.phrases[1]?.left ?? 0))
    ? 'key'
    : 'across';
}

/** The index after the last line of the table that begins at `start`. */
function endOfTable(
  lines: Line[],
  start: number,
  { rules, bodySize }: Typesetting,
): number {
  const first = lines[start] as Line;
  let recent: Run<Line> = [first];
  let end = start + 1;
  for (
    let index = end;
    index < lines.length && index - end <= MAX_LOOSE_LINES;
    index++
  ) {
    const line = lines[index] as Line;
    const above = lines[index - 1] as Line;
    const gap = (line.top - above.bottom) / line.size;
    if (
      line.size > 1.15 * Math.max(bodySize, first.size) ||
      isSubsectionTitle(line)
    ) {
      break;
    }
    const fits = (row: Line) =>
      (gap < 8 && areAligned(line, row)) || (gap < 2.5 && shareGap(line, row));
    if (hasGaps(line) && recent.some(fits)) {
      recent = [first, ...recent.slice(1).slice(-RECENT_ROWS), line];
      end = index + 1;
      continue;
    }
    const place = placeOf(line, recent);
    const underSeveral =
      above !== first &&
      countOf(lastOf(recent).phrases, cell => overlapX(cell, line) > 0) > 1;
    if (
      gap > (place === 'key' ? 5 : 2.5) ||
      place === 'across' ||
      (underSeveral && gap > 1) ||
      (interrupts(line) && !(place === 'value' && gap < 0.6))
    ) {
      break;
    }
    const [key] = lastOf(recent).phrases;
    const [{ text, bold }] = line.phrases;
    const inSameRow = !isRuledOff(above, line, rules, middleX(key));
    const wraps =
      bold === key.bold && gap < (/^\p{Ll}/u.test(text) ? 0.9 : 0.5);
    if (
      end === index &&
      (place === 'value' ? inSameRow || above === first : inSameRow && wraps)
    ) {
      end = index + 1;
    }
  }
  return end;
}

/** The upper lines of a header, or of a cell beside a centred one, stand above the first line with gaps. */
function startOfTable(lines: Line[], gapped: number, earliest: number): number {
  const { phrases } = lines[gapped] as Line;
  const [key] = phrases;
  let start = gapped;
  for (; start > earliest; start--) {
    const line = lines[start - 1] as Line;
    const close = (lines[start] as Line).top - line.bottom < 0.7 * line.size;
    const overOneCell =
      countOf(phrases, phrase => overlapX(phrase, line) > 0) < 3 &&
      widthOf(line) < 10 * line.size;
    const belongs =
      hasGaps(line) ||
      (line.left > key.right &&
        (line.phrases[0].order > key.order || overOneCell));
    if (!close || !belongs || interrupts(line)) {
      break;
    }
  }
  return start;
}

/** Sentences after the figures 1, 2, 3 are steps. */
function isProcedure(rows: Row[]): boolean {
  const numbers = rows.map(row =>
    row.length === 2 ? Number(row[0]?.phrases[0]?.text) : NaN,
  );
  const endsSentence = (row: Row) =>
    phrasesIn(row).some(
      ({ text }) => SENTENCE_END.test(text) || text.endsWith(':'),
    );
  return (
    numbers.every(number => number < 30) &&
    pairsOf(numbers).every(([a, b]) => b === a + 1 || b === 1) &&
    shareOf(rows, endsSentence) >= 0.5
  );
}

function tableOf(lines: Line[], rules: Rules): Table | null {
  const gapped = lines.filter(hasGaps);
  const isAligned = (line: Line) =>
    line.phrases[0].leader ||
    gapped.some(other => other !== line && areAligned(line, other));
  const headed =
    gapped.length > 1 &&
    gapped[0] &&
    lines[1] &&
    isRuledOff(gapped[0], lines[1], rules);
  if (!headed && shareOf(gapped, isAligned) < 0.6) {
    return null;
  }
  const columns = columnsOf(lines);
  const rows = rowsOf(lines, columns, rules);
  const order = lines[0]?.phrases[0].order ?? 0;
  return rows.some(row => row.length > 1) && (headed || !isProcedure(rows))
    ? { ...around(lines), columns, rows, ruled: false, order }
    : null;
}

/** Divides lines into tables, known by gaps that line up, and the running text between them. */
export function alignedTablesIn(
  lines: Line[],
  typesetting: Typesetting,
): (Table | Line[])[] {
  const parts: (Table | Line[])[] = [];
  let taken = 0;
  lines.forEach((line, index) => {
    if (index < taken || !hasGaps(line)) {
      return;
    }
    const start = startOfTable(lines, index, taken);
    const end = endOfTable(lines, index, typesetting);
    const table = tableOf(lines.slice(start, end), typesetting.rules);
    if (table) {
      parts.push(lines.slice(taken, start), table);
      taken = end;
    }
  });
  return [...parts, lines.slice(taken)];
}
