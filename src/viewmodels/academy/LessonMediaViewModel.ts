import { useMemo } from 'react';
import { noop } from 'es-toolkit';
import { useServices } from '@context/ServicesContext';
import { readLessonSnippets } from '@models/academy/LearningOperations';
import type { StoredFile } from '@models/media/StoredFile';
import { ManualFile } from '@services/documents/manualFile';
import { useMember } from '@viewmodels/common/SessionViewModel';
import {
  type PdfBridge,
  usePdfBridge,
} from '@viewmodels/documents/PdfPageViewModel';

/** Streams a lesson's PDF. The course's listener closes the lesson if access is lost. */
export function useLessonPdf(
  { key, size }: StoredFile,
  startPage: number,
): PdfBridge {
  const services = useServices();
  const userId = useMember().id;
  const file = useMemo(
    () => new ManualFile(services, userId, key, readLessonSnippets),
    [services, userId, key],
  );
  const spot = { page: Math.max(1, startPage), boxes: [] };
  return usePdfBridge(file, size, spot, noop);
}
