import { describe, expect, test } from 'vitest';
import {
  keySimilarity,
  questionKey,
  SAME_QUESTION,
} from '@server/manuals/engine';
import { mill, press } from './manuals';
import { ask, leaflet } from './support';

function pagesOf(questions: string[], manual = mill) {
  let previous = null;
  return questions.map(question => {
    const { subject, page } = ask(manual, question, { previous });
    previous = subject;
    return page;
  });
}

describe('follow-ups', () => {
  test('keep their subject', () => {
    expect(
      pagesOf(['How do I replace the spindle belt?', 'and the torque?']),
    ).toEqual([4, 5]);
    expect(pagesOf(['vice clamps', 'and the torque?'])).toEqual([6, 6]);
    expect(
      pagesOf(['Which grease for the tool changer?', 'How often?']),
    ).toEqual([8, 8]);
    expect(
      pagesOf(['Where is the light curtain?', 'How do I clean it?'], press),
    ).toEqual([10, 10]);
  });

  test('keep it in German', () => {
    expect(
      pagesOf(['Wie wechsle ich den Spindelriemen?', 'und das Drehmoment?']),
    ).toEqual([4, 5]);
  });

  test('keep a code over several turns', () => {
    expect(
      pagesOf(['alarm 14', 'why?', 'How do I fix it?', 'and E4?']),
    ).toEqual([11, 11, 11, 10]);
  });

  test('ask the same about another thing', () => {
    expect(
      pagesOf([
        'How often do I lubricate the guideways?',
        'And the tool changer?',
      ]),
    ).toEqual([7, 8]);
  });

  test("never borrow another subject's value", () => {
    expect(
      pagesOf(['How often do I clean the coolant filter?', 'and the torque?']),
    ).toEqual([9, null]);
    expect(
      pagesOf(['How do I remove the gearbox?', 'and the torque?']),
    ).toEqual([null, null]);
  });

  test('end with a new subject', () => {
    expect(
      pagesOf([
        'alarm 14',
        'How much does the coolant tank hold?',
        'How heavy is the machine?',
      ]),
    ).toEqual([11, 9, 3]);
    expect(pagesOf(['alarm 14', 'What is the weight?'])).toEqual([11, 3]);
  });
});

test('fault 21: after a covered question, an unrelated one and a code one digit off are refused', () => {
  expect(
    pagesOf([
      'What does E-14 mean?',
      'What is the weather tomorrow?',
      'What does E-15 mean?',
    ]),
  ).toEqual([11, null, null]);
  for (const unrelated of [
    'What time is it?',
    'How much does it cost?',
    'How are you?',
    'Why is the sky blue?',
    'and who won the match?',
  ]) {
    expect(pagesOf(['What does E-14 mean?', unrelated]), unrelated).toEqual([
      11,
      null,
    ]);
    expect(pagesOf(['ram bolt torque', unrelated], press), unrelated).toEqual([
      12,
      null,
    ]);
  }
});

describe('pins', () => {
  const pins = [
    {
      question: 'The table squeaks when it moves',
      sourceId: 'manual',
      passageNumber: 8,
    },
  ];

  test('answer a similar question with their passage', () => {
    expect(ask(mill, 'table is squeaking while moving').answered).toBe(false);
    expect(
      ask(mill, 'table is squeaking while moving', { pins }).shown,
    ).toContain('Lubricate the guideways');
  });

  test('leave other questions alone', () => {
    expect(ask(mill, 'The door squeaks when it moves', { pins }).page).not.toBe(
      7,
    );
  });

  test('do nothing for someone who may not see their source', () => {
    expect(
      ask(leaflet(['Keep this manual.'], 'other'), pins[0].question, { pins }),
    ).toMatchObject({ answered: false, citations: [] });
  });

  test('do nothing where the passage is gone', () => {
    expect(
      ask(mill, pins[0].question, {
        pins: [{ ...pins[0], passageNumber: 999 }],
      }).answered,
    ).toBe(false);
  });
});

describe('grouping questions', () => {
  const similarity = (a: string, b: string) =>
    keySimilarity(questionKey(a, 'en'), questionKey(b, 'en'));

  test.each([
    ['How do I replace the fuse?', 'replacing fuses'],
    ['How do I replace the fuse?', 'how to change a fuse'],
    ['How do I replace the fuse?', 'Wie tausche ich die Sicherung?'],
    ['What does E-07 mean?', 'error e7'],
  ])('"%s" is "%s"', (a, b) =>
    expect(similarity(a, b)).toBeGreaterThanOrEqual(SAME_QUESTION),
  );

  test.each([
    ['How do I replace the fuse?', 'How do I replace the belt?'],
    [
      'spindle stops with E7 after the tool change',
      'spindle stops with E8 after the tool change',
    ],
    [
      'torque of the left front wheel bearing nut',
      'torque of the left rear wheel bearing nut',
    ],
    ['hello', 'thanks'],
  ])('"%s" is not "%s"', (a, b) =>
    expect(similarity(a, b)).toBeLessThan(SAME_QUESTION),
  );
});
