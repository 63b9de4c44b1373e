import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateTime } from 'luxon';
import { useTranslation } from 'react-i18next';
import { CHART_HEIGHT } from '@components/charts/ChartFrame';
import LineChart, { type ReferenceLine } from '@components/charts/LineChart';
import { useFormats } from '@i18n/formats';
import type { Alarm } from '@models/telemetry/Alarm';
import type { Sensor } from '@models/telemetry/Sensor';
import type { ChartSpan } from '@models/telemetry/TelemetryOperations';
import {
  ChipRow,
  glyphs,
  IconButton,
  layout,
  LoadingState,
  Notice,
  Text,
} from '@ui';
import {
  type ChartData,
  type SensorChartState,
  useSensorChart,
} from '@viewmodels/telemetry/SensorChartViewModel';
import { useTelemetryFormats } from '@viewmodels/telemetry/TelemetryFormatsViewModel';

interface Props {
  machineId: string;
  sensor: Sensor;
  /** Starts the chart on this alarm and draws its threshold, even if the limit has changed since. */
  alarm?: Alarm;
}

const SPANS: ChartSpan[] = ['hour', 'day', 'week'];

const getAlarmBound = ({ direction, threshold }: Alarm): Partial<ChartData> =>
  direction === 'below' ? { lower: threshold } : { upper: threshold };

export default function SensorChart({
  machineId,
  sensor,
  alarm,
}: Props): ReactElement {
  const { t } = useTranslation('telemetry');
  const { dateTime } = useFormats();
  const { chart, span, setSpan, showEarlier, showLater } = useSensorChart(
    machineId,
    sensor,
    alarm?.triggeredAt ?? null,
  );
  const data = chart.result && {
    ...chart.result,
    ...(alarm && getAlarmBound(alarm)),
  };
  return (
    <View style={layout.stack}>
      <ChipRow
        label={t('chart.span')}
        options={SPANS.map(value => ({ value, label: t(`chart.${value}`) }))}
        value={span}
        onChange={setSpan}
      />
      <View style={styles.drawing}>
        {data ? (
          <ChartDrawing sensor={sensor} data={data} />
        ) : (
          <ChartPlaceholder chart={chart} />
        )}
      </View>
      <View style={layout.row}>
        <IconButton
          variant="quiet"
          icon="chevron-left"
          label={t('chart.earlier')}
          disabled={!showEarlier}
          onPress={() => showEarlier?.()}
        />
        <Text centered variant="caption" style={layout.fill}>
          {data && `${dateTime(data.from)} – ${dateTime(data.to)}`}
        </Text>
        <IconButton
          variant="quiet"
          icon="chevron-right"
          label={t('chart.later')}
          disabled={!showLater}
          onPress={() => showLater?.()}
        />
      </View>
    </View>
  );
}

function ChartPlaceholder({
  chart: { phase, error, retry },
}: Pick<SensorChartState, 'chart'>): ReactElement {
  const { t } = useTranslation(['telemetry', 'common']);
  if (error) {
    const action = { label: t('common:retry'), onPress: retry };
    return <Notice tone="danger" message={error} action={action} />;
  }
  return phase === 'offline' ? (
    <Notice tone="warning" icon={glyphs.offline} message={t('chart.offline')} />
  ) : (
    <LoadingState />
  );
}

function ChartDrawing({
  sensor: { name, unit },
  data,
}: {
  sensor: Sensor;
  data: ChartData;
}): ReactElement {
  const { t } = useTranslation('telemetry');
  const { locale, number, time } = useFormats();
  const { formatValue } = useTelemetryFormats();
  const { from, to, segments } = data;
  const values = segments.flat().map(({ value }) => value);
  if (values.length === 0) {
    return <Notice message={t('chart.empty')} />;
  }

  const min = formatValue(Math.min(...values), unit);
  const max = formatValue(Math.max(...values), unit);
  const valueRange = min === max ? min : t('chart.range', { min, max });
  const limitLines = (['lower', 'upper'] as const).flatMap(
    (bound): ReferenceLine[] => {
      const value = data[bound];
      if (value === null) {
        return [];
      }
      const label = `${t(`limit.${bound}`)} ${formatValue(value, unit)}`;
      return [{ value, label, tone: 'danger', dashed: true }];
    },
  );
  const formatTick = (at: number): string => {
    const tick = DateTime.fromMillis(at, { locale });
    return tick.equals(tick.startOf('day'))
      ? tick.toLocaleString({ month: 'short', day: 'numeric' })
      : time(at);
  };
  return (
    <LineChart
      label={`${name}: ${valueRange}`}
      from={from}
      to={to}
      series={[{ label: valueRange, tone: 'info', segments }]}
      referenceLines={limitLines}
      formatTime={formatTick}
      formatValue={value => number(value, { maximumSignificantDigits: 8 })}
    />
  );
}

const styles = StyleSheet.create({
  drawing: { minHeight: CHART_HEIGHT, justifyContent: 'center' },
});
