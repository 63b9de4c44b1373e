import { useState } from 'react';
import { DateTime } from 'luxon';
import { useTranslation } from 'react-i18next';
import { useServices } from '@context/ServicesContext';
import { isStaff } from '@models/accounts/Access';
import { supportedLanguage } from '@models/common/Language';
import type { ResultOf } from '@models/common/Operation';
import type { DateRange } from '@models/history/DateRange';
import {
  type ExportFileType,
  exportHistory,
} from '@models/history/HistoryOperations';
import { useTask } from '@viewmodels/common/OperationViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';
import { useServerFileSharing } from '@viewmodels/media/ServerFileViewModel';

type ExportResult = ResultOf<typeof exportHistory>;

interface ExportOptions {
  fileType: ExportFileType;
  includeInternal: boolean;
}

interface HistoryExporter {
  canIncludeInternal: boolean;
  result: ExportResult | null;
  busy: boolean;
  error: string | undefined;
  /** Opens the share sheet on a phone, and downloads the file in a browser. */
  exportFile(options: ExportOptions): void;
}

export function useHistoryExport(
  machineId: string,
  range: DateRange,
): HistoryExporter {
  const { api } = useServices();
  const { i18n } = useTranslation();
  const member = useMember();
  const shareServerFile = useServerFileSharing('historyExport');
  const [result, setResult] = useState<ExportResult | null>(null);

  const { run, busy, error } = useTask(async (options: ExportOptions) => {
    setResult(null);
    const exported = await api.call(exportHistory, {
      ...options,
      machineId,
      range,
      language: supportedLanguage(i18n.language),
      timeZone: DateTime.local().zoneName,
    });
    await shareServerFile(exported.file);
    setResult(exported);
  });

  return {
    canIncludeInternal: isStaff(member),
    result,
    busy,
    error,
    exportFile: run,
  };
}
