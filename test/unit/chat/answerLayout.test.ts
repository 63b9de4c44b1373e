import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { AnswerBlock } from '@models/manuals/Answer';
import {
  parseLines,
  splitAtMeasurements,
  splitBlocks,
} from '@models/manuals/AnswerLayout';

const createBlock = (role: AnswerBlock['role'], text: string): AnswerBlock => ({
  role,
  text,
  kind: role === 'warning' ? 'warning' : 'text',
  heading: null,
  cells: [],
  citation: 0,
});

test('each warning stays with the blocks that it follows', () => {
  const primary = [createBlock('lead', 'a'), createBlock('warning', 'b')];
  const context = [createBlock('context', 'c'), createBlock('warning', 'd')];

  expect(splitBlocks([...primary, ...context])).toEqual({ primary, context });
  expect(splitBlocks(primary)).toEqual({ primary, context: [] });
});

test('a procedure is parsed into its introduction, steps, continuations and bullets', () => {
  const text = 'Proceed as follows:\n3. Open the lid.\nIt is heavy.\n• Gloves';

  expect(parseLines({ kind: 'steps', text })).toEqual([
    { kind: 'paragraph', stepNumber: null, text: 'Proceed as follows:' },
    { kind: 'step', stepNumber: '3', text: 'Open the lid.' },
    { kind: 'continuation', stepNumber: null, text: 'It is heavy.' },
    { kind: 'bullet', stepNumber: null, text: 'Gloves' },
  ]);
});

test.each(['-10 °C at least', '– 10 °C at least', '1.5 mm of play'])(
  'the number in "%s" is not mistaken for a list marker',
  text => {
    expect(parseLines({ kind: 'steps', text })).toEqual([
      { kind: 'paragraph', stepNumber: null, text },
    ]);
  },
);

test('a measurement is not highlighted inside a longer number or word', () => {
  const spans = splitAtMeasurements('1.5 m, 15 m, 5 more, 5 m/s or 5 m.', [
    '5 m',
  ]);

  expect(spans).toEqual([
    { text: '1.5 m, 15 m, 5 more, 5 m/s or ', isHighlighted: false },
    { text: '5 m', isHighlighted: true },
    { text: '.', isHighlighted: false },
  ]);
});

test('highlighting never changes the text', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ minLength: 1 })), measurements => {
      const text = measurements.join(' and ');
      const spans = splitAtMeasurements(text, measurements);
      expect(spans.map(span => span.text).join('')).toBe(text);
    }),
    { seed: 1 },
  );
});
