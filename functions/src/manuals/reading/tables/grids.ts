import type { Rect } from '../geometry';
import type { Rule, Rules } from '../layout/rules';

export interface Grid extends Rect, Rules {}

const REACH = 3;
/** More rules than this make a drawing, and would take long to compare. */
const MAX_CROSSINGS = 400_000;

const meet = (a: Rule, b: Rule): boolean =>
  a.at >= b.from - REACH &&
  a.at <= b.to + REACH &&
  b.at >= a.from - REACH &&
  b.at <= a.to + REACH;

function gridOf(horizontal: Rule[], vertical: Rule[]): Grid {
  const byPosition = (a: Rule, b: Rule) => a.at - b.at;
  return {
    left: Math.min(...horizontal.map(rule => rule.from)),
    right: Math.max(...horizontal.map(rule => rule.to)),
    top: Math.min(...vertical.map(rule => rule.from)),
    bottom: Math.max(...vertical.map(rule => rule.to)),
    horizontal: horizontal.sort(byPosition),
    vertical: vertical.sort(byPosition),
  };
}

function takeMeeting(pool: Set<Rule>, rules: Rule[]): Rule[] {
  const met = [...pool].filter(rule => rules.some(other => meet(rule, other)));
  met.forEach(rule => pool.delete(rule));
  return met;
}

/** The sets of horizontal and vertical rules that hang together. */
export function gridsOf(rules: Rules): Grid[] {
  if (rules.horizontal.length * rules.vertical.length > MAX_CROSSINGS) {
    return [];
  }
  const grids: Grid[] = [];
  const freeHorizontal = new Set(rules.horizontal);
  const freeVertical = new Set(rules.vertical);
  for (const seed of freeVertical) {
    freeVertical.delete(seed);
    const horizontal: Rule[] = [];
    const vertical: Rule[] = [];
    for (let reached = [seed]; reached.length > 0; ) {
      vertical.push(...reached);
      const crossing = takeMeeting(freeHorizontal, reached);
      horizontal.push(...crossing);
      reached = crossing.length ? takeMeeting(freeVertical, crossing) : [];
    }
    if (horizontal.length > 0) {
      grids.push(gridOf(horizontal, vertical));
    }
  }
  return grids;
}
