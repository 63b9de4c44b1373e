import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { layout, space, Text, type Tone, tones } from '@ui';

export interface LegendEntry {
  label: string;
  tone: Tone;
  dashed?: boolean;
}

interface Stroke {
  stroke: string;
  strokeWidth: number;
  strokeDasharray?: number[];
}

const SWATCH = { width: 18, height: 4 };

export const getStroke = ({ tone, dashed }: LegendEntry): Stroke => ({
  stroke: tones[tone].solid,
  strokeWidth: 2,
  strokeDasharray: dashed ? [6, 4] : undefined,
});

export default function ChartLegend({
  entries,
}: {
  entries: readonly LegendEntry[];
}): ReactElement {
  const y = SWATCH.height / 2;
  return (
    <View style={[layout.wrap, styles.legend]}>
      {entries.map(entry => (
        <View key={entry.label} style={[layout.row, layout.shrink]}>
          <Svg {...SWATCH} aria-hidden>
            <Line
              {...getStroke(entry)}
              x1={0}
              x2={SWATCH.width}
              y1={y}
              y2={y}
            />
          </Svg>
          <Text variant="caption" style={layout.shrink}>
            {entry.label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { marginTop: space.sm, columnGap: space.lg, rowGap: space.xxs },
});
