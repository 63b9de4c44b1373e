import { range } from 'es-toolkit';
import { LABEL_STOCKS, type LabelStockCode } from '@models/labels/LabelStock';
import { getLabelBox } from '@server/labels/labelGeometry';
import { openPdf } from '@server/manuals/reading/pdf/pdfFile';

const DPI = 140;

/** Rasterises the first page and crops it to one label. Returns rows of pixels, 1 for dark. */
export async function cropLabel(
  pdfBytes: Buffer,
  stockCode: LabelStockCode,
  index: number,
) {
  const pdf = await openPdf(pdfBytes);
  const { pixels, width, pixelsPerPoint } = pdf.picture(1, DPI, 0)!;
  pdf.close();
  const box = getLabelBox(LABEL_STOCKS[stockCode], index);
  const listPixels = (start: number, length: number) =>
    range(
      Math.round(start * pixelsPerPoint),
      Math.round((start + length) * pixelsPerPoint),
    );
  return listPixels(box.y, box.height).map(y =>
    listPixels(box.x, box.width).map(x => Number(pixels[y * width + x]! < 128)),
  );
}
