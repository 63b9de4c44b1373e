import { Refusal } from '@models/common/Refusal';
import type { FileStorage } from '@services/device/types';
import type { MediaStore } from '@services/media/mediaStore';

const pathOf = (key: string): string => `media/${key}`;

/**
 * Keeps files in the app's document directory, where they open offline. A server refuses
 * keys that it has not seen, so when there is one, files are passed on to it too.
 */
export function localMediaStore(
  files: FileStorage,
  server?: MediaStore,
): MediaStore {
  return {
    async put(key, file, onProgress) {
      await files.keep(file, pathOf(key));
      await server?.put(key, file, onProgress);
    },
    async getUrl(key) {
      const url =
        (await files.uriOf(pathOf(key))) ?? (await server?.getUrl(key));
      if (!url) {
        throw new Refusal('notFound');
      }
      return url;
    },
    async remove(key) {
      await files.remove(pathOf(key));
      await server?.remove(key);
    },
  };
}
