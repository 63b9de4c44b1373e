import { describe, expect, test } from 'vitest';
import { passagesOf, placed, textsOf } from './support';

type Drawing = (pdf: PDFKit.PDFDocument) => void;

const drawBold =
  (...texts: Parameters<typeof placed>): Drawing =>
  pdf => {
    placed(...texts)(pdf.font('Helvetica-Bold'));
    pdf.font('Helvetica');
  };

const drawRules =
  (...rules: [y: number, fromX: number, toX: number][]): Drawing =>
  pdf =>
    rules.forEach(([y, fromX, toX]) =>
      pdf.moveTo(fromX, y).lineTo(toX, y).stroke(),
    );

describe('safety notices', () => {
  const STEPS = placed(
    ['Follow these steps:', 72, 138],
    ['1. Remove the cover of the motor.', 72, 152],
    ['2. Pull out both brushes.', 72, 166],
  );
  const WRAPPED_LINES: Parameters<typeof placed> = [
    ['Unplug the grinder and wait', 160, 100],
    ['until the spindle stands still', 160, 112],
    ['before you open the housing.', 72, 124],
  ];

  test('bold text around a drawn signal word is the warning of the steps below', async () => {
    const passages = await passagesOf([[drawBold(...WRAPPED_LINES), STEPS]]);
    expect(passages.find(({ kind }) => kind === 'steps')?.warnings).toEqual([
      'Unplug the grinder and wait until the spindle stands still before you open the housing.',
    ]);
  });

  test('regular text around a picture is no warning', async () => {
    const passages = await passagesOf([[placed(...WRAPPED_LINES), STEPS]]);
    expect(passages.map(({ kind }) => kind)).toEqual(['text', 'steps']);
  });

  test('the exclamation mark of a warning triangle stays out of the text', async () => {
    const notice = placed(
      ['WARNING: The capacitors stay charged for five', 120, 100],
      ['!', 80, 112],
      ['minutes after the supply is switched off.', 120, 112],
    );
    expect(await textsOf([[notice]])).toEqual([
      'WARNING: The capacitors stay charged for five minutes after the supply is switched off.',
    ]);
  });
});

test('a figure label beside the second line of a step does not split the step', async () => {
  const page = placed(
    ['1. Remove the filter from its housing by', 72, 100],
    ['pulling on the tab at its upper end, and', 84, 112],
    ['rinse it under running water until the', 84, 124],
    ['water comes out clear on the far side.', 84, 136],
    ['2. Push the filter back into the housing.', 72, 148],
    ['Filter tab', 400, 109],
    ['Housing', 400, 131],
    ['Drain', 400, 153],
  );
  const [text] = await textsOf([[page]]);
  expect(text).toContain('from its housing by pulling on the tab');
});

describe('tables with only horizontal rules', () => {
  test('a vertically centred cell belongs to every row that it spans', async () => {
    const page = [
      drawRules(
        [96, 72, 500],
        [116, 72, 500],
        [136, 190, 270],
        [136, 390, 500],
        [156, 72, 500],
        [176, 190, 270],
        [176, 390, 500],
        [196, 72, 500],
      ),
      drawBold(
        ['Kit', 76, 101],
        ['Machine type and size', 220, 101],
        ['Order number', 400, 101],
      ),
      placed(
        ['Seal kit', 76, 131],
        ['Mixer', 210, 121],
        ['Small', 305, 131],
        ['700101', 400, 121],
        ['Cutter', 210, 141],
        ['700102', 400, 141],
        ['Blade kit', 76, 171],
        ['Mixer', 210, 161],
        ['Large', 305, 171],
        ['700201', 400, 161],
        ['Cutter', 210, 181],
        ['700202', 400, 181],
      ),
    ];
    const passages = await passagesOf([page]);
    expect(passages.map(({ cells }) => cells.map(({ text }) => text))).toEqual([
      ['Seal kit', 'Mixer', 'Small', '700101'],
      ['Seal kit', 'Cutter', 'Small', '700102'],
      ['Blade kit', 'Mixer', 'Large', '700201'],
      ['Blade kit', 'Cutter', 'Large', '700202'],
    ]);
  });

  test('cells on different baselines are not read as two columns of text', async () => {
    const page = [
      drawRules([96, 72, 340], [126, 72, 340], [146, 72, 340], [166, 72, 340]),
      drawBold(['Gearbox', 76, 106]),
      placed(['Small gearbox', 76, 131], ['Large gearbox', 76, 151]),
      drawBold(['Quantity of oil in', 230, 100], ['the housing [l]', 236, 112]),
      placed(['0.5', 260, 133], ['1.2', 260, 153]),
    ];
    expect(await textsOf([page])).toContainEqual(
      expect.stringMatching(/Large gearbox\D*1\.2/),
    );
  });
});

test('a lead-in line set apart from its table is the caption of the rows', async () => {
  const [row] = await passagesOf([
    [
      pdf => pdf.text('If the spindle does not start:').moveDown(0.5),
      {
        header: ['Cause', 'Remedy'],
        rows: [
          ['Door open', 'Close the door'],
          ['Fuse blown', 'Replace the fuse'],
        ],
      },
    ],
  ]);
  expect(row.headings).toEqual(['If the spindle does not start']);
});
