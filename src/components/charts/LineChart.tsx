import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, G, Line, Polyline } from 'react-native-svg';
import { type ScaleTime, scaleTime } from 'd3-scale';
import { tones } from '@ui';
import ChartFrame, { type Plot } from './ChartFrame';
import ChartLegend, { getStroke, type LegendEntry } from './ChartLegend';

export interface TimePoint {
  at: number;
  value: number;
}

export interface LineSeries extends LegendEntry {
  /** Each is one unbroken line, oldest point first. A segment of one point is a dot. */
  segments: readonly (readonly TimePoint[])[];
}

/** A horizontal line, such as a limit or a target. */
export interface ReferenceLine extends LegendEntry {
  value: number;
}

interface Props {
  /** What a screen reader says in place of the drawing. */
  label: string;
  from: number;
  to: number;
  series: readonly LineSeries[];
  referenceLines?: readonly ReferenceLine[];
  formatTime(at: number): string;
  formatValue(value: number): string;
}

const X_TICK_SPACING = 70;
const DOT_RADIUS = 3;

function SeriesLines({
  series,
  plot,
  scaleX,
}: {
  series: LineSeries;
  plot: Plot;
  scaleX(at: number): number;
}): ReactElement {
  return (
    <G>
      {series.segments.map((segment, index) => {
        const points = segment.map(({ at, value }) => ({
          cx: scaleX(at),
          cy: plot.scaleY(value),
        }));
        return points.length === 1 ? (
          <Circle
            key={index}
            {...points[0]}
            r={DOT_RADIUS}
            fill={tones[series.tone].solid}
          />
        ) : (
          <Polyline
            key={index}
            {...getStroke(series)}
            points={points.map(({ cx, cy }) => `${cx},${cy}`).join(' ')}
            fill="none"
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        );
      })}
    </G>
  );
}

/** Values over time, with a legend. */
export default function LineChart({
  label,
  from,
  to,
  series,
  referenceLines = [],
  formatTime,
  formatValue,
}: Props): ReactElement {
  const createScaleX = ({ left, right }: Plot): ScaleTime<number, number> =>
    scaleTime([from, to], [left, right]);
  const points = series.flatMap(({ segments }) => segments.flat());
  return (
    <View>
      <ChartFrame
        label={label}
        yValues={[...points, ...referenceLines].map(({ value }) => value)}
        formatY={formatValue}
        getXTicks={plot => {
          const scaleX = createScaleX(plot);
          return scaleX
            .ticks(Math.ceil((plot.right - plot.left) / X_TICK_SPACING))
            .map(date => ({
              x: scaleX(date),
              label: formatTime(date.getTime()),
            }));
        }}
        renderMarks={plot => (
          <>
            {referenceLines.map(line => (
              <Line
                key={line.label}
                {...getStroke(line)}
                x1={plot.left}
                x2={plot.right}
                y1={plot.scaleY(line.value)}
                y2={plot.scaleY(line.value)}
              />
            ))}
            {series.map(entry => (
              <SeriesLines
                key={entry.label}
                series={entry}
                plot={plot}
                scaleX={createScaleX(plot)}
              />
            ))}
          </>
        )}
      />
      <ChartLegend entries={[...series, ...referenceLines]} />
    </View>
  );
}
