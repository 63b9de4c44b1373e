import { heightOf, middleX, middleY, widthOf, type Rect } from '../geometry';
import { runsOf } from '../lists';

/** A straight line at `at` on one axis that runs from `from` to `to` along the other. */
export interface Rule {
  at: number;
  from: number;
  to: number;
}

/** Both lists are sorted by `at`. */
export interface Rules {
  horizontal: Rule[];
  vertical: Rule[];
}

const SAME_LINE = 1.5;
const LARGEST_BREAK = 2.5;
const SHORTEST = 8;

/** Tables are drawn cell by cell; this joins the pieces of each line. */
function joined(pieces: Rule[]): Rule[] {
  const rules: Rule[] = [];
  pieces.sort((a, b) => a.at - b.at);
  for (const line of runsOf(
    pieces,
    (piece, [first]) => piece.at - first.at > SAME_LINE,
  )) {
    const { at } = line[0];
    let open: Rule | null = null;
    for (const { from, to } of line.sort((a, b) => a.from - b.from)) {
      if (open && from - open.to <= LARGEST_BREAK) {
        open.to = Math.max(open.to, to);
      } else {
        open = { at, from, to };
        rules.push(open);
      }
    }
  }
  return rules.filter(rule => rule.to - rule.from >= SHORTEST);
}

export function rulesOf(strokes: Rect[]): Rules {
  const horizontal: Rule[] = [];
  const vertical: Rule[] = [];
  for (const stroke of strokes) {
    if (widthOf(stroke) > heightOf(stroke)) {
      horizontal.push({
        at: middleY(stroke),
        from: stroke.left,
        to: stroke.right,
      });
    } else {
      vertical.push({
        at: middleX(stroke),
        from: stroke.top,
        to: stroke.bottom,
      });
    }
  }
  return { horizontal: joined(horizontal), vertical: joined(vertical) };
}

/** The first rule between `low` and `high` that passes the point `along` on its own axis. */
export function ruleBetween(
  rules: Rule[],
  low: number,
  high: number,
  along: number,
): Rule | undefined {
  let start = 0;
  for (let end = rules.length; start < end; ) {
    const middle = Math.floor((start + end) / 2);
    if ((rules[middle] as Rule).at < low) {
      start = middle + 1;
    } else {
      end = middle;
    }
  }
  for (
    let rule = rules[start];
    rule && rule.at <= high;
    rule = rules[++start]
  ) {
    if (rule.from <= along && rule.to >= along) {
      return rule;
    }
  }
  return undefined;
}

/** Whether a rule parts two pieces of text, looking down from the one to the other at `x`. */
export const isRuledOff = (
  upper: Rect,
  lower: Rect,
  rules: Rules,
  x = middleX(lower),
): boolean =>
  ruleBetween(rules.horizontal, middleY(upper), middleY(lower), x) !==
  undefined;

export function withoutUnderlines(rules: Rules, texts: Rect[]): Rules {
  const underlines = ({ at, from, to }: Rule, text: Rect) =>
    at < text.bottom + 0.5 &&
    at > middleY(text) &&
    from > text.left - 1 &&
    to < text.right + 4;
  return {
    ...rules,
    horizontal: rules.horizontal.filter(
      rule => !texts.some(text => underlines(rule, text)),
    ),
  };
}
