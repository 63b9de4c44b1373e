import { useEffect, useRef, useState } from 'react';
import { useServices } from '@context/ServicesContext';
import type { LocalFile } from '@models/media/LocalFile';
import { checkFileSize } from '@models/media/StoredFile';
import { filePicker } from '@services/device/filePicker';
import { newId } from '@services/server/api';
import { useTask } from '@viewmodels/common/OperationViewModel';

export interface FileUpload {
  file: LocalFile | null;
  /** Null where the picker was cancelled or the file refused. */
  pick(): Promise<LocalFile | null>;
  pickError: string | undefined;
  /** Sends what the server lacks, then gives the key. Null on failure, or if the file was given up meanwhile. */
  send(): Promise<string | null>;
  sendError: string | undefined;
  busy: boolean;
  /** From 0 to 1; null before sending begins. */
  progress: number | null;
  giveUp(): void;
}

export const pickPdf = (): Promise<LocalFile[]> =>
  filePicker.pickFiles({ pdfOnly: true, multiple: false });

/** Uploads the first file that `pickFiles` returns. */
export function useFileUpload(
  pickFiles: () => Promise<LocalFile[]>,
): FileUpload {
  const { media } = useServices();
  const [file, setFile] = useState<LocalFile | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  // A ref, so that `send` can follow `pick` without a render between them.
  const pending = useRef<{ key: string; file: LocalFile } | null>(null);
  useEffect(
    () => () => {
      pending.current = null;
    },
    [],
  );

  const sending = useTask(async (key: string, chosen: LocalFile) => {
    setProgress(sent => sent ?? 0);
    await media.put(
      key,
      chosen,
      sent => pending.current?.key === key && setProgress(sent),
    );
  });

  function choose(chosen: LocalFile | null): void {
    pending.current = chosen && { key: newId(), file: chosen };
    setFile(chosen);
    setProgress(null);
    sending.clearError();
  }

  const picking = useTask(async () => {
    const [picked = null] = await pickFiles();
    if (picked) {
      checkFileSize(picked);
      choose(picked);
    }
    return picked;
  });

  return {
    file,
    pick: () =>
      picking.run().then(outcome => (outcome.ok ? outcome.result : null)),
    pickError: picking.error,
    async send() {
      const upload = pending.current;
      const isSent = upload && (await sending.run(upload.key, upload.file)).ok;
      return isSent && pending.current === upload ? upload.key : null;
    },
    sendError: sending.error,
    busy: sending.busy && progress !== null,
    progress,
    giveUp: () => choose(null),
  };
}
