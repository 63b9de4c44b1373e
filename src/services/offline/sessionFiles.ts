import { Refusal } from '@models/common/Refusal';
import type { FileStorage } from '@services/device/types';

export interface SessionFiles extends FileStorage {
  stop(): void;
}

/** A download or write that ends after `stop` is deleted and rejects, so its caller cannot show it to the next user. */
export function openSessionFiles(files: FileStorage): SessionFiles {
  let isStopped = false;

  async function discardIfStopped(path: string): Promise<void> {
    if (isStopped) {
      await files.remove(path);
      throw new Refusal('signedOut');
    }
  }

  return {
    ...files,
    async download(url, path, onProgress) {
      await files.download(url, path, onProgress);
      await discardIfStopped(path);
    },
    async writeBase64(path, data) {
      await files.writeBase64(path, data);
      await discardIfStopped(path);
    },
    stop() {
      isStopped = true;
    },
  };
}
