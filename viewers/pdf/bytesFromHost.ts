import { toByteArray } from 'base64-js';
import { PDFDataRangeTransport } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type {
  ByteRange,
  Snippet,
} from '@models/manuals/DocumentViewerMessages';
import { onCommand, report } from './host';

/**
 * Tiny, because before it shows a page of a scanner's or word processor's PDF, pdf.js reads the
 * entry of every other page, and those lie scattered over the whole file.
 */
export const CHUNK_BYTES = 2 ** 10;

/** Shared among the ranges that are asked for together, so that a lone one brings its surroundings. */
const READ_AHEAD_BYTES = 2 ** 17;
const BLOCKS_KEPT = 100;

interface Block {
  start: number;
  bytes: Uint8Array;
}

function widened(ranges: ByteRange[]): ByteRange[] {
  const grid = Math.max(
    CHUNK_BYTES,
    2 ** Math.floor(Math.log2(READ_AHEAD_BYTES / ranges.length)),
  );
  const onGrid = ranges.map(({ start, end }) => ({
    start: Math.floor(start / grid) * grid,
    end: Math.ceil(end / grid) * grid,
  }));
  return [
    ...new Map(onGrid.map(range => [JSON.stringify(range), range])).values(),
  ];
}

export class BytesFromHost extends PDFDataRangeTransport {
  private unasked: ByteRange[] = [];
  private awaited: ByteRange[] = [];
  private blocks: Block[] = [];

  constructor(size: number) {
    super(size, null);
    onCommand('bytes', ({ snippets }) => this.receive(snippets));
  }

  override requestDataRange(start: number, end: number): void {
    // pdf.js is not ready for the answer until this call has returned.
    queueMicrotask(() => {
      if (
        !this.serve({ start, end }) &&
        this.unasked.push({ start, end }) === 1
      ) {
        setTimeout(() => this.ask());
      }
    });
  }

  private ask(): void {
    const ranges = widened(this.unasked)
      .map(({ start, end }) => ({ start, end: Math.min(end, this.length) }))
      .sort((a, b) => a.start - b.start);
    this.awaited = this.awaited.concat(this.unasked);
    this.unasked = [];
    report({ type: 'needs', ranges });
  }

  private receive(snippets: Snippet[]): void {
    this.blocks = this.blocks.concat(
      snippets.map(({ start, base64 }) => ({
        start,
        bytes: toByteArray(base64),
      })),
    );
    this.awaited = this.awaited.filter(range => !this.serve(range));
    this.blocks = this.blocks
      .filter(({ bytes }) => bytes.length <= 2 * READ_AHEAD_BYTES)
      .slice(-BLOCKS_KEPT);
  }

  private serve({ start, end }: ByteRange): boolean {
    const block = this.blocks.find(
      each => each.start <= start && end <= each.start + each.bytes.length,
    );
    if (block) {
      this.onDataRange(
        start,
        block.bytes.slice(start - block.start, end - block.start),
      );
    }
    return block !== undefined;
  }
}
