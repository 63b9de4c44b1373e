import { around, heightOf, middleY, overlapY, widthOf } from '../geometry';
import {
  bestOf,
  countOf,
  pairsOf,
  quantile,
  runsOf,
  shareOf,
  sumOf,
} from '../lists';
import { isTable, type Table } from '../tables/table';
import { CJK, isListMarker } from '../vocabulary';
import type { Typesetting } from './paragraphs';
import { linesOf, writtenTogether, type Line, type Phrase } from './phrases';
import type { Rules } from './rules';

export type Item = Phrase | Table;

/** In multiples of the type size. */
const NARROWEST_COLUMN = 9;
const MAX_DEPTH = 8;
const MAX_GUTTERS = 24;
const MIN_ROW_RULE_COUNT = 2;
const MAX_PHRASES_PER_ROW = 2;

interface Sides {
  left: Item[];
  right: Item[];
}

export const phrasesAmong = (items: Item[]): Phrase[] =>
  items.filter((item): item is Phrase => !isTable(item));

const sidesOf = (items: Item[], gutter: number): Sides => ({
  left: items.filter(item => item.left < gutter),
  right: items.filter(item => item.left >= gutter),
});

const hasBothSides = ({ left, right }: Sides): boolean =>
  left.length > 0 && right.length > 0;

const lineCount = (items: Item[], size: number): number =>
  linesOf(phrasesAmong(items)).length +
  sumOf(items.filter(isTable), table => heightOf(table) / (1.5 * size));

const isMarker = (item: Item): boolean =>
  !isTable(item) && isListMarker(item.text);

const usualWidth = (items: Item[]): number =>
  quantile(items.filter(item => !isMarker(item)).map(widthOf), 0.8);

/** Lines that fill their column and go on in mid-sentence. */
function isProse(items: Item[], size: number): boolean {
  const width = usualWidth(items);
  const phrases = phrasesAmong(items).filter(phrase => !isMarker(phrase));
  return (
    phrases.length >= 5 &&
    width > 13 * size &&
    shareOf(phrases, phrase => widthOf(phrase) > 0.8 * width) > 0.55 &&
    shareOf(phrases, ({ text }) => /^\p{Ll}/u.test(text) || CJK.test(text)) >
      0.35
  );
}

const isTextBesideText = ({ left, right }: Sides, size: number): boolean =>
  isProse(left, size) && isProse(right, size);

/** Labels of a drawing do not sit on the baselines of the text beside them; the cells of a row do. */
function areLevel({ left, right }: Sides): boolean {
  const [fewer, more] =
    left.length < right.length ? [left, right] : [right, left];
  return (
    shareOf(fewer, item =>
      more.some(other => Math.abs(other.bottom - item.bottom) < 1.5),
    ) > 0.6
  );
}

/** A rule that runs from one side to the other ties them into the rows of one table. */
function areTied({ left, right }: Sides, rules: Rules): boolean {
  const { top, bottom, left: start } = around(right);
  const end = around(left).right;
  return rules.horizontal.some(
    rule =>
      rule.at > top &&
      rule.at < bottom &&
      rule.from < end - 2 &&
      rule.to > start + 2,
  );
}

/** Closely spaced rules across the full width of both sides make a table, even where its cells have different baselines. */
function hasRowRules({ left, right }: Sides, rules: Rules): boolean {
  const bounds = around([...left, ...right]);
  const ruleCount = countOf(
    rules.horizontal,
    rule =>
      rule.at > bounds.top &&
      rule.at < bounds.bottom &&
      rule.from < bounds.left + 2 &&
      rule.to > bounds.right - 2,
  );
  const minRowCount = Math.min(left.length, right.length) / MAX_PHRASES_PER_ROW;
  return ruleCount >= Math.max(MIN_ROW_RULE_COUNT, minRowCount);
}

/** A long list set in two halves: both have several columns and begin alike. */
function areTwinLists({ left, right }: Sides): boolean {
  const [one = [], other = []] = [left, right].map(side =>
    linesOf(phrasesAmong(side)),
  );
  const opening = (lines: Line[]) =>
    lines[0]?.phrases[0].text.replace(/\d+|^\p{Lu}$/gu, '0');
  const isList = (lines: Line[]) =>
    lines.length > 3 && shareOf(lines, line => line.phrases.length > 1) > 0.6;
  return isList(one) && isList(other) && opening(one) === opening(other);
}

/** The file goes back and forth between the sides, as it does in a table. */
function alternate({ left, right }: Sides): boolean {
  const onLeft = new Set(left);
  const inOrder = [...left, ...right].sort((a, b) => a.order - b.order);
  const returns = countOf(
    pairsOf(inOrder),
    ([from, to]) => !onLeft.has(from) && onLeft.has(to),
  );
  return returns > 2 && returns > 0.3 * Math.min(left.length, right.length);
}

