import type { Paragraph } from '../layout/paragraphs';
import type { Rules } from '../layout/rules';
import { lastOf, type Run } from '../lists';
import { afterSignalWord, BULLET, SENTENCE_END } from '../vocabulary';
import { lengthOf, MAX_PASSAGE } from './sizing';

/** In multiples of the type size. */
const MIN_SIGNAL_PANEL_WIDTH = 5;

/** True for a bold sentence that wraps around a panel at its top left: the signal word is drawn there and is absent from the text. */
function hasDrawnSignalWord({ text, lines, left, size }: Paragraph): boolean {
  const [first, second] = lines;
  return (
    second !== undefined &&
    first.words[0].bold &&
    first.left - left > MIN_SIGNAL_PANEL_WIDTH * size &&
    Math.abs(second.left - first.left) < size / 2 &&
    SENTENCE_END.test(text)
  );
}

export const startsNotice = (paragraph: Paragraph): boolean =>
  afterSignalWord(paragraph.text) !== null || hasDrawnSignalWord(paragraph);

const TALLEST_BOX = 300;

/** The signal word alone, or with the name of the hazard. */
const isTitle = ({ text, lines, bold }: Paragraph): boolean =>
  afterSignalWord(text) === '' ||
  (lines.length === 1 &&
    !text.endsWith('.') &&
    (bold || lastOf(lines[0].words).bold));

/** The lower edge of the frame or shading around a notice, if it has one. */
function bottomOfBox(
  [first, second]: Run<Paragraph>,
  { horizontal }: Rules,
): number | null {
  const x = lastOf(first.lines[0].words).left;
  const top = horizontal.findLast(
    rule =>
      rule.at < first.top + 1 &&
      rule.from < x &&
      rule.to > first.right + first.size / 2,
  );
  const textEnd = (isTitle(first) && second ? second : first).bottom;
  const bottom =
    top &&
    horizontal.find(
      rule =>
        rule.at > textEnd - 1 &&
        Math.abs(rule.from - top.from) + Math.abs(rule.to - top.to) < 6,
    );
  return top &&
    bottom &&
    first.top - top.at < 1.5 * first.size &&
    bottom.at - top.at < TALLEST_BOX
    ? bottom.at
    : null;
}

/** Whether the paragraph still belongs to the safety notice above it. */
export function continuesNotice(
  paragraph: Paragraph,
  notice: Run<Paragraph>,
  looksLikeHeading: boolean,
  rules: Rules,
): boolean {
  const { text, gapAbove, ruledOff, size, step } = paragraph;
  const last = lastOf(notice);
  if (startsNotice(paragraph) || (looksLikeHeading && /^\d/.test(text))) {
    return false;
  }
  if (hasDrawnSignalWord(notice[0])) {
    return paragraph.bold && !looksLikeHeading && gapAbove < 0.6;
  }
  if (notice.length === 1 && isTitle(last)) {
    const bare = afterSignalWord(last.text) === '';
    return bare
      ? Math.abs(paragraph.top - last.bottom) < 5 * size
      : gapAbove < 1.3 && step === null && !looksLikeHeading;
  }
  const boxEnd = bottomOfBox(notice, rules);
  if (boxEnd !== null) {
    return paragraph.top < boxEnd && paragraph.top >= notice[0].top;
  }
  const numberedInside =
    last.text.endsWith(':') || notice.some(part => part.step !== null);
  if (
    ruledOff ||
    looksLikeHeading ||
    lengthOf(notice) > 2 * MAX_PASSAGE ||
    (step !== null && !numberedInside)
  ) {
    return false;
  }
  const announced =
    !SENTENCE_END.test(last.text) ||
    (last.text.length < 80 && last.text.endsWith('!'));
  const listed = BULLET.test(text) || step !== null;
  const alike =
    paragraph.bold === last.bold &&
    Math.abs(paragraph.left - last.left) < 2 * size;
  return announced || listed
    ? gapAbove < 1.3
    : gapAbove < 0.6 && (alike || notice.length < 3);
}
