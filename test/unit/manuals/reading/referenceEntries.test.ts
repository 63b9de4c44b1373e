import { describe, expect, it } from 'vitest';
import { passagesOf, textsOf } from './support';

type Font = [name: string, size: number];
const BODY: Font = ['Helvetica', 10];
const BOLD: Font = ['Helvetica-Bold', 10];
const TITLE: Font = ['Helvetica-Bold', 13];

const drawTexts =
  (...texts: [font: Font, text: string, x: number, y: number][]) =>
  (pdf: PDFKit.PDFDocument) =>
    texts.forEach(([[name, size], text, x, y]) =>
      pdf.font(name).fontSize(size).text(text, x, y, { lineBreak: false }),
    );

const DESCRIPTION = 'Sets the time in which the motor reaches its rated speed.';

describe("a parameter's entry", () => {
  it('has its title as heading, although a note shares the line', async () => {
    const passages = await passagesOf([
      [
        drawTexts(
          [TITLE, 'P12 Ramp time', 72, 100],
          [BODY, 'See also P13', 430, 102],
          [BODY, DESCRIPTION, 72, 122],
        ),
      ],
    ]);
    expect(passages.at(-1)?.headings).toEqual(['P12 Ramp time']);
  });

  it('has its title as heading, although it ends in an abbreviation', async () => {
    const passages = await passagesOf([
      [
        drawTexts(
          [BOLD, 'P12 - Ramp Time Accel.', 72, 100],
          [BODY, DESCRIPTION, 72, 120],
        ),
      ],
    ]);
    expect(passages).toMatchObject([{ headings: ['P12 - Ramp Time Accel.'] }]);
  });

  it('does not take a label and its value for a table header', async () => {
    const rows = [
      ['Values', 'Default:', '5 s'],
      ['', 'Minimum:', '1'],
      ['', 'Maximum:', '600'],
    ];
    const passages = await passagesOf([
      [{ header: rows[0], rows: rows.slice(1) }],
    ]);
    expect(passages[0]?.text).toBe('Values: Default: 5 s');
  });
});

it('steps under a "Procedure" label keep the heading and warning of their section', async () => {
  const warning = 'WARNING: The oil is hot and can cause burns.';
  const passages = await passagesOf([
    [
      { heading: 'Changing the oil' },
      warning,
      'Have a tray of ten litres and a new sealing ring at hand.',
      { heading: 'Procedure', level: 3 },
      { steps: ['Open the drain plug under the tank.', 'Fill in new oil.'] },
    ],
  ]);
  expect(passages.at(-1)).toMatchObject({
    kind: 'steps',
    headings: ['Changing the oil'],
    warnings: [warning],
  });
});

it('a numbered title under the second column ends an unruled table', async () => {
  const passages = await passagesOf([
    [
      drawTexts(
        [BOLD, 'Tools', 72, 100],
        [BODY, 'Wrench, size 13', 180, 100],
        [BOLD, 'Duration', 72, 116],
        [BODY, 'Ten minutes', 180, 116],
        [BOLD, '4.2.1 Setting the ramp', 180, 138],
        [BODY, DESCRIPTION, 180, 156],
      ),
    ],
  ]);
  expect(passages.at(-1)).toMatchObject({
    headings: ['4.2.1 Setting the ramp'],
    text: DESCRIPTION,
  });
});

it('a header in a grid of its own names the columns of the grid below', async () => {
  const drawHeader = (pdf: PDFKit.PDFDocument) => {
    pdf
      .rect(72, 100, 100, 40)
      .rect(172, 100, 100, 20)
      .rect(272, 100, 100, 20)
      .rect(172, 120, 100, 20)
      .rect(272, 120, 100, 20)
      .stroke();
    drawTexts(
      [BOLD, 'Model', 77, 115],
      [BOLD, 'Input', 177, 105],
      [BOLD, 'Output', 277, 105],
      [BOLD, 'Volts', 177, 125],
      [BOLD, 'Amps', 277, 125],
    )(pdf);
    pdf.y = 150;
  };
  const rows = [
    ['D10', '230', '4.5'],
    ['D20', '400', '9.0'],
  ];
  const texts = await textsOf([
    [drawHeader, { rows, widths: [100, 100, 100] }],
  ]);
  expect(texts.at(-1)).toBe('Model: D20\nInput Volts: 400\nOutput Amps: 9.0');
});
