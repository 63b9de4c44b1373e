import { expect, test } from 'vitest';
import { suggestQuestions } from '@server/manuals/engine';
import { source, steps, text } from './support';

const getSuggestions = (heading: string): string[] =>
  suggestQuestions([
    source([
      text(1, '', 'Keep this manual.'),
      steps(2, heading, ['1. Open the lid.', '2. Close the lid.']),
    ]),
  ]);

test.each([
  'Flushing the pump',
  '4.2 Flushing the pump',
  '4.2 | Flushing the pump',
])('the procedure "%s" is suggested without its numbering', heading => {
  expect(getSuggestions(heading)).toEqual(['Flushing the pump']);
});

test.each([
  'General safety notes',
  'Installation instructions',
  'Settings menu',
  'TO PREVENT SERIOUS INJURY',
  '10-12 Pound Spool Installation',
])('the heading "%s" is not suggested', heading => {
  expect(getSuggestions(heading)).toEqual([]);
});

test("an article's title is suggested whatever its form", () => {
  const title = 'Conveyor runs to one side';
  const article = source([text(1, title, 'Turn the tracking screw.')]);
  expect(suggestQuestions([article])).toEqual([title]);
});
