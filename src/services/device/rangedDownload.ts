import { DownloadRefusedError } from './errors';

const WHOLE_FILE = 200;
const PART_OF_FILE = 206;

export interface Piece {
  status: number;
  contentRange: string | null;
  /** Adds the body to the file, and gives its length. */
  append(onBytes: (soFar: number) => void): Promise<number>;
}

/** Fetches a file piece by piece, as one answer from Cloud Functions holds 32 MB at most. */
export async function downloadInPieces(
  pieceBytes: number,
  request: (headers: { Range: string }) => Promise<Piece>,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  for (let start = 0, size = Infinity; start < size; ) {
    const piece = await request({
      Range: `bytes=${start}-${start + pieceBytes - 1}`,
    });
    if (piece.status === WHOLE_FILE && start === 0) {
      await piece.append(() => undefined);
      onProgress?.(1);
      return;
    }
    if (piece.status !== PART_OF_FILE) {
      throw new DownloadRefusedError(piece.status);
    }
    const range = parseContentRange(piece.contentRange);
    const length = await piece.append(soFar =>
      onProgress?.((range.start + soFar) / range.size),
    );
    if (range.start !== start || length === 0 || length !== range.length) {
      throw new Error('The download arrived incomplete.');
    }
    start += length;
    size = range.size;
  }
}

function parseContentRange(header: string | null): {
  start: number;
  length: number;
  size: number;
} {
  const match = /^bytes (\d+)-(\d+)\/(\d+)$/.exec(header ?? '');
  if (!match) {
    throw new Error('The server did not say which part of the file it sent.');
  }
  const start = Number(match[1]);
  return {
    start,
    length: Number(match[2]) - start + 1,
    size: Number(match[3]),
  };
}
