import {
  CachesDirectoryPath,
  copyFile,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { deleteIfPresent } from './atomicFolder';
import { diskName, pathOf, uriFor } from './fileUri';
import type { FileSharing } from './types';

// Android lets other apps read only from the cache, and the receiver sees the
// name on disk. It may read after the sheet closes, so the copy stays until
// the next one.
const SHARED_FOLDER = `${CachesDirectoryPath}/shared`;

export const fileSharing: FileSharing = {
  async shareFile({ uri, name, contentType }) {
    await deleteIfPresent(SHARED_FOLDER);
    await mkdir(SHARED_FOLDER);
    const copy = `${SHARED_FOLDER}/${diskName(name)}`;
    await copyFile(pathOf(uri), copy);
    await Share.open({
      url: uriFor(copy),
      type: contentType,
      failOnCancel: false,
    });
  },
};
