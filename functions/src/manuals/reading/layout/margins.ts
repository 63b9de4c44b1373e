import { middleX, middleY, type Rect } from '../geometry';
import { countOf, lastOf, pairsOf } from '../lists';
import type { PageContent, Word } from '../pageContent';
import {
  afterSignalWord,
  COLUMN_TITLE,
  isListMarker,
  SENTENCE_END,
} from '../vocabulary';
import { phraseOf, type Line, type Phrase } from './phrases';
import { ruleBetween } from './rules';
import type { Sheet } from './sheet';

/** Shares of the page's height: nothing but running heads stands in the first, and none beyond the second. */
const OUTER_MARGIN = 0.075;
const INNER_MARGIN = 0.15;
/** In points. */
const SCANNER_DRIFT = 16;
const LANGUAGE_TAB = /^(?:EN|GB|DE|ES|FR|IT|NL|PT)$/;
const MAX_LINES = 3;
const MAX_SECTION_NAME = 56;
const MAX_MARKS = 16;

/** A phrase near the top or the foot of a page. */
export interface MarginMark {
  text: string;
  /** Null where the page's content lies on its side. */
  y: number | null;
}

export interface PageMargins {
  page: number;
  marks: MarginMark[];
}

const depthOf = (rect: Rect, { height }: PageContent): number =>
  Math.min(middleY(rect), height - middleY(rect)) / height;

const sideDepthOf = (rect: Rect, { width }: PageContent): number =>
  Math.min(middleX(rect), width - middleX(rect)) / width;

const isInSideMargin = (rect: Rect, content: PageContent): boolean =>
  sideDepthOf(rect, content) < 0.085;

/** The lines from the top downwards and from the foot upwards, each as far as the middle. */
function fromEdges({ lines, content }: Sheet): Line[][] {
  const isUpper = (line: Line) => line.top < content.height / 2;
  return [
    lines.filter(isUpper),
    lines.filter(line => !isUpper(line)).reverse(),
  ];
}

const marginLines = (inwards: Line[], content: PageContent): Line[] =>
  inwards
    .slice(0, MAX_LINES)
    .filter(line => depthOf(line, content) < INNER_MARGIN);

export function marginsOf(sheet: Sheet): PageMargins {
  const { page, content } = sheet;
  const upright = fromEdges(sheet).flatMap(inwards =>
    marginLines(inwards, content)
      .flatMap(line => line.phrases)
      .slice(0, MAX_MARKS),
  );
  upright.sort((a, b) => depthOf(a, content) - depthOf(b, content));
  const turned = content.sideways
    .filter(word => isInSideMargin(word, content))
    .slice(0, MAX_MARKS);
  const marks = [...upright, ...turned].map((mark, index) => ({
    text: mark.text.slice(0, 200),
    y: index < upright.length ? Math.round(middleY(mark)) : null,
  }));
  return { page, marks };
}

const isLevelWith = ({ y }: MarginMark, rect: Rect, tolerance = 4): boolean =>
  y !== null && Math.abs(y - middleY(rect)) <= tolerance;

const lettersOf = (text: string): string =>
  text.replace(/^[ivx]+$|\P{L}/gu, '').toLowerCase();
const numbersOf = (text: string): number[] =>
  (text.match(/\d+/g) ?? []).map(Number);

/** The same words at the same height, with numbers that stay or count the pages. */
function recursOn(
  other: PageMargins,
  phrase: Phrase,
  { page, content }: Sheet,
): boolean {
  const outer = depthOf(phrase, content) < OUTER_MARGIN;
  return other.marks.some(mark => {
    if (mark.y === null) {
      return phrase.text.length > 10 && mark.text.includes(phrase.text);
    }
    if (!isLevelWith(mark, phrase, content.ocr ? SCANNER_DRIFT : undefined)) {
      return false;
    }
    if (mark.text === phrase.text) {
      return outer || phrase.text.length > 3;
    }
    if (lettersOf(mark.text) !== lettersOf(phrase.text)) {
      return false;
    }
    const theirs = numbersOf(mark.text);
    const steps = numbersOf(phrase.text).map(
      (number, index) => number - (theirs[index] ?? NaN),
    );
    return (
      (outer && lettersOf(phrase.text) !== '') ||
      (steps.includes(page - other.page) &&
        countOf(steps, step => step !== 0) === 1)
    );
  });
}

/** A table's header recurs on each of its pages too. */
function belongsToTable(
  line: Line,
  inner: Line[],
  { rules, content }: Sheet,
): boolean {
  const alignsWith = ({ phrases }: Line) =>
    countOf(line.phrases, phrase =>
      phrases.some(other => Math.abs(other.left - phrase.left) < 2),
    ) > 1;
  const walled = pairsOf(line.phrases).some(([before, after]) => {
    const wall = ruleBetween(
      rules.vertical,
      before.right,
      after.left,
      middleY(line),
    );
    return wall && wall.to - wall.from > 0.12 * content.height;
  });
  const titled =
    countOf(line.phrases, phrase => COLUMN_TITLE.test(phrase.text)) > 1;
  const aligned =
    depthOf(line, content) > OUTER_MARGIN &&
    inner.length > 0 &&
    inner.every(alignsWith);
  return walled || titled || aligned;
}

