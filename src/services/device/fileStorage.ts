import {
  appendFile,
  copyFile,
  downloadFile,
  type DownloadResultT,
  read,
  readFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import { AtomicFolder, deleteIfPresent } from './atomicFolder';
import { pathOf, uriFor } from './fileUri';
import { downloadInPieces, type Piece } from './rangedDownload';
import type { FileStorage } from './types';

// Small, because each piece passes through memory and is one step of progress.
const PIECE_BYTES = 2_000_000;
const SILENCE_LIMIT_MS = 60_000;

const files = new AtomicFolder('files');

async function readBase64(
  uri: string,
  start: number,
  end: number,
): Promise<string> {
  // On iOS a length of zero would read to the end of the file.
  return end > start ? read(pathOf(uri), end - start, start, 'base64') : '';
}

function fetchToFile(
  fromUrl: string,
  headers: Record<string, string>,
  toFile: string,
): Promise<DownloadResultT> {
  return new Promise((resolve, reject) => {
    downloadFile({
      fromUrl,
      headers,
      toFile,
      cacheable: false,
      connectionTimeout: SILENCE_LIMIT_MS,
      readTimeout: SILENCE_LIMIT_MS,
      // iOS reports a dropped connection only here, and never settles the promise.
      resumable: () => reject(new Error('The download was cut off.')),
    }).promise.then(resolve, reject);
  });
}

// Header names keep whatever case the server gave them.
const contentRangeOf = ({ headers = {} }: DownloadResultT): string | null =>
  Object.entries(headers).find(([name]) =>
    /^content-range$/i.test(name),
  )?.[1] ?? null;

async function downloadTo(
  draft: string,
  url: string,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const pieceFile = `${draft}.piece`;
  const request = async (headers: { Range: string }): Promise<Piece> => {
    const result = await fetchToFile(url, headers, pieceFile);
    return {
      status: result.statusCode,
      contentRange: contentRangeOf(result),
      async append(onBytes) {
        await appendFile(draft, await readFile(pieceFile, 'base64'), 'base64');
        onBytes(result.bytesWritten);
        return result.bytesWritten;
      },
    };
  };
  try {
    await downloadInPieces(PIECE_BYTES, request, onProgress);
  } finally {
    await deleteIfPresent(pieceFile);
  }
}

export const fileStorage: FileStorage = {
  keep: (file, path) =>
    files.replaceWhenFilled(path, draft => copyFile(pathOf(file.uri), draft)),
  download: (url, path, onProgress) =>
    files.replaceWhenFilled(path, draft => downloadTo(draft, url, onProgress)),
  uriOf: path => files.open(path, async file => uriFor(file)),
  readPart: async (uri, start, end) =>
    new Uint8Array(toByteArray(await readBase64(uri, start, end))),
  readBase64,
  writeBase64: (path, data) =>
    files.replace(path, draft => writeFile(draft, data, 'base64')),
  remove: pathOrFolder => files.remove(pathOrFolder),
};
