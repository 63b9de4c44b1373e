import { escapeRegExp } from 'es-toolkit';
import type { AnswerBlock } from './Answer';

const NUMBERED_STEP = /^(\d{1,2})[.)]\s+(.+)/;
/** A dash needs a space and then no digit, so that a minus sign is kept. */
const BULLET = /^(?:[•▪■●・]\s*|[-–]\s+(?![\s\d]))(.+)/;

export interface AnswerLine {
  /** A continuation is a further paragraph of the step before it. */
  kind: 'paragraph' | 'step' | 'bullet' | 'continuation';
  stepNumber: string | null;
  /** Without the step number or bullet. */
  text: string;
}

export interface TextSpan {
  text: string;
  isHighlighted: boolean;
}

/** `primary` is the value, row or steps with their warnings; `context` is the text around them. */
export function splitBlocks(
  blocks: AnswerBlock[],
): Record<'primary' | 'context', AnswerBlock[]> {
  const contextIndex = blocks.findIndex(({ role }) => role === 'context');
  const primaryCount = contextIndex < 0 ? blocks.length : contextIndex;
  return {
    primary: blocks.slice(0, primaryCount),
    context: blocks.slice(primaryCount),
  };
}

export function parseLines(
  block: Pick<AnswerBlock, 'kind' | 'text'>,
): AnswerLine[] {
  let isAfterStep = false;
  return block.text.split('\n').map((line): AnswerLine => {
    const [, stepNumber, stepText] = NUMBERED_STEP.exec(line) ?? [];
    if (block.kind === 'steps' && stepNumber && stepText) {
      isAfterStep = true;
      return { kind: 'step', stepNumber, text: stepText };
    }
    const [, bulletText] = BULLET.exec(line) ?? [];
    if (bulletText) {
      return { kind: 'bullet', stepNumber: null, text: bulletText };
    }
    const kind = isAfterStep ? 'continuation' : 'paragraph';
    return { kind, stepNumber: null, text: line };
  });
}

/** Splits `text` at each of `measurements` that is not part of a longer number or word. */
export function splitAtMeasurements(
  text: string,
  measurements: string[],
): TextSpan[] {
  if (measurements.length === 0) {
    return [{ text, isHighlighted: false }];
  }
  const alternatives = measurements.map(escapeRegExp).join('|');
  const pattern = new RegExp(
    `(?<![A-Za-z\\d.,/-])(${alternatives})(?![A-Za-z\\d/²³])`,
  );
  // `split` puts the captured separators at the odd indexes.
  return text
    .split(pattern)
    .map((part, index) => ({ text: part, isHighlighted: index % 2 === 1 }));
}
