import { stat } from '@dr.pogodin/react-native-fs';
import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type { LocalFile } from '@models/media/LocalFile';
import { diskName, pathOf } from './fileUri';
import { UNKNOWN_CONTENT_TYPE } from './pickedFiles';
import type { FilePicker } from './types';

// What the picker returns is a short-lived handle, perhaps to a file in a
// cloud, and its stated size may be missing.
async function copyIntoApp(picked: DocumentPickerResponse): Promise<LocalFile> {
  const name = picked.name ?? 'file';
  const [copy] = await keepLocalCopy({
    files: [{ uri: picked.uri, fileName: diskName(name) }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  const { size } = await stat(pathOf(copy.localUri));
  const contentType = picked.type ?? UNKNOWN_CONTENT_TYPE;
  return { uri: copy.localUri, name, contentType, size };
}

const isCancellation = (error: unknown): boolean =>
  isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;

export const filePicker: FilePicker = {
  async pickFiles({ pdfOnly, multiple }) {
    try {
      const picked = await pick({
        type: pdfOnly ? types.pdf : types.allFiles,
        allowMultiSelection: multiple,
      });
      return await Promise.all(picked.map(copyIntoApp));
    } catch (error) {
      if (isCancellation(error)) {
        return [];
      }
      throw error;
    }
  },
};
