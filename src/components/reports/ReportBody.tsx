import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasActivity } from '@models/reports/Report';
import {
  EmptyState,
  ErrorState,
  type IconName,
  LoadingState,
  OfflineState,
} from '@ui';
import type { ReportState } from '@viewmodels/reports/ReportViewModel';
import Breakdown from './Breakdown';
import MetricSections from './MetricSections';
import TicketCharts from './TicketCharts';

export const REPORT_ICON: IconName = 'chart-bar';

export default function ReportBody({
  state,
}: {
  state: ReportState;
}): ReactElement {
  const { t } = useTranslation('reports');
  const { result: report, phase, error, isRefused, retry } = state.request;
  if (phase === 'offline') {
    return <OfflineState onRetry={retry} />;
  }
  if (phase === 'error') {
    return (
      <ErrorState message={error} onRetry={isRefused ? undefined : retry} />
    );
  }
  if (!report) {
    return <LoadingState />;
  }
  if (report.intervals.length === 0 || !hasActivity(report.total)) {
    return (
      <EmptyState
        icon={REPORT_ICON}
        title={t('empty.title')}
        message={t('empty.message')}
      />
    );
  }
  return (
    <>
      <TicketCharts report={report} />
      <MetricSections metrics={report.total} />
      <Breakdown
        report={report}
        dimensions={state.dimensions}
        onSelectGroup={state.addFilter}
      />
    </>
  );
}
