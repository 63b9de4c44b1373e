import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Rect } from 'react-native-svg';
import { scaleBand, type ScaleBand } from 'd3-scale';
import { tones } from '@ui';
import ChartFrame, { type Plot } from './ChartFrame';
import ChartLegend, { type LegendEntry } from './ChartLegend';

interface BarSeries extends LegendEntry {
  /** One value for each category. */
  values: readonly number[];
}

interface Props {
  /** The accessibility label of the drawing. */
  label: string;
  categoryLabels: readonly string[];
  series: readonly BarSeries[];
  formatValue(value: number): string;
}

const CATEGORY_PADDING = 0.25;
const BAR_RADIUS = 1.5;
// A shorter y axis would get fractional ticks.
const MIN_AXIS_END = 3;

/** Counts as grouped vertical bars, with a legend. */
export default function BarChart({
  label,
  categoryLabels,
  series,
  formatValue,
}: Props): ReactElement {
  const createScaleX = ({ left, right }: Plot): ScaleBand<number> =>
    scaleBand([...categoryLabels.keys()], [left, right]).padding(
      CATEGORY_PADDING,
    );
  return (
    <View>
      <ChartFrame
        label={label}
        yValues={[0, MIN_AXIS_END, ...series.flatMap(({ values }) => values)]}
        formatY={formatValue}
        getXTicks={plot => {
          const scaleX = createScaleX(plot);
          return categoryLabels.map((categoryLabel, index) => ({
            x: (scaleX(index) ?? 0) + scaleX.bandwidth() / 2,
            label: categoryLabel,
          }));
        }}
        renderMarks={plot => {
          const scaleX = createScaleX(plot);
          const barWidth = scaleX.bandwidth() / series.length;
          return series.flatMap(({ values, tone }, seriesIndex) =>
            values.map((value, categoryIndex) => (
              <Rect
                key={`${seriesIndex}-${categoryIndex}`}
                x={(scaleX(categoryIndex) ?? 0) + seriesIndex * barWidth}
                y={plot.scaleY(value)}
                width={barWidth}
                height={plot.bottom - plot.scaleY(value)}
                rx={BAR_RADIUS}
                fill={tones[tone].solid}
              />
            )),
          );
        }}
      />
      <ChartLegend entries={series} />
    </View>
  );
}
