import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { buildLabelLink } from '@models/labels/LabelLink';
import {
  countLabelsPerSheet,
  LABEL_STOCK_CODES,
  LABEL_STOCKS,
} from '@models/labels/LabelStock';
import { getLabelBox, POINTS_PER_MM } from '@server/labels/labelGeometry';
import { renderLabelSheets } from '@server/labels/renderLabelSheets';
import { projectPath } from '../../../scripts/projectPath';
import { cropLabel } from '../../support/labels';
import { extractPdfPages, extractPdfText } from '../../support/pdfText';

prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(
      projectPath('node_modules/zxing-wasm/dist/reader/zxing_reader.wasm'),
    ),
  },
});

const LINK = buildLabelLink('https://service.machines.example', randomUUID());

const renderSerials = (serials: string[], options = {}) =>
  renderLabelSheets({
    labels: serials.map(serial => ({
      link: LINK,
      serial,
      model: 'Hydraulic press '.repeat(7),
    })),
    organizationName: 'Example Machines',
    stock: LABEL_STOCKS.L7160,
    skipCount: 0,
    language: 'en',
    ...options,
  });

async function decodeCodes(rows: number[][]) {
  const data = Uint8ClampedArray.from(
    rows
      .flat()
      .flatMap(isDark => (isDark ? [0, 0, 0, 255] : [255, 255, 255, 255])),
  );
  const codes = await readBarcodes({
    data,
    width: rows[0].length,
    height: rows.length,
  });
  return codes.map(({ text }) => text);
}

test.each(LABEL_STOCK_CODES)(
  'the last label of a %s sheet decodes to its link',
  async code => {
    const stock = LABEL_STOCKS[code];
    const lastIndex = countLabelsPerSheet(stock) - 1;
    const pdf = await renderSerials(['SN-001'], {
      stock,
      skipCount: lastIndex,
    });
    expect(await decodeCodes(await cropLabel(pdf, code, lastIndex))).toEqual([
      LINK,
    ]);
  },
);

test.each([
  ['L7160', 7.21, 15.15],
  ['5160', 4.76, 12.7],
])(
  'the first %s label is %d mm from the left and %d mm from the top',
  (code, left, top) => {
    const { x, y } = getLabelBox(LABEL_STOCKS[code], 0);
    expect(x / POINTS_PER_MM).toBeCloseTo(left);
    expect(y / POINTS_PER_MM).toBeCloseTo(top);
  },
);

test('continues on a new sheet when the first is full', async () => {
  const pdf = await renderSerials(
    range(5).map(index => `SN-${index}`),
    { skipCount: 19 },
  );
  const pages = await extractPdfPages(pdf);
  expect(pages.map(page => page.match(/SN-\d/g))).toEqual([
    ['SN-0', 'SN-1'],
    ['SN-2', 'SN-3', 'SN-4'],
  ]);
});

test.each(['W'.repeat(80), '机器-Ж7'])(
  'prints the whole serial %s',
  async serial => {
    const text = await extractPdfText(await renderSerials([serial]));
    expect(text.replaceAll(' ', '')).toContain(serial);
  },
);

test('long texts stay inside the smallest label', async () => {
  const pdf = await renderSerials(['W'.repeat(80)], {
    stock: LABEL_STOCKS[5160],
  });
  const rows = await cropLabel(pdf, '5160', 0);
  expect([
    ...rows[0],
    ...rows.at(-1),
    ...rows.map(row => row.at(-1)),
  ]).not.toContain(1);
});
