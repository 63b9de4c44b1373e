import type { FileStorage, TextStorage } from '@services/device/types';

const removeFrom = (map: Map<string, unknown>) => async (target: string) =>
  [...map.keys()]
    .filter(path => path === target || path.startsWith(`${target}/`))
    .forEach(path => map.delete(path));

/** A device's disk. It outlives the app, so a test can restart one on it. */
export function memoryDisk() {
  const textAt = new Map<string, string>();
  const bytesAt = new Map<string, Uint8Array>();
  const disk = {
    textAt,
    bytesAt,
    isFull: false,
    /** A file as a picker would hand it over. */
    pick(name: string, contentType: string, bytes: Uint8Array) {
      bytesAt.set(`picked/${name}`, bytes);
      return { uri: `picked/${name}`, name, contentType, size: bytes.length };
    },
    texts: {
      read: async path => textAt.get(path) ?? null,
      async write(path, text) {
        if (disk.isFull) {
          throw new Error('ENOSPC');
        }
        textAt.set(path, text);
      },
      list: async folder =>
        [...textAt.keys()].filter(path => path.startsWith(`${folder}/`)).sort(),
      remove: removeFrom(textAt),
    } satisfies TextStorage,
    files: {
      async keep({ uri }, path) {
        bytesAt.set(path, bytesAt.get(uri));
      },
      uriOf: async path => (bytesAt.has(path) ? path : null),
      readPart: async (uri, start, end) =>
        bytesAt.get(uri).subarray(start, end),
      remove: removeFrom(bytesAt),
    } as FileStorage,
  };
  return disk;
}
