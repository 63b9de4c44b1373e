import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  answerQuestion,
  rankPassages,
  suggestQuestions,
} from '@server/manuals/engine';
import { kompressor, LOCK_OUT, mill } from './manuals';
import { ask, leaflet, source, table, text } from './support';

test('a procedure comes whole, over a page break, and then its warning', () => {
  const { blocks, citations } = ask(mill, 'How do I change the spindle belt?');
  expect(
    blocks.map(({ role, heading, text: words, citation }) => [
      role,
      heading,
      words.slice(0, 10),
      citations[citation].page,
    ]),
  ).toEqual([
    ['lead', 'Replacing the spindle belt', '1. Remove ', 4],
    ['lead', null, '3. Fit the', 5],
    ['warning', null, LOCK_OUT.slice(0, 10), 4],
  ]);
});

test('a procedure begins at its first step, though a later one matched', () => {
  const { blocks } = ask(mill, 'How do I fit the new belt?');
  expect(blocks.map(block => block.text.slice(0, 2))).toEqual([
    '1.',
    '3.',
    'WA',
  ]);
});

test('the right unit alone is no answer', () => {
  expect(
    ask(leaflet(['The motor delivers 12 Nm.']), 'tightening torque').answered,
  ).toBe(false);
});

describe('a long passage', () => {
  const opening =
    'The machine leaves the factory tested and adjusted, and needs little attention in its first year. '
      .repeat(2)
      .trim();

  test('leads with the paragraph that answers', () => {
    const manual = source([
      text(1, 'Care', `${opening}\nThe tyre pressure is 2.4 bar.`),
    ]);
    expect(ask(manual, 'tyre pressure').blocks).toMatchObject([
      { role: 'lead', text: 'The tyre pressure is 2.4 bar.' },
      { role: 'context', text: opening },
    ]);
  });

  test('keeps a list with the line that introduces it', () => {
    const manual = source([
      text(
        1,
        'Care',
        `${opening}\nNever:\n• run it dry\n• clean the lens with acetone`,
      ),
    ]);
    expect(ask(manual, 'clean lens acetone').blocks[0].text).toMatch(/^Never:/);
  });
});

describe('a table with a column per model', () => {
  const values = (question: string, modelName?: string) => {
    const { blocks, variants } = ask(mill, question, { modelName });
    return {
      values: blocks[0].cells.slice(1).map(cell => cell.text),
      variants,
    };
  };

  test.each([
    ['Mill X200', '820 kg'],
    ['X-200 S', '860 kg'],
    ['x300', '1150 kg'],
  ])('gives the column of the %s', (modelName, weight) => {
    expect(values('What does it weigh?', modelName)).toEqual({
      values: [weight],
      variants: [],
    });
  });

  test('prefers a model named in the question', () => {
    expect(values('weight of the X300', 'X200').values).toEqual(['1150 kg']);
  });

  test.each([undefined, 'X2000'])(
    'names the variants for model %s',
    modelName => {
      expect(values('What does it weigh?', modelName)).toEqual({
        values: ['820 kg', '860 kg', '1150 kg'],
        variants: ['X200', 'X200 S', 'X300'],
      });
    },
  );

  test('names none where all have the same value', () => {
    expect(values('supply voltage').variants).toEqual([]);
  });

  test('knows models without a number', () => {
    const manual = source([
      table(1, 'Data', [
        'Item | Unit | Compact | Jumbo',
        'Weight | kg | 40 | 95',
      ]),
    ]);
    expect(ask(manual, 'weight', { modelName: 'Mixer Jumbo' }).shown).toBe(
      'Data\nItem: Weight\nUnit: kg\nJumbo: 95',
    );
  });
});

test("a table with a row per model gives this model's row", () => {
  const manual = source([
    table(1, 'Fuses', ['Model | Mains fuse', 'X200 | 16 A', 'X300 | 25 A']),
  ]);
  expect(
    ask(manual, 'Which mains fuse?', { modelName: 'Mill X300' }).shown,
  ).toBe('Fuses\nModel: X300\nMains fuse: 25 A');
});

