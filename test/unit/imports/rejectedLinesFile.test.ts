import { read, utils, write } from '@e965/xlsx';
import { expect, test } from 'vitest';
import { writeRejectedLines } from '@server/imports/rejectedLinesFile';
import { parseFile } from '../../support/spreadsheets';

async function exportRejected(content: string | Buffer, language = 'en') {
  const { table, rejected } = await parseFile('machines', content);
  const bytes = writeRejectedLines(table, rejected, language);
  const workbook = read(bytes, { cellNF: true });
  const [sheet] = Object.values(workbook.Sheets);
  return {
    bytes,
    workbook,
    sheet,
    rows: utils.sheet_to_json(sheet, { header: 1 }),
  };
}

test('lists each rejected line with a translated reason', async () => {
  const { rows } = await exportRejected('Serial,Model\n1,Press\n007,', 'de');
  expect(rows).toEqual([
    ['Abgelehnte Zeile', 'Grund', 'Serial', 'Model'],
    ['3', 'Modell fehlt.', '007', ''],
  ]);
});

test('stores a formula as text', async () => {
  const { sheet } = await exportRejected('Serial,Model\n,=1+1');
  expect(sheet.D2).toMatchObject({ t: 's', v: '=1+1', z: '@' });
  expect(sheet.D2.f).toBeUndefined();
});

test('is importable once corrected', async () => {
  const { workbook, sheet } = await exportRejected('Serial,Model\n007,');
  sheet.D2 = { t: 's', v: 'Press' };
  const { rows } = await parseFile(
    'machines',
    write(workbook, { type: 'buffer' }),
  );
  expect(rows).toMatchObject([{ serial: '007', model: 'Press' }]);
});

test('a shifted line stays rejected until it is corrected', async () => {
  const { bytes } = await exportRejected('Model,Serial\nPress, large,1');
  expect(await parseFile('machines', bytes)).toMatchObject({
    rows: [],
    rejected: [{ code: 'missingValue' }],
  });
});

test('a second export replaces the line and reason columns', async () => {
  const first = await exportRejected('Serial,Model\n007,');
  expect((await exportRejected(first.bytes)).rows).toEqual(first.rows);
});
