import type { Turns } from '../pageContent';
import type { Engine } from './engine';

const GREY = 1;
const WHITE = 0xffffffff;
const MAX_PIXELS = 12_000_000;

export interface PagePicture {
  width: number;
  height: number;
  pixelsPerPoint: number;
  /** One byte a pixel, row by row; 0 is black. */
  pixels: Uint8Array;
}

export function renderPage(
  { calls, memory }: Engine,
  page: number,
  dpi: number,
  turns: Turns,
): PagePicture {
  const across = calls.FPDF_GetPageWidthF(page);
  const down = calls.FPDF_GetPageHeightF(page);
  const scale = Math.min(dpi / 72, Math.sqrt(MAX_PIXELS / (across * down)));
  const width = Math.ceil((turns % 2 ? down : across) * scale);
  const height = Math.ceil((turns % 2 ? across : down) * scale);
  const buffer = calls.malloc(width * height);
  const bitmap = calls.FPDFBitmap_CreateEx(width, height, GREY, buffer, width);
  calls.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
  calls.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, turns, 0);
  const pixels = memory.HEAPU8.slice(buffer, buffer + width * height);
  calls.FPDFBitmap_Destroy(bitmap);
  calls.free(buffer);
  return { width, height, pixelsPerPoint: scale, pixels };
}