/** A section's title stands at the top of many pages too. It is a running head only when repeated. */
function couldBeTitle(
  { phrases: [first, second, third], size }: Line,
  bodySize: number,
): boolean {
  const numbered = /^\d[\d.]*(?: |$)/.test(first.text);
  const together =
    !second || (numbered && !third && second.left - first.right < 5 * size);
  const title = second ?? first;
  return (
    together &&
    /\p{L}/u.test(title.text) &&
    (size > 1.15 * bodySize || (numbered && title.bold))
  );
}

function isRunningLine(
  line: Line,
  sheet: Sheet,
  nearby: PageMargins[],
  bodySize: number,
): boolean {
  const atTop = line.top < sheet.content.height / 2;
  if (atTop && couldBeTitle(line, bodySize)) {
    const { text } = lastOf(line.phrases);
    return (
      afterSignalWord(text) === null &&
      nearby.some(
        ({ page, marks }) =>
          page < sheet.page &&
          marks.some(mark => mark.text === text && isLevelWith(mark, line)),
      )
    );
  }
  const outer = depthOf(line, sheet.content) < OUTER_MARGIN;
  const couldBeBody = ({ text }: Phrase) =>
    afterSignalWord(text) !== null ||
    isListMarker(text) ||
    (!outer && atTop && SENTENCE_END.test(text));
  const needed = outer || nearby.length < 4 ? 1 : 2;
  const [{ text: opening, bold }, second] = line.phrases;
  const inUsualPlace =
    nearby.length > 2 &&
    nearby.every(({ marks }) => marks.some(mark => isLevelWith(mark, line, 1)));
  const chapterName =
    inUsualPlace &&
    !bold &&
    line.size < 0.9 * bodySize &&
    opening.length < MAX_SECTION_NAME;
  const standsAlone =
    outer &&
    !second &&
    (chapterName || /^[-– ]*(?:\d{1,4}|[ivx]+)[-– ]*$/.test(opening));
  const recurs = (phrase: Phrase) =>
    !couldBeBody(phrase) &&
    countOf(nearby, other => recursOn(other, phrase, sheet)) >= needed;
  // Beside what recurs may stand the name of the section, but no sentence.
  const couldNameSection = ({ text }: Phrase) => text.length < MAX_SECTION_NAME;
  return (
    standsAlone ||
    (line.phrases.some(recurs) &&
      line.phrases.every(phrase => couldNameSection(phrase) || recurs(phrase)))
  );
}

/** Text that runs in another direction. In the margin only a chapter's title counts, as on a page with a table on its side. */
export function sidewaysPhrases(
  { content }: Sheet,
  bodySize: number,
): Phrase[] {
  const isTitle = ({ text, size, bold }: Word) =>
    content.turns !== 0 && bold && size > 1.3 * bodySize && text.length > 3;
  return content.sideways
    .filter(word => !isInSideMargin(word, content) || isTitle(word))
    .map((word, index) => phraseOf([word], content.words.length + index));
}

/** The running lines at one edge: they end at a gap, and nothing of the body comes before them. */
function runningLines(
  inwards: Line[],
  sheet: Sheet,
  isRunning: (line: Line) => boolean,
): Line[] {
  let count = 0;
  for (const [index, line] of marginLines(inwards, sheet.content).entries()) {
    const inner = inwards.slice(index + 1, index + 3);
    const outer = depthOf(line, sheet.content) < OUTER_MARGIN;
    const running = isRunning(line);
    if (!(running || outer) || belongsToTable(line, inner, sheet)) {
      break;
    }
    const gap = inner[0]
      ? Math.abs(middleY(inner[0]) - middleY(line)) / line.size
      : Infinity;
    count = running && (outer || gap > 1.7) ? index + 1 : count;
    if (count > 0 && gap > 4) {
      break;
    }
  }
  return inwards.slice(0, count);
}

/** The page without its running heads, footers, page number and thumb tabs. */
export function bodyPhrases(
  sheet: Sheet,
  nearby: PageMargins[],
  bodySize: number,
): Phrase[] {
  const { content } = sheet;
  const running = fromEdges(sheet)
    .flatMap(inwards =>
      runningLines(inwards, sheet, line =>
        isRunningLine(line, sheet, nearby, bodySize),
      ),
    )
    .flatMap(line => line.phrases);
  const isThumbTab = (phrase: Phrase) =>
    sideDepthOf(phrase, content) < 0.06 &&
    (LANGUAGE_TAB.test(phrase.text) ||
      (/^(\w{1,2})( \1)?$/.test(phrase.text) && phrase.size > 1.15 * bodySize));
  return sheet.phrases.filter(
    phrase => !running.includes(phrase) && !isThumbTab(phrase),
  );
}
