// pdf.js reads page text with `for await` on a ReadableStream, which WebKit on iOS lacks.
import '@sec-ant/readable-stream/polyfill/asyncIterator';
import { toByteArray } from 'base64-js';
import {
  getDocument,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
// Loaded like this, pdf.js parses in the page itself and needs no worker address.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { BytesFromHost, CHUNK_BYTES } from './bytesFromHost';

/** Hands pdf.js the character maps, fonts and decoders that the build put into the page. */
class EmbeddedFiles {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const base64 = document.getElementById(`file:${filename}`)?.textContent;
    if (!base64) {
      throw new Error(`The page does not hold ${filename}.`);
    }
    return toByteArray(base64);
  }
}

export function loadPdf(size: number): Promise<PDFDocumentProxy> {
  return getDocument({
    range: new BytesFromHost(size),
    rangeChunkSize: CHUNK_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    BinaryDataFactory: EmbeddedFiles,
    useSystemFonts: false,
    isEvalSupported: false,
  }).promise;
}
