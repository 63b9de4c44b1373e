import { fromByteArray, toByteArray } from 'base64-js';
import { DownloadRefusedError } from './errors';
import { blobAt, createUri, releaseUri } from './objectUrls.web';
import { PathStore } from './pathStore.web';
import { checkedPath } from './storagePath';
import type { FileStorage } from './types';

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

async function fetchBlob(
  url: string,
  onProgress?: (fraction: number) => void,
): Promise<Blob> {
  const { status, headers, body } = await fetch(url, { cache: 'no-store' });
  if (status !== 200) {
    throw new DownloadRefusedError(status);
  }
  const size = Number(headers.get('Content-Length'));
  let received = 0;
  const counted = body?.pipeThrough(
    new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, output) {
        received += chunk.length;
        if (size > 0) {
          onProgress?.(Math.min(1, received / size));
        }
        output.enqueue(chunk);
      },
    }),
  );
  return new Response(counted, { headers }).blob();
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
