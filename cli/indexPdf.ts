import { buildSegment } from '@server/manuals/engine';
import { readManual } from '@server/manuals/reading';

export interface IndexedPdf {
  segment: Uint8Array;
  unsearchablePages: number[];
}

export async function indexPdf(
  bytes: Uint8Array,
  options: { ocr: boolean },
): Promise<IndexedPdf> {
  const { passages, unsearchablePages } = await readManual(bytes, options);
  return { segment: buildSegment(passages), unsearchablePages };
}
