import { useServices, useUserSession } from '@context/ServicesContext';
import type { StoredFile } from '@models/media/StoredFile';
import { shareStoredFile } from '@services/device/shareStoredFile';
import { cacheFolder } from '@services/offline/userFolders';
import { useMember } from '@viewmodels/common/SessionViewModel';

/**
 * Moves a file that the server generated for this user to the device, replacing the previous one in
 * `directoryName`. It then opens the share sheet on a phone, and downloads the file in a browser.
 */
export function useServerFileSharing(
  directoryName: string,
  { keepOnServer = false } = {},
): (file: StoredFile) => Promise<void> {
  const { media } = useServices();
  const { files } = useUserSession();
  const directory = `${cacheFolder(useMember().id)}/${directoryName}`;

  return async ({ key, ...metadata }) => {
    const path = `${directory}/${key}`;
    await files.remove(directory);
    try {
      await files.download(await media.getUrl(key), path);
    } finally {
      if (!keepOnServer) {
        // If this fails, the sweep deletes the upload later.
        media.remove(key).catch(() => undefined);
      }
    }
    await shareStoredFile(files, path, metadata);
  };
}
