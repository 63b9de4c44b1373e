import fc from 'fast-check';
import { DateTime } from 'luxon';
import { describe, expect, test } from 'vitest';
import { parseFile } from '../../support/spreadsheets';

const parseLines = (...lines: string[]) =>
  parseFile('machines', ['Serial;Model;Customer', ...lines].join('\n'));

test('a serial with another model is a conflict that names both', async () => {
  const { reasons } = await parseLines('sn-1;Press;', ' SN-1 ;Saw;');
  expect(reasons).toEqual([
    '3: Conflict: SN-1 is “Press” on line 2, but “Saw” here.',
  ]);
});

test('a serial with another customer is a conflict that names both', async () => {
  const { reasons } = await parseLines('1;Press;North', '1;Press;South');
  expect(reasons).toEqual([
    '3: Conflict: 1 is “Press, North” on line 2, but “Press, South” here.',
  ]);
});

test('a line that differs only in case is a duplicate', async () => {
  const { reasons } = await parseLines('1;Press;North', '1;PRESS;north');
  expect(reasons).toEqual(['3: Duplicate: 1 is already on line 2.']);
});

test('serials that differ in leading zeros are different machines', async () => {
  const { rows } = await parseLines('7;Press;', '07;Press;', '="007";Press;');
  expect(rows.map(row => row.serial)).toEqual(['7', '07', '007']);
});

test.each([
  ['n/a;Press;', 'missingValue'],
  [`${'9'.repeat(81)};Press;`, 'tooLong'],
  ['"1\n2";Press;', 'controlCharacter'],
  ['1,23457E+11;Press;', 'exponentNotation'],
  ['1;Press;#N/A', 'spreadsheetError'],
  ['Total;12;', 'totalsRow'],
])('rejects %j as %s', async (line, code) => {
  expect((await parseLines(line)).rejected).toMatchObject([{ line: 2, code }]);
});

describe('install dates', () => {
  async function parseDates(texts: string[], options = {}) {
    const lines = texts.map((text, index) => `${index};Press;${text}`);
    const parsed = await parseFile(
      'machines',
      ['Serial;Model;Installed', ...lines].join('\n'),
      options,
    );
    return { ...parsed, dates: parsed.rows.map(row => row.installDate) };
  }

  test.each([
    '2024-03-01',
    '2024/3/1',
    '20240301',
    '2024-03-01T23:30:00-08:00',
    '45352',
    '01-Mar-24',
    'March 1st, 2024',
    '1. März 2024',
    '1 de marzo de 2024',
    '1er mars 2024',
  ])('reads %s without a question', async text => {
    const { dates, questions } = await parseDates([text]);
    expect(dates).toEqual(['2024-03-01']);
    expect(questions).toEqual({});
  });

  test.each(['2023-02-29', '2024', '24-03-15', '1 jui 2024', '9999-12-31'])(
    'rejects %s',
    async text => {
      expect((await parseDates([text])).rejected).toMatchObject([
        { code: 'invalidDate' },
      ]);
    },
  );

  test('asks about a date that is valid in both orders', async () => {
    const { questions, rejected } = await parseDates([
      '05/05/2024',
      '01/02/2024',
    ]);
    expect(questions.dateOrder).toEqual({
      line: 3,
      text: '01/02/2024',
      values: { dayFirst: '2024-02-01', monthFirst: '2024-01-02' },
    });
    expect(rejected).toMatchObject([{ line: 3, code: 'ambiguousDate' }]);
  });

  test('applies the chosen order', async () => {
    const { dates } = await parseDates(['01/02/2024'], {
      dateOrder: 'monthFirst',
    });
    expect(dates).toEqual(['2024-01-02']);
  });

  test('applies the order that another line proves', async () => {
    const { dates } = await parseDates(['01.02.2024', '31.01.2024']);
    expect(dates).toEqual(['2024-02-01', '2024-01-31']);
  });

  test('asks when lines prove both orders', async () => {
    const { rejected } = await parseDates([
      '31/01/2024',
      '01/31/2024',
      '01/02/2024',
    ]);
    expect(rejected).toMatchObject([{ line: 4, code: 'ambiguousDate' }]);
  });

  test('never accepts a date other than the one that was written', async () => {
    const days = fc
      .integer({ min: 0, max: 15_000 })
      .map(offset => DateTime.utc(1990).plus({ days: offset }));
    const formats = fc.constantFrom(
      'dd/MM/yyyy',
      'M/d/yy',
      'd.M.yyyy',
      'MM-dd-yyyy',
      'd MMM yyyy',
    );
    await fc.assert(
      fc.asyncProperty(
        fc.array(days, { maxLength: 4 }),
        formats,
        async (written, format) => {
          const { rows } = await parseDates(
            written.map(date => date.toFormat(format)),
          );
          expect(rows.map(row => row.installDate)).toEqual(
            rows.map(row => written[row.serial].toISODate()),
          );
        },
      ),
      { seed: 1 },
    );
  });
});
