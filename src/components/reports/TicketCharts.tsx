import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import BarChart from '@components/charts/BarChart';
import type { Report } from '@models/reports/Report';
import { Card, Text } from '@ui';
import { useMetricFormats } from '@viewmodels/reports/MetricFormatsViewModel';

export default function TicketCharts({
  report: { total, intervals, intervalUnit },
}: {
  report: Report;
}): ReactElement {
  const { t } = useTranslation('reports');
  const { formatCount, formatIntervalStart } = useMetricFormats();
  const categoryLabels = intervals.map(({ firstDay }) =>
    formatIntervalStart(firstDay, intervalUnit),
  );
  const backlogCounts = intervals.map(({ metrics }) => metrics.backlogCount);
  const title = t(`chart.${intervalUnit}`);
  return (
    <>
      <Card>
        <Text variant="cardTitle">{title}</Text>
        <BarChart
          label={t('chart.volume', {
            title,
            opened: total.openedCount,
            resolved: total.resolvedCount,
          })}
          categoryLabels={categoryLabels}
          series={[
            {
              label: t('metric.opened'),
              tone: 'info',
              values: intervals.map(({ metrics }) => metrics.openedCount),
            },
            {
              label: t('metric.resolved'),
              tone: 'success',
              values: intervals.map(({ metrics }) => metrics.resolvedCount),
            },
          ]}
          formatValue={formatCount}
        />
      </Card>
      <Card>
        <Text variant="cardTitle">{t('chart.backlogTitle')}</Text>
        <BarChart
          label={t('chart.backlog', {
            first: backlogCounts[0] ?? 0,
            last: total.backlogCount,
          })}
          categoryLabels={categoryLabels}
          series={[
            {
              label: t('metric.backlog'),
              tone: 'warning',
              values: backlogCounts,
            },
          ]}
          formatValue={formatCount}
        />
      </Card>
    </>
  );
}
