import { utils } from '@e965/xlsx';
import { describe, expect, test } from 'vitest';
import {
  checkImportFileSize,
  IMPORT_LIMITS,
  MEGABYTE,
} from '@models/imports/ImportLimits';
import {
  createMachinesCsv,
  createXlsx,
  parseFile,
} from '../../support/spreadsheets';

const TABLE = [
  ['Serial', 'Model', 'Customer'],
  ['007', 'Presse P200', 'Müller & Sœur – Köln'],
  ['24/008', 'Tour T1', 'Peña'],
];
const EXPECTED_ROWS = [
  { serial: '007', model: 'Presse P200', customer: 'Müller & Sœur – Köln' },
  { serial: '24/008', model: 'Tour T1', customer: 'Peña' },
];
const joinTable = (delimiter = ',', lineEnd = '\n') =>
  TABLE.map(row => row.join(delimiter)).join(lineEnd);
const encodeWindows1252 = (text: string) =>
  Buffer.from(text.replace('œ', '\x9c').replace('–', '\x96'), 'latin1');
const expectRefusal = (content: string | Buffer, reason: object) =>
  expect(parseFile('machines', content)).rejects.toMatchObject({ reason });

test.each(
  Object.entries({
    commas: joinTable(),
    semicolons: joinTable(';'),
    tabs: joinTable('\t'),
    'a byte-order mark': `\uFEFF${joinTable()}`,
    'Windows line ends': joinTable(',', '\r\n'),
    'title rows': `Installed base, all plants\nModel:;all\n\n${joinTable(';')}`,
    'empty rows': `${joinTable(',', '\n\n,,\n')}\n  \n`,
    'upper-case headers': joinTable().replace('Serial,Model', 'SERIAL ,MODEL'),
    'a repeated header': `${joinTable()}\n${TABLE[0].join(',')}`,
    'a delimiter after each data line': joinTable().replace(
      /(Köln|Peña)/g,
      '$1,',
    ),
    'decomposed accents': joinTable().normalize('NFD'),
    'UTF-16': Buffer.from(`\uFEFF${joinTable('\t')}`, 'utf16le'),
    'Windows-1252': encodeWindows1252(joinTable(';')),
    'an xlsx sheet after a notes sheet': createXlsx({
      Notes: [['Read me']],
      Machines: [['Installed base'], [], ...TABLE],
    }),
  }),
)('reads the same machines from a file with %s', async (_name, content) => {
  expect(await parseFile('machines', content)).toMatchObject({
    rows: EXPECTED_ROWS,
    rejected: [],
  });
});

describe('CSV', () => {
  test('counts empty lines and multi-line fields in line numbers', async () => {
    const { reasons } = await parseFile(
      'machines',
      'Serial,Model,Notes\n\n1,A,"two\nlines"\n2,,',
    );
    expect(reasons).toEqual(['5: Model is missing.']);
  });

  test('rejects a line that an unquoted delimiter has shifted', async () => {
    const { rows, rejected } = await parseFile(
      'machines',
      'Model,Serial,Notes\nPress,1,\nPress, large,2,',
    );
    expect(rows).toHaveLength(1);
    expect(rejected).toMatchObject([{ line: 3, code: 'tooManyFields' }]);
  });

  test('keeps an inch mark in an unquoted field', async () => {
    const { rows } = await parseFile(
      'machines',
      'Serial,Model\n1,12" saw\n2,14" saw',
    );
    expect(rows.map(row => row.model)).toEqual(['12" saw', '14" saw']);
  });

  test.each(['1,A,"old\n2,B,', '1,A,"old\n2,B,12" blade\n3,C,'])(
    'refuses a stray quote instead of losing the lines after it: %j',
    lines =>
      expectRefusal(`Serial,Model,Notes\n${lines}`, {
        code: 'importUnclosedQuote',
        values: { line: 2 },
      }),
  );
});

