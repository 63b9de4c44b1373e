import { expect, test } from 'vitest';
import { hasOpenQuestion } from '@models/imports/ImportPreview';
import { createXlsx, parseFile } from '../../support/spreadsheets';

function parsePrices(prices: string[], options = {}, header = 'Price') {
  const lines = prices.map((price, index) => `P-${index};Seal;${price}`);
  return parseFile(
    'parts',
    [`Part no;Name;${header}`, ...lines].join('\n'),
    options,
  );
}

test.each([
  ['$1,234.5', '1234.50', 'USD'],
  ['1.234,50 €', '1234.50', 'EUR'],
  ['1\u202f234,50\u00a0EUR', '1234.50', 'EUR'],
  ["CHF 1'234.5000", '1234.50', 'CHF'],
  ['12,- €', '12.00', 'EUR'],
])('reads %s as %s %s', async (text, price, currency) => {
  expect((await parsePrices([text])).rows).toMatchObject([{ price, currency }]);
});

test.each([
  ['https://shop.example/1501', 'invalidPrice'],
  ['-5', 'invalidPrice'],
  ['2 for 5', 'invalidPrice'],
  ['0.125', 'tooManyDecimals'],
  ['$5', 'currencyMismatch'],
])('rejects the EUR price %s as %s', async (text, code) => {
  const { rejected } = await parsePrices([text], { currency: 'EUR' });
  expect(rejected).toMatchObject([{ line: 2, code }]);
});

test('a part without a price has no currency', async () => {
  const { rows } = await parsePrices([''], { currency: 'EUR' });
  expect(rows).toMatchObject([{ price: null, currency: null }]);
});

test('asks whether a mark separates decimals or thousands', async () => {
  const { questions, rejected } = await parsePrices(['1.200 €']);
  expect(questions.decimalMark.values).toEqual({ point: '1.2', comma: '1200' });
  expect(rejected).toMatchObject([{ code: 'ambiguousNumber' }]);
});

test('applies the decimal mark that another line proves', async () => {
  const { rows } = await parsePrices(['1.200 €', '3,50 €']);
  expect(rows.map(row => row.price)).toEqual(['1200.00', '3.50']);
});

test('asks for the currency of bare prices', async () => {
  const { questions } = await parsePrices(['5']);
  expect(hasOpenQuestion(questions, {})).toBe(true);
});

test('the chosen currency replaces the one proposed for $', async () => {
  const { rows } = await parsePrices(['$5', '6'], { currency: 'CAD' });
  expect(rows.map(row => row.currency)).toEqual(['CAD', 'CAD']);
});

test('takes the currency from the header', async () => {
  const { rows } = await parsePrices(['5'], {}, 'Preis in CHF');
  expect(rows).toMatchObject([{ price: '5.00', currency: 'CHF' }]);
});

test('a word in the header is not taken for a currency code', async () => {
  const { rows } = await parsePrices(['5'], {}, 'Price (all models)');
  expect(rows).toMatchObject([{ currency: null }]);
});

test('reads an xlsx price as its cell displays it', async () => {
  const price = { t: 'n', v: 1234.5678, z: '#,##0.00\\ [$€-407]' };
  const content = createXlsx({
    Parts: [
      ['SKU', 'Name', 'Price'],
      ['P-1', 'Seal', price],
    ],
  });
  expect((await parseFile('parts', content)).rows).toMatchObject([
    { price: '1234.57', currency: 'EUR' },
  ]);
});

test.each(['0.5', '-1', 'many'])('rejects the stock %s', async stock => {
  const { rejected } = await parsePrices([stock], {}, 'Stock');
  expect(rejected).toMatchObject([{ code: 'invalidStock' }]);
});

test('a part number with another price is a conflict that names both', async () => {
  const { reasons } = await parseFile(
    'parts',
    'SKU,Name,Price\np-1,Seal,€5\nP-1,Seal,€6',
  );
  expect(reasons).toEqual([
    '3: Conflict: P-1 is “Seal, 5.00 EUR” on line 2, but “Seal, 6.00 EUR” here.',
  ]);
});
