import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Ratio, ReportMetrics } from '@models/reports/Report';
import { Card, ProgressBar, SectionHeading, ValueRows } from '@ui';
import { useMetricFormats } from '@viewmodels/reports/MetricFormatsViewModel';

function RatioRow({
  label,
  ratio,
}: {
  label: string;
  ratio: Ratio;
}): ReactElement {
  const { formatRatio } = useMetricFormats();
  return (
    <View testID="report-ratio">
      <ValueRows rows={[{ label, value: formatRatio(ratio) }]} />
      {ratio.total > 0 && (
        <ProgressBar label={label} value={ratio.count / ratio.total} />
      )}
    </View>
  );
}

export default function MetricSections({
  metrics,
}: {
  metrics: ReportMetrics;
}): ReactElement {
  const { t } = useTranslation('reports');
  const { formatCount, formatDuration, formatRating } = useMetricFormats();
  const { responseTime, resolveTime } = metrics;
  return (
    <>
      <SectionHeading
        title={t('section.targets')}
        hint={t('section.targetsHint')}
      />
      <Card>
        <RatioRow
          label={t('metric.responseTargets')}
          ratio={metrics.responseTargetsMet}
        />
        <RatioRow
          label={t('metric.resolveTargets')}
          ratio={metrics.resolveTargetsMet}
        />
        <RatioRow
          label={t('metric.allTargets')}
          ratio={metrics.allTargetsMet}
        />
      </Card>
      <SectionHeading
        title={t('section.times')}
        hint={t('section.timesHint')}
      />
      <Card>
        <ValueRows
          rows={[
            {
              label: t('metric.responseMedian'),
              value: formatDuration(responseTime.median),
            },
            {
              label: t('metric.responsePercentile90'),
              value: formatDuration(responseTime.percentile90),
            },
            {
              label: t('metric.resolveMedian'),
              value: formatDuration(resolveTime.median),
            },
            {
              label: t('metric.resolvePercentile90'),
              value: formatDuration(resolveTime.percentile90),
            },
          ]}
        />
      </Card>
      <SectionHeading title={t('section.customers')} />
      <Card>
        <ValueRows
          rows={[
            {
              label: t('metric.averageRating'),
              value: formatRating(metrics.averageRating),
            },
            {
              label: t('metric.ratingCount'),
              value: formatCount(metrics.ratingCount),
            },
          ]}
        />
        <RatioRow
          label={t('metric.questionsAnswered')}
          ratio={metrics.questionsAnswered}
        />
      </Card>
    </>
  );
}
