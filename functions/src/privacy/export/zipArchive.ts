import { Readable } from 'node:stream';
import { ZipWriter } from '@zip.js/zip.js';

type Content = Iterable<Buffer> | AsyncIterable<Buffer>;

const toWebStream = (content: Content): ReadableStream =>
  Readable.toWeb(
    Readable.from(content, { objectMode: false }),
  ) as ReadableStream;

/** Streams a ZIP file to `sink`. */
export class ZipArchive {
  private readonly writer: ZipWriter<unknown>;

  constructor(sink: WritableStream<Uint8Array>) {
    this.writer = new ZipWriter(sink, { useWebWorkers: false });
  }

  async addText(path: string, content: Content): Promise<void> {
    await this.writer.add(path, toWebStream(content));
  }

  /** Photos, videos and PDFs are compressed already, so they are stored as they are. */
  async addMedia(path: string, content: Content): Promise<void> {
    await this.writer.add(path, toWebStream(content), { level: 0 });
  }

  /** Also closes `sink`. */
  async close(): Promise<void> {
    await this.writer.close();
  }
}
