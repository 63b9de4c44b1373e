import type { Paragraph } from '../layout/paragraphs';
import { lastOf, type Run } from '../lists';
import {
  afterSignalWord,
  BULLET,
  SENTENCE_END,
  stepNumber,
} from '../vocabulary';
import { lengthOf, MAX_PASSAGE } from './sizing';

export const startsNotice = (paragraph: Paragraph): boolean =>
  afterSignalWord(paragraph.text) !== null;

/** Whether the paragraph still belongs to the safety notice above it. */
export function continuesNotice(
  paragraph: Paragraph,
  notice: Run<Paragraph>,
  looksLikeHeading: boolean,
): boolean {
  const { text, gapAbove, ruledOff, size } = paragraph;
  const last = lastOf(notice);
  if (startsNotice(paragraph) || (looksLikeHeading && /^\d/.test(text))) {
    return false;
  }
  if (notice.length === 1 && afterSignalWord(last.text) === '') {
    return Math.abs(paragraph.top - last.bottom) < 5 * size;
  }
  const numberedInside =
    last.text.endsWith(':') ||
    notice.some(part => stepNumber(part.text) !== null);
  if (
    ruledOff ||
    looksLikeHeading ||
    lengthOf(notice) > 2 * MAX_PASSAGE ||
    (stepNumber(text) !== null && !numberedInside)
  ) {
    return false;
  }
  const announced =
    !SENTENCE_END.test(last.text) ||
    (last.text.length < 80 && last.text.endsWith('!'));
  const listed = BULLET.test(text) || stepNumber(text) !== null;
  const alike =
    paragraph.bold === last.bold &&
    Math.abs(paragraph.left - last.left) < 2 * size;
  return announced || listed
    ? gapAbove < 1.3
    : gapAbove < 0.6 && (alike || notice.length < 3);
}
