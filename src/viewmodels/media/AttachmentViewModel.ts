import { useEffect, useEffectEvent, useReducer, useState } from 'react';
import { useServices, useUserSession } from '@context/ServicesContext';
import type { QueuedFile } from '@models/common/OutboxEntry';
import { reasonOf, type RefusalCode } from '@models/common/Refusal';
import { displayKind, type StoredFile } from '@models/media/StoredFile';
import { fileSharing } from '@services/device/fileSharing';
import type { LoadPhase } from '@viewmodels/common/LiveViewModel';
import { type Task, useTask } from '@viewmodels/common/OperationViewModel';
import { useIsOnline } from '@viewmodels/common/SessionViewModel';

/** A record's file, or one that is still in a draft or the outbox. */
export type Attachment = StoredFile & Partial<Pick<QueuedFile, 'path'>>;

export interface AttachmentAddress {
  uri: string | null;
  phase: LoadPhase;
  /** The host has removed the settings of the file's store. */
  isStoreDisconnected: boolean;
  retry(): void;
  /** For an image's `onError`: downloads the file again, once. */
  replaceCopy(): void;
}

function useLocator(): (file: Attachment, streams: boolean) => Promise<string> {
  const { files, media } = useServices();
  const { attachments } = useUserSession();
  return async (file, streams) =>
    (file.path && (await files.uriOf(file.path))) ||
    (streams ? media.getUrl(file.key) : attachments.fetch(file));
}

/** Where a file can be shown from. Photos are kept on the device; video streams. Key the caller by the file. */
export function useAttachmentAddress(file: Attachment): AttachmentAddress {
  const { attachments } = useUserSession();
  const locator = useLocator();
  const locate = useEffectEvent(() =>
    locator(file, displayKind(file.contentType) === 'video'),
  );
  const isOnline = useIsOnline();
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const [failure, setFailure] = useState<{
    attempt: number;
    code: RefusalCode;
  } | null>(null);
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    let isCurrent = true;
    if (!uri) {
      setFailure(null);
      locate().then(
        found => isCurrent && setUri(found),
        error =>
          isCurrent && setFailure({ attempt, code: reasonOf(error).code }),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [uri, isOnline, attempt]);

  const failedPhase = isOnline ? 'error' : 'offline';
  const unanswered = failure?.attempt === attempt ? failedPhase : 'loading';
  return {
    uri,
    phase: uri ? 'ready' : unanswered,
    isStoreDisconnected: failure?.code === 'fileStoreNotConfigured',
    retry,
    replaceCopy() {
      if (attachments.markDamaged(file)) {
        setUri(null);
      }
    },
  };
}

/** Opens the share sheet on a phone, and downloads the file in a browser. */
export function useAttachmentSharing(): Task<[file: Attachment], void> {
  const locate = useLocator();
  return useTask(async file =>
    fileSharing.shareFile({ ...file, uri: await locate(file, false) }),
  );
}
