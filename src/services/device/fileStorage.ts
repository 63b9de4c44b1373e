import {
  copyFile,
  downloadFile,
  read,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import { AtomicFolder } from './atomicFolder';
import { DownloadRefusedError } from './errors';
import type { FileStorage } from './types';

const PROGRESS_INTERVAL_MS = 200;
const SILENCE_LIMIT_MS = 60_000;

const files = new AtomicFolder('files');

// The library takes plain paths, and leaves a URI's percent-escapes as they are.
const pathOf = (uri: string): string =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));

const uriFor = (file: string): string =>
  `file://${file.split('/').map(encodeURIComponent).join('/')}`;

async function readBase64(
  uri: string,
  start: number,
  end: number,
): Promise<string> {
  // On iOS a length of zero would read to the end of the file.
  return end > start ? read(pathOf(uri), end - start, start, 'base64') : '';
}

async function downloadTo(
  toFile: string,
  fromUrl: string,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const status = await new Promise<number>((resolve, reject) => {
    downloadFile({
      fromUrl,
      toFile,
      cacheable: false,
      connectionTimeout: SILENCE_LIMIT_MS,
      readTimeout: SILENCE_LIMIT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten, contentLength }) => {
        if (contentLength > 0) {
          onProgress?.(Math.min(1, bytesWritten / contentLength));
        }
      },
      // iOS reports a dropped connection only here, and never settles the promise.
      resumable: () => reject(new Error('The download was cut off.')),
    }).promise.then(result => resolve(result.statusCode), reject);
  });
  if (status !== 200) {
    throw new DownloadRefusedError(status);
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
