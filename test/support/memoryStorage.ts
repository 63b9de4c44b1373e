import { fromByteArray, toByteArray } from 'base64-js';
import type { FileStorage, TextStorage } from '@services/device/types';
import { addStorageRefusals } from '@services/offline/storageRefusals';

const removeFrom = (map: Map<string, unknown>) => async (target: string) =>
  [...map.keys()]
    .filter(path => path === target || path.startsWith(`${target}/`))
    .forEach(path => map.delete(path));

/** A device's disk. It outlives the app, so a test can restart one on it. */
export function memoryDisk() {
  const textAt = new Map<string, string>();
  const bytesAt = new Map<string, Uint8Array>();
  function writeFile<T>(files: Map<string, T>, path: string, content: T) {
    if (disk.isFull) {
      throw new Error('ENOSPC');
    }
    files.set(path, content);
  }
  const disk = {
    textAt,
    bytesAt,
    isFull: false,
    /** What a download receives. */
    fetchBytes: (url: string): Promise<Uint8Array> =>
      Promise.reject(new Error(`No response for ${url}.`)),
    /** A file as a picker would hand it over. */
    pick(name: string, contentType: string, bytes: Uint8Array) {
      bytesAt.set(`picked/${name}`, bytes);
      return { uri: `picked/${name}`, name, contentType, size: bytes.length };
    },
    texts: {
      read: async path => textAt.get(path) ?? null,
      write: async (path, text) => writeFile(textAt, path, text),
      list: async folder =>
        [...textAt.keys()].filter(path => path.startsWith(`${folder}/`)).sort(),
      remove: removeFrom(textAt),
    } satisfies TextStorage,
    files: addStorageRefusals({
      keep: async ({ uri }, path) => writeFile(bytesAt, path, bytesAt.get(uri)),
      download: async (url, path) =>
        writeFile(bytesAt, path, await disk.fetchBytes(url)),
      writeBase64: async (path, data) =>
        writeFile(bytesAt, path, toByteArray(data)),
      readBase64: async (uri, start, end) =>
        fromByteArray(bytesAt.get(uri).subarray(start, end)),
      uriOf: async path => (bytesAt.has(path) ? path : null),
      readPart: async (uri, start, end) =>
        bytesAt.get(uri).subarray(start, end),
      remove: removeFrom(bytesAt),
    } as FileStorage),
  };
  return disk;
}
