import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { LANGUAGES } from '@models/common/Language';
import {
  buildPreview,
  findSectionIndex,
  parseSections,
} from '@models/knowledge/ArticleText';
import { HEADINGS } from '@server/knowledge/fromTicket/strings';
import { buildPassages } from '@server/knowledge/passages';
import { MAX_PASSAGE } from '@server/manuals/reading/passages/sizing';

const parseBlocks = (body: string) =>
  parseSections(body).flatMap(({ blocks }) => blocks);
const splitBody = (body: string) => buildPassages({ title: 'Title', body });

describe('parseSections', () => {
  test.each([
    ['2) Open the lid', { kind: 'step', marker: '2', text: 'Open the lid' }],
    ['- Gloves', { kind: 'bullet', text: 'Gloves' }],
    ['ACHTUNG! Heiß', { kind: 'warning', marker: 'ACHTUNG', text: 'Heiß' }],
    ['Warning:\n\nHot oil', { kind: 'warning', text: 'Hot oil' }],
    ['Warning lamps flash', { kind: 'paragraph' }],
    ['1.5 bar is enough', { kind: 'paragraph' }],
    ['-5 °C is the limit', { kind: 'paragraph' }],
    ['<b>#3</b> **bolt**', { kind: 'paragraph', text: '<b>#3</b> **bolt**' }],
    ['1. Open\r\nthe lid', { kind: 'step', text: 'Open\nthe lid' }],
  ])('parses %j as one block', (body, expected) => {
    expect(parseBlocks(body)).toMatchObject([expected]);
  });

  test('starts a section at each heading', () => {
    const sections = parseSections('Intro\n# Cause\nWear\n## Remedy\nReplace');
    expect(sections.map(({ heading }) => heading)).toEqual([
      null,
      'Cause',
      'Remedy',
    ]);
  });
});

test.each([
  ['Oil', 1],
  ['Steps', -1],
  ['Belt', -1],
])('findSectionIndex maps the heading "%s" to %i', (heading, expected) => {
  const sections = parseSections('# Steps\n# Oil\n# Steps');
  expect(findSectionIndex(sections, heading)).toBe(expected);
});

describe('buildPreview', () => {
  test('omits headings and warnings', () => {
    expect(buildPreview('Warning: Hot\n# Cause\nWorn\nseal')).toBe('Worn seal');
  });

  test('does not truncate within a value', () => {
    const prefix = 'x'.repeat(157);
    expect(buildPreview(`${prefix} 450 Nm`)).toBe(`${prefix}…`);
  });
});

describe('buildPassages', () => {
  test('keeps a procedure whole around a warning between its steps', () => {
    expect(splitBody('1. Drain\nWarning: Hot oil\n2. Refill')[0]).toMatchObject(
      {
        kind: 'steps',
        text: '1. Drain\n2. Refill',
        warnings: ['Warning: Hot oil'],
      },
    );
  });

  test("does not attach one procedure's warning to another", () => {
    const passages = splitBody(
      '# Oil\nWarning: Hot\n1. Drain\n# Belt\n1. Slacken',
    );
    expect(passages[1]).toMatchObject({ text: '1. Slacken', warnings: [] });
  });

  test('attaches the warnings of a safety section to every procedure', () => {
    const passages = splitBody('# Safety\nDanger: 400 V\n# Belt\n1. Slacken');
    expect(passages[0]).toMatchObject({
      text: '1. Slacken',
      warnings: ['Danger: 400 V'],
    });
  });

  test('indexes each problem as a heading of its own solution', () => {
    const passages = splitBody(
      '# Problem\nLeak\n# Solution\nSeal\n# Problem\nNoise\n# Lösung\nOil',
    );
    expect(passages).toMatchObject([
      { text: 'Seal', headings: ['Title', 'Leak', 'Solution'] },
      { text: 'Oil', headings: ['Title', 'Noise', 'Lösung'] },
    ]);
  });

  test.each(LANGUAGES)(
    'pairs the headings of a ticket draft in "%s"',
    language => {
      const { problem, solution } = HEADINGS[language];
      expect(splitBody(`${problem}\nLeak\n${solution}\nSeal`)).toMatchObject([
        { text: 'Seal', headings: expect.arrayContaining(['Leak']) },
      ]);
    },
  );

  test('keeps a problem that has no solution as a passage', () => {
    expect(splitBody('# Problem\nLeak')).toMatchObject([{ text: 'Leak' }]);
  });

  test('splits a long paragraph into passages of bounded length', () => {
    const lengths = splitBody('Check the oil level. '.repeat(200)).map(
      ({ text }) => text.length,
    );
    expect(Math.max(...lengths)).toBeLessThanOrEqual(MAX_PASSAGE);
  });

  test('loses no line, whatever the line prefixes are', () => {
    const prefix = fc.constantFrom(
      '',
      '\n',
      '# ',
      '1. ',
      '2. ',
      '- ',
      'Warning: ',
    );
    fc.assert(
      fc.property(fc.array(prefix, { minLength: 1 }), prefixes => {
        const body = prefixes
          .map((start, index) => `${start}line${index}.`)
          .join('\n');
        const output = JSON.stringify(splitBody(body));
        prefixes.forEach((_, index) =>
          expect(output).toContain(`line${index}.`),
        );
      }),
      { seed: 4 },
    );
  });
});
