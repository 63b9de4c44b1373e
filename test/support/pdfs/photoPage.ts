import { scannedPage } from './scannedPage';

/** A scanned page that shows a machine and no words. */
export const photoPage = () =>
  scannedPage([
    pdf => {
      pdf.polygon([90, 620], [500, 600], [440, 330], [150, 360]).fill('#444');
      pdf.circle(300, 220, 90).lineWidth(14).stroke('#222');
    },
  ]);
