import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MAX_VISIBLE_GROUPS,
  type Report,
  type ReportDimension,
  type ReportGroup,
  type ReportMetrics,
} from '@models/reports/Report';
import { Card, ChipRow, FactBoxes, SectionHeading, Text } from '@ui';
import { getGroupLabel } from '@viewmodels/reports/groupLabel';
import { useMetricFormats } from '@viewmodels/reports/MetricFormatsViewModel';

interface Props {
  report: Report;
  dimensions: ReportDimension[];
  onSelectGroup(dimension: ReportDimension, group: ReportGroup): void;
}

function GroupCard({
  label,
  metrics,
  onPress,
}: {
  label: string;
  metrics: ReportMetrics;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation('reports');
  const { formatCount, formatRatio } = useMetricFormats();
  return (
    <Card testID="report-group" onPress={onPress}>
      <Text variant="cardTitle">{label}</Text>
      <FactBoxes
        plain
        facts={[
          {
            label: t('metric.opened'),
            value: formatCount(metrics.openedCount),
          },
          {
            label: t('metric.backlog'),
            value: formatCount(metrics.backlogCount),
          },
          {
            label: t('metric.responseTargets'),
            value: formatRatio(metrics.responseTargetsMet),
          },
          {
            label: t('metric.resolveTargets'),
            value: formatRatio(metrics.resolveTargetsMet),
          },
        ]}
      />
    </Card>
  );
}

export default function Breakdown({
  report,
  dimensions,
  onSelectGroup,
}: Props): ReactNode {
  const { t, i18n } = useTranslation('reports');
  const [selected, setSelected] = useState<ReportDimension | null>(null);
  const dimension =
    dimensions.find(value => value === selected) ?? dimensions[0];
  if (!dimension) {
    return null;
  }
  const groups = report.groups[dimension];
  return (
    <>
      <SectionHeading
        title={t('section.breakdown')}
        hint={t('section.breakdownHint')}
      />
      <ChipRow
        label={t('section.breakdown')}
        options={dimensions.map(value => ({
          value,
          label: t(`dimension.${value}`),
        }))}
        value={dimension}
        onChange={setSelected}
      />
      {groups.slice(0, MAX_VISIBLE_GROUPS).map(group => (
        <GroupCard
          key={group.key ?? ''}
          label={getGroupLabel(i18n, dimension, group)}
          metrics={group.metrics}
          onPress={() => onSelectGroup(dimension, group)}
        />
      ))}
      {groups.length > MAX_VISIBLE_GROUPS && (
        <Text variant="caption">
          {t('moreGroups', { shown: MAX_VISIBLE_GROUPS, total: groups.length })}
        </Text>
      )}
    </>
  );
}
