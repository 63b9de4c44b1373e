import { Refusal } from '@models/common/Refusal';

/** What a record keeps of a file that it holds. */
export interface StoredFile {
  key: string;
  name: string;
  contentType: string;
  size: number;
}

export const MAX_FILE_MEGABYTES = 100;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 2 ** 20;

/** One part is one request, and fits one Firestore document. */
export const PART_BYTES = 1_000_000;

export const partCount = (size: number): number => Math.ceil(size / PART_BYTES);

/** `end` is exclusive. */
export function partBounds(
  size: number,
  part: number,
): { start: number; end: number } {
  return {
    start: part * PART_BYTES,
    end: Math.min(size, (part + 1) * PART_BYTES),
  };
}

export function checkFileSize(
  { name, size }: Pick<StoredFile, 'name' | 'size'>,
  megabytes = MAX_FILE_MEGABYTES,
): void {
  if (size === 0) {
    throw new Refusal('fileEmpty', { name });
  }
  if (size > megabytes * 2 ** 20) {
    throw new Refusal('fileTooLarge', { name, megabytes });
  }
}

/** How a file may be shown. Anything else, SVG and HTML included, is only ever downloaded. */
export function displayKind(
  contentType: string,
): 'image' | 'video' | 'pdf' | null {
  if (/^image\/(jpeg|png|gif|webp|heic|avif)$/.test(contentType)) {
    return 'image';
  }
  if (/^video\/(mp4|quicktime|webm|3gpp)$/.test(contentType)) {
    return 'video';
  }
  return contentType === 'application/pdf' ? 'pdf' : null;
}