test("the model's name in a question need not be in the manual", () => {
  const manual = leaflet(['The tank holds 12 litres of oil.']);
  expect(
    ask(manual, 'How much oil does the Vertex VX-40 tank hold?', {
      modelName: 'Vertex VX40',
    }).page,
  ).toBe(1);
});

test('a citation tells where to look and what to highlight', () => {
  const passage = text(7, 'Battery', 'Charge the battery for 8 hours.', {
    printedPage: 'v',
    ocr: true,
  });
  expect(
    ask(
      source([text(1, '', 'Keep this manual.'), passage]),
      'How long do I charge the battery?',
    ).citations,
  ).toEqual([
    {
      sourceId: 'manual',
      sourceTitle: 'Title of manual',
      passageNumber: 1,
      page: 7,
      printedPage: 'v',
      heading: 'Battery',
      quote: passage.text,
      boxes: passage.boxes,
      ocr: true,
    },
  ]);
});

test('a refusal names up to three closest pages', () => {
  const { answered, citations } = ask(
    mill,
    'Who is the supplier of the spindle bearings?',
  );
  expect(answered).toBe(false);
  expect(new Set(citations.map(({ page }) => page)).size).toBe(3);
});

test('nothing comes from a source that was not handed in, even if it was a moment ago', () => {
  const secret = leaflet(
    ['The zanzibar override opens the service menu.'],
    'secret',
  );
  expect(ask([mill, secret], 'zanzibr override').corrections).toEqual([
    { typed: 'zanzibr', used: 'zanzibar' },
  ]);
  expect(JSON.stringify(ask(mill, 'zanzibr override'))).not.toMatch(
    /zanzibar|secret/,
  );
});

test('without sources or passages there is no answer', () => {
  expect(ask([], 'torque')).toMatchObject({ answered: false, citations: [] });
  expect(ask(source([]), 'torque')).toMatchObject({
    answered: false,
    citations: [],
  });
});

test('any text gets an answer that survives being stored', () => {
  const word = fc.constantFrom(
    'spindle',
    'E-04',
    'and',
    'torque',
    '45',
    'constructor',
    '__proto__',
    '主轴',
    'ölfilter',
    '$1',
  );
  const words = fc
    .array(fc.oneof(word, fc.string({ unit: 'grapheme' })))
    .map(all => all.join(' '));
  fc.assert(
    fc.property(words, words, (question, other) => {
      const sources = [mill, source([text(1, other, other)], 'odd')];
      const answer = answerQuestion({
        question,
        language: 'de',
        sources,
        previous: { question: other },
        glossary: [[other, 'belt']],
        modelName: other,
      });
      expect(JSON.parse(JSON.stringify(answer))).toStrictEqual(answer);
      expect(
        answer.blocks.every(block => answer.citations[block.citation]),
      ).toBe(true);
    }),
    { seed: 4, numRuns: 200 },
  );
});

describe('ranked passages', () => {
  const rank = (question: string) =>
    rankPassages({ question, language: 'en', sources: [mill] }, 2);

  test("suit a ticket's text", () => {
    const ranked = rank(
      'Good morning, since Monday the spindle gets too hot and the mill stops. Regards, Ana',
    );
    expect(ranked).toHaveLength(2);
    expect(ranked[0].passage.text).toContain('Spindle overheated');
    expect(ranked[0].citation.page).toBe(11);
  });

  test('have no confidence where the asked code is unknown', () => {
    expect(rank('E-15 spindle').map(({ confidence }) => confidence)).toEqual([
      0, 0,
    ]);
  });
});

describe('suggestions', () => {
  test('are all answered', () => {
    const suggestions = suggestQuestions([mill], 'en');
    expect(suggestions.map(question => ask(mill, question).answered)).toEqual([
      true,
      true,
      true,
      true,
    ]);
  });

  test("are in the asker's language", () => {
    expect(suggestQuestions([kompressor], 'de')).toContain(
      'Wie wechsle ich den Filter?',
    );
  });

  test('are none without sources', () => {
    expect(suggestQuestions([], 'en')).toEqual([]);
  });
});
