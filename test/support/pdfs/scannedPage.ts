import { openPdf } from '@server/manuals/reading/pdf/pdfFile';
import { manualPdf, type PagePart } from '../../../dev/sample/manualPdf';

const DPI = 150;

/** A page for `manualPdf` that shows the parts only as a picture, as a scanner gives them. */
export async function scannedPage(
  parts: PagePart[],
  { upsideDown = false } = {},
): Promise<PagePart[]> {
  const original = await openPdf(await manualPdf([parts]));
  const picture = original.picture(1, DPI, upsideDown ? 2 : 0)!;
  original.close();

  return [
    pdf => {
      const image = pdf.ref({
        Type: 'XObject',
        Subtype: 'Image',
        Width: picture.width,
        Height: picture.height,
        ColorSpace: 'DeviceGray',
        BitsPerComponent: 8,
      });
      image.end(Buffer.from(picture.pixels));
      const { width, height, xobjects } = pdf.page;
      xobjects.Scan = image;
      pdf
        .save()
        .transform(width, 0, 0, -height, 0, height)
        .addContent('/Scan Do')
        .restore();
    },
  ];
}
