import { around } from '../geometry';
import type { Line } from '../layout/phrases';
import { isRuledOff, type Rules } from '../layout/rules';
import { bestOf, countOf, pairsOf, shareOf } from '../lists';
import { afterSignalWord, FIGURE_CAPTION, TABLE_CAPTION } from '../vocabulary';
import { rowsOf } from './rowBreaks';
import type { Table } from './table';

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

/** The index after the last line of the table that begins at `start`. */
function endOfTable(lines: Line[], start: number, rules: Rules): number {
  let model = lines[start] as Line;
  let { left } = model;
  let end = start + 1;
  for (let index = end; index < lines.length; index++) {
    const line = lines[index] as Line;
    const above = lines[index - 1] as Line;
    const gap = (line.top - above.bottom) / model.size;
    if (
      line.size > 1.15 * model.size &&
      line.size > 1.15 * (lines[start] as Line).size
    ) {
      break;
    }
    if (hasGaps(line)) {
      const aligned = areAligned(line, model);
      if (!(aligned || shareGap(line, model)) || gap > (aligned ? 8 : 2.5)) {
        break;
      }
      model = line;
      left = Math.min(left, line.left);
      end = index + 1;
      continue;
    }
    const [key, value = key] = model.phrases;
    const inLaterColumn =
      line.left > Math.min(key.right, left + 6 * model.size);
    const attached = end === index && !isRuledOff(above, line, rules);
    if (
      gap > 2.5 ||
      (interrupts(line) && !(inLaterColumn && gap < 0.6)) ||
      (!inLaterColumn && line.right > value.left) ||
      index - end > 3
    ) {
      break;
    }
    const wraps = gap < 0.5 && line.phrases[0].bold === key.bold;
    if (inLaterColumn ? end === index : attached && wraps) {
      end = index + 1;
    }
  }
  return end;
}

/** A cell centred beside a taller one is not on the row's first line. */
function startOfTable(lines: Line[], gapped: number, earliest: number): number {
  const [key] = (lines[gapped] as Line).phrases;
  let start = gapped;
  for (; start > earliest; start--) {
    const line = lines[start - 1] as Line;
    const close = (lines[start] as Line).top - line.bottom < 0.6 * line.size;
    if (!close || line.left < key.right || line.phrases[0].order < key.order) {
      break;
    }
  }
  return start;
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
  return rows.some(row => row.length > 1)
    ? { ...around(lines), columns, rows, ruled: false, order }
    : null;
}

/** Divides lines into tables, known by gaps that line up, and the running text between them. */
export function alignedTablesIn(
  lines: Line[],
  rules: Rules,
): (Table | Line[])[] {
  const parts: (Table | Line[])[] = [];
  let taken = 0;
  lines.forEach((line, index) => {
    if (index < taken || !hasGaps(line)) {
      return;
    }
    const start = startOfTable(lines, index, taken);
    const end = endOfTable(lines, index, rules);
    const table = tableOf(lines.slice(start, end), rules);
    if (table) {
      parts.push(lines.slice(taken, start), table);
      taken = end;
    }
  });
  return [...parts, lines.slice(taken)];
}