/** A few lines of a taller row look like columns, but the file has the rest of their cells in between. */
function isFragment({ left, right }: Sides, all: Item[]): boolean {
  const orders = [...left, ...right].map(item => item.order);
  const from = Math.min(...orders);
  const to = Math.max(...orders);
  return (
    orders.length < 12 &&
    countOf(all, ({ order }) => order >= from && order <= to) >
      1.2 * orders.length
  );
}

function areColumns(
  sides: Sides,
  amongRows: boolean,
  { rules, bodySize: size }: Typesetting,
): boolean {
  const { left, right } = sides;
  if (left.some(isTable) || right.some(isTable)) {
    return overlapY(around(left), around(right)) > 0;
  }
  if (left.length + right.length < 5 || left.every(isMarker)) {
    return false;
  }
  if (
    (alternate(sides) ||
      hasRowRules(sides, rules) ||
      (areTied(sides, rules) && areLevel(sides))) &&
    !isTextBesideText(sides, size)
  ) {
    return false;
  }
  const lines = [lineCount(left, size), lineCount(right, size)];
  const widths = [usualWidth(left), usualWidth(right)];
  const alike =
    Math.min(...widths) >
    Math.max(NARROWEST_COLUMN * size, 0.55 * Math.max(...widths));
  if (amongRows) {
    return alike && Math.min(...lines) >= 10;
  }
  const beside = overlapY(around(left), around(right)) > 0;

  return (
    beside &&
    (alike ||
      areTwinLists(sides) ||
      (Math.min(...lines) > 1 && !areLevel(sides)))
  );
}

/** The parts of a stretch of the page, free of anything that crosses the gutter, that stand in columns. */
function columnsIn(
  stretch: Item[],
  gutter: number,
  typesetting: Typesetting,
): Sides[] {
  const size = typesetting.bodySize;
  const whole = sidesOf(stretch, gutter);
  if (overlapY(around(whole.left), around(whole.right)) <= 0) {
    return [];
  }
  const levels = runsOf(
    stretch,
    (item, [first]) => item.top > first.top + 0.5 * size,
  );
  const parts = writtenTogether(levels, level => level.map(item => item.order))
    .map(part => sidesOf(part.flat(), gutter))
    .filter(hasBothSides);
  const writtenAcross =
    countOf(parts, part => part.left.length + part.right.length < 4) >
    0.5 * levels.length;
  if (
    writtenAcross &&
    isTextBesideText(whole, size) &&
    !areTied(whole, typesetting.rules)
  ) {
    return [whole];
  }

  const amongRows =
    parts.length > 2 &&
    shareOf(parts, part => isTextBesideText(part, size)) < 0.6;
  return parts.filter(part => areColumns(part, amongRows, typesetting));
}

/** Just left of each edge that several lines start on, and right of the widest lines. */
function guttersAmong(items: Item[], size: number): number[] {
  const { left } = around(items);
  const edges = runsOf(
    items
      .filter(item => item.left > left + 4 * size)
      .sort((a, b) => a.left - b.left),
    (item, [first]) => item.left - first.left > 2 * size,
  );
  return edges
    .sort((a, b) => b.length - a.length)
    .slice(0, MAX_GUTTERS)
    .map(([first]) => first.left - 0.3 * size);
}

function columnsAt(
  downwards: Item[],
  gutter: number,
  typesetting: Typesetting,
): Sides[] {
  const crosses = (item: Item) => item.left < gutter && item.right > gutter;
  return runsOf(downwards, (item, [first]) => crosses(item) !== crosses(first))
    .filter(stretch => stretch.length > 1 && !crosses(stretch[0]))
    .flatMap(stretch => columnsIn(stretch, gutter, typesetting))
    .filter(sides => !(areLevel(sides) && isFragment(sides, downwards)));
}

/** Divides a page into regions in reading order, each of which is read from top to bottom. */
export function regionsOf(
  items: Item[],
  typesetting: Typesetting,
  depth = 0,
): Item[][] {
  const downwards = items.toSorted((a, b) => a.top - b.top);
  const candidates =
    depth < MAX_DEPTH
      ? guttersAmong(items, typesetting.bodySize).flatMap(gutter =>
          columnsAt(downwards, gutter, typesetting),
        )
      : [];
  const columns = bestOf(
    candidates,
    ({ left, right }) => sumOf(left, heightOf) * sumOf(right, heightOf),
  );
  if (!columns) {
    return items.length ? [downwards] : [];
  }
  const inColumns = new Set([...columns.left, ...columns.right]);
  const middle = middleY(around([...inColumns]));
  const rest = downwards.filter(item => !inColumns.has(item));
  return [
    rest.filter(item => middleY(item) < middle),
    columns.left,
    columns.right,
    rest.filter(item => middleY(item) >= middle),
  ].flatMap(part => regionsOf(part, typesetting, depth + 1));
}
