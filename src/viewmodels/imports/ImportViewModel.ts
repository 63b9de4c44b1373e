import { useMemo } from 'react';
import { sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useServices } from '@context/ServicesContext';
import { refusalText } from '@i18n/messages';
import { supportedLanguage } from '@models/common/Language';
import {
  exportRejectedLines,
  resumeImport,
  stopImport,
} from '@models/imports/ImportOperations';
import {
  batchesOfImport,
  type ImportRun,
  importRuns,
} from '@models/imports/ImportRun';
import type { Rejection } from '@models/imports/Rejection';
import { useNavigator, useParams } from '@navigation/hooks';
import {
  type LiveList,
  type LiveRecord,
  useList,
  useRecord,
} from '@viewmodels/common/LiveViewModel';
import { type Task, useTask } from '@viewmodels/common/OperationViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';
import { useServerFileSharing } from '@viewmodels/media/ServerFileViewModel';

export interface ImportPage {
  run: LiveRecord<ImportRun>;
  /** Why the import failed, in the user's language. */
  failure: string | null;
  rejections: LiveList<Rejection>;
  stopping: Task<[], null>;
  resuming: Task<[], null>;
  /** Shares the file of rejected lines. */
  exporting: Task<[], void>;
  openRecords(): void;
  openLabels(): void;
  goBack(): void;
}

export function useImportPage(): ImportPage {
  const navigator = useNavigator();
  const { api } = useServices();
  const { i18n } = useTranslation();
  const { importId } = useParams<'Import'>();
  const { orgId } = useMember();
  const shareServerFile = useServerFileSharing('rejectedLines');
  const run = useRecord(importRuns, importId);
  const batches = useList(
    batchesOfImport({ orgId, importId, hasRejections: true }),
  );
  const rejections = useMemo(
    () =>
      sortBy(
        batches.items.flatMap(batch => batch.rejections),
        ['line'],
      ),
    [batches.items],
  );

  return {
    run,
    failure: run.record?.failure ? refusalText(i18n, run.record.failure) : null,
    rejections: { ...batches, items: rejections },
    stopping: useTask(() => api.call(stopImport, { importId })),
    resuming: useTask(() => api.call(resumeImport, { importId })),
    exporting: useTask(async () => {
      const language = supportedLanguage(i18n.language);
      const { file } = await api.call(exportRejectedLines, {
        importId,
        language,
      });
      await shareServerFile(file);
    }),
    openRecords: () =>
      navigator.navigate(run.record?.kind === 'parts' ? 'Parts' : 'Machines'),
    openLabels: () => navigator.navigate('Labels', { importId }),
    goBack: navigator.goBack,
  };
}