describe('xlsx', () => {
  const parseSerialCell = (cell: unknown) =>
    parseFile(
      'machines',
      createXlsx({
        Sheet: [
          ['Serial', 'Model'],
          [cell, 'Press'],
        ],
      }),
    );

  test.each([
    [38, '00000', '00038'],
    [38, '"SN-"000', 'SN-038'],
    [9192, '#,##0.00', '9192'],
    [123456789012345, 'General', '123456789012345'],
  ])(
    'reads the number %d in format %s as the serial %s',
    async (value, format, serial) => {
      const { rows } = await parseSerialCell({ t: 'n', v: value, z: format });
      expect(rows).toMatchObject([{ serial }]);
    },
  );

  test('rejects a numeric serial whose last digits a spreadsheet has dropped', async () => {
    const { rejected } = await parseSerialCell(1234567890123450);
    expect(rejected).toMatchObject([{ code: 'exponentNotation' }]);
  });

  test('reads a date cell without a question', async () => {
    const date = { t: 'n', v: 45323, z: 'm/d/yy' };
    const content = createXlsx({
      Sheet: [
        ['Serial', 'Model', 'Install date'],
        ['1', 'Press', date],
      ],
    });
    const { rows, questions } = await parseFile('machines', content);
    expect(rows).toMatchObject([{ installDate: '2024-02-01' }]);
    expect(questions).toEqual({});
  });

  test('applies a merged cell to each of its rows', async () => {
    const sheet = utils.aoa_to_sheet([
      TABLE[0],
      ['1', 'Press', 'North'],
      ['2', 'Press'],
    ]);
    sheet['!merges'] = [utils.decode_range('C2:C3')];
    const { rows } = await parseFile('machines', createXlsx({ sheet }));
    expect(rows.map(row => row.customer)).toEqual(['North', 'North']);
  });

  test('reads the chosen sheet', async () => {
    const content = createXlsx({
      First: TABLE,
      Second: [TABLE[0], ['9', 'Saw']],
    });
    const { rows } = await parseFile('machines', content, { sheetIndex: 1 });
    expect(rows).toMatchObject([{ serial: '9' }]);
  });
});

describe('limits', () => {
  /** Overwrites the first worksheet's uncompressed size in the central directory. */
  function declareUnpackedSize(size: number) {
    const bytes = createXlsx({ Sheet: TABLE });
    const entryOffset = bytes.lastIndexOf('xl/worksheets/sheet1.xml') - 46;
    bytes.writeUInt32LE(size, entryOffset + 24);
    return bytes;
  }

  test('refuses a file above the size limit', () => {
    const size = IMPORT_LIMITS.fileMegabytes * MEGABYTE + 1;
    expect(() => checkImportFileSize({ name: 'a.csv', size })).toThrow(
      'fileTooLarge',
    );
  });

  test('refuses one row more than the limit', () =>
    expectRefusal(createMachinesCsv(IMPORT_LIMITS.rowCount + 1), {
      code: 'importTooManyRows',
    }));

  test('refuses one column more than the limit', () =>
    expectRefusal('a,'.repeat(IMPORT_LIMITS.columnCount), {
      code: 'importTooManyColumns',
    }));

  test('refuses an archive that declares more than the unpacked limit', () =>
    expectRefusal(
      declareUnpackedSize(IMPORT_LIMITS.unpackedMegabytes * MEGABYTE),
      { code: 'importUnpackedTooLarge' },
    ));

  test('refuses an archive that unpacks to more than it declares', () =>
    expectRefusal(declareUnpackedSize(10), { code: 'importUnreadable' }));

  test('refuses a binary file', () =>
    expectRefusal(Buffer.from('d0cf11e0a1b11ae13e000300', 'hex'), {
      code: 'importUnreadable',
    }));

  test('refuses a file without data', () =>
    expectRefusal('\n,,\n', { code: 'importNoRows' }));
});
