import pMap from 'p-map';
import { Refusal } from '@models/common/Refusal';
import { MINUTE } from '@models/common/Time';
import type { LocalFile } from '@models/media/LocalFile';
import {
  beginUpload,
  linkToMedia,
  removeUpload,
} from '@models/media/MediaOperations';
import { checkFileSize, partBounds, partCount } from '@models/media/StoredFile';
import type { FileStorage } from '@services/device/types';
import type { Api } from '@services/server/api';
import type { MediaStore } from './mediaStore';

const PARTS_AT_ONCE = 3;
const PART_TIMEOUT = 4 * MINUTE;
const SERVICE_UNAVAILABLE = 503;

async function sendPart(
  url: string,
  body: Uint8Array<ArrayBuffer>,
): Promise<void> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), PART_TIMEOUT);
  const response = await fetch(url, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/octet-stream' },
    body,
    signal: abort.signal,
  }).catch(() => null);
  clearTimeout(timer);
  if (!response?.ok) {
    throw new Refusal(
      response?.status === SERVICE_UNAVAILABLE
        ? 'fileStoreUnavailable'
        : 'unreachable',
    );
  }
}

export function functionsMediaStore(
  api: Api,
  files: Pick<FileStorage, 'readPart'>,
  functionsUrl: string,
): MediaStore {
  function readPart(
    { uri, name, size }: LocalFile,
    part: number,
  ): Promise<Uint8Array<ArrayBuffer>> {
    const { start, end } = partBounds(size, part);
    const unreadable = (): never => {
      throw new Refusal('fileUnreadable', { name });
    };
    return files
      .readPart(uri, start, end)
      .then(
        bytes => (bytes.length === end - start ? bytes : unreadable()),
        unreadable,
      );
  }

  return {
    async put(key, file, onProgress) {
      const { name, contentType, size } = file;
      checkFileSize(file);
      const { path, missingParts } = await api.call(beginUpload, {
        key,
        name,
        contentType,
        size,
      });
      let left = missingParts.length;
      await pMap(
        missingParts,
        async part => {
          await sendPart(
            `${functionsUrl}${path}/${part}`,
            await readPart(file, part),
          );
          left -= 1;
          onProgress?.(1 - left / partCount(size));
        },
        { concurrency: PARTS_AT_ONCE },
      );
    },

    getUrl: async key =>
      `${functionsUrl}${(await api.call(linkToMedia, { key })).path}`,

    async remove(key) {
      await api.call(removeUpload, { key });
    },
  };
}
