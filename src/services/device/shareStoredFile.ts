import { Refusal } from '@models/common/Refusal';
import type { LocalFile } from '@models/media/LocalFile';
import { fileSharing } from './fileSharing';
import type { FileStorage } from './types';

/** Shares the file stored at `path`. Refuses with `storageFailed` if there is none. */
export async function shareStoredFile(
  files: FileStorage,
  path: string,
  metadata: Omit<LocalFile, 'uri'>,
): Promise<void> {
  const uri = await files.uriOf(path);
  if (!uri) {
    throw new Refusal('storageFailed');
  }
  await fileSharing.shareFile({ ...metadata, uri });
}
