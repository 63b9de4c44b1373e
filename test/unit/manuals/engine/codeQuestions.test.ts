import { describe, expect, test } from 'vitest';
import { ask, source, table, text } from './support';

const manual = source([
  text(1, 'Operation', 'The conveyor is stopped with the red button.'),
  table(2, 'Spare parts', [
    'Part number | Description',
    '47110815 | Drive belt',
    '47110816 | Tension roller',
  ]),
  table(3, 'Error list', [
    'Error | Meaning',
    'Error 211 | Fan blocked',
    'Error 212 | Door open',
    'Error 213 | Motor too hot',
  ]),
]);

test('"code" introduces a fault code after any word', () => {
  expect(ask(manual, 'it stopped with code 212').shown).toContain('Door open');
});

test('a part number typed in groups of digits finds its row', () => {
  expect(ask(manual, 'part no. 4711 0816').shown).toContain('Tension roller');
});

describe('a refusal', () => {
  test.each(['What does error 219 mean?', 'E77', 'XQF fault'])(
    'of the unknown fault code in "%s" has the fault table as its closest page',
    question => {
      const { answered, citations } = ask(manual, question);
      expect(answered).toBe(false);
      expect(citations[0].page).toBe(3);
    },
  );

  test('of an unknown part number does not cite the fault table', () => {
    const { citations } = ask(manual, 'part no. 47110899');
    expect(citations.map(({ page }) => page)).not.toContain(3);
  });
});
