import { partition } from 'es-toolkit';
import { holdsMiddleOf, middleY, type Rect } from '../geometry';
import type { Phrase } from '../layout/phrases';
import type { Rule, Rules } from '../layout/rules';
import { runsOf } from '../lists';
import { isListMarker } from '../vocabulary';
import type { Grid } from './grids';

/** Rule ends that differ by at most this many points are aligned. */
const ALIGNMENT_TOLERANCE = 2;
/** Above the header, below it, and below the last row. */
const MIN_FULL_RULE_COUNT = 3;
const MIN_PARTIAL_RULE_COUNT = 2;
const MIN_HEADER_PHRASE_COUNT = 3;

/** The x positions just left of each column but the first. No phrase crosses them. */
function findColumnEdges(phrases: Phrase[]): number[] {
  const edges: number[] = [];
  let maxRight = -Infinity;
  for (const phrase of phrases.toSorted((a, b) => a.left - b.left)) {
    if (phrase.left > maxRight + ALIGNMENT_TOLERANCE) {
      edges.push(phrase.left - 1);
    }
    // A list marker belongs to the column of the text after it.
    const padding = isListMarker(phrase.text) ? 2 * phrase.size : 0;
    maxRight = Math.max(maxRight, phrase.right + padding);
  }
  return edges.slice(1);
}

const hasVerticalRule = (bounds: Rect, { vertical }: Rules): boolean =>
  vertical.some(
    ({ at, from, to }) =>
      at > bounds.left &&
      at < bounds.right &&
      to > bounds.top &&
      from < bounds.bottom,
  );

/** `alignedRules` are horizontal rules with the same right end, from top to bottom. */
function inferGrid(
  alignedRules: Rule[],
  phrases: Phrase[],
  rules: Rules,
): Grid | null {
  const left = Math.min(...alignedRules.map(rule => rule.from));
  const isFullWidth = (rule: Rule) => rule.from < left + ALIGNMENT_TOLERANCE;
  const fullRules = alignedRules.filter(isFullWidth);
  const [topRule, headerRule] = fullRules;
  const bottomRule = fullRules.slice(MIN_FULL_RULE_COUNT - 1).at(-1);
  if (!topRule || !headerRule || !bottomRule) {
    return null;
  }
  const { at: top, to: right } = topRule;
  const bounds = { left, top, right, bottom: bottomRule.at };
  const horizontal = rules.horizontal.filter(
    ({ at, from, to }) =>
      at >= top && at <= bounds.bottom && to > left && from < right,
  );
  const partialRules = horizontal.filter(rule => !isFullWidth(rule));
  if (
    partialRules.length < MIN_PARTIAL_RULE_COUNT ||
    hasVerticalRule(bounds, rules)
  ) {
    return null;
  }

  const [headerPhrases, bodyPhrases] = partition(
    phrases.filter(phrase => holdsMiddleOf(bounds, phrase)),
    phrase => middleY(phrase) < headerRule.at,
  );
  const hasHeader =
    headerPhrases.length >= MIN_HEADER_PHRASE_COUNT &&
    headerPhrases.every(phrase => phrase.bold);
  const startsInGutter = ({ from }: Rule) =>
    bodyPhrases.every(
      phrase => phrase.left > from - ALIGNMENT_TOLERANCE || phrase.right < from,
    );
  if (!hasHeader || !partialRules.every(startsInGutter)) {
    return null;
  }
  const vertical = findColumnEdges(bodyPhrases).map(at => ({
    at,
    from: top,
    to: bounds.bottom,
  }));
  return { ...bounds, horizontal, vertical };
}

/**
 * Grids for tables that have merged cells and only horizontal rules: some rules
 * stop short of the first columns. The vertical rules are inferred from the text.
 */
export function inferGrids(phrases: Phrase[], rules: Rules): Grid[] {
  return runsOf(
    rules.horizontal.toSorted((a, b) => a.to - b.to),
    (rule, [first]) => rule.to - first.to > ALIGNMENT_TOLERANCE,
  ).flatMap(
    alignedRules =>
      inferGrid(
        alignedRules.toSorted((a, b) => a.at - b.at),
        phrases,
        rules,
      ) ?? [],
  );
}
