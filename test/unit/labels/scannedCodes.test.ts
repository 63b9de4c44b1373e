import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { buildLabelLink, parseLabelLink } from '@models/labels/LabelLink';
import { findGs1Serial } from '@models/machines/Gs1';

const GS = '\u001d';
const GTIN = '09506000134352';

test.each([
  `(01)${GTIN}(21)24/007`,
  `(01) ${GTIN} (21)24/007(10)LOT21`,
  `01${GTIN}2124/007`,
  `]C101${GTIN}112103212124/007`,
  `${GS}01${GTIN}10LOT21${GS}2124/007`,
  `01${GTIN}2124/007${GS}240P200`,
  `]d22124/007`,
  `https://id.example/01/${GTIN}/10/21/21/24%2F007?11=240301`,
  `https://maker.example/products/01/${GTIN}/21/24%2F007`,
])('finds the serial 24/007 in %j', code => {
  expect(findGs1Serial(code)).toBe('24/007');
});

test.each([
  '(8004)9506000A7',
  `${GS}80049506000A7`,
  'https://id.example/8004/9506000A7',
])('uses the asset identifier of %j as the serial', code => {
  expect(findGs1Serial(code)).toBe('9506000A7');
});

test.each([
  '21007',
  '80041234',
  '01095060001343532124007',
  `01${GTIN}10LOT2124007`,
  `(01)${GTIN}`,
  'https://maker.example/news/21/march',
  `https://id.example/01/${GTIN}/21/%E0`,
])('finds no GS1 serial in %j', code => {
  expect(findGs1Serial(code)).toBeNull();
});

test.each(['https://service.example/', 'http://localhost:8080'])(
  "parses a label's link under %s",
  appUrl => {
    const machineId = randomUUID();
    expect(parseLabelLink(buildLabelLink(appUrl, machineId))).toBe(machineId);
  },
);

test('a link to a product page is not a label', () => {
  expect(parseLabelLink('https://maker.example/machines/p200')).toBeNull();
});
