import { describe, expect, it } from 'vitest';
import { readManual } from '@server/manuals/reading';
import { openPdf } from '@server/manuals/reading/pdf/pdfFile';
import { manualPdf } from '../../../../dev/sample/manualPdf';
import { passagesOf, read } from './support';

/** Where the first page, as displayed, has ink. */
async function inkOf(pdf: Uint8Array) {
  const file = await openPdf(pdf);
  const { pixels, width, height } = file.picture(1, 72, 0)!;
  file.close();
  const inked = [...pixels.keys()].filter(index => pixels[index] < 200);
  const xs = inked.map(index => (index % width) / width);
  const ys = inked.map(index => Math.floor(index / width) / height);
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

describe('where a passage stands', () => {
  it('fault 18: names the physical and the printed page, first, last and after a blank one', async () => {
    const { passages, unsearchablePages } = await read(
      [
        'Unpack the lathe.',
        'Level the bed.',
        [],
        'Fill with oil.',
        'Run it in.',
      ],
      { footer: page => String(page + 10) },
    );
    expect(
      passages.map(({ text, page, printedPage }) => [text, page, printedPage]),
    ).toEqual([
      ['Unpack the lathe.', 1, '11'],
      ['Level the bed.', 2, '12'],
      ['Fill with oil.', 4, '14'],
      ['Run it in.', 5, '15'],
    ]);
    expect(unsearchablePages).toEqual([]);
  });

  it('fault 18: cites a one-page file at page 1', async () => {
    expect(await passagesOf(['Level the bed.'])).toMatchObject([
      { page: 1, printedPage: null },
    ]);
  });

  it.each([
    [(page: number) => `Page ${page} of 3`, '2'],
    [(page: number) => `- ${page + 4} -`, '6'],
    [(page: number) => `6-${page}`, '6-2'],
    [(page: number) => ['iii', 'iv', 'v'][page - 1], 'iv'],
    [() => 'Edition 2', null],
  ])('reads the printed number in style %#', async (footer, printed) => {
    const passages = await passagesOf(['Unpack it.', 'Level it.', 'Oil it.'], {
      footer,
    });
    expect(passages[1]).toMatchObject({
      text: 'Level it.',
      printedPage: printed,
    });
  });

  it.each(
    [0, 90, 180, 270].flatMap(page => [0, 90, 270].map(text => [page, text])),
  )(
    'fault 18: the highlight covers the words on a cropped page turned by %i with text turned by %i',
    async (pageAngle, textAngle) => {
      const draw = (pdf: PDFKit.PDFDocument) => {
        Object.assign(pdf.page.dictionary.data, {
          Rotate: pageAngle,
          CropBox: [40, 150, 560, 800],
        });
        pdf
          .rotate(textAngle, { origin: [200, 300] })
          .text('Tighten the nut to 25 Nm.', 200, 300);
      };
      const pdf = await manualPdf([[draw]]);
      const [{ text, boxes }] = (await readManual(pdf)).passages;
      const ink = await inkOf(pdf);
      expect(text).toBe('Tighten the nut to 25 Nm.');
      for (const side of ['x', 'y', 'width', 'height'] as const) {
        expect(Math.abs(boxes[0][side] - ink[side])).toBeLessThan(0.008);
      }
    },
  );
});
