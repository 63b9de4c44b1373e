import { describe, expect, it } from 'vitest';
import { readManual } from '@server/manuals/reading';
import { surveyInk } from '@server/manuals/reading/ocr/inkSurvey';
import { openPdf } from '@server/manuals/reading/pdf/pdfFile';
import { manualPdf } from '../../../../dev/sample/manualPdf';
import { scannedPage } from '../../../support/pdfs/scannedPage';
import { wideText } from '../../../support/pdfs/wideText';
import { FAULT_HEADER, FAULTS, read } from './support';

const OIL =
  'Change the gearbox oil every 500 hours and clean the magnetic plug.';

const drawing = (pdf: PDFKit.PDFDocument) =>
  pdf.circle(300, 300, 120).rect(150, 450, 300, 90).stroke();

describe('scanned pages', { timeout: 180_000 }, () => {
  it('fault 22: an image-only PDF is recognised and marked as such', async () => {
    expect(await read([await scannedPage([OIL])])).toMatchObject({
      passages: [{ text: OIL, page: 1, ocr: true }],
      ocrPages: [1],
      unsearchablePages: [],
    });
  });

  it('fault 22: a half-scanned PDF names the pages that gave no text, and no blank one', async () => {
    const pages = [
      'Level the bed.',
      await scannedPage([drawing]),
      await scannedPage([]),
      [],
      await scannedPage([OIL]),
    ];
    expect(await read(pages)).toMatchObject({
      passages: [
        { page: 1, ocr: false },
        { page: 5, ocr: true },
      ],
      ocrPages: [5],
      unsearchablePages: [2],
    });
  });

  it('fault 22: without OCR, scans and pages with broken font maps are named', async () => {
    const pdf = await manualPdf([
      await scannedPage([OIL]),
      [
        wideText('unmapped', [
          'Change the gearbox oil every year',
          'and clean the magnetic plug',
        ]),
      ],
    ]);
    expect(await readManual(pdf, { ocr: false })).toMatchObject({
      passages: [],
      unsearchablePages: [1, 2],
    });
  });

  it('tells a drawing from text before spending time on it', async () => {
    const file = await openPdf(await manualPdf([[drawing], OIL]));
    const [drawn, written] = [1, 2].map(page =>
      surveyInk(file.picture(page, 100, 0)!),
    );
    file.close();
    expect(drawn).toEqual({ blank: false, lettersAcross: 0, lettersDown: 0 });
    expect(written.lettersAcross).toBeGreaterThan(30);
  });

  it('reads the rows of a scanned table', async () => {
    const { passages } = await read([
      await scannedPage([{ header: FAULT_HEADER, rows: FAULTS }]),
    ]);
    expect(passages.map(({ cells }) => cells.at(-1))).toEqual(
      FAULTS.map(([, , text]) => ({ header: 'Remedy', text })),
    );
  });

  it.each([
    [
      'German',
      'Vor dem Öffnen der Tür muss die Maschine abkühlen, damit sich das Öl nicht entzündet.',
    ],
    [
      'Spanish',
      'Antes de la revisión, apague el motor y espere hasta que se enfríe para no dañar los sellos.',
    ],
    [
      'French',
      'Avant le contrôle, arrêtez la pompe et attendez que les pièces soient froides pour ne pas vous brûler.',
    ],
    [
      'Italian',
      'Se la velocità della pompa non è più costante, controllare che il filtro sia pulito e che gli ugelli siano liberi.',
    ],
  ])('finds that a page is in %s', async (_, text) => {
    expect((await read([await scannedPage([text])])).passages).toMatchObject([
      { text },
    ]);
  });

  it('reads a page that was scanned upside down, and highlights it where it is', async () => {
    const [{ text, boxes }] = (
      await read([await scannedPage([OIL], { upsideDown: true })])
    ).passages;
    expect(text).toBe(OIL);
    expect(boxes[0].y).toBeCloseTo(0.9, 1);
  });
});
