import { useCallback, useEffect, useReducer, useState } from 'react';
import { useServices, useUserSession } from '@context/ServicesContext';
import type { QueuedFile } from '@models/common/OutboxEntry';
import { Refusal } from '@models/common/Refusal';
import { extensionOf } from '@models/media/LocalFile';
import { displayKind, type StoredFile } from '@models/media/StoredFile';
import { fileSharing } from '@services/device/fileSharing';
import { cacheFolder } from '@services/offline/userFolders';
import type { LoadPhase } from '@viewmodels/common/LiveViewModel';
import { type Task, useTask } from '@viewmodels/common/OperationViewModel';
import { useIsOnline } from '@viewmodels/common/SessionViewModel';

/** A record's file, or one that is still in a draft or the outbox. */
export type Attachment = StoredFile & Partial<Pick<QueuedFile, 'path'>>;

export interface AttachmentAddress {
  uri: string | null;
  phase: LoadPhase;
  retry(): void;
}

function useLocator(): (file: Attachment, streams: boolean) => Promise<string> {
  const { files, media } = useServices();
  const { userId } = useUserSession();
  return useCallback(
    async ({ key, name, path }, streams) => {
      const copy = `${cacheFolder(userId)}/attachments/${key}${extensionOf(
        name,
      )}`;
      const atHand =
        (path && (await files.uriOf(path))) || (await files.uriOf(copy));
      if (atHand) {
        return atHand;
      }
      const url = await media.getUrl(key);
      if (streams) {
        return url;
      }
      await files.download(url, copy);
      const uri = await files.uriOf(copy);
      if (!uri) {
        throw new Refusal('storageFailed');
      }
      return uri;
    },
    [files, media, userId],
  );
}

/** Where a photo or video can be shown from. Photos are kept on the device; video streams. */
export function useAttachmentAddress({
  key,
  name,
  contentType,
  size,
  path,
}: Attachment): AttachmentAddress {
  const locate = useLocator();
  const isOnline = useIsOnline();
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const [found, setFound] = useState<{
    key: string;
    attempt: number;
    uri: string | null;
  }>();
  const uri = found?.key === key ? found.uri : null;

  useEffect(() => {
    let isCurrent = true;
    if (!uri) {
      const file = { key, name, contentType, size, path };
      void locate(file, displayKind(contentType) === 'video')
        .catch(() => null)
        .then(answer => isCurrent && setFound({ key, attempt, uri: answer }));
    }
    return () => {
      isCurrent = false;
    };
  }, [locate, uri, key, name, contentType, size, path, isOnline, attempt]);

  const failure = isOnline ? 'error' : 'offline';
  const hasFailed = found?.key === key && found.attempt === attempt;
  const unanswered = hasFailed ? failure : 'loading';
  return { uri, phase: uri ? 'ready' : unanswered, retry };
}

/** Opens the share sheet on a phone, and downloads the file in a browser. */
export function useAttachmentSharing(): Task<[file: Attachment], void> {
  const locate = useLocator();
  return useTask(async file =>
    fileSharing.shareFile({ ...file, uri: await locate(file, false) }),
  );
}
