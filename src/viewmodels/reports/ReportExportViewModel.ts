import { fromByteArray } from 'base64-js';
import { useTranslation } from 'react-i18next';
import { useServices, useUserSession } from '@context/ServicesContext';
import { MAX_VISIBLE_GROUPS, type Report } from '@models/reports/Report';
import { getReport } from '@models/reports/ReportOperations';
import { shareStoredFile } from '@services/device/shareStoredFile';
import { cacheFolder } from '@services/offline/userFolders';
import { type Task, useTask } from '@viewmodels/common/OperationViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';
import { formatReportCsv } from './reportCsv';
import type { ReportState } from './ReportViewModel';

/** Opens the share sheet on a phone, and downloads the file in a browser. */
export function useReportExport({
  period: { from, to },
  filters,
  parameters,
}: ReportState): Task<[Report], void> {
  const { api } = useServices();
  const { files } = useUserSession();
  const { i18n } = useTranslation();
  const path = `${cacheFolder(useMember().id)}/report.csv`;
  const scopeLabel = [
    `${from} – ${to}`,
    ...filters.map(({ label }) => label),
  ].join(', ');

  return useTask(async (shownReport: Report) => {
    const hasAllNames = Object.values(shownReport.groups).every(
      groups => groups.length <= MAX_VISIBLE_GROUPS,
    );
    const report = hasAllNames
      ? shownReport
      : await api.call(getReport, parameters);
    const bytes = new TextEncoder().encode(
      formatReportCsv(i18n, report, scopeLabel),
    );
    await files.writeBase64(path, fromByteArray(bytes));
    await shareStoredFile(files, path, {
      name: `serialwright_${from}_${to}.csv`,
      contentType: 'text/csv',
      size: bytes.length,
    });
  });
}
