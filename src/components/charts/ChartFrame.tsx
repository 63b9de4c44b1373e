import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';
import { scaleLinear } from 'd3-scale';
import { faces, palette, useFontScale } from '@ui';

/** The area inside the axes, in SVG coordinates. */
export interface Plot {
  left: number;
  right: number;
  top: number;
  bottom: number;
  scaleY(value: number): number;
}

export interface XTick {
  x: number;
  label: string;
}

interface Props {
  /** What a screen reader says in place of the drawing. */
  label: string;
  /** The y axis covers these values and ends on round numbers. */
  yValues: readonly number[];
  formatY(value: number): string;
  /** Labels that would overlap or leave the frame are dropped. */
  getXTicks(plot: Plot): XTick[];
  renderMarks(plot: Plot): ReactNode;
}

export const CHART_HEIGHT = 200;

const LABEL_SIZE = 12;
const LABEL_GAP = 8;
const CHARACTER_WIDTH_IN_EMS = 0.62;
const MAX_FONT_SCALE = 1.5;
const Y_TICK_COUNT = 4;

function getYDomain(values: readonly number[]): [number, number] {
  if (values.length === 0) {
    return [0, 1];
  }
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const padding = min === max ? Math.abs(min) / 10 || 1 : (max - min) / 50;
  return [min === 0 ? 0 : min - padding, max + padding];
}

function selectFittingTicks(
  ticks: XTick[],
  width: number,
  measureLabel: (label: string) => number,
): XTick[] {
  const fitting: XTick[] = [];
  let freeFrom = 0;
  for (const tick of ticks) {
    const halfWidth = measureLabel(tick.label) / 2;
    if (tick.x - halfWidth >= freeFrom && tick.x + halfWidth <= width) {
      fitting.push(tick);
      freeFrom = tick.x + halfWidth + LABEL_GAP;
    }
  }
  return fitting;
}

/** Measures its width and draws the axes and grid. Each chart type draws its marks in it. */
export default function ChartFrame({
  label,
  yValues,
  formatY,
  getXTicks,
  renderMarks,
}: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const fontScale = useFontScale();
  const fontSize = LABEL_SIZE * Math.min(fontScale, MAX_FONT_SCALE);
  const font = { fontSize, fontFamily: faces.medium, fill: palette.muted };
  const measureLabel = (text: string): number =>
    text.length * fontSize * CHARACTER_WIDTH_IN_EMS;

  const top = fontSize;
  const bottom = CHART_HEIGHT - fontSize - 1.5 * LABEL_GAP;
  const scaleY = scaleLinear(getYDomain(yValues), [bottom, top]).nice(
    Y_TICK_COUNT,
  );
  const yTicks = scaleY.ticks(Y_TICK_COUNT);
  const yLabelWidths = yTicks.map(value => measureLabel(formatY(value)));
  const left = Math.max(0, ...yLabelWidths) + LABEL_GAP;
  const plot: Plot = { left, right: width - LABEL_GAP, top, bottom, scaleY };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height: CHART_HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {plot.right > left && (
        <Svg width={width} height={CHART_HEIGHT}>
          {yTicks.map(value => (
            <G key={value}>
              <Line
                x1={left}
                x2={plot.right}
                y1={scaleY(value)}
                y2={scaleY(value)}
                stroke={palette.border}
              />
              <SvgText
                {...font}
                x={left - LABEL_GAP}
                y={scaleY(value) + fontSize / 3}
                textAnchor="end"
              >
                {formatY(value)}
              </SvgText>
            </G>
          ))}
          {selectFittingTicks(getXTicks(plot), width, measureLabel).map(
            tick => (
              <SvgText
                key={tick.x}
                {...font}
                x={tick.x}
                y={bottom + LABEL_GAP + fontSize}
                textAnchor="middle"
              >
                {tick.label}
              </SvgText>
            ),
          )}
          {renderMarks(plot)}
        </Svg>
      )}
    </View>
  );
}
