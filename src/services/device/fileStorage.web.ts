import { fromByteArray, toByteArray } from 'base64-js';
import { blobAt, createUri, releaseUri } from './objectUrls.web';
import { PathStore } from './pathStore.web';
import { downloadInPieces, type Piece } from './rangedDownload';
import { checkedPath } from './storagePath';
import type { FileStorage } from './types';

const PIECE_BYTES = 8_000_000;

const files = new PathStore<Blob>('files');
const urisByPath = new Map<string, string>();

function releaseUris(pathOrFolder: string): void {
  const prefix = `${checkedPath(pathOrFolder)}/`;
  for (const [path, uri] of urisByPath) {
    if (`${path}/`.startsWith(prefix)) {
      urisByPath.delete(path);
      releaseUri(uri);
    }
  }
}

async function store(path: string, blob: Blob): Promise<void> {
  await files.write(path, blob);
  releaseUris(path);
}

function readCounting(
  { body, headers }: Response,
  onBytes: (soFar: number) => void,
): Promise<Blob> {
  let received = 0;
  const counter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, output) {
      received += chunk.length;
      onBytes(received);
      output.enqueue(chunk);
    },
  });
  return new Response(body?.pipeThrough(counter), { headers }).blob();
}

async function fetchBlob(
  url: string,
  onProgress?: (fraction: number) => void,
): Promise<Blob> {
  const pieces: Blob[] = [];
  const request = async (headers: { Range: string }): Promise<Piece> => {
    const response = await fetch(url, { headers, cache: 'no-store' });
    return {
      status: response.status,
      contentRange: response.headers.get('Content-Range'),
      async append(onBytes) {
        const piece = await readCounting(response, onBytes);
        pieces.push(piece);
        return piece.size;
      },
    };
  };
  await downloadInPieces(PIECE_BYTES, request, onProgress);
  return new Blob(pieces, { type: pieces[0]?.type });
}

const readPart: FileStorage['readPart'] = async (uri, start, end) =>
  new Uint8Array(await blobAt(uri).slice(start, end).arrayBuffer());

export const fileStorage: FileStorage = {
  keep: async (file, path) => store(path, blobAt(file.uri)),
  download: async (url, path, onProgress) =>
    store(path, await fetchBlob(url, onProgress)),
  async uriOf(path) {
    const blob = await files.read(path);
    if (!blob) {
      return null;
    }
    const uri = urisByPath.get(path) ?? createUri(blob);
    urisByPath.set(path, uri);
    return uri;
  },
  readPart,
  readBase64: async (uri, start, end) =>
    fromByteArray(await readPart(uri, start, end)),
  writeBase64: async (path, data) =>
    store(path, new Blob([new Uint8Array(toByteArray(data))])),
  async remove(pathOrFolder) {
    await files.remove(pathOrFolder);
    releaseUris(pathOrFolder);
  },
};
