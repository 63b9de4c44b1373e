import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import DateRangeDialog from '@components/history/DateRangeDialog';
import ReportBody from '@components/reports/ReportBody';
import ReportFilterBar from '@components/reports/ReportFilterBar';
import { DetailFrame, ErrorDialog, glyphs, IconButton, SummaryCard } from '@ui';
import { useMetricFormats } from '@viewmodels/reports/MetricFormatsViewModel';
import { useReportExport } from '@viewmodels/reports/ReportExportViewModel';
import { useReport } from '@viewmodels/reports/ReportViewModel';

const SUMMARY_METRICS = ['opened', 'resolved', 'backlog'] as const;

export default function ReportsScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const { formatCount } = useMetricFormats();
  const state = useReport();
  const csvExport = useReportExport(state);
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const report = state.request.result;
  return (
    <DetailFrame
      title={t('title')}
      onBack={state.goBack}
      banner={<ConnectionBanner />}
      summary={
        <SummaryCard
          figures={SUMMARY_METRICS.map(metric => ({
            label: t(`metric.${metric}`),
            value: report ? formatCount(report.total[`${metric}Count`]) : '–',
          }))}
        />
      }
      actions={
        <>
          {report && (
            <IconButton
              variant="onHeader"
              icon={glyphs.share}
              label={t('csv.action')}
              onPress={() => csvExport.run(report)}
            />
          )}
          <IconButton
            variant="onHeader"
            icon={glyphs.date}
            label={t('period.choose')}
            onPress={() => setIsChoosingDates(true)}
          />
        </>
      }
    >
      <ReportFilterBar state={state} />
      <ReportBody state={state} />
      {isChoosingDates && (
        <DateRangeDialog
          initialRange={state.period}
          applyLabel={t('period.apply')}
          onApply={state.selectRange}
          onClose={() => setIsChoosingDates(false)}
        />
      )}
      <ErrorDialog
        visible={!!csvExport.error}
        message={csvExport.error}
        onClose={csvExport.clearError}
      />
    </DetailFrame>
  );
}
