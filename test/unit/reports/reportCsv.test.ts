import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { createTranslator } from '@i18n/translator';
import { buildReport, resolvePeriod } from '@server/reports/buildReport';
import { formatReportCsv } from '@viewmodels/reports/reportCsv';
import { createTicketRow } from '../../support/reports';

const CREATED_AT = Date.parse('2026-03-10T08:00Z');

function createCsv(language, customerName = 'North Plant') {
  const period = resolvePeriod(
    { from: '2026-03-10', to: '2026-03-10', timeZone: 'UTC' },
    Infinity,
  );
  const row = createTicketRow(CREATED_AT, {
    response: { at: CREATED_AT, durationMs: 90_000 },
  });
  const report = buildReport([row], period, {});
  report.groups.customerId[0].name = customerName;
  return formatReportCsv(createTranslator(language), report, 'All');
}

const parseCsv = (csv, delimiter = ',') =>
  Papa.parse(csv, { header: true, delimiter }).data;

test('the file has a row for the total, each interval and each group', () => {
  expect(
    parseCsv(createCsv('en')).map(row => [row.Breakdown, row.Opened]),
  ).toEqual(
    ['Total', 'Day', 'Customer', 'Model', 'Agent', 'Channel'].map(breakdown => [
      breakdown,
      '1',
    ]),
  );
});

test('the file starts with a byte order mark', () => {
  expect(createCsv('en')[0]).toBe('\uFEFF');
});

test.each([
  ['de', 'Erste Antwort, Median (Minuten)'],
  ['es', 'Primera respuesta, mediana (minutos)'],
  ['fr', 'Première réponse, médiane (minutes)'],
  ['it', 'Prima risposta, mediana (minuti)'],
])('"%s" uses semicolons and decimal commas', (language, heading) => {
  expect(parseCsv(createCsv(language), ';')[0][heading]).toBe('1,5');
});

test.each(['=1+1', '+49 Works', '-2', '@SUM(A1)', '\t=1', '007', '1-2', '3E5'])(
  'the name %j is escaped',
  name => {
    expect(parseCsv(createCsv('en', name))[2].Name).toBe(`'${name}`);
  },
);

test.each(['Müller, "Süd"; Werk 2', '3D Works'])(
  'the name %j is unchanged',
  name => {
    expect(parseCsv(createCsv('en', name))[2].Name).toBe(name);
  },
);
