import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserSession } from '@context/ServicesContext';
import { refusalText } from '@i18n/messages';
import type { QueuedFile } from '@models/common/OutboxEntry';
import { Refusal } from '@models/common/Refusal';
import type { LocalFile } from '@models/media/LocalFile';
import { checkFileSize, MAX_FILE_MEGABYTES } from '@models/media/StoredFile';
import { TICKET_LIMITS } from '@models/tickets/TicketLimits';
import { CameraAccessError } from '@services/device/errors';
import { filePicker } from '@services/device/filePicker';
import { mediaPicker } from '@services/device/mediaPicker';
import { systemSettings } from '@services/device/systemSettings';
import { newId } from '@services/server/api';

export const ATTACHMENT_LIMITS = {
  limit: TICKET_LIMITS.files,
  megabytes: MAX_FILE_MEGABYTES,
};

const PICKERS = {
  photo: () => mediaPicker.takePhoto(),
  video: () => mediaPicker.recordVideo(),
  library: () => mediaPicker.pickPhotosAndVideos(),
  files: () => filePicker.pickFiles({ pdfOnly: false, multiple: true }),
};
export type AttachmentSource = keyof typeof PICKERS;

export interface AttachmentPicker {
  files: readonly QueuedFile[];
  add(source: AttachmentSource): void;
  remove(file: QueuedFile): void;
  /** Picked files are being copied, so sending now would leave them out. */
  busy: boolean;
  isFull: boolean;
  /** What was not added, and why. */
  problem: string | null;
  /** Set when the camera was denied and the system's settings can allow it. */
  openSettings: (() => void) | null;
}

interface Problem {
  text: string;
  isDenied?: boolean;
}

/**
 * Picks files into a draft. They are copied to disk at once, and deleted when removed,
 * unless they are `borrowed` from an outbox entry that still needs them.
 */
export function useAttachmentPicker(
  files: readonly QueuedFile[],
  update: (change: (current: readonly QueuedFile[]) => QueuedFile[]) => void,
  borrowed: readonly QueuedFile[] = [],
): AttachmentPicker {
  const { t, i18n } = useTranslation('media');
  const { unsent } = useUserSession();
  const [busy, setBusy] = useState(false);
  const [problems, setProblems] = useState<Problem[]>([]);
  const room = TICKET_LIMITS.files - files.length;

  function describe(error: unknown): Problem {
    if (error instanceof CameraAccessError) {
      const { reason } = error;
      return { text: t(`camera.${reason}`), isDenied: reason === 'denied' };
    }
    return {
      text:
        error instanceof Refusal
          ? refusalText(i18n, error.reason)
          : t('notAdded'),
    };
  }
  const note = (problem: Problem): void =>
    setProblems(earlier => [...earlier, problem]);

  async function keepAll(picked: LocalFile[]): Promise<void> {
    setBusy(true);
    let added = 0;
    for (const file of picked) {
      if (added >= room) {
        note({ text: t('tooMany', ATTACHMENT_LIMITS) });
        break;
      }
      try {
        checkFileSize(file);
        const kept = await unsent.keepFile({ ...file, key: newId() });
        update(current => [...current, kept]);
        added += 1;
      } catch (error) {
        note(describe(error));
      }
    }
    setBusy(false);
  }

  return {
    files,
    add(source) {
      setProblems([]);
      PICKERS[source]().then(keepAll, error => note(describe(error)));
    },
    remove(file) {
      setProblems([]);
      update(current => current.filter(({ key }) => key !== file.key));
      if (!borrowed.some(({ key }) => key === file.key)) {
        unsent.dropFiles([file]).catch(() => undefined);
      }
    },
    busy,
    isFull: room <= 0,
    problem: [...new Set(problems.map(({ text }) => text))].join('\n') || null,
    openSettings: problems.some(({ isDenied }) => isDenied)
      ? systemSettings.open
      : null,
  };
}
